import { createInsightsDocument } from '../../documents/createInsightsDocument';
import { useOrganization } from '../../hooks/useMember';
import { useRecentRates } from '../../hooks/useOshaLog';
import { SharePdfButton } from '../records/SharePdfButton';
import { useShownMetrics } from './useShownMetrics';

export function ShareInsightsButton({ insights, period, siteId }) {
  const metrics = useShownMetrics();
  const rates = useRecentRates(siteId);
  const { industry } = useOrganization();
  if (!insights?.sites.length) return null;
  return (
    <SharePdfButton
      buildDocument={(imprint) =>
        createInsightsDocument({ insights, period, metrics, rates, industry, imprint })
      }
    />
  );
}
