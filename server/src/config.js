import { Type } from '@sinclair/typebox';
import envSchema from 'env-schema';

// A SHA-256 fingerprint, as keytool and the Play Console print it.
const FINGERPRINT_PATTERN = '[0-9A-F]{2}(:[0-9A-F]{2}){31}';

const DATABASE_VARIABLES = {
  DATABASE_URL: Type.String({ pattern: '^postgres(ql)?://' }),
  DATABASE_POOL_SIZE: Type.Integer({ minimum: 2, default: 10 }),
};

const SERVER_VARIABLES = {
  ...DATABASE_VARIABLES,
  HOST: Type.String({ default: '127.0.0.1' }),
  PORT: Type.Integer({ minimum: 0, maximum: 65535, default: 4000 }),
  LOG_LEVEL: Type.String({ enum: ['silent', 'error', 'warn', 'info', 'debug'], default: 'info' }),
  TRUSTED_PROXIES: Type.Optional(Type.String()),
  REQUESTS_PER_MINUTE: Type.Integer({ minimum: 1, default: 1200 }),

  MEDIA_DIRECTORY: Type.String({ minLength: 1 }),

  SIGN_IN_CODE_SECRET: Type.String({ minLength: 32 }),
  SMTP_URL: Type.String({ pattern: '^smtps?://' }),
  MAIL_FROM: Type.String({ minLength: 3 }),

  FCM_SERVICE_ACCOUNT_FILE: Type.Optional(Type.String()),
  APNS_KEY_FILE: Type.Optional(Type.String()),
  APNS_KEY_ID: Type.Optional(Type.String()),
  APNS_TEAM_ID: Type.Optional(Type.String()),
  APNS_BUNDLE_ID: Type.Optional(Type.String()),
  APNS_ENVIRONMENT: Type.String({ enum: ['production', 'sandbox'], default: 'production' }),

  PASSKEY_DOMAIN: Type.Optional(Type.String({ pattern: '^[a-z0-9.-]+$' })),
  APP_ID: Type.String({ default: 'app.midrail.mobile' }),
  APPLE_TEAM_ID: Type.Optional(Type.String({ pattern: '^[A-Z0-9]{10}$' })),
  ANDROID_CERTIFICATE_FINGERPRINTS: Type.Optional(
    Type.String({ pattern: `^${FINGERPRINT_PATTERN}(,${FINGERPRINT_PATTERN})*$` }),
  ),
};

const parseVariables = (variables, environment) =>
  envSchema({ schema: Type.Object(variables), data: environment, env: false });

/** Returns the validated configuration, or throws an error that names every invalid variable. */
export const loadConfig = (environment) => parseVariables(SERVER_VARIABLES, environment);

export const loadDatabaseConfig = (environment) => parseVariables(DATABASE_VARIABLES, environment);
