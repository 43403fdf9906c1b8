import { ApiError } from '../../../../domain/errors.js';
import { LIMITS } from '../../../../domain/limits.js';

/** Refuses the whole file. `problem` is `{ code, ... }`, which the app puts in the user's words. */
export const createFileError = (problem, message, errorCode = 'validation_failed') =>
  new ApiError(errorCode, message, { problems: [{ path: 'file', ...problem }] });

export const createRowLimitError = () =>
  createFileError(
    { code: 'too_many_rows', limit: LIMITS.importRows },
    `file has more than ${LIMITS.importRows} rows`,
    'payload_too_large',
  );

/** Thrown by a cell parser, and reported as a problem of that cell's row. */
export class CellError extends Error {
  /** @param {string} [value] The part of the cell at fault; by default all of it. */
  constructor(code, value) {
    super(`Cell is invalid: ${code}`);
    this.name = 'CellError';
    this.code = code;
    this.value = value;
  }
}
