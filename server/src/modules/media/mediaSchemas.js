import { Type } from '@sinclair/typebox';
import { createEnumSchema, uuidSchema } from '../schemas.js';
import { PHOTO_SIZES } from './encodePhoto.js';

export const uploadSchema = {
  summary: 'Stores a photo; a repeat with the same key stores nothing more',
  consumes: ['multipart/form-data'],
  body: Type.Object({
    file: Type.Any({ description: 'A JPEG, PNG or WebP image.' }),
    key: Type.Optional({ ...uuidSchema, description: 'Made by the server if absent.' }),
  }),
  response: { 200: Type.Object({ key: uuidSchema }) },
};

export const downloadSchema = {
  summary: 'Returns a photo to a member who can see its record',
  params: Type.Object({ key: uuidSchema }),
  querystring: Type.Object({
    size: Type.Optional({ ...createEnumSchema(PHOTO_SIZES), default: 'full' }),
  }),
  response: {
    200: {
      description: 'The photo',
      content: { 'image/jpeg': { schema: Type.String({ format: 'binary' }) } },
    },
  },
};
