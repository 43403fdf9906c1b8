import { randomUUID } from 'node:crypto';
import { addDaysToInstant } from '../../../../domain/dates.js';
import { ApiError } from '../../../../domain/errors.js';
import { runWriteTransaction } from '../sync/WriteTransaction.js';
import { encodePhoto, PHOTO_SIZES } from './encodePhoto.js';
import {
  deletePhotosUnattachedSince,
  findVisiblePhoto,
  insertPhoto,
  selectOrganizationsWithUnattachedPhotos,
  selectPhotos,
} from './mediaQueries.js';

const UNATTACHED_PHOTO_RETENTION_DAYS = 30;

const getFileName = ({ orgId, fileId }, size) => `${orgId}/${fileId}-${size}.jpg`;

const removeFiles = (mediaStore, photo) =>
  Promise.all(PHOTO_SIZES.map((size) => mediaStore.remove(getFileName(photo, size))));

async function isUploaded(database, member, key) {
  const [photo] = await selectPhotos(database, member.orgId, [key]);
  if (photo && photo.uploaderId !== member.id) {
    throw new ApiError('forbidden', `key ${key} belongs to another member's upload`);
  }
  return photo !== undefined;
}

/** Stores an image under `key` and returns the key. Repeating a key keeps the first image. */
export async function savePhoto(services, member, content, key = randomUUID()) {
  const { database, mediaStore, clock } = services;
  if (await isUploaded(database, member, key)) return key;

  const contentBySize = await encodePhoto(content);
  const photo = {
    orgId: member.orgId,
    key,
    uploaderId: member.id,
    fileId: randomUUID(),
    lastUsedAt: clock.now(),
  };
  await Promise.all(
    PHOTO_SIZES.map((size) => mediaStore.write(getFileName(photo, size), contentBySize[size])),
  );
  if (await insertPhoto(database, photo)) return key;

  // A concurrent request stored the key first, so this one is answered as a repeat.
  await removeFiles(mediaStore, photo);
  return savePhoto(services, member, content, key);
}

/** Returns the JPEG. A photo that `member` may not see is answered like one that does not exist. */
export async function readPhoto({ database, mediaStore }, member, key, size) {
  const photo = await findVisiblePhoto(database, member, key);
  if (!photo) throw new ApiError('not_found', `No accessible photo has key ${key}`);
  return mediaStore.read(getFileName(photo, size));
}

/** A phone that later pushes one of these keys gets `photo_not_uploaded` and uploads it again. */
export async function deleteUnattachedPhotos(services) {
  const { database, mediaStore, clock } = services;
  const cutoff = addDaysToInstant(clock.now(), -UNATTACHED_PHOTO_RETENTION_DAYS);
  for (const { orgId } of await selectOrganizationsWithUnattachedPhotos(database, cutoff)) {
    // The write lock keeps a push from attaching a photo while it is being deleted.
    const deletedPhotos = await runWriteTransaction(services, orgId, (transaction) =>
      deletePhotosUnattachedSince(transaction.database, orgId, cutoff),
    );
    for (const photo of deletedPhotos) await removeFiles(mediaStore, photo);
  }
}
