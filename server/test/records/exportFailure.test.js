import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BATCH_SIZE } from '../../src/modules/exports/generateCsv.js';
import { buildObservation } from '../support/payloads.js';
import { createOrganization } from '../support/team.js';
import { buildCreation } from '../support/TestClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });

async function createFullBatch() {
  const { admin, site } = await createOrganization(server);
  await admin.pushAll(
    Array.from({ length: BATCH_SIZE }, () => buildCreation('observation', buildObservation(site))),
  );
  return admin;
}

/** Makes the query for the second batch fail. */
function failAfterFirstBatch(context) {
  const { database } = server.services;
  const execute = database.execute.bind(database);
  let hasReadBatch = false;
  context.mock.method(database, 'execute', async (query) => {
    if (hasReadBatch) throw new Error('Connection terminated unexpectedly');
    const result = await execute(query);
    hasReadBatch = result.rows.length === BATCH_SIZE;
    return result;
  });
}

for (const encoding of ['gzip', 'identity']) {
  test(`a download in ${encoding} encoding fails if the database fails midway`, async (context) => {
    const admin = await createFullBatch();
    if (!server.app.server.listening) await server.app.listen({ host: '127.0.0.1', port: 0 });
    failAfterFirstBatch(context);

    const response = await fetch(`${server.app.listeningOrigin}/exports/observation`, {
      headers: { authorization: `Bearer ${admin.token}`, 'accept-encoding': encoding },
    });

    assert.equal(response.status, 200);
    await assert.rejects(response.text(), { message: 'terminated' });
  });
}
