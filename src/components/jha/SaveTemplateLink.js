import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { LIMITS } from '../../../domain/limits';
import { useForm } from '../../hooks/useForm';
import { useHasPermission } from '../../hooks/useMember';
import { useServices } from '../../hooks/useServices';
import { createRecord } from '../../store/slices/recordsSlice';
import { Button, Sheet, showToast, TextLink, WrappingTextField } from '../common';

function SaveTemplateSheet({ jha, onClose }) {
  const dispatch = useDispatch();
  const { createId } = useServices();
  const form = useForm({ name: 'Name the template' });
  const [name, setName] = useState(jha.jobTitle);

  async function saveTemplate() {
    const queueTemplate = () =>
      dispatch(createRecord('jhaTemplate', createId(), { name, steps: jha.steps }));
    if (!(await form.submit(queueTemplate))) return;
    onClose();
    showToast({ title: 'Template saved' });
  }

  return (
    <Sheet
      title="Save as template"
      form={form}
      hasChanges={name !== jha.jobTitle}
      onClose={onClose}
      footer={<Button title="Save template" onPress={saveTemplate} />}
    >
      <WrappingTextField
        name="name"
        label="Template name"
        hint="Everyone in your organization can start from its steps, hazards and controls."
        maxLength={LIMITS.titleLength}
        value={name}
        onChange={setName}
      />
    </Sheet>
  );
}

export function SaveTemplateLink({ jha }) {
  const canManage = useHasPermission('manageJhaTemplates');
  const [isOpen, setIsOpen] = useState(false);
  if (!canManage) return null;
  return (
    <>
      <TextLink
        align="center"
        icon="copy-outline"
        title="Save as template"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SaveTemplateSheet jha={jha} onClose={() => setIsOpen(false)} />}
    </>
  );
}
