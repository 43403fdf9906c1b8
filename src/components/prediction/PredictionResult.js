import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FORECAST_DAYS } from '../../../domain/prediction';
import { RISK_BANDS } from '../../../domain/risk';
import { FACTOR_REMEDIES } from '../../config/prediction';
import { RISK_BAND_STYLES } from '../../config/risk';
import { formatIntervalDigits, formatProbability } from '../../utils/formatProbability';
import { Card, ProgressBar, Row, ScoreCard, Stack, Text, TextLink } from '../common';
import { FactorsCard } from './FactorsCard';
import { MethodSheet } from './MethodSheet';

const MIN_USEFUL_REDUCTION = 0.01;

function BandScale({ band }) {
  return (
    <Row gap="xs">
      {RISK_BANDS.map((scaleBand) => (
        <Stack key={scaleBand} flex style={scaleBand !== band && styles.inactiveBand}>
          <ProgressBar value={1} tone={scaleBand} />
        </Stack>
      ))}
    </Row>
  );
}

function describeRatio(ratio, crewSize) {
  const roundedRatio = Number(ratio.toFixed(ratio < 0.1 ? 2 : 1));
  const comparison = roundedRatio === 1 ? 'the same as' : `${roundedRatio} times`;
  return `About ${comparison} a typical crew of ${crewSize}.`;
}

function ProbabilityCard({ prediction: { probability, interval, comparison }, crewSize }) {
  return (
    <ScoreCard
      label="Incident probability"
      badge={RISK_BAND_STYLES[comparison?.band]}
      value={formatIntervalDigits(interval ?? { low: probability, high: probability })}
      unit="%"
      aside={interval && `Best estimate ${formatProbability(probability)}`}
    >
      <Text variant="secondary">
        Chance of a recordable injury in {FORECAST_DAYS} days of this work.{' '}
        {comparison && describeRatio(comparison.ratio, crewSize)}
      </Text>
      {comparison && <BandScale band={comparison.band} />}
    </ScoreCard>
  );
}

function BestChangeCard({ bestChange: { factorKey, reduction } }) {
  const remedy = FACTOR_REMEDIES[factorKey];
  if (!remedy || reduction < MIN_USEFUL_REDUCTION) return null;
  return (
    <Card tone="info" icon="sparkles" title="What would help most">
      <Text>{`${remedy} lowers the chance by up to ${formatProbability(reduction)}.`}</Text>
    </Card>
  );
}

export function PredictionResult({ prediction, crewSize }) {
  const [isMethodOpen, setIsMethodOpen] = useState(false);
  return (
    <>
      <ProbabilityCard prediction={prediction} crewSize={crewSize} />
      <FactorsCard factors={prediction.factors} />
      {prediction.bestChange && <BestChangeCard bestChange={prediction.bestChange} />}
      {prediction.comparison && (
        <TextLink
          title="How this is calculated"
          align="center"
          onPress={() => setIsMethodOpen(true)}
        />
      )}
      {isMethodOpen && (
        <MethodSheet comparison={prediction.comparison} onClose={() => setIsMethodOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ inactiveBand: { opacity: 0.28 } });
