import { CASE_TYPES, RECORDABLE_CLASSES } from '../../../domain/osha/classification';
import { sumLogLines } from '../../../domain/osha/log';
import { CASE_TYPE_STYLES } from '../../config/osha';
import { lightTheme } from '../../theme/palettes';
import { formatDate } from '../../utils/siteTime';
import { renderFacts, renderSecondary, renderTableRow } from '../blocks';
import { createDocument } from '../createDocument';
import { css, html } from '../html';
import { createFormName, describeEstablishment } from './establishment';

/** Each is [letter, heading, width in percent]. */
const TEXT_COLUMNS = [
  ['A', 'Case no.', 6.5],
  ['B', 'Employee’s name', 11],
  ['C', 'Job title', 9],
  ['D', 'Date of injury or onset of illness', 6],
  ['E', 'Where the event occurred', 10.5],
  [
    'F',
    'Injury or illness, parts of body affected, and object or substance that directly injured or made the person ill',
    20.4,
  ],
];

const NARROW_COLUMNS = [
  ['G', 'Death', 3],
  ['H', 'Days away from work', 3],
  ['I', 'Job transfer or restriction', 3],
  ['J', 'Other recordable cases', 3],
  ['K', 'Away from work', 4.2],
  ['L', 'On job transfer or restriction', 4.2],
  ...CASE_TYPES.map((type, index) => [`M${index + 1}`, CASE_TYPE_STYLES[type].label, 2.7]),
];

// After a table that fills its last page, the footer would print on a page of its own. It is hidden,
// and its text goes beside the title.
const STYLES = css`
  table {
    width: calc(100% - 1pt);
    margin: 8pt 0;
    font-size: 8pt;
  }
  th,
  td {
    padding: 4pt 3pt;
    border: 0.5pt solid ${lightTheme.colors.textSecondary};
  }
  th {
    color: inherit;
    font-size: 7pt;
    letter-spacing: 0;
    text-transform: none;
    vertical-align: bottom;
  }
  th.narrow,
  td:nth-child(n + 7),
  .totals td {
    padding: 4pt 0;
    text-align: center;
  }
  .vertical {
    display: inline-block;
    height: 72pt;
    text-align: left;
    writing-mode: vertical-rl;
    transform: rotate(180deg);
    line-height: 1.1;
  }
  .totals {
    font-weight: 700;
    break-before: avoid;
  }
  .totals th {
    font-size: 8pt;
    text-align: right;
  }
  footer {
    display: none;
  }
`;

const renderHead = () =>
  html`<colgroup>
      ${[...TEXT_COLUMNS, ...NARROW_COLUMNS].map(([, , width]) => html`<col style="width: ${width}%" />`)}
    </colgroup>
    <thead>
      <tr>
        <th colspan="3">Identify the person</th>
        <th colspan="3">Describe the case</th>
        <th colspan="4">Most serious outcome</th>
        <th colspan="2">Number of days</th>
        <th colspan="6">Injury or type of illness</th>
      </tr>
      <tr>
        ${TEXT_COLUMNS.map(([letter, heading]) => html`<th>${heading}<br />(${letter})</th>`)}
        ${NARROW_COLUMNS.map(
          ([letter, heading]) =>
            html`<th class="narrow"><span class="vertical">${heading}</span><br />(${letter})</th>`,
        )}
      </tr>
    </thead>`;

const markChoice = (choices, value) => choices.map((choice) => choice === value && 'X');

function renderLine(line, sites) {
  const siteName = sites.length > 1 && sites.find(({ id }) => id === line.siteId).name;
  return renderTableRow([
    line.caseNumber,
    line.employeeName,
    line.jobTitle,
    formatDate(line.injuryDate, 'MM/DD'),
    html`${line.location}${renderSecondary(siteName)}`,
    line.description,
    ...markChoice(RECORDABLE_CLASSES, line.classification),
    line.daysAway,
    line.daysRestricted,
    ...markChoice(CASE_TYPES, line.caseType),
  ]);
}

function renderTotals(lines) {
  const { classCounts, daysAway, daysRestricted, typeCounts } = sumLogLines(lines);
  const totals = [
    ...Object.values(classCounts),
    daysAway,
    daysRestricted,
    ...Object.values(typeCounts),
  ];
  return html`<tr class="totals">
    <th colspan="6">${lines.length === 0 && 'No recordable cases. '}Totals for form 300A</th>
    ${totals.map((total) => html`<td>${total}</td>`)}
  </tr>`;
}

/** `lines` are from `createLogLines`; with `isAnonymous`, from `anonymizeLogLines`. */
export const createForm300 = ({ imprint, organization, year, sites, lines, isAnonymous }) =>
  createDocument({
    imprint,
    kind: 'OSHA Form 300 (equivalent)',
    title: `Log of Work-Related Injuries and Illnesses, ${year}`,
    badge: html`<span class="secondary">Printed from Midrail on ${imprint.printedAt}</span>`,
    subtitle: isAnonymous
      ? 'Copy for an outside party. Names have been removed.'
      : 'Attention: this form contains information relating to employee health and must be used in a manner that protects the confidentiality of employees to the extent possible while the information is being used for occupational safety and health purposes.',
    name: createFormName(isAnonymous ? 'OSHA 300 without names' : 'OSHA 300', year, sites),
    isLandscape: true,
    styles: STYLES,
    body: html`${renderFacts(describeEstablishment(organization, sites))}
      <table>
        ${renderHead()}
        <tbody>
          ${lines.map((line) => renderLine(line, sites))} ${renderTotals(lines)}
        </tbody>
      </table>`,
  });
