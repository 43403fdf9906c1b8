import { useState } from 'react';
import { LIMITS } from '../../../domain/limits';
import { RESULT_STYLES } from '../../config/equipment';
import { PHOTO_DENIAL_TITLES } from '../../config/photos';
import { formatCount } from '../../utils/formatCount';
import { Card, IconButton, SegmentedControl, Text, WrappingTextField } from '../common';
import { PermissionBanner } from '../records/PermissionBanner';

const createResultOptions = (itemLabel) =>
  Object.entries(RESULT_STYLES).map(([value, style]) => ({
    ...style,
    value,
    accessibilityLabel: `${itemLabel}: ${style.label}`,
  }));

/** The form's photo field is usually off screen, so the outcome of the camera button shows here. */
function NoteField({ name, item, photoPicker, photoCount, onChange }) {
  const [wasCameraPressed, setWasCameraPressed] = useState(false);
  const isPhotoCountShown = wasCameraPressed && photoCount > 0;

  function takePhoto() {
    setWasCameraPressed(true);
    photoPicker.takePhoto();
  }

  return (
    <>
      <WrappingTextField
        isLabelHidden
        isFilled
        name={name}
        label={`Note on ${item.label}`}
        placeholder="What is wrong?"
        hint={isPhotoCountShown && `${formatCount(photoCount, 'photo')} at the end of this form`}
        maxLength={LIMITS.sentenceLength}
        value={item.note}
        onChange={onChange}
        right={
          <IconButton
            variant="tile"
            icon="camera-outline"
            label={`Take a photo of ${item.label}`}
            isDisabled={!photoPicker.canAdd}
            onPress={takePhoto}
          />
        }
      />
      {wasCameraPressed && photoPicker.denial?.source === 'camera' && (
        <PermissionBanner
          title={PHOTO_DENIAL_TITLES.camera}
          noun="a photo"
          canAskAgain={photoPicker.denial.canAskAgain}
          onRetry={takePhoto}
        />
      )}
    </>
  );
}

/** One question of an inspection. `name` is the item's path in the record, such as `items.2`. */
export function ChecklistItemCard({ name, item, photoPicker, photoCount, onChange }) {
  // Erasing a note must not remove the field that has the keyboard.
  const [isEditingNote, setIsEditingNote] = useState(false);

  function changeResult(result) {
    setIsEditingNote(false);
    onChange({ result });
  }

  function changeNote(note) {
    setIsEditingNote(true);
    onChange({ note });
  }

  return (
    <Card>
      <Text variant="heading">{item.label}</Text>
      <SegmentedControl
        isLabelHidden
        name={`${name}.result`}
        label={item.label}
        options={createResultOptions(item.label)}
        value={item.result}
        onChange={changeResult}
      />
      {(item.result === 'fail' || item.note !== '' || isEditingNote) && (
        <NoteField
          name={`${name}.note`}
          item={item}
          photoPicker={photoPicker}
          photoCount={photoCount}
          onChange={changeNote}
        />
      )}
    </Card>
  );
}
