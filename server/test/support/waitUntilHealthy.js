import { waitUntil } from './waitUntil.js';

/** Resolves once the server at `url` is healthy, and rejects if its process `child` exits first. */
export async function waitUntilHealthy(child, url) {
  const getExitStatus = () => child.exitCode ?? child.signalCode;
  await waitUntil(
    `${url} is healthy`,
    async () => getExitStatus() !== null || (await fetch(`${url}/health`)).ok,
  );
  if (getExitStatus() !== null) throw new Error(`The server exited with ${getExitStatus()}`);
}
