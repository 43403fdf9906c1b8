import { CONDITION_STYLES } from '../../config/equipment';
import { useRecord } from '../../hooks/useRecords';
import { joinDetails } from '../../utils/joinDetails';
import { formatRelativeDate, getSiteDate } from '../../utils/siteTime';
import { canReturnToService } from '../../../domain/equipment';
import { Badge, Stack, StripeRow } from '../common';
import { SyncStateBadge } from '../sync/SyncStateBadge';
import { describeSchedule } from './equipmentEntries';

// Fits a tag and its due date on one line. With less room, the badge goes below the text.
const MIN_TEXT_WIDTH = 160;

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
  const details = joinDetails(equipment.tagCode, describeProgress(entry));
  const isFlagged = condition !== 'in_service';
  return (
    <StripeRow
      tone={CONDITION_STYLES[condition].tone}
      title={equipment.name}
      minTextWidth={MIN_TEXT_WIDTH}
      subtitle={isSiteShown ? `${details}\n${site?.name ?? ''}` : details}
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
