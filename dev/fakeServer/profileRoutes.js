import { canDeleteAccount } from '../../domain/entities/member.js';
import { ApiError } from '../../domain/errors.js';
import { describeAccount } from './accountRoutes.js';

export const PASSKEY_DOMAIN = 'safety.example.com';

const listTokens = (server, email) =>
  [...server.emailByToken.keys()].filter((token) => server.emailByToken.get(token) === email);

const listSessions = ({ email, token }, server) => ({
  sessions: listTokens(server, email).map((id) => ({
    id,
    deviceName: '',
    createdAt: server.getNow(),
    isCurrent: id === token,
  })),
});

const createRegistrationOptions = (_request, { createId }) => ({
  challenge: createId(),
  rp: { id: PASSKEY_DOMAIN },
});

const createAssertionOptions = (_request, { createId }) => ({
  challenge: createId(),
  rpId: PASSKEY_DOMAIN,
});

// Signatures are not checked: a credential is known by its ID alone.
function registerPasskey({ email, body }, server) {
  const { credential, deviceName } = body;
  const passkey = { id: credential.id, deviceName, createdAt: server.getNow(), lastUsedAt: null };
  server.passkeys.set(passkey.id, { email, passkey });
  return passkey;
}

function assertPasskey({ body }, server) {
  const email = server.passkeys.get(body.credential.id)?.email;
  if (!email) throw new ApiError('invalid_passkey', 'credential.id is not registered');
  return { token: server.createToken(email), ...describeAccount(server, email) };
}

const listPasskeys = ({ email }, server) => ({
  passkeys: [...server.passkeys.values()]
    .filter((entry) => entry.email === email)
    .map(({ passkey }) => passkey),
});

function endMembership(member, store) {
  const members = store.getRecords('member').filter(({ orgId }) => orgId === member.orgId);
  if (!canDeleteAccount(member, members)) {
    throw new ApiError('last_admin', `Member ${member.id} is the organization's last admin`);
  }
  const values = { active: false, userId: null, email: `${member.id}@deleted.invalid` };
  store.saveRecord('member', member.id, values, { member });
}

function deleteAccount({ email, member }, server) {
  if (member) endMembership(member, server.store);
  for (const token of listTokens(server, email)) server.emailByToken.delete(token);
}

const createDeletionRoute = (deleteResource) => ({
  access: 'user',
  handle(request, server) {
    deleteResource(request, server);
    request.reply.status = 204;
  },
});

export const profileRoutes = {
  'POST /auth/passkey/register/options': { access: 'user', handle: createRegistrationOptions },
  'POST /auth/passkey/register': { access: 'user', handle: registerPasskey },
  'POST /auth/passkey/assert/options': { access: 'public', handle: createAssertionOptions },
  'POST /auth/passkey/assert': { access: 'public', handle: assertPasskey },
  'GET /account/passkeys': { access: 'user', handle: listPasskeys },
  'DELETE /account/passkeys/:id': createDeletionRoute(({ params }, server) =>
    server.passkeys.delete(params.id),
  ),
  'GET /account/sessions': { access: 'user', handle: listSessions },
  'DELETE /account/sessions/:id': createDeletionRoute(({ params }, server) =>
    server.emailByToken.delete(params.id),
  ),
  'DELETE /account': createDeletionRoute(deleteAccount),
};
