import { fireEvent, screen, userEvent } from '@testing-library/react-native';

export const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

export const openTab = (name) => press(name, 'tab');

export const fill = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

/** Chooses `optionLabel` in the SelectField labelled `fieldLabel`. */
export async function select(fieldLabel, optionLabel) {
  await press(new RegExp(`^${fieldLabel}: `));
  await press(optionLabel, 'radio');
}

/** Chooses `value` in the PickerField labelled `fieldLabel`. */
export const pickValue = (fieldLabel, value) =>
  fireEvent(screen.getByLabelText(fieldLabel), 'valueChange', value);

/** Sets the DateField labelled `fieldLabel` to a local time such as `2027-03-15T09:00`. */
export async function selectDate(fieldLabel, localTime) {
  await press(new RegExp(`^${fieldLabel}: `));
  fill('Chosen date', localTime);
}
