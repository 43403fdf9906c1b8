import { useRef, useState } from 'react';

/** Wraps `action` so that calls are ignored while the promise of an earlier call is pending. */
export function useAsyncAction(action) {
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let two taps through within one frame.
  const isRunningRef = useRef(false);

  async function runAction(...args) {
    if (isRunningRef.current) return;
    const result = action(...args);
    if (typeof result?.then !== 'function') return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await result;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
