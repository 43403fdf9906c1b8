import { LIMITS } from '../../../domain/limits';
import { PHOTO_DENIAL_TITLES } from '../../config/photos';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { Button, ButtonRow, Field, Stack } from '../common';
import { PermissionBanner } from '../records/PermissionBanner';
import { PhotoThumbnails } from './PhotoThumbnails';

function describeCount(photoCount) {
  if (photoCount === 0) return undefined;
  return `${photoCount} of ${LIMITS.photosPerRecord} photos. Tap one to view or remove it.`;
}

/**
 * Edits `photoKeys` of `draft`, from `useDraft`. A form with a camera button of its own passes
 * the `picker` that it got from `usePhotoPicker`.
 */
export function PhotoField({ draft, picker: sharedPicker }) {
  const ownPicker = usePhotoPicker(draft);
  const picker = sharedPicker ?? ownPicker;
  const { photoKeys = [] } = draft.values;

  const removePhoto = (removedKey) =>
    draft.setValues({ photoKeys: photoKeys.filter((key) => key !== removedKey) });

  return (
    <Field label="Photos" name="photoKeys" hint={describeCount(photoKeys.length)}>
      <Stack gap="sm">
        {picker.denial && (
          <PermissionBanner
            title={PHOTO_DENIAL_TITLES[picker.denial.source]}
            noun="photos"
            canAskAgain={picker.denial.canAskAgain}
            onRetry={picker.repeatDeniedRequest}
          />
        )}
        {picker.canAdd && (
          <ButtonRow>
            <Button
              variant="secondary"
              icon="camera-outline"
              title="Camera"
              label="Take photo with camera"
              onPress={picker.takePhoto}
            />
            <Button
              variant="secondary"
              icon="images-outline"
              title="Library"
              label="Choose photos from library"
              onPress={picker.choosePhotos}
            />
          </ButtonRow>
        )}
        {photoKeys.length > 0 && <PhotoThumbnails photoKeys={photoKeys} onRemove={removePhoto} />}
      </Stack>
    </Field>
  );
}
