import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../utils/formatCount';
import { Banner } from '../common';
import { useOpenHazardsByBand } from './useOpenHazardsByBand';

const MAX_NAMED_HAZARDS = 5;

export function CriticalHazardBanners({ site }) {
  const navigation = useNavigation();
  const hazards = useOpenHazardsByBand(site.id).critical;
  const remainingCount = hazards.length - MAX_NAMED_HAZARDS;
  return (
    <>
      {hazards.slice(0, MAX_NAMED_HAZARDS).map(({ id, title }) => (
        <Banner
          key={id}
          tone="critical"
          title={`Critical: ${title}`}
          onPress={() => navigation.navigate('HazardDetail', { id })}
        />
      ))}
      {remainingCount > 0 && (
        <Banner
          tone="critical"
          title={formatCount(remainingCount, 'more Critical hazard')}
          onPress={() => navigation.navigate('HazardList', { siteId: site.id, band: 'critical' })}
        />
      )}
    </>
  );
}
