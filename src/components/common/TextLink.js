import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../theme';
import { InlineIcon } from './Icon';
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
  const { fontScale } = useWindowDimensions();
  // The negative margin keeps the full touch target without adding its height to the layout.
  const marginVertical = -spacing.gap * Math.max(0, 2 - Math.max(1, fontScale));
  return (
    <Touchable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.link, { marginVertical }, styles[align]]}
    >
      {icon && <InlineIcon name={icon} size={18} tone={tone} color={color} />}
      <Text variant="link" tone={tone} color={color}>
        {title}
      </Text>
      {trailingIcon && <InlineIcon name={trailingIcon} size={14} tone={tone} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
  },
  center: { justifyContent: 'center', marginVertical: 0 },
  right: { justifyContent: 'flex-end' },
});
