import { RATING_SCALES } from '../config/risk';
import { formatDate } from './siteTime';

const REPORTED_EVENT = { title: 'Reported', icon: 'flag', tone: 'danger' };

const STATUS_EVENTS = {
  open: { title: 'Reopened', icon: 'refresh', tone: 'warning' },
  controlled: { title: 'Marked as controlled', icon: 'shield-checkmark', tone: 'success' },
  closed: { title: 'Closed', icon: 'checkmark-circle', tone: 'success' },
};

const describeRatingChange = ({ field, from, to }) => ({
  title: `${RATING_SCALES[field].label} changed from ${from} to ${to}`,
  icon: to > from ? 'trending-up' : 'trending-down',
  tone: to > from ? 'warning' : 'success',
});

const DESCRIBERS = {
  status: ({ from, to }) => (from === null ? REPORTED_EVENT : STATUS_EVENTS[to]),
  ownerId: ({ to }, getMemberName) => ({
    title: to ? `Assigned to ${getMemberName(to)}` : 'Owner removed',
    icon: 'person',
    tone: 'info',
  }),
  dueDate: ({ to }) => ({
    title: to ? `Due date set to ${formatDate(to)}` : 'Due date removed',
    icon: 'calendar',
    tone: 'info',
  }),
  likelihood: describeRatingChange,
  severity: describeRatingChange,
};

/** Returns each history entry with its `title`, `icon` and `tone`, oldest first. */
export const listHazardEvents = ({ history }, getMemberName) =>
  history.map((entry) => ({ ...entry, ...DESCRIBERS[entry.field](entry, getMemberName) }));
