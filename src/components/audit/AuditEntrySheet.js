import { AUDIT_ACTION_STYLES } from '../../config/audit';
import { useDescribeValues } from '../../hooks/useDescribeValues';
import { Sheet, Stack, Text } from '../common';

/** Shows what a deleted record held, or what changed in a case. */
export function AuditEntrySheet({ entry, onClose }) {
  const { label, describe } = AUDIT_ACTION_STYLES[entry.action];
  const { title, summary, values, previousValues } = describe(entry);
  const describeValues = useDescribeValues(entry.entity);
  const fields = describeValues(values).filter(({ isEmpty }) => previousValues || !isEmpty);
  const previousFields = describeValues(previousValues ?? {});

  return (
    <Sheet title={label} onClose={onClose}>
      <Stack gap="xxs">
        <Text variant="heading">{title}</Text>
        <Text variant="secondary">{summary}</Text>
      </Stack>
      {fields.map((field, index) => (
        <Stack key={field.name} gap="xxs">
          <Text variant="label">{field.label}</Text>
          <Text selectable>{field.text}</Text>
          {previousValues && (
            <Text variant="secondary">{`Before: ${previousFields[index].text}`}</Text>
          )}
        </Stack>
      ))}
    </Sheet>
  );
}
