import { Type } from '@sinclair/typebox';
import { ACCEPT_INVITE_FIELDS, NEW_ORGANIZATION_FIELDS } from '../../../../domain/onboarding.js';
import { createBodySchema, referToRecordSchema } from '../schemas.js';
import { acceptInvite, createOrganization } from './organizationService.js';

const membershipProperties = {
  organization: referToRecordSchema('organization'),
  member: referToRecordSchema('member'),
};

const createOrganizationSchema = {
  summary: 'Creates an organization with its first site and admin',
  body: createBodySchema(NEW_ORGANIZATION_FIELDS),
  response: { 200: Type.Object({ ...membershipProperties, site: referToRecordSchema('site') }) },
};

const acceptInviteSchema = {
  summary: 'Joins the organization that sent an invite',
  body: createBodySchema(ACCEPT_INVITE_FIELDS),
  response: { 200: Type.Object(membershipProperties) },
};

export async function organizationRoutes(app) {
  const config = { access: 'user' };

  app.post('/orgs', { config, schema: createOrganizationSchema }, (request) =>
    createOrganization(app.services, request.session, request.body),
  );

  app.post('/invites/accept', { config, schema: acceptInviteSchema }, (request) =>
    acceptInvite(app.services, request.session, request.body),
  );
}
