import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { getChecklist } from '../../../domain/checklists';
import { findAnswerProblems, getInspectionResult } from '../../../domain/entities/inspection';
import { assertNoProblems } from '../../../domain/errors';
import { LIMITS } from '../../../domain/limits';
import { useDraft } from '../../hooks/useDraft';
import { useChecklists } from '../../hooks/useEquipment';
import { useForm } from '../../hooks/useForm';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { createRecord } from '../../store/slices/recordsSlice';
import {
  Banner,
  Button,
  ProgressBar,
  Row,
  Screen,
  SegmentedControl,
  showToast,
  Stack,
  Text,
  TextField,
} from '../common';
import { PhotoField } from '../photos/PhotoField';
import { DiscardDraftButton } from '../records/DiscardDraftButton';
import { ChecklistItemCard } from './ChecklistItemCard';

const KIND_OPTIONS = [
  { value: 'periodic', label: 'Periodic' },
  { value: 'pre_use', label: 'Pre-use' },
];

const KIND_HINTS = {
  periodic: 'Sets the date of the next inspection.',
  pre_use: 'Recorded, but the next inspection keeps its date.',
};

const RESULT_TOASTS = {
  pass: { title: 'Inspection passed' },
  fail: {
    tone: 'warning',
    title: 'Inspection failed',
    message: 'Do not use this item. A hazard is open for it.',
  },
};

const createEmptyValues = (equipment, checklist) => ({
  // Names the draft in "Your drafts". It is not a field of the record.
  equipmentName: equipment.name,
  kind: 'periodic',
  items: checklist.items.map((label) => ({ label, result: null, note: '' })),
  note: '',
  photoKeys: [],
});

export function InspectionForm({ equipment, draftId, initialValues }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const checklist = getChecklist(useChecklists(), equipment.category);
  const form = useForm();
  const draft = useDraft('inspection', draftId, {
    ...createEmptyValues(equipment, checklist),
    ...initialValues,
  });
  const photoPicker = usePhotoPicker(draft);
  const { items, kind, photoKeys } = draft.values;
  const answeredCount = items.filter((item) => item.result).length;
  const result = getInspectionResult(items);

  const changeItem = (changedIndex, changes) =>
    draft.setValues((values) => ({
      items: values.items.map((item, index) =>
        index === changedIndex ? { ...item, ...changes } : item,
      ),
    }));

  function queueInspection(values) {
    assertNoProblems(findAnswerProblems(values.items));
    // Other phones must learn of a failure without waiting for a slow upload.
    const options = { sendsPhotosSeparately: result === 'fail' };
    return dispatch(createRecord('inspection', draft.id, values, options));
  }

  async function submitInspection() {
    if (!(await form.submit(() => draft.submit(queueInspection)))) return;
    navigation.goBack();
    showToast(RESULT_TOASTS[result]);
  }

  return (
    <Screen
      title={`Inspect ${equipment.name}`}
      right={draft.saveState === 'failed' ? draft.saveLabel : undefined}
      subheader={
        <Row gap="md">
          <Stack flex>
            <ProgressBar value={answeredCount / items.length} label="Checks answered" />
          </Stack>
          <Text variant="secondary">{`${answeredCount} of ${items.length}`}</Text>
        </Row>
      }
      form={form}
      footer={
        <>
          {result === 'fail' && (
            <Banner tone="danger" message="A fail takes this item out of service" />
          )}
          <Button title="Submit inspection" onPress={submitInspection} />
        </>
      }
    >
      <SegmentedControl
        isLabelHidden
        label="Kind of inspection"
        options={KIND_OPTIONS}
        hint={KIND_HINTS[kind]}
        {...draft.bindField('kind')}
      />
      {items.map((item, index) => (
        <ChecklistItemCard
          key={index}
          name={`items.${index}`}
          item={item}
          photoPicker={photoPicker}
          photoCount={photoKeys.length}
          onChange={(changes) => changeItem(index, changes)}
        />
      ))}
      <TextField
        multiline
        label="Notes"
        placeholder="Anything else the next person should know"
        maxLength={LIMITS.paragraphLength}
        {...draft.bindField('note')}
      />
      <PhotoField draft={draft} picker={photoPicker} />
      <DiscardDraftButton draft={draft} />
    </Screen>
  );
}
