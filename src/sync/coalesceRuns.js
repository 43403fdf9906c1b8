/**
 * Returns a function that runs `task`, never twice at once. Calls made during a run share one more
 * run, and resolve after it.
 */
export function coalesceRuns(task) {
  let activeRun = null;
  let nextRun = null;

  function requestRun() {
    if (!activeRun) {
      activeRun = task().finally(() => {
        activeRun = null;
      });
      return activeRun;
    }
    const startNextRun = () => {
      nextRun = null;
      return requestRun();
    };
    nextRun ??= activeRun.then(startNextRun, startNextRun);
    return nextRun;
  }

  return requestRun;
}
