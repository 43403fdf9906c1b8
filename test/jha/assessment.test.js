import { act, screen } from '@testing-library/react-native';
import { createTimeoutError } from '../../dev/fakeServer/createHttpAdapter';
import { createStepHazard } from '../../domain/jhaSteps';
import { createApiClient } from '../../src/services/apiClient';
import { postAssessment } from '../../src/services/assessmentApi';
import { fill, press } from '../support/userActions';
import { buildCrew, getDraftValues, openForm } from './support';

const RESULT = {
  isRecognized: true,
  likelihood: 3,
  severity: 5,
  controls: [
    { text: 'De-energize the line', level: 'elimination', citation: '29 CFR 1926.416' },
    { text: 'Post a spotter', level: 'administrative', citation: null },
  ],
  explanation: {
    types: [{ key: 'overhead_lines', name: 'Contact with overhead lines' }],
    similarRecordCount: 1210,
    outcomes: [{ label: 'Fatal', share: 0.31 }],
    severityReason: 'Contact can kill.',
    likelihoodReason: 'Common in your industry.',
  },
};

/** Opens one step with unrated hazards called `texts`, on a server that answers with `result`. */
async function openUnratedSteps(texts, { result = RESULT, missingHazards = [] } = {}) {
  const hazards = texts.map((text) => createStepHazard(`id ${text}`, text));
  const steps = [{ id: 'step', order: 0, description: 'Set up the ladder', hazards }];
  const app = await openForm('Steps', { steps, crew: buildCrew(['Dana Ruiz']) });
  app.team.server.setRoute('POST /ai/assess', ({ body }) => ({
    hazards: body.hazards.map(({ id }) => ({ id, ...result })),
    missingHazards,
  }));
  return app;
}

async function runAssessment(app) {
  await press('Run AI assessment');
  await app.waitUntilIdle();
}

/** Holds back the phone's requests until the returned function is called. */
function delayRequests(app) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  app.phone.interceptRequest = (request, forward) => released.then(() => forward(request));
  return async () => {
    await act(async () => release());
    await app.waitUntilIdle();
  };
}

const getHazards = (app) => getDraftValues(app).steps[0].hazards;

test('acceptance check 4: gives each of 3 hazards a rating and controls, flagged as suggested', async () => {
  const app = await openUnratedSteps(['Overhead lines', 'Soft ground', 'Dropped tools']);

  await runAssessment(app);

  expect(screen.getAllByText('Suggested')).toHaveLength(3);
  expect(screen.getAllByText('Likelihood 3, possible · Severity 5, fatal')).toHaveLength(3);
  expect(
    screen.getAllByRole('checkbox', { name: 'De-energize the line', checked: true }),
  ).toHaveLength(3);
  expect(getHazards(app).map((hazard) => hazard.aiSuggested)).toEqual([true, true, true]);
});

