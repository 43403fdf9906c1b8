import { writeFileSync } from 'node:fs';
import {
  TYPE_STATISTICS_URL,
  WEIGHT_TABLE_URL,
  STEM_COUNTS_URL,
} from '../../src/risk-model/assessment/loadParameters.js';
import { loadTaxonomy } from '../../src/risk-model/assessment/taxonomy/loadTaxonomy.js';
import { assertCitationsExist } from './assertCitationsExist.js';
import { buildExamples, removeOutcomeWords } from './buildExamples.js';
import { createRandom } from './createRandom.js';
import { createTypeStatistics } from './createTypeStatistics.js';
import { labelRecords } from './labelRecords.js';
import {
  readEmergencyVisits,
  readInvestigations,
  readMineInjuries,
  readRecordableCases,
  readSevereInjuries,
} from './readRecords.js';
import { trainClassifier } from './trainClassifier.js';
import { trainEventCoder } from './trainEventCoder.js';

const EVENT_CODER_RECORD_COUNT = 80_000;
const NARRATIVES_PER_TYPE = 2000;
const MINIMUM_STEM_COUNT = 20;
const MINIMUM_WEIGHT = 0.4;
const WEIGHTS_PER_FEATURE = 12;

/** The minimum counts also keep the names and typing errors in narratives out of the parameters. */
const CLASSIFIER_SETTINGS = {
  epochCount: 2,
  learningRate: 1,
  getMinimumCount: (feature) => (feature.includes(' ') ? 12 : 6),
};

/** Keeps each feature's largest weights, one feature a line, so that a diff shows what changed. */
function formatWeightTable({ labels, features, getWeights }) {
  const lines = features.flatMap((feature, featureIndex) => {
    const entries = Array.from(getWeights(featureIndex), (weight, index) => [labels[index], weight])
      .filter(([, weight]) => Math.abs(weight) >= MINIMUM_WEIGHT)
      .sort(([, left], [, right]) => Math.abs(right) - Math.abs(left))
      .slice(0, WEIGHTS_PER_FEATURE)
      .map(([label, weight]) => `${label}:${weight.toFixed(1)}`);
    return entries.length > 0 ? [`${feature}\t${entries.join(' ')}\n`] : [];
  });
  return lines.join('');
}

/** Lists the stems that the records use, and how often. Text made of other words is off topic. */
function formatStemCounts(countsByStem) {
  const stems = [...countsByStem]
    .filter(([stem, count]) => count >= MINIMUM_STEM_COUNT && /^[a-z]+$/.test(stem))
    .map(([stem, count]) => `${stem}\t${count}\n`);
  return stems.sort().join('');
}

function formatStatistics(statisticsByType) {
  const lines = Object.entries(statisticsByType).map(
    ([key, statistics]) => `  "${key}": ${JSON.stringify(statistics)}`,
  );
  return `{\n${lines.join(',\n')}\n}\n`;
}

/** Trains the hazard classifier and the type statistics, and writes them beside the model. */
export async function trainAssessment(dataDirectory) {
  const taxonomy = loadTaxonomy();
  assertCitationsExist(taxonomy.types, dataDirectory);
  const random = createRandom();
  const records = random.shuffleItems([
    ...(await readSevereInjuries(dataDirectory)),
    ...(await readEmergencyVisits(dataDirectory)),
    ...(await readInvestigations(dataDirectory)),
    ...(await readMineInjuries(dataDirectory)),
  ]);
  const predictEvent = trainEventCoder(
    records.filter(({ event }) => event).slice(0, EVENT_CODER_RECORD_COUNT),
  );

  const statistics = createTypeStatistics(taxonomy.types, await readRecordableCases(dataDirectory));
  const narrativesByType = new Map(taxonomy.types.map((type) => [type, []]));
  const countsByStem = new Map();
  let labelledCount = 0;
  for (const record of labelRecords(records, taxonomy, predictEvent)) {
    statistics.addRecord(record);
    for (const { stem } of record.tokens) countsByStem.set(stem, (countsByStem.get(stem) ?? 0) + 1);
    if (record.types.length > 0) labelledCount += 1;
    for (const narratives of record.types.map((type) => narrativesByType.get(type))) {
      if (narratives.length < NARRATIVES_PER_TYPE) {
        narratives.push(removeOutcomeWords(record.tokens));
      }
    }
  }

  const examples = buildExamples(taxonomy, narrativesByType, random);
  const weightTable = formatWeightTable(trainClassifier(examples, CLASSIFIER_SETTINGS));
  writeFileSync(WEIGHT_TABLE_URL, weightTable);
  writeFileSync(STEM_COUNTS_URL, formatStemCounts(countsByStem));
  writeFileSync(TYPE_STATISTICS_URL, formatStatistics(statistics.getStatistics()));
  console.log(
    `Hazard assessment: ${labelledCount} of ${records.length} records labelled with ` +
      `${taxonomy.types.length} types; ${examples.length} examples; ${weightTable.length} bytes of weights`,
  );
}
