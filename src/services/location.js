import * as Location from 'expo-location';

const MAX_POSITION_AGE_MS = 60_000;

export const location = {
  /**
   * Resolves with `{ lat, lng }`, or with null if permission is denied. Rejects if the phone has no
   * position, such as indoors or with its location services off.
   */
  async getCoordinates() {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }));
    return { lat: coords.latitude, lng: coords.longitude };
  },

  /** Resolves with false once only Settings can grant the permission. */
  canAskAgain: async () => (await Location.getForegroundPermissionsAsync()).canAskAgain,
};
