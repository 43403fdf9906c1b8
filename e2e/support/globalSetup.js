const { execFileSync, spawn } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const http = require('node:http');
const path = require('node:path');
const sirv = require('sirv');
const { API_PORT, API_URL, HOST, PREVIEW_PORT } = require('./addresses');
const { dropDatabase, getDatabaseUrl } = require('./database');

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');
const SERVER_LOG_PATH = path.join(__dirname, '../output/server.log');

function exportPreview() {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}

function spawnDevServer() {
  fs.mkdirSync(path.dirname(SERVER_LOG_PATH), { recursive: true });
  const logDescriptor = fs.openSync(SERVER_LOG_PATH, 'w');
  return spawn(process.execPath, ['dev/index.js'], {
    cwd: path.join(PROJECT_DIRECTORY, 'server'),
    env: {
      ...process.env,
      HOST,
      PORT: API_PORT,
      METRO_PORT: PREVIEW_PORT,
      DATABASE_URL: getDatabaseUrl(),
    },
    stdio: ['ignore', logDescriptor, logDescriptor],
  });
}

async function waitForDevServer(serverProcess) {
  const { waitUntilHealthy } = await import('../../server/test/support/waitUntilHealthy.js');
  await waitUntilHealthy(serverProcess, API_URL).catch(() => {
    throw new Error(`The dev server did not start:\n${fs.readFileSync(SERVER_LOG_PATH, 'utf8')}`);
  });
}

/** Serves the browser preview and the dev server on a temporary database; returns the teardown. */
module.exports = async function setUpServers() {
  await dropDatabase();
  const serverProcess = spawnDevServer();
  const serverExit = once(serverProcess, 'exit');
  const previewServer = http.createServer();

  async function stopServers() {
    previewServer.close();
    serverProcess.kill();
    await serverExit;
    await dropDatabase();
  }

  try {
    if (!process.env.E2E_SKIP_EXPORT) exportPreview();
    previewServer.on('request', sirv(path.join(DEV_DIRECTORY, 'dist'), { dev: true }));
    await once(previewServer.listen(PREVIEW_PORT, HOST), 'listening');
    await waitForDevServer(serverProcess);
  } catch (error) {
    await stopServers();
    throw error;
  }
  return stopServers;
};
