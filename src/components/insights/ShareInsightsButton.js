import { createInsightsDocument } from '../../documents/createInsightsDocument';
import { SharePdfButton } from '../records/SharePdfButton';
import { useShownMetrics } from './useShownMetrics';

export function ShareInsightsButton({ insights, period }) {
  const metrics = useShownMetrics();
  if (!insights?.sites.length) return null;
  return (
    <SharePdfButton
      buildDocument={(imprint) => createInsightsDocument({ insights, period, metrics, imprint })}
    />
  );
}
