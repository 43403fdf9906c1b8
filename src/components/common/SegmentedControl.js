import { StyleSheet } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { Field } from './Field';
import { useField } from './formErrors';
import { InlineIcon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

function Segment({ option, isSelected, isDisabled, onPress }) {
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

export function SegmentedControl({ options, value, onChange, isDisabled, ...fieldProps }) {
  const { clearError } = useField(fieldProps);
  return (
    <Field {...fieldProps}>
      <Row wrap role="radiogroup" aria-label={fieldProps.label} gap={6} align="stretch">
        {options.map((option) => (
          <Segment
            key={String(option.value)}
            option={option}
            isSelected={option.value === value}
            isDisabled={isDisabled}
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
