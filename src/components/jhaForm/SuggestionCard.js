import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { describeRating } from '../../utils/describeSteps';
import { Button, ButtonRow, Card, CheckboxRow, Field, Stack, Text } from '../common';
import { HazardScoreBadge } from '../jha/HazardScoreBadge';
import { describeControl } from './describeControl';
import { RatingExplanation } from './RatingExplanation';

/** A hazard that the assessment completed, until a person accepts or edits it. */
export function SuggestionCard({ hazard, result, error, actions }) {
  // A control that is unticked stays listed, so that it can be ticked again.
  const [initialControls] = useState(hazard.controls);
  const controls = [...new Set([...initialControls, ...hazard.controls])];

  function setControlChecked(control, isChecked) {
    const isSelected = (text) => (text === control ? isChecked : hazard.controls.includes(text));
    actions.selectSuggestedControls(hazard.id, controls.filter(isSelected));
  }

  return (
    <Card
      tone="info"
      title="Suggested"
      icon="sparkles"
      right={<HazardScoreBadge hazard={hazard} />}
      style={styles.card}
    >
      <Stack gap="xxs">
        <Text variant="heading">{hazard.text}</Text>
        <Text variant="secondary">{describeRating(hazard)}</Text>
      </Stack>
      <Stack gap="xxs">
        {controls.map((control) => (
          <CheckboxRow
            key={control}
            title={control}
            titleVariant="body"
            subtitle={describeControl(result?.controls.find(({ text }) => text === control) ?? {})}
            isChecked={hazard.controls.includes(control)}
            onChange={(isChecked) => setControlChecked(control, isChecked)}
          />
        ))}
      </Stack>
      {result?.explanation && <RatingExplanation result={result} />}
      {Boolean(error) && <Field error={error} />}
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          title="Edit"
          label={`Edit hazard: ${hazard.text}`}
          onPress={() => actions.openHazard(hazard.id)}
        />
        <Button
          isCompact
          title="Accept"
          label={`Accept suggestion: ${hazard.text}`}
          isDisabled={hazard.controls.length === 0}
          onPress={() => actions.acceptSuggestion(hazard.id)}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, padding: spacing.md } });
