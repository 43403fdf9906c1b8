const { PERSONAS } = require('../personas');
const { failRequests, goOffline, holdRequests, openTab, waitForText } = require('../steps');
const { ACCOUNT_PERSONAS } = require('./accountPersonas');
const { more, offlineIncident, prediction } = require('./paths');

const insights = [more(/^Insights/), waitForText('Worth a look')];
const signInAsWorker = (phone) => phone.signIn('worker@example.com');

// prettier-ignore
module.exports = [
  {
    title: 'analysis: supervisor',
    persona: PERSONAS.supervisor,
    rows: [
      ['home', 'Home'],
      ['home-score-sheet', 'Home', /^Why \d+/],
      ['home-site-sheet', 'Home', /^Switch site/],
      ['predictor-form', 'Predictor', /^Incident probability/],
      ['predictor-result', 'Predictor', prediction],
      ['predictor-method-sheet', 'Predictor', prediction, 'How this is calculated'],
      ['insights', 'Insights', insights],
      ['insights-site-sheet', 'Insights', insights, 'All sites'],
      ['insights-offline', 'Insights', insights, goOffline, waitForText(/^Can’t reach/)],
    ],
  },
  {
    title: 'analysis: worker',
    persona: PERSONAS.worker,
    rows: [
      ['worker-home', 'Home'],
      ['worker-insights', 'Insights', insights],
    ],
  },
  {
    title: 'analysis: no site',
    persona: ACCOUNT_PERSONAS.withoutSite,
    rows: [
      ['home-no-site', 'Home', waitForText('You have no active site')],
      ['predictor-no-site', 'Predictor', more(/^Risk predictor/)],
      ['insights-no-site', 'Insights', more(/^Insights/), waitForText('Insights need a site')],
    ],
  },
  {
    title: 'analysis: signed out',
    persona: PERSONAS.signedOut,
    rows: [
      ['home-loading', 'Home', holdRequests(/\/sync/), signInAsWorker],
      ['home-error', 'Home', failRequests(/\/sync/), signInAsWorker, waitForText(/^Couldn’t load/)],
    ],
  },
  {
    title: 'analysis: new organization',
    persona: PERSONAS.newOrganization,
    rows: [
      ['home-empty', 'Home'],
      ['insights-error', 'Insights', failRequests(/\/insights/), more(/^Insights/), waitForText(/^Couldn’t load/)],
      ['insights-loading', 'Insights', holdRequests(/\/insights/), more(/^Insights/)],
      ['insights-empty', 'Insights', more(/^Insights/), waitForText('Tasks on time')],
      ['predictor-unavailable', 'Predictor', failRequests('**/ai/predict'), /^Incident probability/, 'Predict', waitForText('Prediction unavailable')],
      ['predictor-offline', 'Predictor', goOffline, /^Incident probability/],
    ],
  },
  {
    title: 'analysis: unshared organization',
    persona: PERSONAS.unsharedOrganization,
    rows: [
      ['home-offline', 'Home', offlineIncident, 'Back', openTab('Home')],
    ],
  },
  {
    title: 'analysis: long names',
    persona: PERSONAS.longNames,
    rows: [
      ['long-home', 'Home'],
    ],
  },
];
