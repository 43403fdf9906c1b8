import { StyleSheet } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { Touchable } from './Touchable';

const DEFAULT_ICONS = {
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  critical: 'alert-circle',
};

export function Banner({ tone = 'info', icon, title, message, onPress, action }) {
  const { tones } = useTheme();
  return (
    <Touchable onPress={onPress} style={[styles.banner, { backgroundColor: tones[tone].fill }]}>
      <Icon
        name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle'}
        tone={tone}
        style={Boolean(message) && styles.topIcon}
      />
      <Stack flex gap="xxs" aria-live="polite">
        {Boolean(title) && (
          <Text variant="link" tone={tone}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text variant="secondary" tone={tone}>
            {message}
          </Text>
        )}
        {action && <TextLink tone={tone} trailingIcon="chevron-forward" {...action} />}
      </Stack>
      {onPress && <Icon name="chevron-forward" size={18} tone={tone} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
  },
  topIcon: { alignSelf: 'flex-start' },
});
