import { useCachedRequest } from '../../hooks/useRequest';
import { useLatestScoresBySiteId } from '../../hooks/useRiskSnapshots';
import { getInsights } from '../../services/analysisApi';

/** Requests the insights. A site with no records to score has a null `score`, since 0 would read as Low. */
export function useInsights(period, siteId) {
  const scoresBySiteId = useLatestScoresBySiteId();
  const { data, ...request } = useCachedRequest(`insights:${period}:${siteId ?? 'all'}`, (api) =>
    getInsights(api, period, siteId),
  );
  const clearEmptyScore = (site) =>
    site.score === 0 && scoresBySiteId.get(site.id) === null ? { ...site, score: null } : site;
  return { ...request, insights: data && { ...data, sites: data.sites.map(clearEmptyScore) } };
}
