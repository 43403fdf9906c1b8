import { LIMITS } from '../../../domain/limits';
import { RESULT_STYLES } from '../../config/equipment';
import { Card, IconButton, SegmentedControl, Text, TextField } from '../common';

const createResultOptions = (itemLabel) =>
  Object.entries(RESULT_STYLES).map(([value, style]) => ({
    ...style,
    value,
    accessibilityLabel: `${itemLabel}: ${style.label}`,
  }));

/** One question of an inspection. `name` is the item's path in the record, such as `items.2`. */
export function ChecklistItemCard({ name, item, photoPicker, onChange }) {
  return (
    <Card>
      <Text variant="heading">{item.label}</Text>
      <SegmentedControl
        isLabelHidden
        name={`${name}.result`}
        label={item.label}
        options={createResultOptions(item.label)}
        value={item.result}
        onChange={(result) => onChange({ result })}
      />
      {(item.result === 'fail' || item.note !== '') && (
        <TextField
          isLabelHidden
          isFilled
          name={`${name}.note`}
          label={`Note on ${item.label}`}
          placeholder="What is wrong?"
          maxLength={LIMITS.sentenceLength}
          value={item.note}
          onChange={(note) => onChange({ note })}
          right={
            <IconButton
              variant="tile"
              icon="camera-outline"
              label={`Take a photo of ${item.label}`}
              isDisabled={!photoPicker.canAdd}
              onPress={photoPicker.takePhoto}
            />
          }
        />
      )}
    </Card>
  );
}
