import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { DeleteAccountLink } from '../../components/account/DeleteAccountLink';
import { WelcomeHeader } from '../../components/account/WelcomeHeader';
import {
  Banner,
  ListGroup,
  ListRow,
  Screen,
  SectionHeader,
  showErrorToast,
  showToast,
  TextLink,
} from '../../components/common';
import { getErrorMessage } from '../../config/messages';
import { ROLE_LABELS } from '../../config/roles';
import { refreshSession, signOut } from '../../store/sessionThunks';
import { selectSession } from '../../store/slices/sessionSlice';

/** The first screen of someone who is signed in but belongs to no organization. */
export function WelcomeScreen({ navigation }) {
  const dispatch = useDispatch();
  const store = useStore();
  const { email, invites } = useSelector(selectSession);
  const [error, setError] = useState(null);

  const refreshInvites = useCallback(
    () => dispatch(refreshSession()).then(() => setError(null), setError),
    [dispatch],
  );
  useEffect(() => navigation.addListener('focus', refreshInvites), [navigation, refreshInvites]);

  async function checkAgain() {
    try {
      await dispatch(refreshSession());
    } catch (refreshError) {
      showErrorToast(refreshError);
      return;
    }
    setError(null);
    const session = selectSession(store.getState());
    if (session.status === 'needsOrganization' && session.invites.length === 0) {
      showToast({ tone: 'info', title: 'Still no invite' });
    }
  }

  return (
    <Screen onRefresh={refreshInvites}>
      <WelcomeHeader title="Welcome" message={`You’re signed in as ${email}`} />
      <SectionHeader title="Join your team" />
      {invites.length > 0 ? (
        <ListGroup>
          {invites.map((invite) => (
            <ListRow
              key={invite.id}
              icon="mail-open"
              tone="info"
              label={`Join ${invite.organizationName}`}
              title={invite.organizationName}
              subtitle={`${ROLE_LABELS[invite.role]} · Invited by ${invite.inviterName}`}
              onPress={() => navigation.navigate('AcceptInvite', { invite })}
            />
          ))}
        </ListGroup>
      ) : (
        <Banner
          tone={error ? 'warning' : 'info'}
          title={error ? 'Couldn’t check for invites' : 'No invite for this address'}
          message={
            error
              ? getErrorMessage(error)
              : 'If your company already uses Midrail, ask your admin to invite you.'
          }
          action={{ title: 'Check again', onPress: checkAgain }}
        />
      )}
      <SectionHeader title="Or start your own" />
      <ListGroup>
        <ListRow
          icon="business"
          label="Create an organization"
          title="Create an organization"
          subtitle="For a company, a crew or just you"
          onPress={() => navigation.navigate('CreateOrganization')}
        />
      </ListGroup>
      <TextLink
        align="center"
        title="Sign out"
        onPress={() => dispatch(signOut()).catch(showErrorToast)}
      />
      <DeleteAccountLink />
    </Screen>
  );
}
