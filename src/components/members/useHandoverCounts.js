import { shallowEqual, useSelector } from 'react-redux';
import { HANDOVER_RULES, needsHandover } from '../../../domain/handover';
import { selectRecord, selectRecords } from '../../store/slices/recordsSlice';

function selectHandoverCounts(state, member) {
  const getRecord = (entity, id) => selectRecord(state, entity, id);
  const countRecords = (entity) =>
    selectRecords(state, entity).filter((record) =>
      needsHandover(member, entity, record, getRecord),
    ).length;
  return Object.fromEntries(
    Object.keys(HANDOVER_RULES).map((entity) => [entity, countRecords(entity)]),
  );
}

/** Returns `[entity, count]` for each kind of open work that `changedMember` could no longer do. */
export function useHandoverCounts(changedMember) {
  const counts = useSelector((state) => selectHandoverCounts(state, changedMember), shallowEqual);
  return Object.entries(counts).filter(([, count]) => count > 0);
}
