import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runSimulation } from './simulation/runSimulation.js';

test('five phones with faulty networks and storage converge and lose nothing', async () => {
  const { violations } = await runSimulation({ seed: 1, operationCount: 1000 });

  assert.deepEqual(violations, []);
});
