import { FORECAST_DAYS } from '../../../domain/prediction';
import { getErrorMessage } from '../../config/messages';
import { useRiskSnapshots } from '../../hooks/useRiskSnapshots';
import { useSiteTimeZone } from '../../hooks/useSiteTime';
import { formatPercentDigits } from '../../utils/formatProbability';
import { formatDateTime } from '../../utils/siteTime';
import { Banner, ScoreCard, Text } from '../common';
import { FactorsCard } from './FactorsCard';

function LastSnapshot({ snapshot }) {
  const timeZone = useSiteTimeZone(snapshot.siteId);
  const hasForecast = snapshot.probability !== null;
  const figure = hasForecast
    ? { value: formatPercentDigits(snapshot.probability), unit: '%' }
    : { value: snapshot.score, unit: '/100' };
  const description = hasForecast
    ? `Chance of a recordable injury in ${FORECAST_DAYS} days across the whole site.`
    : 'The whole site’s risk score.';
  const time = formatDateTime(snapshot.predictedAt ?? snapshot.computedAt, timeZone);
  return (
    <>
      <ScoreCard label="Last snapshot" {...figure}>
        <Text variant="secondary">{description} It leaves out this job’s crew and conditions.</Text>
        <Text variant="strong">{`As of ${time}`}</Text>
      </ScoreCard>
      {snapshot.factors.length > 0 && <FactorsCard factors={snapshot.factors} />}
    </>
  );
}

export function PredictionUnavailable({ siteId, error }) {
  const snapshots = useRiskSnapshots(siteId);
  const snapshot = snapshots.find(({ probability }) => probability !== null) ?? snapshots[0];
  return (
    <>
      <Banner tone="warning" title="Prediction unavailable" message={getErrorMessage(error)} />
      {snapshot && <LastSnapshot snapshot={snapshot} />}
    </>
  );
}
