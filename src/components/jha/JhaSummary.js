import { getHighestScore } from '../../../domain/jhaSteps';
import { JHA_STATUS_STYLES, UNTITLED_JHA } from '../../config/jhas';
import { useFormatSiteTime } from '../../hooks/useFormatSiteTime';
import { useGetMemberName, useIsSoloOrganization } from '../../hooks/useMembers';
import { useRecord } from '../../hooks/useRecords';
import { describeSteps } from '../../utils/describeSteps';
import { joinDetails } from '../../utils/joinDetails';
import { formatDate } from '../../utils/siteTime';
import { Badge, Card, InlineIcon, Row, Stack, Text } from '../common';
import { RiskBadge } from '../risk/RiskBadge';
import { SyncStateBadge } from '../sync/SyncStateBadge';

function Detail({ icon, text }) {
  return (
    <Row>
      <InlineIcon name={icon} size={16} />
      <Text color="textSecondary">{text}</Text>
    </Row>
  );
}

export function JhaSummary({ jha }) {
  const site = useRecord('site', jha.siteId);
  const formatSiteTime = useFormatSiteTime(jha.siteId);
  const isSolo = useIsSoloOrganization();
  const getMemberName = useGetMemberName();
  const highestScore = getHighestScore(jha.steps);
  return (
    <>
      <Card>
        <Row wrap>
          <Badge {...JHA_STATUS_STYLES[jha.status]} />
          {highestScore > 0 && <RiskBadge score={highestScore} />}
          <SyncStateBadge record={jha} />
        </Row>
        <Text variant="title" role="heading">
          {jha.jobTitle.trim() || UNTITLED_JHA}
        </Text>
        <Stack gap={6}>
          <Detail icon="calendar-outline" text={formatDate(jha.date, 'dddd, MMM D, YYYY')} />
          {site && <Detail icon="location-outline" text={site.name} />}
          {!isSolo && (
            <Detail icon="person-outline" text={`Written by ${getMemberName(jha.authorId)}`} />
          )}
          <Detail
            icon="list-outline"
            text={joinDetails(describeSteps(jha.steps), jha.aiAssessedAt && 'AI assessed')}
          />
        </Stack>
      </Card>
      {jha.status === 'reviewed' && (
        <Card title="Review">
          {jha.reviewComment !== '' && <Text>{jha.reviewComment}</Text>}
          <Text variant="secondary">
            {joinDetails(
              `Reviewed by ${getMemberName(jha.reviewerId)}`,
              formatSiteTime(jha.reviewedAt),
            )}
          </Text>
        </Card>
      )}
    </>
  );
}
