import { useNavigation } from '@react-navigation/native';
import { computeSiteScoreTerms, SCORE_WEIGHTS, SCORE_WINDOW_DAYS } from '../../../domain/risk';
import { formatCount } from '../../utils/formatCount';
import { ListGroup, ListRow, Sheet, Text } from '../common';

const roundNumber = (value, decimalCount) => Number(value.toFixed(decimalCount));

function formatPoints(points) {
  if (points === 0) return '0';
  return `${points > 0 ? '+' : '−'}${roundNumber(Math.abs(points), 1)}`;
}

const describeWeight = (term) => `${formatPoints(SCORE_WEIGHTS[term])} each`;

function createTermRows(inputs) {
  const averageScore = roundNumber(
    inputs.openHazardScoreSum / Math.max(1, inputs.openHazardCount),
    2,
  );
  return [
    {
      term: 'hazards',
      icon: 'warning',
      tone: 'warning',
      title: formatCount(inputs.openHazardCount, 'open hazard'),
      subtitle: `${SCORE_WEIGHTS.hazards} × average score ${averageScore}`,
      route: 'HazardList',
    },
    {
      term: 'incidents',
      icon: 'medkit',
      tone: 'danger',
      title: formatCount(inputs.incidentCount, 'incident'),
      route: 'IncidentList',
    },
    {
      term: 'atRiskObservations',
      icon: 'eye',
      tone: 'high',
      title: formatCount(inputs.atRiskObservationCount, 'at-risk observation'),
      route: 'ObservationList',
      params: { kind: 'at_risk' },
    },
    {
      term: 'safeObservations',
      icon: 'thumbs-up',
      tone: 'success',
      title: formatCount(inputs.safeObservationCount, 'safe observation'),
      route: 'ObservationList',
      params: { kind: 'safe' },
    },
  ];
}

export function ScoreBreakdownSheet({ snapshot, onClose }) {
  const navigation = useNavigation();
  const terms = computeSiteScoreTerms(snapshot.scoreInputs);

  function openList(route, params) {
    onClose();
    navigation.navigate(route, { ...params, siteId: snapshot.siteId });
  }

  return (
    <Sheet title={`Why the score is ${snapshot.score}`} onClose={onClose}>
      <ListGroup>
        {createTermRows(snapshot.scoreInputs).map(({ term, route, params, ...rowProps }) => (
          <ListRow
            key={term}
            subtitle={describeWeight(term)}
            trailing={<Text variant="subtitle">{formatPoints(terms[term])}</Text>}
            onPress={() => openList(route, params)}
            {...rowProps}
          />
        ))}
      </ListGroup>
      <Text variant="secondary">
        Incidents and observations count for {SCORE_WINDOW_DAYS} days. The total is rounded and kept
        between 0 and 100. Hazards are averaged, so a low score can still hide a Critical one.
      </Text>
    </Sheet>
  );
}
