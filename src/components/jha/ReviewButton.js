import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { LIMITS } from '../../../domain/limits';
import { useForm } from '../../hooks/useForm';
import { updateRecord } from '../../store/slices/recordsSlice';
import { Button, Sheet, showToast, TextField } from '../common';

function ReviewSheet({ jha, onClose }) {
  const dispatch = useDispatch();
  const form = useForm();
  const [reviewComment, setReviewComment] = useState('');

  async function markReviewed() {
    const values = { status: 'reviewed', reviewComment };
    if (await form.submit(() => dispatch(updateRecord('jha', jha.id, values)))) {
      showToast({ title: 'JHA reviewed' });
    }
  }

  return (
    <Sheet
      title="Review this JHA"
      form={form}
      hasChanges={reviewComment.trim() !== ''}
      onClose={onClose}
      footer={<Button title="Mark as reviewed" onPress={markReviewed} />}
    >
      <TextField
        multiline
        name="reviewComment"
        label="Comment"
        hint="Optional. Everyone at the site can read it."
        maxLength={LIMITS.paragraphLength}
        value={reviewComment}
        onChange={setReviewComment}
      />
    </Sheet>
  );
}

export function ReviewButton({ jha }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button icon="checkmark-done" title="Review" onPress={() => setIsOpen(true)} />
      {isOpen && <ReviewSheet jha={jha} onClose={() => setIsOpen(false)} />}
    </>
  );
}
