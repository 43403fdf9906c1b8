const getOwnSiteId = (record) => record.siteId;

/** For each entity that a snapshot is computed from, the site that a record affects. */
const SITE_ID_GETTERS = {
  site: (record) => record.id,
  hazard: getOwnSiteId,
  incident: getOwnSiteId,
  observation: getOwnSiteId,
};

/** Marks scores for recomputation by the next pull, which keeps that work out of pushes. */
export function markStaleScores(changes, { counter }) {
  const siteIds = changes
    .filter(({ entity }) => entity in SITE_ID_GETTERS)
    .flatMap(({ entity, previous, next }) =>
      [previous, next].filter(Boolean).map(SITE_ID_GETTERS[entity]),
    );
  counter.staleSiteIds = [...new Set([...counter.staleSiteIds, ...siteIds])];
}
