import { CONDITION_STYLES } from '../../config/equipment';
import { useRecord } from '../../hooks/useRecords';
import { describeSchedule } from '../../utils/equipmentEntries';
import { joinDetails } from '../../utils/joinDetails';
import { formatRelativeDate, getSiteDate } from '../../utils/siteTime';
import { canReturnToService } from '../../../domain/equipment';
import { Badge, Stack, StripeRow } from '../common';
import { SyncStateBadge } from '../sync/SyncStateBadge';

function describeProgress({ equipment, condition, schedule, timeZone, today }) {
  // The badge already says it.
  if (condition === 'never_inspected') return null;
  if (equipment.status !== 'out_of_service' || canReturnToService(equipment)) {
    return describeSchedule(schedule);
  }
  const dateText = formatRelativeDate(getSiteDate(equipment.lastFailedAt, timeZone), today);
  return `Failed ${/\d/.test(dateText) ? dateText : dateText.toLowerCase()}`;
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
      subtitle={joinDetails(equipment.tagCode, describeProgress(entry), isSiteShown && site?.name)}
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
