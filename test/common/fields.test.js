import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import {
  Button,
  PickerField,
  SelectField,
  StepperField,
  SwitchRow,
  TextField,
  WrappingTextField,
} from '../../src/components/common';
import { fill, pickValue, press } from '../support/userActions';

const NAMES = ['Ana', 'Ben', 'Cy', 'Dee', 'Eli', 'Fay', 'Gus', 'Hal', 'José'];
const OPTIONS = NAMES.map((name) => ({ value: name, label: name }));

function renderField(FieldComponent, initialValue, fieldProps) {
  const onChange = jest.fn();
  function ControlledField() {
    const [value, setValue] = useState(initialValue);
    const changeValue = (nextValue) => {
      onChange(nextValue);
      setValue(nextValue);
    };
    return <FieldComponent label="Crew" value={value} onChange={changeValue} {...fieldProps} />;
  }
  render(<ControlledField />, { wrapper: NavigationContainer });
  return onChange;
}

test('a button ignores a second press while its action is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  render(<Button title="Save" onPress={onPress} />);

  await press('Save');
  await press('Save');

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a long list of options is searchable without accents', async () => {
  renderField(SelectField, null, { options: OPTIONS });
  await press('Crew: Choose');

  fill('Search', 'jose');

  expect(screen.getAllByRole('radio')).toEqual([screen.getByRole('radio', { name: 'José' })]);
});

test('a multiple selection toggles each option', async () => {
  const onChange = renderField(SelectField, ['Ana'], { options: OPTIONS, isMultiple: true });
  await press('Crew: Ana');

  await press('Ben', 'checkbox');
  await press('Ana', 'checkbox');

  expect(onChange).toHaveBeenLastCalledWith(['Ben']);
});

test('the native picker reports the chosen option', () => {
  const onChange = renderField(PickerField, 'Ana', { options: OPTIONS });

  pickValue('Crew', 'Cy');

  expect(onChange).toHaveBeenLastCalledWith('Cy');
});

test('a stepper clamps a typed number to its maximum', () => {
  const onChange = renderField(StepperField, 4, { min: 1, max: 50 });

  fill('Crew', '75');

  expect(onChange).toHaveBeenLastCalledWith(50);
});

test('a stepper does not step below its minimum', () => {
  renderField(StepperField, 1, { min: 1, max: 50 });

  expect(screen.getByRole('button', { name: 'Decrease Crew' })).toBeDisabled();
});

test('pressing the text of a switch row toggles it', async () => {
  const onChange = renderField(SwitchRow, false, { title: 'Repeat weekly' });

  await userEvent.press(screen.getByText('Repeat weekly'));

  expect(onChange).toHaveBeenLastCalledWith(true);
});

test('the return key moves to the next field when there is one', () => {
  renderField(TextField, 'Ana', { hasNextField: true });

  fireEvent(screen.getByLabelText('Crew'), 'submitEditing');

  expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
});

test('a wrapping field with a next field keeps the keyboard open on return', () => {
  renderField(WrappingTextField, 'Ana', { hasNextField: true });

  expect(screen.getByLabelText('Crew')).toHaveProp('submitBehavior', 'submit');
});

test('a wrapping field replaces pasted line breaks with a space', () => {
  const onChange = renderField(WrappingTextField, '');

  fill('Crew', 'Night\r\nshift');

  expect(onChange).toHaveBeenLastCalledWith('Night shift');
});
