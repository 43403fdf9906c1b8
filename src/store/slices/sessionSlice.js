import { createSlice } from '@reduxjs/toolkit';

/**
 * `status` is one of:
 * - `starting`: storage is being read.
 * - `unreadable`: unsent work could not be read; `restoreSession` tries again.
 * - `signedOut`
 * - `needsOrganization`: signed in as `email`, with `invites`, but not yet a member.
 * - `signedIn`
 * - `expired`: the server refused the token. Everything is kept for the next sign-in of `email`.
 * - `deactivated`: the member's records are erased; `unsentWork` is `{ items, drafts, notices }`.
 */
const initialState = {
  status: 'starting',
  email: null,
  organization: null,
  invites: [],
  unsentWork: null,
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** The other slices answer this action too, by dropping the previous member's data. */
    sessionChanged: (_state, { payload }) => ({ ...initialState, ...payload.session }),
  },
});

export const { sessionChanged } = sessionSlice.actions;
export const sessionReducer = sessionSlice.reducer;

export const selectSession = (state) => state.session;
export const selectSessionStatus = (state) => state.session.status;
