import {
  list,
  object,
  oneOf,
  photoKeys,
  reference,
  requiredText,
  text,
  withDefault,
} from '../fields.js';
import { deriveId } from '../ids.js';
import { LIMITS } from '../limits.js';
import { getTaskCompletionEffects, getTaskLinkIds, taskLinkField } from '../taskLinks.js';
import { defineEntity, onlyAddsPhotos } from './defineEntity.js';

export const INSPECTION_KINDS = ['periodic', 'pre_use'];
const ITEM_RESULTS = ['pass', 'fail', 'na'];

const FAILURE_RATING = { likelihood: 3, severity: 3 };

export const getInspectionResult = (items) =>
  items.some((item) => item.result === 'fail') ? 'fail' : 'pass';

export const getInspectionHazardId = (inspectionId) => deriveId(inspectionId, 'hazard');

/** Returns the problems of a checklist's answers, which may still be incomplete. */
export function findAnswerProblems(items) {
  if (items.length === 0) return [{ path: 'items', code: 'required' }];
  if (items.every((item) => item.result === 'na')) {
    return [{ path: 'items', code: 'nothing_inspected' }];
  }
  return items.flatMap(({ result, note }, index) => {
    if (!result) return [{ path: `items.${index}.result`, code: 'answer_required' }];
    const lacksNote = result === 'fail' && note.trim() === '';
    return lacksNote ? [{ path: `items.${index}.note`, code: 'failure_note_required' }] : [];
  });
}

// Inspections sync in any order, so an older one never moves a date back.
const getLaterInstant = (stored, candidate) => (stored > candidate ? stored : candidate);

function getEquipmentValues(equipment, { kind, result, createdAt }) {
  const resultField = result === 'pass' ? 'lastPassedAt' : 'lastFailedAt';
  const values = { [resultField]: getLaterInstant(equipment[resultField], createdAt) };
  if (kind === 'periodic') {
    values.lastInspectedAt = getLaterInstant(equipment.lastInspectedAt, createdAt);
  }
  if (result === 'fail' && equipment.status === 'in_service') values.status = 'out_of_service';
  return values;
}

function getEquipmentEffects({ previous, next, getRecord }) {
  const equipment = getRecord('equipment', next.equipmentId);
  if (previous || !equipment) return [];
  const equipmentWrite = {
    entity: 'equipment',
    id: equipment.id,
    values: getEquipmentValues(equipment, next),
  };
  if (next.result === 'pass') return [equipmentWrite];
  const hazardWrite = {
    entity: 'hazard',
    id: getInspectionHazardId(next.id),
    values: {
      ...FAILURE_RATING,
      title: `Failed inspection: ${equipment.name}`,
      siteId: equipment.siteId,
      equipmentId: equipment.id,
      inspectionId: next.id,
    },
  };
  return [equipmentWrite, hazardWrite];
}

/** One pass through a checklist. It holds its own copy of the items, and cannot be changed. */
export const inspection = defineEntity({
  fields: {
    equipmentId: reference('equipment'),
    kind: withDefault(oneOf(INSPECTION_KINDS), 'periodic'),
    items: list(
      object({
        label: requiredText(LIMITS.titleLength),
        result: oneOf(ITEM_RESULTS),
        note: text(LIMITS.sentenceLength),
      }),
      LIMITS.itemsPerChecklist,
    ),
    note: text(LIMITS.paragraphLength),
    photoKeys: photoKeys(),
    taskLink: taskLinkField,
  },
  derivedFields: { result: oneOf(['pass', 'fail']) },
  authorField: 'inspectorId',
  acceptsLateReports: true,
  getParent: (record) => ({ entity: 'equipment', id: record.equipmentId }),
  isClosed: () => true,
  derive: ({ next }) => ({ result: getInspectionResult(next.items) }),
  canWrite(change) {
    const { member, previous } = change;
    return !previous || (previous.inspectorId === member.id && onlyAddsPhotos(change));
  },
  validate: ({ next }) => findAnswerProblems(next.items),
  getRelatedIds: getTaskLinkIds,
  getEffects: (change) => [...getEquipmentEffects(change), ...getTaskCompletionEffects(change)],
});
