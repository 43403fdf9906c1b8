const { execFileSync, spawn } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const http = require('node:http');
const path = require('node:path');
const { setTimeout: delay } = require('node:timers/promises');
const { Client, escapeIdentifier } = require('pg');
const sirv = require('sirv');
const { API_PORT, API_URL, HOST, PREVIEW_PORT } = require('./addresses');

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');
const SERVER_LOG_PATH = path.join(__dirname, '../output/server.log');
const POSTGRES_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/postgres';
const SERVER_START_TIMEOUT_MS = 120_000;

function getDatabaseUrl(databaseName) {
  const url = new URL(POSTGRES_URL);
  url.pathname = databaseName;
  return url.href;
}

async function dropDatabase(databaseName) {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`);
  await client.end();
}

function exportPreview() {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}

function spawnDevServer(databaseName) {
  fs.mkdirSync(path.dirname(SERVER_LOG_PATH), { recursive: true });
  const logDescriptor = fs.openSync(SERVER_LOG_PATH, 'w');
  return spawn(process.execPath, ['dev/index.js'], {
    cwd: path.join(PROJECT_DIRECTORY, 'server'),
    env: {
      ...process.env,
      HOST,
      PORT: API_PORT,
      METRO_PORT: PREVIEW_PORT,
      DATABASE_URL: getDatabaseUrl(databaseName),
    },
    stdio: ['ignore', logDescriptor, logDescriptor],
  });
}

async function waitUntilHealthy(serverProcess) {
  const deadline = Date.now() + SERVER_START_TIMEOUT_MS;
  while (serverProcess.exitCode === null && Date.now() < deadline) {
    const response = await fetch(`${API_URL}/health`).catch(() => null);
    if (response?.ok) return;
    await delay(200);
  }
  throw new Error(`The dev server did not start:\n${fs.readFileSync(SERVER_LOG_PATH, 'utf8')}`);
}

/** Serves the browser preview and the dev server on a temporary database; returns the teardown. */
module.exports = async function setUpServers() {
  const databaseName = `midrail_e2e_${API_PORT}`;
  await dropDatabase(databaseName);
  const serverProcess = spawnDevServer(databaseName);
  const serverExit = once(serverProcess, 'exit');
  const previewServer = http.createServer();

  async function stopServers() {
    previewServer.close();
    serverProcess.kill();
    await serverExit;
    await dropDatabase(databaseName);
  }

  try {
    if (!process.env.E2E_SKIP_EXPORT) exportPreview();
    previewServer.on('request', sirv(path.join(DEV_DIRECTORY, 'dist'), { dev: true }));
    await once(previewServer.listen(PREVIEW_PORT, HOST), 'listening');
    await waitUntilHealthy(serverProcess);
  } catch (error) {
    await stopServers();
    throw error;
  }
  return stopServers;
};
