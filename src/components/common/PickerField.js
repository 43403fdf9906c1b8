import { Picker } from '@react-native-picker/picker';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET, useTheme } from '../../theme';
import { Field, useInputBoxStyle } from './Field';
import { useField } from './formErrors';
import { Row } from './Layout';

/** The platform's own picker (a wheel on iOS), for a short list that always has a value. */
export function PickerField({ options, value, onChange, ...fieldProps }) {
  const { colors } = useTheme();
  const { error, clearError } = useField(fieldProps);
  const boxStyle = useInputBoxStyle({ hasError: Boolean(error) });
  return (
    <Field {...fieldProps}>
      <Row>
        <View style={boxStyle}>
          <Picker
            accessibilityLabel={fieldProps.label}
            prompt={fieldProps.label}
            selectedValue={value}
            onValueChange={(_value, index) => {
              clearError();
              onChange(options[index].value);
            }}
            dropdownIconColor={colors.textSecondary}
            style={[styles.picker, { color: colors.textPrimary, backgroundColor: colors.surface }]}
            itemStyle={[styles.wheel, { color: colors.textPrimary }]}
          >
            {options.map((option) => (
              <Picker.Item key={String(option.value)} label={option.label} value={option.value} />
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
