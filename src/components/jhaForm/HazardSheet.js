import { memo, useState } from 'react';
import { getHazardResult } from '../../../domain/jhaSuggestions';
import { LIMITS } from '../../../domain/limits';
import { UNTITLED_HAZARD } from '../../config/jhas';
import { formatCount } from '../../utils/formatCount';
import { Button, ButtonRow, Sheet, TextLink } from '../common';
import { HazardEditor } from './HazardEditor';

function describeRemoval({ text, controls }) {
  const name = `“${text.trim() || UNTITLED_HAZARD}”`;
  return controls.length > 0
    ? `${name} and its ${formatCount(controls.length, 'control')} will be removed.`
    : `${name} will be removed.`;
}

const HazardSheetFooter = memo(function HazardSheetFooter({ stepId, canAddHazard, actions }) {
  function addAnotherHazard() {
    actions.removeBlankEntries();
    actions.openHazard(actions.addHazard(stepId));
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        title="Another hazard"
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
  const isBlank = !hasText && hazard.controls.length === 0;

  function removeHazard() {
    actions.removeHazard(step.id, hazardId);
    actions.closeHazard();
  }

  const removalQuestion = {
    title: 'Remove this hazard?',
    message: describeRemoval(hazard),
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
        onPress={isBlank ? removeHazard : () => setIsConfirming(true)}
      />
    </Sheet>
  );
}
