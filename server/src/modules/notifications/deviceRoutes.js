import { Type } from '@sinclair/typebox';
import { DEVICE_PLATFORMS } from '../../../../domain/entities/notification.js';
import { createEnumSchema, noContentSchema } from '../schemas.js';
import { registerDevice, unregisterDevice } from './deviceService.js';

const registerSchema = {
  summary: "Sets the push token of this session's phone",
  body: Type.Object({
    platform: createEnumSchema(DEVICE_PLATFORMS),
    // The token becomes a path segment of the APNs request.
    token: Type.String({ pattern: '^[\\w:-]+$', maxLength: 1024 }),
  }),
  response: { 204: noContentSchema },
};

const unregisterSchema = {
  summary: "Stops push notifications to this session's phone",
  response: { 204: noContentSchema },
};

export async function deviceRoutes(app) {
  const { services } = app;

  app.put('/device', { schema: registerSchema }, async (request, reply) => {
    await registerDevice(services, request.session, request.body);
    return reply.code(204).send();
  });

  app.delete('/device', { schema: unregisterSchema }, async (request, reply) => {
    await unregisterDevice(services, request.session);
    return reply.code(204).send();
  });
}
