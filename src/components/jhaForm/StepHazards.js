import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { findHazardProblems } from '../../../domain/jhaProblems';
import { isRated } from '../../../domain/jhaSteps';
import { getHazardResult, listMissingHazards } from '../../../domain/jhaSuggestions';
import { LIMITS } from '../../../domain/limits';
import { UNTITLED_HAZARD } from '../../config/jhas';
import { getProblemMessage } from '../../config/messages';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { Field, RowContent, Stack, Text, Touchable } from '../common';
import { HazardScoreBadge } from '../jha/HazardScoreBadge';
import { MatchList } from './MatchList';
import { describeProblem } from './stages';
import { SuggestionCard } from './SuggestionCard';

function getHazardError(hazard) {
  const [problem] = findHazardProblems(hazard, 'hazard');
  return problem && describeProblem(problem);
}

function HazardLine({ hazard, result, error, onPress }) {
  const controlCount = hazard.controls.length;
  const title = hazard.text.trim() || UNTITLED_HAZARD;
  const subtitle =
    error ?? (controlCount ? formatCount(controlCount, 'control') : 'No controls yet');
  const isUnrecognized = result?.isRecognized === false && !(isRated(hazard) && controlCount > 0);
  return (
    <Touchable
      label={`Edit hazard: ${title}`}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={styles.line}
    >
      <RowContent
        title={title}
        titleVariant="strong"
        subtitle={subtitle}
        subtitleTone={error ? 'danger' : undefined}
        subtitleIcon={error ? 'alert-circle' : undefined}
        right={<HazardScoreBadge hazard={hazard} />}
      />
      {isUnrecognized && (
        <Text variant="secondary" tone="warning">
          The AI didn’t recognize this hazard. Reword it, or rate it yourself.
        </Text>
      )}
    </Touchable>
  );
}

export const StepHazards = memo(function StepHazards({
  stepId,
  hazards,
  showsProblems,
  assessment,
  actions,
}) {
  const canAddHazard = hazards.length < LIMITS.hazardsPerStep;
  const missingHazards = canAddHazard
    ? listMissingHazards(assessment, { id: stepId, hazards })
    : [];
  return (
    <Stack gap="sm">
      {hazards.map((hazard) => {
        const hazardProps = {
          hazard,
          result: getHazardResult(assessment, hazard),
          error: showsProblems ? getHazardError(hazard) : undefined,
        };
        return hazard.aiSuggested ? (
          <SuggestionCard key={hazard.id} actions={actions} {...hazardProps} />
        ) : (
          <HazardLine
            key={hazard.id}
            onPress={() => actions.openHazard(hazard.id)}
            {...hazardProps}
          />
        );
      })}
      {showsProblems && hazards.length === 0 && (
        <Field error={getProblemMessage({ code: 'step_needs_hazard' })} />
      )}
      <MatchList
        title="Also possible here"
        icon="sparkles"
        matches={missingHazards.map((text) => ({ text }))}
        onSelect={({ text }) => actions.addMissingHazard(stepId, text)}
      />
    </Stack>
  );
});

const styles = StyleSheet.create({
  line: { justifyContent: 'center', gap: spacing.xxs, paddingVertical: spacing.xs },
});
