import { PERIOD_DAY_COUNTS } from '../../domain/insights';
import { getSiteScoreBand } from '../../domain/risk';
import { describeMetric } from '../utils/describeMetric';
import { describeTheme, getThemeName } from '../utils/describeTheme';
import { describeRateCoverage, describeRates, RATES_EXPLANATION } from '../utils/describeRates';
import { RISK_BAND_STYLES } from '../config/risk';
import { lightTheme } from '../theme/palettes';
import { formatDate } from '../utils/siteTime';
import { renderBadge, renderSecondary, renderSection, renderTable } from './blocks';
import { createDocument } from './createDocument';
import { css, html } from './html';

const STYLES = css`
  .tiles {
    display: grid;
    grid-template-columns: repeat(3, minmax(0, 1fr));
    gap: 8pt;
  }
  .tile {
    padding: 8pt 12pt;
    border: 0.75pt solid ${lightTheme.colors.border};
    border-radius: 6pt;
  }
  .tile p {
    font-size: 18pt;
    font-weight: 800;
  }
`;

const renderTile = ({ label, value, badge, caption }) =>
  html`<div class="tile">
    <div class="label">${label}</div>
    <p>${value}</p>
    ${badge ? renderBadge(badge) : renderSecondary(caption)}
  </div>`;

const renderRates = (rates, industry) =>
  html`<div class="tiles unbroken">
    ${describeRates(rates, industry).map(renderTile)}
    ${renderSecondary(`${describeRateCoverage(rates)}. ${RATES_EXPLANATION}`)}
  </div>`;

const renderThemes = ({ themes, sites }) =>
  renderTable(
    { Theme: 35, 'How often': 65 },
    themes.map((theme) => [
      html`<strong>${getThemeName(theme)}</strong>`,
      describeTheme(theme, sites),
    ]),
  );

const renderSites = ({ sites }) =>
  renderTable(
    { Site: 46, Risk: 18, 'Score of 100': 18, 'Earlier score': 18 },
    sites.map(({ name, score, previousScore }) => [
      name,
      score === null ? 'No data yet' : renderBadge(RISK_BAND_STYLES[getSiteScoreBand(score)]),
      score ?? '–',
      previousScore ?? '–',
    ]),
  );

/**
 * The summary of `metrics`, from INSIGHT_METRICS, and of `rates`, from `useRecentRates`. It names no
 * people, because clients read it.
 */
export function createInsightsDocument({ insights, period, metrics, rates, industry, imprint }) {
  const { startDate, endDate, sites } = insights;
  const tiles = metrics.map((metric) => describeMetric(metric, insights.metrics[metric.key]));
  return createDocument({
    imprint,
    kind: 'Safety insights',
    name: `Safety insights ${startDate} to ${endDate}`,
    title: sites.length === 1 ? sites[0].name : `${sites.length} sites`,
    subtitle: `${formatDate(startDate)} to ${formatDate(endDate)}, compared with the ${PERIOD_DAY_COUNTS[period]} days before`,
    styles: STYLES,
    body: [
      html`<div class="tiles">${tiles.map(renderTile)}</div>`,
      renderSection('Injury rates', rates && renderRates(rates, industry)),
      renderSection('What keeps coming up', renderThemes(insights)),
      html`<div class="unbroken">
        ${renderSection('Risk score by site', renderSites(insights))}
      </div>`,
    ],
  });
}
