import { useDispatch } from 'react-redux';
import { LIMITS } from '../../../domain/limits';
import {
  Button,
  Card,
  CheckboxRow,
  ListGroup,
  ProgressBar,
  Screen,
  showToast,
  Text,
  TextField,
} from '../../components/common';
import { DiscardDraftButton } from '../../components/records/DiscardDraftButton';
import { useDraft } from '../../hooks/useDraft';
import { useForm } from '../../hooks/useForm';
import { createRecord } from '../../store/slices/recordsSlice';

/** Route parameters: the `id` of a draft to continue, or `initialValues` from its task. */
export function ChecklistFormScreen({ navigation, route }) {
  const { id, initialValues } = route.params;
  const dispatch = useDispatch();
  const form = useForm();
  const draft = useDraft('checklist', id, { note: '', ...initialValues });
  const { title, items } = draft.values;
  const checkedCount = items.filter((item) => item.checked).length;

  const setChecked = (checkedIndex, checked) =>
    draft.setValues((values) => ({
      items: values.items.map((item, index) =>
        index === checkedIndex ? { ...item, checked } : item,
      ),
    }));

  async function submitChecklist() {
    const queueChecklist = (values) => dispatch(createRecord('checklist', draft.id, values));
    if (!(await form.submit(() => draft.submit(queueChecklist)))) return;
    navigation.goBack();
    showToast({ title: 'Checklist submitted' });
  }

  return (
    <Screen
      title="Checklist"
      right={draft.saveLabel}
      form={form}
      footer={<Button title="Submit checklist" onPress={submitChecklist} />}
    >
      <Card>
        <Text variant="subtitle" role="heading">
          {title}
        </Text>
        <ProgressBar label="Items checked" tone="success" value={checkedCount / items.length} />
        <Text variant="secondary">{`${checkedCount} of ${items.length} checked`}</Text>
      </Card>
      <ListGroup>
        {items.map((item, index) => (
          <CheckboxRow
            key={index}
            isTrailing
            tone="success"
            title={item.label}
            isChecked={item.checked}
            onChange={(checked) => setChecked(index, checked)}
          />
        ))}
      </ListGroup>
      <TextField
        multiline
        label="Note"
        placeholder="Anything missing, or that you couldn’t do?"
        maxLength={LIMITS.paragraphLength}
        {...draft.bindField('note')}
      />
      <DiscardDraftButton draft={draft} />
    </Screen>
  );
}
