import { addDays, addMinutesToInstant } from '../../../../domain/dates.js';
import { getRiskSnapshotId } from '../../../../domain/entities/riskSnapshot.js';
import { isEqual } from '../../../../domain/equality.js';
import { callRiskModel } from '../callRiskModel.js';
import { predictionSchema } from '../prediction/predictionSchemas.js';
import { selectActiveSites } from '../sites/siteQueries.js';
import { getSiteDate, getSiteDayStart } from '../siteTime.js';
import { runWriteTransaction } from '../sync/WriteTransaction.js';
import { loadSiteRisks } from './loadSiteRisks.js';
import { selectOrganizationsWithExpiredScores } from './scoreQueries.js';

/** A pull waits for the forecast while holding the organization's write lock. */
const FORECAST_TIMEOUT_MS = 50;
const FORECAST_RETRY_MINUTES = 10;

const haveScoresExpired = ({ scoresExpireAt }, now) =>
  scoresExpireAt !== null && scoresExpireAt <= now;

export const areScoresStale = (counter, now) =>
  counter.staleSiteIds.length > 0 || haveScoresExpired(counter, now);

/** Returns a snapshot's forecast fields, or null if the model fails, which must not fail a sync. */
async function requestForecast({ riskModel, logger }, modelInput) {
  try {
    const { probability, comparison, factors } = await callRiskModel(
      () => riskModel.predictIncident(modelInput),
      predictionSchema,
      FORECAST_TIMEOUT_MS,
    );
    return {
      probability,
      typicalProbability: comparison?.typicalProbability ?? null,
      factors: factors.map(({ name, weight }) => ({ name, weight })),
    };
  } catch (err) {
    logger.error({ err }, 'The risk model gave no forecast for a snapshot');
    return null;
  }
}

function saveSnapshotIfChanged(transaction, values, forecast) {
  const { now } = transaction;
  const id = getRiskSnapshotId(values.siteId, values.date);
  const snapshot = transaction.getRecord('riskSnapshot', id);
  if (snapshot && isEqual(snapshot, { ...snapshot, ...values, ...forecast })) return;
  const forecastValues = forecast && { ...forecast, predictedAt: now };
  transaction.saveRecord('riskSnapshot', id, { ...values, ...forecastValues, computedAt: now });
}

/** @returns {Promise<boolean>} Whether every site got a forecast. */
async function saveSnapshots(transaction, sites) {
  const { services, database, orgId, now } = transaction;
  const risks = await loadSiteRisks(database, orgId, sites, now);
  const forecasts = await Promise.all(
    risks.map((risk) => requestForecast(services, risk.modelInput)),
  );
  await transaction.loadRecords(
    risks.map(({ values }) => getRiskSnapshotId(values.siteId, values.date)),
  );
  risks.forEach(({ values }, index) =>
    saveSnapshotIfChanged(transaction, values, forecasts[index]),
  );
  return forecasts.every(Boolean);
}

const getNextMidnight = (site, now) => getSiteDayStart(site, addDays(getSiteDate(site, now), 1));

/** Recomputes today's snapshot of every site whose inputs or date have changed. */
export function refreshScores(services, orgId) {
  return runWriteTransaction(services, orgId, async (transaction) => {
    const { database, counter, now } = transaction;
    if (!areScoresStale(counter, now)) return;
    const sites = await selectActiveSites(database, orgId);
    const haveExpired = haveScoresExpired(counter, now);
    const staleSites = sites.filter(({ id }) => haveExpired || counter.staleSiteIds.includes(id));
    const isComplete = await saveSnapshots(transaction, staleSites);

    const expiryTimes = [
      ...sites.map((site) => getNextMidnight(site, now)),
      // An earlier retry may still be pending for a site that was not recomputed.
      !haveExpired && counter.scoresExpireAt,
      !isComplete && addMinutesToInstant(now, FORECAST_RETRY_MINUTES),
    ];
    counter.staleSiteIds = [];
    counter.scoresExpireAt = expiryTimes.filter(Boolean).sort()[0] ?? null;
  });
}

/** A job, so that a site has a snapshot for days on which no phone syncs. */
export async function refreshExpiredScores(services) {
  const { database, clock } = services;
  for (const { orgId } of await selectOrganizationsWithExpiredScores(database, clock.now())) {
    await refreshScores(services, orgId);
  }
}
