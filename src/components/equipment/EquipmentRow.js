import { countDaysBetween } from '../../../domain/dates';
import { canReturnToService } from '../../../domain/equipment';
import { CONDITION_STYLES } from '../../config/equipment';
import { useRecord } from '../../hooks/useRecords';
import { formatDayOffset } from '../../utils/equipmentEntries';
import { joinDetails } from '../../utils/joinDetails';
import { getSiteDate } from '../../utils/siteTime';
import { Badge, Stack, StripeRow } from '../common';
import { SyncStateBadge } from '../sync/SyncStateBadge';

function describeInspectionState({ equipment, schedule, timeZone, today }) {
  if (equipment.status === 'out_of_service' && !canReturnToService(equipment)) {
    const failureDate = getSiteDate(equipment.lastFailedAt, timeZone);
    return `Failed ${formatDayOffset(countDaysBetween(today, failureDate))}`;
  }
  if (!schedule.dueDate) return null;
  return `${schedule.daysUntilDue > 1 ? 'Next' : 'Due'} ${formatDayOffset(schedule.daysUntilDue)}`;
}

export function EquipmentRow({ entry, isSiteShown, onPress }) {
  const { equipment, condition } = entry;
  const site = useRecord('site', equipment.siteId);
  const isFlagged = condition !== 'in_service';
  return (
    <StripeRow
      tone={CONDITION_STYLES[condition].tone}
      title={equipment.name}
      isSubtitleWide
      subtitle={joinDetails(
        equipment.tagCode,
        describeInspectionState(entry),
        isSiteShown && site?.name,
      )}
      right={
        Boolean(isFlagged || equipment.syncState) && (
          <Stack gap="xs" align="flex-start">
            {isFlagged && <Badge {...CONDITION_STYLES[condition]} />}
            <SyncStateBadge record={equipment} />
          </Stack>
        )
      }
      onPress={onPress}
    />
  );
}
