import { useNavigation } from '@react-navigation/native';
import { getEntityDisplay, getRecordTitle } from '../../config/entities';
import { useGetMemberName } from '../../hooks/useMembers';
import { useRecord } from '../../hooks/useRecords';
import { useSiteTimeZone } from '../../hooks/useSiteTime';
import { formatDateTime, getSiteDate } from '../../utils/siteTime';
import {
  Badge,
  Card,
  Divider,
  InlineIcon,
  ListGroup,
  ListRow,
  RowContent,
  Stack,
  Text,
} from '../common';

function ChecklistAnswers({ checklist }) {
  return (
    <Card title="Checklist">
      {checklist.items.map(({ label, checked }, index) => (
        <Stack key={index} accessible>
          <RowContent
            left={
              <InlineIcon
                size={20}
                name={checked ? 'checkmark-circle' : 'close-circle'}
                tone={checked ? 'success' : 'danger'}
              />
            }
            title={label}
            titleVariant="body"
            subtitle={!checked && 'Not done'}
            subtitleTone="danger"
          />
        </Stack>
      ))}
      {checklist.note !== '' && (
        <>
          <Divider />
          <Text>{checklist.note}</Text>
        </>
      )}
    </Card>
  );
}

/** Who completed a task and when, with the record that did it. */
export function TaskCompletion({ task }) {
  const { type, siteId, dueDate, completedAt, completedBy, linkedRecordId } = task;
  const navigation = useNavigation();
  const getMemberName = useGetMemberName();
  const timeZone = useSiteTimeZone(siteId);
  const record = useRecord(type, linkedRecordId);
  const { icon, tone, label, detailRoute } = getEntityDisplay(type);
  const isOnTime = getSiteDate(completedAt, timeZone) <= dueDate;
  return (
    <>
      <ListGroup>
        <ListRow
          icon="checkmark"
          tone="success"
          title={`Done by ${getMemberName(completedBy)}`}
          minTextWidth={170}
          subtitle={formatDateTime(completedAt, timeZone)}
          right={
            <Badge label={isOnTime ? 'On time' : 'Late'} tone={isOnTime ? 'success' : 'warning'} />
          }
        />
        {(record || task.isOlder) && type !== 'checklist' && (
          <ListRow
            icon={icon}
            tone={tone}
            title={record ? getRecordTitle(type, record) : 'Open the record'}
            subtitle={label}
            onPress={() => navigation.navigate(detailRoute, { id: linkedRecordId })}
          />
        )}
      </ListGroup>
      {record && type === 'checklist' && <ChecklistAnswers checklist={record} />}
    </>
  );
}
