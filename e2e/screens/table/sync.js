const path = require('node:path');
const { createOrganization, createRecord, deleteRecord } = require('../../support/api');
const { launchSynced, PERSONAS } = require('../personas');
const {
  choose,
  chooseFile,
  fill,
  goOffline,
  openTab,
  refuseRequests,
  runSteps,
  waitForText,
  waitForToastToClose,
} = require('../steps');
const { offlineIncident, report } = require('./paths');

const RETRY_COUNT = 5;
const HOUR_MS = 3_600_000;
const PHOTO_PATH = path.join(__dirname, '../../../assets/icon.png');
const PULL_URL = /\/sync\?/;

const openSync = /^Sync status/;
const exhaustRetries = [Array(RETRY_COUNT).fill('Sync now'), waitForText('Failed, tap to retry')];

const expireSession = [openSync, refuseRequests(PULL_URL, 401, 'invalid_token'), 'Sync now'];

const delayServerClock = (phone) =>
  phone.page.route(PULL_URL, async (route) => {
    const response = await route.fetch();
    const serverTime = new Date(Date.now() - HOUR_MS).toISOString();
    await route.fulfill({ response, json: { ...(await response.json()), serverTime } });
  });

/** Makes each call of one method of the preview's storage, IndexedDB, throw. */
const failStorage = (methodName) => (phone) =>
  phone.page.evaluate((name) => {
    globalThis.IDBObjectStore.prototype[name] = () => {
      throw new Error(`${name} is refused by the test`);
    };
  }, methodName);

/** The admin of an organization of one, on a phone that no other row uses. */
const soloAdmin = {
  async open(launchPhone) {
    const { admin } = await createOrganization();
    return Object.assign(await launchSynced(launchPhone, admin), { email: admin.email });
  },
};
const signInAgain = (phone) => phone.signIn(phone.email);

async function passEveryItem(phone) {
  const passOptions = phone.getByRole('radio', /: Pass$/);
  await passOptions.first().waitFor();
  for (const option of await passOptions.all()) await option.click();
}

/** Offline, an admin edits a hazard that is then deleted, and inspects new equipment whose tag is then taken. */
const mixedOutbox = {
  isShared: true,
  async open(launchPhone) {
    const { admin, site } = await createOrganization();
    const siteId = site.id;
    const hazardValues = { siteId, title: 'Open floor hole', likelihood: 4, severity: 5 };
    const hazard = await createRecord(admin, 'hazard', hazardValues);
    const phone = await launchSynced(launchPhone, admin);
    await runSteps(phone, [
      [goOffline, /^Critical: /, 'Edit hazard', fill('Control plan', 'Fit a secured cover')],
      ['Save changes', 'Back', openTab('Equipment'), 'Add equipment'],
      [fill('Name', 'Harness H-09'), fill('Tag', 'HAR-007'), 'Save equipment'],
      ['Inspect', passEveryItem, 'Submit inspection', 'Back'],
    ]);
    await deleteRecord(admin, 'hazard', hazard, 'Reported twice');
    await createRecord(admin, 'equipment', { siteId, name: 'Harness H-07', tagCode: 'HAR-007' });
    await phone.goOnline();
    await runSteps(phone, [openTab('Home'), openSync, waitForText(/^Trying again/)]);
    await runSteps(phone, [exhaustRetries, 'Back', waitForToastToClose]);
    return phone;
  },
};

const safeObservation = [
  report(/^Observation\./),
  choose('Safe'),
  choose('PPE'),
  'Save observation',
];

/** Deletes the preview's photo files, which dev/standIns/browserPhotoFiles.js keeps. */
const deletePhotoFiles = (phone) =>
  phone.page.evaluate(() => {
    const names = Object.keys(localStorage).filter((name) => name.startsWith('photos/'));
    for (const name of names) localStorage.removeItem(name);
  });

const sendWithMissingPhoto = [
  [goOffline, report(/^Observation\./), choose('Safe'), choose('PPE')],
  [chooseFile('Choose photos from library', PHOTO_PATH), waitForText(/^1 of 5 photos/)],
  ['Save observation', waitForText('Observation saved'), deletePhotoFiles],
  (phone) => phone.goOnline(),
];

// prettier-ignore
module.exports = [
  {
    title: 'sync: supervisor',
    persona: PERSONAS.supervisor,
    rows: [
      ['sync', 'Sync', openSync],
      ['sync-offline', 'Sync', openSync, goOffline, 'Sync now', waitForText(/^Can’t reach/)],
    ],
  },
  {
    title: 'sync: solo admin',
    persona: soloAdmin,
    rows: [
      ['sync-server-error', 'Sync', openSync, refuseRequests(PULL_URL, 429, 'rate_limited'), 'Sync now', waitForText('Not synced')],
      ['sync-warnings', 'Sync', openSync, delayServerClock, failStorage('put'), 'Sync now', waitForText('This phone is out of space'), waitForText('This phone’s clock is wrong')],
      ['sync-photo-missing', 'Sync', sendWithMissingPhoto, openTab('Home'), openSync, waitForText(/^A photo was no longer/), waitForToastToClose],
      ['sign-in-expired', 'SignIn', expireSession, waitForText('Send me a code')],
      // The error replaces the navigator, so the page keeps the title of the last route.
      ['storage-unreadable', 'SignInCode', expireSession, failStorage('getAllKeys'), signInAgain, waitForText('Couldn’t open your saved work')],
    ],
  },
  {
    title: 'sync: mixed outbox',
    persona: mixedOutbox,
    rows: [
      ['sync-blocked', 'Sync', openSync, waitForText(/^Waiting for “Equipment/)],
      ['sync-failed-sheet', 'Sync', openSync, /^Equipment: Harness/],
      ['sync-failed-discard', 'Sync', openSync, 'Discard'],
      ['sync-pending', 'Sync', offlineIncident, 'Back', safeObservation, openSync, waitForToastToClose],
    ],
  },
  {
    title: 'sync: conflict',
    persona: PERSONAS.conflict,
    rows: [
      ['sync-conflict', 'Sync', openSync, waitForText(/changed this/), waitForToastToClose],
      ['sync-conflict-sheet', 'Sync', openSync, 'See what you wrote'],
      ['sync-conflict-dismiss', 'Sync', openSync, 'Dismiss'],
    ],
  },
  {
    title: 'sync: refused',
    persona: PERSONAS.refused,
    rows: [
      ['sync-retrying', 'Sync', openSync, waitForText(/^Trying again/), waitForToastToClose],
      ['sync-failed', 'Sync', openSync, exhaustRetries],
    ],
  },
];
