/** A Wednesday, 09:00 in Chicago. */
export const START_TIME = '2027-01-13T15:00:00.000Z';
export const TODAY = '2027-01-13';
export const TIME_ZONE = 'America/Chicago';
export const DAY_MS = 86_400_000;

export function createFakeClock() {
  let currentTime = Date.parse(START_TIME);
  return {
    now: () => new Date(currentTime),
    getTimeZone: () => TIME_ZONE,
    set(instant) {
      currentTime = new Date(instant).getTime();
    },
    advance(durationMs) {
      currentTime += durationMs;
    },
  };
}

/** The `timers` service. A timer with a delay fires only when `advance` passes it. */
export function createFakeTimers() {
  const pendingTimers = new Set();
  let elapsedMs = 0;
  return {
    setTimeout(callback, delayMs) {
      if (delayMs === 0) return setTimeout(callback, 0);
      const timer = { callback, dueMs: elapsedMs + delayMs };
      pendingTimers.add(timer);
      return timer;
    },
    clearTimeout: (timer) => pendingTimers.delete(timer),
    advance(durationMs) {
      elapsedMs += durationMs;
      for (const timer of [...pendingTimers].filter(({ dueMs }) => dueMs <= elapsedMs)) {
        if (pendingTimers.delete(timer)) timer.callback();
      }
    },
  };
}
