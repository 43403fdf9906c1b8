import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeWorkbook from 'write-excel-file/node';
import { LIMITS } from '../../../domain/limits.js';
import { importLines, listActions, listProblems, postImport } from '../support/imports.js';
import { createOrganization } from '../support/team.js';
import { setUpTestServer } from '../support/testServer.js';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const ROSTER = [
  'Name,E-mail,Sites',
  '"Rosa\r\nPeña",rosa@example.com,Peñasco Yard',
  'Lee Chen,lee@example.com,Peñasco Yard',
].join('\r\n');

const server = setUpTestServer();
let admin, site;

beforeEach(async () => {
  ({ admin, site } = await createOrganization(server));
  await admin.update('site', site, { name: 'Peñasco Yard' });
});

const createWorkbook = (data) => writeWorkbook(data).toBuffer();

async function createEditedWorkbook(editSheet) {
  const parts = unzipSync(await createWorkbook([['Tag'], ['1']]));
  parts[SHEET_PATH] = strToU8(editSheet(strFromU8(parts[SHEET_PATH])));
  return Buffer.from(zipSync(parts));
}

async function getFileProblem(content, entity = 'equipment') {
  const { status, body } = await postImport(admin, entity, content);
  return [status, body.details.problems[0].code];
}

const ROSTER_BUILDERS = {
  'plain UTF-8': () => ROSTER,
  'a byte-order mark': () => `\ufeff${ROSTER}`,
  semicolons: () => ROSTER.replaceAll(',', ';'),
  tabs: () => ROSTER.replaceAll(',', '\t'),
  'decomposed accents': () => ROSTER.normalize('NFD'),
  'a title and blank rows': () => `Crew list, January\n\n${ROSTER}\n,,\n\n`,
  'a repeated header': () => ROSTER.replace('Lee', 'Name,E-mail,Sites\r\nLee'),
  XLSX: () =>
    createWorkbook([
      ['Crew list'],
      ['NAME', 'Work email', 'Site'],
      ['Rosa\nPeña', 'rosa@example.com', 'Peñasco Yard'],
      ['Lee Chen', 'lee@example.com', 'Peñasco Yard'],
    ]),
};

for (const [description, buildRoster] of Object.entries(ROSTER_BUILDERS)) {
  test(`reads the same roster from a file with ${description}`, async () => {
    const { body } = await postImport(admin, 'member', await buildRoster());

    const invites = await admin.listRecords('invite');
    assert.deepEqual(body.errors, []);
    assert.deepEqual(
      invites.map(({ displayName, email, siteIds }) => [displayName, email, siteIds]),
      [
        ['Rosa Peña', 'rosa@example.com', [site.id]],
        ['Lee Chen', 'lee@example.com', [site.id]],
      ],
    );
  });
}

test('names the encoding of a Windows-1252 roster as the cause, before any write', async () => {
  const problem = await getFileProblem(Buffer.from(ROSTER, 'latin1'), 'member');

  assert.deepEqual(problem, [422, 'unsupported_encoding']);
  assert.deepEqual(await admin.listRecords('invite'), []);
});

test('numbers rows as a spreadsheet does', async () => {
  const report = await importLines(admin, 'equipment', [
    'Title',
    '',
    'Tag,Name',
    '1,"Two\nlines"',
    '',
    '2,',
  ]);

  assert.deepEqual([report.rows[0].row, report.errors[0].row], [4, 6]);
});

test('refuses a row that an unquoted comma has shifted', async () => {
  const report = await importLines(admin, 'equipment', ['Name,Tag', 'Ladder, 24 ft,LAD-1']);

  assert.deepEqual(listProblems(report), [[2, 'extra_cells']]);
});

test('refuses a shifted row whose last cell is blank', async () => {
  const report = await importLines(admin, 'equipment', [
    'Tag,Name,Location',
    'LAD-1,Ladder, 24 ft,',
    'LAD-2,Stepladder,',
  ]);

  assert.deepEqual(listProblems(report), [[2, 'extra_cells']]);
});

