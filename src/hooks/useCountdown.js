import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** Returns `[remainingSeconds, restart]`. It follows the clock, so time in the background counts. */
export function useCountdown(durationSeconds) {
  const { clock, timers } = useServices();
  const [now, setNow] = useState(() => clock.now());
  const [startedAt, setStartedAt] = useState(now);
  const remainingSeconds = Math.max(0, durationSeconds - Math.floor((now - startedAt) / 1000));

  useEffect(() => {
    if (remainingSeconds === 0) return undefined;
    const timer = timers.setTimeout(() => setNow(clock.now()), 1000);
    return () => timers.clearTimeout(timer);
  }, [clock, timers, now, remainingSeconds]);

  function restart() {
    const restartedAt = clock.now();
    setStartedAt(restartedAt);
    setNow(restartedAt);
  }

  return [remainingSeconds, restart];
}
