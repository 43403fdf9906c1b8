import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { LIMITS } from '../../domain/limits';
import { showToast } from '../components/common';
import { appendPhotoKey, saveOpenPicker, storePhoto } from '../store/photoThunks';
import { useAsyncAction } from './useAsyncAction';
import { useServices } from './useServices';

export const showPhotoErrorToast = () =>
  showToast({
    tone: 'danger',
    title: 'Couldn’t add that photo',
    message: 'Try again, or save without it.',
  });

/** Adds photos from the camera or the library to `photoKeys` of `draft`, from `useDraft`. */
export function usePhotoPicker(draft) {
  const { createId, photoPicker } = useServices();
  const dispatch = useDispatch();
  const { name, params } = useRoute();
  const [denial, setDenial] = useState(null);
  const freeSlotCount = LIMITS.photosPerRecord - (draft.values.photoKeys?.length ?? 0);

  async function launchPicker(source) {
    // Android can end the app while the camera is open, so even an untouched form is stored.
    draft.setValues({});
    const route = { name, params: { ...params, id: params?.id ?? draft.id } };
    await dispatch(saveOpenPicker({ id: createId(), kind: draft.kind, draftId: draft.id, route }));
    try {
      return await photoPicker[source].launch(freeSlotCount);
    } finally {
      dispatch(saveOpenPicker(null));
    }
  }

  async function attachPhotos(uris) {
    for (const uri of uris.slice(0, freeSlotCount)) {
      const key = createId();
      await dispatch(storePhoto(key, uri)).then(
        () => draft.setValues(({ photoKeys }) => ({ photoKeys: appendPhotoKey(photoKeys, key) })),
        showPhotoErrorToast,
      );
    }
  }

  const [addPhotos] = useAsyncAction(async (source) => {
    try {
      if (await photoPicker[source].requestPermission()) {
        setDenial(null);
        await draft.delaySubmitUntil(attachPhotos(await launchPicker(source)));
      } else {
        setDenial({ source, canAskAgain: await photoPicker[source].canAskAgain() });
      }
    } catch {
      showPhotoErrorToast();
    }
  });

  return {
    canAdd: freeSlotCount > 0,
    /** `{ source, canAskAgain }` after the permission of a source was denied, otherwise null. */
    denial,
    repeatDeniedRequest: () => addPhotos(denial.source),
    takePhoto: () => addPhotos('camera'),
    choosePhotos: () => addPhotos('library'),
  };
}
