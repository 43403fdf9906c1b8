import { AUDIT_ACTION_STYLES } from '../../config/audit';
import { useDescribeValues } from '../../hooks/useDescribeValues';
import { Divider, Sheet, Stack, Text } from '../common';

/** Shows what a deleted record held, or what changed in a case. `byline` says who and when. */
export function AuditEntrySheet({ entry, byline, onClose }) {
  const { title, summary, values, previousValues } =
    AUDIT_ACTION_STYLES[entry.action].describe(entry);
  const describeValues = useDescribeValues(entry.entity);
  const fields = describeValues(values).filter(({ isEmpty }) => previousValues || !isEmpty);
  const previousFields = describeValues(previousValues ?? {});

  return (
    <Sheet title="Audit entry" onClose={onClose}>
      <Stack gap="xxs">
        <Text variant="heading">{title}</Text>
        <Text variant="secondary">{summary}</Text>
        <Text variant="secondary">{`By ${byline}`}</Text>
      </Stack>
      <Divider />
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
