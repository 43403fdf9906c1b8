import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { fill, openTab, press } from '../support/userActions';

function BrokenDatePicker() {
  throw new Error('DatePicker failed to render');
}

afterEach(() => jest.restoreAllMocks());

test('recovers from a rendering error without losing the draft', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { navigate } = await renderApp({ services: { DatePicker: BrokenDatePicker } });
  await navigate('HazardForm');
  fill('Title', 'Open floor hole');
  await press(/^Due date: /);

  await press('Try again');
  await openTab('Report');

  expect(screen.getByText('Open floor hole')).toBeOnTheScreen();
});
