import { ROW_OUTCOMES } from '../../config/imports';
import { getProblemMessage } from '../../config/messages';
import { StripeRow, Text } from '../common';

function describeProblem(problem) {
  const { column, value } = problem;
  const cell = value ? `${column} “${value}”` : column;
  return cell ? `${cell}: ${getProblemMessage(problem)}` : getProblemMessage(problem);
}

/** One row of the file, with its problems if it is refused. */
export function ImportRow({ row: { row, title, problems, action = 'refused' } }) {
  return (
    <StripeRow
      tone={ROW_OUTCOMES[action].tone}
      title={title || 'Untitled'}
      titleVariant="strong"
      titleLineCount={2}
      trailing={<Text variant="secondary">Row {row}</Text>}
    >
      {problems?.map((problem, index) => (
        <Text key={index} variant="secondary" tone="danger">
          {describeProblem(problem)}
        </Text>
      ))}
    </StripeRow>
  );
}
