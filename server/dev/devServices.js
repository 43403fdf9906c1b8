import { createServices } from '../src/services.js';
import { createFakeRiskModel } from './createFakeRiskModel.js';

const isTestLogin = (email) => email.endsWith('@example.com');

const printingMailer = {
  async send({ to, subject, text }) {
    if (!isTestLogin(to)) console.log(`\nMail to ${to}: ${subject}\n${text}\n`);
  },
};

const acceptAnyCodeForTestLogins = (signInCodes) => ({
  ...signInCodes,
  consume: async (email, code) => isTestLogin(email) || signInCodes.consume(email, code),
});

const exemptTestLogins = (accountLimits) => ({
  ...accountLimits,
  async consume(limitName, subject) {
    if (!isTestLogin(subject)) await accountLimits.consume(limitName, subject);
  },
});

// Browsers allow passkeys over plain HTTP on localhost only.
const createPreviewRelyingParty = () => ({
  id: 'localhost',
  origins: [`http://localhost:${process.env.METRO_PORT ?? 8081}`],
});

export function createDevServices(config, { aiStubMode } = {}) {
  const services = createServices(config, { mailer: printingMailer });
  return {
    ...services,
    relyingParty: services.relyingParty ?? createPreviewRelyingParty(),
    riskModel: aiStubMode ? createFakeRiskModel(aiStubMode) : services.riskModel,
    accountLimits: exemptTestLogins(services.accountLimits),
    signInCodes: acceptAnyCodeForTestLogins(services.signInCodes),
  };
}
