import { useState } from 'react';
import { AppearanceControl } from '../../components/account/AppearanceControl';
import { DeleteAccountLink } from '../../components/account/DeleteAccountLink';
import { DeviceList } from '../../components/account/DeviceList';
import { NameSheet } from '../../components/account/NameSheet';
import { PasskeyList } from '../../components/account/PasskeyList';
import { Banner, Screen, TextLink } from '../../components/common';
import { PersonCard } from '../../components/members/PersonCard';
import { useMember } from '../../hooks/useMember';
import { useCachedRequest } from '../../hooks/useRequest';
import { useIsOnline } from '../../hooks/useSync';
import { getPasskeys, getSessions } from '../../services/accountApi';

export function ProfileScreen() {
  const member = useMember();
  const isOnline = useIsOnline();
  const passkeyRequest = useCachedRequest('passkeys', getPasskeys);
  const sessionRequest = useCachedRequest('sessions', getSessions);
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <Screen
      title="Profile"
      onRefresh={() => Promise.all([passkeyRequest.refresh(), sessionRequest.refresh()])}
    >
      <PersonCard person={member} subtitle={member.email}>
        <TextLink icon="pencil" title="Change name" onPress={() => setIsEditingName(true)} />
      </PersonCard>
      <AppearanceControl />
      {!isOnline && (
        <Banner icon="cloud-offline" message="Changing passkeys or devices needs a connection." />
      )}
      <PasskeyList request={passkeyRequest} />
      <DeviceList request={sessionRequest} />
      <DeleteAccountLink />
      {isEditingName && <NameSheet member={member} onClose={() => setIsEditingName(false)} />}
    </Screen>
  );
}
