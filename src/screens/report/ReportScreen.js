import { ChooserTile, Grid, ListGroup, Screen, SectionHeader } from '../../components/common';
import { DraftList } from '../../components/report/DraftList';
import { RecordListRow } from '../../components/report/RecordListRow';
import { SyncStatusPill } from '../../components/sync/SyncStatusPill';
import { NEW_REPORT_TILES, RECORD_LISTS } from '../../config/reportMenu';
import { useSyncNow } from '../../hooks/useSync';

export function ReportScreen({ navigation }) {
  const syncNow = useSyncNow();
  return (
    <Screen isTab title="Report" right={<SyncStatusPill />} onRefresh={syncNow}>
      <Grid>
        {NEW_REPORT_TILES.map(({ route, ...tileProps }) => (
          <ChooserTile key={route} onPress={() => navigation.navigate(route)} {...tileProps} />
        ))}
      </Grid>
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
