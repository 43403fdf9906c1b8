import { createServices } from '../src/services.js';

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

export function createDevServices(config) {
  const services = createServices(config, { mailer: printingMailer });
  return { ...services, signInCodes: acceptAnyCodeForTestLogins(services.signInCodes) };
}
