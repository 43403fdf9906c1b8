import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `value` is from 0 to 1. Without `label` the bar is decorative and hidden from screen readers. */
export function ProgressBar({ value, tone, label }) {
  const { colors, tones } = useTheme();
  const percentage = Math.round(Math.min(1, Math.max(0, value)) * 100);
  const accessibilityProps = label
    ? {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': percentage,
      }
    : { 'aria-hidden': true };
  const fillColor = tone ? tones[tone].indicator : colors.primary;
  return (
    <View style={[styles.bar, { backgroundColor: colors.track }]} {...accessibilityProps}>
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: fillColor }]} />
    </View>
  );
}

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
  bar: { height: 6, borderRadius: radii.pill },
  step: { flex: 1, justifyContent: 'center', gap: spacing.xs, marginVertical: -spacing.sm },
  currentStep: { fontWeight: '700' },
});
