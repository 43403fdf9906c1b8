/** Unsubmitted forms, as `{ kind, id, values, updatedAt }`. They exist only on this phone. */
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { ENTITIES } from '../../../domain/entities';
import { PREFIXES } from '../../sync/memberStorage';
import { compareTimes } from '../../utils/compare';
import { selectRecord } from './recordsSlice';
import { sessionChanged } from './sessionSlice';

const getDraftKey = ({ kind, id }) => `${kind}/${id}`;

const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftChanged(state, { payload }) {
      state[getDraftKey(payload)] = payload;
    },
    draftDeleted(state, { payload }) {
      delete state[getDraftKey(payload)];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionChanged, (_state, { payload }) =>
      Object.fromEntries((payload.drafts ?? []).map((draft) => [getDraftKey(draft), draft])),
    ),
});

export const draftsReducer = draftsSlice.reducer;

function hasSubmittedRecord(state, { kind, id }) {
  const record = kind in ENTITIES ? selectRecord(state, kind, id) : null;
  return record !== null && !ENTITIES[kind].isDraft(record);
}

// The app can be killed after a form's record is queued and before its draft is deleted.
// A draft with `originalTask` edits an upcoming task, whose record the weekly job stores later.
const isObsolete = (state, draft) =>
  draft.isNewRecord && !draft.values.originalTask && hasSubmittedRecord(state, draft);

/** Resolves once the draft is in storage. */
export const saveDraft =
  (kind, id, values) =>
  async (dispatch, getState, { connection, clock }) => {
    const isNewRecord = !hasSubmittedRecord(getState(), { kind, id });
    const draft = { kind, id, values, isNewRecord, updatedAt: clock.now().toISOString() };
    const write = connection.memberStorage.write(PREFIXES.draft + getDraftKey(draft), draft);
    dispatch(draftsSlice.actions.draftChanged(draft));
    await write;
  };

export const deleteDraft =
  (kind, id) =>
  async (dispatch, _getState, { connection }) => {
    await connection.memberStorage.remove([PREFIXES.draft + getDraftKey({ kind, id })]);
    dispatch(draftsSlice.actions.draftDeleted({ kind, id }));
  };

export function selectDraft(state, kind, id) {
  const draft = state.drafts[getDraftKey({ kind, id })];
  return draft && !isObsolete(state, draft) ? draft : null;
}

/** Every draft, the most recently changed first. */
export const selectDrafts = createSelector(
  [(state) => state.drafts, (state) => state.sync],
  (drafts, sync) =>
    Object.values(drafts)
      .filter((draft) => !isObsolete({ sync }, draft))
      .sort((left, right) => compareTimes(right.updatedAt, left.updatedAt)),
);
