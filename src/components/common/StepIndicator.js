import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Row } from './Layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The pages of a form. `steps` are their names, and `index` is the current page. */
export function StepIndicator({ steps, index, onSelect }) {
  return (
    <Row role="tablist" gap={6} align="stretch">
      {steps.map((step, stepIndex) => (
        <Touchable
          key={step}
          role="tab"
          label={step}
          aria-selected={stepIndex === index}
          isDisabled={!onSelect}
          onPress={() => onSelect(stepIndex)}
          style={styles.step}
        >
          <ProgressBar value={stepIndex <= index ? 1 : 0} />
          <Text
            variant="secondary"
            color={stepIndex === index ? 'textPrimary' : 'textSecondary'}
            style={stepIndex === index && styles.currentStep}
          >
            {step}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, justifyContent: 'center', gap: spacing.xs, marginVertical: -spacing.sm },
  currentStep: { fontWeight: '700' },
});
