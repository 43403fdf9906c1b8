import { INSPECTION_KIND_LABELS, INSPECTION_RESULT_STYLES } from '../../config/equipment';
import { useGetMemberName, useIsSoloOrganization } from '../../hooks/useMembers';
import { joinDetails } from '../../utils/joinDetails';
import { formatRelativeTime } from '../../utils/siteTime';
import { ListRow } from '../common';
import { SyncStateBadge } from '../sync/SyncStateBadge';

export function InspectionRow({ inspection, entry, onPress }) {
  const getMemberName = useGetMemberName();
  const isSolo = useIsSoloOrganization();
  const { label, icon, tone } = INSPECTION_RESULT_STYLES[inspection.result];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={`${label} ${INSPECTION_KIND_LABELS[inspection.kind].toLowerCase()}`}
      subtitle={joinDetails(
        formatRelativeTime(inspection.createdAt, entry.timeZone, entry.today),
        !isSolo && getMemberName(inspection.inspectorId),
      )}
      right={<SyncStateBadge record={inspection} />}
      onPress={onPress}
    />
  );
}
