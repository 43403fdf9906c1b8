import { useStore } from 'react-redux';
import { useSiteTimeZone } from '../../hooks/useSites';
import { selectRecord } from '../../store/slices/recordsSlice';
import { describeValues } from '../../utils/describeValues';
import { Sheet, Stack, Text } from '../common';

/** Shows the content of an outbox item or of a conflict, as text that the user can copy. */
export function WrittenValuesSheet({ entry, onClose }) {
  const { entity, payload, serverRecord, conflictingFields = [] } = entry;
  const store = useStore();
  const context = {
    timeZone: useSiteTimeZone(),
    getRecord: (otherEntity, id) => selectRecord(store.getState(), otherEntity, id),
  };
  const keptFields = serverRecord ? describeValues(entity, serverRecord, context) : [];
  const getKeptText = (name) => keptFields.find((field) => field.name === name).text;
  const fields = describeValues(entity, payload, context).filter(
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
