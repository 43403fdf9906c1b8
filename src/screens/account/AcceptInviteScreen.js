import { useDispatch } from 'react-redux';
import { ACCEPT_INVITE_FIELDS } from '../../../domain/onboarding';
import { parseValidFields } from '../../../domain/parseFields';
import { DisplayNameField } from '../../components/account/DisplayNameField';
import { Button, ListGroup, ListRow, Screen, UnsavedChangesGuard } from '../../components/common';
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from '../../config/roles';
import { useForm } from '../../hooks/useForm';
import { useFormValues } from '../../hooks/useFormValues';
import { acceptInvite } from '../../store/sessionThunks';

export function AcceptInviteScreen({ route }) {
  const { invite } = route.params;
  const dispatch = useDispatch();
  const form = useForm({ displayName: 'Enter your name' });
  const { values, hasChanges, bindField } = useFormValues({
    inviteId: invite.id,
    displayName: invite.displayName,
  });

  const submitAcceptance = () =>
    form.submit(() => dispatch(acceptInvite(parseValidFields(ACCEPT_INVITE_FIELDS, values))));

  return (
    <Screen
      title="Your invite"
      form={form}
      footer={<Button title="Accept invite" onPress={submitAcceptance} />}
    >
      <ListGroup>
        <ListRow
          icon="business"
          tone="info"
          title={invite.organizationName}
          subtitle={`Invited by ${invite.inviterName}`}
        />
        <ListRow
          icon="person"
          title={ROLE_LABELS[invite.role]}
          subtitle={ROLE_DESCRIPTIONS[invite.role]}
        />
      </ListGroup>
      <DisplayNameField {...bindField('displayName')} onSubmitEditing={submitAcceptance} />
      <UnsavedChangesGuard hasChanges={hasChanges} form={form} />
    </Screen>
  );
}
