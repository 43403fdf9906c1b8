import { Picker } from '@react-native-picker/picker';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET, useTheme } from '../../theme';
import { Field, useInputBoxStyle } from './Field';
import { useField } from './formErrors';
import { Row } from './Layout';

/** The platform's own picker (a wheel on iOS), for a short, fixed list. */
export function PickerField({ options, value, onChange, placeholder, ...fieldProps }) {
  const { colors } = useTheme();
  const { error, clearError } = useField(fieldProps);
  const boxStyle = useInputBoxStyle({ hasError: Boolean(error) });
  // A native picker always has a selection, so without a value it needs an item that means none.
  const items = value ? options : [{ value: '', label: placeholder }, ...options];
  return (
    <Field {...fieldProps}>
      <Row>
        <View style={boxStyle}>
          <Picker
            accessibilityLabel={fieldProps.label}
            prompt={fieldProps.label}
            selectedValue={value ?? ''}
            onValueChange={(nextValue) => {
              clearError();
              onChange(nextValue);
            }}
            dropdownIconColor={colors.textSecondary}
            style={[styles.picker, { color: colors.textPrimary, backgroundColor: colors.surface }]}
            itemStyle={[styles.wheel, { color: colors.textPrimary }]}
          >
            {items.map((option) => (
              <Picker.Item key={option.value} label={option.label} value={option.value} />
            ))}
          </Picker>
        </View>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, minHeight: TOUCH_TARGET, borderWidth: 0, fontSize: 16 },
  wheel: { height: 120, fontSize: 17 },
});
