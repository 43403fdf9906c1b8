/** The user's words for each error code and problem code. */
import { IMPORT_PROBLEM_MESSAGES } from './imports';
import { OSHA_PROBLEM_MESSAGES } from './osha';

const NO_CONNECTION_MESSAGE = 'Can’t reach the server. Check your connection and try again.';
const SERVER_PROBLEM_MESSAGE = 'The server has a problem. Try again in a few minutes.';
const LAST_ADMIN_MESSAGE = 'An organization needs an admin. Make someone else an admin first.';
const UNKNOWN_ERROR_MESSAGE = 'Something went wrong. Try again.';

export const ERROR_MESSAGES = {
  already_member: 'You already belong to an organization. Sign in again to open it.',
  conflict: 'Someone else changed this first. Check it and try again.',
  database_unavailable: SERVER_PROBLEM_MESSAGE,
  dependency_rejected: 'An earlier change to this record has to be sent first.',
  forbidden: 'You don’t have permission for this. Ask your admin.',
  internal_error: SERVER_PROBLEM_MESSAGE,
  invalid_code: 'That code is wrong or has expired. Check it or ask for a new one.',
  invalid_passkey: 'That passkey wasn’t accepted. Try again, or sign in with a code.',
  invalid_request: 'The server couldn’t read this. Check what you entered.',
  invalid_response: NO_CONNECTION_MESSAGE,
  invalid_token: 'Sign in again to continue. Your work is kept.',
  invite_unavailable: 'This invite has expired or was withdrawn. Ask your admin for a new one.',
  last_admin: LAST_ADMIN_MESSAGE,
  mail_unavailable: 'We couldn’t send the e-mail. Try again in a few minutes.',
  member_deactivated: 'Your account was deactivated. Ask your admin.',
  membership_required: 'Create or join an organization first.',
  model_invalid_output: 'The AI gave an answer that could not be used. Try again.',
  model_timeout: 'The AI took too long to answer. Try again.',
  network_unavailable: NO_CONNECTION_MESSAGE,
  not_found: 'This no longer exists, or you can’t see it.',
  passkey_exists: 'This phone already has a passkey for your account.',
  passkey_failed: 'The passkey didn’t work on this phone. Check that it has a screen lock.',
  passkey_not_found: 'This phone has no Midrail passkey. Sign in with a code, then add one.',
  passkeys_unavailable: 'Passkeys aren’t set up for this server. Sign in with a code.',
  payload_too_large: 'This is too large to send. Make it smaller and try again.',
  photo_not_uploaded: 'A photo didn’t reach the server. Try again.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  record_not_found: 'This record no longer exists.',
  storage_failed: 'Couldn’t save on this phone. Free up some space and try again.',
  timeout: 'The server took too long to answer. Try again.',
  too_many_passkeys: 'Remove a passkey before you add another.',
  unsupported_media_type: 'This kind of file isn’t supported.',
  validation_failed: 'Check what you entered and try again.',
};

/** A message is text, or a function of the problem. */
const PROBLEM_MESSAGES = {
  ...IMPORT_PROBLEM_MESSAGES,
  ...OSHA_PROBLEM_MESSAGES,
  already_signed: 'This person has already signed',
  answer_required: 'Choose Pass, Fail or N/A',
  category_exists: 'This category already has a checklist. Edit that one instead',
  failure_note_required: 'Say what is wrong',
  already_invited: 'This address already has an invite. Open it to resend',
  already_member: 'This address already belongs to a member',
  hazard_needs_control: 'Each hazard needs a control',
  hazard_needs_rating: 'Each hazard needs a likelihood and a severity',
  invalid: 'This isn’t a valid value',
  invalid_character: 'Remove the character that can’t be saved',
  invalid_email: 'Enter an e-mail address, such as name@company.com',
  jha_needs_crew: 'Add at least one crew member',
  jha_needs_step: 'Add at least one step',
  last_admin: LAST_ADMIN_MESSAGE,
  last_site: 'An organization needs a site. Add another first',
  member_not_at_site: 'This person doesn’t work at this site. Choose someone else',
  nothing_inspected: 'Pass or fail at least one check. All N/A is not an inspection',
  passing_inspection_required: 'This item needs a passing inspection before it returns to service',
  member_unavailable: 'This person has joined another organization or deleted their account',
  record_too_large: 'This is too long to save. Shorten it or split it in two',
  reference_not_found: 'This choice no longer exists. Choose another',
  required: 'Fill this in',
  signature_missing: 'Every crew member needs to sign',
  step_needs_hazard: 'Each step needs a hazard',
  suggestion_not_accepted: 'Accept or edit each AI suggestion',
  tag_in_use: ({ holderName = 'another item' }) => `This tag already belongs to ${holderName}`,
  unknown_time_zone: 'Choose a time zone from the list',
  too_large: ({ limit }) => `Enter ${limit} or less`,
  too_long: ({ limit }) => `Use ${limit} characters or fewer`,
  too_many: ({ limit }) => `Use ${limit} or fewer`,
  too_small: ({ limit }) => `Enter ${limit} or more`,
  unchecked_item_needs_note: 'Check every item, or say why you couldn’t',
};

/** @param {{ path: string, code: string, limit?: number }} problem */
export function getProblemMessage(problem) {
  const message = PROBLEM_MESSAGES[problem.code] ?? PROBLEM_MESSAGES.invalid;
  return typeof message === 'function' ? message(problem) : message;
}

/** Returns the message of an error's first problem, or else of its `code`. */
export function getErrorMessage(error) {
  const problem = error.details?.problems?.[0];
  if (problem) return getProblemMessage(problem);
  return ERROR_MESSAGES[error.code] ?? UNKNOWN_ERROR_MESSAGE;
}
