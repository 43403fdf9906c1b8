import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seedDemoData } from '../../dev/demo/seedDemoData.js';
import { setUpTestServer } from '../support/testServer.js';

const mediaStore = { write: () => Promise.reject(new Error('Interrupted')) };
const server = setUpTestServer({ overrides: { mediaStore } });

test('reports demo data that an interrupted start left incomplete', async () => {
  await assert.rejects(seedDemoData(server.services), /Interrupted/);

  await assert.rejects(seedDemoData(server.services), /The demo data is incomplete/);
});
