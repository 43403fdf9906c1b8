import { Type } from '@sinclair/typebox';
import { referToRecordSchema, uuidSchema } from '../schemas.js';
import { listInspections } from './equipmentService.js';

const listInspectionsSchema = {
  summary: "Lists an item's inspections, the newest first",
  params: Type.Object({ id: uuidSchema }),
  querystring: Type.Object({
    beforeId: Type.Optional({ ...uuidSchema, description: 'The last inspection of the previous page.' }),
  }),
  response: {
    200: Type.Object({
      inspections: Type.Array(referToRecordSchema('inspection')),
      hasMore: Type.Boolean(),
    }),
  },
};

export async function equipmentRoutes(app) {
  app.get('/equipment/:id/inspections', { schema: listInspectionsSchema }, ({ member, params, query }) =>
    listInspections(app.services, member, params.id, query.beforeId),
  );
}
