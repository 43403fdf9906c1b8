import { createInvalidResponseError } from './apiClient';

const UPLOAD_TIMEOUT_MS = 120_000;

/** Returns the `uploadPhoto` service that sync/uploadPhotos.js describes. */
export function createPhotoUploader(photoFiles) {
  return async function uploadPhoto(api, key, { memberId, onProgress }) {
    const filePart = await photoFiles.getUploadPart(memberId, key);
    if (!filePart) return 'missing';
    const form = new FormData();
    form.append('key', key);
    form.append('file', filePart);
    const response = await api.post('/media', form, {
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    });
    if (response.data.key !== key) throw createInvalidResponseError(response);
    return 'uploaded';
  };
}

/** Returns an expo-image source that requests the photo with the token of `api`. */
export const createRemotePhotoSource = (api, key, size) => ({
  uri: api.getUri({ url: `/media/${key}`, params: { size } }),
  headers: { Authorization: api.defaults.headers.Authorization },
});
