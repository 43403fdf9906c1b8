import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { TimeZoneField } from '../../components/account/TimeZoneField';
import { Banner, Button, Screen, showToast, TextField } from '../../components/common';
import { LocationField } from '../../components/location/LocationField';
import { DiscardDraftButton } from '../../components/records/DiscardDraftButton';
import { ArchiveSiteLink } from '../../components/sites/ArchiveSiteLink';
import { NEW_RECORD_DRAFT_ID } from '../../hooks/useDraft';
import { useForm } from '../../hooks/useForm';
import { useIsOshaEnabled } from '../../hooks/useOsha';
import { useRecordDraft } from '../../hooks/useRecordDraft';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { createRecord } from '../../store/slices/recordsSlice';

const EMPTY_VALUES = { name: '', address: '', headcount: null, lat: null, lng: null };

const parseHeadcount = (text) => Number(text.replace(/\D/g, '')) || null;

/** Route parameters: the `id` of a site to edit, or none for a new one. */
export function SiteFormScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const { clock, createId } = useServices();
  const site = useRecord('site', route.params?.id);
  const isOshaEnabled = useIsOshaEnabled();
  const [newSiteId] = useState(createId);
  const form = useForm({ name: 'Enter the site’s name' });
  const draft = useRecordDraft(
    'site',
    { id: site?.id ?? NEW_RECORD_DRAFT_ID },
    { ...EMPTY_VALUES, timeZone: clock.getTimeZone() },
  );
  const { values, setValues, bindField } = draft;

  const queueSite = (siteValues) =>
    site ? draft.queueRecord(siteValues) : dispatch(createRecord('site', newSiteId, siteValues));

  async function saveSite() {
    if (!(await form.submit(() => draft.submit(queueSite)))) return;
    navigation.goBack();
    showToast({ title: 'Site saved' });
  }

  return (
    <Screen
      title={site ? 'Edit site' : 'New site'}
      form={form}
      footer={<Button title="Save site" onPress={saveSite} />}
    >
      {site?.archived && (
        <Banner
          tone="neutral"
          icon="archive"
          title="Archived"
          message="This site isn’t offered for new work."
        />
      )}
      <TextField
        label="Site name"
        hasNextField={isOshaEnabled}
        autoCapitalize="words"
        {...bindField('name')}
      />
      {isOshaEnabled && (
        <TextField
          label="Address"
          placeholder="Optional"
          hint="Printed on this site’s OSHA forms."
          autoCapitalize="words"
          {...bindField('address')}
        />
      )}
      <TimeZoneField {...bindField('timeZone')} />
      <TextField
        name="headcount"
        label="Headcount"
        placeholder="Optional"
        hint="How many people work here on a usual day."
        keyboardType="number-pad"
        maxLength={6}
        value={String(values.headcount ?? '')}
        onChange={(text) => setValues({ headcount: parseHeadcount(text) })}
      />
      <LocationField value={values} onChange={setValues} />
      <DiscardDraftButton draft={draft} title={site ? 'Discard changes' : undefined} />
      {site && <ArchiveSiteLink site={site} />}
    </Screen>
  );
}
