import { useSelector } from 'react-redux';
import { getEntityDisplay, getRecordTitle } from '../../config/entities';
import { selectLastKnownRecord } from '../../store/slices/recordsSlice';

/** Returns a title such as "Hazard: Loose handrail" for an outbox item or a notice. */
export function useEntryTitle({ entity, recordId, payload }) {
  const record = useSelector((state) => selectLastKnownRecord(state, entity, recordId));
  const { label } = getEntityDisplay(entity);
  const title = getRecordTitle(entity, record ?? payload);
  return title.toLowerCase().includes(label.toLowerCase()) ? title : `${label}: ${title}`;
}
