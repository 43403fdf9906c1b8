import { Type } from '@sinclair/typebox';
import { instantSchema, noContentSchema, uuidSchema } from '../schemas.js';
import { deleteAccount, listSessions, revokeSession } from './accountService.js';

const listSessionsSchema = {
  summary: 'Lists the devices that the user is signed in on',
  response: {
    200: Type.Object({
      sessions: Type.Array(
        Type.Object({
          id: uuidSchema,
          deviceName: Type.String(),
          createdAt: instantSchema,
          isCurrent: Type.Boolean(),
        }),
      ),
    }),
  },
};

const revokeSessionSchema = {
  summary: "Revokes the token of one of the user's devices",
  params: Type.Object({ id: uuidSchema }),
  response: { 204: noContentSchema },
};

const deleteAccountSchema = {
  summary: "Deletes the user's account; their name stays on submitted records",
  response: { 204: noContentSchema },
};

export async function accountRoutes(app) {
  const { services } = app;
  const config = { access: 'user' };

  app.get('/account/sessions', { config, schema: listSessionsSchema }, async (request) => ({
    sessions: await listSessions(services, request.session),
  }));

  app.delete(
    '/account/sessions/:id',
    { config, schema: revokeSessionSchema },
    async (request, reply) => {
      await revokeSession(services, request.session, request.params.id);
      return reply.code(204).send();
    },
  );

  app.delete('/account', { config, schema: deleteAccountSchema }, async (request, reply) => {
    await deleteAccount(services, request.session);
    return reply.code(204).send();
  });
}
