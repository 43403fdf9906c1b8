import { incident } from '../../../domain/entities/incident';
import { assertNoProblems } from '../../../domain/errors';
import { LIMITS } from '../../../domain/limits';
import { parseFields } from '../../../domain/parseFields';
import {
  Banner,
  Button,
  ChipField,
  DateField,
  Screen,
  showToast,
  TextField,
} from '../../components/common';
import {
  findUnansweredInjuryQuestions,
  InjuryQuestions,
} from '../../components/incidents/InjuryQuestions';
import { listPeople, PeopleField } from '../../components/incidents/PeopleField';
import { PhotoField } from '../../components/photos/PhotoField';
import { SiteField } from '../../components/pickers/SiteField';
import { DiscardDraftButton } from '../../components/records/DiscardDraftButton';
import { INCIDENT_TYPE_STYLES } from '../../config/incidents';
import { useForm } from '../../hooks/useForm';
import { useIsSoloOrganization } from '../../hooks/useMembers';
import { useRecordDraft } from '../../hooks/useRecordDraft';
import { useServices } from '../../hooks/useServices';
import { useCurrentSite } from '../../hooks/useSites';
import { useSiteTimeZone } from '../../hooks/useSiteTime';
import { useIsOnline } from '../../hooks/useSync';
import { createOptions } from '../../utils/createOptions';
import { formatDateTime } from '../../utils/siteTime';

const TYPE_OPTIONS = createOptions(INCIDENT_TYPE_STYLES);

const EMPTY_VALUES = {
  type: null,
  injury: null,
  severeOutcomes: null,
  description: '',
  peopleInvolved: [],
  photoKeys: [],
};

const REQUIRED_MESSAGES = {
  type: 'Choose what kind of incident it was',
  injury: 'Say whether anyone was hurt',
  severeOutcomes: 'Tick what happened, or “None of these”',
  description: 'Say what happened',
  siteId: 'Choose a site',
};

/** The picker works in the phone's time zone, and the record is shown in the site's. */
function useSiteTimeHint({ siteId, occurredAt }) {
  const { clock } = useServices();
  const siteTime = formatDateTime(occurredAt, useSiteTimeZone(siteId));
  const isSameOnPhone = siteTime === formatDateTime(occurredAt, clock.getTimeZone());
  return isSameOnPhone ? undefined : `That is ${siteTime} at the site`;
}

/** Route parameters: `id` of an incident or draft to continue, or `initialValues` for a new one. */
export function IncidentFormScreen({ navigation, route }) {
  const now = useServices().clock.now().toISOString();
  const siteId = useCurrentSite()?.id ?? null;
  const isOnline = useIsOnline();
  const isSolo = useIsSoloOrganization();
  const form = useForm(REQUIRED_MESSAGES);
  const defaultValues = { ...EMPTY_VALUES, siteId, occurredAt: now };
  const draft = useRecordDraft('incident', route.params, defaultValues);
  const { bindField, isEditing } = draft;
  const siteTimeHint = useSiteTimeHint(draft.values);

  function queueIncident(formValues) {
    const values = { ...formValues, peopleInvolved: listPeople(formValues) };
    const { problems } = parseFields(incident.fields, values);
    assertNoProblems([...problems, ...findUnansweredInjuryQuestions(values)]);
    return draft.queueRecord(values, { sendsPhotosSeparately: true });
  }

  async function saveIncident() {
    if (!(await form.submit(() => draft.submit(queueIncident)))) return;
    if (isEditing) {
      navigation.goBack();
      showToast({ title: 'Incident saved' });
    } else {
      navigation.replace('IncidentDetail', { id: draft.id, isJustReported: true });
    }
  }

  return (
    <Screen
      title={isEditing ? 'Edit incident' : 'New incident'}
      right={draft.saveLabel}
      form={form}
      footer={
        <Button title={isEditing ? 'Save changes' : 'Submit report'} onPress={saveIncident} />
      }
    >
      {!isOnline && !isEditing && !isSolo && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title="You’re offline"
          message="This report will be sent when you have signal. Tell your supervisor yourself."
        />
      )}
      <ChipField label="Type" options={TYPE_OPTIONS} {...bindField('type')} />
      <InjuryQuestions draft={draft} />
      <TextField
        label="What happened"
        placeholder="What was the job, what went wrong, and what was done about it?"
        multiline
        maxLength={LIMITS.paragraphLength}
        {...bindField('description')}
      />
      <DateField
        label="When"
        mode="datetime"
        isPastOnly
        hint={siteTimeHint}
        {...bindField('occurredAt')}
      />
      <SiteField {...bindField('siteId')} />
      <PeopleField draft={draft} />
      <PhotoField draft={draft} />
      <DiscardDraftButton draft={draft} title={isEditing ? 'Discard changes' : undefined} />
    </Screen>
  );
}
