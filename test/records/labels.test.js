import { screen } from '@testing-library/react-native';
import { renderEquipment } from '../equipment/support';
import { fill, press } from '../support/userActions';
import { shareDocument } from './support';

async function openLabels(itemValues) {
  const app = await renderEquipment(itemValues);
  await app.navigate('EquipmentLabels');
  return app;
}

test('labels only the chosen items, across searches', async () => {
  const app = await openLabels([
    { name: 'Ladder 2', tagCode: 'L-2' },
    { name: 'Ladder 10', tagCode: 'L-10' },
    { name: 'Crane', tagCode: 'C-1' },
    { name: 'Forklift', tagCode: '000417' },
  ]);
  await press('Forklift', 'checkbox');
  fill('Search', 'ladder');
  await press('Select all');

  const { text } = await shareDocument(app, 'Make 3 labels · 1 page');

  expect(text.replaceAll(' Northline Builders', '')).toBe(
    ' 000417 Forklift L-2 Ladder 2 L-10 Ladder 10 ',
  );
});

test('offers no label for retired equipment', async () => {
  await openLabels([{ status: 'retired' }]);

  expect(screen.getByText('No equipment to label yet')).toBeOnTheScreen();
});

test("an item's own label keeps its text literal", async () => {
  const app = await renderEquipment([{ name: '<b>Peñasco</b>', tagCode: '=1+1' }]);
  await press(/Peñasco/);

  const { text } = await shareDocument(app, 'Make a QR label');

  expect(text).toContain('=1+1 <b>Peñasco</b>');
});
