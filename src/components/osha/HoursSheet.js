import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { getSiteHoursId } from '../../../domain/entities/siteHours';
import { useForm } from '../../hooks/useForm';
import { useFormValues } from '../../hooks/useFormValues';
import { createRecord, updateRecord } from '../../store/slices/recordsSlice';
import { formatDate } from '../../utils/siteTime';
import { Button, Sheet, TextField } from '../common';

const REQUIRED_MESSAGES = {
  hours: 'Enter the hours worked',
  averageEmployees: 'Enter the number of employees',
};

/** Reads "5,712" or "5712.5" as a whole number. Other text is returned for validation to refuse. */
function parseCount(text) {
  if (text.trim() === '') return null;
  return /^\s*\d+(,\d{3})*(\.\d+)?\s*$/.test(text)
    ? Math.round(Number(text.replaceAll(',', '')))
    : text;
}

/** Edits `entry`, or creates the month's entry if it is undefined. */
export function HoursSheet({ site, month, entry, onClose }) {
  const dispatch = useDispatch();
  const form = useForm(REQUIRED_MESSAGES);
  const [initialValues] = useState(entry);
  const { values, hasChanges, bindField } = useFormValues({
    hours: String(entry?.hours ?? ''),
    averageEmployees: String(entry?.averageEmployees ?? site.headcount ?? ''),
  });

  async function saveHours() {
    const id = getSiteHoursId(site.id, month);
    const counts = {
      hours: parseCount(values.hours),
      averageEmployees: parseCount(values.averageEmployees),
    };
    const write = entry
      ? updateRecord('siteHours', id, counts, { initialValues })
      : createRecord('siteHours', id, { siteId: site.id, month, ...counts });
    if (await form.submit(() => dispatch(write))) onClose();
  }

  return (
    <Sheet
      title={`${site.name}, ${formatDate(month, 'MMMM YYYY')}`}
      form={form}
      hasChanges={hasChanges}
      onClose={onClose}
      footer={<Button title="Save hours" onPress={saveHours} />}
    >
      <TextField
        label="Hours worked"
        hint="For everyone you supervise. Count overtime, but not vacation or sick leave."
        keyboardType="number-pad"
        {...bindField('hours')}
      />
      <TextField
        label="Average employees"
        hint="Full-time, part-time, temporary and seasonal."
        keyboardType="number-pad"
        {...bindField('averageEmployees')}
      />
    </Sheet>
  );
}
