/** Reads and edits a JHA's steps. An edit returns new steps and reuses those it did not change. */
import { isEqual } from './equality.js';
import { clearSignatures, countSignatures } from './jhaCrew.js';
import { computeRiskScore } from './risk.js';

export const createStep = (id) => ({ id, order: 0, description: '', hazards: [] });

export const createStepHazard = (id, text = '') => ({
  id,
  text,
  likelihood: null,
  severity: null,
  controls: [],
  aiSuggested: false,
});

export const isRated = (hazard) => Boolean(hazard.likelihood && hazard.severity);

/** Returns 0 for a hazard that is not rated yet. */
export const getHazardScore = (hazard) => (isRated(hazard) ? computeRiskScore(hazard) : 0);

export const listHazards = (steps) => steps.flatMap((step) => step.hazards);

export const getHighestScore = (steps) => Math.max(0, ...listHazards(steps).map(getHazardScore));

export const rankHazards = (steps) =>
  listHazards(steps).sort((left, right) => getHazardScore(right) - getHazardScore(left));

export const updateStep = (steps, stepId, getChanges) =>
  steps.map((step) => (step.id === stepId ? { ...step, ...getChanges(step) } : step));

/** Replaces each hazard with `transform(hazard)`. */
export function mapHazards(steps, transform) {
  return steps.map((step) => {
    const hazards = step.hazards.map(transform);
    const isUnchanged = hazards.every((hazard, index) => hazard === step.hazards[index]);
    return isUnchanged ? step : { ...step, hazards };
  });
}

export const updateHazard = (steps, hazardId, changes) =>
  mapHazards(steps, (hazard) => (hazard.id === hazardId ? { ...hazard, ...changes } : hazard));

export function moveStep(steps, fromIndex, toIndex) {
  const movedSteps = steps.filter((_step, index) => index !== fromIndex);
  movedSteps.splice(toIndex, 0, steps[fromIndex]);
  return movedSteps;
}

/** Drops the controls, hazards and steps that were added and never filled in. */
export function removeBlankEntries(steps) {
  const removeBlankControls = (hazard) =>
    hazard.controls.every((control) => control.trim())
      ? hazard
      : { ...hazard, controls: hazard.controls.filter((control) => control.trim()) };
  const hasContent = (hazard) =>
    hazard.text.trim() || hazard.controls.length > 0 || hazard.likelihood || hazard.severity;

  return mapHazards(steps, removeBlankControls)
    .map((step) =>
      step.hazards.every(hasContent) ? step : { ...step, hazards: step.hazards.filter(hasContent) },
    )
    .filter((step) => step.description.trim() || step.hazards.length > 0);
}

const getSignedContent = (steps) =>
  removeBlankEntries(steps).map(({ description, hazards }) => ({ description, hazards }));

/** Returns the changes that give `jha` these `steps`: renumbered, and unsigned if they differ. */
export function replaceSteps(jha, steps) {
  const isSignatureStale =
    countSignatures(jha.crew) > 0 && !isEqual(getSignedContent(jha.steps), getSignedContent(steps));
  return {
    steps: steps.map((step, order) => (step.order === order ? step : { ...step, order })),
    crew: isSignatureStale ? clearSignatures(jha.crew) : jha.crew,
  };
}