test('accepts a delimiter at the end of every row below the header', async () => {
  const report = await importLines(admin, 'equipment', ['Tag,Name', '1,Ladder,', '2,Sling,']);

  assert.deepEqual(listActions(report), ['create', 'create']);
});

test('lists the columns that it does not read', async () => {
  const report = await importLines(admin, 'equipment', ['Tag,Name,Price', '1,Ladder,90']);

  assert.deepEqual(report.ignoredColumns, ['Price']);
});

test('reads the sheet that has the columns and lists the others', async () => {
  const workbook = await createWorkbook([
    { sheet: 'Notes', data: [['Updated weekly']] },
    {
      sheet: 'Fleet',
      data: [
        ['Tag', 'Name'],
        ['1', 'Ladder'],
      ],
    },
  ]);

  const { body } = await postImport(admin, 'equipment', workbook);

  assert.deepEqual([body.rows.length, body.ignoredSheets], [1, ['Notes']]);
});

test('reads number and date cells of a workbook', async () => {
  const dateCell = { value: new Date('2026-11-05T00:00:00Z'), format: 'dd/mm/yyyy' };
  const workbook = await createWorkbook([
    ['Tag', 'Name', 'Last inspected'],
    [123456789012, 'Ladder', dateCell],
  ]);

  await postImport(admin, 'equipment', workbook);

  const [{ tagCode, lastInspectedAt }] = await admin.listRecords('equipment');
  assert.deepEqual([tagCode, lastInspectedAt], ['123456789012', '2026-11-05T06:00:00.000Z']);
});

test('refuses a tag whose leading zeros are only a number format', async () => {
  const workbook = await createWorkbook([
    ['Tag', 'Name'],
    [{ value: 417, format: '000000' }, 'Ladder'],
  ]);

  const { body } = await postImport(admin, 'equipment', workbook);

  assert.deepEqual(listProblems(body), [[2, 'tag_not_text']]);
});

const REFUSED_FILES = [
  ['an empty file', '', 422, 'missing_column'],
  ['a file without the key column', 'Name\nLadder', 422, 'missing_column'],
  ['a header without rows', 'Tag,Name\n', 422, 'no_rows'],
  ['two columns with one name', 'Tag,Name,Tag\n1,Ladder,2', 422, 'repeated_column'],
  ['an unclosed quotation mark', 'Tag,Name\n1,"Ladder\n2,Sling', 422, 'unbalanced_quote'],
  ['a damaged workbook', 'PK\x03\x04 damaged', 422, 'unreadable_workbook'],
  ['too many rows', `Tag\n${'1\n'.repeat(LIMITS.importRows + 1)}`, 413, 'too_many_rows'],
];

for (const [description, content, ...expectedProblem] of REFUSED_FILES) {
  test(`refuses ${description}`, async () => {
    assert.deepEqual(await getFileProblem(content), expectedProblem);
  });
}

test('refuses a file over the size limit', async () => {
  const { status } = await postImport(admin, 'equipment', Buffer.alloc(LIMITS.importBytes + 1));

  assert.equal(status, 413);
});

test('refuses a small workbook that expands to 50 MB', async () => {
  const workbook = await createEditedWorkbook((xml) => xml + ' '.repeat(50_000_000));

  assert.deepEqual(await getFileProblem(workbook), [413, 'workbook_too_large']);
});

test('refuses a workbook that expands beyond the size it declares', async () => {
  const workbook = await createEditedWorkbook((xml) => xml + ' '.repeat(1_000_000));
  // In the central directory, the uncompressed size is 22 bytes before the part's name.
  workbook.writeUInt32LE(100, workbook.lastIndexOf(SHEET_PATH) - 22);

  assert.deepEqual(await getFileProblem(workbook), [422, 'unreadable_workbook']);
});

test('refuses a workbook with a value in the last possible cell', async () => {
  const farRow = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
  const workbook = await createEditedWorkbook((xml) => xml.replace('</sheetData>', `${farRow}$&`));

  assert.deepEqual(await getFileProblem(workbook), [413, 'workbook_too_large']);
});
