import { INVITE_VALIDITY_DAYS } from '../../../../domain/entities/invite.js';
import { findInviteByEmail } from './inviteQueries.js';

export async function sendInviteMail({ database, mailer }, { orgId, email }) {
  const invite = await findInviteByEmail(database, orgId, email);
  // It was accepted or revoked before this job ran.
  if (!invite) return;
  await mailer.send({
    to: email,
    subject: `Join ${invite.organizationName} on Midrail`,
    text: [
      `${invite.inviterName} invited you to ${invite.organizationName} on Midrail, the app your crew uses for job hazard analyses, safety reports and inspections.`,
      `Open Midrail on your phone and sign in with ${email}. The invite will be waiting there for ${INVITE_VALIDITY_DAYS} days.`,
    ].join('\n\n'),
  });
}
