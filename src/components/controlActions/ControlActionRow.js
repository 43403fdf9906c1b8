import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { useForm } from '../../hooks/useForm';
import { useFormatSiteTime } from '../../hooks/useFormatSiteTime';
import { useGetMemberName, useIsSoloOrganization } from '../../hooks/useMembers';
import { useSiteDate } from '../../hooks/useSiteTime';
import { updateRecord } from '../../store/slices/recordsSlice';
import { spacing } from '../../theme';
import { formatDueDate } from '../../utils/formatDueDate';
import { joinDetails } from '../../utils/joinDetails';
import { CheckboxRow, IconButton, Row, Stack } from '../common';

export function ControlActionRow({ action, siteId, canComplete, onEdit }) {
  const dispatch = useDispatch();
  const form = useForm();
  const getMemberName = useGetMemberName();
  const isSolo = useIsSoloOrganization();
  const formatSiteTime = useFormatSiteTime(siteId);
  const today = useSiteDate(siteId);
  const { done, doneAt, doneBy, assigneeId, dueDate } = action;
  const details = done
    ? [isSolo ? 'Done' : `Done by ${getMemberName(doneBy)}`, formatSiteTime(doneAt)]
    : [
        !isSolo && assigneeId && getMemberName(assigneeId),
        dueDate && formatDueDate(dueDate, today),
      ];
  const isOverdue = !done && dueDate !== null && dueDate < today;

  const setDone = (isDone) =>
    form.submit(() => dispatch(updateRecord('controlAction', action.id, { done: isDone })));

  return (
    <Row gap="none" style={Boolean(onEdit) && styles.editable}>
      <Stack flex>
        <CheckboxRow
          title={action.text}
          subtitle={joinDetails(...details)}
          subtitleTone={isOverdue ? 'danger' : undefined}
          isChecked={done}
          isDisabled={!canComplete}
          onChange={setDone}
        />
      </Stack>
      {onEdit && (
        <IconButton
          icon="ellipsis-horizontal"
          tone="neutral"
          label={`Edit ${action.text}`}
          onPress={onEdit}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ editable: { marginRight: -spacing.md } });
