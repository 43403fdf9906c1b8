import { LIMITS } from '../../../domain/limits';
import { classifyCase, hasPrivateFinding } from '../../../domain/osha/classification';
import {
  Banner,
  Button,
  DateField,
  Divider,
  Screen,
  SegmentedControl,
  SelectField,
  showToast,
  Text,
  TextField,
  WrappingTextField,
} from '../../components/common';
import { AbsenceFields } from '../../components/osha/AbsenceFields';
import { ClassificationBanner } from '../../components/osha/ClassificationBanner';
import { FindingFields } from '../../components/osha/FindingFields';
import { SevereEventFields } from '../../components/osha/SevereEventFields';
import { SiteField } from '../../components/pickers/SiteField';
import { DiscardDraftButton } from '../../components/records/DiscardDraftButton';
import { PRIVACY_REASON_STYLES, TREATMENT_OPTIONS } from '../../config/osha';
import { useForm } from '../../hooks/useForm';
import { useRecordDraft } from '../../hooks/useRecordDraft';
import { useCurrentSite } from '../../hooks/useSites';
import { useSiteDate } from '../../hooks/useSiteTime';
import { createOptions } from '../../utils/createOptions';

const EMPTY_VALUES = {
  employeeName: '',
  jobTitle: '',
  location: '',
  description: '',
  caseType: 'injury',
  isEmployee: null,
  isWorkRelated: null,
  isNewCase: null,
  treatments: [],
  findings: [],
  absences: [],
  incidentAt: null,
  severeEvents: [],
  privacyReason: null,
};

const QUESTIONS = {
  isEmployee: {
    label: 'Do they work for you?',
    hint: 'On your payroll, or supervised by you day to day.',
  },
  isWorkRelated: {
    label: 'Did work cause it, or make it worse?',
    hint: 'Usually yes, if it happened at work. Exceptions include a cold, their own food and the commute.',
  },
  isNewCase: {
    label: 'Is it a new case?',
    hint: 'No, if the same one is already on a log and never fully healed.',
  },
};

const ANSWER_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

const REQUIRED_MESSAGES = {
  employeeName: 'Enter the person’s name',
  jobTitle: 'Enter their job title',
  location: 'Say where it happened',
  description: 'Describe the injury or illness',
  ...Object.fromEntries(Object.keys(QUESTIONS).map((name) => [name, 'Choose Yes or No'])),
};

function PersonFields({ draft: { values, bindField } }) {
  const today = useSiteDate(values.siteId);
  return (
    <>
      <TextField label="Name" hasNextField autoCapitalize="words" {...bindField('employeeName')} />
      <TextField label="Job title" placeholder="Such as welder" {...bindField('jobTitle')} />
      <SiteField {...bindField('siteId')} />
      <DateField label="Date of injury or onset" maximum={today} {...bindField('injuryDate')} />
      <WrappingTextField
        label="Where it happened"
        hasNextField
        placeholder="Such as north dock"
        {...bindField('location')}
      />
      <TextField
        multiline
        label="Injury or illness"
        hint="The harm, the body part and what caused it. This prints on the log, so name nobody."
        maxLength={LIMITS.sentenceLength}
        {...bindField('description')}
      />
    </>
  );
}

function PrivacyField({ draft: { values, bindField } }) {
  if (hasPrivateFinding(values)) {
    return (
      <Banner
        icon="lock-closed"
        message="This is a privacy case, so the log won’t show the name."
      />
    );
  }
  return (
    <SelectField
      isClearable
      label="Privacy case"
      placeholder="No"
      hint="For these reasons only, the log prints “Privacy case” for the name."
      options={createOptions(PRIVACY_REASON_STYLES)}
      {...bindField('privacyReason')}
    />
  );
}

/** Route parameters: `id` of a case or draft to continue, or `initialValues` for a new one. */
export function InjuryCaseFormScreen({ navigation, route }) {
  const defaultValues = { siteId: useCurrentSite()?.id ?? null, injuryDate: useSiteDate() };
  const form = useForm(REQUIRED_MESSAGES);
  const draft = useRecordDraft('injuryCase', route.params, { ...EMPTY_VALUES, ...defaultValues });
  const { values, bindField, isEditing } = draft;
  const isAnswered = Object.keys(QUESTIONS).every((name) => values[name] !== null);

  async function saveCase() {
    if (!(await form.submit(() => draft.submit(draft.queueRecord)))) return;
    if (isEditing) navigation.goBack();
    else navigation.replace('InjuryCaseDetail', { id: draft.id });
    showToast({ title: 'Case saved' });
  }

  return (
    <Screen
      title={isEditing ? 'Edit case' : 'New case'}
      right={draft.saveLabel}
      form={form}
      footer={<Button title="Save case" onPress={saveCase} />}
    >
      <Text variant="subtitle" role="heading">
        Who was hurt, and how?
      </Text>
      <PersonFields draft={draft} />
      <Divider />
      <Text variant="subtitle" role="heading">
        Does it count?
      </Text>
      {Object.entries(QUESTIONS).map(([name, question]) => (
        <SegmentedControl key={name} options={ANSWER_OPTIONS} {...question} {...bindField(name)} />
      ))}
      <Divider />
      <Text variant="subtitle" role="heading">
        How serious was it?
      </Text>
      <SelectField
        isMultiple
        label="Care given or advised"
        placeholder="None"
        options={TREATMENT_OPTIONS}
        {...bindField('treatments')}
      />
      <FindingFields draft={draft} />
      <AbsenceFields draft={draft} />
      <SevereEventFields draft={draft} />
      <PrivacyField draft={draft} />
      {isAnswered && <ClassificationBanner classification={classifyCase(values)} />}
      <DiscardDraftButton draft={draft} title={isEditing ? 'Discard changes' : undefined} />
    </Screen>
  );
}
