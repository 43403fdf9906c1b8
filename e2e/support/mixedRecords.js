const { randomUUID } = require('node:crypto');
const { createRecords } = require('./api');

const DAY_MS = 86_400_000;
const JOB_DATE_COUNT = 60;

const buildSteps = (count, jobIndex) =>
  Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    description: `Set up the ladder at bay ${index + 1}`,
    hazards: [
      {
        id: randomUUID(),
        text: `Soft ground at grid line ${(jobIndex + index) % 500}`,
        likelihood: 3,
        severity: 3,
        controls: ['Use a base plate', 'Have a second person foot the ladder'],
      },
    ],
  }));

function buildJha(index) {
  const signedAt = new Date(Date.now() - (1 + (index % JOB_DATE_COUNT)) * DAY_MS).toISOString();
  return {
    jobTitle: `Gutter repair ${index}`,
    date: signedAt.slice(0, 10),
    status: 'submitted',
    crew: [{ name: 'Lee Chen', signedAt }],
    steps: buildSteps(4, index),
  };
}

/** Each entity's share of the records, and the values of its record number `index`. */
const RECORD_MIX = [
  ['observation', 0.6, (index) => ({ kind: 'safe', category: 'ppe', note: `Goggles on ${index}` })],
  ['jha', 0.2, buildJha],
  ['hazard', 0.1, (index) => ({ title: `Loose plate ${index}`, likelihood: 2, severity: 3 })],
  [
    'equipment',
    0.1,
    (index) => ({ name: `Ladder ${index}`, category: 'Ladder', tagCode: `LAD-${index}` }),
  ],
];

async function createMixedRecords(author, siteId, recordCount) {
  for (const [entity, share, buildValues] of RECORD_MIX) {
    const payloads = Array.from({ length: recordCount * share }, (_, index) => ({
      siteId,
      ...buildValues(index),
    }));
    await createRecords(author, entity, payloads);
  }
}

module.exports = { buildSteps, createMixedRecords };
