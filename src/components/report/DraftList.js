import { useNavigation } from '@react-navigation/native';
import { DRAFT_KINDS } from '../../config/reportMenu';
import { useDrafts } from '../../hooks/useDraft';
import { useRecords } from '../../hooks/useRecords';
import { useSiteDate, useSiteTimeZone } from '../../hooks/useSites';
import { joinDetails } from '../../utils/joinDetails';
import { formatRelativeTime } from '../../utils/siteTime';
import { SectionHeader, StripeRow, Text } from '../common';

/** The drafts on this phone, then the JHA drafts that the member started on another. */
function useListedDrafts() {
  const localDrafts = useDrafts().filter((draft) => draft.kind in DRAFT_KINDS);
  const localIds = new Set(localDrafts.map((draft) => draft.id));
  const syncedDrafts = useRecords('jha')
    .filter((jha) => jha.status === 'draft' && !localIds.has(jha.id))
    .map((jha) => ({ kind: 'jha', id: jha.id, values: jha, updatedAt: jha.updatedAt }));
  return [...localDrafts, ...syncedDrafts];
}

function DraftRow({ draft }) {
  const navigation = useNavigation();
  const timeZone = useSiteTimeZone();
  const today = useSiteDate();
  const { label, route, getTitle, getParams, describe } = DRAFT_KINDS[draft.kind];
  const details = describe?.(draft.values) ?? formatRelativeTime(draft.updatedAt, timeZone, today);
  return (
    <StripeRow
      title={getTitle(draft.values)?.trim() || 'Untitled'}
      titleLineCount={2}
      subtitle={joinDetails(label, details)}
      right={<Text variant="link">Continue</Text>}
      onPress={() => navigation.navigate(route, getParams?.(draft) ?? { id: draft.id })}
    />
  );
}

export function DraftList() {
  const drafts = useListedDrafts();
  if (drafts.length === 0) return null;
  return (
    <>
      <SectionHeader title="Your drafts" />
      {drafts.map((draft) => (
        <DraftRow key={`${draft.kind}/${draft.id}`} draft={draft} />
      ))}
    </>
  );
}
