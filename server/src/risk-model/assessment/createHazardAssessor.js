import { createTextAnalyzer } from './createTextAnalyzer.js';
import { findMissingHazards } from './findMissingHazards.js';
import { loadParameters } from './loadParameters.js';
import { memoize } from './memoize.js';
import { rateLikelihood } from './rateLikelihood.js';
import { getTypeSeverity, rateSeverity, summarizeOutcomes } from './rateSeverity.js';
import { selectControls } from './selectControls.js';
import { selectMainType } from './selectMainType.js';
import { findNamedTypes, selectTypes } from './selectTypes.js';
import { loadTaxonomy } from './taxonomy/loadTaxonomy.js';

/** Every assessment in an organization classifies the same recent reports. */
const CACHED_REPORT_COUNT = 5000;

const UNRECOGNIZED = {
  isRecognized: false,
  likelihood: null,
  severity: null,
  controls: [],
  explanation: null,
};

const summarizeType = ({ key, name }) => ({ key, name });

function rateHazard({ id, analysis, types }, context) {
  if (types.length === 0) return { id, ...UNRECOGNIZED };
  const typesBySeverity = types.toSorted((left, right) => right.severity - left.severity);
  const [gravestType] = typesBySeverity;
  const { severity, reason: severityReason } = rateSeverity(gravestType, analysis);
  const { likelihood, reason: likelihoodReason } = rateLikelihood(types, analysis, context);
  return {
    id,
    isRecognized: true,
    likelihood,
    severity,
    controls: selectControls(typesBySeverity, analysis, context),
    explanation: {
      types: typesBySeverity.map(summarizeType),
      ...summarizeOutcomes(gravestType),
      severityReason,
      likelihoodReason,
    },
  };
}

/** Loads the taxonomy and the trained parameters. */
export function createHazardAssessor() {
  const taxonomy = loadTaxonomy();
  const parameters = loadParameters();
  for (const type of taxonomy.types) {
    const statistics = parameters.statisticsByType[type.key];
    if (!statistics) throw new Error(`Hazard type "${type.key}" has no parameters; run training`);
    Object.assign(type, statistics, { severity: getTypeSeverity(type, statistics.outcomeCounts) });
  }
  const analyzeText = createTextAnalyzer(taxonomy, parameters);
  const classifyText = memoize(
    (text) => selectTypes(analyzeText(text), taxonomy.types),
    CACHED_REPORT_COUNT,
  );

  function analyzeActivity(description) {
    const analysis = analyzeText(description);
    return { namedTypes: findNamedTypes(analysis), activityTypes: analysis.activityTypes };
  }

  /**
   * @param {object} input
   * @param {string} [input.jobTitle]
   * @param {{id: string, text: string, stepId?: string}[]} input.hazards
   * @param {{id: string, description: string}[]} [input.steps]
   * @param {string} [input.industry] A key of `INDUSTRIES`.
   * @param {string[]} [input.incidentDescriptions] The organization's recent incidents.
   * @param {string[]} [input.observationNotes] Its recent at-risk observations.
   * @param {string[]} [input.acceptedControls] The controls of its recent submitted JHAs.
   */
  function assessHazards({
    jobTitle = '',
    hazards,
    steps = [],
    industry = 'other',
    incidentDescriptions = [],
    observationNotes = [],
    acceptedControls = [],
  }) {
    const job = analyzeActivity(jobTitle);
    const analyzedSteps = steps.map(({ id, description }) => ({
      id,
      ...analyzeActivity(description),
    }));
    const classifiedHazards = hazards.map(({ id, text, stepId }) => {
      const step = analyzedSteps.find((candidate) => candidate.id === stepId);
      const contextTypes = [job, step ?? job].flatMap(({ namedTypes, activityTypes }) => [
        ...namedTypes,
        ...activityTypes,
      ]);
      const analysis = analyzeText(text);
      return { id, analysis, types: selectTypes(analysis, taxonomy.types, contextTypes) };
    });
    const context = {
      industry,
      acceptedControls: new Set(acceptedControls),
      history: {
        incidentTypes: incidentDescriptions.map(classifyText),
        observationTypes: observationNotes.map(classifyText),
      },
    };
    return {
      hazards: classifiedHazards.map((hazard) => rateHazard(hazard, context)),
      missingHazards: findMissingHazards(analyzedSteps, classifiedHazards),
    };
  }

  const classifyHazard = (text) => classifyText(text).map(summarizeType);

  function findMainHazardType(title) {
    const type = selectMainType(analyzeText(title), classifyText(title));
    return type && summarizeType(type);
  }

  return { assessHazards, classifyHazard, findMainHazardType };
}
