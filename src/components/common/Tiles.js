import { StyleSheet } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { Badge } from './Badge';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function MetricTile({ label, value, caption, badge, onPress }) {
  return (
    <Card onPress={onPress} style={styles.metric}>
      <Text variant="label" style={styles.metricLabel}>
        {label}
      </Text>
      <Text variant="number">{value}</Text>
      {Boolean(caption) && (
        <Text variant="secondary" style={styles.caption}>
          {caption}
        </Text>
      )}
      {badge && (
        <Row>
          <Badge {...badge} />
        </Row>
      )}
    </Card>
  );
}

export function CountTile({ tone, icon, count, label, accessibilityLabel, onPress }) {
  const { tones } = useTheme();
  return (
    <Touchable
      label={accessibilityLabel ?? `${count} ${label}`}
      onPress={onPress}
      style={[styles.count, { backgroundColor: tones[tone].fill }]}
    >
      <Icon name={icon} size={18} tone={tone} />
      <Text variant="number" tone={tone}>
        {count}
      </Text>
      <Text variant="badge" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  metric: { flexGrow: 1, gap: spacing.xs, padding: 14 },
  // Aligns the figures of tiles whose labels wrap differently.
  metricLabel: { flexGrow: 1, letterSpacing: 0 },
  // As tall as a badge, for the same reason.
  caption: { paddingVertical: 3 },
  count: {
    flexGrow: 1,
    gap: spacing.xxs,
    paddingVertical: spacing.md,
    paddingLeft: spacing.gap,
    borderRadius: radii.card,
  },
});
