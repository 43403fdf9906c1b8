import { createSelector } from '@reduxjs/toolkit';
import { listHazards } from '../../domain/jhaSteps';
import { createMatchIndex } from '../utils/matchIndex';
import { selectDrafts } from './slices/draftsSlice';
import { selectRecords } from './slices/recordsSlice';

const selectJhas = (state) => selectRecords(state, 'jha');

const compareByRecency = (left, right) =>
  right.date.localeCompare(left.date) || right.createdAt.localeCompare(left.createdAt);

/** Submitted and reviewed JHAs, the newest first. */
export const selectSubmittedJhas = createSelector([selectJhas], (jhas) =>
  jhas.filter((jha) => jha.status !== 'draft').sort(compareByRecency),
);

const selectSyncedDrafts = createSelector([selectJhas], (jhas) =>
  jhas.filter((jha) => jha.status === 'draft'),
);

/** The member's drafts from every phone, shaped as records, the most recently changed first. */
export const selectJhaDrafts = createSelector(
  [selectDrafts, selectSyncedDrafts],
  (drafts, syncedDrafts) => {
    const localDrafts = drafts
      .filter((draft) => draft.kind === 'jha')
      .map(({ id, values, updatedAt }) => ({ ...values, id, updatedAt, status: 'draft' }));
    const isLocal = (jha) => localDrafts.some((draft) => draft.id === jha.id);
    return [...localDrafts, ...syncedDrafts.filter((jha) => !isLocal(jha))].sort((left, right) =>
      right.updatedAt.localeCompare(left.updatedAt),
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
