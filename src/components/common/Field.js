import { StyleSheet } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { useField } from './formErrors';
import { InlineIcon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

/** A label above a control, and the control's error or hint below it. */
export function Field({ label, isLabelHidden, name, error: explicitError, hint, children }) {
  const { error, registerView } = useField({ name, error: explicitError });
  const hasLabel = Boolean(label) && !isLabelHidden;
  return (
    <Stack ref={registerView} collapsable={false} gap={6} style={hasLabel && styles.labelled}>
      {hasLabel && <Text variant="label">{label}</Text>}
      {children}
      {Boolean(error) && (
        <Row gap="xs" align="flex-start">
          <InlineIcon name="alert-circle" size={17} tone="danger" />
          <Text role="alert" variant="secondary" tone="danger">
            {error}
          </Text>
        </Row>
      )}
      {!error && Boolean(hint) && <Text variant="secondary">{hint}</Text>}
    </Stack>
  );
}

/** Returns the style of the bordered box that every input shares. */
export function useInputBoxStyle({ hasError, isFocused, isFilled }) {
  const { colors, tones } = useTheme();
  return [
    styles.box,
    { backgroundColor: isFilled ? colors.inputBackground : colors.surface },
    { borderColor: isFocused ? colors.primary : colors.border },
    hasError && { borderColor: tones.danger.solid },
  ];
}

const styles = StyleSheet.create({
  labelled: { marginTop: 6 },
  box: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.row,
    borderWidth: 1,
  },
});
