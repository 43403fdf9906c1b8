import assert from 'node:assert/strict';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, test } from 'node:test';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { ENTITIES } from '../../../domain/entities/index.js';
import { HANDLERS } from '../../src/modules/sync/handlers.js';
import { signIn } from '../support/team.js';
import { buildUpdate, TestClient } from '../support/TestClient.js';
import { startTestServer } from '../support/testServer.js';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');
const FIXTURE_PATH = path.join(import.meta.dirname, 'version-1.0.0.sql');
const RELEASED_MIGRATION_HASHES = [
  '36152476b77e6ca6debd181dc3b14efd0ab89a7fc5720a90ee8318f9776760aa',
  'adc2166b35aa1f51adff7231ce11c1a9460ef591f222ac1a1a5f63a417baa5bd',
];

// What the admin's phone held when the fixture was dumped.
const ADMIN_TOKEN = 'oGnc2Yd-q3KO6cwfv0N18jDcOCxAMuuYdJvXCef8E1s';
const ADMIN_CURSOR = '94709914-de09-4a43-a78d-f2c7329c166f.0.30.0.0';
const ACCEPTED_ITEM_ID = 'ed3b08f9-97a6-426a-8b92-45fee6160992';

let server;
let admin;
let releasedEntries;

async function applyReleasedMigrations(database) {
  const migrationsFolder = await mkdtemp(path.join(tmpdir(), 'midrail-migrations-'));
  await cp(MIGRATIONS_DIRECTORY, migrationsFolder, { recursive: true });
  const journalPath = path.join(migrationsFolder, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath));
  const entries = journal.entries.slice(0, RELEASED_MIGRATION_HASHES.length);
  await writeFile(journalPath, JSON.stringify({ ...journal, entries }));
  await migrate(database, { migrationsFolder });
  await rm(migrationsFolder, { recursive: true });
}

async function loadReleasedDatabase(databaseUrl) {
  const database = drizzle(databaseUrl);
  await applyReleasedMigrations(database);
  await database.$client.query(await readFile(FIXTURE_PATH, 'utf8'));
  ({ rows: releasedEntries } = await database.$client.query(
    'select entity, record::json from change_feed where record is not null',
  ));
  await database.$client.end();
}

beforeEach(async () => {
  server = await startTestServer({ prepareDatabase: loadReleasedDatabase });
  admin = new TestClient(server, { token: ADMIN_TOKEN });
});
afterEach(() => server.stop());

/** Only its author, the worker, pulls the fixture's draft. */
async function pullRecordsById() {
  const worker = await signIn(server, 'lee@example.com');
  const pulls = [await admin.pull(), await worker.pull()];
  return new Map(pulls.flatMap(({ changes }) => changes).map(({ id, record }) => [id, record]));
}

const pickFields = (record, fields) =>
  Object.fromEntries(Object.keys(fields).map((name) => [name, record?.[name]]));

test('the migrations of 1.0.0 are unchanged', () => {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });

  assert.deepEqual(
    migrations.slice(0, RELEASED_MIGRATION_HASHES.length).map(({ hash }) => hash),
    RELEASED_MIGRATION_HASHES,
  );
});

test('a pull delivers all 22 entities of 1.0.0 with every value that they had', async () => {
  const recordsById = await pullRecordsById();

  assert.equal(new Set(releasedEntries.map(({ entity }) => entity)).size, 22);
  assert.deepEqual(
    releasedEntries.map(({ record }) => pickFields(recordsById.get(record.id), record)),
    releasedEntries.map(({ record }) => record),
  );
});

test("a pulled record has today's fields, with the values in its table", async () => {
  const recordsById = await pullRecordsById();

  for (const [entity, { table }] of Object.entries(HANDLERS)) {
    for (const row of await server.services.database.select().from(table)) {
      assert.deepEqual(recordsById.get(row.id), pickFields(row, ENTITIES[entity].recordFields));
    }
  }
});

test("a phone's token and cursor from 1.0.0 receive a later change", async () => {
  const [hazard] = await admin.listRecords('hazard');
  await admin.update('hazard', hazard, { title: 'Hose replaced' });
  admin.cursor = ADMIN_CURSOR;

  const { changes } = await admin.pull();

  assert.equal(changes.find(({ id }) => id === hazard.id).record.title, 'Hose replaced');
});

test('an item that 1.0.0 accepted is not applied again', async () => {
  const [hazard] = await admin.listRecords('hazard');
  const item = { ...buildUpdate('hazard', hazard, { controlPlan: 'Again' }), id: ACCEPTED_ITEM_ID };

  const { controlPlan } = await admin.pushAccepted(item);

  assert.equal(controlPlan, 'Replace the hose');
});
