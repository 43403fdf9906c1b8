import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { photoFiles } from '../../src/services/photoFiles';

/** The real service on jest-expo's in-memory file system, which has no image cache to clear. */
export const testPhotoFiles = { ...photoFiles, clearDownloads: async () => {} };

/** Writes a file to the cache directory, as the system's pickers do, and returns its URI. */
export function createCachedImage() {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.create({ intermediates: true });
  return file.uri;
}

/** The camera takes one photo, and the library returns two. */
export const createFakePhotoPicker = () => ({
  camera: {
    requestPermission: async () => true,
    canAskAgain: async () => false,
    launch: async () => [createCachedImage()],
  },
  library: {
    requestPermission: async () => true,
    canAskAgain: async () => false,
    launch: async () => [createCachedImage(), createCachedImage()],
  },
  getInterruptedResult: async () => [],
});
