import { useDispatch, useSelector } from 'react-redux';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useHasPermission } from '../../hooks/useMember';
import { useIsSoloOrganization } from '../../hooks/useMembers';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { saveCachedValue, selectCachedValue } from '../../store/slices/cacheSlice';
import { requestPushPermission, selectPushPermission } from '../../store/slices/notificationsSlice';
import { Banner, Button, ButtonRow, Card, IconTile, RowContent, showErrorToast } from '../common';

const DISMISSAL_CACHE_KEY = 'isPushPromptDismissed';

/** Offers notifications once they matter: to a team's supervisors, or after a first assignment. */
export function PushPermissionCard() {
  const dispatch = useDispatch();
  const permission = useSelector(selectPushPermission);
  const isDismissed = useSelector((state) => selectCachedValue(state, DISMISSAL_CACHE_KEY)?.value);
  const isSupervisor = useHasPermission('investigateIncidents');
  const isSolo = useIsSoloOrganization();
  const isLargeText = useIsLargeText();
  const hasNotifications = useRecords('notification').length > 0;
  const isRelevant = !isSolo && (isSupervisor || hasNotifications);
  if (permission !== 'undetermined' || isDismissed || !isRelevant) return null;

  const dismissPrompt = () => dispatch(saveCachedValue(DISMISSAL_CACHE_KEY, true));

  const requestPermission = () =>
    dispatch(requestPushPermission()).then(dismissPrompt, showErrorToast);

  return (
    <Card>
      <RowContent
        left={!isLargeText && <IconTile icon="notifications" tone="info" size={42} />}
        title={isSupervisor ? 'Hear about incidents right away' : 'Know when work is yours'}
        subtitle="Turn on notifications. They never name a person or an injury."
      />
      <ButtonRow>
        <Button isCompact variant="secondary" title="Not now" onPress={dismissPrompt} />
        <Button isCompact title="Turn on" onPress={requestPermission} />
      </ButtonRow>
    </Card>
  );
}

export function PushPermissionBanner() {
  const dispatch = useDispatch();
  const { openSettings } = useServices();
  const permission = useSelector(selectPushPermission);
  const requestPermission = () => dispatch(requestPushPermission()).catch(showErrorToast);
  const action = {
    undetermined: { title: 'Turn on', onPress: requestPermission },
    denied: { title: 'Open Settings', onPress: openSettings },
  }[permission];
  if (!action) return null;
  return (
    <Banner
      icon="notifications-off"
      title="Notifications are off on this phone"
      message="When none of your phones can be notified, you get an e-mail."
      action={action}
    />
  );
}
