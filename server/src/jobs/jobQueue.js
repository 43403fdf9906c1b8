import { sql } from 'drizzle-orm';

// With graphile-worker's exponential backoff, 12 attempts span about a day.
const MAX_ATTEMPTS = 12;
// Every task is safe to run twice, so releasing a job that is merely slow does no harm.
const MAX_JOB_MINUTES = 5;

export const jobQueue = {
  /** Queues one job per payload. Pass a transaction's database to commit them with its writes. */
  async enqueue(database, taskName, payloads) {
    if (payloads.length === 0) return;
    await database.execute(sql`
      select graphile_worker.add_job(${taskName}, payload, max_attempts => ${MAX_ATTEMPTS})
      from json_array_elements(${JSON.stringify(payloads)}) as payload`);
  },
};

/** A job: frees the jobs of a replica that was killed, which graphile-worker holds for 4 hours. */
export async function releaseAbandonedJobs({ database, clock }) {
  await database.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < ${clock.now()}::timestamptz - make_interval(mins => ${MAX_JOB_MINUTES})`);
}
