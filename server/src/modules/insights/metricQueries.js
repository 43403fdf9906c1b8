/** Each query takes `{ database, orgId, member, periods }` and returns rows with `count` out of `total`. */
import { sql } from 'drizzle-orm';
import { equipment, inspections } from '../../db/schema/equipment.js';
import { controlActions, hazards } from '../../db/schema/hazards.js';
import { incidents } from '../../db/schema/incidents.js';
import { jhas } from '../../db/schema/jhas.js';
import { observations } from '../../db/schema/observations.js';
import { safetyTasks } from '../../db/schema/tasks.js';
import { createIncidentAccessCondition } from '../createIncidentAccessCondition.js';
import { isInPeriod, selectByPeriod, toSiteDate } from './periods.js';
import { filterByPeriod } from './rowTotals.js';

export const isAtSite = (table, { orgId }) =>
  sql`${table.orgId} = ${orgId} and ${table.siteId} = "siteId"`;

/** Work that is due today and not yet done is neither on time nor late, so it is left out. */
const isDueAndDecided = (dueDate, doneAt) =>
  sql`${dueDate} between "startDate" and "endDate" and (${doneAt} is not null or ${dueDate} < today)`;

const countOnTime = (dueDate, doneAt) =>
  sql`count(*) filter (where ${toSiteDate(doneAt)} <= ${dueDate})::int`;

export const selectTasksOnTime = (scope) =>
  selectByPeriod(
    scope,
    sql`select coalesce(assignee_id, completed_by) as "memberId", count(*)::int as total,
        ${countOnTime(safetyTasks.dueDate, safetyTasks.completedAt)} as count
      from ${safetyTasks}
      where ${isAtSite(safetyTasks, scope)}
        and ${isDueAndDecided(safetyTasks.dueDate, safetyTasks.completedAt)}
      group by 1`,
  );

const selectActionSiteId = ({ orgId }) => sql`coalesce(
  (select site_id from ${hazards} where org_id = ${orgId} and id = ${controlActions.hazardId}),
  (select site_id from ${incidents} where org_id = ${orgId} and id = ${controlActions.incidentId}))`;

/** The actions are materialized, so that each one's site is looked up once and not once per site. */
export function selectActionsOnTime(scope) {
  const startDates = filterByPeriod(scope.periods, true).map(({ startDate }) => startDate);
  return selectByPeriod(
    scope,
    sql`select coalesce(assignee_id, done_by) as "memberId", count(*)::int as total,
        ${countOnTime(sql`due_date`, sql`done_at`)} as count
      from actions
      where "isCurrent" and site_id = "siteId" and ${isDueAndDecided(sql`due_date`, sql`done_at`)}
      group by 1`,
    sql`with actions as materialized (
      select assignee_id, due_date, done_at, done_by, ${selectActionSiteId(scope)} as site_id
      from ${controlActions}
      where org_id = ${scope.orgId} and due_date >= ${startDates.sort()[0] ?? null})`,
  );
}

/** Counts the actions that were overdue at the end of each period. */
export const selectOverdueActions = (scope) =>
  selectByPeriod(
    scope,
    sql`select count(*)::int as count
      from ${controlActions}
      where org_id = ${scope.orgId} and coalesce(done_at, 'infinity') >= "endAt"
        and created_at < "endAt" and coalesce(due_date < "endDate", false)
        and "siteId" = ${selectActionSiteId(scope)}`,
  );

/** `count` is the sum of the days from report to control, over `total` hazards. */
export const selectDaysToControl = (scope) =>
  selectByPeriod(
    scope,
    sql`select count(*)::int as total,
        coalesce(sum(greatest(0, extract(epoch from controlled_at - created_at))) / 86400, 0)::float8 as count
      from ${hazards}
      where ${isAtSite(hazards, scope)} and ${isInPeriod(hazards.controlledAt)}`,
  );

/**
 * Counts the equipment that was not overdue at the end of each period. An item that has been
 * inspected since, and has no earlier inspection on record, is left out: its state is unknown.
 */
export const selectInspectionsCurrent = (scope) =>
  selectByPeriod(
    scope,
    sql`select count(*)::int as total,
        count(*) filter (
          where ${toSiteDate(sql`inspected_at`)} + inspection_interval_days >= "endDate"
        )::int as count
      from ${equipment}, lateral (
        select case when last_inspected_at >= "endAt" then (
          select max(created_at) from ${inspections}
          where org_id = ${scope.orgId} and equipment_id = ${equipment.id}
            and kind = 'periodic' and created_at < "endAt"
        ) else last_inspected_at end as inspected_at
      ) as latest
      where ${isAtSite(equipment, scope)} and status <> 'retired' and created_at < "endAt"
        and (inspected_at is not null or last_inspected_at is null)`,
  );

export const selectJhasReviewed = (scope) =>
  selectByPeriod(
    scope,
    sql`select author_id as "memberId", count(*)::int as total,
        count(*) filter (where status = 'reviewed')::int as count
      from ${jhas}
      where ${isAtSite(jhas, scope)} and date between "startDate" and "endDate" and status <> 'draft'
      group by 1`,
  );

export const selectInspectionCounts = (scope) =>
  selectByPeriod(
    scope,
    sql`select inspector_id as "memberId", count(*)::int as total
      from ${equipment} join ${inspections}
        on ${inspections.orgId} = ${scope.orgId} and equipment_id = ${equipment.id}
      where "isCurrent" and ${isAtSite(equipment, scope)} and ${isInPeriod(inspections.createdAt)}
      group by 1`,
  );

export const selectObservationCounts = (scope) =>
  selectByPeriod(
    scope,
    sql`select author_id as "memberId", count(*)::int as total
      from ${observations}
      where ${isAtSite(observations, scope)} and ${isInPeriod(observations.createdAt)}
      group by 1`,
  );

/**
 * Returns who reported a hazard or an incident, and deliberately not how many. In a small crew the
 * share would identify an incident's reporter, so only incidents that the member may read count.
 */
export const selectReporters = (scope) =>
  selectByPeriod(
    scope,
    sql`select reporter_id as "memberId" from ${hazards}
      where ${isAtSite(hazards, scope)} and ${isInPeriod(hazards.createdAt)}
      union
      select reporter_id from ${incidents}
      where ${isAtSite(incidents, scope)} and ${isInPeriod(incidents.occurredAt)}
        and ${createIncidentAccessCondition(scope.member)}`,
  );
