import { findCrewProblems, findStepsProblems } from '../../../domain/jhaProblems';
import { getProblemMessage } from '../../config/messages';

export const STAGES = ['Job', 'Steps', 'Crew'];

const REQUIRED_MESSAGES = {
  jobTitle: 'Say what the job is',
  siteId: 'Choose a site',
  description: 'Say what is done in this step',
  text: 'Say what the hazard is',
};

const findJobProblems = (values) =>
  ['jobTitle', 'siteId']
    .filter((path) => !values[path]?.trim())
    .map((path) => ({ path, code: 'required' }));

const PROBLEM_FINDERS = {
  Job: findJobProblems,
  Steps: (values) => findStepsProblems(values.steps),
  Crew: (values) => findCrewProblems(values.crew),
};

export const findStageProblems = (stage, values) => PROBLEM_FINDERS[stage](values);

/** A draft opens at its first incomplete stage, or at its date if that has passed. */
export function findResumeStage(values, today) {
  if (values.date < today) return 'Job';
  return STAGES.find((stage) => findStageProblems(stage, values).length > 0) ?? 'Crew';
}

export const describeProblem = (problem) =>
  problem.code === 'required'
    ? REQUIRED_MESSAGES[problem.path.split('.').at(-1)]
    : getProblemMessage(problem);

/** Returns the message of the first problem at or below `path`, or undefined. */
export function findProblemMessage(problems, path) {
  const problem = problems.find((candidate) => `${candidate.path}.`.startsWith(`${path}.`));
  return problem && describeProblem(problem);
}
