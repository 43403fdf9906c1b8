import { shallowEqual } from 'react-redux';
import {
  createStep,
  createStepHazard,
  moveStep,
  removeBlankEntries,
  replaceSteps,
  updateHazard,
  updateStep,
} from '../../../domain/jhaSteps';
import { acceptAllSuggestions, applyAssessment } from '../../../domain/jhaSuggestions';
import { showToast } from '../common';

/** Every edit of a draft's steps. All go through `changeSteps`, which clears stale signatures. */
export function createStepActions({ getValues, setValues }, createId) {
  function changeSteps(transform) {
    const values = getValues();
    const steps = transform(values.steps);
    if (shallowEqual(steps, values.steps)) return;
    const changes = replaceSteps(values, steps);
    setValues(changes);
    if (changes.crew !== values.crew) {
      const message = 'The plan changed, so everyone needs to sign again.';
      showToast({ tone: 'warning', title: 'Signatures cleared', message });
    }
  }

  const changeStep = (stepId, getChanges) =>
    changeSteps((steps) => updateStep(steps, stepId, getChanges));
  const changeHazard = (hazardId, changes) =>
    changeSteps((steps) => updateHazard(steps, hazardId, changes));

  return {
    getValues,
    changeSteps,
    removeBlankEntries: () => changeSteps(removeBlankEntries),

    addStep() {
      const step = createStep(createId());
      changeSteps((steps) => [...steps, step]);
      return step.id;
    },
    describeStep: (stepId, description) => changeStep(stepId, () => ({ description })),
    moveStep: (fromIndex, toIndex) => changeSteps((steps) => moveStep(steps, fromIndex, toIndex)),
    removeStep: (stepId) => changeSteps((steps) => steps.filter(({ id }) => id !== stepId)),

    addHazard(stepId, text) {
      const hazard = createStepHazard(createId(), text);
      changeStep(stepId, ({ hazards }) => ({ hazards: [...hazards, hazard] }));
      return hazard.id;
    },
    editHazard: (hazardId, changes) => changeHazard(hazardId, { ...changes, aiSuggested: false }),
    removeHazard: (stepId, hazardId) =>
      changeStep(stepId, ({ hazards }) => ({
        hazards: hazards.filter(({ id }) => id !== hazardId),
      })),

    applyAssessment(assessment, aiAssessedAt) {
      changeSteps((steps) => applyAssessment(steps, assessment));
      setValues({ aiAssessedAt });
    },
    selectSuggestedControls: (hazardId, controls) => changeHazard(hazardId, { controls }),
    acceptSuggestion: (hazardId) => changeHazard(hazardId, { aiSuggested: false }),
    acceptAllSuggestions: () => changeSteps(acceptAllSuggestions),
  };
}
