import { fileURLToPath } from 'node:url';
import { loadConfig } from '../src/config.js';

const DEV_DEFAULTS = {
  DATABASE_URL: 'postgres://postgres:postgres@127.0.0.1:5432/midrail_dev',
  LOG_LEVEL: 'warn',
  MEDIA_DIRECTORY: fileURLToPath(new URL('../.dev-media', import.meta.url)),
  REQUESTS_PER_MINUTE: '10000000',
  SIGN_IN_CODE_SECRET: 'development-only-secret-of-32-characters',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Midrail <no-reply@example.com>',
};

export const createDevConfig = (environment) => loadConfig({ ...DEV_DEFAULTS, ...environment });
