import { StyleSheet } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { InlineIcon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A bordered surface. `tone="info"` is the blue card that marks the model's output. */
export function Card({ tone, title, icon, right, onPress, label, style, children }) {
  const { colors, tones } = useTheme();
  return (
    <Touchable
      onPress={onPress}
      label={label}
      style={[
        styles.card,
        {
          backgroundColor: tone ? tones[tone].fill : colors.surface,
          borderColor: tone === 'info' ? colors.infoBorder : colors.border,
        },
        style,
      ]}
    >
      {title && (
        <Row wrap justify="space-between">
          <Row gap={6} style={styles.title}>
            {icon && <InlineIcon name={icon} size={15} tone={tone} />}
            <Text variant="label" role="heading" tone={tone}>
              {title}
            </Text>
          </Row>
          {right}
        </Row>
      )}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap, padding: spacing.lg, borderRadius: radii.card, borderWidth: 1 },
  title: { flexShrink: 1 },
});
