import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const DEFAULT_TIMEOUT_MS = 120_000;

/** Resolves once `condition` returns true. A rejection counts as false. */
export async function waitUntil(description, condition, timeoutMs = DEFAULT_TIMEOUT_MS) {
  const deadline = Date.now() + timeoutMs;
  while (!(await Promise.resolve(condition()).catch(() => false))) {
    if (Date.now() > deadline) throw new Error(`Timed out waiting until ${description}`);
    await delay(POLL_INTERVAL_MS);
  }
}
