import { useState } from 'react';
import {
  Banner,
  EmptyState,
  ErrorState,
  ListScreen,
  SkeletonList,
  Stack,
} from '../../components/common';
import { InsightFilters } from '../../components/insights/InsightFilters';
import { InsightSummary } from '../../components/insights/InsightSummary';
import { MemberFiguresCard } from '../../components/insights/MemberFiguresCard';
import { ShareInsightsButton } from '../../components/insights/ShareInsightsButton';
import { useInsights } from '../../components/insights/useInsights';
import { InjuryRatesSection } from '../../components/osha/InjuryRatesSection';
import { getErrorMessage } from '../../config/messages';
import { useSiteFilter } from '../../hooks/useSiteFilter';
import { useSiteTimeZone } from '../../hooks/useSiteTime';
import { createSection } from '../../utils/listSections';
import { formatDateTime } from '../../utils/siteTime';

/** Stands in for the figures while there are none to show. */
function InsightsPlaceholder({ request: { insights, isLoading, error, refresh } }) {
  if (isLoading) return <SkeletonList heights={[104, 104, 104, 140]} />;
  if (!insights) {
    const message = getErrorMessage(error);
    return <ErrorState title="Couldn’t load insights" message={message} onRetry={refresh} />;
  }
  const message = 'Ask an admin to give you access to one.';
  return <EmptyState icon="location-outline" title="Insights need a site" message={message} />;
}

function StaleInsightsBanner({ request: { savedAt, error, refresh } }) {
  const timeZone = useSiteTimeZone();
  if (!error) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      title={`As of ${formatDateTime(savedAt, timeZone)}`}
      message={getErrorMessage(error)}
      action={{ title: 'Try again', onPress: refresh }}
    />
  );
}

const createMemberItems = (members = []) =>
  createSection(members.length > 1 ? 'People, by name' : 'Your figures', members);

export function InsightsScreen() {
  const [period, setPeriod] = useState('month');
  const { siteId, siteFilters } = useSiteFilter();
  const [siteFilter] = siteFilters;
  const request = useInsights(period, siteId);
  const { insights } = request;
  const hasFigures = insights?.sites.length > 0;
  const injuryRates = <InjuryRatesSection siteId={siteId} />;
  return (
    <ListScreen
      // A new list starts at its top, where the chosen site is named.
      key={siteId}
      title="Insights"
      right={<ShareInsightsButton insights={insights} period={period} siteId={siteId} />}
      header={
        <Stack>
          <InsightFilters period={period} onPeriodChange={setPeriod} siteFilter={siteFilter} />
          {hasFigures && (
            <>
              <StaleInsightsBanner request={request} />
              <InsightSummary
                insights={insights}
                period={period}
                onSelectSite={siteFilter?.onChange}
              />
              {injuryRates}
            </>
          )}
        </Stack>
      }
      items={createMemberItems(insights?.members)}
      renderItem={(figures) => <MemberFiguresCard figures={figures} />}
      empty={
        !hasFigures && (
          <>
            <InsightsPlaceholder request={request} />
            {injuryRates}
          </>
        )
      }
      onRefresh={request.refresh}
    />
  );
}
