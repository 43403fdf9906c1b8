import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { createNetworkError } from '../../dev/fakeServer/createHttpAdapter';
import { signOut } from '../../src/store/sessionThunks';
import { selectDrafts } from '../../src/store/slices/draftsSlice';
import { buildHazard, buildObservation } from '../support/builders';
import { createTeam } from '../support/createTeam';
import { createCachedImage, createFakePhotoPicker } from '../support/fakePhotos';
import { renderApp } from '../support/renderApp';
import { press } from '../support/userActions';
import {
  choosePhotos,
  getImageSources,
  pressAndWait,
  renderIncidentForm,
  renderObservationForm,
  takePhoto,
} from './support';

const waitForever = () => new Promise(() => {});
const countThumbnails = () => screen.queryAllByRole('button', { name: /^View photo/ }).length;
const getFileUri = (app, key) => app.phone.services.photoFiles.getUri(app.member.id, key);

/** Saves an observation with two photos while offline, and leaves its detail open. */
async function saveOfflineObservation(options) {
  const app = await renderObservationForm(options);
  await app.goOffline();
  await choosePhotos(app);
  await pressAndWait(app, 'Save observation');
  const [{ id, photoKeys }] = app.phone.getRecords('observation');
  return { app, id, photoKeys };
}

const interceptPath = (app, path, handleRequest) => {
  app.phone.interceptRequest = (request, forward) =>
    request.path === path ? handleRequest(request, forward) : forward(request);
};

afterEach(() => jest.restoreAllMocks());

describe('adding photos', () => {
  test('stops at five', async () => {
    const app = await renderObservationForm();

    for (let count = 0; count < 3; count += 1) await choosePhotos(app);

    expect(countThumbnails()).toBe(5);
    expect(screen.queryByRole('button', { name: 'Take photo with camera' })).not.toBeOnTheScreen();
  });

  test('removes a photo from the viewer', async () => {
    const app = await renderObservationForm();
    await choosePhotos(app);

    await press('View photo 2');
    await pressAndWait(app, 'Remove photo');

    expect(countThumbnails()).toBe(1);
  });

  test('says so when a photo cannot be read', async () => {
    const compressImage = () => Promise.reject(new Error('Unsupported image'));
    const app = await renderObservationForm({ services: { compressImage } });

    await takePhoto(app);

    expect(screen.getByText('Couldn’t add that photo')).toBeOnTheScreen();
  });

  test('a save waits for a photo that is still being compressed', async () => {
    let finishCompression;
    const compressImage = (uri) =>
      new Promise((resolve) => {
        finishCompression = () => resolve(uri);
      });
    const app = await renderObservationForm({ services: { compressImage } });
    await takePhoto(app);

    await press('Save observation');
    await act(async () => finishCompression());
    await app.waitUntilIdle();

    expect(app.team.getRecords('observation')[0].photoKeys).toHaveLength(1);
  });

  test('a photo can be added to an existing hazard', async () => {
    const team = createTeam();
    const { id } = team.addRecord('hazard', buildHazard(team.site));
    const app = await renderApp({ team });
    await app.navigate('HazardForm', { id });

    await takePhoto(app);
    await pressAndWait(app, 'Save changes');

    expect(team.getRecord('hazard', id).photoKeys).toHaveLength(1);
  });
});

describe('when the system ends the app while the camera is open', () => {
  async function interruptCamera() {
    const photoPicker = createFakePhotoPicker();
    photoPicker.camera.launch = waitForever;
    photoPicker.getInterruptedResult = async () => [createCachedImage()];
    const app = await renderIncidentForm({ services: { photoPicker } });
    await takePhoto(app);
    await app.restart();
    await app.waitUntilIdle();
    return app;
  }

  test('the form reopens with its text and the photo', async () => {
    await interruptCamera();

    expect(screen.getByLabelText('What happened')).toHaveDisplayValue(
      'A pallet slid off the forks',
    );
    expect(countThumbnails()).toBe(1);
  });

  test('another restart does not attach the photo again', async () => {
    const app = await interruptCamera();

    await app.restart();
    await app.waitUntilIdle();

    expect(app.phone.select(selectDrafts)[0].values.photoKeys).toHaveLength(1);
  });
});

