import { useDispatch } from 'react-redux';
import { EmptyState, Screen } from '../../components/common';
import { signOut } from '../../store/sessionThunks';

export function DeactivatedScreen() {
  const dispatch = useDispatch();
  return (
    <Screen>
      <EmptyState
        icon="person-remove-outline"
        title="Your account was deactivated"
        message="Your organization’s records were removed from this phone. If this is a mistake, ask your admin."
        secondaryAction={{ title: 'Sign out', onPress: () => dispatch(signOut()) }}
      />
    </Screen>
  );
}
