import { useMemo } from 'react';
import { compareTimes } from '../utils/compare';
import { useRecords } from './useRecords';

/** Returns the actions whose `parentField`, "hazardId" or "incidentId", is `parentId`, oldest first. */
export function useControlActions(parentField, parentId) {
  const actions = useRecords('controlAction');
  return useMemo(
    () =>
      actions
        .filter((action) => action[parentField] === parentId)
        .sort((left, right) => compareTimes(left.createdAt, right.createdAt)),
    [actions, parentField, parentId],
  );
}
