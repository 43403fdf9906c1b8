import { Type } from '@sinclair/typebox';
import { deviceNameSchema, signInResponseSchema } from '../auth/authSchemas.js';
import {
  anyObjectSchema,
  createNullableSchema,
  instantSchema,
  noContentSchema,
  uuidSchema,
} from '../schemas.js';

const passkeySchema = Type.Object({
  id: uuidSchema,
  deviceName: Type.String(),
  createdAt: instantSchema,
  lastUsedAt: createNullableSchema(instantSchema),
});

// WebAuthn defines the other properties of the options and of the credential.
const optionsSchema = Type.Object({ challenge: Type.String() }, { additionalProperties: true });

const ceremonyResultSchema = Type.Object({
  challenge: Type.String({ maxLength: 100 }),
  credential: Type.Object(
    { id: Type.String({ maxLength: 1400 }), response: anyObjectSchema },
    { additionalProperties: true },
  ),
  deviceName: deviceNameSchema,
});

export const startRegistrationSchema = {
  summary: 'Returns WebAuthn options for creating a passkey',
  response: { 200: optionsSchema },
};

export const finishRegistrationSchema = {
  summary: 'Verifies and stores a new passkey',
  body: ceremonyResultSchema,
  response: { 200: passkeySchema },
};

export const startAssertionSchema = {
  summary: 'Returns WebAuthn options for signing in with a passkey',
  response: { 200: optionsSchema },
};

export const finishAssertionSchema = {
  summary: 'Exchanges a passkey assertion for a bearer token',
  body: ceremonyResultSchema,
  response: { 200: signInResponseSchema },
};

export const listPasskeysSchema = {
  summary: "Lists the user's passkeys",
  response: { 200: Type.Object({ passkeys: Type.Array(passkeySchema) }) },
};

export const removePasskeySchema = {
  summary: "Removes one of the user's passkeys",
  params: Type.Object({ id: uuidSchema }),
  response: { 204: noContentSchema },
};

export const appleAssociationSchema = {
  summary: "Lets the iOS app use this domain's passkeys",
  response: { 200: anyObjectSchema },
};

export const androidAssociationSchema = {
  summary: "Lets the Android app use this domain's passkeys",
  response: { 200: Type.Array(anyObjectSchema) },
};
