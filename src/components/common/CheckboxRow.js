import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, typography, useTheme } from '../../theme';
import { Icon } from './Icon';
import { RowContent } from './RowContent';
import { Touchable } from './Touchable';

function CheckboxMark({ isChecked, tone, size, isTopAligned }) {
  const { colors, tones } = useTheme();
  const { solid, onSolid } = tones[tone];
  const titleLineHeight = typography.strong.lineHeight * useWindowDimensions().fontScale;
  const firstLineStyle = { alignSelf: 'flex-start', marginTop: (titleLineHeight - size) / 2 };
  return (
    <View
      style={[
        styles.mark,
        { width: size, height: size, borderColor: colors.textSecondary },
        isTopAligned && firstLineStyle,
        isChecked && { backgroundColor: solid, borderColor: solid },
      ]}
    >
      {isChecked && <Icon name="checkmark" size={size - 6} style={{ color: onSolid }} />}
    </View>
  );
}

/** `isTrailing` puts a larger box at the end of the row, after `left` and the text. */
export function CheckboxRow({
  title,
  label = title,
  isChecked = false,
  onChange,
  tone = 'info',
  isTrailing = false,
  isDisabled,
  ...contentProps
}) {
  const mark = (
    <CheckboxMark
      isChecked={isChecked}
      tone={tone}
      size={isTrailing ? 30 : 22}
      isTopAligned={!isTrailing}
    />
  );
  const layoutProps = isTrailing ? { trailing: mark } : { left: mark, titleVariant: 'strong' };
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      label={label}
      accessibilityHint={contentProps.subtitle || undefined}
      onPress={() => onChange(!isChecked)}
      isDisabled={isDisabled}
      style={[styles.row, isTrailing && styles.trailingRow]}
    >
      <RowContent title={title} {...layoutProps} {...contentProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', paddingVertical: 6 },
  trailingRow: { paddingVertical: spacing.gap },
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: 5, borderWidth: 2 },
});
