import { PERIOD_DAY_COUNTS } from '../../../domain/insights';
import { describeMetric } from '../../utils/describeMetric';
import { formatRelativeDate } from '../../utils/siteTime';
import { Grid, MetricTile, Text } from '../common';
import { SiteRanking } from './SiteRanking';
import { ThemesCard } from './ThemesCard';
import { useShownMetrics } from './useShownMetrics';

export function InsightSummary({ insights, period, onSelectSite }) {
  const { startDate, endDate, metrics, themes, sites } = insights;
  const shownMetrics = useShownMetrics();
  const scope = sites.length === 1 ? sites[0].name : `${sites.length} sites`;
  const since = formatRelativeDate(startDate, endDate);
  return (
    <>
      <Text variant="secondary">
        {`${scope} since ${since}, vs. the ${PERIOD_DAY_COUNTS[period]} days before`}
      </Text>
      <Grid minItemWidth={120}>
        {shownMetrics.map((metric) => (
          <MetricTile key={metric.key} {...describeMetric(metric, metrics[metric.key])} />
        ))}
      </Grid>
      <ThemesCard themes={themes} sites={sites} />
      <SiteRanking sites={sites} onSelect={onSelectSite} />
    </>
  );
}
