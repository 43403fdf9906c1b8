import { useDispatch } from 'react-redux';
import { useForm } from '../../hooks/useForm';
import { useFormValues } from '../../hooks/useFormValues';
import { updateRecord } from '../../store/slices/recordsSlice';
import { Button, Sheet } from '../common';
import { DisplayNameField } from './DisplayNameField';

export function NameSheet({ member, onClose }) {
  const dispatch = useDispatch();
  const form = useForm({ displayName: 'Enter your name' });
  const { values, hasChanges, bindField } = useFormValues({ displayName: member.displayName });

  async function saveName() {
    if (await form.submit(() => dispatch(updateRecord('member', member.id, values)))) onClose();
  }

  return (
    <Sheet
      title="Change your name"
      form={form}
      hasChanges={hasChanges}
      onClose={onClose}
      footer={<Button title="Save name" onPress={saveName} />}
    >
      <DisplayNameField autoFocus onSubmitEditing={saveName} {...bindField('displayName')} />
    </Sheet>
  );
}
