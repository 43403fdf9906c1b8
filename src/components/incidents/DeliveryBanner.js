import { useNavigation } from '@react-navigation/native';
import { getErrorMessage } from '../../config/messages';
import { useIsSoloOrganization } from '../../hooks/useMembers';
import { useUnsentCreation } from '../../hooks/useUnsentCreation';
import { isFailed } from '../../sync/outbox';
import { Banner } from '../common';
import { RefusalBanner } from '../records/RefusalBanner';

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

  if (isFailed(unsentCreation)) {
    const title = isSolo ? 'Failed to send' : 'Failed to send. Tell your supervisor.';
    return <RefusalBanner title={title} item={unsentCreation} />;
  }

  const { lastError } = unsentCreation;
  return (
    <Banner
      tone="warning"
      icon={lastError ? 'refresh' : 'cloud-offline'}
      title={isSolo ? 'Not sent yet' : 'Not sent yet. Tell your supervisor.'}
      message={
        lastError
          ? `Trying again. ${getErrorMessage(lastError)}`
          : 'It’s saved on this phone and goes out when you have signal.'
      }
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
