import { useGetMemberName, useIsSoloOrganization } from '../../hooks/useMembers';
import { useSiteDate, useSiteTimeZone } from '../../hooks/useSites';
import { joinDetails } from '../../utils/joinDetails';
import { formatRelativeTime } from '../../utils/siteTime';
import { Card, Timeline } from '../common';
import { listHazardEvents } from './listHazardEvents';

export function HazardHistory({ hazard }) {
  const getMemberName = useGetMemberName();
  const isSolo = useIsSoloOrganization();
  const timeZone = useSiteTimeZone(hazard.siteId);
  const today = useSiteDate(hazard.siteId);
  const items = listHazardEvents(hazard, getMemberName)
    .filter(({ field }) => !isSolo || field !== 'ownerId')
    .map((event, index) => ({
      ...event,
      id: String(index),
      subtitle: joinDetails(getMemberName(event.by), formatRelativeTime(event.at, timeZone, today)),
    }));
  return (
    <Card title="History">
      <Timeline items={items.reverse()} />
    </Card>
  );
}
