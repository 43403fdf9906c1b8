import { trainAssessment } from './assessment/trainAssessment.js';
import { runSteps } from './runSteps.js';

await runSteps([trainAssessment]);
