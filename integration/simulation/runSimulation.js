import { setTimeout as delay } from 'node:timers/promises';
import { addMember, createTeam, signIn } from '../../server/test/support/team.js';
import { startTestServer } from '../../server/test/support/testServer.js';
import { MAX_RETRY_COUNT } from '../../src/sync/outbox.js';
import { startChangeLog } from './changeLog.js';
import { findViolations } from './findViolations.js';
import { createLedger } from './ledger.js';
import { runOperation } from './operations.js';
import { createRequestMonitor } from './requestMonitor.js';
import { SimulatedPhone } from './SimulatedPhone.js';

const OPERATIONS_PER_ROUND = 500;
// An item can wait for one that is still being retried, and then be retried itself.
const MAX_SETTLING_SYNC_COUNT = 4 * (MAX_RETRY_COUNT + 1);

async function createClients(server) {
  const { admin, supervisor, worker } = await createTeam(server);
  return {
    admin,
    supervisor,
    supervisorTablet: await signIn(server, supervisor.member.email),
    worker,
    secondWorker: await addMember(admin),
  };
}

async function runOperations(phone, ledger, operationCount) {
  phone.network.isFaulty = true;
  for (let index = 0; index < operationCount; index += 1) {
    await runOperation(phone, ledger);
    // Users are slower than the server, so half of the time the sync finishes first.
    if (phone.isRunning && phone.random.drawBoolean()) await phone.engine.sync();
    else await delay(0);
  }
}

async function stopFaults(phone) {
  phone.kill();
  Object.assign(phone.network, { isOnline: true, isFaulty: false });
  phone.storage.capacityBytes = Infinity;
  await phone.network.deliverLateRequests();
  await phone.restart();
}

async function syncUntilSettled(phone) {
  for (let syncCount = 0; syncCount < MAX_SETTLING_SYNC_COUNT; syncCount += 1) {
    const itemsBefore = JSON.stringify(phone.getState().items);
    await phone.engine.syncNow();
    if (JSON.stringify(phone.getState().items) === itemsBefore) return;
  }
}

/** Restarts offline, so that the checks see what is in storage rather than in memory. */
async function reopenFromStorage(phone) {
  await phone.engine.sync();
  phone.network.isOnline = false;
  await phone.restart();
  await phone.engine.sync();
}

async function readServerEntries(server) {
  const { rows } = await server.services.database.$client.query(
    'select entity, record_id as id, record from change_feed',
  );
  return new Map(
    rows.map(({ entity, id, record }) => [id, { entity, record: JSON.parse(record) }]),
  );
}

/**
 * Drives five phones at once against the real server, on a temporary PostgreSQL database. After
 * each round the faults stop and the guarantees are checked. `seed` fixes the choice of operations
 * and faults; their interleaving also depends on real timing.
 *
 * @returns {Promise<{ violations: string[], eventCounts: object }>}
 */
export async function runSimulation({ seed, operationCount }) {
  const server = await startTestServer();
  const changeLog = await startChangeLog(server);
  const ledger = createLedger();
  const eventCounts = {};
  const violations = [];

  function countEvent(name, count = 1) {
    eventCounts[name] = (eventCounts[name] ?? 0) + count;
  }

  const { sendRequest, waitForRequests } = createRequestMonitor(server, violations, countEvent);

  const phones = Object.entries(await createClients(server)).map(
    ([name, client]) =>
      new SimulatedPhone({
        name,
        seed,
        client,
        serverClock: server.clock,
        sendRequest,
        countEvent,
      }),
  );

  async function runRound() {
    const operationsPerPhone = OPERATIONS_PER_ROUND / phones.length;
    await Promise.all(phones.map((phone) => runOperations(phone, ledger, operationsPerPhone)));
    countEvent('operations', OPERATIONS_PER_ROUND);
    await Promise.all(phones.map(stopFaults));
    await waitForRequests();
    await Promise.all(phones.map(syncUntilSettled));
    // A role change that arrived in the first pass can settle another phone's items.
    await Promise.all(phones.map(syncUntilSettled));
    await server.runJobs();
    await Promise.all(phones.map(reopenFromStorage));

    const serverEntries = await readServerEntries(server);
    const changes = await changeLog.readChanges();
    const { sentMails } = server;
    violations.push(...findViolations({ phones, ledger, serverEntries, changes, sentMails }));
    for (const phone of phones) phone.network.isOnline = true;
    server.clock.advance({ minutes: 360 });
  }

  try {
    for (const phone of phones) await phone.restart();
    await Promise.all(phones.map((phone) => phone.engine.sync()));
    const roundCount = Math.ceil(operationCount / OPERATIONS_PER_ROUND);
    for (let round = 0; round < roundCount && violations.length === 0; round += 1) await runRound();
    return { violations, eventCounts };
  } finally {
    phones.forEach((phone) => phone.kill());
    await waitForRequests();
    changeLog.stop();
    await server.stop();
  }
}
