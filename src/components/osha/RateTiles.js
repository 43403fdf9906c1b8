import { useOrganization } from '../../hooks/useMember';
import { describeRates, RATES_EXPLANATION } from '../../utils/describeRates';
import { Grid, MetricTile, Text } from '../common';

/** `rates` is a result of `computeRates`. */
export function RateTiles({ rates }) {
  const { industry } = useOrganization();
  return (
    <>
      <Grid minItemWidth={130}>
        {describeRates(rates, industry).map((tile) => (
          <MetricTile key={tile.label} {...tile} />
        ))}
      </Grid>
      <Text variant="secondary">{RATES_EXPLANATION}</Text>
    </>
  );
}
