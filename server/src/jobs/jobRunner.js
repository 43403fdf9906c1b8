import { Logger, parseCronItems, run, runOnce } from 'graphile-worker';
import { SCHEDULES, TASKS } from './tasks.js';

const CONCURRENCY = 4;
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
    connectionString: services.config.DATABASE_URL,
    taskList: Object.fromEntries(tasks),
    logger: new Logger(() => (level, message) => services.logger[LOG_LEVELS[level]](message)),
    noHandleSignals: true,
  };
}

export function startJobRunner(services) {
  const cronItems = Object.entries(SCHEDULES).map(([task, match]) => ({ task, match }));
  return run({
    ...createRunnerOptions(services),
    concurrency: CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** Runs the jobs that are due and returns when none is left. */
export const runDueJobs = (services) => runOnce(createRunnerOptions(services));
