import { fakeTagScanner } from './fakeTagScanner';
import { getSimulatedPermission } from './getSimulatedPermission';

const getPermission = async () => getSimulatedPermission('camera');

/** The fake scanner behind a simulated permission. */
export const browserTagScanner = {
  ...fakeTagScanner,
  getPermission,
  requestPermission: getPermission,
};
