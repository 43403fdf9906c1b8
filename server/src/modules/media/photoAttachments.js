/** Connects uploads to the records of any entity that has a `photoKeys` field. */
import { assertPhotosUploaded, subtractPhotoKeys } from '../../../../domain/photos.js';
import {
  deleteAttachments,
  insertAttachments,
  selectPhotos,
  updatePhotos,
} from './mediaQueries.js';

/** Rejects a pushed change that adds a photo which its member did not upload. */
export async function verifyPhotoUploads({ member, previous, next }, { database, orgId }) {
  const addedKeys = subtractPhotoKeys(next, previous);
  if (addedKeys.length === 0) return;
  const photos = await selectPhotos(database, orgId, addedKeys);
  const ownKeys = photos.filter((photo) => photo.uploaderId === member.id).map(({ key }) => key);
  assertPhotosUploaded(addedKeys, ownKeys);
}

export async function updatePhotoAttachments(changes, { database, orgId, now }) {
  for (const { entity, id, previous, next } of changes) {
    const owner = { orgId, entity, recordId: id };
    const addedKeys = subtractPhotoKeys(next, previous);
    if (addedKeys.length > 0) {
      const attachments = addedKeys.map((key) => ({ ...owner, key }));
      await insertAttachments(database, attachments);
      await updatePhotos(database, orgId, addedKeys, { wasAttached: true });
    }
    const removedKeys = subtractPhotoKeys(previous, next);
    if (removedKeys.length > 0) {
      await deleteAttachments(database, owner, removedKeys);
      await updatePhotos(database, orgId, removedKeys, { lastUsedAt: now });
    }
  }
}
