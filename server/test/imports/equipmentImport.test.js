import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { escapeCellText } from '../../../domain/importColumns.js';
import { importLines, listActions, listProblems, postImport } from '../support/imports.js';
import { buildEquipment, buildInspection } from '../support/payloads.js';
import { createOrganization, createTeam } from '../support/team.js';
import { setUpTestServer, START_TIME } from '../support/testServer.js';

const server = setUpTestServer();
let site, admin, supervisor, worker;

beforeEach(async () => ({ site, admin, supervisor, worker } = await createTeam(server)));

const importEquipment = (lines, options) => importLines(admin, 'equipment', lines, options);
const getOnlyItem = async () => (await admin.listRecords('equipment'))[0];

async function importColumn(header, values) {
  const lines = values.map((value, index) => `T-${index},Ladder,Harbor Depot,"${value}"`);
  const report = await importEquipment([`Tag,Name,Site,${header}`, ...lines]);
  return { report, items: await admin.listRecords('equipment') };
}

describe('900 rows, of which 80 have no tag, 2 share a tag and 1 names an unknown site', () => {
  function buildLine(_, index) {
    const tag = index < 80 ? '' : `T-${index === 101 ? 100 : index}`;
    return `${tag},Ladder ${index},${index === 500 ? 'Nowhere' : 'Harbor Depot'}`;
  }
  const lines = ['Tag,Name,Site', ...Array.from({ length: 900 }, buildLine)];

  test('the preview accounts for every row by number', async () => {
    const report = await importEquipment(lines, { isDryRun: true });

    const rowNumbers = [...report.rows, ...report.errors].map(({ row }) => row);
    assert.deepEqual(
      rowNumbers.sort((left, right) => left - right),
      Array.from({ length: 900 }, (_, index) => index + 2),
    );
    assert.deepEqual(listProblems(report).slice(79), [
      [81, 'required'],
      [102, 'repeated_key'],
      [103, 'repeated_key'],
      [502, 'unknown_site'],
    ]);
  });

  test('the preview writes nothing', async () => {
    await importEquipment(lines, { isDryRun: true });

    assert.deepEqual(await admin.listRecords('equipment'), []);
  });

  test('refused rows write nothing', async () => {
    await importEquipment(lines);

    assert.equal((await admin.listRecords('equipment')).length, 817);
  });

  test('importing again changes nothing', async () => {
    await importEquipment(lines);
    await admin.pull();

    const report = await importEquipment(lines);

    assert.deepEqual(new Set(listActions(report)), new Set(['unchanged']));
    assert.deepEqual((await admin.pull()).changes, []);
  });

  test('two imports at once add each item once', async () => {
    await Promise.all([importEquipment(lines), importEquipment(lines)]);

    assert.equal((await admin.listRecords('equipment')).length, 817);
  });
});

test('only an admin can import', async () => {
  for (const client of [worker, supervisor]) {
    assert.equal((await postImport(client, 'equipment', 'Tag,Name\n1,Ladder')).status, 403);
  }
});

test('updates an item by its tag, whatever its case', async () => {
  await admin.create('equipment', buildEquipment(site));

  await importEquipment(['Tag,Name', 'nl-0412,Scissor lift 12A']);

  const { name, tagCode } = await getOnlyItem();
  assert.deepEqual([name, tagCode], ['Scissor lift 12A', 'NL-0412']);
});

test('keeps the stored value of a blank cell', async () => {
  await admin.create('equipment', buildEquipment(site, { location: 'Bay 1' }));

  await importEquipment(['Tag,Name,Location', 'NL-0412,Scissor lift 12A,']);

  assert.equal((await getOnlyItem()).location, 'Bay 1');
});

test('does not return failed equipment to service', async () => {
  const lift = await admin.create('equipment', buildEquipment(site));
  await worker.create('inspection', buildInspection(lift, 'fail'));

  const report = await importEquipment(['Tag,Status', 'NL-0412,In service']);

  assert.deepEqual(listProblems(report), [[2, 'passing_inspection_required']]);
});

