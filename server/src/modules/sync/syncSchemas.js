import { Type } from '@sinclair/typebox';
import { ENTITY_NAMES } from '../../../../domain/entities/index.js';
import { LIMITS } from '../../../../domain/limits.js';
import {
  anyObjectSchema,
  createEnumSchema,
  createNullableSchema,
  instantSchema,
  uuidSchema,
} from '../schemas.js';

const createFieldsSchema = (description) =>
  createNullableSchema({ ...anyObjectSchema, description });

const recordSchema = createFieldsSchema(
  'The component schema named after the entity; null if deleted or not visible.',
);

export const pushItemSchema = Type.Object({
  id: uuidSchema,
  entity: createEnumSchema(ENTITY_NAMES),
  recordId: uuidSchema,
  op: createEnumSchema(['upsert', 'delete']),
  payload: Type.Optional(createFieldsSchema('All fields of a creation, or the changed fields.')),
  baseValues: Type.Optional(createFieldsSchema('Previous values; null for a creation.')),
  performedAt: Type.Optional(
    Type.String({ maxLength: 40, description: 'The time on the device.' }),
  ),
  replacedItemIds: Type.Optional(
    Type.Array(uuidSchema, {
      maxItems: LIMITS.replacedItemsPerItem,
      description:
        'Earlier items that this one replaces. They have no effect if they arrive later.',
    }),
  ),
});

export const pushResultSchema = Type.Object({
  id: uuidSchema,
  status: Type.Integer({ enum: [200, 403, 409, 422] }),
  version: Type.Optional(Type.Integer()),
  record: Type.Optional(recordSchema),
  error: Type.Optional(Type.Unsafe({ $ref: 'Error#' })),
});

const changeSchema = Type.Object({
  entity: createEnumSchema(ENTITY_NAMES),
  id: uuidSchema,
  version: Type.Integer(),
  record: recordSchema,
});

export const pullSchema = {
  summary: 'Returns a page of changes after a cursor',
  querystring: Type.Object({ since: Type.Optional(Type.String({ maxLength: 200 })) }),
  response: {
    200: Type.Object({
      changes: Type.Array(changeSchema),
      cursor: Type.String(),
      hasMore: Type.Boolean(),
      isFullResync: Type.Boolean({ description: 'True on the first page of a full pull.' }),
      serverTime: instantSchema,
    }),
  },
};

const pushResponseSchema = Type.Object({ results: Type.Array(pushResultSchema) });

export const pushSchema = {
  summary: 'Applies outbox items in order; 409 if any of them conflicts',
  body: Type.Object({ items: Type.Array(pushItemSchema, { maxItems: LIMITS.itemsPerPush }) }),
  response: { 200: pushResponseSchema, 409: pushResponseSchema },
};
