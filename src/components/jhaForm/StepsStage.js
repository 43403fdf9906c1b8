import { useMemo, useState } from 'react';
import { useAnimatedRef } from 'react-native-reanimated';
import { countSignatures } from '../../../domain/jhaCrew';
import { countSuggestions } from '../../../domain/jhaSuggestions';
import { LIMITS } from '../../../domain/limits';
import { useIsOnline } from '../../hooks/useSync';
import { formatCount } from '../../utils/formatCount';
import { Banner, Button, ButtonRow, Screen, Text } from '../common';
import { AssessmentButton, showAssessmentError } from './AssessmentButton';
import { HazardSheet } from './HazardSheet';
import { NoStepsPrompt } from './NoStepsPrompt';
import { findProblemMessage } from './stages';
import { StepList } from './StepList';
import { useStepDisclosure } from './useStepDisclosure';

function StepsNotice({ steps, crew, onAcceptAll }) {
  const suggestionCount = countSuggestions(steps);
  const signatureCount = countSignatures(crew);
  if (suggestionCount > 0) {
    return (
      <Banner
        icon="sparkles"
        title={`${formatCount(suggestionCount, 'suggestion')} to check`}
        message="You know the job. Accept or edit each one before the crew signs."
        action={{ title: 'Accept all', trailingIcon: 'checkmark-done', onPress: onAcceptAll }}
      />
    );
  }
  if (signatureCount === 0) return null;
  const message = `Changing anything here clears ${formatCount(signatureCount, 'signature')}.`;
  return <Banner tone="warning" message={message} />;
}

export function StepsStage({
  draft,
  stepActions,
  assessor,
  problems,
  problemStep,
  onHideProblems,
  onNext,
  screenProps,
}) {
  const { steps, crew } = draft.values;
  const isOnline = useIsOnline();
  const scrollRef = useAnimatedRef();
  const disclosure = useStepDisclosure(steps, problemStep);
  const [editedHazardId, setEditedHazardId] = useState(null);

  const { toggleStep } = disclosure;
  const { runAssessment } = assessor;
  const cardActions = useMemo(
    () => ({
      ...stepActions,
      toggleStep,
      openHazard: setEditedHazardId,
      addMissingHazard(stepId, text) {
        stepActions.addHazard(stepId, text);
        if (isOnline) runAssessment().catch(showAssessmentError);
      },
    }),
    [stepActions, toggleStep, isOnline, runAssessment],
  );

  function revealSteps(stepIds) {
    onHideProblems();
    disclosure.revealSteps(stepIds);
  }

  const addStep = () => revealSteps([stepActions.addStep()]);

  return (
    <Screen
      {...screenProps}
      scrollRef={scrollRef}
      footer={
        <>
          {!isOnline && <Text variant="secondary">Needs connection</Text>}
          <ButtonRow>
            <AssessmentButton draft={draft} assessor={assessor} onReveal={revealSteps} />
            <Button title="Next: crew" onPress={onNext} />
          </ButtonRow>
        </>
      }
    >
      <StepsNotice steps={steps} crew={crew} onAcceptAll={stepActions.acceptAllSuggestions} />
      {steps.length === 0 ? (
        <NoStepsPrompt
          error={findProblemMessage(problems, 'steps')}
          onAddStep={addStep}
          onUseSteps={(templateSteps) => stepActions.changeSteps(() => templateSteps)}
        />
      ) : (
        <>
          <StepList
            steps={steps}
            problems={problems}
            assessment={assessor.assessment}
            disclosure={disclosure}
            actions={cardActions}
            scrollRef={scrollRef}
          />
          {steps.length < LIMITS.stepsPerJha ? (
            <Button variant="secondary" icon="add" title="Add step" onPress={addStep} />
          ) : (
            <Banner
              message={`A JHA holds ${LIMITS.stepsPerJha} steps. Split a longer job in two.`}
            />
          )}
        </>
      )}
      <HazardSheet
        steps={steps}
        hazardId={editedHazardId}
        assessment={assessor.assessment}
        actions={cardActions}
      />
    </Screen>
  );
}
