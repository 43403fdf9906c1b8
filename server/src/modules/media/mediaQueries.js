import { and, eq, exists, inArray, lt, notExists, or } from 'drizzle-orm';
import { photoAttachments, photos } from '../../db/schema/media.js';
import { changeFeed } from '../../db/schema/sync.js';
import { createVisibilityCondition } from '../sync/feedQueries.js';

const matchKeys = (orgId, keys) => and(eq(photos.orgId, orgId), inArray(photos.key, keys));

const isAttachmentOfPhoto = and(
  eq(photoAttachments.orgId, photos.orgId),
  eq(photoAttachments.key, photos.key),
);

export const selectPhotos = (database, orgId, keys) =>
  database.select().from(photos).where(matchKeys(orgId, keys));

/** Returns false, and changes nothing, if the key is taken. */
export async function insertPhoto(database, photo) {
  const { rowCount } = await database.insert(photos).values(photo).onConflictDoNothing();
  return rowCount === 1;
}

export const updatePhotos = (database, orgId, keys, values) =>
  database.update(photos).set(values).where(matchKeys(orgId, keys));

/** Returns the photo if `member` can see one of its records, or uploaded it and it has had none. */
export async function findVisiblePhoto(database, member, key) {
  const visibleRecords = database
    .select()
    .from(photoAttachments)
    .innerJoin(
      changeFeed,
      and(
        eq(changeFeed.recordId, photoAttachments.recordId),
        eq(changeFeed.entity, photoAttachments.entity),
      ),
    )
    .where(and(isAttachmentOfPhoto, createVisibilityCondition(member)));
  const isOwnNewUpload = and(eq(photos.uploaderId, member.id), eq(photos.wasAttached, false));
  const [photo] = await database
    .select()
    .from(photos)
    .where(and(matchKeys(member.orgId, [key]), or(isOwnNewUpload, exists(visibleRecords))));
  return photo ?? null;
}

export const insertAttachments = (database, attachments) =>
  database.insert(photoAttachments).values(attachments).onConflictDoNothing();

export const deleteAttachments = (database, { orgId, entity, recordId }, keys) =>
  database
    .delete(photoAttachments)
    .where(
      and(
        eq(photoAttachments.orgId, orgId),
        inArray(photoAttachments.key, keys),
        eq(photoAttachments.recordId, recordId),
        eq(photoAttachments.entity, entity),
      ),
    );

const matchUnattachedSince = (database, instant) =>
  and(
    lt(photos.lastUsedAt, instant),
    notExists(database.select().from(photoAttachments).where(isAttachmentOfPhoto)),
  );

export const selectOrganizationsWithUnattachedPhotos = (database, instant) =>
  database
    .selectDistinct({ orgId: photos.orgId })
    .from(photos)
    .where(matchUnattachedSince(database, instant));

export const deletePhotosUnattachedSince = (database, orgId, instant) =>
  database
    .delete(photos)
    .where(and(eq(photos.orgId, orgId), matchUnattachedSince(database, instant)))
    .returning();
