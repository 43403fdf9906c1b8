import { lte, sql } from 'drizzle-orm';
import { ApiError } from '../../../../domain/errors.js';
import { rateLimitCounters } from '../../db/schema/accounts.js';

const MINUTE_MS = 60_000;

export const ACCOUNT_LIMITS = {
  codeRequestsPerEmail: { maxCount: 5, windowMs: 15 * MINUTE_MS },
  dailyCodeRequestsPerEmail: { maxCount: 20, windowMs: 24 * 60 * MINUTE_MS },
  // High enough for a whole company to sign in from one network on the same morning.
  codeRequestsPerAddress: { maxCount: 600, windowMs: 15 * MINUTE_MS },
  passkeySignInsPerAddress: { maxCount: 600, windowMs: 15 * MINUTE_MS },
  passkeyRegistrationsPerUser: { maxCount: 10, windowMs: 15 * MINUTE_MS },
};

/** Counts one use of the named limit by `subject`, and throws `rate_limited` past its maximum. */
async function consumeLimit({ database, clock }, limitName, subject) {
  const { maxCount, windowMs } = ACCOUNT_LIMITS[limitName];
  const now = clock.now();
  const expiresAt = new Date(Date.parse(now) + windowMs).toISOString();
  const hasExpired = lte(rateLimitCounters.expiresAt, now);
  const [counter] = await database
    .insert(rateLimitCounters)
    .values({ key: `${limitName}:${subject}`, count: 1, expiresAt })
    .onConflictDoUpdate({
      target: rateLimitCounters.key,
      set: {
        count: sql`case when ${hasExpired} then 1 else ${rateLimitCounters.count} + 1 end`,
        expiresAt: sql`case when ${hasExpired} then ${expiresAt} else ${rateLimitCounters.expiresAt} end`,
      },
    })
    .returning();
  if (counter.count <= maxCount) return;
  throw new ApiError('rate_limited', `${limitName} exceeds ${maxCount}`, {
    retryAt: counter.expiresAt,
  });
}

export const createAccountLimits = ({ database, clock }) => ({
  consume: (limitName, subject) => consumeLimit({ database, clock }, limitName, subject),
  deleteExpired: () => database.delete(rateLimitCounters).where(lte(rateLimitCounters.expiresAt, clock.now())),
});
