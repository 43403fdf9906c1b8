import { useSelector } from 'react-redux';
import { selectOutboxItems } from '../../store/slices/syncSlice';
import { Badge } from '../common';
import { SyncStateBadge } from '../sync/SyncStateBadge';

const PHOTO_BADGES = {
  pending: { label: 'Photos not sent yet', icon: 'images', tone: 'warning' },
  failed: { label: 'Photos failed to send', icon: 'alert-circle', tone: 'danger' },
};

const changesOnlyPhotos = ({ op, payload }) =>
  op === 'upsert' && Object.keys(payload).every((name) => name === 'photoKeys');

/** A `SyncStateBadge` that names the photos when the server has the rest of `record`. */
export function ReportSyncBadge({ record }) {
  const outboxItems = useSelector(selectOutboxItems);
  const recordItems = outboxItems.filter((item) => item.recordId === record.id);
  return recordItems.length > 0 && recordItems.every(changesOnlyPhotos) ? (
    <Badge {...PHOTO_BADGES[record.syncState]} />
  ) : (
    <SyncStateBadge record={record} />
  );
}
