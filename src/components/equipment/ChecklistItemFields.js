import { LIMITS } from '../../../domain/limits';
import { Button, Field, IconButton, Row, Stack, WrappingTextField } from '../common';

/** Edits a checklist's item labels, in order. */
export function ChecklistItemFields({ name, value: labels, onChange }) {
  const replaceLabels = (start, removedCount, ...newLabels) =>
    onChange([...labels.slice(0, start), ...newLabels, ...labels.slice(start + removedCount)]);

  return (
    <Field label="Checks" name={name} hint="Changes don’t affect past inspections.">
      <Stack gap="sm">
        {labels.map((label, index) => (
          <WrappingTextField
            key={index}
            isLabelHidden
            autoFocus={index > 0 && label === ''}
            label={`Check ${index + 1}`}
            placeholder="What to check"
            maxLength={LIMITS.titleLength}
            value={label}
            onChange={(text) => replaceLabels(index, 1, text)}
            right={
              <Row gap="none">
                <IconButton
                  icon="arrow-up"
                  label={`Move check ${index + 1} up`}
                  isDisabled={index === 0}
                  onPress={() => replaceLabels(index - 1, 2, label, labels[index - 1])}
                />
                <IconButton
                  icon="trash-outline"
                  label={`Remove check ${index + 1}`}
                  onPress={() => replaceLabels(index, 1)}
                />
              </Row>
            }
          />
        ))}
        {labels.length < LIMITS.itemsPerChecklist && (
          <Button
            variant="secondary"
            icon="add"
            title="Add check"
            onPress={() => onChange([...labels, ''])}
          />
        )}
      </Stack>
    </Field>
  );
}
