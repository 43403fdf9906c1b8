import { screen } from '@testing-library/react-native';
import { createTimeoutError } from '../../dev/fakeServer/createHttpAdapter';
import { ApiError } from '../../domain/errors';
import { JOB_TYPES } from '../../domain/prediction';
import { JOB_TYPE_STYLES } from '../../src/config/prediction';
import { postPrediction } from '../../src/services/analysisApi';
import { renderApp } from '../support/renderApp';
import { fill, openTab, press, select } from '../support/userActions';
import { holdNextResponse } from '../sync/support';

const PREDICTION = {
  probability: 0.05,
  factors: [
    { key: 'shift', name: 'Night shift', weight: 0.3 },
    { key: 'history', name: 'This site’s injury record', weight: -0.12 },
  ],
  interval: { low: 0.03, high: 0.07 },
  comparison: { baseRate: 2.4, typicalProbability: 0.02, ratio: 2.31, band: 'high' },
  bestChange: { factorKey: 'shift', reduction: 0.23 },
};

async function openPredictor(answer = () => PREDICTION) {
  const app = await renderApp({ role: 'worker' });
  app.team.server.setRoute('POST /ai/predict', answer);
  await app.navigate('Predictor');
  return app;
}

const failWith = (error) => () => {
  throw error;
};

test('acceptance check 11: a timeout shows "Prediction unavailable" and the previous snapshot', async () => {
  await openPredictor(failWith(createTimeoutError()));

  await press('Predict');

  expect(await screen.findByText('Prediction unavailable')).toBeOnTheScreen();
  expect(screen.getByText('9')).toBeOnTheScreen();
  expect(screen.getByText('As of Jan 13, 2027, 9:00 AM')).toBeOnTheScreen();
});

test('shows "Prediction unavailable" when the model’s output is invalid', async () => {
  await openPredictor(failWith(new ApiError('model_invalid_output', 'Invalid')));

  await press('Predict');

  expect(await screen.findByText('Prediction unavailable')).toBeOnTheScreen();
});

test('shows "Prediction unavailable" when the answer is not a prediction', async () => {
  await openPredictor(() => ({ message: 'ok' }));

  await press('Predict');

  expect(await screen.findByText('Prediction unavailable')).toBeOnTheScreen();
});

test('waits 15 s for an answer', async () => {
  const api = { post: jest.fn(async () => ({ data: PREDICTION })) };

  await postPrediction(api, {});

  expect(api.post).toHaveBeenCalledWith('/ai/predict', {}, { timeout: 15_000 });
});

test('replaces the failure with the answer of a second try', async () => {
  const app = await openPredictor(failWith(createTimeoutError()));
  await press('Predict');
  await screen.findByText('Prediction unavailable');
  app.team.server.setRoute('POST /ai/predict', () => PREDICTION);

  await press('Try again');

  expect(await screen.findByText('3–7')).toBeOnTheScreen();
  expect(screen.queryByText('Prediction unavailable')).toBeNull();
});

test('keeps the form open when a second try is answered after "Edit"', async () => {
  const app = await openPredictor(failWith(createTimeoutError()));
  await press('Predict');
  app.team.server.setRoute('POST /ai/predict', () => PREDICTION);
  const deliverResponse = holdNextResponse(app.phone, '/ai/predict');
  await press('Try again');
  await press('Edit');

  deliverResponse();
  await app.waitUntilIdle();

  expect(screen.getByLabelText('Crew size')).toBeOnTheScreen();
});

test('keeps the job after a restart', async () => {
  const app = await openPredictor();
  fill('Crew size', '8');
  await app.waitUntilIdle();

  await app.restart();
  await app.navigate('Predictor');

  expect(screen.getByLabelText('Crew size')).toHaveDisplayValue('8');
});

test('opens a kept job at the site shown on Home', async () => {
  const app = await openPredictor();
  app.team.addRecord('site', { name: 'Workshop' });
  await app.sync();
  fill('Crew size', '8');
  await press('Back');
  await press('Switch site: North Yard');
  await press('Workshop', 'radio');

  await app.navigate('Predictor');

  expect(screen.getByRole('button', { name: 'Site: Workshop' })).toBeOnTheScreen();
});

test('sends the job and its conditions', async () => {
  const answer = jest.fn(() => PREDICTION);
  const app = await openPredictor(answer);
  await select('Job type', 'Cleaning');
  fill('Crew size', '8');
  await press('Cold', 'radio');
  await press('Night', 'radio');

  await press('Predict');

  await screen.findByText('3–7');
  expect(answer.mock.calls[0][0].body).toEqual({
    siteId: app.team.site.id,
    jobType: 'cleaning',
    crewSize: 8,
    weather: 'cold',
    shift: 'night',
    hasNewWorkers: false,
  });
});

test('compares the job with a typical crew', async () => {
  await openPredictor();

  await press('Predict');

  expect(await screen.findByText('High')).toBeOnTheScreen();
  expect(screen.getByText(/About 2.3 times a typical crew of 4/)).toBeOnTheScreen();
});

test('shows a factor that lowers the chance with a minus sign', async () => {
  await openPredictor();

  await press('Predict');

  expect(await screen.findByText('−12%')).toBeOnTheScreen();
});

test('names the change that would help most', async () => {
  await openPredictor();

  await press('Predict');

  expect(await screen.findByText(/day shift lowers the chance by up to 23%/)).toBeOnTheScreen();
});

test('shows an answer that has only a probability and factors', async () => {
  await openPredictor(() => ({ probability: 0.05, factors: [] }));

  await press('Predict');

  expect(await screen.findByText('5')).toBeOnTheScreen();
});

test('starts a JHA with the job’s title', async () => {
  await openPredictor();
  await select('Job type', 'Cleaning');
  await press('Predict');

  await press('Start a JHA for this job');
  await press('Start blank');

  expect(await screen.findByDisplayValue('Cleaning')).toBeOnTheScreen();
});

test('disables the button while offline', async () => {
  const app = await openPredictor();

  await app.goOffline();

  expect(screen.getByRole('button', { name: 'Needs connection' })).toBeDisabled();
});

test('opens from More', async () => {
  await renderApp({ role: 'worker' });
  await openTab('More');

  await press(/^Risk predictor/);

  expect(await screen.findByRole('button', { name: 'Predict' })).toBeOnTheScreen();
});

test('offers every job type that the server accepts', () => {
  expect(Object.keys(JOB_TYPE_STYLES).sort()).toEqual([...JOB_TYPES].sort());
});
