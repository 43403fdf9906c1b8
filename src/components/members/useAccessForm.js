import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useForm } from '../../hooks/useForm';
import { useFormValues } from '../../hooks/useFormValues';
import { useMember } from '../../hooks/useMember';
import { updateRecord } from '../../store/slices/recordsSlice';
import { showToast } from '../common';
import { ACCESS_REQUIRED_MESSAGES, getAccessValues } from './AccessFields';

/** Edits the role and sites of `record`, a member or an invite. */
export function useAccessForm(entity, record) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const viewer = useMember();
  const form = useForm(ACCESS_REQUIRED_MESSAGES);
  const [initialValues] = useState({ role: record.role, siteIds: record.siteIds });
  const formValues = useFormValues(initialValues);
  const isSteppingDown = record.id === viewer.id && formValues.values.role !== 'admin';

  async function saveAccess() {
    const values = getAccessValues(formValues.values);
    const queueUpdate = () => dispatch(updateRecord(entity, record.id, values, { initialValues }));
    if (!(await form.submit(queueUpdate))) return;
    // The members list is closed to a former admin.
    if (isSteppingDown) navigation.popToTop();
    else navigation.goBack();
    showToast({ title: 'Changes saved' });
  }

  return { form, formValues, hasChanges: formValues.hasChanges, isSteppingDown, saveAccess };
}
