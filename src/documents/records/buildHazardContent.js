import { HAZARD_STATUS_STYLES } from '../../config/hazards';
import { RATING_SCALES } from '../../config/risk';
import { listHazardEvents } from '../../utils/listHazardEvents';
import { formatDate } from '../../utils/siteTime';
import { renderBadge, renderFacts, renderSection, renderTable, renderText } from '../blocks';
import { formatEquipment, renderActions, renderEvents, renderRiskBadge } from './recordBlocks';

const formatRatingValue = (hazard, scaleName) =>
  `${hazard[scaleName]} of 5, ${RATING_SCALES[scaleName].words[hazard[scaleName]]}`;

export function buildHazardContent(hazard, context) {
  const { site, equipment, inspection, getMemberName, formatInstant } = context;
  const failures = inspection?.items.filter(({ result }) => result === 'fail') ?? [];
  return {
    kind: 'Hazard report',
    title: hazard.title,
    badge: renderBadge(HAZARD_STATUS_STYLES[hazard.status]),
    childNoun: 'actions',
    body: [
      renderFacts({
        Risk: renderRiskBadge(hazard.riskScore),
        Likelihood: formatRatingValue(hazard, 'likelihood'),
        Severity: formatRatingValue(hazard, 'severity'),
        Site: site?.name,
        Reported: formatInstant(hazard.createdAt),
        'Reported by': getMemberName(hazard.reporterId),
        Owner: hazard.ownerId && getMemberName(hazard.ownerId),
        Due: hazard.dueDate && formatDate(hazard.dueDate),
        Equipment: formatEquipment(equipment),
      }),
      renderSection(
        'Failed at inspection',
        renderTable(
          { Item: 45, Note: 55 },
          failures.map(({ label, note }) => [label, renderText(note)]),
        ),
      ),
      renderSection('Control plan', renderText(hazard.controlPlan)),
      renderSection('Control actions', renderActions(context)),
      renderSection('History', renderEvents(listHazardEvents(hazard, getMemberName), context)),
    ],
  };
}
