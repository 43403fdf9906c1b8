const { PERSONAS } = require('../personas');
const { waitForText } = require('../steps');
const { offlineIncident } = require('./paths');

const RETRY_COUNT = 5;
const syncNow = Array(RETRY_COUNT).fill('Sync now');
const refuseToken = (phone) =>
  phone.page.route(/\/sync\?/, (route) =>
    route.fulfill({
      status: 401,
      headers: { 'access-control-allow-origin': '*' },
      json: { code: 'invalid_token', message: 'The bearer token is not valid' },
    }),
  );

// prettier-ignore
module.exports = [
  {
    title: 'sync: supervisor',
    persona: PERSONAS.supervisor,
    rows: [
      ['sync', 'Sync', /^Sync status/],
    ],
  },
  {
    title: 'sync: unshared organization',
    persona: PERSONAS.unsharedOrganization,
    rows: [
      ['sync-pending', 'Sync', offlineIncident, 'Back', /^Sync status/],
      ['sign-in-expired', 'SignIn', /^Sync status/, refuseToken, 'Sync now', waitForText('Send me a code')],
    ],
  },
  {
    title: 'sync: conflict',
    persona: PERSONAS.conflict,
    rows: [
      ['sync-conflict', 'Sync', /^Sync status/, waitForText(/changed this/)],
      ['sync-conflict-sheet', 'Sync', /^Sync status/, 'See what you wrote'],
    ],
  },
  {
    title: 'sync: refused',
    persona: PERSONAS.refused,
    rows: [
      ['sync-failed', 'Sync', /^Sync status/, waitForText(/^Trying again/), syncNow, waitForText('Failed, tap to retry')],
    ],
  },
];
