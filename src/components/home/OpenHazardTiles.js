import { useNavigation } from '@react-navigation/native';
import { RISK_BAND_STYLES } from '../../config/risk';
import { formatCount } from '../../utils/formatCount';
import { CountTile, Grid, PromptCard, SectionHeader, TextLink } from '../common';
import { useOpenHazardsByBand } from './useOpenHazardsByBand';

// The tiles wrap in pairs, so that larger text never leaves one alone on a line.
const BAND_PAIRS = [
  ['critical', 'high'],
  ['medium', 'low'],
];

export function OpenHazardTiles({ site }) {
  const navigation = useNavigation();
  const hazardsByBand = useOpenHazardsByBand(site.id);
  const openCount = Object.values(hazardsByBand).flat().length;
  const openList = (band) => navigation.navigate('HazardList', { siteId: site.id, band });

  function renderTile(band) {
    const count = hazardsByBand[band].length;
    return (
      <CountTile
        key={band}
        count={count}
        accessibilityLabel={formatCount(count, `${RISK_BAND_STYLES[band].label} hazard`)}
        onPress={() => openList(band)}
        {...RISK_BAND_STYLES[band]}
      />
    );
  }

  if (openCount === 0) {
    return (
      <>
        <SectionHeader title="Open hazards" />
        <PromptCard
          icon="shield-checkmark"
          tone="success"
          title="No open hazards — report one when you see it"
          action={{ title: 'Report a hazard', onPress: () => navigation.navigate('HazardForm') }}
        />
      </>
    );
  }

  return (
    <>
      <SectionHeader
        title="Open hazards"
        right={
          <TextLink
            align="right"
            title={`All ${openCount}`}
            label="All open hazards"
            onPress={() => openList()}
          />
        }
      />
      <Grid minItemWidth={136} gap="sm">
        {BAND_PAIRS.map((bands) => (
          <Grid key={bands[0]} minItemWidth={56} gap="sm">
            {bands.map(renderTile)}
          </Grid>
        ))}
      </Grid>
    </>
  );
}
