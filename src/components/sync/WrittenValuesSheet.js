import { useDescribeValues } from '../../hooks/useDescribeValues';
import { Sheet, Stack, Text } from '../common';

/** Shows the content of an outbox item or of a conflict, as text that the user can copy. */
export function WrittenValuesSheet({ entry, onClose }) {
  const { entity, payload, serverRecord, conflictingFields = [] } = entry;
  const describeValues = useDescribeValues(entity);
  const keptFields = serverRecord ? describeValues(serverRecord) : [];
  const getKeptText = (name) => keptFields.find((field) => field.name === name).text;
  const fields = describeValues(payload).filter(
    ({ name, isEmpty }) => !isEmpty || conflictingFields.includes(name) || entry.baseValues,
  );

  return (
    <Sheet title="What you wrote" onClose={onClose}>
      <Stack gap="lg">
        {fields.map(({ name, label, text }) => (
          <Stack key={name} gap="xxs">
            <Text variant="label">{label}</Text>
            <Text selectable>{text}</Text>
            {serverRecord && conflictingFields.includes(name) && (
              <Text variant="secondary">{`Kept instead: ${getKeptText(name)}`}</Text>
            )}
          </Stack>
        ))}
      </Stack>
    </Sheet>
  );
}
