import { INSPECTION_KIND_LABELS, INSPECTION_RESULT_STYLES } from '../../config/equipment';
import { useGetMemberName, useIsSoloOrganization } from '../../hooks/useMembers';
import { joinDetails } from '../../utils/joinDetails';
import { formatRelativeTime } from '../../utils/siteTime';
import { ListRow } from '../common';
import { ReportSyncBadge } from '../records/ReportSyncBadge';

/** Returns the label of the only failed check, a count of several, or undefined. */
function describeFailures({ items }) {
  const failedItems = items.filter(({ result }) => result === 'fail');
  return failedItems.length > 1 ? `${failedItems.length} failed checks` : failedItems[0]?.label;
}

export function InspectionRow({ inspection, entry, onPress }) {
  const getMemberName = useGetMemberName();
  const isSolo = useIsSoloOrganization();
  const { label, icon, tone } = INSPECTION_RESULT_STYLES[inspection.result];
  const byline = joinDetails(
    formatRelativeTime(inspection.createdAt, entry.timeZone, entry.today),
    !isSolo && getMemberName(inspection.inspectorId),
  );
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={`${label} ${INSPECTION_KIND_LABELS[inspection.kind].toLowerCase()}`}
      subtitle={[describeFailures(inspection), byline].filter(Boolean).join('\n')}
      right={<ReportSyncBadge record={inspection} />}
      onPress={onPress}
    />
  );
}
