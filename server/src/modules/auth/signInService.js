import { ApiError } from '../../../../domain/errors.js';
import { CODE_VALIDITY_MINUTES, SIGN_IN_FIELDS } from '../../../../domain/onboarding.js';
import { parseValidFields } from '../../../../domain/parseFields.js';
import { deleteExpiredChallenges } from '../passkeys/passkeyQueries.js';
import { startSession } from './sessionService.js';

const normalizeEmail = (email) => parseValidFields(SIGN_IN_FIELDS, { email }).email;

const createCodeMail = (email, code) => ({
  to: email,
  subject: `${code} is your Midrail code`,
  text: `Your Midrail sign-in code is ${code}. It works once, for ${CODE_VALIDITY_MINUTES} minutes.\n\nIf you didn't ask for it, you can ignore this e-mail.`,
});

/** The mail is sent here, not by a job, so the code is never stored and a failure is reported. */
export async function requestCode(services, input, remoteAddress) {
  const email = normalizeEmail(input.email);
  await services.accountLimits.consume('codeRequestsPerAddress', remoteAddress);
  await services.accountLimits.consume('codeRequestsPerEmail', email);
  await services.accountLimits.consume('dailyCodeRequestsPerEmail', email);
  const code = await services.signInCodes.issue(email);
  try {
    await services.mailer.send(createCodeMail(email, code));
  } catch (err) {
    services.logger.error({ err }, 'Sending a sign-in code failed');
    throw new ApiError('mail_unavailable', 'The SMTP server did not accept the message');
  }
}

export async function verifyCode(services, input) {
  const email = normalizeEmail(input.email);
  if (!(await services.signInCodes.consume(email, input.code.trim()))) {
    throw new ApiError('invalid_code', 'code is wrong, expired or already used');
  }
  return startSession(services, { email, deviceName: input.deviceName });
}

export async function deleteExpiredSignInData(services) {
  await services.signInCodes.deleteExpired();
  await deleteExpiredChallenges(services.database, services.clock.now());
  await services.accountLimits.deleteExpired();
}
