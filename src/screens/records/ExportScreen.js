import { useState } from 'react';
import { canExport, getExportFileName } from '../../../domain/exports';
import {
  Banner,
  Button,
  ChipField,
  DateField,
  Screen,
  SelectField,
  showToast,
  Text,
  useFormErrors,
} from '../../components/common';
import { EXPORT_OPTIONS, EXPORT_PERIODS } from '../../config/exports';
import { useMember } from '../../hooks/useMember';
import { useIsOshaEnabled } from '../../hooks/useOsha';
import { useRecords } from '../../hooks/useRecords';
import { useCallApi } from '../../hooks/useRequest';
import { useServices } from '../../hooks/useServices';
import { useSiteDate } from '../../hooks/useSiteTime';
import { useIsOnline, useSyncStatus } from '../../hooks/useSync';
import { createExportSource } from '../../services/historyApi';
import { createOptions } from '../../utils/createOptions';

const NO_RANGE = { from: null, to: null };

/** Includes archived sites, whose records can still be asked for. */
function createSiteOptions(sites) {
  const options = sites.map(({ id, name, archived }) => ({
    value: id,
    label: archived ? `${name} (archived)` : name,
  }));
  options.sort((left, right) => left.label.localeCompare(right.label));
  return [{ value: null, label: 'All sites' }, ...options];
}

export function ExportScreen() {
  const { shareDownload } = useServices();
  const callApi = useCallApi();
  const member = useMember();
  const isOshaEnabled = useIsOshaEnabled();
  const sites = useRecords('site');
  const isOnline = useIsOnline();
  const { pendingCount, failedCount } = useSyncStatus();
  const form = useFormErrors();
  const [entity, setEntity] = useState('jha');
  const [siteId, setSiteId] = useState(null);
  const [period, setPeriod] = useState('all');
  const [customRange, setCustomRange] = useState(NO_RANGE);
  const today = useSiteDate(siteId);

  const options = EXPORT_OPTIONS.filter(
    ({ value, needsOsha }) => canExport(member, value) && (isOshaEnabled || !needsOsha),
  );
  const { description, dateLabel } = EXPORT_OPTIONS.find(({ value }) => value === entity);
  const range = dateLabel ? EXPORT_PERIODS[period].getRange(today, customRange) : NO_RANGE;

  async function exportRecords() {
    const isReversed = range.from && range.to && range.from > range.to;
    if (form.showErrors(isReversed ? { to: 'Choose a date on or after the first' } : {})) return;
    try {
      const source = callApi(createExportSource, entity, { siteId, ...range });
      await shareDownload({ name: getExportFileName(entity, range), source, mimeType: 'text/csv' });
    } catch {
      showToast({ tone: 'danger', title: 'Couldn’t download the export. Try again.' });
    }
  }

  const bindDate = (name) => ({
    name,
    value: customRange[name],
    onChange: (date) => setCustomRange({ ...customRange, [name]: date }),
  });

  return (
    <Screen
      title="Export records"
      form={form}
      footer={
        <Button
          icon="share-outline"
          title="Export CSV"
          isDisabled={!isOnline}
          onPress={exportRecords}
        />
      }
    >
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title="Exports need a connection"
          message="You can still share any record on this phone as a PDF."
        />
      )}
      {isOnline && pendingCount + failedCount > 0 && (
        <Banner
          tone="warning"
          message="Work that this phone hasn’t sent yet won’t be in the file."
        />
      )}
      <SelectField
        label="Records"
        hint={description}
        options={options}
        value={entity}
        onChange={setEntity}
      />
      {sites.length > 1 && (
        <SelectField
          label="Site"
          icon="location-outline"
          options={createSiteOptions(sites)}
          value={siteId}
          onChange={setSiteId}
        />
      )}
      {dateLabel && (
        <ChipField
          label={dateLabel}
          options={createOptions(EXPORT_PERIODS)}
          value={period}
          onChange={setPeriod}
        />
      )}
      {dateLabel && period === 'custom' && (
        <>
          <DateField label="From" placeholder="The beginning" isClearable {...bindDate('from')} />
          <DateField label="To" placeholder="No end" isClearable {...bindDate('to')} />
        </>
      )}
      <Text variant="secondary">
        Includes older records that are no longer on this phone. Times are local to each site.
        Admins see each export in the audit log.
      </Text>
    </Screen>
  );
}
