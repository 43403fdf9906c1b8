import { assertPhotosUploaded, subtractPhotoKeys } from '../../domain/photos.js';

export function verifyPhotoUploads({ member, previous, next }, { photos }) {
  const ownKeys = [...photos.keys()].filter((key) => photos.get(key).uploaderId === member.id);
  assertPhotosUploaded(subtractPhotoKeys(next, previous), ownKeys);
}

/** GET /media/:key is absent because the image component, not the API client, requests it. */
export const mediaRoutes = {
  'POST /media': {
    handle({ member, body }, { photos, createId }) {
      const key = body.get('key') ?? createId();
      if (!photos.has(key)) photos.set(key, { uploaderId: member.id, file: body.get('file') });
      return { key };
    },
  },
};
