import { canAccessSite, hasRole } from '../../../../domain/permissions.js';
import { hasRecurrenceEnded, isUpcomingWeek } from '../../../../domain/tasks.js';

const supervisesSite = (member, siteId) =>
  hasRole(member, 'supervisor') && canAccessSite(member, siteId);

/** An upcoming week's task belonged to its recurrence's assignee before it was stored. */
function getPreviousTask({ previous, next, getRecord }) {
  if (previous) return previous;
  const recurrence = getRecord('taskRecurrence', next.recurrenceId);
  return recurrence && isUpcomingWeek(recurrence, next.weekStart) ? recurrence : null;
}

const createAssignmentRule = ({
  field,
  isOpen,
  getPrevious = (change) => change.previous,
  ...rule
}) => ({
  ...rule,
  isAssignment: true,
  // A job has no member, so the tasks that it generates at midnight wake nobody.
  isTriggered: (change) =>
    Boolean(change.member && change.next[field]) &&
    change.next[field] !== getPrevious(change)?.[field] &&
    isOpen(change),
  isRecipient: (member, { next }) => member.id === next[field],
});

/**
 * Which change of each entity notifies whom. The text appears on lock screens and in e-mail, so it
 * names only the site: never a person, an injury or anything typed into the record.
 */
export const NOTIFICATION_RULES = {
  incident: {
    title: 'Incident reported',
    getBody: (site) => `A new report at ${site.name} needs your review.`,
    // Correcting the site tells the supervisors who could not see the report before.
    isTriggered: ({ previous, next }) => previous?.siteId !== next.siteId,
    isRecipient: (member, { previous }, site) =>
      supervisesSite(member, site.id) && !(previous && supervisesSite(member, previous.siteId)),
  },
  inspection: {
    title: 'Inspection failed',
    getBody: (site) => `Equipment at ${site.name} failed an inspection.`,
    isTriggered: ({ previous, next }) => previous === null && next.result === 'fail',
    isRecipient: (member, _change, site) => supervisesSite(member, site.id),
  },
  hazard: createAssignmentRule({
    title: 'Hazard assigned to you',
    getBody: (site) => `You now own a hazard at ${site.name}.`,
    field: 'ownerId',
    isOpen: ({ next }) => next.status !== 'closed',
  }),
  controlAction: createAssignmentRule({
    title: 'Action assigned to you',
    getBody: (site) => `You have a new action at ${site.name}.`,
    field: 'assigneeId',
    isOpen: ({ next }) => !next.done,
  }),
  safetyTask: createAssignmentRule({
    title: 'Task assigned to you',
    getBody: (site) => `You have a new safety task at ${site.name}.`,
    field: 'assigneeId',
    isOpen: ({ next }) => next.status === 'pending',
    getPrevious: getPreviousTask,
    getRecurrenceId: (task) => task.recurrenceId,
  }),
  taskRecurrence: createAssignmentRule({
    title: 'Weekly task assigned to you',
    getBody: (site) => `You have a new weekly task at ${site.name}.`,
    field: 'assigneeId',
    // A new recurrence is announced by its first task.
    isOpen: ({ previous, next }) => previous !== null && !hasRecurrenceEnded(next),
    getRecurrenceId: (recurrence) => recurrence.id,
  }),
};
