/** Runs tests of what the app relies on against both the real server and its in-memory stand-in. */
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, describe } from 'node:test';
import { SIGN_IN_CODE } from '../dev/fakeServer/accountRoutes.js';
import { createFakeServer } from '../dev/fakeServer/createFakeServer.js';
import { PASSKEY_DOMAIN } from '../dev/fakeServer/profileRoutes.js';
import { TestClient } from '../server/test/support/TestClient.js';
import { START_TIME, startTestServer } from '../server/test/support/testServer.js';
import { injectRequest } from './injectRequest.js';

export { createEmail } from '../server/test/support/team.js';

class ContractClient extends TestClient {
  async request(method, url, body) {
    const [path, search] = url.split('?');
    const query = Object.fromEntries(new URLSearchParams(search));
    const request = { method, path, token: this.token, query, body };
    return JSON.parse(JSON.stringify(await this.server.handleRequest(request)));
  }
}

function createContractServer({ handleRequest, getCode, setTime, stop }) {
  const createClient = (session) => new ContractClient({ handleRequest }, session);

  async function signIn(email) {
    const anonymousClient = createClient();
    await anonymousClient.post('/auth/code/request', { email });
    const { body } = await anonymousClient.post('/auth/code/verify', { email, code: getCode() });
    return Object.assign(createClient(body), { session: body });
  }

  async function createTeam() {
    const admin = await signIn(`${randomUUID()}@example.com`);
    const values = { name: 'Northline', industry: 'construction', timeZone: 'America/Chicago' };
    const { site } = (await admin.post('/orgs', { ...values, displayName: 'Maria' })).body;
    const email = `${randomUUID()}@example.com`;
    const invite = await admin.create('invite', { email, role: 'worker' });
    const worker = await signIn(email);
    const acceptance = { inviteId: invite.id, displayName: 'Lee' };
    worker.member = (await worker.post('/invites/accept', acceptance)).body.member;
    return { admin, worker, site };
  }

  return { createClient, signIn, createTeam, setTime, stop };
}

function startFakeServer() {
  let currentTime = START_TIME;
  const { handleRequest } = createFakeServer({ getNow: () => currentTime, createId: randomUUID });
  return createContractServer({
    handleRequest,
    getCode: () => SIGN_IN_CODE,
    setTime(instant) {
      currentTime = instant;
    },
    stop: () => {},
  });
}

async function startRealServer() {
  const { app, clock, sentMails, stop } = await startTestServer({
    environment: { PASSKEY_DOMAIN },
  });
  return createContractServer({
    handleRequest: (request) => injectRequest(app, request),
    getCode: () => /\d{6}/.exec(sentMails.at(-1).subject)[0],
    setTime: clock.set,
    stop,
  });
}

const SERVER_STARTERS = { 'the fake server': startFakeServer, 'the real server': startRealServer };

/** Calls `defineTests(server)` in one suite for each server. `server` is filled in before its tests. */
export function describeEachServer(defineTests) {
  for (const [serverName, startServer] of Object.entries(SERVER_STARTERS)) {
    describe(serverName, () => {
      const server = {};
      before(async () => Object.assign(server, await startServer()));
      beforeEach(() => server.setTime(START_TIME));
      after(() => server.stop());
      defineTests(server);
    });
  }
}
