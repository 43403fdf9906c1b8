import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

/** A whole number between `min` and `max`, typed or stepped. */
export function StepperField({ value, onChange, min = 0, max = 9999, step = 1, ...fieldProps }) {
  // Holds what is being typed, which may be empty or out of range until the field loses focus.
  const [typedText, setTypedText] = useState(null);

  function changeValue(nextValue, nextText = null) {
    setTypedText(nextText);
    onChange(Math.min(max, Math.max(min, nextValue)));
  }

  return (
    <TextField
      value={typedText ?? String(value)}
      onChange={(text) => {
        const digits = text.replace(/\D/g, '');
        changeValue(Number(digits), digits);
      }}
      onBlur={() => setTypedText(null)}
      inputMode="numeric"
      maxLength={String(max).length}
      selectTextOnFocus
      style={styles.number}
      right={
        <>
          <IconButton
            variant="tile"
            icon="remove"
            label={`Decrease ${fieldProps.label}`}
            isDisabled={value <= min}
            onPress={() => changeValue(value - step)}
          />
          <IconButton
            variant="tile"
            icon="add"
            label={`Increase ${fieldProps.label}`}
            isDisabled={value >= max}
            onPress={() => changeValue(value + step)}
          />
        </>
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({ number: { fontWeight: '700' } });
