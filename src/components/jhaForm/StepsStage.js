import { useMemo, useState } from 'react';
import { useAnimatedRef } from 'react-native-reanimated';
import { countSignatures } from '../../../domain/jhaCrew';
import { countSuggestions } from '../../../domain/jhaSuggestions';
import { LIMITS } from '../../../domain/limits';
import { useIsOnline } from '../../hooks/useSync';
import { formatCount } from '../../utils/formatCount';
import { Banner, Button, Screen } from '../common';
import { showAssessmentError } from './AssessmentButton';
import { HazardSheet } from './HazardSheet';
import { NoStepsPrompt } from './NoStepsPrompt';
import { RenderGate } from './RenderGate';
import { findProblemMessage } from './stages';
import { StepList } from './StepList';
import { StepsFooter } from './StepsFooter';
import { useStepDisclosure } from './useStepDisclosure';

function StepsNotice({ steps, crew, onAcceptAll }) {
  const suggestionCount = countSuggestions(steps);
  const signatureCount = countSignatures(crew);
  if (suggestionCount > 0) {
    return (
      <Banner
        icon="sparkles"
        title={`${formatCount(suggestionCount, 'suggestion')} to check`}
        message="You know the job. Accept or edit before the crew signs."
        action={{ title: 'Accept all', trailingIcon: 'checkmark-done', onPress: onAcceptAll }}
      />
    );
  }
  if (signatureCount === 0) return null;
  const message = `Changing anything here clears ${formatCount(signatureCount, 'signature')}.`;
  return <Banner tone="warning" message={message} />;
}

function AddStepButton({ stepCount, onPress }) {
  if (stepCount >= LIMITS.stepsPerJha) {
    return (
      <Banner message={`A JHA holds ${LIMITS.stepsPerJha} steps. Split a longer job in two.`} />
    );
  }
  return <Button variant="secondary" icon="add" title="Add step" onPress={onPress} />;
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
  const editedStep = steps.find(({ hazards }) => hazards.some(({ id }) => id === editedHazardId));

  const { toggleStep } = disclosure;
  const { assessment, runAssessment } = assessor;
  const cardActions = useMemo(
    () => ({
      ...stepActions,
      toggleStep,
      openHazard: setEditedHazardId,
      closeHazard() {
        stepActions.removeBlankEntries();
        setEditedHazardId(null);
      },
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

  function copySteps(templateSteps) {
    stepActions.changeSteps(() => templateSteps);
    revealSteps(templateSteps.slice(0, 1).map(({ id }) => id));
  }

  return (
    <>
      {/* The sheet covers the screen, so typing in it need not render the screen. */}
      <RenderGate isPaused={Boolean(editedStep)}>
        <Screen
          {...screenProps}
          scrollRef={scrollRef}
          footer={
            <StepsFooter draft={draft} assessor={assessor} onReveal={revealSteps} onNext={onNext} />
          }
        >
          <StepsNotice steps={steps} crew={crew} onAcceptAll={stepActions.acceptAllSuggestions} />
          {steps.length === 0 ? (
            <NoStepsPrompt
              error={findProblemMessage(problems, 'steps')}
              onAddStep={addStep}
              onUseSteps={copySteps}
            />
          ) : (
            <>
              <StepList
                steps={steps}
                problems={problems}
                assessment={assessment}
                disclosure={disclosure}
                actions={cardActions}
                scrollRef={scrollRef}
              />
              <AddStepButton stepCount={steps.length} onPress={addStep} />
            </>
          )}
        </Screen>
      </RenderGate>
      {editedStep && (
        <HazardSheet
          step={editedStep}
          stepNumber={steps.indexOf(editedStep) + 1}
          hazardId={editedHazardId}
          assessment={assessment}
          actions={cardActions}
        />
      )}
    </>
  );
}
