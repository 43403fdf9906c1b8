import { fireEvent, screen, within } from '@testing-library/react-native';
import { Keyboard, ScrollView } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { renderApp } from '../support/renderApp';
import { fill, press } from '../support/userActions';
import { findAncestor, getModals, openNameSheet } from './support';

// The library's own mock renders both as a plain View, which no query can tell apart.
jest.mock('react-native-keyboard-controller', () => ({
  ...require('react-native-keyboard-controller/jest'),
  KeyboardAvoidingView: 'KeyboardAvoidingView',
  KeyboardStickyView: 'KeyboardStickyView',
}));

const getSheetScrollView = () => within(getModals()[0]).UNSAFE_getByType(ScrollView);

function focusFieldAt(top, height) {
  const target = { measureLayout: (_ancestor, onSuccess) => onSuccess(0, top, 300, height) };
  const content = findAncestor(
    screen.getByLabelText('Your name'),
    ({ props }) => props.collapsable === false,
  );
  fireEvent(content, 'focus', { target });
}

function resizeSheet(height) {
  const scrollView = getSheetScrollView();
  scrollView.instance.scrollTo.mockClear();
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height } } });
  return scrollView.instance.scrollTo;
}

test('a form’s button is pinned above the keyboard', async () => {
  const app = await renderApp();

  await app.navigate('HazardForm');

  const stickyView = screen.UNSAFE_getByType(KeyboardStickyView);
  expect(within(stickyView).getByRole('button', { name: 'Save hazard' })).toBeOnTheScreen();
});

test('a sheet avoids the keyboard inside its own window', async () => {
  await openNameSheet();

  const avoidingView = within(getModals()[0]).UNSAFE_getByType(KeyboardAvoidingView);

  expect(within(avoidingView).getByRole('button', { name: 'Save name' })).toBeOnTheScreen();
});

test('a sheet that the keyboard shrinks scrolls to its focused field', async () => {
  await openNameSheet();
  focusFieldAt(400, 44);

  expect(resizeSheet(260)).toHaveBeenCalledWith({ y: 200, animated: false });
});

test('a sheet does not scroll while its focused field is in view', async () => {
  await openNameSheet();
  focusFieldAt(20, 44);

  expect(resizeSheet(260)).not.toHaveBeenCalled();
});

test('opening a picker dismisses the keyboard', async () => {
  const app = await renderApp();
  await app.navigate('HazardForm');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await press(/^Owner: /);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('the return key moves a JHA on from its title', async () => {
  const app = await renderApp();
  await app.navigate('JhaForm');
  fill('Job title', 'Gutter repair');

  fireEvent(screen.getByLabelText('Job title'), 'submitEditing');

  expect(await screen.findByRole('tab', { name: 'Steps', selected: true })).toBeOnTheScreen();
});
