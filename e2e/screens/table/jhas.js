const { expect } = require('@playwright/test');
const moment = require('moment-timezone');
const { LIMITS, RETENTION_DAYS } = require('../../../domain/limits');
const {
  TIME_ZONE,
  addMember,
  createOrganization,
  createRecord,
  updateRecord,
} = require('../../support/api');
const { backdateClosedRecords } = require('../../support/database');
const { createSharedPersona, PERSONAS } = require('../personas');
const {
  check,
  choose,
  failRequests,
  fill,
  goOffline,
  holdRequests,
  waitForText,
} = require('../steps');
const {
  assessedJha,
  blankJha,
  jhaWithHazard,
  report,
  signingJha,
  templateJha,
} = require('./paths');

const LONG_NAME = 'Bartholomew Montgomery-Featherstonehaugh';
const LONG_TITLE = 'Replace the corroded gutter and downspouts above the east loading dock';
const LONG_STEP =
  'Carry the extension ladder from the truck to the north wall, then foot it and tie it off';

/** The admin of an organization with a reviewed JHA that has long texts and a late arrival. */
async function createReviewer() {
  const { admin, site } = await createOrganization();
  const worker = await addMember(admin, { displayName: LONG_NAME });
  const signedAt = new Date().toISOString();
  const hazard = {
    id: 'hazard',
    text: 'Soft or uneven ground under the feet of the ladder after rain',
    likelihood: 3,
    severity: 3,
    controls: ['Set the feet on a firm, level base'],
  };
  const steps = [{ id: 'step', description: LONG_STEP, hazards: [hazard] }];
  const jha = await createRecord(worker, 'jha', {
    siteId: site.id,
    jobTitle: LONG_TITLE,
    date: moment.tz(TIME_ZONE).format('YYYY-MM-DD'),
    status: 'submitted',
    crew: [{ memberId: worker.id, name: LONG_NAME, signedAt }],
    steps,
  });
  await createRecord(worker, 'jhaSignature', { jhaId: jha.id, name: 'Ben Carter', signedAt });
  const reviewComment = 'Good detail. Add the wind limit next time.';
  await updateRecord(admin, 'jha', jha, { status: 'reviewed', reviewComment });
  await createRecord(admin, 'jhaTemplate', { name: 'Ladder setup', steps });
  return admin;
}

/** Returns a submitted JHA's values, with `stepCount` steps and `crewCount` signed guests. */
function buildJha({ site, jobTitle, time, stepCount, crewCount }) {
  const hazard = { text: 'Dropped tube', likelihood: 2, severity: 4, controls: ['Fence the bay'] };
  return {
    siteId: site.id,
    jobTitle,
    date: time.format('YYYY-MM-DD'),
    status: 'submitted',
    crew: Array.from({ length: crewCount }, (_entry, index) => ({
      name: `Scaffolder ${index + 1}`,
      signedAt: time.toISOString(),
    })),
    steps: Array.from({ length: stepCount }, (_step, index) => ({
      id: `step-${index}`,
      description: `Erect bay ${index + 1}`,
      hazards: [{ ...hazard, id: `hazard-${index}` }],
    })),
  };
}

/** The admin of an organization with a JHA too old to be on a phone, and one at both limits. */
async function createScaffoldAdmin() {
  const { admin, organization, site } = await createOrganization();
  const createJha = (options) => createRecord(admin, 'jha', buildJha({ site, ...options }));
  const oldTime = moment.tz(TIME_ZONE).subtract(RETENTION_DAYS + 10, 'days');
  await createJha({ jobTitle: 'Stair tower', time: oldTime, stepCount: 1, crewCount: 2 });
  await backdateClosedRecords(organization.id, oldTime.toISOString());
  await createJha({
    jobTitle: 'Facade scaffold',
    time: moment.tz(TIME_ZONE),
    stepCount: LIMITS.stepsPerJha,
    crewCount: LIMITS.crewPerJha,
  });
  return admin;
}

/** The admin of an organization whose incident links to the admin's own draft JHA. */
async function createDraftAuthor() {
  const { admin, site } = await createOrganization();
  const now = moment.tz(TIME_ZONE);
  const hazards = [{ id: 'hazard', text: 'Ladder near overhead lines' }];
  const draft = await createRecord(admin, 'jha', {
    siteId: site.id,
    jobTitle: 'Gutter repair',
    date: now.format('YYYY-MM-DD'),
    steps: [{ id: 'step', description: 'Set up the ladder', hazards }],
  });
  await createRecord(admin, 'incident', {
    siteId: site.id,
    type: 'near_miss',
    description: 'The ladder slipped',
    occurredAt: now.toISOString(),
    jhaId: draft.id,
  });
  return admin;
}

// Each variant resizes the window, which moves the end of a long list out of view.
const keepTextInView = (text) => (phone) =>
  phone.getByText(text).evaluate((element) => {
    const scrollToElement = () => element.scrollIntoView({ block: 'center' });
    new IntersectionObserver(scrollToElement, { threshold: 1 }).observe(element);
  });

const waitForSignedToastToClose = (phone) =>
  expect(phone.getByText('Alex Morgan signed')).toBeHidden();
const openStage = (name) => (phone) => phone.press(name, 'tab');

const submittedJha = [report(/^JHAs/), choose(/^To review/), /Crew of/];
const reviewedJha = [report(/^JHAs/), /^Replace the corroded/];
const repeatedFullJha = [report(/^New JHA/), /^Facade scaffold/];
const emptySteps = [blankJha, fill('Job title', 'Gutter repair'), 'Next: steps'];
const templateSteps = [templateJha, 'Next: steps'];

