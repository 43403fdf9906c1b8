import { TextInput } from 'react-native';

/** Confirms the local date and time typed into "Chosen date", such as `2027-03-15T09:00`. */
export function FakeDatePicker({ onConfirm }) {
  return <TextInput aria-label="Chosen date" onChangeText={(text) => onConfirm(new Date(text))} />;
}