describe('queued photos', () => {
  test('upload after the cache directory is emptied and the app restarts', async () => {
    const { app, photoKeys } = await saveOfflineObservation();
    Paths.cache.list().forEach((entry) => entry.delete());

    await app.restart();
    await app.goOnline();

    expect([...app.team.server.photos.keys()]).toEqual(photoKeys);
    expect(app.team.getRecords('observation')).toMatchObject([{ photoKeys }]);
  });

  test('sync without one whose file is gone, and the user is told', async () => {
    const { app, photoKeys } = await saveOfflineObservation();
    new File(getFileUri(app, photoKeys[0])).delete();

    await app.restart();
    await app.goOnline();
    await app.navigate('Sync');

    expect(app.team.getRecords('observation')).toMatchObject([{ photoKeys: [photoKeys[1]] }]);
    expect(screen.getByText(/A photo was no longer on this phone/)).toBeOnTheScreen();
  });

  test('display and upload after the documents directory moves', async () => {
    const { app, id, photoKeys } = await saveOfflineObservation();
    const movedDirectory = new Directory(Paths.document.parentDirectory, 'moved');
    const movedPhotos = new Directory(movedDirectory, 'photos', app.member.id);
    movedPhotos.create({ intermediates: true });
    for (const key of photoKeys) {
      await new File(getFileUri(app, key)).move(new File(movedPhotos, `${key}.jpg`));
    }
    jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);

    await app.restart();
    await app.navigate('ObservationDetail', { id });
    await app.goOnline();

    expect(getImageSources()[0].uri).toMatch(/^file:.*\/moved\/photos\//);
    expect(app.team.getRecords('observation')).toMatchObject([{ photoKeys }]);
  });

  test('show the progress of their upload', async () => {
    const uploadPhoto = (_api, _key, { onProgress }) => {
      onProgress(0.5);
      return waitForever();
    };

    await saveOfflineObservation({ services: { uploadPhoto } });

    const progressBar = screen.getByRole('progressbar', { name: 'Uploading photo 1 of 2' });
    expect(progressBar).toHaveAccessibilityValue({ now: 25 });
  });

  test('are counted on their record', async () => {
    await saveOfflineObservation();

    expect(screen.getByText('2 of 2 waiting to upload')).toBeOnTheScreen();
  });

  test('upload when Retry is tapped', async () => {
    const { app } = await saveOfflineObservation();
    app.phone.setServerReachable(true);

    await pressAndWait(app, 'Retry photo upload');

    expect(app.team.server.photos.size).toBe(2);
  });

  test('are uploaded again if the server deleted them before their record arrived', async () => {
    const { app, photoKeys } = await saveOfflineObservation();
    interceptPath(app, '/sync/push', () => Promise.reject(createNetworkError()));
    await app.goOnline();
    app.team.server.photos.clear();
    interceptPath(app, null);

    await app.sync();
    await app.advanceTime(2000);

    expect([...app.team.server.photos.keys()]).toEqual(photoKeys);
    expect(app.team.getRecords('observation')).toMatchObject([{ photoKeys }]);
  });

  test('survive a sign-out', async () => {
    const { app, photoKeys } = await saveOfflineObservation();

    await app.dispatch(signOut());

    expect(getFileUri(app, photoKeys[0])).not.toBeNull();
  });
});

describe('uploaded photos', () => {
  test('still display from the phone, offline and after a restart', async () => {
    const { app, id } = await saveOfflineObservation();
    await app.goOnline();
    await app.goOffline();

    await app.restart();
    await app.navigate('ObservationDetail', { id });

    const localSource = { uri: expect.stringMatching(/^file:/) };
    expect(getImageSources()).toEqual([localSource, localSource]);
  });

  test('leave the phone at sign-out', async () => {
    const { app, photoKeys } = await saveOfflineObservation();
    await app.goOnline();

    await app.dispatch(signOut());

    expect(getFileUri(app, photoKeys[0])).toBeNull();
  });

  test('leave the phone at the next start once their record has', async () => {
    const { app, id, photoKeys } = await saveOfflineObservation();
    await app.goOnline();
    app.team.deleteRecord('observation', id);
    await app.sync();

    await app.restart();

    expect(getFileUri(app, photoKeys[0])).toBeNull();
  });

  test("of a colleague are requested with the member's token, in the viewer too", async () => {
    const team = createTeam();
    const photoKeys = [randomUUID(), randomUUID()];
    const { id } = team.addRecord('observation', buildObservation(team.site, { photoKeys }));
    await (await renderApp({ team })).navigate('ObservationDetail', { id });

    await press('View photo 1');
    await press('Next photo');

    const headers = { Authorization: `Bearer ${team.server.requests.at(-1).token}` };
    expect(getImageSources()).toEqual([
      { uri: `http://api.example.com/media/${photoKeys[0]}?size=thumbnail`, headers },
      { uri: `http://api.example.com/media/${photoKeys[1]}?size=thumbnail`, headers },
      { uri: `http://api.example.com/media/${photoKeys[1]}?size=full`, headers },
    ]);
  });
});
