const { API_URL, PREVIEW_URL } = require('../../support/addresses');
const {
  TIME_ZONE,
  addMember,
  createEmail,
  createOrganization,
  createRecord,
  updateRecord,
} = require('../../support/api');
const { addVirtualAuthenticator } = require('../../support/virtualAuthenticator');
const { createSharedPersona, launchSynced } = require('../personas');
const { choose, fill, goOffline, runSteps, waitForText } = require('../steps');
const { more, report } = require('./paths');

const HAZARD = { title: 'Open floor hole', likelihood: 3, severity: 3 };

const unsentIncident = [
  [goOffline, report(/^Incident\./), choose('Near miss')],
  [fill('What happened', 'A sling slipped'), 'Submit report', waitForText(/Tell your supervisor/)],
];

async function deleteAccount({ token }) {
  const headers = { authorization: `Bearer ${token}` };
  const response = await fetch(`${API_URL}/account`, { method: 'DELETE', headers });
  if (!response.ok) throw new Error(`DELETE /account returned ${response.status}`);
}

/** One of two admins, with two former members, a member at one site and an archived site. */
async function createTeamAdmin() {
  const { admin, site } = await createOrganization();
  const createSite = (values) => createRecord(admin, 'site', { timeZone: TIME_ZONE, ...values });
  const depot = await createSite({ name: 'Depot' });
  await createSite({ name: 'Old quarry', archived: true });
  await addMember(admin, { displayName: 'Sam Okafor', role: 'admin' });
  await addMember(admin, { displayName: 'Lee Chen', siteIds: [depot.id] });
  const formerMember = await addMember(admin, { displayName: 'Dana Ruiz' });
  await updateRecord(admin, 'member', formerMember, { active: false });
  await deleteAccount(await addMember(admin, { displayName: 'Pat Novak' }));
  await createRecord(admin, 'invite', { email: createEmail(), role: 'worker' });
  await createRecord(admin, 'hazard', { ...HAZARD, siteId: site.id, ownerId: admin.id });
  return admin;
}

async function createSupervisor() {
  const { admin } = await createOrganization();
  return addMember(admin, { displayName: 'Sam Okafor', role: 'supervisor' });
}

async function createWorkerWithoutSite() {
  const { admin, site } = await createOrganization();
  await createRecord(admin, 'site', { name: 'Depot', timeZone: TIME_ZONE });
  const worker = await addMember(admin, { displayName: 'Lee Chen', siteIds: [site.id] });
  await updateRecord(admin, 'site', site, { archived: true });
  return worker;
}

const reloadWithoutPushPermission = ({ page }) =>
  page.goto(`${PREVIEW_URL}&pushPermission=undetermined`);

const ACCOUNT_PERSONAS = {
  teamAdmin: createSharedPersona(createTeamAdmin),
  // For rows that end with unsaved changes.
  unsharedTeamAdmin: { ...createSharedPersona(createTeamAdmin), isShared: false },
  withoutPushPermission: createSharedPersona(createSupervisor, reloadWithoutPushPermission),
  withoutSite: {
    isShared: true,
    open: async (launchPhone) => launchPhone({ member: await createWorkerWithoutSite() }),
  },
  // Also signed in on a second device, by the request that created the organization.
  withPasskey: {
    isShared: true,
    async open(launchPhone) {
      const { admin } = await createOrganization();
      const phone = await launchPhone();
      await addVirtualAuthenticator(phone);
      await phone.signIn(admin.email);
      await runSteps(phone, [more(/Alex Morgan/), 'Add a passkey', waitForText(/^Added /)]);
      // Ends the toast, which would cover the first picture.
      await phone.page.reload();
      return phone;
    },
  },
  deactivatedWithUnsentWork: {
    async open(launchPhone) {
      const { admin } = await createOrganization();
      const worker = await addMember(admin, { displayName: 'Lee Chen' });
      const phone = await launchSynced(launchPhone, worker);
      await runSteps(phone, unsentIncident);
      await updateRecord(admin, 'member', worker, { active: false });
      await phone.goOnline();
      await runSteps(phone, [waitForText('1 record was never sent')]);
      return phone;
    },
  },
};

module.exports = { ACCOUNT_PERSONAS };
