import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function TextLink({
  title,
  label = title,
  icon,
  trailingIcon,
  tone,
  align,
  onPress,
  isDisabled,
}) {
  const color = isDisabled ? 'textSecondary' : 'primary';
  return (
    <Touchable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.link, align === 'center' && styles.centered]}
    >
      {icon && <Icon name={icon} size={18} tone={tone} color={color} />}
      <Text variant="link" tone={tone} color={color}>
        {title}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} tone={tone} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the full touch target without adding its height to the layout.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    marginVertical: -spacing.gap,
  },
  centered: { justifyContent: 'center', marginVertical: 0 },
});
