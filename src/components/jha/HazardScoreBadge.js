import { getHazardScore, isRated } from '../../../domain/jhaSteps';
import { Badge } from '../common';
import { RiskBadge } from '../risk/RiskBadge';

export function HazardScoreBadge({ hazard }) {
  return isRated(hazard) ? (
    <RiskBadge score={getHazardScore(hazard)} />
  ) : (
    <Badge label="Not rated" />
  );
}
