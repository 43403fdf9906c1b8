const path = require('node:path');
const { expect } = require('@playwright/test');
const moment = require('moment-timezone');
const { addMember, createOrganization, createRecord, updateRecord } = require('../../support/api');
const { backdateClosedRecords } = require('../../support/database');
const { createSharedPersona, launchSynced, PERSONAS } = require('../personas');
const {
  check,
  choose,
  chooseFile,
  failRequests,
  fill,
  goOffline,
  holdRequests,
  openTab,
  refuseRequests,
  runSteps,
  setPermission,
  waitForText,
  waitForToastToClose,
} = require('../steps');
const { incident, investigatedIncident, offlineIncident, report, search } = require('./paths');

const PHOTO_PATH = path.join(__dirname, '../../../assets/icon.png');
const OLD_RECORD_DAY_COUNT = 200;

async function createReporter() {
  const { admin } = await createOrganization();
  return addMember(admin, { displayName: 'Lee Chen' });
}

/** The admin of an organization with a controlled hazard whose action is overdue. */
async function createHazardAdmin() {
  const { admin, site } = await createOrganization();
  const worker = await addMember(admin, { displayName: 'Lee Chen' });
  const values = { title: 'Loose handrail', likelihood: 3, severity: 2, status: 'controlled' };
  await createRecord(admin, 'controlAction', {
    hazardId: (await createRecord(admin, 'hazard', { ...values, siteId: site.id })).id,
    text: 'Weld the bracket',
    assigneeId: worker.id,
    dueDate: moment().subtract(3, 'days').format('YYYY-MM-DD'),
  });
  return admin;
}

/** The admin of an organization whose only incident is too old to be on a phone. */
async function createOldIncidentAdmin() {
  const { admin, organization, site } = await createOrganization();
  const occurredAt = moment().subtract(OLD_RECORD_DAY_COUNT, 'days').toISOString();
  const values = { type: 'near_miss', description: 'A wrench fell', status: 'closed' };
  await createRecord(admin, 'incident', { ...values, siteId: site.id, occurredAt });
  await backdateClosedRecords(organization.id, occurredAt);
  return admin;
}

/** A supervisor who becomes a worker with the findings of their own report open. */
const demotedInvestigator = {
  async open(launchPhone) {
    const { admin, site } = await createOrganization();
    const member = await addMember(admin, { displayName: 'Sam Okafor', role: 'supervisor' });
    const values = { type: 'near_miss', description: 'A wrench fell', siteId: site.id };
    await createRecord(member, 'incident', { ...values, occurredAt: moment().toISOString() });
    const phone = await launchSynced(launchPhone, member);
    await runSteps(phone, [report(/^Incidents/), /^A wrench fell/, 'Add findings', goOffline]);
    await updateRecord(admin, 'member', member, { role: 'worker' });
    await phone.goOnline();
    return phone;
  },
};

/** With null, the phone has no position. */
const setPosition = (position) => async (phone) => {
  await phone.page.context().grantPermissions(['geolocation']);
  await phone.page.context().setGeolocation(position);
};

const addPhotos = (count) => [
  setPermission('library', 'granted'),
  chooseFile('Choose photos from library', Array(count).fill(PHOTO_PATH)),
  waitForText(new RegExp(`^${count} of 5 photos`)),
];
const denyPhotos = (source, state, buttonName) => [
  setPermission(source, state),
  buttonName,
  waitForText(/access is off$/),
];
const addLocation = (state, expectedText) => [
  setPermission('location', state),
  'Add my location',
  waitForText(expectedText),
];

/** Uses up the retries of a refused item from the Report tab, without waiting for their delays. */
const exhaustRetries = [
  /^Sync status/,
  (phone) =>
    expect(async () => {
      await phone.press('Sync now');
      expect(await phone.getByText('Failed, tap to retry').count()).toBe(1);
    }).toPass({ intervals: [0], timeout: 30_000 }),
  'Back',
];

const newHazard = report(/^Hazard\./);
const newIncident = report(/^Incident\./);
const newObservation = report(/^Observation\./);
const filledObservation = [newObservation, choose('At-risk'), choose('Housekeeping')];
const filledHazard = [
  [newHazard, fill('Title', 'Oil on the ramp')],
  [choose(/^Likelihood 3/), choose(/^Severity 3/)],
];
const filledIncident = [
  [newIncident, choose('Property damage'), choose('No')],
  fill('What happened', 'The forklift clipped the dock door'),
];
const reopenFailedIncident = ['Back', exhaustRetries, /^Incidents/, /^The forklift/];
const controlledHazard = [report(/^Hazards/), choose(/^Controlled/), /^Loose handrail/];
const olderSearch = [report(/^Incidents/), 'Search older records'];
const signInAsSupervisor = (phone) => phone.signIn('supervisor@example.com');

