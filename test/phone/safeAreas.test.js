import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { renderApp } from '../support/renderApp';
import { press } from '../support/userActions';
import { findAncestor, getModals, openNameSheet } from './support';

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

beforeAll(() => {
  initialWindowMetrics.insets = INSETS;
});

/** Returns the closest `padding` (a style's name) that an ancestor of the named element sets. */
function getEnclosingPadding(role, name, padding) {
  const getPadding = ({ props }) => StyleSheet.flatten(props.style)?.[padding];
  return getPadding(findAncestor(screen.getByRole(role, { name }), getPadding));
}

test('a header is below the status bar', async () => {
  await renderApp();

  expect(getEnclosingPadding('heading', 'North Yard', 'paddingTop')).toBe(59);
});

test('the tabs are above the home bar', async () => {
  await renderApp();

  expect(getEnclosingPadding('tab', 'Home', 'paddingBottom')).toBe(34);
});

test('a pinned button is above the home bar', async () => {
  const app = await renderApp();
  await app.navigate('HazardForm');

  expect(getEnclosingPadding('button', 'Save hazard', 'paddingBottom')).toBeGreaterThan(34);
});

test('a sheet’s button is above the home bar', async () => {
  await openNameSheet();

  expect(getEnclosingPadding('button', 'Save name', 'paddingBottom')).toBeGreaterThan(34);
});

test('a sheet’s window extends under both system bars', async () => {
  await openNameSheet();

  expect(getModals()[0].props).toMatchObject({
    statusBarTranslucent: true,
    navigationBarTranslucent: true,
  });
});

test('the photo viewer’s controls are below the status bar', async () => {
  const app = await renderApp();
  await app.navigate('ObservationForm');
  await press('Take photo with camera');
  await press('View photo 1');

  expect(getEnclosingPadding('button', 'Close', 'paddingTop')).toBe(59);
});
