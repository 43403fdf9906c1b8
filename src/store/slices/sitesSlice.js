import { createSelector } from '@reduxjs/toolkit';
import { ENTITIES } from '../../../domain/entities';
import { canAccessSite } from '../../../domain/permissions';
import { compareNames, compareTimes } from '../../utils/compare';
import { saveCachedValue, selectCachedValue } from './cacheSlice';
import { selectMember, selectRecords } from './recordsSlice';
import { selectIsLoadingRecords } from './syncSlice';

const CURRENT_SITE_CACHE_KEY = 'currentSiteId';
const FIELD_WORK_ENTITIES = ['jha', 'hazard', 'observation', 'incident'];

const compareByCreation = (left, right) => compareTimes(left.createdAt, right.createdAt);

/** The sites that the member can work at, by name, without archived ones. */
export const selectSites = createSelector(
  [(state) => selectRecords(state, 'site'), selectMember],
  (sites, member) =>
    sites
      .filter((site) => !site.archived && canAccessSite(member, site.id))
      .sort((left, right) => compareNames(left.name, right.name)),
);

function listSubmittedRecords(entity, records, member) {
  const { authorField, isDraft } = ENTITIES[entity];
  return records.filter((record) => record[authorField] === member.id && !isDraft(record));
}

/** The site of the member's latest JHA or report, or else the oldest of their sites. */
const selectDefaultSite = createSelector(
  [
    selectSites,
    selectMember,
    ...FIELD_WORK_ENTITIES.map((entity) => (state) => selectRecords(state, entity)),
  ],
  (sites, member, ...recordLists) => {
    const sitesById = new Map(sites.map((site) => [site.id, site]));
    const latestRecord = FIELD_WORK_ENTITIES.flatMap((entity, index) =>
      listSubmittedRecords(entity, recordLists[index], member),
    )
      .filter((record) => sitesById.has(record.siteId))
      .sort(compareByCreation)
      .at(-1);
    return sitesById.get(latestRecord?.siteId) ?? [...sites].sort(compareByCreation)[0] ?? null;
  },
);

function selectSavedSite(state) {
  const siteId = selectCachedValue(state, CURRENT_SITE_CACHE_KEY)?.value;
  return selectSites(state).find((site) => site.id === siteId);
}

export const selectCurrentSite = (state) => selectSavedSite(state) ?? selectDefaultSite(state);

/** Returns the default site's ID while no site is saved and every record is loaded, or null. */
export function selectUnsavedSiteId(state) {
  if (selectSavedSite(state) || selectIsLoadingRecords(state)) return null;
  return selectDefaultSite(state)?.id ?? null;
}

export const setCurrentSite = (siteId) => saveCachedValue(CURRENT_SITE_CACHE_KEY, siteId);