// prettier-ignore
module.exports = [
  {
    title: 'reports: supervisor',
    persona: PERSONAS.supervisor,
    rows: [
      ['report', 'Report', openTab('Report')],
      ['hazard-list', 'HazardList', report(/^Hazards/)],
      ['hazard-list-filter-sheet', 'HazardList', report(/^Hazards/), /^Filters/],
      ['hazard-list-no-match', 'HazardList', report(/^Hazards/), fill('Search', 'asbestos')],
      ['hazard-detail', 'HazardDetail', /^Critical: /],
      ['hazard-owner-sheet', 'HazardDetail', /^Critical: /, /Owner$/],
      ['hazard-action-sheet', 'HazardDetail', /^Critical: /, 'Add action'],
      ['hazard-form', 'HazardForm', /^Critical: /, 'Edit hazard'],
      ['hazard-form-owner-sheet', 'HazardForm', newHazard, /^Owner: /],
      ['hazard-form-validation', 'HazardForm', newHazard, 'Save hazard'],
      ['observation-list', 'ObservationList', report(/^Observations/)],
      ['observation-list-filter-sheet', 'ObservationList', report(/^Observations/), /^Filters/],
      ['observation-detail', 'ObservationDetail', report(/^Observations/), search('Offcuts and')],
      ['observation-form', 'ObservationForm', newObservation],
      ['observation-form-site-sheet', 'ObservationForm', newObservation, /^Site: /],
      ['observation-form-validation', 'ObservationForm', newObservation, 'Save observation'],
      ['incident-list', 'IncidentList', report(/^Incidents/)],
      ['incident-list-filter-sheet', 'IncidentList', report(/^Incidents/), /^Filters/],
      ['incident-detail', 'IncidentDetail', incident],
      ['incident-photo', 'IncidentDetail', incident, 'View photo 1'],
      ['incident-photo-unavailable', 'IncidentDetail', goOffline, report(/^Incidents/), /^About 5 gallons/, waitForText('Needs connection')],
      ['incident-note-sheet', 'IncidentDetail', incident, 'Add note'],
      ['incident-investigated', 'IncidentDetail', investigatedIncident],
      ['incident-findings', 'IncidentFindings', investigatedIncident, /findings$/],
      ['incident-causes-sheet', 'IncidentFindings', investigatedIncident, /findings$/, /^Causes: /],
      ['incident-form', 'IncidentForm', newIncident],
      ['incident-form-validation', 'IncidentForm', newIncident, 'Submit report'],
      ['incident-form-severe', 'IncidentForm', newIncident, choose('Injury'), check(/hospital/)],
    ],
  },
  {
    title: 'reports: first sync',
    persona: PERSONAS.signedOut,
    rows: [
      ['hazard-list-loading', 'HazardList', holdRequests(/\/sync/), signInAsSupervisor, report(/^Hazards/)],
    ],
  },
  {
    title: 'reports: reporter',
    persona: createSharedPersona(createReporter),
    rows: [
      ['camera-denied', 'ObservationForm', newObservation, denyPhotos('camera', 'denied', 'Take photo with camera')],
      ['camera-blocked', 'ObservationForm', newObservation, denyPhotos('camera', 'blocked', 'Take photo with camera')],
      ['photo-library-denied', 'HazardForm', newHazard, denyPhotos('library', 'denied', 'Choose photos from library')],
      ['photo-library-blocked', 'HazardForm', newHazard, denyPhotos('library', 'blocked', 'Choose photos from library')],
      ['location-denied', 'ObservationForm', newObservation, addLocation('denied', 'Allow access')],
      ['location-blocked', 'ObservationForm', newObservation, addLocation('blocked', 'Open Settings')],
      ['location-unavailable', 'ObservationForm', newObservation, setPosition(null), addLocation('granted', /^Couldn’t find/)],
      ['observation-form-filled', 'ObservationForm', filledObservation, addPhotos(2), setPosition({ latitude: 41.88, longitude: -87.63 }), addLocation('granted', /^41\.88/)],
      ['observation-form-photo', 'ObservationForm', filledObservation, addPhotos(2), 'View photo 1'],
      ['draft-discard-dialog', 'HazardForm', filledHazard, 'Discard draft'],
      ['incident-form-offline', 'IncidentForm', goOffline, filledIncident, 'Alex Morgan'],
      ['report-drafts', 'Report', filledIncident, 'Back'],
      ['incident-sent', 'IncidentDetail', filledIncident, 'Submit report', waitForText('Report sent')],
      ['observation-photos-pending', 'ObservationDetail', goOffline, filledObservation, addPhotos(2), 'Save observation', waitForText('2 of 2 waiting to upload'), waitForToastToClose],
      ['incident-list-pending', 'IncidentList', goOffline, filledIncident, 'Submit report', waitForText(/^Not sent yet/), 'Back', /^Incidents/],
      ['hazard-list-pending', 'HazardList', goOffline, filledHazard, 'Save hazard', waitForText('Not sent yet'), 'Back', /^Hazards/, waitForToastToClose],
      ['incident-photo-uploading', 'IncidentDetail', holdRequests(/\/media$/), filledIncident, addPhotos(1), 'Submit report', waitForText('Report sent'), waitForText(/^Uploading photo/)],
    ],
  },
  {
    title: 'reports: refused reporter',
    persona: { ...createSharedPersona(createReporter), isShared: false },
    rows: [
      ['incident-refused', 'IncidentDetail', refuseRequests(/\/sync\/push$/, 413, 'payload_too_large'), filledIncident, 'Submit report', waitForText(/^Not sent yet/), reopenFailedIncident, waitForText(/^Failed to send\./)],
      ['incident-photo-refused', 'IncidentDetail', refuseRequests(/\/media$/, 415, 'unsupported_media_type'), filledIncident, addPhotos(1), 'Submit report', waitForText('Report sent'), reopenFailedIncident, waitForText('Upload failed')],
      ['incident-list-photos-pending', 'IncidentList', holdRequests(/\/media$/), filledIncident, addPhotos(1), 'Submit report', waitForText('Report sent'), 'Back', /^Incidents/, waitForText('Photos not sent yet')],
    ],
  },
  {
    title: 'reports: hazard admin',
    persona: createSharedPersona(createHazardAdmin),
    rows: [
      ['hazard-controlled', 'HazardDetail', controlledHazard],
      ['hazard-close-dialog', 'HazardDetail', controlledHazard, 'Close hazard'],
      ['hazard-action-edit-sheet', 'HazardDetail', controlledHazard, 'Edit Weld the bracket'],
      ['hazard-action-remove-dialog', 'HazardDetail', controlledHazard, 'Edit Weld the bracket', 'Remove'],
      ['hazard-delete-sheet', 'HazardDetail', controlledHazard, 'Delete hazard'],
      ['hazard-delete-validation', 'HazardDetail', controlledHazard, 'Delete hazard', 'Delete for everyone', waitForText(/^Say why/)],
    ],
  },
  {
    title: 'reports: older records',
    persona: createSharedPersona(createOldIncidentAdmin),
    rows: [
      ['older-search-offline', 'IncidentList', goOffline, report(/^Incidents/), waitForText('Needs connection')],
      ['older-search-error', 'IncidentList', failRequests(/\/history/), olderSearch, waitForText(/connection/)],
      ['older-search-found', 'IncidentList', olderSearch, waitForText(/^1 older record found/)],
      ['older-record', 'IncidentDetail', olderSearch, /^A wrench fell/, waitForText(/older record\./)],
      ['older-record-loading', 'IncidentDetail', holdRequests(/\/history\/incident\//), olderSearch, /^A wrench fell/],
      ['older-record-error', 'IncidentDetail', failRequests(/\/history\/incident\//), olderSearch, /^A wrench fell/, waitForText(/isn’t on this phone/)],
    ],
  },
  {
    title: 'reports: demoted investigator',
    persona: demotedInvestigator,
    rows: [
      ['incident-findings-no-permission', 'IncidentFindings', waitForText(/have access/)],
    ],
  },
  {
    title: 'reports: assignee',
    persona: PERSONAS.assignee,
    rows: [
      ['control-action', 'ControlActionDetail', /^Notifications/, /Action assigned to you/],
    ],
  },
  {
    title: 'reports: new organization',
    persona: PERSONAS.newOrganization,
    rows: [
      ['observation-list-empty', 'ObservationList', report(/^Observations/)],
      ['incident-list-empty', 'IncidentList', report(/^Incidents/)],
      ['hazard-list-empty', 'HazardList', report(/^Hazards/)],
    ],
  },
  {
    title: 'reports: unshared organization',
    persona: PERSONAS.unsharedOrganization,
    rows: [
      ['incident-pending', 'IncidentDetail', offlineIncident],
    ],
  },
  {
    title: 'reports: long names',
    persona: PERSONAS.longNames,
    rows: [
      ['long-hazard-list', 'HazardList', report(/^Hazards/)],
      ['long-hazard-detail', 'HazardDetail', /^Critical: /],
    ],
  },
];
