const { createEmail } = require('../../support/api');
const { PERSONAS } = require('../personas');
const { failRequests, fill, holdRequests, waitForText } = require('../steps');

const signIn = (email) => (phone) => phone.signIn(email);
const signInAsNewUser = (phone) => phone.signIn(createEmail());
const signInAsInvitee = signIn('invited@example.com');
const signInAsWorker = signIn('worker@example.com');
const requestCode = [fill('Work e-mail', 'noor@example.com'), 'Send me a code'];

// prettier-ignore
module.exports = [
  {
    title: 'signed out',
    persona: PERSONAS.signedOut,
    rows: [
      ['sign-in', 'SignIn'],
      ['sign-in-unreachable', 'SignIn', failRequests('**/auth/**'), requestCode, waitForText(/reach|connection/)],
      // Not a test login, so the dev server checks its code.
      ['sign-in-wrong-code', 'SignInCode', signIn('noor@example.org'), waitForText(/code is wrong/)],
      ['welcome', 'Welcome', signInAsNewUser],
      ['welcome-invited', 'Welcome', signInAsInvitee],
      ['accept-invite', 'AcceptInvite', signInAsInvitee, /^Join /],
      ['create-organization', 'CreateOrganization', signInAsNewUser, 'Create an organization'],
      ['home-loading', 'Home', holdRequests(/\/sync/), signInAsWorker],
      ['home-error', 'Home', failRequests(/\/sync/), signInAsWorker, waitForText(/^Couldn’t load/)],
    ],
  },
  { title: 'deactivated', persona: PERSONAS.deactivated, rows: [['deactivated', 'Deactivated']] },
  {
    title: 'demoted',
    persona: PERSONAS.demoted,
    rows: [['no-permission', 'MemberList', waitForText('You don’t have access to this')]],
  },
];
