import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, beforeEach } from 'node:test';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/databaseAdministration.js';
import { createDevConfig } from '../../dev/devConfig.js';
import { buildApp } from '../../src/app.js';
import { migrateDatabase } from '../../src/db/migrateDatabase.js';
import { runDueJobs } from '../../src/jobs/jobRunner.js';
import { closeServices, createServices } from '../../src/services.js';

/** A Wednesday, 09:00 in Chicago. */
export const START_TIME = '2027-01-13T15:00:00.000Z';

function createTestClock() {
  let currentTime = START_TIME;
  return {
    now: () => currentTime,
    set(instant) {
      currentTime = new Date(instant).toISOString();
    },
    advance({ days = 0, minutes = 0 }) {
      this.set(Date.parse(currentTime) + (days * 24 * 60 + minutes) * 60_000);
    },
  };
}

/** Creates an empty database on the server at DATABASE_URL and returns its URL. */
export async function createTestDatabase() {
  const name = `midrail_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(createDevConfig(process.env).DATABASE_URL, name);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

/**
 * Builds the real app on a temporary database, with a settable clock and a recording mailer.
 * `prepareDatabase(databaseUrl)` runs on the empty database, before the migrations.
 */
export async function startTestServer({ environment = {}, overrides = {}, prepareDatabase } = {}) {
  const databaseUrl = await createTestDatabase();
  await prepareDatabase?.(databaseUrl);
  await migrateDatabase(databaseUrl);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'midrail-media-'));
  const config = createDevConfig({
    LOG_LEVEL: 'error',
    MEDIA_DIRECTORY: mediaDirectory,
    ...environment,
    DATABASE_URL: databaseUrl,
  });
  const clock = createTestClock();
  const sentMails = [];
  const mailer = { send: async (mail) => void sentMails.push(mail) };
  const services = createServices(config, { clock, mailer, ...overrides });
  const app = buildApp(services);
  await app.ready();
  return {
    app,
    services,
    clock,
    sentMails,
    runJobs: () => runDueJobs(services),
    async stop() {
      await app.close();
      await closeServices(services);
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}

/** Runs one server for the calling test file. Tests stay independent by creating organizations. */
export function setUpTestServer(options) {
  const server = {};
  before(async () => Object.assign(server, await startTestServer(options)));
  beforeEach(() => server.clock.set(START_TIME));
  after(() => server.stop());
  return server;
}
