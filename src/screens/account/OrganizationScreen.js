import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { IndustryField } from '../../components/account/IndustryField';
import { Button, Screen, showToast, TextField, UnsavedChangesGuard } from '../../components/common';
import { useForm } from '../../hooks/useForm';
import { useFormValues } from '../../hooks/useFormValues';
import { useOrganization } from '../../hooks/useMember';
import { updateRecord } from '../../store/slices/recordsSlice';

export function OrganizationScreen({ navigation }) {
  const dispatch = useDispatch();
  const { id, name, industry } = useOrganization();
  const form = useForm({ name: 'Enter the organization’s name' });
  const [initialValues] = useState({ name, industry });
  const { values, hasChanges, bindField } = useFormValues(initialValues);

  async function saveOrganization() {
    const queueUpdate = () => dispatch(updateRecord('organization', id, values, { initialValues }));
    if (!(await form.submit(queueUpdate))) return;
    navigation.goBack();
    showToast({ title: 'Organization saved' });
  }

  return (
    <Screen
      title="Organization"
      form={form}
      footer={<Button title="Save changes" onPress={saveOrganization} />}
    >
      <TextField label="Organization name" autoCapitalize="words" {...bindField('name')} />
      <IndustryField {...bindField('industry')} />
      <UnsavedChangesGuard hasChanges={hasChanges} form={form} />
    </Screen>
  );
}
