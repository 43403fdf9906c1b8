import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before } from 'node:test';
import { sql } from 'drizzle-orm';
import { startFakeApnsServer } from './fakeApnsServer.js';
import { startFakeFcmServer } from './fakeFcmServer.js';
import { startTestServer } from './testServer.js';
import { waitUntil } from './waitUntil.js';

const UNLOCK_TIMEOUT_MS = 10_000;

/** Like `setUpTestServer`, with the real push senders connected to `server.fcm` and `server.apns`. */
export function setUpPushTestServer() {
  const server = {};
  before(async () => {
    const keyDirectory = await mkdtemp(join(tmpdir(), 'midrail-push-'));
    const fcm = await startFakeFcmServer(keyDirectory);
    const apns = await startFakeApnsServer(keyDirectory);
    await rm(keyDirectory, { recursive: true });
    const options = {
      environment: { LOG_LEVEL: 'silent' },
      overrides: { pushSenders: { android: fcm.sender, ios: apns.sender } },
    };
    Object.assign(server, { fcm, apns }, await startTestServer(options));
  });
  after(async () => {
    await server.stop();
    await Promise.all([server.fcm.stop(), server.apns.stop()]);
  });
  return server;
}

/** Registers a phone for the client's session and returns its token. */
export async function registerDevice(client, platform, token = randomBytes(32).toString('hex')) {
  const { status } = await client.request('PUT', '/device', { platform, token });
  if (status !== 204) throw new Error(`PUT /device answered ${status}`);
  return token;
}

// graphile-worker does not await the statement that records a failure and unlocks the job.
async function waitUntilJobsUnlocked(database) {
  const query = sql`select 1 from graphile_worker.jobs where locked_at is not null`;
  const hasNoLockedJob = async () => (await database.execute(query)).rowCount === 0;
  await waitUntil('no job is locked', hasNoLockedJob, UNLOCK_TIMEOUT_MS);
}

/** Runs the failed jobs again without waiting for their backoff. */
export async function retryJobs(server) {
  await waitUntilJobsUnlocked(server.services.database);
  await server.services.database.execute(sql`
    select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) from graphile_worker.jobs`);
  await server.runJobs();
}

export const listNotificationMails = ({ server, member }) =>
  server.sentMails.filter(({ to, subject }) => to === member.email && /^Midrail:/.test(subject));
