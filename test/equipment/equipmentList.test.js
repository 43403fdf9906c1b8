import { screen } from '@testing-library/react-native';
import { createTeam } from '../support/createTeam';
import { DAY_MS } from '../support/fakeTime';
import { fill, press } from '../support/userActions';
import { getDaysAgo, renderEquipment } from './support';

const FLEET = [
  { name: 'Item sling', tagCode: 'SLG-4', category: 'Sling', lastInspectedAt: getDaysAgo(3) },
  { name: 'Item saw', tagCode: 'PWR-1', status: 'retired' },
  { name: 'Item grúa', tagCode: 'CRN-1' },
  { name: 'Item ladder', tagCode: 'LAD-11', lastInspectedAt: getDaysAgo(33) },
  { name: 'Item forklift', tagCode: '000417', status: 'out_of_service' },
];

const getListedNames = () => screen.queryAllByText(/^Item /).map((text) => text.props.children);

test('acceptance check 9: a 30-day item last inspected 31 days ago is flagged Overdue', async () => {
  await renderEquipment([{ inspectionIntervalDays: 30, lastInspectedAt: getDaysAgo(31) }]);

  expect(screen.getByText('Overdue')).toBeOnTheScreen();
  expect(screen.getByText('000417 · Due yesterday')).toBeOnTheScreen();
});

test('an item becomes overdue the day after its due date, offline too', async () => {
  const app = await renderEquipment([{ lastInspectedAt: getDaysAgo(30) }]);
  await app.goOffline();
  expect(screen.queryByText('Overdue')).not.toBeOnTheScreen();

  app.team.clock.set(new Date(app.team.clock.now().getTime() + DAY_MS).toISOString());
  await app.advanceTime(60_000);

  expect(screen.getByText('Overdue')).toBeOnTheScreen();
});

test('each item is due by the date at its own site', async () => {
  const team = createTeam();
  const auckland = team.addRecord('site', { name: 'Wharf', timeZone: 'Pacific/Auckland' });
  // December 14 at both sites. It is now January 13 in Chicago and January 14 in Auckland.
  const lastInspectedAt = '2026-12-14T08:00:00.000Z';

  await renderEquipment(
    [
      { tagCode: 'A', lastInspectedAt },
      { tagCode: 'B', lastInspectedAt, siteId: auckland.id },
    ],
    { team },
  );

  expect(screen.getByText(/A · Due today/)).toBeOnTheScreen();
  expect(screen.getByText(/B · Due yesterday/)).toBeOnTheScreen();
});

test('lists what needs attention first and retired items last', async () => {
  await renderEquipment(FLEET);

  expect(getListedNames()).toEqual([
    'Item forklift',
    'Item ladder',
    'Item grúa',
    'Item sling',
    'Item saw',
  ]);
});

test.each([
  ['a name without its accent', 'GRUA', 'Item grúa'],
  ['part of a tag', 'lad-1', 'Item ladder'],
])('finds an item by %s', async (_description, query, expectedName) => {
  await renderEquipment(FLEET);

  fill('Search', query);

  expect(getListedNames()).toEqual([expectedName]);
});

test('the Overdue chip shows only overdue items', async () => {
  await renderEquipment(FLEET);

  await press('Overdue 1', 'radio');

  expect(getListedNames()).toEqual(['Item ladder']);
});

test('filters by category', async () => {
  await renderEquipment(FLEET);

  await press('Filters');
  await press('Sling', 'radio');
  await press('Show results');

  expect(getListedNames()).toEqual(['Item sling']);
});

test('the empty tab prompts an admin to add the first item', async () => {
  await renderEquipment([], { role: 'admin' });

  expect(screen.getByText('No equipment yet — add your first item')).toBeOnTheScreen();
});

test('the empty tab opens the import of equipment', async () => {
  await renderEquipment([], { role: 'admin' });

  await press('Import a spreadsheet');

  expect(screen.getByRole('radio', { name: 'Equipment', checked: true })).toBeOnTheScreen();
});

test('a worker is not offered to add equipment', async () => {
  await renderEquipment(FLEET);

  expect(screen.queryByRole('button', { name: 'Add equipment' })).not.toBeOnTheScreen();
});
