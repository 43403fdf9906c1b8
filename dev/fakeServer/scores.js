import moment from 'moment-timezone';
import { getRiskSnapshotId } from '../../domain/entities/riskSnapshot.js';
import { isEqual } from '../../domain/equality.js';
import { computeSiteScore, getScoreWindowStart } from '../../domain/risk.js';

const FIXED_FORECAST = {
  probability: 0.09,
  typicalProbability: 0.06,
  factors: [{ name: 'Fixed answer', weight: 0.5 }],
};

const getSiteDate = (site, instant) => moment.tz(instant, site.timeZone).format('YYYY-MM-DD');

function getScoreInputs(store, site, date) {
  const getSiteRecords = (entity) =>
    store.getRecords(entity).filter((record) => record.siteId === site.id);
  const isInWindow = (instant) => getSiteDate(site, instant) >= getScoreWindowStart(date);
  const openHazards = getSiteRecords('hazard').filter(({ status }) => status === 'open');
  const incidents = getSiteRecords('incident').filter(({ occurredAt }) => isInWindow(occurredAt));
  const observations = getSiteRecords('observation').filter(({ createdAt }) =>
    isInWindow(createdAt),
  );
  return {
    openHazardCount: openHazards.length,
    openHazardScoreSum: openHazards.reduce((sum, { riskScore }) => sum + riskScore, 0),
    incidentCount: incidents.length,
    atRiskObservationCount: observations.filter(({ kind }) => kind === 'at_risk').length,
    safeObservationCount: observations.filter(({ kind }) => kind === 'safe').length,
  };
}

/** Stores today's snapshot of each of an organization's sites whose inputs have changed. */
export function refreshScores({ store, getNow }, orgId) {
  const sites = store.getRecords('site').filter((site) => site.orgId === orgId && !site.archived);
  for (const site of sites) {
    const date = getSiteDate(site, getNow());
    const id = getRiskSnapshotId(site.id, date);
    const scoreInputs = getScoreInputs(store, site, date);
    if (isEqual(store.getRecord('riskSnapshot', id)?.scoreInputs, scoreInputs)) continue;
    const score = computeSiteScore(scoreInputs);
    const values = { siteId: site.id, date, computedAt: getNow(), score, scoreInputs };
    const forecast = { ...FIXED_FORECAST, predictedAt: getNow() };
    store.saveRecord('riskSnapshot', id, { ...values, ...forecast }, { orgId });
  }
}