test('disables the assessment offline with "Needs connection"', async () => {
  const app = await openUnratedSteps(['Overhead lines']);

  await app.goOffline();

  expect(screen.getByRole('button', { name: 'Run AI assessment' })).toBeDisabled();
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test('waits 15 seconds for an assessment', async () => {
  const httpAdapter = jest.fn(async (config) => ({ config, status: 200, data: {} }));

  await postAssessment(createApiClient({ httpAdapter }), { hazards: [] });

  expect(httpAdapter.mock.calls[0][0].timeout).toBe(15_000);
});

test('says that the assessment is unavailable after a timeout', async () => {
  const app = await openUnratedSteps(['Overhead lines']);
  app.team.server.setRoute('POST /ai/assess', () => {
    throw createTimeoutError();
  });

  await runAssessment(app);

  expect(screen.getByText('Assessment unavailable')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Run AI assessment' })).toBeEnabled();
});

test('accepts a suggestion with only the controls that are ticked', async () => {
  const app = await openUnratedSteps(['Overhead lines']);
  await runAssessment(app);

  await press('Post a spotter', 'checkbox');
  await press('Accept suggestion: Overhead lines');

  expect(getHazards(app)).toMatchObject([
    { aiSuggested: false, controls: ['De-energize the line'] },
  ]);
});

test('removes the flag from a suggestion that is edited', async () => {
  const app = await openUnratedSteps(['Overhead lines']);
  await runAssessment(app);

  await press('Edit hazard: Overhead lines');
  await press('Likelihood 4, likely', 'radio');

  expect(getHazards(app)).toMatchObject([{ aiSuggested: false, likelihood: 4 }]);
});

test('does not let the crew sign while a suggestion is unchecked', async () => {
  await runAssessment(await openUnratedSteps(['Overhead lines']));

  await press('Crew', 'tab');

  expect(screen.getByRole('checkbox', { name: 'Dana Ruiz' })).toBeDisabled();
});

test('lets the crew sign after Accept all', async () => {
  await runAssessment(await openUnratedSteps(['Overhead lines', 'Soft ground']));

  await press('Accept all');
  await press('Next: crew');

  expect(screen.getByRole('checkbox', { name: 'Dana Ruiz' })).toBeEnabled();
});

test('explains a rating', async () => {
  await runAssessment(await openUnratedSteps(['Overhead lines']));

  await press('Why this rating?');

  expect(screen.getByText('Contact can kill.')).toBeOnTheScreen();
  expect(screen.getByText('In 1,210 similar injury records')).toBeOnTheScreen();
});

test('shows a rare outcome as under 1%, not as 0%', async () => {
  const explanation = { ...RESULT.explanation, outcomes: [{ label: 'Fatal', share: 0.002 }] };
  await runAssessment(await openUnratedSteps(['Stairs'], { result: { ...RESULT, explanation } }));

  await press('Why this rating?');

  expect(screen.getByText('<1%')).toBeOnTheScreen();
});

test('says when it does not recognize a hazard', async () => {
  const result = {
    isRecognized: false,
    likelihood: null,
    severity: null,
    controls: [],
    explanation: null,
  };

  await runAssessment(await openUnratedSteps(['The usual thing'], { result }));

  expect(screen.getByText(/didn’t recognize this hazard/)).toBeOnTheScreen();
  expect(screen.queryByText('Suggested')).toBeNull();
});

test('adds and assesses a hazard that the step was missing', async () => {
  const missingHazards = [{ stepId: 'step', text: 'Fall from the ladder' }];
  const app = await openUnratedSteps([], { missingHazards });
  await runAssessment(app);

  await press('Use “Fall from the ladder”');
  await app.waitUntilIdle();

  expect(getHazards(app)).toMatchObject([
    { text: 'Fall from the ladder', severity: 5, aiSuggested: true },
  ]);
});

test('ignores the result for a hazard that was reworded during the request', async () => {
  const app = await openUnratedSteps(['Overhead lines']);
  const releaseRequests = delayRequests(app);
  await press('Run AI assessment');
  await press('Edit hazard: Overhead lines');
  fill('Hazard', 'Wasp nest');

  await releaseRequests();

  expect(getHazards(app)).toMatchObject([{ text: 'Wasp nest', severity: null, controls: [] }]);
});

test('ignores an answer that arrives after the form was closed', async () => {
  const app = await openUnratedSteps(['Overhead lines']);
  const releaseRequests = delayRequests(app);
  await press('Run AI assessment');
  await press('Back');

  await releaseRequests();

  expect(app.phone.store.getState().drafts).toEqual({});
});

test('stays on the page that the user moved to when the answer arrives', async () => {
  const app = await openUnratedSteps(['Overhead lines']);
  const releaseRequests = delayRequests(app);
  await press('Run AI assessment');
  await press('Job', 'tab');

  await releaseRequests();

  expect(screen.getByRole('tab', { name: 'Job' })).toBeSelected();
});
