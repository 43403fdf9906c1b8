import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { ENTITIES, ENTITY_NAMES } from '../../../domain/entities/index.js';
import { buildObservation } from '../support/payloads.js';
import { buildCreation, buildDeletion, buildUpdate } from '../support/TestClient.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  anyCorruption,
  assertProperty,
  corruptValue,
  createChangeArbitrary,
} from './arbitraries.js';
import { assertStillServes, createTeamWithSamples } from './samples.js';

const server = setUpTestServer();

const ITEM_BUILDERS = {
  create: (entity, sample, change) => buildCreation(entity, { ...sample, ...change }),
  createAgain: (entity, sample, change) =>
    buildCreation(entity, { ...sample, ...change }, sample.id),
  update: (entity, sample, change) => buildUpdate(entity, sample, change),
  delete: (entity, sample) => buildDeletion(entity, sample, 'Entered twice'),
};

// Records do not exist when an input is generated, so "@hazard" stands for the sample hazard's ID.
const listPlaceholders = (entity) => (entity ? [entity] : ENTITY_NAMES).map((name) => `@${name}`);

function resolvePlaceholders(change, samples) {
  return JSON.parse(JSON.stringify(change), (_key, value) =>
    listPlaceholders().includes(value) ? samples[value.slice(1)].id : value,
  );
}

const createPlanArbitrary = (entity) =>
  fc.record({
    entity: fc.constant(entity),
    kind: fc.constantFrom(...Object.keys(ITEM_BUILDERS)),
    change: createChangeArbitrary(ENTITIES[entity].fields, listPlaceholders),
  });

const buildItem = ({ entity, kind, change }, samples) =>
  ITEM_BUILDERS[kind](entity, samples[entity], resolvePlaceholders(change, samples));

/** Pushes `items` between two valid ones, and asserts that both of those are stored. */
async function assertNeighborsStored(client, team, items) {
  const [first, last] = [0, 1].map(() => buildCreation('observation', buildObservation(team.site)));

  const results = await client.pushAll([first, ...items, last]);

  assert.equal(results.length, items.length + 2);
  const { changes } = await team.admin.pull();
  const storedIds = changes.filter(({ record }) => record).map(({ id }) => id);
  assert.ok(storedIds.includes(first.recordId) && storedIds.includes(last.recordId));
}

for (const entity of ENTITY_NAMES) {
  test(`no ${entity} payload fails a push or affects the items around it`, async () => {
    const team = await createTeamWithSamples(server);
    const input = fc.record({
      plan: createPlanArbitrary(entity),
      corruption: fc.option(anyCorruption, { freq: 3 }),
    });

    await assertProperty(4, fc.array(input, { minLength: 20, maxLength: 20 }), async (inputs) => {
      const items = inputs.map(({ plan, corruption }) => {
        const item = buildItem(plan, team.samples);
        return corruption ? { ...item, payload: corruptValue(item.payload, corruption) } : item;
      });
      await assertNeighborsStored(team.admin, team, items);
      await assertStillServes(team);
    });
  });
}

test('no sequence of changes to related records fails a push', async () => {
  const input = fc.record({
    sender: fc.constantFrom('admin', 'admin', 'supervisor', 'worker'),
    plans: fc.array(fc.oneof(...ENTITY_NAMES.map(createPlanArbitrary)), {
      minLength: 100,
      maxLength: 100,
    }),
  });

  await assertProperty(8, input, async ({ sender, plans }) => {
    const team = await createTeamWithSamples(server);
    const items = plans.map((plan) => buildItem(plan, team.samples));
    await assertNeighborsStored(team[sender], team, items);
    await assertStillServes(team);
  });
});

test('no reuse of item and record IDs within a push fails it', async () => {
  const team = await createTeamWithSamples(server);
  const input = fc.record({
    plan: fc.oneof(...ENTITY_NAMES.map(createPlanArbitrary)),
    itemIndex: fc.nat(30),
    recordIndex: fc.nat(2),
  });

  await assertProperty(10, fc.array(input, { minLength: 30, maxLength: 30 }), async (inputs) => {
    const ids = Array.from({ length: 31 }, () => randomUUID());
    const items = inputs.map(({ plan, itemIndex, recordIndex }) => ({
      ...buildItem(plan, team.samples),
      id: ids[itemIndex],
      recordId: ids[recordIndex],
    }));
    await assertNeighborsStored(team.admin, team, items);
  });
});
