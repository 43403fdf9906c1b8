import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runTransaction } from '../../src/db/database.js';
import { setUpTestServer } from '../support/testServer.js';

const ADMIN_SHUTDOWN_STATE = '57P01';

const server = setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });

const terminateConnection = ({ $client }) =>
  $client.query('select pg_terminate_backend(pg_backend_pid())');

test("a transaction that loses its connection throws the cause, not the rollback's error", () =>
  assert.rejects(runTransaction(server.services.database, terminateConnection), {
    code: ADMIN_SHUTDOWN_STATE,
  }));
