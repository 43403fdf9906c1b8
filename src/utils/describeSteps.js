import { listHazards } from '../../domain/jhaSteps';
import { formatRating } from '../config/risk';
import { formatCount } from './formatCount';
import { joinDetails } from './joinDetails';

/** "3 steps · 5 hazards" */
export const describeSteps = (steps) =>
  joinDetails(formatCount(steps.length, 'step'), formatCount(listHazards(steps).length, 'hazard'));

/** "Likelihood 3, possible · Severity 5, fatal" */
export const describeRating = ({ likelihood, severity }) =>
  joinDetails(
    likelihood && formatRating('likelihood', likelihood),
    severity && formatRating('severity', severity),
  );
