import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { getEntityDisplay } from '../../config/entities';
import { getErrorMessage } from '../../config/messages';
import { useRecord } from '../../hooks/useRecords';
import { discardItem, retryItem, selectBlockedRecordCount } from '../../store/slices/syncSlice';
import { isCreation } from '../../sync/outbox';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import {
  Badge,
  Banner,
  ConfirmDialog,
  Row,
  showErrorToast,
  StripeRow,
  TextLink,
  Touchable,
} from '../common';
import { useEntryTitle } from './useEntryTitle';
import { WrittenValuesSheet } from './WrittenValuesSheet';

const RETRY_LABEL = 'Failed, tap to retry';
// When the actions wrap, this keeps the touch targets of their two lines from overlapping.
const ACTIONS_GAP = 2 * spacing.gap;

const describeDiscard = (item, title) =>
  isCreation(item)
    ? `“${title}” was never sent, and you can’t get it back.`
    : `“${title}” stays as your team sees it, and you can’t get your change back.`;

export function FailedItemRow({ entry: item }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const title = useEntryTitle(item);
  const record = useRecord(item.entity, item.recordId);
  const blockedCount = useSelector((state) => selectBlockedRecordCount(state, item.id));
  const [openDialog, setOpenDialog] = useState(null);
  const { editRoute } = getEntityDisplay(item.entity);
  const closeDialog = () => setOpenDialog(null);

  function discardChange() {
    closeDialog();
    return dispatch(discardItem(item)).catch(showErrorToast);
  }

  return (
    <StripeRow
      tone="danger"
      title={title}
      subtitle={getErrorMessage(item.lastError)}
      onPress={item.op === 'upsert' ? () => setOpenDialog('values') : undefined}
    >
      <Row justify="space-between" wrap gap={ACTIONS_GAP}>
        <Touchable
          label={RETRY_LABEL}
          onPress={() => dispatch(retryItem(item)).catch(showErrorToast)}
          style={styles.retry}
        >
          <Badge tone="danger" icon="refresh" label={RETRY_LABEL} />
        </Touchable>
        <Row gap="lg">
          {editRoute !== undefined && record !== null && (
            <TextLink
              title="Edit"
              onPress={() => navigation.navigate(editRoute, { id: item.recordId })}
            />
          )}
          <TextLink title="Discard" tone="danger" onPress={() => setOpenDialog('discard')} />
        </Row>
      </Row>
      {openDialog === 'values' && <WrittenValuesSheet entry={item} onClose={closeDialog} />}
      {openDialog === 'discard' && (
        <ConfirmDialog
          isDestructive
          title="Discard this change?"
          message={describeDiscard(item, title)}
          confirmTitle="Discard change"
          cancelTitle="Keep"
          onConfirm={discardChange}
          onCancel={closeDialog}
        >
          {isCreation(item) && blockedCount > 0 && (
            <Banner
              tone="warning"
              message={`${formatCount(blockedCount, 'other record')} can’t be sent without it.`}
            />
          )}
        </ConfirmDialog>
      )}
    </StripeRow>
  );
}

const styles = StyleSheet.create({
  retry: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    marginVertical: -spacing.gap,
  },
});
