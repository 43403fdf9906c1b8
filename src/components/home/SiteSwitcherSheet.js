import { getSiteScoreBand } from '../../../domain/risk';
import { RISK_BAND_STYLES } from '../../config/risk';
import { useLatestScoresBySiteId } from '../../hooks/useRiskSnapshots';
import { useSetCurrentSite } from '../../hooks/useSites';
import { OptionSheet, showErrorToast } from '../common';

function createSiteOption(site, score = null) {
  const option = { value: site.id, label: site.name, icon: 'location' };
  if (score === null) return { ...option, description: 'No data yet' };
  const { label, tone } = RISK_BAND_STYLES[getSiteScoreBand(score)];
  return { ...option, tone, description: `Risk score ${score} · ${label}` };
}

export function SiteSwitcherSheet({ sites, currentSiteId, onClose }) {
  const setCurrentSite = useSetCurrentSite();
  const scoresBySiteId = useLatestScoresBySiteId();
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
