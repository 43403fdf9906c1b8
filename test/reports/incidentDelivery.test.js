import { screen } from '@testing-library/react-native';
import { createNetworkError } from '../../dev/fakeServer/createHttpAdapter';
import { ApiError } from '../../domain/errors';
import { fill, press } from '../support/userActions';
import { exhaustRetries, refuseItems } from '../sync/support';
import { pressAndWait, renderIncidentForm, takePhoto } from './support';

const submitReport = (app) => pressAndWait(app, 'Submit report');
const holdUpload = () => new Promise(() => {});
const refuseUpload = () =>
  Promise.reject(new ApiError('unsupported_media_type', 'The upload is refused by the test'));

async function reportWithPhoto(uploadPhoto) {
  const app = await renderIncidentForm({ services: { uploadPhoto } });
  await takePhoto(app);
  await submitReport(app);
  return app;
}

async function openIncidentList(app) {
  await press('Back');
  await app.navigate('IncidentList');
}

test('says that an offline report is not sent yet, until it is', async () => {
  const app = await renderIncidentForm();
  await app.goOffline();
  await submitReport(app);
  expect(screen.getByText('Not sent yet. Tell your supervisor.')).toBeOnTheScreen();

  await app.goOnline();

  expect(screen.getByText('Report sent')).toBeOnTheScreen();
});

test('the list marks an offline report that has a photo as not sent', async () => {
  const app = await renderIncidentForm();
  await app.goOffline();
  await takePhoto(app);
  await submitReport(app);

  await openIncidentList(app);

  expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
});

test('says why the server refused a report', async () => {
  const app = await renderIncidentForm();
  refuseItems(app.team, (item) => item.entity === 'incident');
  await submitReport(app);

  await exhaustRetries(app);

  expect(screen.getByText('Failed to send. Tell your supervisor.')).toBeOnTheScreen();
  expect(screen.getByText(/^You don’t have permission for this/)).toBeOnTheScreen();
});

test('says that a refused report is being tried again', async () => {
  const app = await renderIncidentForm();
  refuseItems(app.team, (item) => item.entity === 'incident');

  await submitReport(app);

  expect(screen.getByText(/^Trying again. You don’t have permission/)).toBeOnTheScreen();
});

test('a refused report leads to its retry', async () => {
  const app = await renderIncidentForm();
  refuseItems(app.team, (item) => item.entity === 'incident');
  await submitReport(app);
  await exhaustRetries(app);

  await press('See your options');

  expect(screen.getByText('Failed, tap to retry')).toBeOnTheScreen();
});

test('says why the server refused a photo', async () => {
  const app = await reportWithPhoto(refuseUpload);

  await exhaustRetries(app);

  expect(screen.getByText('This kind of file isn’t supported.')).toBeOnTheScreen();
});

test('a worker removes a refused photo by editing the report', async () => {
  const app = await reportWithPhoto(refuseUpload);
  await exhaustRetries(app);
  await press('See your options');
  await press('Edit');

  await press('View photo 1');
  await pressAndWait(app, 'Remove photo');
  await pressAndWait(app, 'Save changes');

  expect(app.phone.getRecords('incident')).toMatchObject([{ photoKeys: [] }]);
  expect(app.phone.getSyncStatus()).toMatchObject({ pendingCount: 0, failedCount: 0 });
});

describe('while only its photo is unsent', () => {
  test('the server has the text of a report', async () => {
    const app = await reportWithPhoto(holdUpload);

    expect(screen.getByText('Report sent')).toBeOnTheScreen();
    expect(app.team.getRecords('incident')).toMatchObject([{ photoKeys: [] }]);
  });

  test('the detail does not call the report unsent during the upload', async () => {
    await reportWithPhoto(holdUpload);

    expect(screen.queryByText('Not sent yet')).not.toBeOnTheScreen();
  });

  test('the detail marks only the photos between the upload and its push', async () => {
    const app = await renderIncidentForm();
    app.phone.interceptRequest = (request, forward) =>
      request.body?.items?.some((item) => item.baseValues)
        ? Promise.reject(createNetworkError())
        : forward(request);
    await takePhoto(app);

    await submitReport(app);

    expect(app.team.server.photos.size).toBe(1);
    expect(screen.getByText('Photos not sent yet')).toBeOnTheScreen();
    expect(screen.queryByText('Not sent yet')).not.toBeOnTheScreen();
  });

  test('the list marks only the photos', async () => {
    const app = await reportWithPhoto(holdUpload);

    await openIncidentList(app);

    expect(screen.getByText('Photos not sent yet')).toBeOnTheScreen();
    expect(screen.queryByText('Not sent yet')).not.toBeOnTheScreen();
  });

  test('the list marks only the photos as failed after a refused upload', async () => {
    const app = await reportWithPhoto(refuseUpload);
    await exhaustRetries(app);

    await openIncidentList(app);

    expect(screen.getByText('Photos failed to send')).toBeOnTheScreen();
  });
});

test('an edit of the text that waits for a new photo is marked as not sent', async () => {
  const services = { uploadPhoto: holdUpload };
  const app = await renderIncidentForm({ role: 'supervisor', services });
  await submitReport(app);
  await pressAndWait(app, 'Edit incident');
  fill('What happened', 'Two pallets slid off the forks');
  await takePhoto(app);

  await pressAndWait(app, 'Save changes');

  expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
});
