import { INDUSTRY_RATES, INDUSTRY_RATES_YEAR } from '../../../domain/osha/industryRates';
import { useOrganization } from '../../hooks/useMember';
import { formatCount } from '../../utils/formatCount';
import { Grid, MetricTile, Text } from '../common';

function RateTile({ label, rate, caseCount, industryRate }) {
  const tone = rate > industryRate ? 'warning' : 'success';
  return (
    <MetricTile
      label={label}
      value={rate === null ? '–' : rate.toFixed(2)}
      caption={formatCount(caseCount, 'case')}
      badge={{
        label: `Industry ${industryRate.toFixed(1)}`,
        tone: rate === null ? 'neutral' : tone,
      }}
    />
  );
}

/** `rates` is a result of `computeRates`. */
export function RateTiles({ rates }) {
  const { trir, dart } = INDUSTRY_RATES[useOrganization().industry];
  return (
    <>
      <Grid minItemWidth={130}>
        <RateTile
          label="TRIR"
          rate={rates.trir}
          caseCount={rates.recordableCount}
          industryRate={trir}
        />
        <RateTile label="DART" rate={rates.dart} caseCount={rates.dartCount} industryRate={dart} />
      </Grid>
      <Text variant="secondary">
        {`Recordable cases, and those with days away or restricted, per 100 full-time workers. Industry rates: U.S. Bureau of Labor Statistics, ${INDUSTRY_RATES_YEAR}.`}
      </Text>
    </>
  );
}
