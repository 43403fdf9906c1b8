import { screen } from '@testing-library/react-native';
import { createTeam } from '../support/createTeam';
import { renderApp } from '../support/renderApp';
import { openTab, press, select, selectDate } from '../support/userActions';

async function openExport(options) {
  const app = await renderApp({ role: 'admin', ...options });
  await openTab('More');
  await press(/Export records/);
  return { ...app, shareDownload: app.phone.services.shareDownload };
}

test("shares last month's records of one site", async () => {
  const team = createTeam();
  const site = team.addRecord('site', { name: 'Old Depot', archived: true });
  const { shareDownload } = await openExport({ team });

  await select('Records', /^Incidents/);
  await select('Site', 'Old Depot (archived)');
  await press('Last month', 'radio');
  await press('Export CSV');

  expect(shareDownload).toHaveBeenCalledWith({
    name: 'midrail-incidents-from-2026-12-01-to-2026-12-31.csv',
    mimeType: 'text/csv',
    source: {
      uri: `http://api.example.com/exports/incident?siteId=${site.id}&from=2026-12-01&to=2026-12-31`,
      headers: { Authorization: expect.stringMatching(/^Bearer .+/) },
    },
  });
});

test('exports all equipment whatever period was chosen before', async () => {
  const { shareDownload } = await openExport();

  await press('Last year', 'radio');
  await select('Records', /^Equipment/);
  await press('Export CSV');

  expect(shareDownload.mock.lastCall[0].source.uri).toBe(
    'http://api.example.com/exports/equipment',
  );
});

test('refuses a range that ends before it starts', async () => {
  const { shareDownload } = await openExport();

  await press('Choose dates', 'radio');
  await selectDate('From', '2027-01-10T09:00');
  await selectDate('To', '2027-01-09T09:00');
  await press('Export CSV');

  expect(screen.getByText('Choose a date on or after the first')).toBeOnTheScreen();
  expect(shareDownload).not.toHaveBeenCalled();
});

test('does not offer members to a supervisor', async () => {
  await openExport({ role: 'supervisor' });

  await press(/^Records: /);

  expect(screen.getByRole('radio', { name: /^Equipment/ })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /^Members/ })).not.toBeOnTheScreen();
});

test('needs a connection', async () => {
  const app = await openExport();

  await app.goOffline();

  expect(screen.getByText('Exports need a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
});

test('says so when the download fails', async () => {
  await openExport({
    services: { shareDownload: jest.fn().mockRejectedValue(new Error('Reset')) },
  });

  await press('Export CSV');

  expect(await screen.findByText('Couldn’t download the export. Try again.')).toBeOnTheScreen();
});
