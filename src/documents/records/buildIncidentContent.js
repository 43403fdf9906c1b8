import { INCIDENT_CAUSE_LABELS, INCIDENT_TYPE_LABELS } from '../../../domain/labels';
import { INCIDENT_STATUS_STYLES, SEVERE_OUTCOME_LABELS } from '../../config/incidents';
import { listIncidentEvents } from '../../utils/listIncidentEvents';
import { renderBadge, renderFacts, renderSection, renderText } from '../blocks';
import { formatEquipment, renderActions, renderEvents } from './recordBlocks';

export function buildIncidentContent(incident, context) {
  const { site, equipment, jha, notes, getMemberName, formatInstant } = context;
  const title = INCIDENT_TYPE_LABELS[incident.type];
  return {
    kind: 'Incident report',
    name: `Incident report - ${title} - ${formatInstant(incident.occurredAt)}`,
    title,
    badge: renderBadge(INCIDENT_STATUS_STYLES[incident.status]),
    childNoun: 'notes and actions',
    body: [
      renderFacts({
        Occurred: formatInstant(incident.occurredAt),
        Site: site?.name,
        'Reported by': getMemberName(incident.reporterId),
        'Was anyone hurt': incident.injury ? 'Yes' : 'No',
        'Severe outcome': incident.severeOutcomes
          ?.map((outcome) => SEVERE_OUTCOME_LABELS[outcome])
          .join('; '),
        'People involved': incident.peopleInvolved.join(', '),
        Equipment: formatEquipment(equipment),
        JHA: jha?.jobTitle,
      }),
      renderSection('What happened', renderText(incident.description)),
      renderSection(
        'Causes',
        incident.causes.map((cause) => INCIDENT_CAUSE_LABELS[cause]).join(', '),
      ),
      renderSection('Findings', renderText(incident.causeSummary)),
      renderSection('Corrective actions', renderActions(context)),
      renderSection(
        'Notes and history',
        renderEvents(listIncidentEvents(incident, notes), context),
      ),
    ],
  };
}
