import { CASE_TYPES } from '../../../domain/osha/classification';
import { sumLogLines } from '../../../domain/osha/log';
import { sumSiteHours } from '../../../domain/osha/rates';
import { CASE_TYPE_STYLES } from '../../config/osha';
import { lightTheme } from '../../theme/palettes';
import { formatCount } from '../../utils/formatCount';
import { formatNumber } from '../../utils/formatNumber';
import { joinDetails } from '../../utils/joinDetails';
import { renderFacts, renderSecondary, renderSection } from '../blocks';
import { createDocument } from '../createDocument';
import { css, html } from '../html';
import { createFormName, describeEstablishment } from './establishment';

const { colors } = lightTheme;

// Without the right margin, the page's edge clips the last box's border.
const STYLES = css`
  h2 {
    margin: 11pt 0 5pt;
  }
  .totals {
    display: flex;
    gap: 6pt;
    margin-right: 1pt;
  }
  .total {
    display: flex;
    flex: 1;
    flex-direction: column;
    justify-content: space-between;
    padding: 6pt 8pt;
    border: 0.75pt solid ${colors.border};
    border-radius: 6pt;
    font-size: 8.5pt;
  }
  .total strong {
    font-size: 16pt;
  }
  .signatures {
    display: flex;
    gap: 12pt;
    margin: 28pt 0 10pt;
  }
  .signatures div {
    flex: 1;
    border-top: 0.75pt solid ${colors.textPrimary};
  }
  .signatures div:first-child {
    flex: 2;
  }
`;

/** `totals` maps each label to its number. */
const renderTotals = (totals) =>
  html`<div class="totals">
    ${Object.entries(totals).map(([label, total]) => html`<div class="total">${label}<strong>${total}</strong></div>`)}
  </div>`;

function renderCaseTotals(lines) {
  const { classCounts, daysAway, daysRestricted, typeCounts } = sumLogLines(lines);
  const typeTotals = CASE_TYPES.map((type, index) => [
    `(M${index + 1}) ${CASE_TYPE_STYLES[type].label}`,
    typeCounts[type],
  ]);
  return [
    renderSection(
      'Number of cases',
      renderTotals({
        '(G) Deaths': classCounts.death,
        '(H) Cases with days away from work': classCounts.days_away,
        '(I) Cases with job transfer or restriction': classCounts.restricted,
        '(J) Other recordable cases': classCounts.other_recordable,
      }),
    ),
    renderSection(
      'Number of days',
      renderTotals({
        '(K) Days away from work': daysAway,
        '(L) Days of job transfer or restriction': daysRestricted,
      }),
    ),
    renderSection('Injury and illness types', renderTotals(Object.fromEntries(typeTotals))),
  ];
}

/** Without entered hours the figures are left blank, to be written in. */
function renderEmployment(hoursEntries, missingMonthCount) {
  const { monthCount, hours, averageEmployees } = sumSiteHours(hoursEntries);
  const hasHours = hoursEntries.length > 0;
  const formatFigure = (value) => (hasHours ? formatNumber(value) : '\u00a0');
  return [
    renderTotals({
      'Annual average number of employees': formatFigure(averageEmployees),
      'Total hours worked by all employees': formatFigure(hours),
    }),
    hasHours &&
      renderSecondary(
        joinDetails(
          monthCount < 12 && `Covers ${monthCount} of 12 months`,
          missingMonthCount > 0 && `${formatCount(missingMonthCount, 'monthly total')} missing`,
        ),
      ),
  ];
}

const renderCertification = () =>
  html`<div class="unbroken">
    <p><strong>Knowingly falsifying this document may result in a fine.</strong></p>
    <p>
      I certify that I have examined this document and that to the best of my knowledge the entries
      are true, accurate, and complete.
    </p>
    <div class="signatures secondary">
      ${['Company executive', 'Title', 'Phone', 'Date'].map((label) => html`<div>${label}</div>`)}
    </div>
    <p class="secondary">
      Employees, former employees, and their representatives have the right to review the OSHA Form
      300 in its entirety. They also have limited access to the OSHA Form 301 or its equivalent. See
      29 CFR Part 1904.35, in OSHA’s recordkeeping rule, for further details on the access
      provisions for these forms.
    </p>
  </div>`;

/** `lines` are from `createLogLines`. */
export function createForm300A({ imprint, organization, year, sites, lines, ...employment }) {
  const establishment = {
    ...describeEstablishment(organization, sites),
    'Industry description': organization.industryDescription,
    'NAICS code': organization.naicsCode,
  };
  return createDocument({
    imprint,
    kind: 'OSHA Form 300A (equivalent)',
    title: `Summary of Work-Related Injuries and Illnesses, ${year}`,
    subtitle: `Post this summary from February 1 to April 30, ${year + 1}, even if no case was recorded.`,
    name: createFormName('OSHA 300A', year, sites),
    styles: STYLES,
    body: [
      renderFacts(establishment),
      renderCaseTotals(lines),
      renderSection(
        'Employment information',
        renderEmployment(employment.hoursEntries, employment.missingMonthCount),
      ),
      renderSection('Sign here', renderCertification()),
    ],
  });
}
