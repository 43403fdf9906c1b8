import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ENTITIES } from '../../../domain/entities/index.js';
import { buildJha } from '../support/payloads.js';
import { createOrganization } from '../support/team.js';
import { buildCreation } from '../support/TestClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** Returns, for each limit in `field`, a value just past it and the problem that it must cause. */
function listViolations(field, path) {
  if (field.properties) {
    return Object.entries(field.properties).flatMap(([name, child]) =>
      listViolations(child, [...path, name]).map((violation) => ({
        ...violation,
        value: { [name]: violation.value },
      })),
    );
  }
  const createViolation = (code, limit, value) => ({
    value,
    problem: { path: path.join('.'), code, limit },
  });
  const { items, maxItems, maxLength, minimum, maximum } = field;
  if (items) {
    return [
      createViolation('too_many', maxItems, Array(maxItems + 1).fill(null)),
      ...listViolations(items, [...path, 0]).map((inner) => ({ ...inner, value: [inner.value] })),
    ];
  }
  if (field.enum || field.type === 'boolean' || (field.format && !maxLength)) return [];
  if (field.type === 'string') {
    return [createViolation('too_long', maxLength, 'x'.repeat(maxLength + 1))];
  }
  return [
    createViolation('too_small', minimum, minimum - 1),
    createViolation('too_large', maximum, maximum + 1),
  ];
}

test('every text, list and number of every entity has a limit, and is refused past it', async () => {
  const { admin } = await createOrganization(server);
  const violations = Object.entries(ENTITIES).flatMap(([entity, { fields }]) =>
    listViolations({ properties: fields }, []).map((violation) => ({ ...violation, entity })),
  );

  const results = await admin.pushAll(
    violations.map(({ entity, value }) => buildCreation(entity, value)),
  );

  const problems = results.map(({ error }, index) =>
    error.details.problems.find(({ path }) => path === violations[index].problem.path),
  );
  assert.deepEqual(
    problems,
    violations.map(({ problem }) => problem),
  );
});

test('refuses a record over 200,000 characters whose fields are each within their limit', async () => {
  const { admin, site } = await createOrganization(server);
  const hazard = { id: 'hazard', controls: Array(20).fill('x'.repeat(500)) };
  const steps = Array(21).fill({ id: 'step', hazards: [hazard] });

  const { error } = await admin.push(
    buildCreation('jha', buildJha(site, { status: 'draft', steps })),
  );

  assert.equal(error.details.problems[0].code, 'record_too_large');
});

for (const [url, megabyteCount] of [
  ['/sync/push', 5],
  ['/ai/assess', 1],
  ['/auth/code/request', 1],
]) {
  test(`refuses a body over ${megabyteCount} MB at ${url}`, async () => {
    const { admin } = await createOrganization(server);

    const { status, body } = await admin.post(url, { text: 'x'.repeat(megabyteCount * 2 ** 20) });

    assert.deepEqual([status, body.code], [413, 'payload_too_large']);
  });
}

test('refuses an assessment of more than 1,000 hazards', async () => {
  const { admin } = await createOrganization(server);
  const hazards = Array(1001).fill({ id: 'hazard', text: 'Noise' });

  assert.equal((await admin.post('/ai/assess', { hazards })).status, 400);
});
