import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { LIMITS } from '../../../domain/limits';
import { useDraft } from '../../hooks/useDraft';
import { useForm } from '../../hooks/useForm';
import { useFormValues } from '../../hooks/useFormValues';
import { useIsSoloOrganization } from '../../hooks/useMembers';
import { useServices } from '../../hooks/useServices';
import { createRecord, deleteRecord, updateRecord } from '../../store/slices/recordsSlice';
import { Button, ButtonRow, DateField, Sheet, WrappingTextField } from '../common';
import { MemberField } from '../pickers/MemberField';

const EMPTY_VALUES = { text: '', assigneeId: null, dueDate: null };
const REQUIRED_MESSAGES = { text: 'Say what needs doing' };

function ControlActionFields({ siteId, bindField }) {
  const isSolo = useIsSoloOrganization();
  return (
    <>
      <WrappingTextField
        label="What needs doing"
        placeholder="Fit a secured cover"
        maxLength={LIMITS.sentenceLength}
        {...bindField('text')}
      />
      {!isSolo && (
        <MemberField label="Assignee" isClearable siteId={siteId} {...bindField('assigneeId')} />
      )}
      <DateField label="Due date" isClearable {...bindField('dueDate')} />
    </>
  );
}

export function NewControlActionSheet({ parentField, parent, onClose }) {
  const dispatch = useDispatch();
  const { createId } = useServices();
  const form = useForm(REQUIRED_MESSAGES);
  // Keyed by the parent, so that closing the sheet keeps what was typed for the next time.
  const draft = useDraft('newControlAction', parent.id, EMPTY_VALUES);

  async function addAction() {
    const queueAction = (values) =>
      dispatch(createRecord('controlAction', createId(), { ...values, [parentField]: parent.id }));
    if (await form.submit(() => draft.submit(queueAction))) onClose();
  }

  return (
    <Sheet
      title="New action"
      form={form}
      onClose={onClose}
      footer={<Button title="Save action" onPress={addAction} />}
    >
      <ControlActionFields siteId={parent.siteId} bindField={draft.bindField} />
    </Sheet>
  );
}

export function EditControlActionSheet({ action, siteId, onClose }) {
  const dispatch = useDispatch();
  const form = useForm(REQUIRED_MESSAGES);
  const { text, assigneeId, dueDate } = action;
  const [initialValues] = useState({ text, assigneeId, dueDate });
  const { values, hasChanges, bindField } = useFormValues(initialValues);
  const [isAskingToRemove, setIsAskingToRemove] = useState(false);

  async function submitWrite(write) {
    setIsAskingToRemove(false);
    if (await form.submit(() => dispatch(write))) onClose();
  }

  const saveAction = () =>
    submitWrite(updateRecord('controlAction', action.id, values, { initialValues }));
  const removalQuestion = {
    title: 'Remove this action?',
    message: action.text,
    confirmTitle: 'Remove action',
    isDestructive: true,
    onConfirm: () => submitWrite(deleteRecord('controlAction', action.id)),
    onCancel: () => setIsAskingToRemove(false),
  };

  return (
    <Sheet
      title="Edit action"
      form={form}
      hasChanges={hasChanges}
      question={isAskingToRemove && removalQuestion}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="secondary" title="Remove" onPress={() => setIsAskingToRemove(true)} />
          <Button title="Save action" onPress={saveAction} />
        </ButtonRow>
      }
    >
      <ControlActionFields siteId={siteId} bindField={bindField} />
    </Sheet>
  );
}
