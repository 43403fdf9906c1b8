import { StyleSheet } from 'react-native';
import { LIMITS } from '../../../domain/limits';
import { TOUCH_TARGET } from '../../theme';
import { Button, Field, IconButton, Row, Stack, TextField } from '../common';

/** Edits a checklist's item labels, in order. */
export function ChecklistItemFields({ name, value: labels, onChange }) {
  const replaceLabels = (start, removedCount, ...newLabels) =>
    onChange([...labels.slice(0, start), ...newLabels, ...labels.slice(start + removedCount)]);

  return (
    <Field label="Items" name={name} hint="Past inspections keep the items they were done with.">
      <Stack gap="sm">
        {labels.map((label, index) => (
          <TextField
            key={index}
            isLabelHidden
            multiline
            autoFocus={index > 0 && label === ''}
            submitBehavior="blurAndSubmit"
            returnKeyType="done"
            style={styles.input}
            label={`Item ${index + 1}`}
            placeholder="What to check"
            maxLength={LIMITS.titleLength}
            value={label}
            onChange={(text) => replaceLabels(index, 1, text)}
            right={
              <Row gap="none">
                <IconButton
                  icon="arrow-up"
                  label={`Move item ${index + 1} up`}
                  isDisabled={index === 0}
                  onPress={() => replaceLabels(index - 1, 2, label, labels[index - 1])}
                />
                <IconButton
                  icon="trash-outline"
                  label={`Remove item ${index + 1}`}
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
            title="Add item"
            onPress={() => onChange([...labels, ''])}
          />
        )}
      </Stack>
    </Field>
  );
}

const styles = StyleSheet.create({ input: { minHeight: TOUCH_TARGET } });
