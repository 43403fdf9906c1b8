import { useNavigation } from '@react-navigation/native';
import { DRAFT_KINDS } from '../../config/reportMenu';
import { useDrafts } from '../../hooks/useDraft';
import { useFormatSiteTime } from '../../hooks/useFormatSiteTime';
import { useJhaDrafts } from '../../hooks/useJhas';
import { compareTimes } from '../../utils/compare';
import { joinDetails } from '../../utils/joinDetails';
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
  const formatSiteTime = useFormatSiteTime();
  const { label, route, getTitle, describe } = DRAFT_KINDS[draft.kind];
  const details = describe?.(draft.values) ?? formatSiteTime(draft.updatedAt);
  return (
    <StripeRow
      title={getTitle(draft.values)?.trim() || 'Untitled'}
      titleLineCount={2}
      subtitle={joinDetails(label, details)}
      right={<Text variant="link">Continue</Text>}
      onPress={() => navigation.navigate(route, { id: draft.id })}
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
