import { useFormatSiteTime } from '../../hooks/useFormatSiteTime';
import { useGetMemberName, useIsSoloOrganization } from '../../hooks/useMembers';
import { joinDetails } from '../../utils/joinDetails';
import { listHazardEvents } from '../../utils/listHazardEvents';
import { Card, Timeline } from '../common';

export function HazardHistory({ hazard }) {
  const getMemberName = useGetMemberName();
  const isSolo = useIsSoloOrganization();
  const formatSiteTime = useFormatSiteTime(hazard.siteId);
  const items = listHazardEvents(hazard, getMemberName)
    .filter(({ field }) => !isSolo || field !== 'ownerId')
    .map((event, index) => ({
      ...event,
      id: String(index),
      subtitle: joinDetails(getMemberName(event.by), formatSiteTime(event.at)),
    }));
  return (
    <Card title="History">
      <Timeline items={items.reverse()} />
    </Card>
  );
}
