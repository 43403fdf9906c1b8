const { createEmail } = require('../../support/api');
const { PERSONAS } = require('../personas');
const { choose, failRequests, fill, openTab, waitForText } = require('../steps');
const { more } = require('./paths');

const members = more(/^Members and invites/);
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
      ['organization', 'Organization', more(/^Organization settings/)],
      ['member-list', 'MemberList', members],
      ['member-detail', 'MemberDetail', members, /Dana Ruiz/],
      ['member-deactivation', 'MemberDeactivation', members, /Dana Ruiz/, 'Deactivate member'],
      ['invite-form-validation', 'InviteForm', members, 'Invite someone', 'Send invite'],
      ['invite-detail', 'InviteDetail', members, choose(/^Invited/), /Noor Aziz/],
      ['site-list', 'SiteList', more(/^Sites/)],
      ['site-form', 'SiteForm', more(/^Sites/), /^North Yard/],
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
    title: 'accounts: conflict',
    persona: PERSONAS.conflict,
    rows: [
      ['inbox-empty', 'Inbox', /^Notifications/],
    ],
  },
  {
    title: 'accounts: long names',
    persona: PERSONAS.longNames,
    rows: [
      ['long-member-list', 'MemberList', more(/^Members and invites/)],
      ['long-more', 'More', openTab('More')],
    ],
  },
];
