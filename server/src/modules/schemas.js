import { Type } from '@sinclair/typebox';
import { ENTITIES, ENTITY_NAMES } from '../../../domain/entities/index.js';
import { ERROR_STATUSES } from '../../../domain/errors.js';

const toSchemaId = (entity) => entity[0].toUpperCase() + entity.slice(1);

export const uuidSchema = Type.String({ pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' });
export const instantSchema = Type.String({ format: 'date-time' });

export const anyObjectSchema = Type.Object({}, { additionalProperties: true });
export const noContentSchema = { type: 'null', description: 'No content' };

export const createEnumSchema = (values) => Type.String({ enum: values });
export const createNullableSchema = (schema) => Type.Unsafe({ ...schema, nullable: true });

export const errorSchema = Type.Object(
  {
    code: createEnumSchema(Object.keys(ERROR_STATUSES)),
    message: Type.String(),
    details: Type.Optional(anyObjectSchema),
  },
  { $id: 'Error' },
);

/** Returns the schema of a stored record, built from the entity's domain fields. */
export function createRecordSchema(entity) {
  const { recordFields } = ENTITIES[entity];
  return { type: 'object', properties: recordFields, required: Object.keys(recordFields) };
}

export const recordSchemas = ENTITY_NAMES.map((entity) => ({
  $id: toSchemaId(entity),
  ...createRecordSchema(entity),
}));

export const referToRecordSchema = (entity) => Type.Unsafe({ $ref: `${toSchemaId(entity)}#` });

/** Returns a request body schema for domain fields. Those without a default are required. */
export const createBodySchema = (fields) => ({
  type: 'object',
  properties: fields,
  required: Object.keys(fields).filter((name) => fields[name].default === undefined),
});
