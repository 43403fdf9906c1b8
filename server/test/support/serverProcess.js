import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import { fileURLToPath } from 'node:url';
import { createDevConfig } from '../../dev/devConfig.js';
import { waitUntil } from './waitUntil.js';

const ENTRY_PATH = fileURLToPath(new URL('../../src/server.js', import.meta.url));

export async function findFreePort() {
  const listener = net.createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

const isHealthy = (url) =>
  fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );

/** Starts the production entry point in a process of its own and waits until it is healthy. */
export async function startServerProcess(environment, nodeOptions = []) {
  const config = createDevConfig({
    LOG_LEVEL: 'silent',
    PORT: await findFreePort(),
    ...environment,
  });
  const child = spawn(process.execPath, [...nodeOptions, ENTRY_PATH], {
    env: config,
    stdio: 'inherit',
  });
  const exit = once(child, 'exit');
  const url = `http://127.0.0.1:${config.PORT}`;
  await waitUntil('the server is healthy', () => child.exitCode !== null || isHealthy(url));
  if (child.exitCode !== null) throw new Error(`The server exited with code ${child.exitCode}`);
  return {
    url,
    pid: child.pid,
    /** Sends `signal` and returns the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
