const POLL_INTERVAL_MS = 30_000;

/**
 * Calls `sync` now, on reconnect, on foreground and on a timer while the app is active.
 * Returns a function that stops all of them.
 */
export function startSyncTriggers({ network, appState, timers }, sync) {
  let pollTimer;

  function poll() {
    timers.clearTimeout(pollTimer);
    pollTimer = timers.setTimeout(poll, POLL_INTERVAL_MS);
    sync();
  }

  poll();
  const unsubscribeNetwork = network.subscribe((isOnline) => {
    if (isOnline) sync();
  });
  const unsubscribeAppState = appState.subscribe((isActive) => {
    if (isActive) poll();
    else timers.clearTimeout(pollTimer);
  });

  return () => {
    timers.clearTimeout(pollTimer);
    unsubscribeNetwork();
    unsubscribeAppState();
  };
}
