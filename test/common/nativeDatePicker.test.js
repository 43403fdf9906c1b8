import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDatePicker } from '../../src/services/NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const INITIAL_DATE = new Date('2027-01-13T09:00');
const CHOSEN_DAY = new Date('2027-03-15T09:00');
const CHOSEN_TIME = new Date('2027-03-15T14:30');

const chooseValue = (date) =>
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);

// Android's dialogs have buttons of their own.
function pressDone() {
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));
}

function renderPicker(mode) {
  const onConfirm = jest.fn();
  render(
    <NativeDatePicker mode={mode} value={INITIAL_DATE} onConfirm={onConfirm} onCancel={() => {}} />,
  );
  return onConfirm;
}

test('confirms a date', () => {
  const onConfirm = renderPicker('date');

  chooseValue(CHOSEN_DAY);
  pressDone();

  expect(onConfirm.mock.calls).toEqual([[CHOSEN_DAY]]);
});

test('confirms a date and time once, after both are chosen', () => {
  const onConfirm = renderPicker('datetime');

  chooseValue(CHOSEN_DAY);
  chooseValue(CHOSEN_TIME);
  pressDone();

  expect(onConfirm.mock.calls).toEqual([[CHOSEN_TIME]]);
});
