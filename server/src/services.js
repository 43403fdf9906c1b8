import { createMediaDirectory } from './adapters/mediaDirectory.js';
import { createPushSenders } from './adapters/pushSenders.js';
import { createSmtpMailer } from './adapters/smtpMailer.js';
import { createDatabase } from './db/database.js';
import { jobQueue } from './jobs/jobQueue.js';
import { createLogger } from './logger.js';
import { createAccountLimits } from './modules/auth/accountLimits.js';
import { createSignInCodes } from './modules/auth/signInCodes.js';
import { createRelyingParty } from './modules/passkeys/relyingParty.js';
import { createRiskModel } from './risk-model/index.js';

const systemClock = { now: () => new Date().toISOString() };

/**
 * Builds the real services that routes and jobs depend on. Development and tests replace some of
 * them through `overrides`.
 */
export function createServices(config, overrides = {}) {
  const { clock = systemClock, logger = createLogger(config.LOG_LEVEL) } = overrides;
  const database = createDatabase(config, logger);
  return {
    config,
    clock,
    logger,
    database,
    jobQueue,
    mailer: createSmtpMailer(config),
    mediaStore: createMediaDirectory(config.MEDIA_DIRECTORY),
    riskModel: createRiskModel(),
    pushSenders: createPushSenders(config),
    relyingParty: createRelyingParty(config),
    accountLimits: createAccountLimits({ database, clock }),
    signInCodes: createSignInCodes({ database, clock, secret: config.SIGN_IN_CODE_SECRET }),
    ...overrides,
  };
}

export const closeServices = (services) =>
  Promise.all([services.database.$client.end(), services.pushSenders.ios?.close()]);
