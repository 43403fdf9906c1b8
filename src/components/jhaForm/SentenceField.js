import { StyleSheet } from 'react-native';
import { LIMITS } from '../../../domain/limits';
import { TOUCH_TARGET } from '../../theme';
import { TextField } from '../common';

/** A one-line field that wraps as it fills. Its return key closes the keyboard. */
export function SentenceField({ onChange, ...fieldProps }) {
  return (
    <TextField
      multiline
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      maxLength={LIMITS.sentenceLength}
      autoFocus={fieldProps.value === ''}
      style={styles.input}
      // Pasted text can hold line breaks.
      onChange={(text) => onChange(text.replace(/[\r\n]+/g, ' '))}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({ input: { minHeight: TOUCH_TARGET } });
