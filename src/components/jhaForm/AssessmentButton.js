import { Keyboard } from 'react-native';
import {
  buildAssessmentRequest,
  countSuggestions,
  getHazardResult,
  listMissingHazards,
} from '../../../domain/jhaSuggestions';
import { getErrorMessage } from '../../config/messages';
import { useIsOnline } from '../../hooks/useSync';
import { Button, showToast } from '../common';

const hasFindings = (step, assessment) =>
  countSuggestions([step]) > 0 ||
  listMissingHazards(assessment, step).length > 0 ||
  step.hazards.some((hazard) => getHazardResult(assessment, hazard)?.isRecognized === false);

export const showAssessmentError = (error) =>
  showToast({ tone: 'danger', title: 'Assessment unavailable', message: getErrorMessage(error) });

/** Runs the assessment, then calls `onReveal(stepIds)` with the steps that have something to read. */
export function AssessmentButton({ draft, assessor, onReveal }) {
  const isOnline = useIsOnline();

  function revealFindings(assessment) {
    if (!assessment) return;
    const steps = draft.getValues().steps.filter((step) => hasFindings(step, assessment));
    if (steps.length > 0) {
      onReveal(steps.map(({ id }) => id));
    } else {
      const message = 'Your ratings and controls were kept. Open a hazard to compare.';
      showToast({ title: 'Nothing to fill in', message });
    }
  }

  function assessSteps() {
    Keyboard.dismiss();
    const { hazards, steps } = buildAssessmentRequest(draft.getValues());
    if (hazards.length + steps.length > 0) {
      assessor.runAssessment().then(revealFindings, showAssessmentError);
    } else {
      showToast({ tone: 'info', title: 'Describe a step or a hazard first' });
    }
  }

  return (
    <Button
      variant="secondary"
      icon="sparkles"
      title="Run AI assessment"
      isDisabled={!isOnline}
      isLoading={assessor.isAssessing}
      onPress={assessSteps}
    />
  );
}
