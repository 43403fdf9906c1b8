import { getHighestScore } from '../../../domain/jhaSteps';
import { getRiskBand } from '../../../domain/risk';
import { JHA_STATUS_STYLES, UNTITLED_JHA } from '../../config/jhas';
import { useRecord } from '../../hooks/useRecords';
import { useSiteDate } from '../../hooks/useSiteTime';
import { formatCount } from '../../utils/formatCount';
import { joinDetails } from '../../utils/joinDetails';
import { formatRelativeDate } from '../../utils/siteTime';
import { Badge, Stack, StripeRow } from '../common';
import { RiskBadge } from '../risk/RiskBadge';
import { SyncStateBadge } from '../sync/SyncStateBadge';

/** The stripe and the score are those of the JHA's worst hazard. */
export function JhaRow({ jha, isSiteShown, onPress }) {
  const site = useRecord('site', jha.siteId);
  const today = useSiteDate(jha.siteId);
  const isDraft = jha.status === 'draft';
  const review = jha.status === 'reviewed' ? JHA_STATUS_STYLES.reviewed : undefined;
  const highestScore = getHighestScore(jha.steps);
  const size = isDraft ? formatCount(jha.steps.length, 'step') : `Crew of ${jha.crew.length}`;
  return (
    <StripeRow
      tone={isDraft ? 'neutral' : getRiskBand(highestScore)}
      title={jha.jobTitle.trim() || UNTITLED_JHA}
      titleLineCount={2}
      isSubtitleWide
      subtitleIcon={review?.icon}
      subtitle={joinDetails(
        review?.label,
        formatRelativeDate(jha.date, today),
        size,
        isSiteShown && site?.name,
      )}
      right={
        <Stack gap="xs" align="flex-end">
          {isDraft ? <Badge {...JHA_STATUS_STYLES.draft} /> : <RiskBadge score={highestScore} />}
          <SyncStateBadge record={jha} />
        </Stack>
      }
      onPress={onPress}
    />
  );
}
