import { memo, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { LIMITS } from '../../../domain/limits';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { ConfirmDialog, IconButton, Row, TextLink } from '../common';

export const StepToolbar = memo(function StepToolbar({
  stepId,
  hazardCount,
  hasDescription,
  index,
  isLast,
  actions,
  onDescribe,
  onAddHazard,
}) {
  const [isConfirming, setIsConfirming] = useState(false);
  const number = index + 1;
  const removeStep = () => actions.removeStep(stepId);

  function addHazard() {
    onAddHazard();
    actions.openHazard(actions.addHazard(stepId));
  }

  function moveToIndex(toIndex) {
    actions.moveStep(index, toIndex);
    AccessibilityInfo.announceForAccessibility(`Moved to step ${toIndex + 1}`);
  }

  return (
    <Row wrap gap="none" style={styles.toolbar}>
      <Row style={styles.link}>
        <TextLink
          icon="add"
          title={hazardCount < LIMITS.hazardsPerStep ? 'Add hazard' : 'Step is full'}
          label={`Add hazard to step ${number}`}
          isDisabled={hazardCount >= LIMITS.hazardsPerStep}
          onPress={addHazard}
        />
      </Row>
      <Row gap="none" justify="space-between" style={styles.buttons}>
        <IconButton
          tone="neutral"
          icon="create-outline"
          label={`Reword step ${number}`}
          onPress={onDescribe}
        />
        <IconButton
          tone="neutral"
          icon="arrow-up"
          label={`Move step ${number} up`}
          isDisabled={index === 0}
          onPress={() => moveToIndex(index - 1)}
        />
        <IconButton
          tone="neutral"
          icon="arrow-down"
          label={`Move step ${number} down`}
          isDisabled={isLast}
          onPress={() => moveToIndex(index + 1)}
        />
        <IconButton
          tone="neutral"
          icon="trash-outline"
          label={`Delete step ${number}`}
          onPress={hazardCount > 0 || hasDescription ? () => setIsConfirming(true) : removeStep}
        />
      </Row>
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={`Delete step ${number}?`}
        message={
          hazardCount > 0 && `Its ${formatCount(hazardCount, 'hazard')} will be deleted too.`
        }
        confirmTitle="Delete"
        cancelTitle="Keep"
        onConfirm={removeStep}
        onCancel={() => setIsConfirming(false)}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  toolbar: { marginRight: -spacing.gap },
  // On one line, `link` takes the spare width. On a line of their own, the buttons spread out.
  link: { flexGrow: 100, paddingVertical: spacing.gap },
  buttons: { flexGrow: 1 },
});
