import { trainAssessment } from './assessment/trainAssessment.js';
import { trainProbability } from './probability/trainProbability.js';
import { runSteps } from './runSteps.js';

await runSteps([trainAssessment, trainProbability]);
