import { OBSERVATION_CATEGORY_LABELS } from '../../../domain/labels';
import { OBSERVATION_KIND_STYLES } from '../../config/observations';
import { formatCoordinates } from '../../utils/formatCoordinates';
import { renderBadge, renderFacts, renderSection, renderText } from '../blocks';

export function buildObservationContent(observation, { site, getMemberName, formatInstant }) {
  const hasLocation = observation.lat !== null && observation.lng !== null;
  const title = OBSERVATION_CATEGORY_LABELS[observation.category];
  return {
    kind: 'Safety observation',
    name: `Observation - ${formatInstant(observation.createdAt)} - ${title}`,
    title,
    badge: renderBadge(OBSERVATION_KIND_STYLES[observation.kind]),
    body: [
      renderFacts({
        Observed: formatInstant(observation.createdAt),
        Site: site?.name,
        'Reported by': getMemberName(observation.authorId),
        Location: hasLocation && formatCoordinates(observation),
      }),
      renderSection('What was seen', renderText(observation.note)),
    ],
  };
}
