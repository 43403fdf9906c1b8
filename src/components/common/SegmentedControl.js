import { StyleSheet, useWindowDimensions } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { Field } from './Field';
import { useField } from './formErrors';
import { InlineIcon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

function Segment({ option, isSelected, isDisabled, flexBasis, onPress }) {
  const { colors, tones } = useTheme();
  const tone = tones[option.tone ?? 'info'];
  const textStyle = { color: isSelected ? tone.onSolid : colors.textSecondary };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={option.accessibilityLabel ?? option.label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[
        styles.segment,
        { flexBasis },
        isSelected
          ? { backgroundColor: tone.solid, borderColor: tone.solid }
          : { backgroundColor: colors.inputBackground, borderColor: colors.border },
      ]}
    >
      {option.icon && <InlineIcon name={option.icon} size={18} style={textStyle} />}
      <Text variant="heading" align="center" style={textStyle}>
        {option.label}
      </Text>
    </Touchable>
  );
}

/** Segments share a row by their text, or equally, wrapping below `minSegmentWidth`. */
export function SegmentedControl({
  options,
  value,
  onChange,
  isDisabled,
  minSegmentWidth,
  ...fieldProps
}) {
  const { clearError } = useField(fieldProps);
  const { fontScale } = useWindowDimensions();
  const flexBasis = minSegmentWidth && minSegmentWidth * Math.max(1, fontScale);
  return (
    <Field {...fieldProps}>
      <Row wrap role="radiogroup" aria-label={fieldProps.label} gap={6} align="stretch">
        {options.map((option) => (
          <Segment
            key={String(option.value)}
            option={option}
            isSelected={option.value === value}
            isDisabled={isDisabled}
            flexBasis={flexBasis}
            onPress={() => {
              clearError();
              onChange(option.value);
            }}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.row,
    borderWidth: 1,
  },
});
