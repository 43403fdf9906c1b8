import { lte, sql } from 'drizzle-orm';
import { addMinutesToInstant } from '../../../../domain/dates.js';
import { ApiError } from '../../../../domain/errors.js';
import { rateLimitCounters } from '../../db/schema/accounts.js';

const ACCOUNT_LIMITS = {
  codeRequestsPerEmail: { maxCount: 5, windowMinutes: 15 },
  dailyCodeRequestsPerEmail: { maxCount: 20, windowMinutes: 24 * 60 },
  // High enough for a whole company to sign in from one network on the same morning.
  codeRequestsPerAddress: { maxCount: 600, windowMinutes: 15 },
  passkeySignInsPerAddress: { maxCount: 600, windowMinutes: 15 },
  passkeyRegistrationsPerUser: { maxCount: 10, windowMinutes: 15 },
};

/** Counts one use of the named limit by `subject`, and throws `rate_limited` past its maximum. */
async function consumeLimit({ database, clock }, limitName, subject) {
  const { maxCount, windowMinutes } = ACCOUNT_LIMITS[limitName];
  const now = clock.now();
  const expiresAt = addMinutesToInstant(now, windowMinutes);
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
  deleteExpired: () =>
    database.delete(rateLimitCounters).where(lte(rateLimitCounters.expiresAt, clock.now())),
});
