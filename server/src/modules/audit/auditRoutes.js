import { Type } from '@sinclair/typebox';
import { anyObjectSchema, createNullableSchema, uuidSchema } from '../schemas.js';
import { listAuditEntries } from './auditService.js';

const entrySchema = Type.Object({
  id: Type.Integer(),
  at: Type.String({ format: 'date-time' }),
  actorId: uuidSchema,
  action: Type.String(),
  entity: Type.String(),
  recordId: createNullableSchema(uuidSchema),
  details: anyObjectSchema,
});

const listEntriesSchema = {
  summary: 'Lists deletions, role changes, exports and changes to injury cases, the newest first',
  querystring: Type.Object({
    action: Type.Optional(Type.String({ pattern: '^[a-z_]{1,40}$' })),
    beforeId: Type.Optional(
      Type.String({ pattern: '^\\d{1,15}$', description: 'The last entry of the previous page.' }),
    ),
  }),
  response: { 200: Type.Object({ entries: Type.Array(entrySchema), hasMore: Type.Boolean() }) },
};

export async function auditRoutes(app) {
  const options = { schema: listEntriesSchema, config: { permission: 'viewAuditLog' } };
  app.get('/audit-entries', options, ({ member, query }) =>
    listAuditEntries(app.services, member, query),
  );
}
