import { useRef, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { deleteDraft, saveDraft, selectDraft, selectDrafts } from '../store/slices/draftsSlice';
import { useFocusedSelector } from './useFocusedSelector';
import { useFormValues } from './useFormValues';
import { useServices } from './useServices';

/** The draft ID of a form that keeps one unfinished new record, such as an invite. */
export const NEW_RECORD_DRAFT_ID = 'new';

const SAVE_LABELS = { unsaved: '', saved: 'Saved', failed: 'Not saved' };

/** Returns every draft, `{ kind, id, values, updatedAt }`, the most recently changed first. */
export const useDrafts = () => useFocusedSelector(selectDrafts);

/**
 * Holds a form's values and stores them on the phone at each change. The arguments are read once.
 *
 * @param {string} kind The entity's name, or another name for a form that writes several records.
 * @param {string} [existingId] The draft or record to continue. Without it, the draft gets a new ID.
 * @param {object | (() => object)} initialValues Used if no draft is stored.
 */
export function useDraft(kind, existingId, initialValues) {
  const { createId } = useServices();
  const dispatch = useDispatch();
  const store = useStore();
  const [id] = useState(() => existingId ?? createId());
  const [storedDraft] = useState(() => selectDraft(store.getState(), kind, id));
  const [saveState, setSaveState] = useState(storedDraft ? 'saved' : 'unsaved');
  const isClosedRef = useRef(false);
  const pendingChangeRef = useRef(null);

  const formValues = useFormValues(storedDraft?.values ?? initialValues, (values) => {
    if (isClosedRef.current) return;
    dispatch(saveDraft(kind, id, values)).then(
      () => setSaveState('saved'),
      () => setSaveState('failed'),
    );
  });

  async function discard() {
    await dispatch(deleteDraft(kind, id));
    isClosedRef.current = true;
  }

  /** Makes `submit` wait for `change`, a promise that will set values, and returns that promise. */
  function delaySubmitUntil(change) {
    pendingChangeRef.current = change;
    return change;
  }

  /** Calls `queueRecord(values)`, and deletes the draft only if that succeeds. */
  async function submit(queueRecord) {
    await pendingChangeRef.current;
    const result = await queueRecord(formValues.getValues());
    isClosedRef.current = true;
    // The record is safe, and a draft that outlives it is not listed.
    await discard().catch(() => {});
    return result;
  }

  return {
    ...formValues,
    kind,
    id,
    delaySubmitUntil,
    saveState,
    saveLabel: SAVE_LABELS[saveState],
    submit,
    discard,
  };
}
