import { PERIOD_DAY_COUNTS } from '../../../domain/insights';
import { INSIGHT_METRICS } from '../../config/insights';
import { useIsSoloOrganization } from '../../hooks/useMembers';
import { formatRelativeDate } from '../../utils/siteTime';
import { Grid, MetricTile, Text } from '../common';
import { describeMetric } from './describeMetric';
import { SiteRanking } from './SiteRanking';
import { ThemesCard } from './ThemesCard';

const TEAM_METRIC_KEYS = ['peopleReporting', 'jhasReviewed'];

export function InsightSummary({ insights, period, onSelectSite }) {
  const isSolo = useIsSoloOrganization();
  const { startDate, endDate, metrics, themes, sites } = insights;
  const shownMetrics = INSIGHT_METRICS.filter(
    ({ key }) => !isSolo || !TEAM_METRIC_KEYS.includes(key),
  );
  const scope = sites.length === 1 ? sites[0].name : `${sites.length} sites`;
  const since = formatRelativeDate(startDate, endDate);
  return (
    <>
      <Text variant="secondary">
        {`${scope} since ${since}, compared with the ${PERIOD_DAY_COUNTS[period]} days before`}
      </Text>
      <Grid>
        {shownMetrics.map((metric) => (
          <MetricTile key={metric.key} {...describeMetric(metric, metrics[metric.key])} />
        ))}
      </Grid>
      <ThemesCard themes={themes} sites={sites} />
      <SiteRanking sites={sites} onSelect={onSelectSite} />
    </>
  );
}
