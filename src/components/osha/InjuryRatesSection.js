import { useNavigation } from '@react-navigation/native';
import { computeRecentRates } from '../../../domain/osha/rates';
import { useKeepsOshaRecords } from '../../hooks/useOsha';
import { useRecords } from '../../hooks/useRecords';
import { formatNumber } from '../../utils/formatNumber';
import { joinDetails } from '../../utils/joinDetails';
import { formatDate } from '../../utils/siteTime';
import { Banner, SectionHeader, Text, TextLink } from '../common';
import { RateTiles } from './RateTiles';

function describeRange({ firstMonth, lastMonth, hours }) {
  const months = [...new Set([firstMonth, lastMonth])].map((month) =>
    formatDate(month, 'MMM YYYY'),
  );
  return joinDetails(months.join(' to '), `${formatNumber(hours)} hours`);
}

/** TRIR and DART at `siteId`, or at all sites. Small counts identify people, so only admins see them. */
export function InjuryRatesSection({ siteId }) {
  const navigation = useNavigation();
  const isAtSite = (record) => !siteId || record.siteId === siteId;
  const rates = computeRecentRates(
    useRecords('injuryCase').filter(isAtSite),
    useRecords('siteHours').filter(isAtSite),
  );
  if (!useKeepsOshaRecords()) return null;
  return (
    <>
      <SectionHeader
        title="Injury rates"
        right={<TextLink title="OSHA log" onPress={() => navigation.navigate('OshaLog')} />}
      />
      {rates ? (
        <>
          <Text variant="secondary">{describeRange(rates)}</Text>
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
