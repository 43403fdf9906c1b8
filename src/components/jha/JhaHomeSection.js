import { useNavigation } from '@react-navigation/native';
import { isSameText } from '../../../domain/jhaSuggestions';
import { useCanReviewJhas, useGetRepeatValues, useSubmittedJhas } from '../../hooks/useJhas';
import { useMember } from '../../hooks/useMember';
import { useSiteDate } from '../../hooks/useSiteTime';
import { formatCount } from '../../utils/formatCount';
import { joinDetails } from '../../utils/joinDetails';
import { formatRelativeDate } from '../../utils/siteTime';
import { ListGroup, ListRow, SectionHeader, Text, TextLink } from '../common';

const MAX_TODAY_COUNT = 2;

/** Returns the member's latest earlier JHA, or else the site's, unless it was repeated today. */
function findRepeatableJha(jhas, memberId, today) {
  const earlierJhas = jhas.filter((jha) => jha.date < today);
  const jha = earlierJhas.find(({ authorId }) => authorId === memberId) ?? earlierJhas[0];
  const isRepeat = (other) => other.date === today && isSameText(other.jobTitle, jha.jobTitle);
  return jha && !jhas.some(isRepeat) ? jha : null;
}

export function JhaHomeSection({ site }) {
  const navigation = useNavigation();
  const member = useMember();
  const today = useSiteDate(site.id);
  const canReview = useCanReviewJhas();
  const getRepeatValues = useGetRepeatValues();
  const jhas = useSubmittedJhas().filter((jha) => jha.siteId === site.id);
  const todayJhas = jhas.filter((jha) => jha.date === today).slice(0, MAX_TODAY_COUNT);
  const repeatableJha = findRepeatableJha(jhas, member.id, today);
  const reviewCount = canReview ? jhas.filter((jha) => jha.status === 'submitted').length : 0;
  if (!repeatableJha && todayJhas.length + reviewCount === 0) return null;

  const describeJha = (jha) =>
    joinDetails(formatRelativeDate(jha.date, today), `Crew of ${jha.crew.length}`);

  return (
    <>
      <SectionHeader
        title="Job hazard analyses"
        right={
          <TextLink
            icon="add"
            title="New"
            label="Start a new JHA"
            onPress={() => navigation.navigate('JhaStart')}
          />
        }
      />
      <ListGroup>
        {repeatableJha && (
          <ListRow
            icon="repeat"
            tone="info"
            title={repeatableJha.jobTitle}
            label={`Repeat ${repeatableJha.jobTitle}`}
            subtitle={describeJha(repeatableJha)}
            right={<Text variant="link">Repeat</Text>}
            hasChevron={false}
            onPress={() =>
              navigation.navigate('JhaForm', { initialValues: getRepeatValues(repeatableJha) })
            }
          />
        )}
        {todayJhas.map((jha) => (
          <ListRow
            key={jha.id}
            icon="clipboard"
            tone="success"
            title={jha.jobTitle}
            subtitle={describeJha(jha)}
            onPress={() => navigation.navigate('JhaDetail', { id: jha.id })}
          />
        ))}
        {reviewCount > 0 && (
          <ListRow
            icon="checkmark-done"
            title={`${formatCount(reviewCount, 'JHA')} to review`}
            onPress={() => navigation.navigate('JhaList', { filter: 'toReview', siteId: site.id })}
          />
        )}
      </ListGroup>
    </>
  );
}
