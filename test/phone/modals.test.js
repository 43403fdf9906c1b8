import { screen, within } from '@testing-library/react-native';
import { renderHazard } from '../hazards/support';
import { fill, press } from '../support/userActions';
import { getModals, openNameSheet } from './support';

async function openActionSheet() {
  const app = await renderHazard({ actions: [() => ({ text: 'Fit a cover' })] });
  await press(/^Edit .*Fit a cover/);
  return app;
}

test('a failed save is reported above the open sheet', async () => {
  const app = await openNameSheet();
  fill('Your name', 'Samuel Okafor');
  app.phone.services.storage.capacityBytes = 0;

  await press('Save name');

  expect(await within(getModals()[0]).findByText(/Couldn.t save/)).toBeOnTheScreen();
});

test('a toast outlives the sheet that showed it', async () => {
  await renderHazard({ role: 'admin' });
  await press('Delete hazard');
  fill('Reason', 'Reported twice');

  await press('Delete for everyone');

  expect(await screen.findByText('The hazard was deleted')).toBeOnTheScreen();
  expect(getModals()).toEqual([]);
});

test('a sheet asks its question without a second modal', async () => {
  await openActionSheet();

  await press('Remove');

  expect(screen.getByText('Remove this action?')).toBeOnTheScreen();
  expect(getModals()).toHaveLength(1);
});

test('a sheet presents a picker from its own modal, as iOS requires', async () => {
  await openActionSheet();

  await press(/^Assignee: /);

  expect(within(getModals()[0]).getByRole('radio', { name: 'Lee Chen' })).toBeOnTheScreen();
});

test('a sheet does not cover a screen that opens over it, as after a notification tap', async () => {
  const app = await openNameSheet();

  await app.navigate('Inbox');

  expect(getModals()).toEqual([]);
});

test('a covered sheet returns with its typed text', async () => {
  const app = await openNameSheet();
  fill('Your name', 'Samuel Okafor');
  await app.navigate('Inbox');

  await press('Back');

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Samuel Okafor');
});
