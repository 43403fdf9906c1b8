import { useDispatch } from 'react-redux';
import { isLastAdmin } from '../../../domain/entities/member';
import {
  Banner,
  Button,
  ListGroup,
  ListRow,
  Screen,
  SectionHeader,
  showErrorToast,
  showToast,
  UnsavedChangesGuard,
} from '../../components/common';
import { AccessFields } from '../../components/members/AccessFields';
import { AccessSummary } from '../../components/members/AccessSummary';
import { HandoverBanner } from '../../components/members/HandoverBanner';
import { PersonCard } from '../../components/members/PersonCard';
import { useAccessForm } from '../../components/members/useAccessForm';
import { MissingRecordScreen } from '../../components/records/MissingRecordScreen';
import { useMember } from '../../hooks/useMember';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { updateRecord } from '../../store/slices/recordsSlice';

function ActiveMember({ member, navigation }) {
  const viewer = useMember();
  const members = useRecords('member');
  const { form, formValues, hasChanges, isSteppingDown, saveAccess } = useAccessForm(
    'member',
    member,
  );

  return (
    <Screen
      title="Member"
      form={form}
      footer={hasChanges && <Button title="Save changes" onPress={saveAccess} />}
    >
      <PersonCard person={member} subtitle={member.email} />
      {isLastAdmin(member, members) ? (
        <>
          {' '}
          <Banner
            icon="shield-checkmark"
            title="You’re the only admin"
            message="Make someone else an admin before you change your role or leave."
          />
          <AccessSummary member={member} />
        </>
      ) : (
        <AccessFields formValues={formValues} />
      )}
      {isSteppingDown && (
        <Banner
          tone="warning"
          title="You’ll no longer be an admin"
          message="Only another admin can change your role back."
        />
      )}
      {hasChanges && (
        <HandoverBanner
          changedMember={{ ...member, ...formValues.values }}
          isViewer={member.id === viewer.id}
        />
      )}
      {member.id !== viewer.id && !hasChanges && (
        <>
          <SectionHeader title="Leaving" />
          <ListGroup>
            <ListRow
              icon="person-remove"
              tone="danger"
              label="Deactivate member"
              title="Deactivate member"
              subtitle="Signs them out and hands over their open work"
              onPress={() => navigation.navigate('MemberDeactivation', { id: member.id })}
            />
          </ListGroup>
        </>
      )}
      <UnsavedChangesGuard hasChanges={hasChanges} form={form} />
    </Screen>
  );
}

function FormerMember({ member, navigation }) {
  const dispatch = useDispatch();
  const hasAccount = member.userId !== null;

  const reactivateMember = () =>
    dispatch(updateRecord('member', member.id, { active: true })).then(
      () => showToast({ title: `${member.displayName} can sign in again` }),
      showErrorToast,
    );

  return (
    <Screen
      title="Member"
      footer={
        hasAccount ? (
          <Button title="Reactivate" onPress={reactivateMember} />
        ) : (
          <Button title="Send a new invite" onPress={() => navigation.replace('InviteForm')} />
        )
      }
    >
      <PersonCard person={member} subtitle={hasAccount && member.email} />
      <Banner
        tone="neutral"
        icon="person-remove"
        title={hasAccount ? 'Deactivated' : 'Account deleted'}
        message={`Their name stays on the records they submitted. ${
          hasAccount
            ? 'Reactivating gives them the same role and sites again.'
            : 'They need a new invite to come back.'
        }`}
      />
      {hasAccount && <AccessSummary member={member} />}
    </Screen>
  );
}

export function MemberDetailScreen({ navigation, route }) {
  const member = useRecord('member', route.params.id);
  if (!member) return <MissingRecordScreen title="Member" noun="member" />;
  if (!member.active) return <FormerMember member={member} navigation={navigation} />;
  return <ActiveMember member={member} navigation={navigation} />;
}
