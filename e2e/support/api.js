const { randomUUID } = require('node:crypto');
const { API_URL } = require('./addresses');

// The dev server accepts any code for an example.com address.
const SIGN_IN_CODE = '123456';
const TIME_ZONE = 'America/Chicago';
const ITEMS_PER_PUSH = 500;

const createEmail = () => `user-${randomUUID().slice(0, 8)}@example.com`;

async function postJson(path, body, token) {
  const response = await fetch(API_URL + path, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`POST ${path} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

async function verifyEmail(email) {
  await postJson('/auth/code/request', { email });
  return postJson('/auth/code/verify', { email, code: SIGN_IN_CODE });
}

/** Creates records as `author`, a member from this module, and returns the stored records. */
async function createRecords(author, entity, payloads) {
  const items = payloads.map((payload) => ({
    id: randomUUID(),
    entity,
    recordId: randomUUID(),
    op: 'upsert',
    payload,
    baseValues: null,
  }));
  const results = [];
  while (items.length > 0) {
    const body = { items: items.splice(0, ITEMS_PER_PUSH) };
    results.push(...(await postJson('/sync/push', body, author.token)).results);
  }
  const rejection = results.find(({ status }) => status !== 200);
  if (rejection) throw new Error(`Creating a ${entity} returned ${JSON.stringify(rejection)}`);
  return results.map(({ record }) => record);
}

const createRecord = async (author, entity, payload) =>
  (await createRecords(author, entity, [payload]))[0];

function updateRecord(author, entity, record, payload) {
  const baseValues = Object.fromEntries(Object.keys(payload).map((name) => [name, record[name]]));
  const item = { id: randomUUID(), entity, recordId: record.id, op: 'upsert', payload, baseValues };
  return postJson('/sync/push', { items: [item] }, author.token);
}

function deleteRecord(admin, entity, record, reason) {
  const item = {
    id: randomUUID(),
    entity,
    recordId: record.id,
    op: 'delete',
    payload: { reason },
    baseValues: null,
  };
  return postJson('/sync/push', { items: [item] }, admin.token);
}

/** Returns `{organization, site, admin}`. A member has its record's fields and a `token`. */
async function createOrganization({ displayName = 'Alex Morgan', ...organizationFields } = {}) {
  const { token } = await verifyEmail(createEmail());
  const { organization, site, member } = await postJson(
    '/orgs',
    {
      name: 'Ridgeline Builders',
      industry: 'construction',
      timeZone: TIME_ZONE,
      displayName,
      ...organizationFields,
    },
    token,
  );
  return { organization, site, admin: { ...member, token } };
}

/** Invites a person as `admin` and accepts the invite. Returns the new member. */
async function addMember(admin, { displayName, role = 'worker', siteIds = null }) {
  const email = createEmail();
  const invite = await createRecord(admin, 'invite', { email, role, siteIds });
  const { token } = await verifyEmail(email);
  const { member } = await postJson('/invites/accept', { inviteId: invite.id, displayName }, token);
  return { ...member, token };
}

module.exports = {
  SIGN_IN_CODE,
  TIME_ZONE,
  addMember,
  createEmail,
  createOrganization,
  createRecord,
  createRecords,
  deleteRecord,
  updateRecord,
};
