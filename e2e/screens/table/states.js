const { OLD_TASK_WEEK_COUNT, PERSONAS } = require('../personas');
const steps = require('../steps');
const { more, report } = require('./paths');

const { choose, failRequests, fill, goOffline, holdRequests, openTab, waitForText } = steps;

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

const offlineIncident = [
  [goOffline, report(/^Incident\./), choose('Near miss')],
  [fill('What happened', 'A pallet slid off the forks at the dock'), 'Submit report'],
  waitForText('Not sent yet'),
];

// prettier-ignore
module.exports = [
  {
    title: 'new organization',
    persona: PERSONAS.newOrganization,
    rows: [
      ['home-empty', 'Home'],
      ['tasks-empty', 'Tasks', openTab('Tasks')],
      ['equipment-empty', 'Equipment', openTab('Equipment')],
      ['jha-list-empty', 'JhaList', report(/^JHAs/)],
      ['observation-list-empty', 'ObservationList', report(/^Observations/)],
      ['incident-list-empty', 'IncidentList', report(/^Incidents/)],
      ['hazard-list-empty', 'HazardList', report(/^Hazards/)],
      ['member-list-empty', 'MemberList', more(/^Invite a colleague/)],
      ['osha-log-off', 'OshaLog', more(/^OSHA log/)],
      ['insights-error', 'Insights', failRequests(/\/insights/), more(/^Insights/), waitForText(/^Couldn’t load/)],
      ['insights-loading', 'Insights', holdRequests(/\/insights/), more(/^Insights/)],
      ['insights-empty', 'Insights', more(/^Insights/), waitForText('Tasks on time')],
      ['predictor-unavailable', 'Predictor', failRequests('**/ai/predict'), /^Incident probability/, 'Predict', waitForText('Prediction unavailable')],
      ['predictor-offline', 'Predictor', goOffline, /^Incident probability/],
      ['export-offline', 'Export', goOffline, more(/^Export records/)],
    ],
  },
  {
    title: 'unsent work',
    persona: PERSONAS.unsharedOrganization,
    rows: [
      ['incident-pending', 'IncidentDetail', offlineIncident],
      ['home-offline', 'Home', offlineIncident, 'Back', openTab('Home')],
      ['sync-pending', 'Sync', offlineIncident, 'Back', /^Sync status/],
    ],
  },
  {
    title: 'refused access',
    persona: PERSONAS.unsharedOrganization,
    rows: [
      ['sign-in-expired', 'SignIn', /^Sync status/, refuseToken, 'Sync now', waitForText('Send me a code')],
    ],
  },
  {
    title: 'conflict',
    persona: PERSONAS.conflict,
    rows: [
      ['sync-conflict', 'Sync', /^Sync status/, waitForText(/changed this/)],
      ['sync-conflict-sheet', 'Sync', /^Sync status/, 'See what you wrote'],
      ['inbox-empty', 'Inbox', /^Notifications/],
    ],
  },
  {
    title: 'refused change',
    persona: PERSONAS.refused,
    rows: [
      ['sync-failed', 'Sync', /^Sync status/, waitForText(/^Trying again/), syncNow, waitForText('Failed, tap to retry')],
    ],
  },
  {
    title: 'older records',
    persona: PERSONAS.oldTask,
    rows: [
      ['task-detail-older', 'OlderTaskDetail', openTab('Tasks'), Array(OLD_TASK_WEEK_COUNT).fill('Previous week'), 'Search older records', /^Stair walk/],
    ],
  },
  {
    title: 'long names',
    persona: PERSONAS.longNames,
    rows: [
      ['long-home', 'Home'],
      ['long-hazard-list', 'HazardList', report(/^Hazards/)],
      ['long-hazard-detail', 'HazardDetail', /^Critical: /],
      ['long-equipment', 'Equipment', openTab('Equipment')],
      ['long-inspection-form', 'InspectionForm', openTab('Equipment'), /^Rough terrain/, 'Inspect'],
      ['long-member-list', 'MemberList', more(/^Members and invites/)],
      ['long-more', 'More', openTab('More')],
    ],
  },
];