// prettier-ignore
module.exports = [
  {
    title: 'jhas: supervisor',
    persona: PERSONAS.supervisor,
    rows: [
      ['jha-list', 'JhaList', report(/^JHAs/)],
      ['jha-list-filters', 'JhaList', report(/^JHAs/), 'Filters'],
      ['jha-detail', 'JhaDetail', submittedJha],
      ['jha-review-sheet', 'JhaDetail', submittedJha, 'Review'],
    ],
  },
  {
    title: 'jhas: reviewer',
    persona: createSharedPersona(createReviewer),
    rows: [
      ['jha-detail-reviewed', 'JhaDetail', reviewedJha],
      ['jha-late-signature-validation', 'JhaDetail', reviewedJha, 'Late arrival', 'Sign', waitForText('Tick the box to sign')],
      ['jha-save-template-sheet', 'JhaDetail', reviewedJha, 'Save as template'],
      ['jha-template-deletion', 'JhaStart', report(/^New JHA/), /^Ladder setup/, 'Delete template'],
      ['jha-step-rewording', 'JhaForm', reviewedJha, 'Repeat', 'Next: steps', 'Reword step 1'],
      ['jha-job-long-title', 'JhaForm', reviewedJha, 'Repeat'],
      ['jha-detail-pending', 'JhaDetail', reviewedJha, goOffline, 'Late arrival', check(/^I have read/), 'Sign', waitForText('Not sent yet'), waitForSignedToastToClose],
    ],
  },
  {
    title: 'jhas: jha author',
    persona: PERSONAS.jhaAuthor,
    rows: [
      ['jha-start', 'JhaStart', report(/^New JHA/)],
      ['jha-start-no-matches', 'JhaStart', report(/^New JHA/), fill('Search', 'Paint the silo')],
      ['jha-template-sheet', 'JhaStart', templateJha.slice(0, -1)],
      ['jha-job', 'JhaForm', blankJha],
      ['jha-job-validation', 'JhaForm', blankJha, 'Next: steps'],
      ['jha-draft-deletion', 'JhaForm', blankJha, fill('Job title', 'Gutter repair'), 'Delete draft'],
      ['jha-steps-empty', 'JhaForm', emptySteps, 'Next: crew'],
      ['jha-steps-template-sheet', 'JhaForm', emptySteps, 'Use a template'],
      ['jha-steps', 'JhaForm', templateSteps],
      ['jha-steps-validation', 'JhaForm', jhaWithHazard, 'Next: crew'],
      ['jha-steps-offline', 'JhaForm', jhaWithHazard, goOffline, waitForText('Needs connection')],
      ['jha-step-deletion', 'JhaForm', templateSteps, 'Delete step 1'],
      ['jha-hazard-matches', 'JhaForm', templateSteps, 'Add hazard to step 1', fill('Hazard', 'fall')],
      ['jha-hazard-sheet', 'JhaForm', assessedJha, /^Edit/],
      ['jha-hazard-removal', 'JhaForm', templateSteps, /^Edit hazard/, 'Remove hazard'],
      ['jha-assessment-loading', 'JhaForm', jhaWithHazard, holdRequests('**/ai/assess'), 'Run AI assessment'],
      ['jha-suggestions', 'JhaForm', assessedJha],
      ['jha-rating-reasons', 'JhaForm', assessedJha, /^Why this rating/],
      ['jha-hazard-unrecognized', 'JhaForm', jhaWithHazard, /^Edit hazard/, fill('Hazard', 'The usual'), 'Done', 'Run AI assessment', waitForText(/didn’t recognize/)],
      ['jha-crew-empty', 'JhaForm', jhaWithHazard, openStage('Crew')],
      ['jha-briefing-sheet', 'JhaForm', templateSteps, 'Next: crew', /hazards and controls$/],
      ['jha-crew-sheet', 'JhaForm', templateSteps, 'Next: crew', 'Add crew'],
      ['jha-crew-sheet-guest', 'JhaForm', templateSteps, 'Next: crew', 'Add crew', fill('Name', 'Pat Quinn')],
      ['jha-crew', 'JhaForm', signingJha],
      ['jha-crew-validation', 'JhaForm', signingJha, 'Submit JHA'],
      ['jha-steps-signed', 'JhaForm', signingJha, openStage('Steps')],
      ['jha-assessment-error', 'JhaForm', jhaWithHazard, failRequests('**/ai/assess'), 'Run AI assessment', waitForText('Assessment unavailable')],
    ],
  },
  {
    title: 'jhas: scaffold admin',
    persona: createSharedPersona(createScaffoldAdmin),
    rows: [
      ['jha-detail-older', 'JhaDetail', report(/^JHAs/), 'Search older records', /^Stair tower/, waitForText('Erect bay 1')],
      ['jha-step-limit', 'JhaForm', repeatedFullJha, 'Next: steps', keepTextInView(/^A JHA holds/)],
      ['jha-crew-limit', 'JhaForm', repeatedFullJha, openStage('Crew'), 'Add or remove'],
    ],
  },
  {
    title: 'jhas: draft author',
    persona: createSharedPersona(createDraftAuthor),
    rows: [
      ['jha-detail-draft', 'JhaDetail', report(/^Incidents/), /^The ladder slipped/, /^Gutter repair/],
    ],
  },
  {
    title: 'jhas: new organization',
    persona: PERSONAS.newOrganization,
    rows: [
      ['jha-list-empty', 'JhaList', report(/^JHAs/)],
    ],
  },
  {
    title: 'jhas: first sync',
    persona: PERSONAS.signedOut,
    rows: [
      ['jha-list-loading', 'JhaList', holdRequests(/\/sync/), (phone) => phone.signIn('worker@example.com'), report(/^JHAs/)],
    ],
  },
];
