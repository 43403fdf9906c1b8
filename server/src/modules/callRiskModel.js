import Ajv from 'ajv';
import { ApiError } from '../../../domain/errors.js';

const MODEL_TIMEOUT_MS = 15_000;

const ajv = new Ajv();

async function runWithTimeout(operation, timeoutMs) {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    const message = `The risk model gave no answer within ${timeoutMs} ms`;
    timer = setTimeout(() => reject(new ApiError('model_timeout', message)), timeoutMs);
  });
  try {
    return await Promise.race([timeout, operation()]);
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Calls any implementation of the risk model, and throws `model_timeout` or `model_invalid_output`
 * unless it answers in time with a value that matches `outputSchema`.
 *
 * @param {() => object | Promise<object>} operation
 * @param {object} outputSchema A constant, since Ajv caches what it compiles by identity.
 */
export async function callRiskModel(operation, outputSchema, timeoutMs = MODEL_TIMEOUT_MS) {
  const output = await runWithTimeout(operation, timeoutMs);
  if (!ajv.validate(outputSchema, output)) {
    const problems = ajv.errorsText(ajv.errors, { dataVar: 'output' });
    throw new ApiError('model_invalid_output', `The risk model's answer is invalid: ${problems}`);
  }
  return output;
}
