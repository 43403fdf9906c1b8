import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { spacing, TOUCH_TARGET, useTheme } from '../../theme';
import { Field, useInputBoxStyle } from './Field';
import { useField } from './formErrors';
import { Icon } from './Icon';
import { Row } from './Layout';

const NEXT_FIELD_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/**
 * Other props go to the TextInput. `right` sits beside the box and `accessory` inside it. With
 * `hasNextField`, the return key moves to the text field below.
 */
export function TextField({
  label,
  isLabelHidden,
  name,
  error,
  hint,
  value,
  onChange,
  onFocus,
  onBlur,
  icon,
  right,
  accessory,
  isFilled,
  hasNextField,
  multiline,
  style,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const field = useField({ name, error });
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ hasError: Boolean(field.error), isFocused, isFilled });
  return (
    <Field label={label} isLabelHidden={isLabelHidden} name={name} error={error} hint={hint}>
      <Row>
        <View style={boxStyle}>
          {icon && <Icon name={icon} />}
          <TextInput
            aria-label={label}
            value={value ?? ''}
            onChangeText={(text) => {
              field.clearError();
              onChange(text);
            }}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            multiline={multiline}
            returnKeyType={multiline ? undefined : 'done'}
            placeholderTextColor={colors.textSecondary}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            style={[
              styles.input,
              multiline && styles.multiline,
              { color: colors.textPrimary },
              style,
            ]}
            {...(hasNextField && NEXT_FIELD_PROPS)}
            {...inputProps}
          />
          {accessory && <View style={styles.accessory}>{accessory}</View>}
        </View>
        {right}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 100, textAlignVertical: 'top' },
  accessory: { marginRight: -spacing.md },
});
