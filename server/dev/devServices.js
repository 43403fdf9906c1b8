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

export function createDevServices(config, { aiStubMode } = {}) {
  const services = createServices(config, { mailer: printingMailer });
  return {
    ...services,
    riskModel: aiStubMode ? createFakeRiskModel(aiStubMode) : services.riskModel,
    signInCodes: acceptAnyCodeForTestLogins(services.signInCodes),
  };
}
