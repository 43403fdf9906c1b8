import { useState } from 'react';
import { getYear } from '../../../domain/osha/log';
import { computeRates, sumSiteHours } from '../../../domain/osha/rates';
import {
  Button,
  EmptyState,
  IconButton,
  ListGroup,
  ListRow,
  ListScreen,
  Screen,
  SectionHeader,
  SelectField,
} from '../../components/common';
import { FormList } from '../../components/osha/FormList';
import { InjuryCaseRow } from '../../components/osha/InjuryCaseRow';
import { OshaReminders } from '../../components/osha/OshaReminders';
import { RateTiles } from '../../components/osha/RateTiles';
import { useIsOshaEnabled } from '../../hooks/useOsha';
import { useLogSites, useYearOptions, useYearRecords } from '../../hooks/useOshaLog';
import { useRecords } from '../../hooks/useRecords';
import { useSiteDate } from '../../hooks/useSiteTime';
import { useSyncNow } from '../../hooks/useSync';
import { formatCount } from '../../utils/formatCount';
import { formatNumber } from '../../utils/formatNumber';

const TITLE = 'OSHA log';

/** Early in a year, the log that is being closed and posted is the previous one. */
function useDefaultYear() {
  const currentYear = getYear(useSiteDate());
  const years = [
    ...useRecords('injuryCase').map(({ injuryDate }) => getYear(injuryDate)),
    ...useRecords('siteHours').map(({ month }) => getYear(month)),
  ];
  return !years.includes(currentYear) && years.includes(currentYear - 1)
    ? currentYear - 1
    : currentYear;
}

function describeMissingHours({ hoursEntries, missingMonthCount }) {
  if (missingMonthCount > 0) return `${formatCount(missingMonthCount, 'monthly total')} missing`;
  return hoursEntries.length === 0 && 'Needed for TRIR and DART';
}

function YearLog({ navigation, onOpenSettings }) {
  const allSites = useLogSites();
  const yearOptions = useYearOptions();
  const defaultYear = useDefaultYear();
  const syncNow = useSyncNow();
  const [chosenYear, setChosenYear] = useState(null);
  const [siteIds, setSiteIds] = useState([]);
  const year = chosenYear ?? defaultYear;
  const sites = allSites.filter(({ id }) => siteIds.length === 0 || siteIds.includes(id));
  const records = useYearRecords(year, sites);
  const { injuryCases, hoursEntries, incompleteSites } = records;
  const { hours } = sumSiteHours(hoursEntries);

  const header = (
    <>
      <OshaReminders />
      {allSites.length > 1 && (
        <SelectField
          isMultiple
          isClearable
          label="Sites"
          icon="location-outline"
          placeholder="All sites"
          options={allSites.map(({ id, name }) => ({ value: id, label: name }))}
          value={siteIds}
          onChange={setSiteIds}
        />
      )}
      <RateTiles rates={computeRates(injuryCases, hours)} />
      <ListGroup>
        <ListRow
          icon="time-outline"
          title={
            hoursEntries.length > 0 ? `${formatNumber(hours)} hours worked` : 'Enter hours worked'
          }
          subtitle={describeMissingHours(records)}
          subtitleTone="warning"
          onPress={() =>
            navigation.navigate('SiteHours', { year, siteId: incompleteSites[0]?.id ?? siteIds[0] })
          }
        />
      </ListGroup>
      <FormList year={year} sites={sites} records={records} />
      <SectionHeader title="Cases" />
    </>
  );

  return (
    <ListScreen
      title={TITLE}
      right={<IconButton icon="settings-outline" label="OSHA settings" onPress={onOpenSettings} />}
      chips={{ options: yearOptions, value: year, onChange: setChosenYear }}
      header={header}
      items={[...injuryCases].reverse()}
      renderItem={(injuryCase) => <InjuryCaseRow injuryCase={injuryCase} />}
      empty={
        <EmptyState
          isCompact
          icon="reader-outline"
          title={`No cases in ${year}`}
          message="When someone is hurt, add their case from the incident."
        />
      }
      footer={
        <Button
          icon="add"
          title="Add a case"
          onPress={() => navigation.navigate('InjuryCaseForm')}
        />
      }
      onRefresh={syncNow}
    />
  );
}

export function OshaLogScreen({ navigation }) {
  const openSettings = () => navigation.navigate('OshaSettings');
  if (useIsOshaEnabled()) return <YearLog navigation={navigation} onOpenSettings={openSettings} />;
  return (
    <Screen title={TITLE} footer={<Button title="Set up OSHA records" onPress={openSettings} />}>
      <EmptyState
        icon="reader-outline"
        title="Keep your OSHA log here"
        message="For US employers. Answer plain questions about each injury, see the deadlines, and print forms 300 and 300A. Only admins see the cases."
      />
    </Screen>
  );
}
