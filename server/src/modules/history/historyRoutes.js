import { Type } from '@sinclair/typebox';
import { ENTITY_NAMES } from '../../../../domain/entities/index.js';
import { LIMITS } from '../../../../domain/limits.js';
import { SEARCHABLE_ENTITIES } from '../../../../domain/search.js';
import { anyObjectSchema, createEnumSchema, createNullableSchema, uuidSchema } from '../schemas.js';
import { getRecordWithChildren, searchOlderRecords } from './historyService.js';

const entitySchema = createEnumSchema(SEARCHABLE_ENTITIES);
const recordSchema = {
  ...anyObjectSchema,
  description: 'The component schema named after the entity.',
};

const searchSchema = {
  summary: 'Searches the closed records that phones no longer keep, the newest first',
  params: Type.Object({ entity: entitySchema }),
  querystring: Type.Object({
    query: Type.Optional(Type.String({ maxLength: LIMITS.sentenceLength })),
    siteId: Type.Optional(uuidSchema),
    equipmentId: Type.Optional({ ...uuidSchema, description: 'For inspections only.' }),
    weekStart: Type.Optional(Type.String({ format: 'date', description: 'For tasks only.' })),
    cursor: Type.Optional({ ...uuidSchema, description: '`next.cursor` of the previous page.' }),
  }),
  response: {
    200: Type.Object({
      records: Type.Array(recordSchema),
      next: createNullableSchema(
        Type.Object(
          { cursor: uuidSchema, month: Type.String({ description: 'How far back, as YYYY-MM.' }) },
          { description: 'Null at the end of the history. An empty page can have one.' },
        ),
      ),
    }),
  },
};

const readSchema = {
  summary: 'Returns a record of any age with its signatures, actions and notes',
  params: Type.Object({ entity: entitySchema, id: uuidSchema }),
  response: {
    200: Type.Object({
      record: recordSchema,
      isOlder: Type.Boolean({ description: 'Whether phones no longer keep it.' }),
      children: Type.Array(
        Type.Object({ entity: createEnumSchema(ENTITY_NAMES), record: recordSchema }),
      ),
    }),
  },
};

export async function historyRoutes(app) {
  app.get('/history/:entity', { schema: searchSchema }, ({ member, params, query }) =>
    searchOlderRecords(app.services, member, params.entity, query),
  );
  app.get('/history/:entity/:id', { schema: readSchema }, ({ member, params }) =>
    getRecordWithChildren(app.services, member, params.entity, params.id),
  );
}
