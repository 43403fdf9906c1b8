/** The longest gap between the taps of a double tap, as Android defines it. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;

export const timers = {
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: (timer) => clearTimeout(timer),
};
