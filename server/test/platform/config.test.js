import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDevConfig } from '../../dev/devConfig.js';
import { loadConfig } from '../../src/config.js';

test('names every missing variable', () => {
  assert.throws(() => loadConfig({}), /DATABASE_URL.*SIGN_IN_CODE_SECRET.*SMTP_URL.*MAIL_FROM/);
});

test('refuses a short secret', () => {
  assert.throws(() => createDevConfig({ SIGN_IN_CODE_SECRET: 'short' }), /SIGN_IN_CODE_SECRET/);
});
