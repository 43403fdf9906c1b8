import { Fragment } from 'react';
import { useWindowDimensions } from 'react-native';
import { UNTITLED_HAZARD, UNTITLED_STEP } from '../../config/jhas';
import { describeRating } from '../../utils/describeSteps';
import { Avatar, Card, Divider, InlineIcon, Row, RowContent, Stack, Text } from '../common';
import { HazardScoreBadge } from './HazardScoreBadge';

function HazardSummary({ hazard, children }) {
  // Centers the icon on the first line of a control.
  const iconStyle = { marginTop: 3 * useWindowDimensions().fontScale };
  const rating = describeRating(hazard);
  return (
    <Stack gap={6}>
      <RowContent
        title={hazard.text.trim() || UNTITLED_HAZARD}
        titleVariant="strong"
        right={<HazardScoreBadge hazard={hazard} />}
      />
      {rating !== '' && <Text variant="secondary">{rating}</Text>}
      {hazard.controls.length === 0 && <Text variant="secondary">No controls yet</Text>}
      {hazard.controls.map((control, index) => (
        <Row key={index} align="flex-start">
          <InlineIcon name="shield-checkmark" size={15} tone="success" style={iconStyle} />
          <Text flex>{control}</Text>
        </Row>
      ))}
      {children}
    </Stack>
  );
}

/** Steps, hazards and controls to read. `renderHazardAction(hazard)` adds a link below each hazard. */
export function StepsSummary({ steps, renderHazardAction }) {
  return steps.map((step, index) => (
    <Card key={step.id}>
      <RowContent
        left={<Avatar label={index + 1} size={28} isFilled />}
        title={step.description.trim() || UNTITLED_STEP}
      />
      {step.hazards.map((hazard) => (
        <Fragment key={hazard.id}>
          <Divider />
          <HazardSummary hazard={hazard}>{renderHazardAction?.(hazard)}</HazardSummary>
        </Fragment>
      ))}
    </Card>
  ));
}
