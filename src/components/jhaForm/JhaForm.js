import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { useForm } from '../../hooks/useForm';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useServices } from '../../hooks/useServices';
import { useSiteDate } from '../../hooks/useSiteTime';
import { useIsOnline } from '../../hooks/useSync';
import { createRecord } from '../../store/slices/recordsSlice';
import { showToast, StepIndicator } from '../common';
import { createStepActions } from './createStepActions';
import { CrewStage } from './CrewStage';
import { JobStage } from './JobStage';
import { describeProblem, findResumeStage, findStageProblems, STAGES } from './stages';
import { StepsStage } from './StepsStage';
import { useAssessment } from './useAssessment';
import { useJhaDraft } from './useJhaDraft';

function getProblemStep({ steps }, problem) {
  const [field, index] = problem.path.split('.');
  return field === 'steps' && index ? { id: steps[index].id } : null;
}

/** The three stages of a JHA. */
export function JhaForm({ id, initialValues }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { createId, haptics } = useServices();
  const isOnline = useIsOnline();
  const form = useForm();
  const draft = useJhaDraft(id, initialValues);
  const today = useSiteDate(draft.values.siteId);
  const [stepActions] = useState(() => createStepActions(draft, createId));
  const assessor = useAssessment(draft.id, stepActions);
  const [view, setView] = useState(() => ({
    stage: id ? findResumeStage(draft.values, today) : 'Job',
    showsProblems: false,
  }));
  const { stage, showsProblems, problemStep } = view;

  function openStage(nextStage) {
    Keyboard.dismiss();
    stepActions.removeBlankEntries();
    setView({ stage: nextStage, showsProblems: false });
  }

  // An assessment calls this when it ends, by which time another stage may be open.
  const hideProblems = () => setView((current) => ({ stage: current.stage, showsProblems: false }));

  useHardwareBack(stage !== STAGES[0], () => openStage(STAGES[STAGES.indexOf(stage) - 1]));

  /** Opens `checkedStage` at its first problem and returns true, if it has one. */
  function showStageProblems(checkedStage) {
    stepActions.removeBlankEntries();
    const values = draft.getValues();
    const [problem] = findStageProblems(checkedStage, values);
    if (!problem) return false;
    setView({
      stage: checkedStage,
      showsProblems: true,
      problemStep: getProblemStep(values, problem),
    });
    haptics.notifyError();
    AccessibilityInfo.announceForAccessibility(describeProblem(problem));
    return true;
  }

  function openNextStage() {
    if (!showStageProblems(stage)) openStage(STAGES[STAGES.indexOf(stage) + 1]);
  }

  async function submitJha() {
    if (STAGES.some(showStageProblems)) return;
    const queueJha = (values) =>
      dispatch(createRecord('jha', draft.id, { ...values, status: 'submitted' }));
    if (!(await form.submit(() => draft.submit(queueJha)))) return;
    navigation.replace('JhaDetail', { id: draft.id });
    const message = isOnline ? undefined : 'It will be sent when you have signal.';
    showToast({ title: 'JHA submitted', message });
  }

  const stageProps = {
    draft,
    problems: showsProblems ? findStageProblems(stage, draft.values) : [],
    screenProps: {
      title: draft.values.jobTitle.trim() || 'New JHA',
      right: draft.saveLabel,
      subheader: (
        <StepIndicator
          steps={STAGES}
          index={STAGES.indexOf(stage)}
          onSelect={(index) => openStage(STAGES[index])}
        />
      ),
    },
  };

  if (stage === 'Job') return <JobStage {...stageProps} today={today} onNext={openNextStage} />;
  if (stage === 'Crew') {
    return (
      <CrewStage {...stageProps} onNext={submitJha} onFixSteps={() => showStageProblems('Steps')} />
    );
  }
  return (
    <StepsStage
      {...stageProps}
      stepActions={stepActions}
      assessor={assessor}
      problemStep={problemStep}
      onHideProblems={hideProblems}
      onNext={openNextStage}
    />
  );
}
