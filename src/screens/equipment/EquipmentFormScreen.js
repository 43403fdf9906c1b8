import { getTagKey } from '../../../domain/equipment';
import { assertNoProblems } from '../../../domain/errors';
import { LIMITS } from '../../../domain/limits';
import { GENERAL_CATEGORY } from '../../../domain/starterChecklists';
import {
  Button,
  DateField,
  Screen,
  showToast,
  StepperField,
  WrappingTextField,
} from '../../components/common';
import { CategoryField } from '../../components/equipment/CategoryField';
import { TagField } from '../../components/equipment/TagField';
import { SiteField } from '../../components/pickers/SiteField';
import { DiscardDraftButton } from '../../components/records/DiscardDraftButton';
import { useForm } from '../../hooks/useForm';
import { useRecordDraft } from '../../hooks/useRecordDraft';
import { useRecords } from '../../hooks/useRecords';
import { useCurrentSite } from '../../hooks/useSites';
import { useSiteDate, useSiteTimeZone } from '../../hooks/useSiteTime';
import { getSiteDate, getSiteDayStart } from '../../utils/siteTime';

const EMPTY_VALUES = {
  name: '',
  tagCode: '',
  siteId: null,
  location: '',
  category: GENERAL_CATEGORY,
  inspectionIntervalDays: 30,
  lastInspectedAt: null,
};

const REQUIRED_MESSAGES = {
  name: 'Enter a name',
  tagCode: 'Enter or scan its tag',
  siteId: 'Choose a site',
};

/** Route parameters: `id` of an item or draft to continue, or `initialValues` for a new one. */
export function EquipmentFormScreen({ navigation, route }) {
  const allItems = useRecords('equipment');
  const currentSite = useCurrentSite();
  const form = useForm(REQUIRED_MESSAGES);
  const draft = useRecordDraft('equipment', route.params, {
    ...EMPTY_VALUES,
    siteId: currentSite?.id ?? null,
  });
  const { values, bindField, isEditing } = draft;
  const timeZone = useSiteTimeZone(values.siteId);
  const today = useSiteDate(values.siteId);

  function queueItem(itemValues) {
    const tagKey = getTagKey(itemValues.tagCode);
    const holder = allItems.find((other) => other.tagKey === tagKey && other.id !== draft.id);
    if (holder) {
      assertNoProblems([{ path: 'tagCode', code: 'tag_in_use', holderName: holder.name }]);
    }
    return draft.queueRecord(itemValues);
  }

  async function saveItem() {
    if (!(await form.submit(() => draft.submit(queueItem)))) return;
    if (isEditing) navigation.goBack();
    else navigation.replace('EquipmentDetail', { id: draft.id });
    showToast({ title: 'Equipment saved' });
  }

  return (
    <Screen
      title={isEditing ? 'Edit equipment' : 'New equipment'}
      right={draft.saveLabel}
      form={form}
      footer={<Button title={isEditing ? 'Save changes' : 'Save equipment'} onPress={saveItem} />}
    >
      <WrappingTextField
        label="Name"
        hasNextField
        placeholder="Such as Forklift 2"
        maxLength={LIMITS.nameLength}
        {...bindField('name')}
      />
      <TagField {...bindField('tagCode')} />
      <CategoryField {...bindField('category')} />
      <SiteField {...bindField('siteId')} />
      <WrappingTextField
        label="Location on site"
        placeholder="Optional, like Bay 2"
        maxLength={LIMITS.nameLength}
        {...bindField('location')}
      />
      <StepperField
        label="Days between inspections"
        min={1}
        max={LIMITS.inspectionIntervalDays}
        {...bindField('inspectionIntervalDays')}
      />
      <DateField
        isClearable
        name="lastInspectedAt"
        label="Last inspected"
        placeholder="Never"
        maximum={today}
        value={values.lastInspectedAt && getSiteDate(values.lastInspectedAt, timeZone)}
        onChange={(date) =>
          draft.setValues({ lastInspectedAt: date && getSiteDayStart(date, timeZone) })
        }
      />
      <DiscardDraftButton draft={draft} title={isEditing ? 'Discard changes' : undefined} />
    </Screen>
  );
}
