import { sql } from 'drizzle-orm';

// With graphile-worker's exponential backoff, 12 attempts span about a day.
const MAX_ATTEMPTS = 12;
// Every task is safe to run twice, so releasing a job that is merely slow does no harm.
const MAX_JOB_MINUTES = 5;
// Lower runs first. The invites of a large import must not delay an incident's notification.
const PRIORITIES_BY_TASK = { sendInviteMail: 1 };

export const jobQueue = {
  /** Queues one job per payload. Pass a transaction's database to commit them with its writes. */
  async enqueue(database, taskName, payloads) {
    if (payloads.length === 0) return;
    const specs = payloads.map((payload) => ({
      identifier: taskName,
      payload,
      max_attempts: MAX_ATTEMPTS,
      priority: PRIORITIES_BY_TASK[taskName] ?? 0,
    }));
    await database.execute(sql`
      select count(*) from graphile_worker.add_jobs(array(
        select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)})
      ))`);
  },
};

/** A job: frees the jobs of a replica that was killed, which graphile-worker holds for 4 hours. */
export async function releaseAbandonedJobs({ database, clock }) {
  await database.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < ${clock.now()}::timestamptz - make_interval(mins => ${MAX_JOB_MINUTES})`);
}
