import { useStore } from 'react-redux';
import { AUDIT_ACTION_STYLES } from '../../config/audit';
import { useSiteTimeZone } from '../../hooks/useSites';
import { selectRecord } from '../../store/slices/recordsSlice';
import { describeValues } from '../../utils/describeValues';
import { Sheet, Stack, Text } from '../common';

/** Shows what a deleted record held, or what changed in a case. */
export function AuditEntrySheet({ entry, onClose }) {
  const { label, describe } = AUDIT_ACTION_STYLES[entry.action];
  const { title, summary, values, previousValues } = describe(entry);
  const store = useStore();
  const context = {
    timeZone: useSiteTimeZone(),
    getRecord: (entity, id) => selectRecord(store.getState(), entity, id),
  };
  const fields = describeValues(entry.entity, values, context).filter(
    ({ isEmpty }) => previousValues || !isEmpty,
  );
  const previousFields = describeValues(entry.entity, previousValues ?? {}, context);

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
