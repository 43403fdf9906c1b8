import { createSelector } from '@reduxjs/toolkit';
import { listHazards } from '../../domain/jhaSteps';
import { compareTimes } from '../utils/compare';
import { createMatchIndex } from '../utils/matchIndex';
import { selectDrafts } from './slices/draftsSlice';
import { selectRecords, selectRecordsById } from './slices/recordsSlice';

const selectJhas = (state) => selectRecords(state, 'jha');

const compareByRecency = (left, right) =>
  compareTimes(right.date, left.date) || compareTimes(right.createdAt, left.createdAt);

/** Submitted and reviewed JHAs, the newest first. */
export const selectSubmittedJhas = createSelector([selectJhas], (jhas) =>
  jhas.filter((jha) => jha.status !== 'draft').sort(compareByRecency),
);

const selectSyncedDrafts = createSelector([selectJhas], (jhas) =>
  jhas.filter((jha) => jha.status === 'draft'),
);

/** A submitted JHA can be edited only if the server refused it. */
export const isJhaEditable = (jha) =>
  jha.status === 'draft' || (jha.status === 'submitted' && jha.syncState === 'failed');

/** The member's drafts from every phone, shaped as records, the most recently changed first. */
export const selectJhaDrafts = createSelector(
  [selectDrafts, (state) => selectRecordsById(state, 'jha'), selectSyncedDrafts],
  (drafts, jhasById, syncedDrafts) => {
    const localDrafts = drafts
      .filter(({ kind, id }) => kind === 'jha' && (!jhasById[id] || isJhaEditable(jhasById[id])))
      .map(({ id, values, updatedAt }) => ({ ...values, id, updatedAt, status: 'draft' }));
    const isLocal = (jha) => localDrafts.some((draft) => draft.id === jha.id);
    return [...localDrafts, ...syncedDrafts.filter((jha) => !isLocal(jha))].sort((left, right) =>
      compareTimes(right.updatedAt, left.updatedAt),
    );
  },
);

const selectKnownHazards = createSelector(
  [selectSubmittedJhas, (state) => selectRecords(state, 'jhaTemplate')],
  (jhas, templates) => [...jhas, ...templates].flatMap(({ steps }) => listHazards(steps)),
);

export const selectHazardIndex = createSelector([selectKnownHazards], createMatchIndex);

export const selectControlIndex = createSelector([selectKnownHazards], (hazards) =>
  createMatchIndex(hazards.flatMap((hazard) => hazard.controls.map((text) => ({ text })))),
);
