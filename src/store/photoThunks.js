import { deriveId } from '../../domain/ids';
import { LIMITS } from '../../domain/limits';
import { createRemotePhotoSource } from '../services/mediaApi';
import { readUnsentWork } from '../sync/memberStorage';
import { saveCachedValue, selectCachedValue } from './slices/cacheSlice';
import { saveDraft, selectDraft } from './slices/draftsSlice';
import { selectConfirmedRecords, selectMember } from './slices/recordsSlice';

const OPEN_PICKER_CACHE_KEY = 'openPhotoPicker';

export const appendPhotoKey = (photoKeys = [], key) =>
  [...new Set([...photoKeys, key])].slice(0, LIMITS.photosPerRecord);

/** Returns an expo-image source: this phone's own file if it has one, otherwise the server's. */
export const getPhotoSource =
  (key, size) =>
  (_dispatch, getState, { connection, photoFiles }) => {
    const uri = photoFiles.getUri(selectMember(getState())?.id ?? '', key);
    return uri ? { uri } : createRemotePhotoSource(connection.api, key, size);
  };

/** Compresses the picked image at `uri` and stores it durably under `key`. */
export const storePhoto =
  (key, uri) =>
  async (_dispatch, getState, { compressImage, photoFiles }) => {
    const { id } = selectMember(getState());
    await photoFiles.save(id, key, await compressImage(uri));
  };

/**
 * Remembers which form the camera or library is open for, or with null that neither is.
 *
 * @param {{ id: string, kind: string, draftId: string, route: object } | null} openPicker
 */
export const saveOpenPicker = (openPicker) => saveCachedValue(OPEN_PICKER_CACHE_KEY, openPicker);

/**
 * If the system ended the app while a picker was open, adds its photos to the form's draft and
 * resolves with the form's route. Otherwise resolves with null.
 */
export const recoverInterruptedPicker =
  () =>
  async (dispatch, getState, { photoPicker }) => {
    const openPicker = selectCachedValue(getState(), OPEN_PICKER_CACHE_KEY)?.value;
    if (!openPicker) return null;
    const { id, kind, draftId, route } = openPicker;
    const getDraft = () => selectDraft(getState(), kind, draftId);
    try {
      if (!getDraft()) return null;
      for (const [index, uri] of (await photoPicker.getInterruptedResult()).entries()) {
        // A derived key attaches once, even if this recovery is itself interrupted and repeated.
        const key = deriveId(id, `photo:${index}`);
        await dispatch(storePhoto(key, uri));
        const { values } = getDraft();
        const photoKeys = appendPhotoKey(values.photoKeys, key);
        await dispatch(saveDraft(kind, draftId, { ...values, photoKeys }));
      }
      return route;
    } finally {
      await dispatch(saveOpenPicker(null));
    }
  };

/** Deletes the member's photo files that no draft, outbox item or record on this phone has. */
export const deleteUnusedPhotos =
  () =>
  async (_dispatch, getState, { photoFiles }) => {
    const { drafts, sync } = getState();
    const unsentWorkJson = JSON.stringify([drafts, sync.items, sync.notices]);
    const records = selectConfirmedRecords(getState());
    const recordKeys = new Set(records.flatMap((record) => record.photoKeys ?? []));
    photoFiles.deleteUnless(
      sync.member.id,
      (key) => recordKeys.has(key) || unsentWorkJson.includes(key),
    );
  };

/** Erases the photos that the server can send again. Those of unsent work stay. */
export async function eraseConfirmedPhotos(photoFiles, memberId, memberStorage) {
  const unsentWork = await readUnsentWork(memberStorage, await memberStorage.listKeys());
  const unsentWorkJson = JSON.stringify(unsentWork);
  photoFiles.deleteUnless(memberId, (key) => unsentWorkJson.includes(key));
  await photoFiles.clearDownloads();
}

/** Resolves with a data URL for each key, or null where the photo cannot be read or downloaded. */
export const readPhotos =
  (keys) =>
  (dispatch, _getState, { readPhotoDataUrl }) => {
    const readPhoto = (key, size) => readPhotoDataUrl(dispatch(getPhotoSource(key, size)));
    return Promise.all(
      keys.map((key) =>
        readPhoto(key, 'full')
          // Offline, the image cache can still have the thumbnail that the detail screen showed.
          .catch(() => readPhoto(key, 'thumbnail'))
          .catch(() => null),
      ),
    );
  };
