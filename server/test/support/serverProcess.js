import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import { fileURLToPath } from 'node:url';
import { createDevConfig } from '../../dev/devConfig.js';
import { waitUntilHealthy } from './waitUntilHealthy.js';

const ENTRY_PATH = fileURLToPath(new URL('../../src/server.js', import.meta.url));

async function findFreePort() {
  const listener = net.createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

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
  await waitUntilHealthy(child, url);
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