test('does not move the last inspection back', async () => {
  await admin.create('equipment', buildEquipment(site, { lastInspectedAt: START_TIME }));

  await importEquipment(['Tag,Last inspected', 'NL-0412,2026-06-01']);

  assert.equal((await getOnlyItem()).lastInspectedAt, START_TIME);
});

test('needs no site column in an organization with one site', async () => {
  const solo = await createOrganization(server);

  await importLines(solo.admin, 'equipment', ['Tag,Name', '1,Ladder']);

  assert.equal((await solo.admin.listRecords('equipment'))[0].siteId, solo.site.id);
});

test('refuses a new item without a site in an organization with several', async () => {
  const { errors } = await importEquipment(['Tag,Name', '1,Ladder']);

  assert.deepEqual(errors[0].problems, [{ code: 'required', column: 'Site', value: '' }]);
});

test('keeps tags as text, also those that an export escapes', async () => {
  const tags = ['000417', '417', '123456789012', '=A1', '+15', '-7', '@dock', "'=B2", "'plain"];
  const lines = tags.map((tag) => `${escapeCellText(tag)},Ladder,Harbor Depot`);

  await importEquipment(['Tag,Name,Site', ...lines]);

  assert.deepEqual(
    (await admin.listRecords('equipment')).map(({ tagCode }) => tagCode),
    tags,
  );
});

test('refuses a tag that a spreadsheet has rounded to scientific notation', async () => {
  const report = await importEquipment(['Tag,Name,Site', '1.23457E+11,Ladder,Harbor Depot']);

  assert.deepEqual(listProblems(report), [[2, 'tag_not_text']]);
});

test('refuses only the row that contains a NUL character', async () => {
  const report = await importEquipment([
    'Tag,Name,Site',
    'A\0,Ladder,Harbor Depot',
    'B,Ladder,Harbor Depot',
  ]);

  assert.deepEqual(listProblems(report), [[2, 'invalid_character']]);
});

test('reads the usual spellings of a date as that day at the site', async () => {
  const spellings = [
    '2026-11-05',
    '2026/11/5 14:30',
    'Nov 5, 2026',
    '5 November 2026',
    '05-Nov-26',
    '5.11.2026',
    'Thursday, November 5th, 2026',
  ];

  const { items } = await importColumn('Last inspected', spellings);

  assert.deepEqual(
    items.map(({ lastInspectedAt }) => lastInspectedAt),
    spellings.map(() => '2026-11-05T06:00:00.000Z'),
  );
});

test('takes the order of day and month from the other dates in the column', async () => {
  const { items } = await importColumn('Last inspected', ['05/11/2026', '25/11/2026']);

  assert.equal(items[0].lastInspectedAt, '2026-11-05T06:00:00.000Z');
});

for (const [description, date, code] of [
  ['an ambiguous', '05/11/2026', 'ambiguous_date'],
  ['an impossible', '2026-02-30', 'not_a_date'],
  ['a future', '2027-01-14', 'future_date'],
]) {
  test(`refuses ${description} date`, async () => {
    const { report } = await importColumn('Last inspected', [date]);

    assert.deepEqual(listProblems(report), [[2, code]]);
  });
}

test('reads an interval as a number, a duration or a frequency', async () => {
  const { items } = await importColumn('Frequency', ['14', '30 days', '6 months', 'Annual']);

  assert.deepEqual(
    items.map((item) => item.inspectionIntervalDays),
    [14, 30, 180, 365],
  );
});

test('spells a known category as its checklist does', async () => {
  const { items } = await importColumn('Type', ['AERIAL LIFT', 'Trench box']);

  assert.deepEqual(
    items.map(({ category }) => category),
    ['Aerial lift', 'Trench box'],
  );
});
