import { screen } from '@testing-library/react-native';
import { buildJha } from '../support/builders';
import { createTeam } from '../support/createTeam';
import { renderApp } from '../support/renderApp';
import { fill, press } from '../support/userActions';

export const CREW_NAMES = [
  'Dana Ruiz',
  'Jo Petrov',
  'Marcus Bell',
  'Aisha Rahman',
  'Tom Lindqvist',
  'Rosa Peñaloza',
  'Kenji Watanabe',
  'Ben Carter',
];

export const buildCrew = (names, signedAt = null) =>
  names.map((name) => ({ memberId: null, name, signedAt }));

/** Opens the form of a new JHA with `initialValues`, at the stage called `stage`. */
export async function openForm(stage, initialValues, renderOptions) {
  const app = await renderApp(renderOptions);
  await app.navigate('JhaForm', { initialValues: { jobTitle: 'Gutter repair', ...initialValues } });
  await press(stage, 'tab');
  return app;
}

/** Opens the detail of a JHA that the worker submitted. */
export async function openDetail({ team = createTeam(), role, values } = {}) {
  const jha = team.addRecord('jha', buildJha(team.site, values), { member: team.worker });
  const app = await renderApp({ team, role });
  await app.navigate('JhaDetail', { id: jha.id });
  return { ...app, jha };
}

export function createSoloTeam() {
  const team = createTeam();
  for (const { id } of [team.supervisor, team.worker]) {
    team.updateRecord('member', id, { active: false });
  }
  return team;
}

export async function addStep(number, description) {
  await press('Add step');
  fill(`Step ${number}`, description);
}

export async function addHazard(stepNumber, text) {
  await press(`Add hazard to step ${stepNumber}`);
  fill('Hazard', text);
  await press('Done');
}

/** Adds a hazard with a rating and a control to the first step. */
export async function addControlledHazard() {
  await press('Add hazard to step 1');
  fill('Hazard', 'Soft ground');
  await press('Likelihood 3, possible', 'radio');
  await press('Severity 4, permanent harm', 'radio');
  await press('Add control');
  fill('Control 1', 'Use a base plate');
  await press('Done');
}

export async function sign(...names) {
  for (const name of names) await press(name, 'checkbox');
}

export const getDraftValues = (app) => Object.values(app.phone.store.getState().drafts)[0].values;

export const getStepLabels = () =>
  screen
    .getAllByRole('button', { name: /^Step \d+: / })
    .map(({ props }) => props.accessibilityLabel);
