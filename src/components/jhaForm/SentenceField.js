import { LIMITS } from '../../../domain/limits';
import { WrappingTextField } from '../common';

/** The text of a step, hazard or control. It takes focus if it mounts empty. */
export function SentenceField(fieldProps) {
  return (
    <WrappingTextField
      maxLength={LIMITS.sentenceLength}
      autoFocus={fieldProps.value === ''}
      {...fieldProps}
    />
  );
}
