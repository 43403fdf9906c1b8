import { isEqual } from '../../../../domain/equality.js';

const getOwnSiteId = (record) => record.siteId;

/** For each entity that a snapshot is computed from, the site that a record affects. */
const SITE_ID_GETTERS = {
  site: (record) => record.id,
  hazard: getOwnSiteId,
  incident: getOwnSiteId,
  observation: getOwnSiteId,
  injuryCase: getOwnSiteId,
  siteHours: getOwnSiteId,
};

/** Fields that can affect the snapshot of any site. */
const ORGANIZATION_WIDE_FIELDS = {
  organization: ['industry'],
  member: ['active', 'siteIds'],
};

const affectsEverySite = ({ entity, previous, next }) =>
  ORGANIZATION_WIDE_FIELDS[entity]?.some((field) => !isEqual(previous?.[field], next?.[field]));

/** Marks scores for recomputation by the next pull, which keeps that work out of pushes. */
export function markStaleScores(changes, { counter, now }) {
  const siteIds = changes
    .filter(({ entity }) => entity in SITE_ID_GETTERS)
    .flatMap(({ entity, previous, next }) =>
      [previous, next].filter(Boolean).map(SITE_ID_GETTERS[entity]),
    );
  counter.staleSiteIds = [...new Set([...counter.staleSiteIds, ...siteIds])];
  if (changes.some(affectsEverySite)) counter.scoresExpireAt = now;
}
