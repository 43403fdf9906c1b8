/** A JHA draft is a local draft while its form is open, and a synced record once it is closed. */
import { deleteDraft, selectDraft } from './slices/draftsSlice';
import { createRecord, deleteRecord, selectRecord } from './slices/recordsSlice';

/** Moves the local draft, if there is one, to the outbox. If that fails, the local draft stays. */
export const queueJhaDraft = (id) => async (dispatch, getState) => {
  const draft = selectDraft(getState(), 'jha', id);
  if (!draft) return;
  // A refused JHA must stay failed until it is submitted again, not become a draft unnoticed.
  const record = selectRecord(getState(), 'jha', id);
  if (record && record.status !== 'draft') return;
  await dispatch(createRecord('jha', id, { ...draft.values, status: 'draft' }));
  // The form may have been opened and changed again while the record was being stored.
  if (selectDraft(getState(), 'jha', id) === draft) await dispatch(deleteDraft('jha', id));
};

export const deleteJhaDraft = (id) => async (dispatch) => {
  await dispatch(deleteRecord('jha', id));
  await dispatch(deleteDraft('jha', id));
};
