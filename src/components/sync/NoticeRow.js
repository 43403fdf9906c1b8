import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { getEntityDisplay } from '../../config/entities';
import { useMember } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecords';
import { dismissNotice } from '../../store/slices/syncSlice';
import { ConfirmDialog, Row, showErrorToast, StripeRow, TextLink } from '../common';
import { useEntryTitle } from './useEntryTitle';
import { WrittenValuesSheet } from './WrittenValuesSheet';

function describeNotice({ kind, serverRecord }, editor, member) {
  if (kind === 'photo_missing') {
    return 'A photo was no longer on this phone, so the record was sent without it.';
  }
  if (!serverRecord) return 'This was removed before your change arrived, so it wasn’t saved.';
  if (editor?.id === member.id) {
    return 'You changed this on another phone, and that version was kept.';
  }
  const name = editor?.displayName ?? 'Someone';
  return `${name} changed this before your change arrived, so their version was kept.`;
}

export function NoticeRow({ entry: notice }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const member = useMember();
  const title = useEntryTitle(notice);
  const record = useRecord(notice.entity, notice.recordId);
  const editor = useRecord('member', notice.serverRecord?.updatedBy);
  const [openDialog, setOpenDialog] = useState(null);
  const hasWrittenValues = notice.op === 'upsert';
  const { detailRoute } = getEntityDisplay(notice.entity);
  const canOpenRecord =
    notice.kind === 'photo_missing' && record !== null && detailRoute !== undefined;
  const closeDialog = () => setOpenDialog(null);

  function removeNotice() {
    closeDialog();
    return dispatch(dismissNotice(notice.id)).catch(showErrorToast);
  }

  return (
    <StripeRow tone="warning" title={title} subtitle={describeNotice(notice, editor, member)}>
      <Row justify="space-between" wrap>
        {hasWrittenValues && (
          <TextLink title="See what you wrote" onPress={() => setOpenDialog('values')} />
        )}
        {canOpenRecord && (
          <TextLink
            title="Open record"
            onPress={() => navigation.navigate(detailRoute, { id: record.id })}
          />
        )}
        <TextLink
          title="Dismiss"
          onPress={hasWrittenValues ? () => setOpenDialog('dismiss') : removeNotice}
        />
      </Row>
      {openDialog === 'values' && <WrittenValuesSheet entry={notice} onClose={closeDialog} />}
      {openDialog === 'dismiss' && (
        <ConfirmDialog
          isDestructive
          title="Dismiss this note?"
          message="It holds the only copy of what you wrote."
          confirmTitle="Dismiss note"
          cancelTitle="Keep"
          onConfirm={removeNotice}
          onCancel={closeDialog}
        />
      )}
    </StripeRow>
  );
}
