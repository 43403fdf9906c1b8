import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../theme';
import { TextField } from './TextField';

const DONE_KEY_PROPS = { submitBehavior: 'blurAndSubmit', returnKeyType: 'done' };

/** A one-line field that wraps as it fills. Its return key never adds a line. */
export function WrappingTextField({ onChange, ...fieldProps }) {
  return (
    <TextField
      multiline
      {...(!fieldProps.hasNextField && DONE_KEY_PROPS)}
      style={styles.input}
      // Pasted text can hold line breaks.
      onChange={(text) => onChange(text.replace(/[\r\n]+/g, ' '))}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({ input: { minHeight: TOUCH_TARGET, paddingVertical: 14 } });
