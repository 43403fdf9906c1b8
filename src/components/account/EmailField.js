import { TextField } from '../common';

export function EmailField(fieldProps) {
  return (
    <TextField
      icon="mail-outline"
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
