import { useMemo, useState } from 'react';
import { isEqual } from '../../domain/equality';
import { getInspections } from '../services/equipmentApi';
import { useDrafts } from './useDraft';
import { showErrorToast } from './useForm';
import { useRecords } from './useRecords';
import { useCallApi } from './useRequest';
import { useServices } from './useServices';

// Answers from an earlier shift say nothing about the item now. They stay in "Your drafts".
const MAX_RESUMED_DRAFT_AGE_MS = 12 * 60 * 60 * 1000;

const compareNewestFirst = (left, right) => (left.createdAt < right.createdAt ? 1 : -1);

/** Returns an item's inspections that are on this phone, the newest first. */
export function useInspections(equipmentId) {
  const inspections = useRecords('inspection');
  return useMemo(
    () =>
      inspections.filter((record) => record.equipmentId === equipmentId).sort(compareNewestFirst),
    [inspections, equipmentId],
  );
}

/** Like `useInspections`, with `loadOlder` to add a page from the server. Those have `isOlder`. */
export function useInspectionHistory(equipmentId) {
  const callApi = useCallApi();
  const storedInspections = useInspections(equipmentId);
  const [loaded, setLoaded] = useState({ inspections: [], hasMore: true });

  const storedIds = new Set(storedInspections.map(({ id }) => id));
  const olderInspections = loaded.inspections
    .filter(({ id }) => !storedIds.has(id))
    .map((inspection) => ({ ...inspection, isOlder: true }));

  async function loadOlder() {
    const beforeId = loaded.inspections.at(-1)?.id;
    const { inspections, hasMore } = await callApi(getInspections, equipmentId, beforeId);
    setLoaded({ inspections: [...loaded.inspections, ...inspections], hasMore });
  }

  return {
    inspections: [...storedInspections, ...olderInspections].sort(compareNewestFirst),
    isComplete: !loaded.hasMore,
    loadOlder: () => loadOlder().catch(showErrorToast),
  };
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
