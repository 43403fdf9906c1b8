import { StyleSheet, useWindowDimensions } from 'react-native';
import { getRiskBand } from '../../../domain/risk';
import { HAZARD_STATUS_STYLES } from '../../config/hazards';
import { formatRating, RISK_BAND_STYLES } from '../../config/risk';
import { Badge, Card, Row, Stack, Text } from '../common';
import { RiskMatrix } from '../risk/RiskMatrix';
import { SyncStateBadge } from '../sync/SyncStateBadge';

// Grows with the text size. Below it, the matrix moves under the rating.
const MIN_RATING_WIDTH = 115;

export function HazardSummary({ hazard }) {
  const { fontScale } = useWindowDimensions();
  const { likelihood, severity, riskScore } = hazard;
  const band = getRiskBand(riskScore);
  return (
    <Card>
      <Row wrap>
        <Badge {...RISK_BAND_STYLES[band]} />
        <Badge {...HAZARD_STATUS_STYLES[hazard.status]} />
        <SyncStateBadge record={hazard} />
      </Row>
      <Text variant="title" role="heading">
        {hazard.title}
      </Text>
      <Row wrap>
        <Stack gap="none" style={[styles.rating, { flexBasis: MIN_RATING_WIDTH * fontScale }]}>
          <Row accessible align="baseline" gap="xs">
            <Text variant="score" tone={band}>
              {riskScore}
            </Text>
            <Text variant="subtitle" color="textSecondary">
              /25
            </Text>
          </Row>
          <Text variant="secondary">{formatRating('likelihood', likelihood)}</Text>
          <Text variant="secondary">{formatRating('severity', severity)}</Text>
        </Stack>
        <RiskMatrix likelihood={likelihood} severity={severity} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ rating: { flexGrow: 1, flexShrink: 1 } });
