import { isInviteExpired } from '../../../../domain/entities/invite.js';
import { isActiveAdmin } from '../../../../domain/entities/member.js';
import { ALL_SITES_CELL } from '../../../../domain/importColumns.js';
import { invites as invitesTable, members as membersTable } from '../../db/schema/organizations.js';
import { createChoiceParser } from './cellParsers.js';
import { toKeyword } from './cellText.js';
import { CellError } from './importErrors.js';
import { loadAllRecords } from './importQueries.js';
import { loadSiteDirectory } from './siteDirectory.js';

const ALL_SITES_KEYWORDS = [ALL_SITES_CELL, 'All'].map(toKeyword);

const parseRole = createChoiceParser(
  { worker: ['field worker', 'employee'], supervisor: [], admin: ['administrator'] },
  'unknown_role',
);

const toEmailKey = (email) => email.toLowerCase();
const indexByEmail = (records) => new Map(records.map((record) => [record.email, record]));

const getDisplayName = ({ displayName, firstName, lastName }) =>
  displayName ?? ([firstName, lastName].filter(Boolean).join(' ') || undefined);

/** A site's own name can contain a separator, so text is split only if it names no site. */
function splitSiteNames(text, findSite, [separator, ...weakerSeparators] = [';', '|', ',']) {
  if (!separator || findSite(text)) return [text];
  return text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean)
    .flatMap((part) => splitSiteNames(part, findSite, weakerSeparators));
}

function parseSiteIds(text, { findSite, getSiteId }) {
  if (!findSite(text) && ALL_SITES_KEYWORDS.includes(toKeyword(text))) return null;
  return [...new Set(splitSiteNames(text, findSite).map(getSiteId))];
}

const haveSameIds = (left, right) =>
  left && right && left.length === right.length && left.every((id) => right.includes(id));

/** Returns the changes that would leave no admin. An invited admin does not count. */
function findLastAdminChanges(members, changes) {
  const changesById = new Map(changes.map((change) => [change.id, change]));
  const isAdminAfterImport = (member) => isActiveAdmin(changesById.get(member.id)?.next ?? member);
  if (members.some(isAdminAfterImport)) return [];
  return changes.filter(({ entity, previous }) => entity === 'member' && isActiveAdmin(previous));
}

/** A person is identified by e-mail address. Someone who is not yet a member gets an invite. */
export async function createMemberImporter(transaction) {
  const siteDirectory = await loadSiteDirectory(transaction);
  const members = await loadAllRecords(transaction, 'member', membersTable);
  const membersByEmail = indexByEmail(members);
  const invitesByEmail = indexByEmail(await loadAllRecords(transaction, 'invite', invitesTable));

  return {
    keyField: 'email',
    toKey: toEmailKey,
    parsers: { role: parseRole, siteIds: (text) => parseSiteIds(text, siteDirectory) },
    getTitle: (texts) => getDisplayName(texts) ?? texts.email,

    planWrite({ email, role, siteIds, ...names }) {
      const member = membersByEmail.get(toEmailKey(email));
      const previous = member?.active ? member : invitesByEmail.get(toEmailKey(email));
      // An old roster must not bring back someone whom an admin has removed.
      if (member && !previous) throw new CellError('deactivated_member');
      const values = {
        displayName: getDisplayName(names),
        role,
        siteIds: haveSameIds(siteIds, previous?.siteIds) ? previous.siteIds : siteIds,
      };
      if (member?.active) return { entity: 'member', previous, values };
      if (previous) {
        const resentAt = isInviteExpired(previous, transaction.now) ? transaction.now : undefined;
        return { entity: 'invite', previous, values: { ...values, resentAt } };
      }
      return { entity: 'invite', values: { ...values, email, role: role ?? 'worker' } };
    },

    findRejectedChanges: (changes) =>
      findLastAdminChanges(members, changes).map((change) => ({
        change,
        problem: { path: 'role', code: 'last_admin' },
      })),
  };
}
