import { StyleSheet, View } from 'react-native';
import { getSiteScoreBand } from '../../../domain/risk';
import { RISK_BAND_STYLES } from '../../config/risk';
import { joinDetails } from '../../utils/joinDetails';
import { ListGroup, ListRow, ProgressBar, Row, SectionHeader, Text } from '../common';

function describeScore({ score, previousScore }) {
  const change = previousScore === null ? 0 : score - previousScore;
  return joinDetails(
    RISK_BAND_STYLES[getSiteScoreBand(score)].label,
    change !== 0 && `${change > 0 ? 'Up' : 'Down'} ${Math.abs(change)}`,
  );
}

function ScoreBar({ score }) {
  return (
    <Row>
      <View style={styles.bar}>
        <ProgressBar value={score / 100} tone={getSiteScoreBand(score)} />
      </View>
      <Text variant="heading" align="right" style={styles.score}>
        {score}
      </Text>
    </Row>
  );
}

/** `onSelect` is undefined for a member with one site. */
export function SiteRanking({ sites, onSelect }) {
  const isRanking = sites.length > 1;
  return (
    <>
      <SectionHeader title={isRanking ? 'Sites by risk score' : 'Risk score'} />
      <ListGroup>
        {sites.map((site) => (
          <ListRow
            key={site.id}
            title={site.name}
            subtitle={site.score === null ? 'No data yet' : describeScore(site)}
            right={site.score !== null && <ScoreBar score={site.score} />}
            onPress={isRanking && onSelect ? () => onSelect(site.id) : undefined}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({ bar: { width: 56 }, score: { minWidth: 30 } });
