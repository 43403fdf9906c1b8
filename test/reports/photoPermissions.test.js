import { screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { photoPicker } from '../../src/services/photoPicker';
import { createCachedImage } from '../support/fakePhotos';
import { press } from '../support/userActions';
import { choosePhotos, pressAndWait, renderObservationForm, takePhoto } from './support';

jest.mock('expo-image-picker');

const renderForm = () => renderObservationForm({ services: { photoPicker } });

describe.each([
  {
    source: 'camera',
    addPhoto: takePhoto,
    notice: 'Camera access is off',
    request: ImagePicker.requestCameraPermissionsAsync,
    read: ImagePicker.getCameraPermissionsAsync,
    launch: ImagePicker.launchCameraAsync,
  },
  {
    source: 'library',
    addPhoto: choosePhotos,
    notice: 'Photo library access is off',
    request: ImagePicker.requestMediaLibraryPermissionsAsync,
    read: ImagePicker.getMediaLibraryPermissionsAsync,
    launch: ImagePicker.launchImageLibraryAsync,
  },
])('a denied $source', ({ addPhoto, notice, request, read, launch }) => {
  function setPermission(permission) {
    request.mockResolvedValue(permission);
    read.mockResolvedValue(permission);
  }

  async function denyAccess({ canAskAgain }) {
    setPermission({ granted: false, canAskAgain });
    const app = await renderForm();
    await addPhoto(app);
    return app;
  }

  test('shows a notice', async () => {
    await denyAccess({ canAskAgain: true });

    expect(screen.getByText(notice)).toBeOnTheScreen();
  });

  test('still lets the record save', async () => {
    const app = await denyAccess({ canAskAgain: false });

    await pressAndWait(app, 'Save observation');

    expect(app.team.getRecords('observation')).toMatchObject([{ photoKeys: [] }]);
  });

  test('can be allowed from its notice', async () => {
    const app = await denyAccess({ canAskAgain: true });
    setPermission({ granted: true, canAskAgain: true });
    launch.mockResolvedValue({ assets: [{ uri: createCachedImage() }] });

    await pressAndWait(app, 'Allow access');

    expect(screen.getByRole('button', { name: 'View photo 1' })).toBeOnTheScreen();
  });

  test('leads to Settings once it is denied for good', async () => {
    const app = await denyAccess({ canAskAgain: false });

    await press('Open Settings');

    expect(app.phone.services.openSettings).toHaveBeenCalledTimes(1);
  });
});
