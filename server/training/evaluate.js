import { evaluateEventCoder } from './assessment/evaluateEventCoder.js';
import { evaluateTypedHazards } from './assessment/evaluateTypedHazards.js';
import { evaluateProbability } from './probability/evaluateProbability.js';
import { runSteps } from './runSteps.js';

await runSteps([evaluateTypedHazards, evaluateEventCoder, evaluateProbability]);
