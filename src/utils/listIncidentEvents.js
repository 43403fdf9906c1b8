import { compareTimes } from './compare';

const STATUS_EVENTS = {
  open: { title: 'Reopened', icon: 'refresh', tone: 'warning' },
  investigating: { title: 'Investigation opened', icon: 'search', tone: 'warning' },
  closed: { title: 'Closed', icon: 'checkmark-circle', tone: 'success' },
};

const describeNote = ({ id, text, createdAt, authorId }) => ({
  id,
  at: createdAt,
  by: authorId,
  title: text,
  icon: 'chatbubble',
  tone: 'info',
});

/** Returns the report, the status changes and those of `notes` that are its own, oldest first. */
export function listIncidentEvents({ id, createdAt, reporterId, history }, notes) {
  return [
    {
      id: 'report',
      at: createdAt,
      by: reporterId,
      title: 'Reported',
      icon: 'flag',
      tone: 'danger',
    },
    ...history.map(({ status, ...entry }, index) => ({
      id: String(index),
      ...entry,
      ...STATUS_EVENTS[status],
    })),
    ...notes.filter((note) => note.incidentId === id).map(describeNote),
  ].sort((left, right) => compareTimes(left.at, right.at));
}
