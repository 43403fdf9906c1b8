import { getRiskBand } from '../../../domain/risk';
import { HAZARD_STATUS_STYLES } from '../../config/hazards';
import { useIsSoloOrganization } from '../../hooks/useMembers';
import { useRecord } from '../../hooks/useRecords';
import { useSiteDate } from '../../hooks/useSiteTime';
import { formatDueDate } from '../../utils/formatDueDate';
import { joinDetails } from '../../utils/joinDetails';
import { Row, StripeRow } from '../common';
import { RiskBadge } from '../risk/RiskBadge';
import { SyncStateBadge } from '../sync/SyncStateBadge';

export function HazardRow({ hazard, isSiteShown, onPress }) {
  const site = useRecord('site', hazard.siteId);
  const owner = useRecord('member', hazard.ownerId);
  const isSolo = useIsSoloOrganization();
  const ownerName = !isSolo && (owner?.displayName ?? 'No owner');
  const today = useSiteDate(hazard.siteId);
  const isOpen = hazard.status === 'open';
  const isOverdue = isOpen && hazard.dueDate !== null && hazard.dueDate < today;
  const progress = isOpen
    ? hazard.dueDate && formatDueDate(hazard.dueDate, today)
    : HAZARD_STATUS_STYLES[hazard.status].label;
  return (
    <StripeRow
      tone={isOpen ? getRiskBand(hazard.riskScore) : 'neutral'}
      title={hazard.title}
      isSubtitleWide
      subtitle={joinDetails(progress, ownerName, isSiteShown && site?.name)}
      subtitleTone={isOverdue ? 'danger' : undefined}
      right={<RiskBadge score={hazard.riskScore} />}
      onPress={onPress}
    >
      {hazard.syncState && (
        <Row>
          <SyncStateBadge record={hazard} />
        </Row>
      )}
    </StripeRow>
  );
}
