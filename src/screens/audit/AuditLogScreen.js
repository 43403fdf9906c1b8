import { useState } from 'react';
import { AuditEntrySheet } from '../../components/audit/AuditEntrySheet';
import {
  Banner,
  Button,
  EmptyState,
  ErrorState,
  ListScreen,
  SkeletonList,
  StripeRow,
  Text,
} from '../../components/common';
import { AUDIT_ACTION_STYLES } from '../../config/audit';
import { getErrorMessage } from '../../config/messages';
import { useAuditEntries } from '../../hooks/useAuditEntries';
import { useFormatSiteTime } from '../../hooks/useFormatSiteTime';
import { useGetMemberName } from '../../hooks/useMembers';
import { joinDetails } from '../../utils/joinDetails';

const ACTION_OPTIONS = [
  { value: null, label: 'All' },
  ...Object.entries(AUDIT_ACTION_STYLES).map(([value, { label }]) => ({ value, label })),
];

function AuditEntryRow({ entry, byline, onOpen }) {
  const { icon, tone, describe } = AUDIT_ACTION_STYLES[entry.action];
  const { title, summary, values } = describe(entry);
  return (
    <StripeRow
      tone={tone}
      title={title}
      titleLineCount={2}
      subtitle={summary}
      subtitleIcon={icon}
      onPress={values && onOpen}
    >
      <Text variant="secondary">{byline}</Text>
    </StripeRow>
  );
}

/** Shows the skeleton itself, because `ListScreen` hides the chips while `isLoading`. */
function NoEntriesState({ isLoaded, error, onRetry }) {
  if (isLoaded) {
    return (
      <EmptyState
        icon="time-outline"
        title="Nothing recorded yet"
        message="Deletions, role changes, exports and changes to injury cases appear here. Nobody can edit or remove them."
      />
    );
  }
  if (!error) return <SkeletonList />;
  return (
    <ErrorState
      title="Couldn’t load the audit log"
      message={getErrorMessage(error)}
      onRetry={onRetry}
    />
  );
}

export function AuditLogScreen() {
  const [action, setAction] = useState(null);
  const [openedEntry, setOpenedEntry] = useState(null);
  const { entries, hasMore, error, refresh, loadMore } = useAuditEntries(action);
  const getMemberName = useGetMemberName();
  const formatSiteTime = useFormatSiteTime();
  const formatByline = ({ actorId, at }) => joinDetails(getMemberName(actorId), formatSiteTime(at));

  const errorBanner = entries && error && (
    <Banner tone="warning" message={getErrorMessage(error)} />
  );

  return (
    <>
      <ListScreen
        title="Audit log"
        chips={{ options: ACTION_OPTIONS, value: action, onChange: setAction }}
        items={entries ?? []}
        getKey={({ id }) => String(id)}
        renderItem={(entry) => (
          <AuditEntryRow
            entry={entry}
            byline={formatByline(entry)}
            onOpen={() => setOpenedEntry(entry)}
          />
        )}
        header={errorBanner}
        listFooter={
          hasMore && (
            <>
              {errorBanner}
              <Button variant="secondary" title="Show older entries" onPress={loadMore} />
            </>
          )
        }
        empty={<NoEntriesState isLoaded={entries !== null} error={error} onRetry={refresh} />}
        onRefresh={refresh}
      />
      {openedEntry && (
        <AuditEntrySheet
          entry={openedEntry}
          byline={formatByline(openedEntry)}
          onClose={() => setOpenedEntry(null)}
        />
      )}
    </>
  );
}
