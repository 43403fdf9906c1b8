import { useNavigation } from '@react-navigation/native';
import { RISK_BAND_STYLES } from '../../config/risk';
import { formatCount } from '../../utils/formatCount';
import { CountTile, Grid, PromptCard, SectionHeader, TextLink } from '../common';
import { useOpenHazardsByBand } from './useOpenHazardsByBand';

export function OpenHazardTiles({ site }) {
  const navigation = useNavigation();
  const hazardsByBand = useOpenHazardsByBand(site.id);
  const openCount = Object.values(hazardsByBand).flat().length;
  const openList = (band) => navigation.navigate('HazardList', { siteId: site.id, band });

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
      <Grid minItemWidth={64} gap="sm">
        {Object.entries(RISK_BAND_STYLES).map(([band, style]) => (
          <CountTile
            key={band}
            count={hazardsByBand[band].length}
            accessibilityLabel={formatCount(hazardsByBand[band].length, `${style.label} hazard`)}
            onPress={() => openList(band)}
            {...style}
          />
        ))}
      </Grid>
    </>
  );
}
