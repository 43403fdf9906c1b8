import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailer } from '../../src/adapters/smtpMailer.js';
import { TestClient } from '../support/TestClient.js';
import { startTestServer } from '../support/testServer.js';

const EMAIL = 'maria@example.com';

/** Starts a local SMTP server, and the API with its real mailer pointed at it. */
async function startServers(context, smtpOptions) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ sender: envelope.mailFrom.address, recipients, source: await text(stream) });
      done();
    },
    ...smtpOptions,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const mailer = createSmtpMailer({
    SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
    MAIL_FROM: 'Midrail <no-reply@example.com>',
  });
  const server = await startTestServer({
    environment: { LOG_LEVEL: 'silent' },
    overrides: { mailer },
  });
  const stopSmtpServer = () => new Promise((resolve) => smtpServer.close(resolve));
  context.after(() => Promise.all([server.stop(), stopSmtpServer()]));
  return { client: new TestClient(server), messages, stopSmtpServer };
}

test('signs in with the code that an SMTP server received', async (context) => {
  const { client, messages } = await startServers(context);
  await client.post('/auth/code/request', { email: EMAIL });

  const [{ sender, recipients, source }] = messages;
  const [, code] = source.match(/^Subject: (\d{6}) is your Midrail code/m);
  const { status } = await client.post('/auth/code/verify', { email: EMAIL, code });

  assert.deepEqual([sender, recipients, status], ['no-reply@example.com', [EMAIL], 200]);
});

test('reports that the SMTP server is down', async (context) => {
  const { client, stopSmtpServer } = await startServers(context);
  await stopSmtpServer();
  const { status, body } = await client.post('/auth/code/request', { email: EMAIL });
  assert.deepEqual([status, body.code], [503, 'mail_unavailable']);
});

test('reports that the SMTP server refused the recipient', async (context) => {
  const onRcptTo = (_address, _session, done) => done(new Error('No such mailbox'));
  const { client } = await startServers(context, { onRcptTo });
  const { status, body } = await client.post('/auth/code/request', { email: EMAIL });
  assert.deepEqual([status, body.code], [503, 'mail_unavailable']);
});
