import { RATING_SCALES } from '../../config/risk';
import { useGetMemberName, useIsSoloOrganization } from '../../hooks/useMembers';
import { useSiteDate, useSiteTimeZone } from '../../hooks/useSites';
import { joinDetails } from '../../utils/joinDetails';
import { formatDate, formatRelativeTime } from '../../utils/siteTime';
import { Card, Timeline } from '../common';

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

export function HazardHistory({ hazard }) {
  const getMemberName = useGetMemberName();
  const isSolo = useIsSoloOrganization();
  const timeZone = useSiteTimeZone(hazard.siteId);
  const today = useSiteDate(hazard.siteId);
  const entries = hazard.history.filter(({ field }) => !isSolo || field !== 'ownerId');
  const items = entries.map((entry, index) => ({
    id: String(index),
    subtitle: joinDetails(getMemberName(entry.by), formatRelativeTime(entry.at, timeZone, today)),
    ...DESCRIBERS[entry.field](entry, getMemberName),
  }));
  return (
    <Card title="History">
      <Timeline items={items.reverse()} />
    </Card>
  );
}
