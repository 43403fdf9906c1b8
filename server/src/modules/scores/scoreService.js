import { addDays } from '../../../../domain/dates.js';
import { getRiskSnapshotId } from '../../../../domain/entities/riskSnapshot.js';
import { isEqual } from '../../../../domain/equality.js';
import { computeSiteScore, getScoreWindowStart } from '../../../../domain/risk.js';
import { selectActiveSites } from '../sites/siteQueries.js';
import { getSiteDate, getSiteDayStart } from '../siteTime.js';
import { runWriteTransaction } from '../sync/WriteTransaction.js';
import { selectOrganizationsWithExpiredScores, selectScoreInputs } from './scoreQueries.js';

const haveScoresExpired = ({ scoresExpireAt }, now) =>
  scoresExpireAt !== null && scoresExpireAt <= now;

export const areScoresStale = (counter, now) =>
  counter.staleSiteIds.length > 0 || haveScoresExpired(counter, now);

function saveSnapshotIfChanged(transaction, id, values) {
  const snapshot = transaction.getRecord('riskSnapshot', id);
  if (snapshot && isEqual(snapshot, { ...snapshot, ...values })) return;
  transaction.saveRecord('riskSnapshot', id, { ...values, computedAt: transaction.now });
}

async function saveSnapshots(transaction, sites) {
  const { database, orgId, now } = transaction;
  const siteDays = sites.map((site) => {
    const date = getSiteDate(site, now);
    return {
      siteId: site.id,
      date,
      snapshotId: getRiskSnapshotId(site.id, date),
      windowStart: getSiteDayStart(site, getScoreWindowStart(date)),
    };
  });
  const inputsBySiteId = await selectScoreInputs(database, orgId, siteDays);
  await transaction.loadRecords(siteDays.map(({ snapshotId }) => snapshotId));
  for (const { siteId, date, snapshotId } of siteDays) {
    const scoreInputs = inputsBySiteId.get(siteId);
    const score = computeSiteScore(scoreInputs);
    saveSnapshotIfChanged(transaction, snapshotId, { siteId, date, score, scoreInputs });
  }
}

function getNextSiteMidnight(sites, now) {
  const midnights = sites.map((site) => getSiteDayStart(site, addDays(getSiteDate(site, now), 1)));
  return midnights.sort()[0] ?? null;
}

/** Recomputes today's snapshot of every site whose inputs or date have changed. */
export function refreshScores(services, orgId) {
  return runWriteTransaction(services, orgId, async (transaction) => {
    const { database, counter, now } = transaction;
    if (!areScoresStale(counter, now)) return;
    const sites = await selectActiveSites(database, orgId);
    const staleSites = haveScoresExpired(counter, now)
      ? sites
      : sites.filter((site) => counter.staleSiteIds.includes(site.id));
    await saveSnapshots(transaction, staleSites);
    counter.staleSiteIds = [];
    counter.scoresExpireAt = getNextSiteMidnight(sites, now);
  });
}

/** A job, so that a site has a snapshot for days on which no phone syncs. */
export async function refreshExpiredScores(services) {
  const { database, clock } = services;
  for (const { orgId } of await selectOrganizationsWithExpiredScores(database, clock.now())) {
    await refreshScores(services, orgId);
  }
}
