import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { promisify } from 'node:util';
import { dropDatabase, replaceDatabaseName } from '../../dev/databaseAdministration.js';
import { createDevConfig } from '../../dev/devConfig.js';
import { createTestDatabase } from '../support/testServer.js';

const EXIT_TIMEOUT_MS = 60_000;

let emptyDatabaseUrl;
before(async () => {
  emptyDatabaseUrl = await createTestDatabase();
});
after(() => dropDatabase(emptyDatabaseUrl));

const runEntryPoint = (fileName, env) =>
  promisify(execFile)(process.execPath, [path.join(import.meta.dirname, '../../src', fileName)], {
    env,
    timeout: EXIT_TIMEOUT_MS,
  });

const runServer = (environment) =>
  runEntryPoint(
    'server.js',
    createDevConfig({ DATABASE_URL: emptyDatabaseUrl, PORT: 0, ...environment }),
  );

test('the server refuses to start on a database with pending migrations', () =>
  assert.rejects(runServer(), {
    code: 1,
    stderr:
      'The server could not start: The database at DATABASE_URL has pending migrations; run "npm run migrate"\n',
  }));

test('the server refuses to start on a database that does not exist', () =>
  assert.rejects(
    runServer({ DATABASE_URL: replaceDatabaseName(emptyDatabaseUrl, 'midrail_missing') }),
    {
      code: 1,
      stderr: 'The server could not start: database "midrail_missing" does not exist\n',
    },
  ));

test('the server refuses to start when it cannot store photos', () =>
  assert.rejects(runServer({ MEDIA_DIRECTORY: import.meta.filename }), {
    code: 1,
    stderr: /^The server could not start: MEDIA_DIRECTORY .+ is not a writable directory/,
  }));

test('the migration command names a missing variable in one line', () =>
  assert.rejects(runEntryPoint('migrate.js', {}), {
    code: 1,
    stderr: "The database could not be migrated: env must have required property 'DATABASE_URL'\n",
  }));
