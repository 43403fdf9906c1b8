import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { InlineIcon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** With `isSelected` the chip is one of a set of choices; without it, a button. */
export function Chip({ label, isSelected, onPress, icon, trailingIcon }) {
  const { colors } = useTheme();
  // A sideways scroller has no width of its own to limit a long label.
  const maxWidth = useWindowDimensions().width - 2 * spacing.lg;
  const color = isSelected ? 'onPrimary' : 'textPrimary';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      label={label}
      onPress={onPress}
      style={[styles.target, { maxWidth }]}
    >
      <View
        style={[
          styles.chip,
          isSelected
            ? { backgroundColor: colors.primary, borderColor: colors.primary }
            : { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        {icon && <InlineIcon name={icon} size={16} color={color} />}
        <Text variant="link" color={color} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <InlineIcon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** One chip per option, then `children`. Scrolls sideways unless `wrap` is set. */
export function ChipRow({ options = [], value, onChange, wrap = false, children }) {
  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      label={option.label}
      icon={option.icon}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
  if (wrap) {
    return (
      <View style={styles.wrapped}>
        {chips}
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', flexShrink: 1, paddingVertical: spacing.xs },
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 15,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
  },
  label: { fontWeight: '600' },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
