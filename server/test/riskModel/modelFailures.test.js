import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFakeRiskModel } from '../../dev/createFakeRiskModel.js';
import { callRiskModel } from '../../src/modules/callRiskModel.js';
import { createOrganization } from '../support/team.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });

const REQUEST = { hazards: [{ id: 'a', text: 'Wet floor' }] };
const [FIXED_RESULT] = createFakeRiskModel('fixed').assessHazards(REQUEST).hazards;

const createModelReturning = (hazards) => ({
  assessHazards: () => ({ hazards, missingHazards: [] }),
});

async function assessWith(riskModel) {
  server.services.riskModel = riskModel;
  const { admin } = await createOrganization(server);
  return admin.post('/ai/assess', REQUEST);
}

test('returns the answer of whichever model was passed in', async () => {
  const { body } = await assessWith(createFakeRiskModel('fixed'));

  assert.deepEqual([body.hazards[0].likelihood, body.hazards[0].severity], [3, 4]);
});

for (const [description, riskModel] of [
  ['has the wrong shape', createFakeRiskModel('invalid')],
  ['has a severity above 5', createModelReturning([{ ...FIXED_RESULT, severity: 6 }])],
  ['leaves out a hazard', createModelReturning([])],
  [
    'rates an unrecognized hazard',
    createModelReturning([{ ...FIXED_RESULT, isRecognized: false }]),
  ],
]) {
  test(`answers 502 when the model's output ${description}`, async () => {
    const { status, body } = await assessWith(riskModel);

    assert.deepEqual([status, body.code], [502, 'model_invalid_output']);
  });
}

test('times out when the model gives no answer in 15 s', async (context) => {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const call = callRiskModel(createFakeRiskModel('timeout').assessHazards, {});

  context.mock.timers.tick(15_000);

  await assert.rejects(call, { code: 'model_timeout', status: 504 });
});

test('accepts an answer that comes just within 15 s', async (context) => {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const answerLate = () => new Promise((resolve) => setTimeout(resolve, 14_999, 'answer'));
  const call = callRiskModel(answerLate, { type: 'string' });

  context.mock.timers.tick(14_999);

  assert.equal(await call, 'answer');
});

test('rejects an unknown AI_STUB_MODE', () => {
  assert.throws(() => createFakeRiskModel('slow'), /AI_STUB_MODE must be one of/);
});
