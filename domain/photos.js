import { ApiError } from './errors.js';

/** Returns the keys in `record.photoKeys` that `otherRecord` lacks. Either may be null. */
export function subtractPhotoKeys(record, otherRecord) {
  const otherKeys = otherRecord?.photoKeys ?? [];
  return (record?.photoKeys ?? []).filter((key) => !otherKeys.includes(key));
}

/**
 * Throws unless the member uploaded each of `addedKeys`. An unknown key and a colleague's key get
 * the same answer, to which a phone responds by uploading its own copy again.
 */
export function assertPhotosUploaded(addedKeys, uploadedKeys) {
  const photoKeys = addedKeys.filter((key) => !uploadedKeys.includes(key));
  if (photoKeys.length === 0) return;
  const message = `photoKeys has keys that this member has not uploaded: ${photoKeys.join(', ')}`;
  throw new ApiError('photo_not_uploaded', message, { photoKeys });
}
