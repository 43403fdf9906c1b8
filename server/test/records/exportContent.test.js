import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { exportColumn, exportRows } from '../support/exports.js';
import { listActions, postImport } from '../support/imports.js';
import {
  buildEquipment,
  buildHazard,
  buildIncident,
  buildInjuryCase,
  buildInspection,
  buildJha,
  buildObservation,
  buildTask,
} from '../support/payloads.js';
import { addMember, createTeam } from '../support/team.js';
import { setUpTestServer, START_TIME } from '../support/testServer.js';

const server = setUpTestServer();
let site, otherSite, admin, worker;

beforeEach(async () => {
  ({ site, otherSite, admin, worker } = await createTeam(server));
});

const LITERAL_TEXT = '=1+1 <b>Peñasco</b>, "north"';

/** By entity, a function that stores a record with `text` and the header under which it appears. */
const TEXT_CASES = {
  jha: ['Job', (text) => admin.create('jha', buildJha(site, { jobTitle: text }))],
  hazard: ['Hazard', (text) => admin.create('hazard', buildHazard(site, { title: text }))],
  observation: [
    'Note',
    (text) => admin.create('observation', buildObservation(site, { note: text })),
  ],
  incident: [
    'Description',
    (text) => admin.create('incident', buildIncident(site, { description: text })),
  ],
  equipment: ['Name', (text) => admin.create('equipment', buildEquipment(site, { name: text }))],
  safetyTask: ['Task', (text) => admin.create('safetyTask', buildTask(site, { title: text }))],
  injuryCase: [
    'Description',
    (text) => admin.create('injuryCase', buildInjuryCase(site, { description: text })),
  ],
  member: ['Name', (text) => addMember(admin, { displayName: text })],
  site: ['Site', (text) => admin.create('site', { name: text })],
  inspection: [
    'Note',
    async (text) => {
      const lift = await admin.create('equipment', buildEquipment(site));
      await admin.create('inspection', buildInspection(lift, 'pass', { note: text }));
    },
  ],
  controlAction: [
    'Action',
    async (text) => {
      const hazard = await admin.create('hazard', buildHazard(site));
      await admin.create('controlAction', { hazardId: hazard.id, text });
    },
  ],
};

for (const [entity, [header, createRecord]] of Object.entries(TEXT_CASES)) {
  test(`the ${entity} export keeps markup, a formula and accents as literal text`, async () => {
    await createRecord(LITERAL_TEXT);

    assert.ok((await exportColumn(admin, entity, header)).includes(`'${LITERAL_TEXT}`));
  });
}

test('an export is a named UTF-8 file with a byte-order mark', async () => {
  const { headers, rawBody } = await admin.get('/exports/hazard?from=2027-01-01');

  assert.equal(headers['content-type'], 'text/csv; charset=utf-8');
  assert.equal(
    headers['content-disposition'],
    'attachment; filename="midrail-hazards-from-2027-01-01.csv"',
  );
  assert.deepEqual([...rawBody.subarray(0, 3)], [0xef, 0xbb, 0xbf]);
});

test('a line break stays inside its quoted cell', async () => {
  await worker.create('observation', buildObservation(site, { note: 'Wet floor\n=1+1' }));

  const { body } = await admin.get('/exports/observation');

  assert.match(body, /,"Wet floor\n=1\+1",/);
});

for (const note of ['Wet floor;=1+1', 'Wet floor\t=1+1']) {
  test(`${JSON.stringify(note)} is quoted, so that no delimiter setting splits it`, async () => {
    await worker.create('observation', buildObservation(site, { note }));

    const { body } = await admin.get('/exports/observation');

    assert.ok(body.includes(`,"${note}",`));
  });
}

test('an observation has names, site time and unescaped numbers', async () => {
  await worker.create(
    'observation',
    buildObservation(site, { category: 'ppe', lat: 41.5, lng: -87.25 }),
  );

  assert.deepEqual(await exportRows(admin, 'observation'), [
    {
      Observed: '2027-01-13 09:00',
      Site: site.name,
      Kind: 'At-risk',
      Category: 'PPE',
      Note: 'Offcuts on the stairs',
      'Reported by': 'worker',
      Latitude: '41.5',
      Longitude: '-87.25',
      Photos: '0',
    },
  ]);
});

test('a JHA has a row for each hazard', async () => {
  const [step] = buildJha(site).steps;
  const secondStep = {
    ...step,
    id: 'step-2',
    description: 'Climb',
    hazards: [{ ...step.hazards[0], id: 'hazard-2', severity: 5 }],
  };
  await worker.create('jha', buildJha(site, { steps: [step, secondStep] }));

  const rows = await exportRows(admin, 'jha');

  assert.deepEqual(
    rows.map((row) => [row.Step, row['Risk score'], row.Risk]),
    [
      ['Set up the ladder', '9', 'Medium'],
      ['Climb', '15', 'High'],
    ],
  );
});

