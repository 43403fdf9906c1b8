import { TextField } from '../common';

export function DisplayNameField(fieldProps) {
  return (
    <TextField
      label="Your name"
      hint="Shown on what you sign and report."
      autoCapitalize="words"
      autoComplete="name"
      {...fieldProps}
    />
  );
}
