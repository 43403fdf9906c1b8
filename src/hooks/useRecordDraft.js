import { useDispatch } from 'react-redux';
import { createRecord, updateRecord } from '../store/slices/recordsSlice';
import { useDraft } from './useDraft';
import { useRecord } from './useRecords';

// The draft of an edit keeps what it started from, so that only the user's own changes are sent.
function createEditValues(record, fieldNames) {
  const values = Object.fromEntries(fieldNames.map((name) => [name, record[name]]));
  return { ...values, originalValues: values };
}

/**
 * Extends `useDraft` for a form that creates or edits one record, with `isEditing` and
 * `queueRecord(values, creationOptions)`, which is for `draft.submit`.
 *
 * @param {object} [routeParams] `id` of a record or draft to continue, or `initialValues`.
 * @param {object} defaultValues A value for each field of the form.
 */
export function useRecordDraft(entity, routeParams, defaultValues) {
  const { id, initialValues } = routeParams ?? {};
  const dispatch = useDispatch();
  const record = useRecord(entity, id);
  const draft = useDraft(entity, id, () =>
    record
      ? createEditValues(record, Object.keys(defaultValues))
      : { ...defaultValues, ...initialValues },
  );

  const queueRecord = ({ originalValues, ...values }, creationOptions) =>
    dispatch(
      originalValues
        ? updateRecord(entity, draft.id, values, { initialValues: originalValues })
        : createRecord(entity, draft.id, values, creationOptions),
    );

  return { ...draft, isEditing: Boolean(draft.values.originalValues), queueRecord };
}
