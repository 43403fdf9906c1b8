import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useHasPermission } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecords';
import { deleteRecord } from '../../store/slices/recordsSlice';
import { Button, ButtonRow, Sheet, showErrorToast, showToast, Text } from '../common';
import { StepsSummary } from './StepsSummary';

/** Previews a starter or one of the organization's templates, which a supervisor can delete. */
export function TemplateSheet({ template, onUse, onClose }) {
  const dispatch = useDispatch();
  const canManage = useHasPermission('manageJhaTemplates');
  const isOwnTemplate = useRecord('jhaTemplate', template.id) !== null;
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteTemplate() {
    return dispatch(deleteRecord('jhaTemplate', template.id)).then(() => {
      onClose();
      showToast({ title: 'Template deleted' });
    }, showErrorToast);
  }

  const deletionQuestion = {
    title: `Delete “${template.name}”?`,
    message: 'It is deleted for everyone. JHAs made from it don’t change.',
    confirmTitle: 'Delete',
    cancelTitle: 'Keep',
    isDestructive: true,
    onConfirm: deleteTemplate,
    onCancel: () => setIsConfirming(false),
  };

  return (
    <Sheet
      title={template.name}
      question={isConfirming && deletionQuestion}
      onClose={onClose}
      footer={
        <ButtonRow>
          {canManage && isOwnTemplate && (
            <Button
              variant="secondary"
              icon="trash-outline"
              title="Delete"
              label="Delete template"
              onPress={() => setIsConfirming(true)}
            />
          )}
          <Button title="Use template" onPress={onUse} />
        </ButtonRow>
      }
    >
      <Text color="textSecondary">Check each step against today’s site.</Text>
      <StepsSummary steps={template.steps} />
    </Sheet>
  );
}
