import { useState } from 'react';
import { formatRating } from '../../config/risk';
import { formatNumber } from '../../utils/formatNumber';
import { Card, ProgressBar, Row, Stack, Text, TextLink } from '../common';

/** An outcome that did occur never reads as 0%. */
const formatShare = (share) => (share < 0.005 ? '<1%' : `${Math.round(share * 100)}%`);

function Reason({ title, text }) {
  if (!text) return null;
  return (
    <Stack gap="xxs">
      <Text variant="strong">{title}</Text>
      <Text variant="secondary">{text}</Text>
    </Stack>
  );
}

function Outcomes({ similarRecordCount, outcomes }) {
  if (outcomes.length === 0) return null;
  return (
    <Stack gap="sm">
      <Text variant="strong">In {formatNumber(similarRecordCount)} similar injury records</Text>
      {outcomes.map(({ label, share }) => (
        <Stack key={label} accessible gap="xs">
          <Row justify="space-between">
            <Text variant="secondary">{label}</Text>
            <Text variant="secondary">{formatShare(share)}</Text>
          </Row>
          <ProgressBar value={share} />
        </Stack>
      ))}
    </Stack>
  );
}

/** "Why this rating?", which expands to the reasons behind one result of an assessment. */
export function RatingExplanation({ result }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { likelihood, severity, explanation } = result;
  return (
    <>
      <TextLink
        title="Why this rating?"
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Card>
          <Reason title="Read as" text={explanation.types.map(({ name }) => name).join('; ')} />
          <Reason
            title={formatRating('likelihood', likelihood)}
            text={explanation.likelihoodReason}
          />
          <Reason title={formatRating('severity', severity)} text={explanation.severityReason} />
          <Outcomes {...explanation} />
        </Card>
      )}
    </>
  );
}
