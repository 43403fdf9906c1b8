import { IconButton } from './IconButton';
import { TextField } from './TextField';

export function SearchField({ value, onChange, placeholder = 'Search', label = 'Search', right }) {
  return (
    <TextField
      label={label}
      isLabelHidden
      isFilled
      icon="search"
      value={value}
      onChange={onChange}
      placeholder={placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      right={right}
      accessory={
        value ? <IconButton icon="close" label="Clear text" onPress={() => onChange('')} /> : null
      }
    />
  );
}
