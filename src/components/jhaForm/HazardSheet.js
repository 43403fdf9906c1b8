import { memo, useState } from 'react';
import { getHazardResult } from '../../../domain/jhaSuggestions';
import { LIMITS } from '../../../domain/limits';
import { formatCount } from '../../utils/formatCount';
import { Button, ButtonRow, Sheet, TextLink } from '../common';
import { HazardEditor } from './HazardEditor';

const HazardSheetFooter = memo(function HazardSheetFooter({ stepId, canAddHazard, actions }) {
  function addAnotherHazard() {
    actions.removeBlankEntries();
    actions.openHazard(actions.addHazard(stepId));
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        title="Add another"
        isDisabled={!canAddHazard}
        onPress={addAnotherHazard}
      />
      <Button title="Done" onPress={actions.closeHazard} />
    </ButtonRow>
  );
});

/** Edits a hazard of `step` in place, so that closing the sheet or the app loses nothing. */
export function HazardSheet({ step, stepNumber, hazardId, assessment, actions }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const hazard = step.hazards.find(({ id }) => id === hazardId);
  const hasText = hazard.text.trim() !== '';
  const controlCount = hazard.controls.length;

  function removeHazard() {
    actions.removeHazard(step.id, hazardId);
    actions.closeHazard();
  }

  const removalQuestion = {
    title: 'Remove this hazard?',
    message: controlCount > 0 && `Its ${formatCount(controlCount, 'control')} will go with it.`,
    confirmTitle: 'Remove',
    cancelTitle: 'Keep',
    isDestructive: true,
    onConfirm: removeHazard,
    onCancel: () => setIsConfirming(false),
  };

  return (
    <Sheet
      title={`Hazard in step ${stepNumber}`}
      question={isConfirming && removalQuestion}
      onClose={actions.closeHazard}
      footer={
        <HazardSheetFooter
          stepId={step.id}
          canAddHazard={hasText && step.hazards.length < LIMITS.hazardsPerStep}
          actions={actions}
        />
      }
    >
      <HazardEditor
        key={hazardId}
        hazard={hazard}
        result={getHazardResult(assessment, hazard)}
        actions={actions}
      />
      <TextLink
        align="center"
        tone="danger"
        icon="trash-outline"
        title="Remove hazard"
        onPress={hasText || controlCount > 0 ? () => setIsConfirming(true) : removeHazard}
      />
    </Sheet>
  );
}
