/** Usage: npm run simulate -- [--seed 1] [--seeds 40] [--operations 2500] (operations per seed) */
import { parseArgs } from 'node:util';
import { runSimulation } from './runSimulation.js';

const MAX_PRINTED_VIOLATION_COUNT = 20;

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    seeds: { type: 'string', default: '40' },
    operations: { type: 'string', default: '2500' },
  },
});

const totals = {};
for (let index = 0; index < Number(values.seeds); index += 1) {
  const seed = Number(values.seed) + index;
  const operationCount = Number(values.operations);
  const { violations, eventCounts } = await runSimulation({ seed, operationCount });
  console.log(
    `Seed ${seed}: ${eventCounts.operations} operations, ${violations.length} violations`,
  );
  violations.slice(0, MAX_PRINTED_VIOLATION_COUNT).forEach((violation) => console.log(violation));
  if (violations.length > 0) process.exitCode = 1;
  for (const [name, count] of Object.entries(eventCounts)) {
    totals[name] = (totals[name] ?? 0) + count;
  }
}
console.table(Object.fromEntries(Object.entries(totals).sort()));
