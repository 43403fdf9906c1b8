import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { INVITE_VALIDITY_DAYS, isInviteExpired } from '../../../domain/entities/invite';
import {
  Banner,
  Button,
  ConfirmDialog,
  ListGroup,
  ListRow,
  Screen,
  SectionHeader,
  showErrorToast,
  showToast,
  UnsavedChangesGuard,
} from '../../components/common';
import { AccessFields } from '../../components/members/AccessFields';
import { InviteBadge } from '../../components/members/InviteBadge';
import { PersonCard } from '../../components/members/PersonCard';
import { useAccessForm } from '../../components/members/useAccessForm';
import { MissingRecordScreen } from '../../components/records/MissingRecordScreen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useSiteTimeZone } from '../../hooks/useSiteTime';
import { useIsOnline } from '../../hooks/useSync';
import { deleteRecord, updateRecord } from '../../store/slices/recordsSlice';
import { formatDate, getSiteDate } from '../../utils/siteTime';

function InviteDetail({ invite, navigation }) {
  const dispatch = useDispatch();
  const { clock } = useServices();
  const isOnline = useIsOnline();
  const timeZone = useSiteTimeZone();
  const { form, formValues, hasChanges, saveAccess } = useAccessForm('invite', invite);
  const [isRevoking, setIsRevoking] = useState(false);
  const isExpired = isInviteExpired(invite, clock.now().toISOString());
  const expiryDate = formatDate(getSiteDate(invite.expiresAt, timeZone));

  const [resendInvite] = useAsyncAction(async () => {
    const values = { resentAt: clock.now().toISOString() };
    const title = isOnline ? 'Invite sent again' : 'The invite goes out when you’re back online';
    await dispatch(updateRecord('invite', invite.id, values)).then(
      () => showToast({ title }),
      showErrorToast,
    );
  });

  async function revokeInvite() {
    if (!(await form.submit(() => dispatch(deleteRecord('invite', invite.id))))) return;
    navigation.goBack();
    showToast({ title: 'Invite revoked' });
  }

  function renderFooter() {
    if (hasChanges) return <Button title="Save changes" onPress={saveAccess} />;
    return isExpired && <Button icon="paper-plane" title="Resend invite" onPress={resendInvite} />;
  }

  return (
    <Screen title="Invite" form={form} footer={renderFooter()}>
      <PersonCard person={invite} subtitle={invite.displayName && invite.email}>
        <InviteBadge invite={invite} />
      </PersonCard>
      {isExpired && (
        <Banner
          tone="warning"
          icon="time"
          title={`Expired on ${expiryDate}`}
          message={`Resend it to give them another ${INVITE_VALIDITY_DAYS} days to join.`}
        />
      )}
      <AccessFields formValues={formValues} />
      <SectionHeader title={isExpired ? 'No longer needed' : `Valid until ${expiryDate}`} />
      <ListGroup>
        {!isExpired && (
          <ListRow
            icon="paper-plane"
            tone="info"
            label="Resend invite"
            title="Resend invite"
            subtitle={`Sends the e-mail again, valid for ${INVITE_VALIDITY_DAYS} days`}
            hasChevron={false}
            onPress={resendInvite}
          />
        )}
        <ListRow
          icon="close-circle"
          tone="danger"
          title="Revoke invite"
          hasChevron={false}
          onPress={() => setIsRevoking(true)}
        />
      </ListGroup>
      <ConfirmDialog
        isVisible={isRevoking}
        isDestructive
        title="Revoke this invite?"
        message={`${invite.email} won’t be able to join unless you invite them again.`}
        confirmTitle="Revoke"
        onConfirm={revokeInvite}
        onCancel={() => setIsRevoking(false)}
      />
      <UnsavedChangesGuard hasChanges={hasChanges} form={form} />
    </Screen>
  );
}

export function InviteDetailScreen({ navigation, route }) {
  const invite = useRecord('invite', route.params.id);
  if (!invite) return <MissingRecordScreen title="Invite" noun="invite" />;
  return <InviteDetail invite={invite} navigation={navigation} />;
}
