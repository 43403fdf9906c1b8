import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useMember } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecords';
import { dismissNotice } from '../../store/slices/syncSlice';
import { Row, showErrorToast, StripeRow, TextLink } from '../common';
import { useEntryTitle } from './useEntryTitle';
import { WrittenValuesSheet } from './WrittenValuesSheet';

function describeNotice({ kind, serverRecord }, editor, member) {
  if (kind === 'photo_missing') {
    return 'A photo was no longer on this phone, so the record was sent without it.';
  }
  if (!serverRecord) return 'This was removed before your change arrived, so it wasn’t saved.';
  if (editor?.id === member.id)
    return 'You changed this on another phone, and that version was kept.';
  const name = editor?.displayName ?? 'Someone';
  return `${name} changed this before your change arrived, so their version was kept.`;
}

export function NoticeRow({ entry: notice }) {
  const dispatch = useDispatch();
  const member = useMember();
  const title = useEntryTitle(notice);
  const editor = useRecord('member', notice.serverRecord?.updatedBy);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <StripeRow tone="warning" title={title} subtitle={describeNotice(notice, editor, member)}>
      <Row justify="space-between" wrap>
        {notice.op === 'upsert' && (
          <TextLink title="See what you wrote" onPress={() => setIsSheetOpen(true)} />
        )}
        <TextLink
          title="Dismiss"
          onPress={() => dispatch(dismissNotice(notice.id)).catch(showErrorToast)}
        />
      </Row>
      {isSheetOpen && <WrittenValuesSheet entry={notice} onClose={() => setIsSheetOpen(false)} />}
    </StripeRow>
  );
}
