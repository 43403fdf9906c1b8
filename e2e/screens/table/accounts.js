const { createEmail } = require('../../support/api');
const { PERSONAS } = require('../personas');
const {
  check,
  choose,
  failRequests,
  fill,
  goOffline,
  holdRequests,
  openTab,
  waitForText,
  waitForToastToClose,
} = require('../steps');
const { ACCOUNT_PERSONAS } = require('./accountPersonas');
const { more, offlineIncident } = require('./paths');

const FIFTEEN_DAYS_MS = 15 * 86_400_000;

const members = more(/^Members and invites/);
const sites = more(/^Sites/);
const profile = more(/Alex Morgan/);
const stepDown = [members, /Alex Morgan/, choose('Supervisor')];
const expireInvites = (phone) => phone.page.clock.setSystemTime(Date.now() + FIFTEEN_DAYS_MS);
const signIn = (email) => (phone) => phone.signIn(email);
const signInAsNewUser = (phone) => phone.signIn(createEmail());
const signInAsInvitee = signIn('invited@example.com');
const requestCode = [fill('Work e-mail', 'noor@example.com'), 'Send me a code'];

// prettier-ignore
module.exports = [
  {
    title: 'accounts: supervisor',
    persona: PERSONAS.supervisor,
    rows: [
      ['inbox', 'Inbox', /^Notifications/],
    ],
  },
  {
    title: 'accounts: worker',
    persona: PERSONAS.worker,
    rows: [
      ['worker-more', 'More', openTab('More')],
      ['worker-site-list', 'SiteList', sites],
      ['sign-out-dialog', 'More', more('Sign out')],
    ],
  },
  {
    title: 'accounts: assignee',
    persona: PERSONAS.assignee,
    rows: [
      ['record-missing', 'NotificationTarget', /^Notifications/, /Hazard assigned to you/],
    ],
  },
  {
    title: 'accounts: admin',
    persona: PERSONAS.admin,
    rows: [
      ['more', 'More', openTab('More')],
      ['profile', 'Profile', more(/Maria Santos/), waitForText('No passkeys yet')],
      ['profile-name-sheet', 'Profile', more(/Maria Santos/), 'Change name'],
      ['organization', 'Organization', more(/^Organization settings/)],
      ['member-list', 'MemberList', members],
      ['member-list-filter-sheet', 'MemberList', members, /^Filter/],
      ['member-list-no-match', 'MemberList', members, choose(/^Deactivated/)],
      ['member-last-admin', 'MemberDetail', members, /Maria Santos/],
      ['member-detail', 'MemberDetail', members, /Dana Ruiz/],
      ['member-deactivation', 'MemberDeactivation', members, /Dana Ruiz/, 'Deactivate member'],
      ['invite-form-validation', 'InviteForm', members, 'Invite someone', 'Send invite'],
      ['invite-detail', 'InviteDetail', members, choose(/^Invited/), /Noor Aziz/],
      ['invite-revoke-dialog', 'InviteDetail', members, /Noor Aziz/, 'Revoke invite'],
      ['site-list', 'SiteList', sites],
      ['site-form', 'SiteForm', sites, /^North Yard/],
      ['site-form-validation', 'SiteForm', sites, 'Add site', 'Save site'],
      ['site-time-zone-sheet', 'SiteForm', sites, 'Add site', /^Time zone: /],
    ],
  },
  {
    title: 'accounts: team admin',
    persona: ACCOUNT_PERSONAS.teamAdmin,
    rows: [
      // These two come first, because a list that has loaded once is cached.
      ['profile-error', 'Profile', failRequests(/\/account\//), profile, waitForText('Try again')],
      ['profile-loading', 'Profile', holdRequests(/\/account\//), profile],
      ['profile-offline', 'Profile', goOffline, profile, waitForText(/needs a connection/)],
      ['inbox-empty', 'Inbox', /^Notifications/],
      ['member-list-invited', 'MemberList', members, choose(/^Invited/)],
      ['member-former', 'MemberDetail', members, choose(/^Deactivated/), /Dana Ruiz/],
      ['member-list-deactivated', 'MemberList', members, choose(/^Deactivated/)],
      ['member-account-deleted', 'MemberDetail', members, choose(/^Deactivated/), /Pat Novak/, waitForText('Account deleted')],
      ['member-deactivation-offline', 'MemberDeactivation', goOffline, members, /Lee Chen/, 'Deactivate member'],
      ['member-sites-sheet', 'MemberDetail', members, /Lee Chen/, /^Sites: /],
      ['site-list-archived', 'SiteList', sites],
      ['site-archive-dialog', 'SiteForm', sites, /^Depot/, 'Archive site'],
      ['site-form-archived', 'SiteForm', sites, /^Old quarry/],
    ],
  },
  {
    title: 'accounts: unshared team admin',
    persona: ACCOUNT_PERSONAS.unsharedTeamAdmin,
    rows: [
      ['member-step-down', 'MemberDetail', stepDown, choose('Only some'), /^Sites: /, check('Depot'), 'Done'],
      ['member-discard-dialog', 'MemberDetail', stepDown, 'Back'],
      ['invite-expired', 'InviteDetail', expireInvites, members, /@example\.com/, waitForText(/^Expired on/)],
      ['member-list-pending', 'MemberList', goOffline, members, /Lee Chen/, choose('Supervisor'), 'Save changes', waitForText('Changes saved'), waitForToastToClose],
    ],
  },
  {
    title: 'accounts: unshared organization',
    persona: PERSONAS.unsharedOrganization,
    rows: [
      ['sign-out-unsent-dialog', 'More', offlineIncident, 'Back', more('Sign out')],
    ],
  },
  {
    title: 'accounts: passkey',
    persona: ACCOUNT_PERSONAS.withPasskey,
    rows: [
      ['profile-passkey', 'Profile', profile, waitForText(/^Added /)],
      ['passkey-removal-dialog', 'Profile', profile, /^Remove passkey/],
      ['account-deletion-dialog', 'Profile', profile, 'Delete account'],
    ],
  },
  {
    title: 'accounts: no push permission',
    persona: ACCOUNT_PERSONAS.withoutPushPermission,
    rows: [
      ['push-permission-card', 'Home', waitForText('Not now')],
      ['push-permission-banner', 'Inbox', /^Notifications/, waitForText('Turn on')],
      ['push-permission-denied', 'Inbox', /^Notifications/, 'Turn on', waitForText('Open Settings')],
    ],
  },
  {
    title: 'accounts: signed out',
    persona: PERSONAS.signedOut,
    rows: [
      ['sign-in', 'SignIn'],
      ['sign-in-unreachable', 'SignIn', failRequests('**/auth/**'), requestCode, waitForText(/reach|connection/)],
      ['sign-in-wrong-code', 'SignInCode', signIn('noor@example.org'), waitForText(/code is wrong/)],
      ['welcome', 'Welcome', signInAsNewUser],
      ['welcome-error', 'Welcome', failRequests('**/auth/session'), signInAsNewUser, waitForText(/^Couldn’t check/)],
      ['welcome-invited', 'Welcome', signInAsInvitee],
      ['accept-invite', 'AcceptInvite', signInAsInvitee, /^Join /],
      ['create-organization', 'CreateOrganization', signInAsNewUser, 'Create an organization'],
    ],
  },
  {
    title: 'accounts: deactivated',
    persona: PERSONAS.deactivated,
    rows: [
      ['deactivated', 'Deactivated'],
    ],
  },
  {
    title: 'accounts: deactivated with unsent work',
    persona: ACCOUNT_PERSONAS.deactivatedWithUnsentWork,
    rows: [
      ['deactivated-unsent', 'Deactivated'],
      ['deactivated-sign-out-dialog', 'Deactivated', 'Sign out'],
    ],
  },
  {
    title: 'accounts: demoted',
    persona: PERSONAS.demoted,
    rows: [
      ['no-permission', 'MemberList', waitForText('You don’t have access to this')],
    ],
  },
  {
    title: 'accounts: new organization',
    persona: PERSONAS.newOrganization,
    rows: [
      ['member-list-empty', 'MemberList', more(/^Invite a colleague/)],
    ],
  },
  {
    title: 'accounts: long names',
    persona: PERSONAS.longNames,
    rows: [
      ['long-member-list', 'MemberList', members],
      ['long-profile', 'Profile', more(/Bartholomew/), waitForText('No passkeys yet')],
      ['long-more', 'More', openTab('More')],
    ],
  },
];
