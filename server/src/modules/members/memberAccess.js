import { isInAudience } from '../../../../domain/audience.js';
import { isEqual } from '../../../../domain/equality.js';
import { incrementAccessVersions, selectActiveMembers } from './memberQueries.js';

/**
 * A pull only carries records that the member can see, so it cannot announce that one has left
 * their view. Those members get a full resync instead.
 */
export async function resyncMembersWhoLostAccess({ database, orgId }, scopeChanges) {
  const audienceChanges = scopeChanges.filter(
    ({ before, after }) => !isEqual(before.audience, after.audience),
  );
  if (audienceChanges.length === 0) return;
  const hasLostAccess = (member) =>
    audienceChanges.some(
      ({ before, after }) =>
        isInAudience(member, before.audience) && !isInAudience(member, after.audience),
    );
  const members = await selectActiveMembers(database, orgId);
  const memberIds = members.filter(hasLostAccess).map(({ id }) => id);
  await incrementAccessVersions(database, orgId, memberIds);
}
