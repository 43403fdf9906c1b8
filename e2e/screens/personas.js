const { expect } = require('@playwright/test');
const moment = require('moment-timezone');
const {
  TIME_ZONE,
  addMember,
  createOrganization,
  createRecord,
  deleteRecord,
  updateRecord,
} = require('../support/api');
const { backdateClosedRecords } = require('../support/database');
const { choose, fill, goOffline, openTab, runSteps } = require('./steps');

// A persona's `open(launchPhone)` returns a phone. Rows take turns on the phone of a shared one.

const LONG_NAME = 'Bartholomew Montgomery-Featherstonehaugh';
const LONG_TITLE = 'Unprotected floor opening beside the east stair core on level 14 of tower B';
const OLD_TASK_WEEK_COUNT = 14;

const getWeekStart = () => moment.tz(TIME_ZONE).startOf('isoWeek');

async function launchSynced(launchPhone, member) {
  const phone = await launchPhone({ member });
  await expect(phone.getByRole('button', /^Why \d+\?$/)).toBeVisible();
  return phone;
}

const createSharedPersona = (createMember, ...steps) => ({
  isShared: true,
  async open(launchPhone) {
    const phone = await launchSynced(launchPhone, await createMember());
    await runSteps(phone, steps);
    return phone;
  },
});

const createDemoPersona = (email, ...steps) => createSharedPersona(() => ({ email }), steps);
const switchToNorthYard = [/^Switch site/, choose(/^North Yard/)];

async function createLongNames() {
  const { admin, site } = await createOrganization({
    name: 'Consolidated Northwestern Construction and Civil Works',
    displayName: LONG_NAME,
  });
  const siteId = site.id;
  const { id: ownerId } = await addMember(admin, { displayName: `${LONG_NAME} Junior` });
  await updateRecord(admin, 'site', site, { name: 'Northwest Water Treatment Plant, Phase 2' });
  const rating = { likelihood: 4, severity: 5 };
  await createRecord(admin, 'hazard', { siteId, ownerId, title: LONG_TITLE, ...rating });
  await createRecord(admin, 'equipment', {
    siteId,
    name: 'Rough terrain telescopic handler with rotating carriage',
    tagCode: 'NW-TREATMENT-PLANT-000417-B',
    category: 'Forklift',
    inspectionIntervalDays: 30,
  });
  return admin;
}

async function createAssignee() {
  const { admin, site } = await createOrganization();
  const worker = await addMember(admin, { displayName: 'Lee Chen' });
  const hazard = { siteId: site.id, title: 'Open floor hole', likelihood: 4, severity: 4 };
  await createRecord(admin, 'controlAction', {
    hazardId: (await createRecord(admin, 'hazard', hazard)).id,
    text: 'Fit and label a secured cover',
    assigneeId: worker.id,
  });
  await createRecord(admin, 'safetyTask', {
    siteId: site.id,
    title: 'First aid kits',
    type: 'checklist',
    checklistItems: ['Office kit is stocked', 'Eyewash is in date', 'Defibrillator shows ready'],
    assigneeId: worker.id,
    weekday: 7,
    weekStart: getWeekStart().format('YYYY-MM-DD'),
  });
  const duplicate = await createRecord(admin, 'hazard', { ...hazard, ownerId: worker.id });
  await deleteRecord(admin, 'hazard', duplicate, 'Reported twice');
  return worker;
}

/** The admin of an organization whose only task was done too long ago to be on a phone. */
async function createOldTaskAdmin() {
  const { admin, organization, site } = await createOrganization();
  const weekStart = getWeekStart().subtract(OLD_TASK_WEEK_COUNT, 'weeks');
  const { id } = await createRecord(admin, 'safetyTask', {
    siteId: site.id,
    title: 'Stair walk',
    type: 'observation',
    weekday: 3,
    weekStart: weekStart.format('YYYY-MM-DD'),
  });
  const observation = { siteId: site.id, kind: 'safe', category: 'housekeeping', taskLink: { id } };
  await createRecord(admin, 'observation', observation);
  await backdateClosedRecords(organization.id, weekStart.toISOString());
  return admin;
}

/** A supervisor renames a hazard offline, while `changeOnServer` runs on another phone. */
const createOfflineEditPersona = (changeOnServer) => ({
  isShared: true,
  async open(launchPhone) {
    const { admin, site } = await createOrganization();
    const supervisor = await addMember(admin, { displayName: 'Sam Okafor', role: 'supervisor' });
    const values = { siteId: site.id, title: 'Loose handrail', likelihood: 4, severity: 5 };
    const hazard = await createRecord(admin, 'hazard', values);
    const phone = await launchSynced(launchPhone, supervisor);
    await runSteps(phone, [goOffline, /^Critical: /, 'Edit hazard']);
    await runSteps(phone, [fill('Title', 'Loose handrail on stair B'), 'Save changes', 'Back']);
    await changeOnServer({ admin, supervisor, hazard });
    await phone.goOnline();
    return phone;
  },
});

/** Opens a phone at the steps' screen, then changes its member on the server. */
const createChangedMemberPersona = (steps, changes) => ({
  async open(launchPhone) {
    const { admin } = await createOrganization();
    const member = await addMember(admin, { displayName: 'Sam Okafor', role: 'admin' });
    const phone = await launchSynced(launchPhone, member);
    await runSteps(phone, [steps, goOffline]);
    await updateRecord(admin, 'member', member, changes);
    await phone.goOnline();
    return phone;
  },
});

const createSoloAdmin = async () => (await createOrganization()).admin;

const PERSONAS = {
  signedOut: { open: (launchPhone) => launchPhone() },
  admin: createDemoPersona('admin@example.com', switchToNorthYard),
  supervisor: createDemoPersona('supervisor@example.com', switchToNorthYard),
  worker: createDemoPersona('worker@example.com'),
  // Not one of the others, whose screens would list the drafts that its rows leave behind.
  jhaAuthor: createDemoPersona('dana@example.com', switchToNorthYard),
  newOrganization: createSharedPersona(createSoloAdmin),
  unsharedOrganization: { ...createSharedPersona(createSoloAdmin), isShared: false },
  longNames: createSharedPersona(createLongNames),
  assignee: createSharedPersona(createAssignee),
  oldTask: createSharedPersona(createOldTaskAdmin),
  conflict: createOfflineEditPersona(({ admin, hazard }) =>
    updateRecord(admin, 'hazard', hazard, { title: 'Handrail missing two bolts' }),
  ),
  refused: createOfflineEditPersona(({ admin, supervisor }) =>
    updateRecord(admin, 'member', supervisor, { role: 'worker' }),
  ),
  demoted: createChangedMemberPersona([openTab('More'), /^Members and invites/], {
    role: 'worker',
  }),
  deactivated: createChangedMemberPersona([], { active: false }),
};

module.exports = { OLD_TASK_WEEK_COUNT, PERSONAS, createSharedPersona, launchSynced };
