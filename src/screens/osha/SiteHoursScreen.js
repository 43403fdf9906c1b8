import { useState } from 'react';
import { getYear } from '../../../domain/osha/log';
import { listYearMonths, sumSiteHours } from '../../../domain/osha/rates';
import {
  ChipRow,
  Grid,
  ListGroup,
  ListRow,
  MetricTile,
  Screen,
  SelectField,
  Text,
} from '../../components/common';
import { HoursSheet } from '../../components/osha/HoursSheet';
import { SyncStateBadge } from '../../components/sync/SyncStateBadge';
import { useLogSites, useYearOptions, useYearRecords } from '../../hooks/useOshaLog';
import { useCurrentSite } from '../../hooks/useSites';
import { useSiteDate } from '../../hooks/useSiteTime';
import { useSyncNow } from '../../hooks/useSync';
import { formatCount } from '../../utils/formatCount';
import { formatNumber } from '../../utils/formatNumber';
import { joinDetails } from '../../utils/joinDetails';
import { formatDate } from '../../utils/siteTime';

const describeEntry = ({ hours, averageEmployees }) =>
  joinDetails(`${formatNumber(hours)} hours`, formatCount(averageEmployees, 'employee'));

/** The optional route parameters `siteId` and `year` preset the choices. */
export function SiteHoursScreen({ route }) {
  const sites = useLogSites();
  const currentSite = useCurrentSite();
  const yearOptions = useYearOptions();
  const syncNow = useSyncNow();
  const [siteId, setSiteId] = useState(route.params?.siteId ?? currentSite.id);
  const today = useSiteDate(siteId);
  const [year, setYear] = useState(route.params?.year ?? getYear(today));
  const [editedMonth, setEditedMonth] = useState(null);
  const site = sites.find(({ id }) => id === siteId);
  const { hoursEntries } = useYearRecords(year, [site]);
  const totals = sumSiteHours(hoursEntries);
  const formatTotal = (total) => (hoursEntries.length > 0 ? formatNumber(total) : '–');
  const findEntry = (month) => hoursEntries.find((entry) => entry.month === month);

  function renderMonth(month) {
    const entry = findEntry(month);
    return (
      <ListRow
        key={month}
        title={formatDate(month, 'MMMM')}
        subtitle={entry && describeEntry(entry)}
        right={entry ? <SyncStateBadge record={entry} /> : <Text variant="link">Enter</Text>}
        onPress={() => setEditedMonth(month)}
      />
    );
  }

  return (
    <Screen title="Hours worked" onRefresh={syncNow}>
      <ChipRow options={yearOptions} value={year} onChange={setYear} />
      {sites.length > 1 && (
        <SelectField
          label="Site"
          icon="location-outline"
          options={sites.map(({ id, name }) => ({ value: id, label: name }))}
          value={siteId}
          onChange={setSiteId}
        />
      )}
      <Grid minItemWidth={130}>
        <MetricTile label={`Hours in ${year}`} value={formatTotal(totals.hours)} />
        <MetricTile label="Average employees" value={formatTotal(totals.averageEmployees)} />
      </Grid>
      <ListGroup>
        {listYearMonths(year)
          .filter((month) => month <= today)
          .reverse()
          .map(renderMonth)}
      </ListGroup>
      {editedMonth && (
        <HoursSheet
          site={site}
          month={editedMonth}
          entry={findEntry(editedMonth)}
          onClose={() => setEditedMonth(null)}
        />
      )}
    </Screen>
  );
}
