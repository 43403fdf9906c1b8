import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';

// The list positions its cards a few frames after they expand or collapse.
const LAYOUT_DELAY_MS = 150;

/** Scrolls to the step `target.id` when `target` changes. Returns `setHeight(stepId, height)`. */
export function useScrollToStep(scrollRef, steps, target) {
  const { timers } = useServices();
  const heightsRef = useRef(new Map());

  const scrollToTarget = useEffectEvent(() => {
    const index = steps.findIndex(({ id }) => id === target.id);
    if (index === -1) return;
    const getExtent = ({ id }) => (heightsRef.current.get(id) ?? 0) + spacing.gap;
    const y = steps.slice(0, index).reduce((sum, step) => sum + getExtent(step), 0);
    scrollRef.current?.scrollTo({ y });
  });

  useEffect(() => {
    if (!target) return undefined;
    const timer = timers.setTimeout(() => scrollToTarget(), LAYOUT_DELAY_MS);
    return () => timers.clearTimeout(timer);
  }, [target, timers]);

  return useCallback((stepId, height) => heightsRef.current.set(stepId, height), []);
}
