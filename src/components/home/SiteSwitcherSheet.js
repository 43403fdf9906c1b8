import { getSiteScoreBand } from '../../../domain/risk';
import { RISK_BAND_STYLES } from '../../config/risk';
import { useRecords } from '../../hooks/useRecords';
import { useSetCurrentSite } from '../../hooks/useSites';
import { compareTimes } from '../../utils/compare';
import { OptionSheet, showErrorToast } from '../common';

function getLatestScoresBySiteId(snapshots) {
  const oldestFirst = [...snapshots].sort((left, right) => compareTimes(left.date, right.date));
  return new Map(oldestFirst.map((snapshot) => [snapshot.siteId, snapshot.score]));
}

function createSiteOption(site, score) {
  const option = { value: site.id, label: site.name, icon: 'location' };
  if (score === undefined) return option;
  const { label, tone } = RISK_BAND_STYLES[getSiteScoreBand(score)];
  return { ...option, tone, description: `Risk score ${score} · ${label}` };
}

export function SiteSwitcherSheet({ sites, currentSiteId, onClose }) {
  const setCurrentSite = useSetCurrentSite();
  const scoresBySiteId = getLatestScoresBySiteId(useRecords('riskSnapshot'));
  return (
    <OptionSheet
      title="Switch site"
      options={sites.map((site) => createSiteOption(site, scoresBySiteId.get(site.id)))}
      value={currentSiteId}
      onChange={(siteId) => setCurrentSite(siteId).catch(showErrorToast)}
      onClose={onClose}
    />
  );
}
