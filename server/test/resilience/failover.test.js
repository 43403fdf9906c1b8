import assert from 'node:assert/strict';
import { exec } from 'node:child_process';
import { after, before, test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { addDays, getWeekStart } from '../../../domain/dates.js';
import { getDatabaseName, replaceDatabaseName } from '../../dev/databaseAdministration.js';
import { getSiteDate } from '../../src/modules/siteTime.js';
import { buildHazard } from '../support/payloads.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createOrganization } from '../support/team.js';
import { buildCreation } from '../support/TestClient.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const WRITER_COUNT = 6;
const WRITES_PER_PHASE = 40;
const OUTAGE_MS = 1500;

let setup;
let replicas;

const startReplica = () => startServerProcess({ DATABASE_URL: setup.services.config.DATABASE_URL });

before(async () => {
  setup = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
  setup.clock.set(Date.now());
  replicas = await Promise.all([startReplica(), startReplica()]);
});

after(async () => {
  await Promise.all(replicas.map((replica) => replica.stop()));
  await setup.stop();
});

/**
 * Ends every connection to the test database and refuses new ones for a moment, as a restart does.
 * On a server that nobody else uses, POSTGRES_RESTART_COMMAND runs a real restart instead.
 */
async function interruptDatabase() {
  const restartCommand = process.env.POSTGRES_RESTART_COMMAND;
  if (restartCommand) return promisify(exec)(restartCommand);
  const { DATABASE_URL } = setup.services.config;
  const name = getDatabaseName(DATABASE_URL);
  const client = new pg.Client(replaceDatabaseName(DATABASE_URL, 'postgres'));
  await client.connect();
  await client.query(`alter database ${name} allow_connections false`);
  await client.query('select pg_terminate_backend(pid) from pg_stat_activity where datname = $1', [
    name,
  ]);
  await delay(OUTAGE_MS);
  await client.query(`alter database ${name} allow_connections true`);
  return client.end();
}

/** Pushes hazards to alternating replicas, retrying each item until it is acknowledged. */
function startLoad({ admin, site }) {
  const acknowledgedIds = [];
  let isRunning = true;
  let requestCount = 0;

  async function tryPush(item) {
    const response = await fetch(`${replicas[requestCount++ % replicas.length].url}/sync/push`, {
      method: 'POST',
      headers: { authorization: `Bearer ${admin.token}`, 'content-type': 'application/json' },
      body: JSON.stringify({ items: [item] }),
    });
    return (await response.json()).results?.[0].status === 200;
  }

  async function runWriter() {
    while (isRunning) {
      const item = buildCreation('hazard', buildHazard(site));
      await waitUntil('a replica acknowledges the item', () => tryPush(item));
      acknowledgedIds.push(item.recordId);
    }
  }

  const writers = Array.from({ length: WRITER_COUNT }, runWriter);
  return {
    waitForWrites() {
      const targetCount = acknowledgedIds.length + WRITES_PER_PHASE;
      return waitUntil('more writes succeed', () => acknowledgedIds.length >= targetCount);
    },
    async stop() {
      isRunning = false;
      await Promise.all(writers);
      return acknowledgedIds.toSorted();
    },
  };
}

async function runUnderLoad(team, causeFailure) {
  const load = startLoad(team);
  await load.waitForWrites();
  await causeFailure();
  await load.waitForWrites();
  return load.stop();
}

const listHazardIds = async ({ admin }) =>
  (await admin.listRecords('hazard')).map((hazard) => hazard.id).toSorted();

async function killAndReplaceReplica() {
  await replicas[0].stop('SIGKILL');
  replicas[0] = await startReplica();
}

test('loses no acknowledged write when a replica is killed under load', async () => {
  const team = await createOrganization(setup);

  const acknowledgedIds = await runUnderLoad(team, killAndReplaceReplica);

  assert.deepEqual(await listHazardIds(team), acknowledgedIds);
});

test('loses no acknowledged write when the database restarts under load', async () => {
  const team = await createOrganization(setup);

  const acknowledgedIds = await runUnderLoad(team, interruptDatabase);

  assert.deepEqual(await listHazardIds(team), acknowledgedIds);
});

test('generates each task once when both replicas resume jobs after a database restart', async () => {
  const { admin, site } = await createOrganization(setup);
  const { database, jobQueue } = setup.services;
  const thisWeek = getWeekStart(getSiteDate(site, setup.clock.now()));
  const firstWeek = addDays(thisWeek, -14);
  setup.clock.set(`${firstWeek}T15:00:00Z`);
  const task = { siteId: site.id, title: 'Dock walk', type: 'observation', weekday: 3 };
  await admin.create('safetyTask', { ...task, weekStart: firstWeek, repeatWeekly: true });
  setup.clock.set(Date.now());

  await interruptDatabase();
  await jobQueue.enqueue(database, 'generateWeeklyTasks', Array(8).fill({}));
  await waitUntil('the replicas have run the jobs', async () => {
    const query = sql`select from graphile_worker.jobs where task_identifier = 'generateWeeklyTasks'`;
    return (await database.execute(query)).rowCount === 0;
  });

  const weeks = (await admin.listRecords('safetyTask')).map(({ weekStart }) => weekStart);
  assert.deepEqual(weeks.toSorted(), [firstWeek, addDays(firstWeek, 7), thisWeek]);
});
