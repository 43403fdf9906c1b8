import { useNavigation } from '@react-navigation/native';
import { useKeepsOshaRecords } from '../../hooks/useOsha';
import { useRecentRates } from '../../hooks/useOshaLog';
import { describeRateCoverage } from '../../utils/describeRates';
import { Banner, SectionHeader, Text, TextLink } from '../common';
import { RateTiles } from './RateTiles';

/** TRIR and DART at `siteId`, or at all sites. Small counts identify people, so only admins see them. */
export function InjuryRatesSection({ siteId }) {
  const navigation = useNavigation();
  const rates = useRecentRates(siteId);
  if (!useKeepsOshaRecords()) return null;
  return (
    <>
      <SectionHeader
        title="Injury rates"
        right={<TextLink title="OSHA log" onPress={() => navigation.navigate('OshaLog')} />}
      />
      {rates ? (
        <>
          <Text variant="secondary">{describeRateCoverage(rates)}</Text>
          <RateTiles rates={rates} />
        </>
      ) : (
        <Banner
          icon="time"
          title="Enter hours worked to see TRIR and DART"
          onPress={() => navigation.navigate('SiteHours', { siteId })}
        />
      )}
    </>
  );
}
