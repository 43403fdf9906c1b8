import assert from 'node:assert/strict';
import { test } from 'node:test';
import { once } from 'node:events';
import net from 'node:net';
import { releaseAbandonedJobs } from '../../src/jobs/jobQueue.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createEmail, createOrganization } from '../support/team.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('runs a job again after its replica was killed in the middle of it', async (context) => {
  const unresponsiveSmtpServer = net.createServer().listen(0, '127.0.0.1');
  context.after(() => unresponsiveSmtpServer.close());
  await once(unresponsiveSmtpServer, 'listening');
  const replica = await startServerProcess({
    DATABASE_URL: server.services.config.DATABASE_URL,
    SMTP_URL: `smtp://127.0.0.1:${unresponsiveSmtpServer.address().port}`,
  });
  const jobStart = once(unresponsiveSmtpServer, 'connection');
  const { admin } = await createOrganization(server);
  const invite = await admin.create('invite', { email: createEmail(), role: 'worker' });
  await jobStart;
  await replica.stop('SIGKILL');

  server.clock.set(Date.now() + 6 * 60_000);
  await releaseAbandonedJobs(server.services);
  await server.runJobs();

  assert.deepEqual(
    server.sentMails.map((mail) => mail.to),
    [invite.email],
  );
});
