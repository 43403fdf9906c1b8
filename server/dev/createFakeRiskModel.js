const FIXED_RATING = {
  isRecognized: true,
  likelihood: 3,
  severity: 4,
  controls: [{ text: 'Barricade the work area', level: 'engineering', citation: null }],
  explanation: {
    types: [{ key: 'fixed', name: 'Fixed answer' }],
    similarRecordCount: 0,
    outcomes: [],
    severityReason: 'The fake model gives every hazard this severity.',
    likelihoodReason: 'The fake model gives every hazard this likelihood.',
  },
};

const FIXED_METHODS = {
  assessHazards: ({ hazards }) => ({
    hazards: hazards.map(({ id }) => ({ id, ...FIXED_RATING })),
    missingHazards: [],
  }),
  predictIncident: () => ({ probability: 0.05, factors: [{ name: 'Fixed answer', weight: 0.25 }] }),
};

const replaceEveryMethod = (method) =>
  Object.fromEntries(Object.keys(FIXED_METHODS).map((name) => [name, method]));

const MODELS_BY_MODE = {
  fixed: FIXED_METHODS,
  timeout: replaceEveryMethod(() => new Promise(() => {})),
  invalid: replaceEveryMethod(() => ({ answer: 'not what the schema describes' })),
};

/** @param {'fixed' | 'timeout' | 'invalid'} mode The value of AI_STUB_MODE. */
export function createFakeRiskModel(mode) {
  if (!Object.hasOwn(MODELS_BY_MODE, mode)) {
    const modes = Object.keys(MODELS_BY_MODE).join(', ');
    throw new RangeError(`AI_STUB_MODE must be one of ${modes}; received "${mode}"`);
  }
  return MODELS_BY_MODE[mode];
}
