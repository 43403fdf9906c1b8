/**
 * Applies the answer of POST /ai/assess to a JHA's steps. An assessment is that answer with each
 * result keyed by hazard ID and carrying the `text` that it was computed for.
 */
import { isRated, listHazards, mapHazards } from './jhaSteps.js';
import { LIMITS } from './limits.js';

export const EMPTY_ASSESSMENT = { resultsById: {}, missingHazards: [] };

export const isSameText = (left, right) => left.trim().toLowerCase() === right.trim().toLowerCase();

export function buildAssessmentRequest({ jobTitle, steps }) {
  return {
    jobTitle: jobTitle.trim() || undefined,
    hazards: steps.flatMap((step) =>
      step.hazards
        .filter(({ text }) => text.trim())
        .map(({ id, text }) => ({ id, text, stepId: step.id })),
    ),
    steps: steps
      .filter(({ description }) => description.trim())
      .map(({ id, description }) => ({ id, description })),
  };
}

export function createAssessment(request, response) {
  const resultsById = {};
  for (const { id, text } of request.hazards) {
    const result = response.hazards.find((candidate) => candidate.id === id);
    if (result) resultsById[id] = { ...result, text };
  }
  return { resultsById, missingHazards: response.missingHazards ?? [] };
}

/** Returns the result for `hazard`, or null if it has none or has been reworded since. */
export function getHazardResult(assessment, hazard) {
  const result = assessment.resultsById[hazard.id];
  return result && isSameText(result.text, hazard.text) ? result : null;
}

export const listUnusedControls = (hazard, result) =>
  result.controls.filter(({ text }) => !hazard.controls.some((own) => isSameText(own, text)));

/** Returns the texts of the hazards proposed for `step` that it does not have yet. */
export const listMissingHazards = (assessment, step) =>
  assessment.missingHazards
    .filter(({ stepId }) => stepId === step.id)
    .map(({ text }) => text)
    .filter((text) => !step.hazards.some((hazard) => isSameText(hazard.text, text)));

function fillHazard(hazard, result) {
  const ownControls = hazard.controls.filter((control) => control.trim());
  const isComplete = isRated(hazard) && ownControls.length > 0;
  if (isComplete || !result?.isRecognized) return hazard;
  const suggestedControls = listUnusedControls(hazard, result).map(({ text }) => text);
  return {
    ...hazard,
    likelihood: hazard.likelihood ?? result.likelihood,
    severity: hazard.severity ?? result.severity,
    controls: [...ownControls, ...suggestedControls].slice(0, LIMITS.controlsPerHazard),
    aiSuggested: true,
  };
}

/** Completes each unfinished hazard and flags it as suggested. A person's values always stay. */
export const applyAssessment = (steps, assessment) =>
  mapHazards(steps, (hazard) => fillHazard(hazard, getHazardResult(assessment, hazard)));

export const countSuggestions = (steps) =>
  listHazards(steps).filter((hazard) => hazard.aiSuggested).length;

export const acceptAllSuggestions = (steps) =>
  mapHazards(steps, (hazard) => (hazard.aiSuggested ? { ...hazard, aiSuggested: false } : hazard));
