import { useDispatch } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { useSiteTimeZone } from '../../hooks/useSiteTime';
import { useIsOnline } from '../../hooks/useSync';
import { deletePasskey } from '../../services/accountApi';
import { addPasskey } from '../../store/accountThunks';
import { formatDate, getSiteDate } from '../../utils/siteTime';
import { Button, SectionHeader, showErrorToast, showToast } from '../common';
import { RemovableList } from './RemovableList';

function describePasskey({ deviceName, createdAt, lastUsedAt }, timeZone) {
  const title = deviceName || 'Passkey';
  const date = formatDate(getSiteDate(lastUsedAt ?? createdAt, timeZone));
  return {
    icon: 'finger-print',
    tone: 'info',
    title,
    subtitle: lastUsedAt ? `Last used ${date}` : `Added ${date}`,
    removal: {
      label: `Remove passkey: ${title}`,
      title: 'Remove this passkey?',
      message: 'It stops working at once. You can still sign in with a code.',
      confirmTitle: 'Remove',
    },
  };
}

export function PasskeyList({ request }) {
  const dispatch = useDispatch();
  const { passkeys } = useServices();
  const isOnline = useIsOnline();
  const timeZone = useSiteTimeZone();
  const isSupported = passkeys.isSupported();

  async function createPasskey() {
    if (!(await dispatch(addPasskey()).catch(showErrorToast))) return;
    await request.refresh();
    showToast({ title: 'Passkey added' });
  }

  return (
    <>
      <SectionHeader title="Passkeys" />
      <RemovableList
        request={request}
        describeItem={(passkey) => describePasskey(passkey, timeZone)}
        deleteItem={deletePasskey}
        removalIcon="trash-outline"
        emptyRow={{
          icon: 'finger-print',
          title: 'No passkeys yet',
          subtitle: isSupported
            ? 'Sign in with your face, fingerprint or screen lock instead of a code.'
            : 'This phone can’t create passkeys.',
        }}
      />
      {isSupported && (
        <Button
          variant="secondary"
          icon="add"
          title="Add a passkey"
          isDisabled={!isOnline}
          onPress={createPasskey}
        />
      )}
    </>
  );
}
