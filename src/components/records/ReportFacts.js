import { useGetMemberName, useIsSoloOrganization } from '../../hooks/useMembers';
import { useRecord } from '../../hooks/useRecords';
import { useSiteTimeZone } from '../../hooks/useSiteTime';
import { formatDateTime } from '../../utils/siteTime';
import { ListGroup, ListRow } from '../common';

/** When and where something happened and who reported it, followed by the rows in `children`. */
export function ReportFacts({ siteId, time, authorId, children }) {
  const site = useRecord('site', siteId);
  const timeZone = useSiteTimeZone(siteId);
  const getMemberName = useGetMemberName();
  const isSolo = useIsSoloOrganization();
  return (
    <ListGroup>
      <ListRow icon="time-outline" title={formatDateTime(time, timeZone)} subtitle="Site time" />
      {site && <ListRow icon="location-outline" title={site.name} subtitle="Site" />}
      {!isSolo && (
        <ListRow icon="person-outline" title={getMemberName(authorId)} subtitle="Reported by" />
      )}
      {children}
    </ListGroup>
  );
}
