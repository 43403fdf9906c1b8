import { computeRiskScore } from '../../../domain/risk';
import { formatRating, RATING_SCALES, RATING_VALUES } from '../../config/risk';
import { Row, SegmentedControl, Stack, Text } from '../common';
import { RiskBadge } from './RiskBadge';

function RatingScale({ scaleName, value, onChange }) {
  const { label, words } = RATING_SCALES[scaleName];
  return (
    <SegmentedControl
      name={scaleName}
      label={label}
      hint={value ? formatRating(scaleName, value) : `1 is ${words[1]}, 5 is ${words[5]}`}
      options={RATING_VALUES.map((rating) => ({
        value: rating,
        label: String(rating),
        accessibilityLabel: formatRating(scaleName, rating),
      }))}
      value={value}
      onChange={(rating) => onChange({ [scaleName]: rating })}
    />
  );
}

/** `onChange` receives `{likelihood}` or `{severity}`, which are also the form's field names. */
export function RatingPicker({ likelihood, severity, onChange }) {
  return (
    <Stack>
      <RatingScale scaleName="likelihood" value={likelihood} onChange={onChange} />
      <RatingScale scaleName="severity" value={severity} onChange={onChange} />
      {Boolean(likelihood && severity) && (
        <Row accessible wrap justify="space-between" aria-live="polite">
          <Text variant="strong">Risk score</Text>
          <RiskBadge score={computeRiskScore({ likelihood, severity })} />
        </Row>
      )}
    </Stack>
  );
}
