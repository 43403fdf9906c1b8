import { useState } from 'react';
import { addDays } from '../../../domain/dates';
import { getSiteScoreBand, hasScoreData } from '../../../domain/risk';
import { RISK_BAND_STYLES } from '../../config/risk';
import { useRiskSnapshots } from '../../hooks/useRiskSnapshots';
import { useSiteDate } from '../../hooks/useSiteTime';
import { useLastSyncedAt } from '../../hooks/useSync';
import { formatRelativeTime } from '../../utils/siteTime';
import { Icon, ProgressBar, Row, ScoreCard, Text, TextLink } from '../common';
import { ScoreBreakdownSheet } from './ScoreBreakdownSheet';

const LABEL = 'Site risk score';

function WeeklyChange({ change }) {
  if (change === 0) return <Text variant="secondary">Same as last week</Text>;
  return (
    <Row gap="xs">
      <Icon name={change > 0 ? 'arrow-up' : 'arrow-down'} size={14} />
      <Text variant="secondary">
        {`${change > 0 ? 'Up' : 'Down'} ${Math.abs(change)} since last week`}
      </Text>
    </Row>
  );
}

export function SiteScoreCard({ site }) {
  const snapshots = useRiskSnapshots(site.id);
  const lastSyncedAt = useLastSyncedAt();
  const today = useSiteDate(site.id);
  const [isBreakdownOpen, setIsBreakdownOpen] = useState(false);
  const [snapshot] = snapshots;

  if (!snapshot) {
    return (
      <ScoreCard label={LABEL} value="–">
        <Text variant="secondary">The score appears after the next sync.</Text>
      </ScoreCard>
    );
  }

  const { score } = snapshot;
  const band = getSiteScoreBand(score);
  const lastWeekDate = addDays(snapshot.date, -7);
  const lastWeekSnapshot = snapshots.find(({ date }) => date === lastWeekDate);
  const asOfTime = formatRelativeTime(lastSyncedAt ?? snapshot.computedAt, site.timeZone, today);

  return (
    <>
      <ScoreCard
        label={LABEL}
        badge={
          hasScoreData(snapshot.scoreInputs) ? RISK_BAND_STYLES[band] : { label: 'No data yet' }
        }
        value={score}
        unit="/100"
        aside={lastWeekSnapshot && <WeeklyChange change={score - lastWeekSnapshot.score} />}
      >
        <ProgressBar value={score / 100} tone={band} />
        <Row wrap justify="space-between">
          <Text variant="secondary">{`As of ${asOfTime.replace('Yesterday', 'yesterday')}`}</Text>
          <TextLink
            title={`Why ${score}?`}
            trailingIcon="chevron-forward"
            onPress={() => setIsBreakdownOpen(true)}
          />
        </Row>
      </ScoreCard>
      {isBreakdownOpen && (
        <ScoreBreakdownSheet snapshot={snapshot} onClose={() => setIsBreakdownOpen(false)} />
      )}
    </>
  );
}
