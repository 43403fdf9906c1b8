import { and, eq, gt, isNull, lte } from 'drizzle-orm';
import { passkeyChallenges, passkeys, users } from '../../db/schema/accounts.js';

export const insertChallenge = (database, values) =>
  database.insert(passkeyChallenges).values(values);

/** Deletes a challenge and returns whether it was valid. `userId` is null for a sign-in. */
export async function consumeChallenge(database, { challenge, userId, now }) {
  const { rowCount } = await database
    .delete(passkeyChallenges)
    .where(
      and(
        eq(passkeyChallenges.challenge, challenge),
        userId ? eq(passkeyChallenges.userId, userId) : isNull(passkeyChallenges.userId),
        gt(passkeyChallenges.expiresAt, now),
      ),
    );
  return rowCount === 1;
}

export const deleteExpiredChallenges = (database, now) =>
  database.delete(passkeyChallenges).where(lte(passkeyChallenges.expiresAt, now));

export const selectPasskeys = (database, userId) =>
  database.select().from(passkeys).where(eq(passkeys.userId, userId)).orderBy(passkeys.createdAt);

/** Returns `{ passkey, email }`, or undefined. */
export async function findPasskey(database, credentialId) {
  const [row] = await database
    .select({ passkey: passkeys, email: users.email })
    .from(passkeys)
    .innerJoin(users, eq(users.id, passkeys.userId))
    .where(eq(passkeys.credentialId, credentialId));
  return row;
}

/** Returns the stored passkey, or undefined if its credential ID is already registered. */
export async function insertPasskey(database, values) {
  const [passkey] = await database
    .insert(passkeys)
    .values(values)
    .onConflictDoNothing()
    .returning();
  return passkey;
}

export const updatePasskey = (database, id, values) =>
  database.update(passkeys).set(values).where(eq(passkeys.id, id));

export const deletePasskey = (database, userId, id) =>
  database.delete(passkeys).where(and(eq(passkeys.userId, userId), eq(passkeys.id, id)));
