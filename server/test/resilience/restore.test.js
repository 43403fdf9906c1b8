import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/databaseAdministration.js';
import { buildHazard } from '../support/payloads.js';
import { createOrganization } from '../support/team.js';
import { setUpTestServer } from '../support/testServer.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const MAX_BACKUP_BYTES = 64 * 1024 * 1024;

const server = setUpTestServer();

// These three run the commands of docs/deployment.md.
const backUpDatabase = () =>
  execFileSync('pg_dump', ['--format=custom', server.services.config.DATABASE_URL], {
    maxBuffer: MAX_BACKUP_BYTES,
  });

async function restoreDatabase(backup) {
  const { DATABASE_URL } = server.services.config;
  await dropDatabase(DATABASE_URL);
  await createDatabaseIfMissing(DATABASE_URL);
  execFileSync('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${DATABASE_URL}`], {
    input: backup,
  });
}

const resetCursors = () =>
  execFileSync('npm', ['run', 'reset-cursors'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: server.services.config.DATABASE_URL },
  });

/** Restores a backup that lacks the last hazard that `admin`'s phone has pulled. */
async function restoreBehindPhone() {
  const { admin, site } = await createOrganization(server);
  await admin.create('hazard', buildHazard(site, { title: 'Before the backup' }));
  await admin.pull();
  const backup = backUpDatabase();
  await admin.create('hazard', buildHazard(site, { title: 'After the backup', severity: 5 }));
  await admin.pull();
  await restoreDatabase(backup);
  return { admin, site };
}

const describePull = ({ isFullResync, changes }) => ({
  isFullResync,
  titles: changes.filter(({ entity }) => entity === 'hazard').map(({ record }) => record.title),
});

test('gives a full resync to a phone whose cursor is ahead of the restored database', async () => {
  const { admin } = await restoreBehindPhone();

  assert.deepEqual(describePull(await admin.pull()), {
    isFullResync: true,
    titles: ['Before the backup'],
  });
});

test('gives a full resync after reset-cursors even when new writes have passed the cursor', async () => {
  const { admin, site } = await restoreBehindPhone();
  resetCursors();
  for (const title of ['First', 'Second', 'Third']) {
    await admin.create('hazard', buildHazard(site, { title }));
  }

  assert.deepEqual(describePull(await admin.pull()), {
    isFullResync: true,
    titles: ['Before the backup', 'First', 'Second', 'Third'],
  });
});
