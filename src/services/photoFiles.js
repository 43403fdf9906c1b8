import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

const EXTENSION = '.jpg';

// iOS moves the documents directory on an update, so a path is built on each use and never stored.
const getDirectory = (memberId) => new Directory(Paths.document, 'photos', memberId);
const getFile = (memberId, key) => new File(getDirectory(memberId), key + EXTENSION);

/** The photos that each member added on this phone, in the documents directory. */
export const photoFiles = {
  /** Moves the JPEG at `uri` out of the cache directory, which the system may empty. */
  async save(memberId, key, uri) {
    getDirectory(memberId).create({ intermediates: true, idempotent: true });
    await new File(uri).move(getFile(memberId, key), { overwrite: true });
  },

  /** Returns null if this phone does not have the photo. */
  getUri(memberId, key) {
    const file = getFile(memberId, key);
    return file.exists ? file.uri : null;
  },

  /** Resolves with a FormData value, or with null if this phone does not have the photo. */
  async getUploadPart(memberId, key) {
    const uri = photoFiles.getUri(memberId, key);
    return uri && { uri, name: key + EXTENSION, type: 'image/jpeg' };
  },

  deleteUnless(memberId, isKeyNeeded) {
    const directory = getDirectory(memberId);
    for (const file of directory.exists ? directory.list() : []) {
      if (!isKeyNeeded(file.name.replace(EXTENSION, ''))) file.delete();
    }
  },

  /** Erases other people's photos, which the image component has downloaded and cached. */
  clearDownloads: () => Image.clearDiskCache(),
};
