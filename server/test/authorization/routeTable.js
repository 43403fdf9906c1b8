import { mapActors } from './actors.js';

const NO_TOKEN = { anonymous: 401, deactivated: 401 };

const allowAnyone = (status) => mapActors(() => status);
const allowUsers = (status) => ({ ...allowAnyone(status), ...NO_TOKEN });
const allowMembers = (status) => ({ ...allowUsers(status), nonMember: 403 });

/** The site's records are answered as missing to those who cannot know of them. */
const SITE_MEMBERS_ONLY = {
  ...allowMembers(200),
  otherSiteSupervisor: 404,
  otherOrganizationAdmin: 404,
};
const SITE_REPORT = {
  ...allowMembers(200),
  otherSiteSupervisor: 403,
  otherOrganizationAdmin: 422,
};
/** Another organization's admin is served too, about their own organization. */
export const ADMINS_ONLY = { ...allowMembers(403), admin: 200, otherOrganizationAdmin: 200 };

/** The status that each actor gets for the route's sample request; for a push, its item's status. */
export const ROUTE_TABLE = {
  'GET /health': allowAnyone(200),
  'GET /.well-known/apple-app-site-association': allowAnyone(200),
  'GET /.well-known/assetlinks.json': allowAnyone(200),

  'GET /sync': allowMembers(200),
  'POST /sync/push': SITE_REPORT,
  'POST /incidents': SITE_REPORT,

  'POST /auth/code/request': allowAnyone(200),
  'POST /auth/code/verify': allowAnyone(200),
  'POST /auth/passkey/assert/options': allowAnyone(200),
  'POST /auth/passkey/assert': allowAnyone(200),
  'POST /auth/passkey/register/options': allowUsers(200),
  'POST /auth/passkey/register': allowUsers(200),
  'GET /auth/session': allowUsers(200),
  'POST /auth/sign-out': allowUsers(204),

  'GET /account/passkeys': allowUsers(200),
  'DELETE /account/passkeys/{id}': allowUsers(204),
  'GET /account/sessions': allowUsers(200),
  'DELETE /account/sessions/{id}': allowUsers(204),
  // The admin acts last, when nobody else is left in the organization.
  'DELETE /account': allowUsers(204),
  'PUT /device': allowMembers(204),
  'DELETE /device': allowMembers(204),

  'POST /orgs': { ...allowUsers(409), nonMember: 200 },
  // The invite is addressed to none of the actors.
  'POST /invites/accept': { ...allowUsers(409), nonMember: 410 },

  'GET /history/{entity}': allowMembers(200),
  // The record is the author's incident.
  'GET /history/{entity}/{id}': { ...SITE_MEMBERS_ONLY, worker: 404 },
  'POST /media': allowMembers(200),
  // The photo belongs to the author's incident.
  'GET /media/{key}': { ...SITE_MEMBERS_ONLY, worker: 404 },

  'POST /ai/assess': allowMembers(200),
  'POST /ai/predict': SITE_MEMBERS_ONLY,
  'GET /insights': SITE_MEMBERS_ONLY,

  'POST /imports/{entity}': ADMINS_ONLY,
  'GET /exports/{entity}': SITE_MEMBERS_ONLY,
  'GET /audit-entries': ADMINS_ONLY,
};
