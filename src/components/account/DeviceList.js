import { useSiteTimeZone } from '../../hooks/useSiteTime';
import { deleteSession } from '../../services/accountApi';
import { formatDate, getSiteDate } from '../../utils/siteTime';
import { SectionHeader } from '../common';
import { RemovableList } from './RemovableList';

function describeDevice({ deviceName, createdAt, isCurrent }, timeZone) {
  const title = deviceName || 'Unknown device';
  const row = {
    icon: 'phone-portrait-outline',
    title,
    subtitle: `Since ${formatDate(getSiteDate(createdAt, timeZone))}`,
  };
  if (isCurrent) return { ...row, tone: 'info', subtitle: 'This phone' };
  return {
    ...row,
    removal: {
      label: `Sign out ${title}`,
      title: `Sign out ${title}?`,
      message: 'It is signed out the next time it connects, and keeps its unsent work.',
      confirmTitle: 'Sign it out',
    },
  };
}

export function DeviceList({ request }) {
  const timeZone = useSiteTimeZone();
  return (
    <>
      <SectionHeader title="Signed-in devices" />
      <RemovableList
        request={request}
        describeItem={(session) => describeDevice(session, timeZone)}
        deleteItem={deleteSession}
        removalIcon="log-out-outline"
      />
    </>
  );
}
