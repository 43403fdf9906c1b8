import { LIMITS } from '../../../domain/limits';
import {
  Button,
  DateField,
  Divider,
  Screen,
  showToast,
  Text,
  TextField,
  WrappingTextField,
} from '../../components/common';
import { PhotoField } from '../../components/photos/PhotoField';
import { MemberField } from '../../components/pickers/MemberField';
import { SiteField } from '../../components/pickers/SiteField';
import { DiscardDraftButton } from '../../components/records/DiscardDraftButton';
import { RatingPicker } from '../../components/risk/RatingPicker';
import { useForm } from '../../hooks/useForm';
import { useHasPermission, useMember } from '../../hooks/useMember';
import { useIsSoloOrganization } from '../../hooks/useMembers';
import { useRecordDraft } from '../../hooks/useRecordDraft';
import { useCurrentSite } from '../../hooks/useSites';

const EMPTY_VALUES = {
  title: '',
  siteId: null,
  likelihood: null,
  severity: null,
  ownerId: null,
  dueDate: null,
  controlPlan: '',
  photoKeys: [],
};

const REQUIRED_MESSAGES = {
  title: 'Say what the hazard is',
  siteId: 'Choose a site',
  likelihood: 'Choose how likely it is',
  severity: 'Choose how bad it could be',
};

/** Route parameters: `id` of a hazard or draft to continue, or `initialValues` for a new one. */
export function HazardFormScreen({ navigation, route }) {
  const member = useMember();
  const currentSite = useCurrentSite();
  const isSolo = useIsSoloOrganization();
  const canManage = useHasPermission('manageHazards');
  const form = useForm(REQUIRED_MESSAGES);
  const defaultValues = { siteId: currentSite?.id ?? null, ownerId: isSolo ? member.id : null };
  const draft = useRecordDraft('hazard', route.params, { ...EMPTY_VALUES, ...defaultValues });
  const { values, bindField, isEditing } = draft;
  const isAssignmentLocked = isEditing && !canManage;

  async function saveHazard() {
    if (!(await form.submit(() => draft.submit(draft.queueRecord)))) return;
    if (isEditing) navigation.goBack();
    else navigation.replace('HazardDetail', { id: draft.id });
    showToast({ title: 'Hazard saved' });
  }

  return (
    <Screen
      title={isEditing ? 'Edit hazard' : 'New hazard'}
      right={draft.saveLabel}
      form={form}
      footer={<Button title={isEditing ? 'Save changes' : 'Save hazard'} onPress={saveHazard} />}
    >
      <WrappingTextField
        label="Title"
        placeholder="What and where?"
        maxLength={LIMITS.titleLength}
        {...bindField('title')}
      />
      <SiteField isDisabled={isAssignmentLocked} {...bindField('siteId')} />
      <RatingPicker
        likelihood={values.likelihood}
        severity={values.severity}
        onChange={draft.setValues}
      />
      <Divider />
      {!isEditing && <Text variant="secondary">The rest is optional and can be added later.</Text>}
      <PhotoField draft={draft} />
      {!isSolo && (
        <MemberField
          label="Owner"
          isClearable
          isDisabled={isAssignmentLocked}
          siteId={values.siteId}
          {...bindField('ownerId')}
        />
      )}
      <DateField label="Due date" isClearable {...bindField('dueDate')} />
      <TextField
        label="Control plan"
        placeholder="How will it be removed or made safe?"
        multiline
        maxLength={LIMITS.paragraphLength}
        {...bindField('controlPlan')}
      />
      <DiscardDraftButton draft={draft} title={isEditing ? 'Discard changes' : undefined} />
    </Screen>
  );
}
