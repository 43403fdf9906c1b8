import { View } from 'react-native';
import { ChipRow } from './Chip';
import { Field } from './Field';
import { useField } from './formErrors';

/** One choice among `options` that are all on screen, so that choosing takes a single tap. */
export function ChipField({ options, value, onChange, ...fieldProps }) {
  const { clearError } = useField(fieldProps);

  function changeValue(nextValue) {
    clearError();
    onChange(nextValue);
  }

  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label}>
        <ChipRow wrap options={options} value={value} onChange={changeValue} />
      </View>
    </Field>
  );
}
