import { groupBy } from '../../../../domain/groupBy.js';
import { PERIOD_DAY_COUNTS } from '../../../../domain/insights.js';
import { hasPermission } from '../../../../domain/permissions.js';
import { selectActiveMembers } from '../members/memberQueries.js';
import { loadAccessibleSites } from '../sites/loadAccessibleSites.js';
import { selectScores } from './insightQueries.js';
import { loadThemes } from './loadThemes.js';
import * as metricQueries from './metricQueries.js';
import { createPeriods } from './periods.js';
import { computeRatio, filterByPeriod, sumField } from './rowTotals.js';

const QUERIES = {
  tasks: metricQueries.selectTasksOnTime,
  actions: metricQueries.selectActionsOnTime,
  overdueActions: metricQueries.selectOverdueActions,
  controlledHazards: metricQueries.selectDaysToControl,
  equipment: metricQueries.selectInspectionsCurrent,
  jhas: metricQueries.selectJhasReviewed,
  inspections: metricQueries.selectInspectionCounts,
  observations: metricQueries.selectObservationCounts,
  reporters: metricQueries.selectReporters,
  scores: selectScores,
};

/** One query at a time, so that a request never takes the connections that syncs need. */
async function loadRows(scope) {
  const rows = {};
  for (const [name, selectRows] of Object.entries(QUERIES)) rows[name] = await selectRows(scope);
  return rows;
}

const isAssignedToSite = (member, siteId) => member.siteIds?.includes(siteId) ?? true;

function computeReportingShare(reportRows, members, periods) {
  const reporterIds = new Set(reportRows.map(({ memberId }) => memberId));
  const rows = members
    .filter((member) => periods.some(({ endAt }) => member.createdAt < endAt))
    .map((member) => ({ count: Number(reporterIds.has(member.id)), total: 1 }));
  return computeRatio(rows);
}

function computeMetrics(rows, members, periods) {
  const comparePeriods = (metricRows, computeValue) => ({
    value: computeValue(filterByPeriod(metricRows, true), true),
    previousValue: computeValue(filterByPeriod(metricRows, false), false),
  });
  return {
    tasksOnTime: comparePeriods(rows.tasks, computeRatio),
    daysToControl: comparePeriods(rows.controlledHazards, computeRatio),
    overdueActions: comparePeriods(rows.overdueActions, (counts) => sumField(counts, 'count')),
    inspectionsCurrent: comparePeriods(rows.equipment, computeRatio),
    peopleReporting: comparePeriods(
      [...rows.observations, ...rows.reporters],
      (reports, isCurrent) =>
        computeReportingShare(reports, members, filterByPeriod(periods, isCurrent)),
    ),
    jhasReviewed: comparePeriods(rows.jhas, computeRatio),
  };
}

function rankSites(sites, scoreRows) {
  const getScore = (siteId, isCurrent) =>
    scoreRows.find((row) => row.siteId === siteId && row.isCurrent === isCurrent)?.score ?? null;
  return sites
    .map(({ id, name }) => ({
      id,
      name,
      score: getScore(id, true),
      previousScore: getScore(id, false),
    }))
    .sort((left, right) => right.score - left.score || left.name.localeCompare(right.name));
}

/** People are listed by name and without incidents, so that reporting one never costs anybody. */
function listMemberFigures(members, rows) {
  const [tasks, actions, jhas, inspections, observations] = [
    rows.tasks,
    rows.actions,
    rows.jhas,
    rows.inspections,
    rows.observations,
  ].map((ownRows) => groupBy(filterByPeriod(ownRows, true), (row) => row.memberId));
  return members
    .map(({ id, displayName }) => {
      const sumOwn = (rowsByMemberId, field) => sumField(rowsByMemberId.get(id) ?? [], field);
      return {
        id,
        displayName,
        tasks: { onTimeCount: sumOwn(tasks, 'count'), dueCount: sumOwn(tasks, 'total') },
        actions: { onTimeCount: sumOwn(actions, 'count'), dueCount: sumOwn(actions, 'total') },
        jhaCount: sumOwn(jhas, 'total'),
        inspectionCount: sumOwn(inspections, 'total'),
        observationCount: sumOwn(observations, 'total'),
      };
    })
    .sort((left, right) => left.displayName.localeCompare(right.displayName));
}

/** Measures the member's sites, or only `siteId`. A worker gets no other person's figures. */
export async function getInsights({ database, clock }, member, { period, siteId }) {
  const sites = await loadAccessibleSites(database, member, siteId);
  const now = clock.now();
  const periods = sites.flatMap((site) => createPeriods(site, PERIOD_DAY_COUNTS[period], now));
  const scope = { database, orgId: member.orgId, member, periods };

  const rows = await loadRows(scope);
  const siteMembers = (await selectActiveMembers(database, member.orgId)).filter((siteMember) =>
    sites.some((site) => isAssignedToSite(siteMember, site.id)),
  );
  const visibleMembers = siteMembers.filter(
    ({ id }) => id === member.id || hasPermission(member, 'viewTeamInsights'),
  );
  return {
    startDate: periods[0]?.startDate ?? null,
    endDate: periods[0]?.endDate ?? null,
    metrics: computeMetrics(rows, siteMembers, periods),
    sites: rankSites(sites, rows.scores),
    members: listMemberFigures(visibleMembers, rows),
    themes: await loadThemes(scope),
  };
}
