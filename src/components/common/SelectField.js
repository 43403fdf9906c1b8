import { useState } from 'react';
import { FieldButton } from './FieldButton';
import { useField } from './formErrors';
import { OptionSheet } from './OptionSheet';

/** Chooses from `options` in a sheet. With `isMultiple`, `value` is an array. */
export function SelectField({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  isMultiple = false,
  isClearable = false,
  ...fieldProps
}) {
  const [isOpen, setIsOpen] = useState(false);
  const { clearError } = useField(fieldProps);
  const selectedValues = isMultiple ? value : [value];
  const text = options
    .filter((option) => selectedValues.includes(option.value))
    .map((option) => option.label)
    .join(', ');

  function changeValue(nextValue) {
    clearError();
    onChange(nextValue);
  }

  return (
    <>
      <FieldButton
        text={text}
        placeholder={placeholder}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => changeValue(isMultiple ? [] : null) : undefined}
        {...fieldProps}
      />
      <OptionSheet
        isVisible={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        isMultiple={isMultiple}
        onChange={changeValue}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
