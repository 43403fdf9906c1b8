import { LIMITS } from '../../../domain/limits';
import {
  Button,
  ChipField,
  Screen,
  SegmentedControl,
  showToast,
  TextField,
} from '../../components/common';
import { LocationField } from '../../components/location/LocationField';
import { PhotoField } from '../../components/photos/PhotoField';
import { SiteField } from '../../components/pickers/SiteField';
import { DiscardDraftButton } from '../../components/records/DiscardDraftButton';
import { OBSERVATION_CATEGORY_STYLES, OBSERVATION_KIND_STYLES } from '../../config/observations';
import { useForm } from '../../hooks/useForm';
import { useRecordDraft } from '../../hooks/useRecordDraft';
import { useCurrentSite } from '../../hooks/useSites';
import { createOptions } from '../../utils/createOptions';

const KIND_OPTIONS = createOptions(OBSERVATION_KIND_STYLES);
const CATEGORY_OPTIONS = createOptions(OBSERVATION_CATEGORY_STYLES);

const EMPTY_VALUES = { kind: null, category: null, note: '', photoKeys: [], lat: null, lng: null };

const REQUIRED_MESSAGES = {
  kind: 'Choose safe or at-risk',
  category: 'Choose a category',
  siteId: 'Choose a site',
};

/** Route parameters: `id` of a draft or a failed observation, or `initialValues` for a new one. */
export function ObservationFormScreen({ navigation, route }) {
  const siteId = useCurrentSite()?.id ?? null;
  const form = useForm(REQUIRED_MESSAGES);
  const draft = useRecordDraft('observation', route.params, { ...EMPTY_VALUES, siteId });
  const { values, bindField, isEditing } = draft;

  async function saveObservation() {
    if (!(await form.submit(() => draft.submit(draft.queueRecord)))) return;
    // The detail of an at-risk observation offers to track it as a hazard.
    if (values.kind === 'at_risk' && !isEditing) {
      navigation.replace('ObservationDetail', { id: draft.id });
    } else {
      navigation.goBack();
    }
    showToast({ title: 'Observation saved' });
  }

  return (
    <Screen
      title={isEditing ? 'Edit observation' : 'New observation'}
      right={draft.saveLabel}
      form={form}
      footer={<Button title="Save observation" onPress={saveObservation} />}
    >
      <SegmentedControl label="What did you see?" options={KIND_OPTIONS} {...bindField('kind')} />
      <ChipField label="Category" options={CATEGORY_OPTIONS} {...bindField('category')} />
      <TextField
        label="Note"
        placeholder="What was happening, and where?"
        multiline
        maxLength={LIMITS.paragraphLength}
        {...bindField('note')}
      />
      <PhotoField draft={draft} />
      <SiteField {...bindField('siteId')} />
      <LocationField value={values} onChange={draft.setValues} />
      <DiscardDraftButton draft={draft} title={isEditing ? 'Discard changes' : undefined} />
    </Screen>
  );
}
