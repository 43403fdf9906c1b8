import * as ImagePicker from 'expo-image-picker';

const PICKER_OPTIONS = { mediaTypes: ['images'] };

const getUris = (result) => result?.assets?.map((asset) => asset.uri) ?? [];

/**
 * Each launch resolves with the URIs of temporary files: none if the user cancelled. `canAskAgain`
 * resolves with false once only Settings can grant the permission.
 */
export const photoPicker = {
  camera: {
    requestPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,
    canAskAgain: async () => (await ImagePicker.getCameraPermissionsAsync()).canAskAgain,
    launch: async () => getUris(await ImagePicker.launchCameraAsync(PICKER_OPTIONS)),
  },

  library: {
    requestPermission: async () =>
      (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted,
    canAskAgain: async () => (await ImagePicker.getMediaLibraryPermissionsAsync()).canAskAgain,
    launch: async (selectionLimit) =>
      getUris(
        await ImagePicker.launchImageLibraryAsync({
          ...PICKER_OPTIONS,
          allowsMultipleSelection: true,
          selectionLimit,
        }),
      ),
  },

  /** Resolves with the result of a launch during which Android ended the app. */
  getInterruptedResult: async () => getUris(await ImagePicker.getPendingResultAsync()),
};
