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
import { InjuryRatesSection } from '../../components/osha/InjuryRatesSection';
import { getErrorMessage } from '../../config/messages';
import { useCachedRequest } from '../../hooks/useRequest';
import { useSiteFilter } from '../../hooks/useSiteFilter';
import { useSiteTimeZone } from '../../hooks/useSiteTime';
import { getInsights } from '../../services/analysisApi';
import { createSection } from '../../utils/listSections';
import { formatDateTime } from '../../utils/siteTime';

function InsightsContent({ request, period, onSelectSite }) {
  const { data: insights, savedAt, error, refresh } = request;
  const timeZone = useSiteTimeZone();
  if (request.isLoading) return <SkeletonList heights={[104, 104, 104, 140]} />;
  if (!insights) {
    const message = getErrorMessage(error);
    return <ErrorState title="Couldn’t load insights" message={message} onRetry={refresh} />;
  }
  if (insights.sites.length === 0) {
    const message = 'Ask an admin to give you access to one.';
    return <EmptyState icon="location-outline" title="Insights need a site" message={message} />;
  }
  return (
    <>
      {error && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title={`As of ${formatDateTime(savedAt, timeZone)}`}
          message={getErrorMessage(error)}
        />
      )}
      <InsightSummary insights={insights} period={period} onSelectSite={onSelectSite} />
    </>
  );
}

const createMemberItems = (members = []) =>
  createSection(members.length > 1 ? 'People, by name' : 'Your figures', members);

export function InsightsScreen() {
  const [period, setPeriod] = useState('month');
  const { siteId, siteFilters } = useSiteFilter();
  const [siteFilter] = siteFilters;
  const request = useCachedRequest(`insights:${period}:${siteId ?? 'all'}`, (api) =>
    getInsights(api, period, siteId),
  );
  return (
    <ListScreen
      // A new list starts at its top, where the chosen site is named.
      key={siteId}
      title="Insights"
      right={<ShareInsightsButton insights={request.data} period={period} siteId={siteId} />}
      header={
        <Stack>
          <InsightFilters period={period} onPeriodChange={setPeriod} siteFilter={siteFilter} />
          <InsightsContent request={request} period={period} onSelectSite={siteFilter?.onChange} />
          <InjuryRatesSection siteId={siteId} />
        </Stack>
      }
      items={createMemberItems(request.data?.members)}
      renderItem={(figures) => <MemberFiguresCard figures={figures} />}
      onRefresh={request.refresh}
    />
  );
}
