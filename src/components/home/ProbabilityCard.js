import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { FORECAST_DAYS } from '../../../domain/prediction';
import { useIsLoadingRecords } from '../../hooks/useRecords';
import { useRiskSnapshots } from '../../hooks/useRiskSnapshots';
import { useSiteDate } from '../../hooks/useSiteTime';
import { formatProbability } from '../../utils/formatProbability';
import { formatRelativeTime } from '../../utils/siteTime';
import { Card, Row, Skeleton, Stack, Text } from '../common';
import { buildChartDays } from './buildChartDays';
import { CHART_HEIGHT, ProbabilityChart } from './ProbabilityChart';

const TITLE = 'Incident probability';
const SUBTITLE = `Recordable injury in the next ${FORECAST_DAYS} days`;
const SHORT_HISTORY_DAY_COUNT = 7;

function describeForecast({ probability, typicalProbability }) {
  const average =
    typicalProbability && `, industry average ${formatProbability(typicalProbability)}`;
  return `${TITLE}: ${formatProbability(probability)}${average || ''}. ${SUBTITLE}`;
}

function useCaption(site, snapshots, forecasts) {
  const today = useSiteDate(site.id);
  const [latest] = forecasts;
  if (!latest) return 'Prediction unavailable. It appears after a later sync.';
  if (latest.date < today || latest.predictedAt < snapshots[0].computedAt) {
    return `Last calculated: ${formatRelativeTime(latest.predictedAt, site.timeZone, today)}`;
  }
  if (forecasts.length >= SHORT_HISTORY_DAY_COUNT) return null;
  return 'A new site starts from its industry’s injury rate. The line grows each day.';
}

export function ProbabilityCard({ site }) {
  const navigation = useNavigation();
  const isLoading = useIsLoadingRecords();
  const snapshots = useRiskSnapshots(site.id);
  const forecasts = useMemo(
    () => snapshots.filter(({ probability }) => probability !== null),
    [snapshots],
  );
  const days = useMemo(() => forecasts.length > 0 && buildChartDays(forecasts), [forecasts]);
  const caption = useCaption(site, snapshots, forecasts);
  const [latest] = forecasts;

  if (isLoading && !latest) return <Skeleton height={CHART_HEIGHT + 76} />;
  return (
    <Card
      label={[latest ? describeForecast(latest) : TITLE, caption].filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('Predictor')}
    >
      <Row>
        <Stack flex gap="xxs">
          <Text variant="heading">{TITLE}</Text>
          <Text variant="secondary">{SUBTITLE}</Text>
        </Stack>
        <Text variant="title">{latest ? formatProbability(latest.probability) : '–'}</Text>
      </Row>
      {days && <ProbabilityChart days={days} />}
      {caption && <Text variant="secondary">{caption}</Text>}
    </Card>
  );
}
