import { useSelector } from 'react-redux';
import { EmptyState, ListScreen } from '../../components/common';
import { FailedItemRow } from '../../components/sync/FailedItemRow';
import { NoticeRow } from '../../components/sync/NoticeRow';
import { PendingItemRow } from '../../components/sync/PendingItemRow';
import { SyncSummary } from '../../components/sync/SyncSummary';
import { useSyncNow } from '../../hooks/useSync';
import { selectFailedItems, selectNotices, selectPendingItems } from '../../store/slices/syncSlice';
import { createSection } from '../../utils/listSections';

const createRows = (Row, entries) => entries.map((entry) => ({ id: entry.id, Row, entry }));

export function SyncScreen() {
  const syncNow = useSyncNow();
  const failedRows = createRows(FailedItemRow, useSelector(selectFailedItems));
  const noticeRows = createRows(NoticeRow, useSelector(selectNotices));
  const pendingRows = createRows(PendingItemRow, useSelector(selectPendingItems));
  return (
    <ListScreen
      title="Sync"
      onRefresh={syncNow}
      header={<SyncSummary />}
      items={[
        ...createSection('Needs you', [...failedRows, ...noticeRows]),
        ...createSection('Waiting to send', pendingRows),
      ]}
      renderItem={({ id, Row, entry }) => <Row key={id} entry={entry} />}
      empty={
        <EmptyState
          icon="cloud-done-outline"
          title="Nothing waiting to send"
          message="Work you save without signal is listed here until it reaches your team."
        />
      }
    />
  );
}
