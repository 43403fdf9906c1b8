import { Card, ProgressBar, Row, Stack, Text } from '../common';

const LARGE_WEIGHT = 0.25;
// Keeps a small factor from filling its bar when it is the only one.
const MIN_FULL_BAR_WEIGHT = 0.5;

const formatWeight = (weight) => `${weight < 0 ? '−' : '+'}${Math.round(Math.abs(weight) * 100)}%`;

function getWeightTone(weight) {
  if (weight < 0) return 'low';
  return weight >= LARGE_WEIGHT ? 'high' : 'medium';
}

export function FactorsCard({ factors }) {
  const visibleFactors = factors.filter(({ weight }) => Math.abs(weight) >= 0.005);
  const fullBarWeight = Math.max(MIN_FULL_BAR_WEIGHT, ...factors.map(({ weight }) => weight));
  return (
    <Card title="Top contributing factors">
      {visibleFactors.length === 0 && (
        <Text variant="secondary">Nothing here raises the chance above what is typical.</Text>
      )}
      {visibleFactors.map(({ name, weight }) => (
        <Stack key={name} accessible gap={6}>
          <Row>
            <Text flex variant="strong">
              {name}
            </Text>
            <Text variant="strong">{formatWeight(weight)}</Text>
          </Row>
          <ProgressBar value={Math.abs(weight) / fullBarWeight} tone={getWeightTone(weight)} />
        </Stack>
      ))}
    </Card>
  );
}
