import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../theme';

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

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.pill },
});
