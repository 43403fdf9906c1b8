import { Type } from '@sinclair/typebox';
import { LIMITS } from '../../../../domain/limits.js';
import { ROLES } from '../../../../domain/permissions.js';
import {
  createEnumSchema,
  createNullableSchema,
  createRecordSchema,
  noContentSchema,
  uuidSchema,
} from '../schemas.js';

const emailSchema = Type.String({ maxLength: LIMITS.emailLength });

export const deviceNameSchema = Type.Optional(Type.String({ maxLength: LIMITS.nameLength }));

const accountProperties = {
  email: Type.String(),
  member: createNullableSchema(createRecordSchema('member')),
  organization: createNullableSchema(createRecordSchema('organization')),
  invites: Type.Array(
    Type.Object({
      id: uuidSchema,
      organizationName: Type.String(),
      inviterName: Type.String(),
      role: createEnumSchema(ROLES),
      displayName: Type.String(),
    }),
  ),
};

export const signInResponseSchema = Type.Object({ token: Type.String(), ...accountProperties });

export const requestCodeSchema = {
  summary: 'Sends a one-time code to an e-mail address',
  body: Type.Object({ email: emailSchema }),
  response: { 200: Type.Object({ validityMinutes: Type.Integer() }) },
};

export const verifyCodeSchema = {
  summary: 'Exchanges a one-time code for a bearer token',
  body: Type.Object({
    email: emailSchema,
    code: Type.String({ maxLength: 20 }),
    deviceName: deviceNameSchema,
  }),
  response: { 200: signInResponseSchema },
};

export const getSessionSchema = {
  summary: "Returns the signed-in user's membership and pending invites",
  response: { 200: Type.Object(accountProperties) },
};

export const signOutSchema = {
  summary: 'Revokes the bearer token',
  response: { 204: noContentSchema },
};
