import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { LIMITS } from '../../../domain/limits';
import { useForm } from '../../hooks/useForm';
import { useHasPermission } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecords';
import { deleteRecord } from '../../store/slices/recordsSlice';
import { Button, Sheet, showToast, Text, TextLink, WrappingTextField } from '../common';

/** An admin's deletion of a submitted record, with its reason. `noun` is "hazard", "JHA"... */
export function DeleteRecordButton({ entity, id, noun }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const canDelete = useHasPermission('deleteSubmittedRecords');
  const isOlder = useRecord(entity, id)?.isOlder;
  const form = useForm({ reason: 'Say why it is being deleted' });
  const [isOpen, setIsOpen] = useState(false);
  const [reason, setReason] = useState('');
  if (!canDelete || isOlder) return null;

  async function confirmDeletion() {
    if (!(await form.submit(() => dispatch(deleteRecord(entity, id, { reason }))))) return;
    navigation.goBack();
    showToast({ title: `The ${noun} was deleted` });
  }

  return (
    <>
      <TextLink
        align="center"
        tone="danger"
        icon="trash-outline"
        title={`Delete ${noun}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={`Delete this ${noun}?`}
        form={form}
        onClose={() => setIsOpen(false)}
        footer={<Button variant="danger" title="Delete for everyone" onPress={confirmDeletion} />}
      >
        <Text color="textSecondary">
          This can’t be undone. Your name and reason stay in the audit log.
        </Text>
        <WrappingTextField
          name="reason"
          label="Reason"
          placeholder="Why delete it?"
          maxLength={LIMITS.sentenceLength}
          value={reason}
          onChange={setReason}
        />
      </Sheet>
    </>
  );
}
