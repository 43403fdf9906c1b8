import { Children } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { radii, spacing, TOUCH_TARGET, useTheme } from '../../theme';
import { useReportTap } from './DoubleTapGuard';
import { InlineIcon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

function getButtonColors({ colors, tones }, variant) {
  return {
    primary: { fill: colors.primary, border: colors.primary, text: colors.onPrimary },
    secondary: { fill: colors.surface, border: colors.border, text: colors.textPrimary },
    danger: { fill: tones.danger.solid, border: tones.danger.solid, text: tones.danger.onSolid },
    disabled: { fill: colors.inputBackground, border: colors.border, text: colors.textSecondary },
  }[variant];
}

/** While a promise returned by `onPress` is pending, shows a spinner and ignores presses. */
export function Button({
  title,
  label = title,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  isCompact = false,
}) {
  const { fill, border, text } = getButtonColors(useTheme(), isDisabled ? 'disabled' : variant);
  const [runAction, isRunning] = useAsyncAction(onPress);
  const reportTap = useReportTap();
  const isBusy = isLoading || isRunning;
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      onPress={() => {
        reportTap();
        return runAction();
      }}
      isDisabled={isDisabled || isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: fill, borderColor: border },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={text} />}
      {!isBusy && icon && <InlineIcon name={icon} size={20} style={{ color: text }} />}
      <Text variant="heading" align="center" style={{ color: text }}>
        {title}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side, wrapping onto separate lines when their titles do not fit. */
export function ButtonRow({ children }) {
  return (
    <Row wrap>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.cell}>
          {child}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  compact: { minHeight: TOUCH_TARGET },
  cell: { flexGrow: 1, minWidth: 110, maxWidth: '100%' },
});
