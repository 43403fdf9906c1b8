import { StyleSheet, View } from 'react-native';
import { radii, spacing, TOUCH_TARGET, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_DISPLAYED_COUNT = 99;

export function IconButton({ icon, label, onPress, variant = 'plain', tone, count, isDisabled }) {
  const { colors, tones } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[
        styles.button,
        styles[variant],
        variant !== 'plain' && {
          backgroundColor: colors.inputBackground,
          borderColor: colors.border,
        },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={variant === 'plain' ? 24 : 22} tone={tone} color="textPrimary" />
      {count > 0 && (
        <View style={[styles.count, { backgroundColor: tones.danger.solid }]}>
          <Text variant="tab" style={{ color: tones.danger.onSolid }}>
            {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { borderRadius: radii.pill, borderWidth: 1 },
  tile: { borderRadius: radii.row, borderWidth: 1 },
  disabled: { opacity: 0.35 },
  count: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
  },
});
