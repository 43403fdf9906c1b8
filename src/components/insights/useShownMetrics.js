import { INSIGHT_METRICS } from '../../config/insights';
import { useIsSoloOrganization } from '../../hooks/useMembers';

const TEAM_METRIC_KEYS = ['peopleReporting', 'jhasReviewed'];

export function useShownMetrics() {
  const isSolo = useIsSoloOrganization();
  return INSIGHT_METRICS.filter(({ key }) => !isSolo || !TEAM_METRIC_KEYS.includes(key));
}
