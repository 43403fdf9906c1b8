import {
  androidAssociationSchema,
  appleAssociationSchema,
  finishAssertionSchema,
  finishRegistrationSchema,
  listPasskeysSchema,
  removePasskeySchema,
  startAssertionSchema,
  startRegistrationSchema,
} from './passkeySchemas.js';
import {
  finishAssertion,
  finishRegistration,
  listPasskeys,
  removePasskey,
  startAssertion,
  startRegistration,
} from './passkeyService.js';
import { createAndroidAssociation, createAppleAssociation } from './relyingParty.js';

const createUserOptions = (schema) => ({ config: { access: 'user' }, schema });
const createPublicOptions = (schema) => ({ config: { access: 'public' }, schema });

export async function passkeyRoutes(app) {
  const { services } = app;

  app.post(
    '/auth/passkey/register/options',
    createUserOptions(startRegistrationSchema),
    (request) => startRegistration(services, request.session),
  );

  app.post('/auth/passkey/register', createUserOptions(finishRegistrationSchema), (request) =>
    finishRegistration(services, request.session, request.body),
  );

  app.post('/auth/passkey/assert/options', createPublicOptions(startAssertionSchema), (request) =>
    startAssertion(services, request.ip),
  );

  app.post('/auth/passkey/assert', createPublicOptions(finishAssertionSchema), (request) =>
    finishAssertion(services, request.body),
  );

  app.get('/account/passkeys', createUserOptions(listPasskeysSchema), async (request) => ({
    passkeys: await listPasskeys(services, request.session),
  }));

  app.delete(
    '/account/passkeys/:id',
    createUserOptions(removePasskeySchema),
    async (request, reply) => {
      await removePasskey(services, request.session, request.params.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/.well-known/apple-app-site-association',
    createPublicOptions(appleAssociationSchema),
    () => createAppleAssociation(services.config),
  );

  app.get('/.well-known/assetlinks.json', createPublicOptions(androidAssociationSchema), () =>
    createAndroidAssociation(services.config),
  );
}
