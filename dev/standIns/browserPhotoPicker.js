import { photoPicker } from '../../src/services/photoPicker';
import { getSimulatedPermission } from './getSimulatedPermission';

const createSource = (source) => ({
  ...photoPicker[source],
  requestPermission: async () => getSimulatedPermission(source) === 'granted',
  canAskAgain: async () => getSimulatedPermission(source) !== 'blocked',
});

/** The browser's file chooser, which needs no permission, behind simulated ones. */
export const browserPhotoPicker = {
  ...photoPicker,
  camera: createSource('camera'),
  library: createSource('library'),
};
