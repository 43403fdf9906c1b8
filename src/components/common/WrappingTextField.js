import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../theme';
import { TextField } from './TextField';

/** A one-line field that wraps as it fills. Its return key closes the keyboard. */
export function WrappingTextField({ onChange, ...fieldProps }) {
  return (
    <TextField
      multiline
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      style={styles.input}
      // Pasted text can hold line breaks.
      onChange={(text) => onChange(text.replace(/[\r\n]+/g, ' '))}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({ input: { minHeight: TOUCH_TARGET, paddingVertical: 14 } });
