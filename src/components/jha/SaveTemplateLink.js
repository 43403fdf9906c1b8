import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { LIMITS } from '../../../domain/limits';
import { useForm } from '../../hooks/useForm';
import { useHasPermission } from '../../hooks/useMember';
import { useServices } from '../../hooks/useServices';
import { createRecord } from '../../store/slices/recordsSlice';
import { Button, Sheet, showToast, TextField, TextLink } from '../common';

export function SaveTemplateLink({ jha }) {
  const dispatch = useDispatch();
  const { createId } = useServices();
  const canManage = useHasPermission('manageJhaTemplates');
  const form = useForm({ name: 'Name the template' });
  const [isOpen, setIsOpen] = useState(false);
  const [name, setName] = useState(jha.jobTitle);
  if (!canManage) return null;

  async function saveTemplate() {
    const values = { name, steps: jha.steps };
    if (!(await form.submit(() => dispatch(createRecord('jhaTemplate', createId(), values)))))
      return;
    setIsOpen(false);
    showToast({ title: 'Template saved' });
  }

  return (
    <>
      <TextLink
        align="center"
        icon="copy-outline"
        title="Save as template"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title="Save as template"
        form={form}
        onClose={() => setIsOpen(false)}
        footer={<Button title="Save template" onPress={saveTemplate} />}
      >
        <TextField
          name="name"
          label="Template name"
          hint="Everyone in your organization can start from its steps, hazards and controls."
          maxLength={LIMITS.titleLength}
          value={name}
          onChange={setName}
        />
      </Sheet>
    </>
  );
}
