import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { eq } from 'drizzle-orm';
import { ENTITY_NAMES } from '../../../domain/entities/index.js';
import { syncCounters } from '../../src/db/schema/sync.js';
import { buildSampleCreation, createSample } from '../support/sampleRecords.js';
import { buildDeletion, buildUpdate } from '../support/TestClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { createActors, mapActors, runAsEachActor } from './actors.js';
import { ENTITY_TABLE } from './entityTable.js';

const server = setUpTestServer();

const OPERATIONS = ['read', 'create', 'update', 'delete'];
const REFUSALS = { anonymous: 401, deactivated: 401, otherOrganizationAdmin: 'no effect' };

async function getTargetRecord({ entity, getRecord, buildValues }, actors) {
  return getRecord ? getRecord(actors) : createSample(entity, actors, await buildValues?.(actors));
}

const ITEM_BUILDERS = {
  create: async ({ entity, buildValues }, actors) =>
    buildSampleCreation(entity, actors, await buildValues?.(actors)),
  update: async (row, actors) =>
    buildUpdate(row.entity, await getTargetRecord(row, actors), row.buildChange(actors)),
  delete: async (row, actors) =>
    buildDeletion(row.entity, await getTargetRecord(row, actors), 'Entered twice'),
};

/** Every write to one of an organization's records raises its version. */
async function readVersion({ id }) {
  const { database } = server.services;
  const [counter] = await database.select().from(syncCounters).where(eq(syncCounters.orgId, id));
  return counter.version;
}

/** Returns 'applied', or how the item was refused. */
async function pushItem(client, item, { organization, otherOrganizationAdmin }) {
  const previousVersion = await readVersion(organization);
  const { status, body } = await client.post('/sync/push', { items: [item] });
  if ((await readVersion(organization)) > previousVersion) return 'applied';
  const result = body.results?.[0] ?? { status };
  if (result.record?.orgId === organization.id) return `${result.status} with the record`;
  // Another organization's item addresses that organization's own records.
  return client === otherOrganizationAdmin && status === 200 ? 'no effect' : result.status;
}

test('every entity has a row with all four operations', () => {
  const completeRows = ENTITY_TABLE.filter((row) => OPERATIONS.every((name) => name in row));

  assert.deepEqual(new Set(completeRows.map(({ entity }) => entity)), new Set(ENTITY_NAMES));
});

for (const row of ENTITY_TABLE) {
  describe([row.entity, row.variant].join(' ').trim(), () => {
    let actors;
    before(async () => {
      actors = await createActors(server);
    });

    if (row.read) {
      test(`is read by: ${row.read.join(', ')}`, async () => {
        const { id } = await getTargetRecord(row, actors);

        const outcomes = await runAsEachActor(actors, async (client) => {
          const { body } = await client.get('/sync');
          return (body.changes ?? []).some((change) => change.id === id);
        });

        assert.deepEqual(
          outcomes,
          mapActors((name) => row.read.includes(name)),
        );
      });
    }

    for (const operation of Object.keys(ITEM_BUILDERS).filter((name) => name in row)) {
      const allowedNames = row[operation];

      test(`is ${operation}d by: ${allowedNames.join(', ') || 'nobody'}`, async () => {
        const outcomes = await runAsEachActor(actors, async (client) =>
          pushItem(client, await ITEM_BUILDERS[operation](row, actors), actors),
        );

        assert.deepEqual(
          outcomes,
          mapActors((name) => (allowedNames.includes(name) ? 'applied' : (REFUSALS[name] ?? 403))),
        );
      });
    }
  });
}
