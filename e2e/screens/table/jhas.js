const moment = require('moment-timezone');
const {
  TIME_ZONE,
  addMember,
  createOrganization,
  createRecord,
  updateRecord,
} = require('../../support/api');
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

const openStage = (name) => (phone) => phone.press(name, 'tab');

const submittedJha = [report(/^JHAs/), choose(/^To review/), /Crew of/];
const reviewedJha = [report(/^JHAs/), /^Replace the corroded/];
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
      ['jha-detail-pending', 'JhaDetail', reviewedJha, goOffline, 'Late arrival', check(/^I have read/), 'Sign', waitForText('Not sent yet')],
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
