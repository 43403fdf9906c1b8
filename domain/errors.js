/** Every error code of the API, with its HTTP status. The app maps each code to the user's words. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_token: 401,
  invalid_code: 401,
  invalid_passkey: 401,
  member_deactivated: 401,
  forbidden: 403,
  membership_required: 403,
  not_found: 404,
  conflict: 409,
  already_member: 409,
  last_admin: 409,
  too_many_passkeys: 409,
  passkeys_unavailable: 409,
  invite_unavailable: 410,
  payload_too_large: 413,
  unsupported_media_type: 415,
  validation_failed: 422,
  record_not_found: 422,
  dependency_rejected: 422,
  photo_not_uploaded: 422,
  rate_limited: 429,
  internal_error: 500,
  model_invalid_output: 502,
  model_timeout: 504,
  mail_unavailable: 503,
  database_unavailable: 503,
};

export class ApiError extends Error {
  /**
   * @param {keyof typeof ERROR_STATUSES} code
   * @param {string} message Technical English that names the parameter and value.
   * @param {object} [details]
   */
  constructor(code, message, details) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = ERROR_STATUSES[code];
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, details: this.details };
  }
}

const MAX_REPORTED_PROBLEM_COUNT = 50;

/** Throws `validation_failed` unless `problems`, a list of `{ path, code, limit? }`, is empty. */
export function assertNoProblems(problems) {
  if (problems.length === 0) return;
  const reportedProblems = problems.slice(0, MAX_REPORTED_PROBLEM_COUNT);
  const summary = reportedProblems.map(({ path, code }) => `${path}: ${code}`).join(', ');
  throw new ApiError('validation_failed', `Invalid fields (${summary})`, {
    problems: reportedProblems,
  });
}
