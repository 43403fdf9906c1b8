import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { findAddressProblems, INVITE_VALIDITY_DAYS } from '../../../domain/entities/invite';
import { assertNoProblems } from '../../../domain/errors';
import { EmailField } from '../../components/account/EmailField';
import { Button, Screen, showToast, TextField } from '../../components/common';
import {
  ACCESS_REQUIRED_MESSAGES,
  AccessFields,
  getAccessValues,
} from '../../components/members/AccessFields';
import { DiscardDraftButton } from '../../components/records/DiscardDraftButton';
import { NEW_RECORD_DRAFT_ID, useDraft } from '../../hooks/useDraft';
import { useForm } from '../../hooks/useForm';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useIsOnline } from '../../hooks/useSync';
import { createRecord } from '../../store/slices/recordsSlice';

const EMPTY_VALUES = { email: '', displayName: '', role: 'worker', siteIds: null };

export function InviteFormScreen({ navigation }) {
  const dispatch = useDispatch();
  const { createId } = useServices();
  const isOnline = useIsOnline();
  const members = useRecords('member');
  const invites = useRecords('invite');
  const [inviteId] = useState(createId);
  const form = useForm({ email: 'Enter their e-mail', ...ACCESS_REQUIRED_MESSAGES });
  const draft = useDraft('invite', NEW_RECORD_DRAFT_ID, EMPTY_VALUES);

  function queueInvite(values) {
    const hasSameAddress = ({ email }) => email === values.email.trim().toLowerCase();
    assertNoProblems(
      findAddressProblems(members.find(hasSameAddress), invites.find(hasSameAddress)),
    );
    return dispatch(createRecord('invite', inviteId, { ...values, ...getAccessValues(values) }));
  }

  async function sendInvite() {
    if (!(await form.submit(() => draft.submit(queueInvite)))) return;
    navigation.goBack();
    showToast({ title: isOnline ? 'Invite sent' : 'The invite goes out when you’re back online' });
  }

  return (
    <Screen
      title="Invite someone"
      form={form}
      footer={<Button title="Send invite" onPress={sendInvite} />}
    >
      <EmailField
        label="E-mail"
        placeholder="name@work.com"
        autoComplete="off"
        hasNextField
        hint={`They join by signing in with this address within ${INVITE_VALIDITY_DAYS} days.`}
        {...draft.bindField('email')}
      />
      <TextField
        label="Name"
        placeholder="Optional"
        autoCapitalize="words"
        {...draft.bindField('displayName')}
      />
      <AccessFields formValues={draft} />
      <DiscardDraftButton draft={draft} />
    </Screen>
  );
}
