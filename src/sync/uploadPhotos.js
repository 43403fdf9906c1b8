const REFUSED_PHOTO_STATUSES = [400, 403, 413, 415, 422];

const omitKey = (keys, omittedKey) => keys.filter((key) => key !== omittedKey);

const createMissingPhotoNotice = ({ entity, recordId, performedAt }, key) => ({
  id: key,
  kind: 'photo_missing',
  entity,
  recordId,
  performedAt,
});

function removePhoto(item, key) {
  const omitFromValues = (values) =>
    values?.photoKeys ? { ...values, photoKeys: omitKey(values.photoKeys, key) } : values;
  return {
    ...item,
    payload: omitFromValues(item.payload),
    baseValues: omitFromValues(item.baseValues),
  };
}

async function uploadWithProgress({ uploadPhoto, setStatus }, key) {
  let isUploading = true;
  // axios can deliver a throttled progress event after the request has ended.
  const showProgress = (progress) => isUploading && setStatus({ photoUpload: { key, progress } });
  try {
    showProgress(0);
    return await uploadPhoto(key, showProgress);
  } finally {
    isUploading = false;
    setStatus({ photoUpload: null });
  }
}

async function uploadNextPhoto(context, item) {
  const { outbox, notices } = context;
  const [key] = item.pendingPhotoKeys;
  const isMissing = (await uploadWithProgress(context, key)) === 'missing';
  if (isMissing) await notices.add(createMissingPhotoNotice(item, key));
  // Neither this item nor a later one of its record has been sent, so they may still change.
  await outbox.updateRecords([item.recordId], (recordItems) =>
    recordItems
      .map((other) =>
        isMissing && other.sequence >= item.sequence ? removePhoto(other, key) : other,
      )
      .map((other) => ({ ...other, pendingPhotoKeys: omitKey(other.pendingPhotoKeys, key) })),
  );
}

/**
 * Uploads the photos that items are waiting for, one at a time, beside the push and pull loop.
 *
 * `context.uploadPhoto(key, onProgress)` resolves with `'uploaded'`, or with `'missing'` if the file
 * no longer exists, in which case the record is sent without it and the user is told. It must be
 * idempotent.
 */
export async function uploadPhotos(context, onItemReady) {
  const { outbox, retries } = context;
  const deferredItemIds = new Set();
  const isWaiting = (item) =>
    item.pendingPhotoKeys.length > 0 && retries.isDue(item) && !deferredItemIds.has(item.id);

  for (let item; (item = outbox.getItems().find(isWaiting));) {
    try {
      await uploadNextPhoto(context, item);
      if (item.pendingPhotoKeys.length === 1) onItemReady();
    } catch (error) {
      context.assertOpen();
      if (REFUSED_PHOTO_STATUSES.includes(error.status)) await retries.recordRejection(item, error);
      else deferredItemIds.add(item.id);
    }
    context.publishState();
  }
}
