const { PERSONAS } = require('../personas');
const { choose, goOffline, waitForText } = require('../steps');
const {
  assessedJha,
  blankJha,
  jhaWithHazard,
  report,
  signingJha,
  templateJha,
} = require('./paths');

const submittedJha = [report(/^JHAs/), choose(/^To review/), /Crew of/];

// prettier-ignore
module.exports = [
  {
    title: 'jhas: supervisor',
    persona: PERSONAS.supervisor,
    rows: [
      ['jha-list', 'JhaList', report(/^JHAs/)],
      ['jha-detail', 'JhaDetail', submittedJha],
      ['jha-review-sheet', 'JhaDetail', submittedJha, 'Review'],
    ],
  },
  {
    title: 'jhas: jha author',
    persona: PERSONAS.jhaAuthor,
    rows: [
      ['jha-start', 'JhaStart', report(/^New JHA/)],
      ['jha-template-sheet', 'JhaStart', templateJha.slice(0, -1)],
      ['jha-job', 'JhaForm', blankJha],
      ['jha-steps', 'JhaForm', templateJha, 'Next: steps'],
      ['jha-steps-offline', 'JhaForm', jhaWithHazard, goOffline, waitForText('Needs connection')],
      ['jha-hazard-sheet', 'JhaForm', assessedJha, /^Edit/],
      ['jha-suggestions', 'JhaForm', assessedJha],
      ['jha-rating-reasons', 'JhaForm', assessedJha, /^Why this rating/],
      ['jha-crew-sheet', 'JhaForm', templateJha, 'Next: steps', 'Next: crew', 'Add crew'],
      ['jha-crew', 'JhaForm', signingJha],
    ],
  },
  {
    title: 'jhas: new organization',
    persona: PERSONAS.newOrganization,
    rows: [
      ['jha-list-empty', 'JhaList', report(/^JHAs/)],
    ],
  },
];
