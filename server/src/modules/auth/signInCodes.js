import { createHmac, randomInt } from 'node:crypto';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { addMinutesToInstant } from '../../../../domain/dates.js';
import { CODE_LENGTH, CODE_VALIDITY_MINUTES } from '../../../../domain/onboarding.js';
import { signInCodes } from '../../db/schema/accounts.js';

const MAX_ATTEMPTS = 5;

/** Issues and checks one-time codes. An address has one valid code at a time. */
export function createSignInCodes({ database, clock, secret }) {
  // Keyed, because an unkeyed hash of six digits is reversed by trying them all.
  const hashCode = (email, code) =>
    createHmac('sha256', secret).update(`${email}:${code}`).digest('hex');

  return {
    async issue(email) {
      const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
      const values = {
        codeHash: hashCode(email, code),
        expiresAt: addMinutesToInstant(clock.now(), CODE_VALIDITY_MINUTES),
        attemptCount: 0,
      };
      await database
        .insert(signInCodes)
        .values({ email, ...values })
        .onConflictDoUpdate({ target: signInCodes.email, set: values });
      return code;
    },

    /** Returns whether `code` is valid. Each step is atomic, so parallel guesses gain nothing. */
    async consume(email, code) {
      const isForEmail = eq(signInCodes.email, email);
      const attempts = await database
        .update(signInCodes)
        .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
        .where(
          and(
            isForEmail,
            lt(signInCodes.attemptCount, MAX_ATTEMPTS),
            gt(signInCodes.expiresAt, clock.now()),
          ),
        );
      if (attempts.rowCount === 0) return false;
      const matches = await database
        .delete(signInCodes)
        .where(and(isForEmail, eq(signInCodes.codeHash, hashCode(email, code))));
      return matches.rowCount === 1;
    },

    deleteExpired: () =>
      database.delete(signInCodes).where(lte(signInCodes.expiresAt, clock.now())),
  };
}
