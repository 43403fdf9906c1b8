import { CODE_VALIDITY_MINUTES } from '../../../../domain/onboarding.js';
import {
  getSessionSchema,
  requestCodeSchema,
  signOutSchema,
  verifyCodeSchema,
} from './authSchemas.js';
import { describeAccount, endSession } from './sessionService.js';
import { requestCode, verifyCode } from './signInService.js';

export async function authRoutes(app) {
  const { services } = app;

  app.post(
    '/auth/code/request',
    { config: { access: 'public' }, schema: requestCodeSchema },
    async (request) => {
      await requestCode(services, request.body, request.ip);
      return { validityMinutes: CODE_VALIDITY_MINUTES };
    },
  );

  app.post(
    '/auth/code/verify',
    { config: { access: 'public' }, schema: verifyCodeSchema },
    (request) => verifyCode(services, request.body),
  );

  app.get('/auth/session', { config: { access: 'user' }, schema: getSessionSchema }, (request) =>
    describeAccount(services, request.session),
  );

  app.post(
    '/auth/sign-out',
    { config: { access: 'user' }, schema: signOutSchema },
    async (request, reply) => {
      await endSession(services, request.session);
      return reply.code(204).send();
    },
  );
}
