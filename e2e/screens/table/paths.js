const { check, choose, fill, goOffline, openTab, select, waitForText } = require('../steps');

// Steps that several rows start with.

const report = (buttonName) => [openTab('Report'), buttonName];
const more = (buttonName) => [openTab('More'), buttonName];
const search = (text) => [fill('Search', text), new RegExp(`^${text}`)];

const CREW_NAMES = ['Sam Okafor', 'Lee Chen', 'Dana Ruiz', 'Jo Petrov'];
const pressEnter = (phone) => phone.page.keyboard.press('Enter');

const blankJha = [report(/^New JHA/), 'Start blank'];
const jhaWithHazard = [
  [blankJha, fill('Job title', 'Gutter repair'), 'Next: steps'],
  ['Add step', fill('Step 1', 'Set up the ladder'), 'Add hazard to step 1'],
  [fill('Hazard', 'Ladder near overhead lines'), 'Done'],
];
const assessedJha = [jhaWithHazard, 'Run AI assessment', waitForText('Suggested')];
const templateJha = [report(/^New JHA/), /^Work from a ladder(?!.*signed)/, 'Use template'];
const signingJha = [
  [templateJha, fill('Job title', 'Gutter repair'), 'Next: steps', 'Next: crew', 'Add crew'],
  CREW_NAMES.map((name) => [fill('Name', name), pressEnter]),
  ['Done', CREW_NAMES.slice(0, -1).map(check)],
];

const prediction = [
  [/^Incident probability/, select('Job type', 'Roofing'), fill('Crew size', '8')],
  [choose('Cold'), choose('Night'), 'Predict', waitForText('Top contributing factors')],
];

const offlineIncident = [
  [goOffline, report(/^Incident\./), choose('Near miss')],
  [fill('What happened', 'A pallet slid off the forks at the dock'), 'Submit report'],
  waitForText('Not sent yet'),
];

module.exports = {
  assessedJha,
  blankJha,
  incident: [report(/^Incidents/), /^Cartons slid/],
  investigatedIncident: [report(/^Incidents/), choose(/^All/), /^Tripped on offcuts/],
  jhaWithHazard,
  more,
  offlineIncident,
  prediction,
  report,
  search,
  signingJha,
  templateJha,
};
