import { useMemo } from 'react';
import { isEqual } from '../../domain/equality';
import { compareTimes } from '../utils/compare';
import { useDrafts } from './useDraft';
import { useRecords } from './useRecords';
import { useServices } from './useServices';

// Answers from an earlier shift say nothing about the item now. They stay in "Your drafts".
const MAX_RESUMED_DRAFT_AGE_MS = 12 * 60 * 60 * 1000;

const compareNewestFirst = (left, right) => compareTimes(right.createdAt, left.createdAt);

/** Returns an item's inspections that are on this phone, the newest first. */
export function useInspections(equipmentId) {
  const inspections = useRecords('inspection');
  return useMemo(
    () =>
      inspections.filter((record) => record.equipmentId === equipmentId).sort(compareNewestFirst),
    [inspections, equipmentId],
  );
}

/** Returns the draft `id` or, without one, this shift's draft that began with `initialValues`. */
export function useInspectionDraft(initialValues, id) {
  const { clock } = useServices();
  const drafts = useDrafts().filter((draft) => draft.kind === 'inspection');
  if (id) return drafts.find((draft) => draft.id === id);
  return drafts.find(
    ({ values, updatedAt }) =>
      clock.now() - Date.parse(updatedAt) < MAX_RESUMED_DRAFT_AGE_MS &&
      Object.entries(initialValues).every(([name, value]) => isEqual(values[name], value)),
  );
}
