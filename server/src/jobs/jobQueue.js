import { sql } from 'drizzle-orm';

// With graphile-worker's exponential backoff, 12 attempts span about a day.
const MAX_ATTEMPTS = 12;

export const jobQueue = {
  /** Queues one job per payload. Pass a transaction's database to commit them with its writes. */
  async enqueue(database, taskName, payloads) {
    if (payloads.length === 0) return;
    await database.execute(sql`
      select graphile_worker.add_job(${taskName}, payload, max_attempts => ${MAX_ATTEMPTS})
      from json_array_elements(${JSON.stringify(payloads)}) as payload`);
  },
};
