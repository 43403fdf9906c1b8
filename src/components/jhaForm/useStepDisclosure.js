import { useCallback, useState } from 'react';

/**
 * Tracks which steps are expanded, and the one to scroll to. `scrollTarget` and `problemStep` are
 * `{ id }`, a new object for each request.
 */
export function useStepDisclosure(steps, problemStep) {
  const [expandedIds, setExpandedIds] = useState(steps.slice(0, 1).map(({ id }) => id));
  const [scrollTarget, setScrollTarget] = useState(null);
  const [revealedProblemStep, setRevealedProblemStep] = useState(null);

  function revealSteps(stepIds) {
    setExpandedIds(stepIds);
    setScrollTarget({ id: stepIds[0] });
  }

  if (problemStep && problemStep !== revealedProblemStep) {
    setRevealedProblemStep(problemStep);
    revealSteps([problemStep.id]);
  }

  const toggleStep = useCallback((stepId) => {
    setScrollTarget(null);
    setExpandedIds((ids) =>
      ids.includes(stepId) ? ids.filter((id) => id !== stepId) : [...ids, stepId],
    );
  }, []);

  return { expandedIds, scrollTarget, revealSteps, toggleStep };
}
