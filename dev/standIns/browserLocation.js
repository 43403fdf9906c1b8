import { location } from '../../src/services/location';
import { getSimulatedPermission } from './getSimulatedPermission';

/** The browser's position, behind a simulated permission that can be denied for good. */
export const browserLocation = {
  getCoordinates: async () =>
    getSimulatedPermission('location') === 'granted' ? location.getCoordinates() : null,
  canAskAgain: async () => getSimulatedPermission('location') !== 'blocked',
};
