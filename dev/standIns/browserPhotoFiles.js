const getPrefix = (memberId) => `photos/${memberId}/`;

const readBlob = async (uri) => (await fetch(uri)).blob();

function readDataUrl(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Stands in for the documents directory, with data URLs in localStorage. */
export const browserPhotoFiles = {
  async save(memberId, key, uri) {
    localStorage.setItem(getPrefix(memberId) + key, await readDataUrl(await readBlob(uri)));
  },

  getUri: (memberId, key) => localStorage.getItem(getPrefix(memberId) + key),

  async getUploadPart(memberId, key) {
    const uri = browserPhotoFiles.getUri(memberId, key);
    return uri && readBlob(uri);
  },

  deleteUnless(memberId, isKeyNeeded) {
    const prefix = getPrefix(memberId);
    Object.keys(localStorage)
      .filter((name) => name.startsWith(prefix) && !isKeyNeeded(name.slice(prefix.length)))
      .forEach((name) => localStorage.removeItem(name));
  },

  clearDownloads: async () => {},
};
