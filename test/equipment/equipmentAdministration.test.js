import { screen } from '@testing-library/react-native';
import { buildIncident } from '../support/builders';
import { createTeam } from '../support/createTeam';
import { fill, press, select, selectDate } from '../support/userActions';
import { getDaysAgo, renderEquipment, submitInspection } from './support';

const FAILED_ITEM = { status: 'out_of_service', lastFailedAt: getDaysAgo(1) };

const renderAsAdmin = (itemValues, options) =>
  renderEquipment(itemValues, { role: 'admin', ...options });

test('an admin adds an item with a date at its site', async () => {
  const app = await renderAsAdmin([]);
  await press('Add equipment');
  fill('Name', 'Step ladder');
  fill('Tag', '0007');
  await select('Category', 'Ladder');
  await selectDate('Last inspected', '2027-01-05T12:00');

  await press('Save equipment');

  expect(await app.getStoredRecords('equipment')).toMatchObject([
    { tagCode: '0007', category: 'Ladder', lastInspectedAt: '2027-01-05T06:00:00.000Z' },
  ]);
});

test('names the item that already has a tag', async () => {
  await renderAsAdmin();
  await press('Add equipment');
  fill('Name', 'Step ladder');
  fill('Tag', '000417');

  await press('Save equipment');

  expect(screen.getByText('This tag already belongs to Forklift FL-02')).toBeOnTheScreen();
});

test('an admin moves an item to another site', async () => {
  const team = createTeam();
  const depot = team.addRecord('site', { name: 'Harbor Depot' });
  const app = await renderAsAdmin([{}], { team });
  await press(/Forklift FL-02/);
  await press('Edit or move');
  await select('Site', 'Harbor Depot');

  await press('Save changes');

  expect(await app.getStoredRecords('equipment')).toMatchObject([{ siteId: depot.id }]);
});

test('a retired item is no longer overdue', async () => {
  await renderAsAdmin([{ lastInspectedAt: getDaysAgo(40) }]);
  await press(/Forklift FL-02/);

  await press('Retire');
  await press('Retire item');

  expect(await screen.findByText('Retired')).toBeOnTheScreen();
  expect(screen.queryByText('Overdue')).not.toBeOnTheScreen();
});

test('an admin takes an item out of service', async () => {
  const app = await renderAsAdmin();
  await press(/Forklift FL-02/);

  await press('Take out of service');

  expect(await app.getStoredRecords('equipment')).toMatchObject([{ status: 'out_of_service' }]);
});

test('an item that was retired after a failure is restored as out of service', async () => {
  const app = await renderAsAdmin([{ ...FAILED_ITEM, status: 'retired' }]);
  await press(/Forklift FL-02/);

  await press('Restore');

  expect(await app.getStoredRecords('equipment')).toMatchObject([{ status: 'out_of_service' }]);
});

test('a failed item cannot return to service without a passing inspection', async () => {
  await renderAsAdmin([FAILED_ITEM]);

  await press(/Forklift FL-02/);

  expect(screen.getByText('Do not use')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Return to service' })).not.toBeOnTheScreen();
});

test('a failed item returns to service after a passing inspection', async () => {
  const app = await renderAsAdmin([FAILED_ITEM]);
  await press(/Forklift FL-02/);
  await press('Inspect');
  await submitInspection('Pass');

  await press('Return to service');

  expect(await app.getStoredRecords('equipment')).toMatchObject([{ status: 'in_service' }]);
});

test('a supervisor can inspect an item but not change it', async () => {
  await renderEquipment([{ ...FAILED_ITEM, lastPassedAt: getDaysAgo(0) }], { role: 'supervisor' });

  await press(/Forklift FL-02/);

  expect(screen.getByRole('button', { name: 'Inspect' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit|Retire|Return|Delete/ })).not.toBeOnTheScreen();
});

test('an admin reorders, adds and removes the items of a checklist', async () => {
  const app = await renderAsAdmin();
  await app.navigate('ChecklistTemplateList');
  await press(/^Forklift/);

  await press('Add check');
  fill('Check 3', 'Horn');
  await press('Move check 3 up');
  await press('Remove check 1');
  await press('Save checklist');

  expect(await app.getStoredRecords('checklistTemplate')).toMatchObject([
    { items: ['Horn', 'Brakes'] },
  ]);
});

test('an edited starter checklist is used by the next inspection', async () => {
  const app = await renderAsAdmin([{ category: 'ladder' }]);
  await app.navigate('ChecklistTemplateForm', { category: 'Ladder' });
  fill('Check 1', 'Rope and pulley');
  await press('Save checklist');

  await app.navigate('InspectionForm', { initialValues: { equipmentId: app.items[0].id } });

  expect(screen.getByText('Rope and pulley')).toBeOnTheScreen();
});

test('removing a custom checklist brings back the starter', async () => {
  const app = await renderAsAdmin();
  await app.navigate('ChecklistTemplateForm', { category: 'Forklift' });
  await press('Remove custom checklist');
  await press('Remove');

  await app.navigate('InspectionForm', { initialValues: { equipmentId: app.items[0].id } });

  expect(screen.getByText('Forks, mast and chains')).toBeOnTheScreen();
});

test('a new checklist cannot replace an existing category', async () => {
  const app = await renderAsAdmin();
  await app.navigate('ChecklistTemplateForm');
  fill('Category', 'LADDER');
  fill('Check 1', 'Rungs');

  await press('Save checklist');

  expect(screen.getByText(/already has a checklist/)).toBeOnTheScreen();
});

test('a supervisor links an incident to equipment', async () => {
  const team = createTeam();
  const { id } = team.addRecord('incident', buildIncident(team.site));
  const app = await renderEquipment([{}], { team, role: 'supervisor' });
  await app.navigate('IncidentFindings', { id });

  await select('Equipment involved', 'Forklift FL-02');
  await press('Save findings');

  expect(await app.getStoredRecords('incident')).toMatchObject([{ equipmentId: app.items[0].id }]);
});

test('the equipment field of a site without equipment says who adds it', async () => {
  const team = createTeam();
  const { id } = team.addRecord('incident', buildIncident(team.site));
  const app = await renderEquipment([], { team, role: 'supervisor' });

  await app.navigate('IncidentFindings', { id });

  expect(await screen.findByText(/^No equipment here yet/)).toBeOnTheScreen();
});
