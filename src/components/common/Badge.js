import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { InlineIcon } from './Icon';
import { Text } from './Text';

/** A status pill. Inside a Stack, wrap it in a Row so that it does not stretch. */
export function Badge({ label, icon, tone = 'neutral' }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].fill }]}>
      {icon && <InlineIcon name={icon} size={13} tone={tone} />}
      {label !== null && (
        <Text variant="badge" tone={tone}>
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.xs,
    borderRadius: radii.row,
  },
});
