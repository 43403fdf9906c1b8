import {
  INSPECTION_KIND_LABELS,
  INSPECTION_RESULT_STYLES,
  RESULT_STYLES,
} from '../../config/equipment';
import { renderBadge, renderFacts, renderSection, renderTable, renderText } from '../blocks';

export function buildInspectionContent(
  inspection,
  { site, equipment, getMemberName, formatInstant },
) {
  const rows = inspection.items.map(({ label, result, note }) => [
    label,
    renderBadge(RESULT_STYLES[result]),
    renderText(note),
  ]);
  const title = equipment?.name ?? 'Equipment';
  return {
    kind: 'Inspection report',
    name: `Inspection - ${formatInstant(inspection.createdAt)} - ${title}`,
    title,
    subtitle: INSPECTION_KIND_LABELS[inspection.kind],
    badge: renderBadge(INSPECTION_RESULT_STYLES[inspection.result]),
    body: [
      renderFacts({
        Inspected: formatInstant(inspection.createdAt),
        Inspector: getMemberName(inspection.inspectorId),
        Tag: equipment?.tagCode,
        Category: equipment?.category,
        // An inspection has no site of its own, and the item can have moved since.
        'Kept at': site?.name,
      }),
      renderSection('Checklist', renderTable({ Item: 48, Result: 12, Note: 40 }, rows)),
      renderSection('Inspector’s note', renderText(inspection.note)),
    ],
  };
}
