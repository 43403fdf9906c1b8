import { ListGroup, Screen, SectionHeader } from '../../components/common';
import { DraftList } from '../../components/report/DraftList';
import { NewReportTiles } from '../../components/report/NewReportTiles';
import { RecordListRow } from '../../components/report/RecordListRow';
import { SyncStatusPill } from '../../components/sync/SyncStatusPill';
import { RECORD_LISTS } from '../../config/reportMenu';
import { useSyncNow } from '../../hooks/useSync';

export function ReportScreen() {
  const syncNow = useSyncNow();
  return (
    <Screen isTab title="Report" right={<SyncStatusPill />} onRefresh={syncNow}>
      <NewReportTiles />
      <DraftList />
      <SectionHeader title="Records" />
      <ListGroup>
        {RECORD_LISTS.map((list) => (
          <RecordListRow key={list.route} {...list} />
        ))}
      </ListGroup>
    </Screen>
  );
}
