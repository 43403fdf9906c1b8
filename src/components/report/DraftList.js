import { useNavigation } from '@react-navigation/native';
import { DRAFT_KINDS } from '../../config/reportMenu';
import { useDrafts } from '../../hooks/useDraft';
import { useJhaDrafts } from '../../hooks/useJhas';
import { useSiteDate, useSiteTimeZone } from '../../hooks/useSites';
import { compareTimes } from '../../utils/compare';
import { joinDetails } from '../../utils/joinDetails';
import { formatRelativeTime } from '../../utils/siteTime';
import { SectionHeader, StripeRow, Text } from '../common';

/** JHA drafts come from every phone of the member; the other kinds exist only on this one. */
function useListedDrafts() {
  const jhaDrafts = useJhaDrafts().map((jha) => ({
    kind: 'jha',
    id: jha.id,
    values: jha,
    updatedAt: jha.updatedAt,
  }));
  const otherDrafts = useDrafts().filter(({ kind }) => kind !== 'jha' && kind in DRAFT_KINDS);
  return [...jhaDrafts, ...otherDrafts].sort((left, right) =>
    compareTimes(right.updatedAt, left.updatedAt),
  );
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
