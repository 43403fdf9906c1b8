import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { getCategoryKey, getChecklist, getChecklistTemplateId } from '../../../domain/checklists';
import { assertNoProblems } from '../../../domain/errors';
import { LIMITS } from '../../../domain/limits';
import {
  Button,
  ConfirmDialog,
  Screen,
  showToast,
  TextField,
  TextLink,
} from '../../components/common';
import { ChecklistItemFields } from '../../components/equipment/ChecklistItemFields';
import { DiscardDraftButton } from '../../components/records/DiscardDraftButton';
import { useDraft } from '../../hooks/useDraft';
import { useChecklists } from '../../hooks/useEquipment';
import { useForm } from '../../hooks/useForm';
import { useMember } from '../../hooks/useMember';
import { createRecord, deleteRecord, updateRecord } from '../../store/slices/recordsSlice';

const REQUIRED_MESSAGES = { category: 'Name the category', items: 'Add at least one check' };

/** Edits the checklist of the route's `category`, or creates a category if there is none. */
export function ChecklistTemplateFormScreen({ navigation, route }) {
  const category = route.params?.category ?? '';
  const dispatch = useDispatch();
  const { orgId } = useMember();
  const checklists = useChecklists();
  const form = useForm(REQUIRED_MESSAGES);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const templateId = checklists.get(getCategoryKey(category))?.id;
  const draft = useDraft('checklistTemplate', getChecklistTemplateId(orgId, category), {
    category,
    items: category ? getChecklist(checklists, category).items : [''],
  });

  function queueTemplate(values) {
    const items = values.items.filter((label) => label.trim() !== '');
    if (templateId) return dispatch(updateRecord('checklistTemplate', templateId, { items }));
    if (!category && checklists.has(getCategoryKey(values.category))) {
      assertNoProblems([{ path: 'category', code: 'category_exists' }]);
    }
    const id = getChecklistTemplateId(orgId, values.category);
    return dispatch(createRecord('checklistTemplate', id, { ...values, items }));
  }

  async function submitChange(queueChange, toastTitle) {
    setIsConfirmingReset(false);
    if (!(await form.submit(() => draft.submit(queueChange)))) return;
    navigation.goBack();
    showToast({ title: toastTitle });
  }

  const queueDeletion = () => dispatch(deleteRecord('checklistTemplate', templateId));

  return (
    <Screen
      title={category ? `${category} checklist` : 'New checklist'}
      right={draft.saveLabel}
      form={form}
      footer={
        <Button
          title="Save checklist"
          onPress={() => submitChange(queueTemplate, 'Checklist saved')}
        />
      }
    >
      {!category && (
        <TextField
          label="Category"
          placeholder="Such as Trench box"
          maxLength={LIMITS.nameLength}
          {...draft.bindField('category')}
        />
      )}
      <ChecklistItemFields {...draft.bindField('items')} />
      <DiscardDraftButton draft={draft} title="Discard changes" />
      {templateId && (
        <TextLink
          align="center"
          tone="danger"
          title="Remove custom checklist"
          onPress={() => setIsConfirmingReset(true)}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirmingReset}
        isDestructive
        title="Remove this checklist?"
        message="The category goes back to its starter checklist, or to the general one."
        confirmTitle="Remove"
        onConfirm={() => submitChange(queueDeletion, 'Checklist removed')}
        onCancel={() => setIsConfirmingReset(false)}
      />
    </Screen>
  );
}
