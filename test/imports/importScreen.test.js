import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ApiError } from '../../domain/errors';
import { LIMITS } from '../../domain/limits';
import { pressHardwareBack } from '../phone/support';
import { renderApp } from '../support/renderApp';
import { press } from '../support/userActions';

const REPORT = {
  rows: [
    { row: 2, title: '000417 · Forklift', action: 'create' },
    { row: 3, title: 'LAD-1 · Ladder', action: 'unchanged' },
  ],
  errors: [
    {
      row: 4,
      title: 'SLG-4 · Sling',
      problems: [{ code: 'unknown_site', column: 'Site', value: 'Nowhere' }],
    },
  ],
  ignoredColumns: ['Price'],
  ignoredSheets: [],
};

async function renderImport({ role = 'admin', respond = () => REPORT, services } = {}) {
  const app = await renderApp({ role, services });
  const dryRunValues = [];
  app.team.server.setRoute('POST /imports/:entity', ({ query }) => {
    dryRunValues.push(String(query.dryRun));
    return respond();
  });
  await app.navigate('Import', { entity: 'equipment' });
  return { ...app, dryRunValues };
}

test('the preview gives the row number, cell and remedy of a problem', async () => {
  await renderImport();

  await press('Choose a file');

  expect(await screen.findByText('Row 4')).toBeOnTheScreen();
  expect(screen.getByText(/^Site “Nowhere”: No site has this name/)).toBeOnTheScreen();
});

test('the preview names the columns that are not used', async () => {
  await renderImport();

  await press('Choose a file');

  expect(await screen.findByText('Columns not used: Price.')).toBeOnTheScreen();
});

test('choosing a file only previews it', async () => {
  const { dryRunValues } = await renderImport();

  await press('Choose a file');

  expect(await screen.findByText('1 row ready to import')).toBeOnTheScreen();
  expect(dryRunValues).toEqual(['true']);
});

test('confirming the preview imports the file', async () => {
  const { dryRunValues } = await renderImport();
  await press('Choose a file');

  await press('Import 1 row');

  expect(await screen.findByText('1 row imported')).toBeOnTheScreen();
  expect(dryRunValues).toEqual(['true', 'false']);
});

test('keeps the preview when the import fails, so that it can be tried again', async () => {
  const respond = jest
    .fn()
    .mockReturnValueOnce(REPORT)
    .mockImplementation(() => {
      throw new ApiError('internal_error', 'The server could not complete the request');
    });
  await renderImport({ respond });
  await press('Choose a file');

  await press('Import 1 row');

  expect(await screen.findByText(/The server has a problem/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 row' })).toBeEnabled();
});

test('no third file can be chosen while a second one is being checked', async () => {
  const respond = jest
    .fn()
    .mockReturnValueOnce(REPORT)
    .mockReturnValue(new Promise(() => {}));
  await renderImport({ respond });
  await press('Choose a file');

  await press('Another file');

  expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeDisabled();
});

// BackHandler never fires on iOS.
if (Platform.OS === 'android') {
  test('Android back leaves the preview for the choice of a file', async () => {
    await renderImport();
    await press('Choose a file');
    await screen.findByText('1 row ready to import');

    await pressHardwareBack();

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  });
}

test('says how to fix a file that the server cannot read', async () => {
  const problems = [{ path: 'file', code: 'unsupported_encoding' }];
  await renderImport({
    respond() {
      throw new ApiError('validation_failed', 'file is not UTF-8', { problems });
    },
  });

  await press('Choose a file');

  expect(await screen.findByText(/Save it as “CSV UTF-8”/)).toBeOnTheScreen();
});

test('refuses an oversized file without sending it', async () => {
  const pickSpreadsheet = async () => ({ name: 'fleet.csv', size: LIMITS.importBytes + 1 });
  const { dryRunValues } = await renderImport({ services: { pickSpreadsheet } });

  await press('Choose a file');

  expect(await screen.findByText(/This file is over 5 MB/)).toBeOnTheScreen();
  expect(dryRunValues).toEqual([]);
});

test('shares a template with the headers of the chosen kind', async () => {
  const { phone } = await renderImport();
  await press('Members', 'radio');

  await press('Share template');

  expect(phone.services.shareFile).toHaveBeenCalledWith({
    name: 'midrail-members-template.csv',
    content: '\ufeffE-mail,Name,Role,Sites\r\n',
    mimeType: 'text/csv',
  });
});

test('needs a connection', async () => {
  const app = await renderImport();

  await app.goOffline();

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeDisabled();
});

test('a supervisor has no access', async () => {
  await renderImport({ role: 'supervisor' });

  expect(screen.getByText('You don’t have access to this')).toBeOnTheScreen();
});
