import { useSelector } from 'react-redux';
import { getEntityDisplay, getRecordTitle } from '../../config/entities';
import { selectLastKnownRecord } from '../../store/slices/recordsSlice';

const MAX_TITLE_LENGTH = 60;

function truncateTitle(title) {
  const characters = [...title];
  if (characters.length <= MAX_TITLE_LENGTH) return title;
  return `${characters.slice(0, MAX_TITLE_LENGTH).join('').trimEnd()}…`;
}

/** Returns a title such as "Hazard: Loose handrail" for an outbox item or a notice. */
export function selectEntryTitle(state, { entity, recordId, payload, recordTitle }) {
  const record = selectLastKnownRecord(state, entity, recordId);
  const { label } = getEntityDisplay(entity);
  const title = truncateTitle(
    record ? getRecordTitle(entity, record) : (recordTitle ?? getRecordTitle(entity, payload)),
  );
  return title.toLowerCase().includes(label.toLowerCase()) ? title : `${label}: ${title}`;
}

export const useEntryTitle = (entry) => useSelector((state) => selectEntryTitle(state, entry));
