import { callRiskModel } from '../callRiskModel.js';
import { loadSiteRisks } from '../scores/loadSiteRisks.js';
import { loadAccessibleSites } from '../sites/loadAccessibleSites.js';
import { predictionSchema } from './predictionSchemas.js';

/** A what-if run: it reads the site's current state and stores nothing. */
export async function predictIncident(services, member, { siteId, ...job }) {
  const { database, clock, riskModel } = services;
  const sites = await loadAccessibleSites(database, member, siteId);
  const [{ modelInput }] = await loadSiteRisks(database, member.orgId, sites, clock.now());
  return callRiskModel(() => riskModel.predictIncident({ ...modelInput, job }), predictionSchema);
}