test("a JHA's signatures include the late ones", async () => {
  const jha = await worker.create('jha', buildJha(site));
  await worker.create('jhaSignature', { jhaId: jha.id, name: 'Ana Ruiz', signedAt: START_TIME });

  assert.deepEqual(await exportColumn(admin, 'jha', 'Signed by'), [
    'Lee Chen (2027-01-13 09:00); Ana Ruiz (2027-01-13 09:00)',
  ]);
});

test('an incident has its investigation notes', async () => {
  const incident = await worker.create('incident', buildIncident(site));
  await admin.create('investigationNote', { incidentId: incident.id, text: 'Spoke to the driver' });
  await admin.create('controlAction', { incidentId: incident.id, text: 'Wrap pallets' });

  assert.deepEqual(await exportColumn(admin, 'incident', 'Investigation notes'), [
    'Maria Santos (2027-01-13 09:00): Spoke to the driver',
  ]);
});

test('a task that was due before today is overdue', async () => {
  await admin.create('safetyTask', buildTask(site, { weekday: 1 }));

  assert.deepEqual(await exportColumn(admin, 'safetyTask', 'Status'), ['Overdue']);
});

const createTaggedEquipment = (tagCodes) =>
  Promise.all(
    tagCodes.map((tagCode) => admin.create('equipment', buildEquipment(site, { tagCode }))),
  );

test('a done checklist task has its answers', async () => {
  const task = await admin.create(
    'safetyTask',
    buildTask(site, { type: 'checklist', checklistItems: ['Exits', 'Eyewash'] }),
  );
  await admin.create('checklist', {
    siteId: site.id,
    title: task.title,
    items: [
      { label: 'Exits', checked: true },
      { label: 'Eyewash', checked: false },
    ],
    note: 'Bottle is empty',
    taskLink: { id: task.id },
  });

  const [row] = await exportRows(admin, 'safetyTask');

  assert.deepEqual(
    [row['Checklist items done'], row['Checklist items not done'], row['Checklist note']],
    ['Exits', 'Eyewash', 'Bottle is empty'],
  );
});

for (const note of ['1 PM', 'TRUE']) {
  test(`the note "${note}" is marked as text`, async () => {
    await worker.create('observation', buildObservation(site, { note }));

    assert.deepEqual(await exportColumn(admin, 'observation', 'Note'), [`'${note}`]);
  });
}

test('a tag that a spreadsheet would convert is marked as text', async () => {
  await createTaggedEquipment(['000417', '417', '123456789012', '1E5', '3-4', 'MAR-01', 'NL-7']);

  const tags = await exportColumn(admin, 'equipment', 'Tag');

  assert.deepEqual(tags.sort(), [
    "'000417",
    "'123456789012",
    "'1E5",
    "'3-4",
    "'MAR-01",
    '417',
    'NL-7',
  ]);
});

async function importOwnExport(entity) {
  const { rawBody } = await admin.get(`/exports/${entity}`);
  return (await postImport(admin, entity, rawBody)).body;
}

test('exported equipment imports back unchanged', async () => {
  const [lift] = await createTaggedEquipment(['000417', '417', '123456789012', "'007", '=1+1']);
  await worker.create('inspection', buildInspection(lift, 'fail'));
  await admin.create(
    'equipment',
    buildEquipment(otherSite, { name: LITERAL_TEXT, location: '-1', status: 'retired' }),
  );
  const before = await admin.listRecords('equipment');

  const report = await importOwnExport('equipment');

  assert.deepEqual(listActions(report), Array(6).fill('unchanged'));
  assert.deepEqual(await admin.listRecords('equipment'), before);
});

test('equipment at an archived site imports back unchanged', async () => {
  await admin.create('equipment', buildEquipment(otherSite));
  await admin.update('site', otherSite, { archived: true });

  assert.deepEqual(listActions(await importOwnExport('equipment')), ['unchanged']);
});

test('exported tags keep their text in another organization', async () => {
  await createTaggedEquipment(['000417', '417', '123456789012']);
  const { rawBody } = await admin.get('/exports/equipment');
  const other = await createTeam(server);

  await postImport(other.admin, 'equipment', rawBody);

  const tags = (await other.admin.listRecords('equipment')).map(({ tagCode }) => tagCode);
  assert.deepEqual(tags.sort(), ['000417', '123456789012', '417']);
});

test('exported members import back unchanged', async () => {
  assert.deepEqual(listActions(await importOwnExport('member')), Array(3).fill('unchanged'));
});

test('exported sites import back unchanged', async () => {
  assert.deepEqual(listActions(await importOwnExport('site')), Array(2).fill('unchanged'));
});
