const POLL_INTERVAL_MS = 30_000;

/**
 * Calls `sync` now, on reconnect, on foreground and on a timer while the app is active.
 * Returns a function that stops all of them.
 */
export function startSyncTriggers({ network, appState, timers }, sync) {
  let pollTimer;

  function pollServer() {
    timers.clearTimeout(pollTimer);
    pollTimer = timers.setTimeout(pollServer, POLL_INTERVAL_MS);
    sync();
  }

  pollServer();
  const unsubscribeNetwork = network.subscribe((isOnline) => {
    if (isOnline) sync();
  });
  const unsubscribeAppState = appState.subscribe((isActive) => {
    if (isActive) pollServer();
    else timers.clearTimeout(pollTimer);
  });

  return () => {
    timers.clearTimeout(pollTimer);
    unsubscribeNetwork();
    unsubscribeAppState();
  };
}
