import { listSigners } from '../../../domain/jhaCrew';
import { getHazardScore, getHighestScore } from '../../../domain/jhaSteps';
import { JHA_STATUS_STYLES } from '../../config/jhas';
import { formatRating } from '../../config/risk';
import { describeSteps } from '../../utils/describeSteps';
import { joinDetails } from '../../utils/joinDetails';
import { formatDate } from '../../utils/siteTime';
import {
  renderBadge,
  renderFacts,
  renderSecondary,
  renderSection,
  renderTable,
  renderTableHead,
  renderTableRow,
  renderText,
} from '../blocks';
import { html } from '../html';
import { renderRiskBadge } from './recordBlocks';

const RISK_LEGEND =
  'Risk is likelihood × severity: 1–4 low, 5–9 medium, 10–16 high, 17–25 critical.';

const renderHazardRow = (hazard) =>
  renderTableRow([
    renderText(hazard.text),
    [
      renderRiskBadge(getHazardScore(hazard)),
      renderSecondary(formatRating('likelihood', hazard.likelihood)),
      renderSecondary(formatRating('severity', hazard.severity)),
    ],
    html`<ul>
      ${hazard.controls.map((control) => html`<li>${renderText(control)}</li>`)}
    </ul>`,
  ]);

// A step is one row group, so that it moves to the next page whole.
const renderStep = ({ description, hazards }, index) =>
  html`<tbody class="unbroken">
    <tr class="group">
      <td colspan="3">${index + 1}. ${renderText(description)}</td>
    </tr>
    ${hazards.map(renderHazardRow)}
  </tbody>`;

const renderSteps = (steps) =>
  html`<table>
    ${renderTableHead({ Hazard: 29, Risk: 26, Controls: 45 })}${steps.map(renderStep)}
  </table>`;

function renderSignatures(jha, { signatures, getMemberName, formatInstant }) {
  return renderTable(
    { Name: 34, Signed: 33, 'On the phone of': 33 },
    listSigners(jha, signatures).map(({ name, signedAt, signedInMemberId, isLate }) => [
      html`<strong>${name}</strong>`,
      [formatInstant(signedAt), renderSecondary(isLate && 'Joined later')],
      getMemberName(signedInMemberId ?? jha.authorId),
    ]),
  );
}

export function buildJhaContent(jha, context) {
  const { site, getMemberName, formatInstant } = context;
  return {
    kind: 'Job hazard analysis',
    name: `JHA ${jha.date} ${jha.jobTitle}`,
    title: jha.jobTitle,
    subtitle: joinDetails(
      describeSteps(jha.steps),
      `Highest risk ${getHighestScore(jha.steps)} of 25`,
      jha.aiAssessedAt && 'AI assessed',
    ),
    badge: renderBadge(JHA_STATUS_STYLES[jha.status]),
    childNoun: 'late signatures',
    body: [
      renderFacts({
        Date: formatDate(jha.date, 'ddd, MMM D, YYYY'),
        Site: site?.name,
        'Written by': getMemberName(jha.authorId),
        'Reviewed by': jha.reviewerId && getMemberName(jha.reviewerId),
        Reviewed: formatInstant(jha.reviewedAt),
      }),
      renderSection('Review comment', renderText(jha.reviewComment)),
      renderSection('Steps, hazards and controls', [
        renderSteps(jha.steps),
        html`<p class="secondary caption">${RISK_LEGEND}</p>`,
      ]),
      html`<div class="unbroken">
        ${renderSection('Crew signatures', renderSignatures(jha, context))}
      </div>`,
    ],
  };
}
