import { Badge } from '../common';

const BADGES = {
  pending: { label: 'Not sent yet', icon: 'cloud-upload', tone: 'warning' },
  failed: { label: 'Failed to send', icon: 'alert-circle', tone: 'danger' },
};

/** Marks a record that has unsent changes. It renders nothing for any other record. */
export function SyncStateBadge({ record }) {
  return record.syncState ? <Badge {...BADGES[record.syncState]} /> : null;
}
