import { useNavigation } from '@react-navigation/native';
import { useIsSoloOrganization } from '../../hooks/useMembers';
import { useUnsentCreation } from '../../hooks/useUnsentCreation';
import { isFailed } from '../../sync/outbox';
import { Banner } from '../common';

/** Says whether the report's text has reached the server, whatever the state of its photos. */
export function DeliveryBanner({ incidentId, isJustReported }) {
  const navigation = useNavigation();
  const isSolo = useIsSoloOrganization();
  const unsentCreation = useUnsentCreation(incidentId);

  if (!unsentCreation) {
    if (!isJustReported) return null;
    const message = isSolo ? undefined : 'The site’s supervisors are being notified.';
    return <Banner tone="success" title="Report sent" message={message} />;
  }

  const hasFailed = isFailed(unsentCreation);
  return (
    <Banner
      tone={hasFailed ? 'danger' : 'warning'}
      icon="cloud-offline"
      title={isSolo ? 'Not sent yet' : 'Not sent yet. Tell your supervisor.'}
      message={
        hasFailed
          ? 'The server refused it. Tap to see why.'
          : 'It’s saved on this phone and goes out as soon as there is signal.'
      }
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
