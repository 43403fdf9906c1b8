/** The rules that a JHA must meet to be submitted. A draft may break all of them. */

export function findHazardProblems(hazard, path) {
  const problems = [];
  if (!hazard.text.trim()) problems.push({ path: `${path}.text`, code: 'required' });
  if (!hazard.controls.some((control) => control.trim())) {
    problems.push({ path: `${path}.controls`, code: 'hazard_needs_control' });
  }
  if (!hazard.likelihood || !hazard.severity) {
    problems.push({ path: `${path}.likelihood`, code: 'hazard_needs_rating' });
  }
  if (hazard.aiSuggested) {
    problems.push({ path: `${path}.aiSuggested`, code: 'suggestion_not_accepted' });
  }
  return problems;
}

function findStepProblems(step, path) {
  const problems = [];
  if (!step.description.trim()) problems.push({ path: `${path}.description`, code: 'required' });
  if (step.hazards.length === 0) {
    problems.push({ path: `${path}.hazards`, code: 'step_needs_hazard' });
  }
  return problems.concat(
    step.hazards.flatMap((hazard, index) => findHazardProblems(hazard, `${path}.hazards.${index}`)),
  );
}

export function findStepsProblems(steps) {
  if (steps.length === 0) return [{ path: 'steps', code: 'jha_needs_step' }];
  return steps.flatMap((step, index) => findStepProblems(step, `steps.${index}`));
}

export function findCrewProblems(crew) {
  if (crew.length === 0) return [{ path: 'crew', code: 'jha_needs_crew' }];
  return crew.flatMap((entry, index) =>
    entry.signedAt ? [] : [{ path: `crew.${index}.signedAt`, code: 'signature_missing' }],
  );
}

export function findJhaProblems(jha) {
  const titleProblems = jha.jobTitle.trim() ? [] : [{ path: 'jobTitle', code: 'required' }];
  return [...titleProblems, ...findStepsProblems(jha.steps), ...findCrewProblems(jha.crew)];
}
