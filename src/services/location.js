import * as Location from 'expo-location';

const MAX_POSITION_AGE_MS = 60_000;

export const location = {
  /** Resolves with `{ lat, lng }`, or with null if permission is denied or there is no position. */
  async getCoordinates() {
    try {
      if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
      const { coords } =
        (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
        (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }));
      return { lat: coords.latitude, lng: coords.longitude };
    } catch {
      return null;
    }
  },
};
