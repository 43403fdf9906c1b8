import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { Logger, parseCronItems, run, runOnce } from 'graphile-worker';
import { SCHEDULES, TASKS } from './tasks.js';

const CONCURRENCY = 4;
const RESTART_DELAY_MS = 2000;
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };

// graphile-worker logs and stores the message of a thrown error, which can hold query parameters.
const wrapTask =
  (services, name, task) =>
  async (payload, { job }) => {
    try {
      await task(services, payload, { attemptNumber: job.attempts });
    } catch (err) {
      services.logger.error({ err, task: name }, 'Job failed');
      throw new Error(`Task ${name} failed; see the server log`);
    }
  };

function createRunnerOptions(services) {
  const tasks = Object.entries(TASKS).map(([name, task]) => [name, wrapTask(services, name, task)]);
  return {
    taskList: Object.fromEntries(tasks),
    logger: new Logger(() => (level, message) => services.logger[LOG_LEVELS[level]](message)),
    noHandleSignals: true,
  };
}

/** Runs jobs until `signal` aborts or a database failure stops the runner or one of its workers. */
async function runUntilInterrupted(services, signal) {
  const cronItems = Object.entries(SCHEDULES).map(([task, match]) => ({ task, match }));
  const runner = await run({
    ...createRunnerOptions(services),
    connectionString: services.config.DATABASE_URL,
    concurrency: CONCURRENCY,
    maxPoolSize: CONCURRENCY + 1,
    parsedCronItems: parseCronItems(cronItems),
  });
  const hasStoppedItself = await Promise.race([
    once(runner.events, 'stop').then(() => true),
    once(runner.events, 'worker:stop', { signal }).then(
      () => false,
      () => false,
    ),
  ]);
  if (!hasStoppedItself) await runner.stop();
  await runner.promise;
}

/** graphile-worker does not replace a runner or a worker that has failed, so this restarts it. */
export function startJobRunner(services) {
  const controller = new AbortController();
  const { signal } = controller;

  async function superviseRunner() {
    while (!signal.aborted) {
      await runUntilInterrupted(services, signal).catch((err) =>
        services.logger.error({ err }, 'The job runner failed'),
      );
      await delay(RESTART_DELAY_MS, null, { signal }).catch(() => {});
    }
  }

  const supervision = superviseRunner();
  return {
    stop() {
      controller.abort();
      return supervision;
    },
  };
}

/** Runs the jobs that are due and returns when none is left. */
export const runDueJobs = (services) =>
  // A pool of the runner's own could close before the last job's outcome is recorded.
  runOnce({ ...createRunnerOptions(services), pgPool: services.database.$client });
