import { Type } from '@sinclair/typebox';
import { EXPORTS, getExportFileName } from '../../../../domain/exports.js';
import { createEnumSchema, uuidSchema } from '../schemas.js';
import { startExport } from './exportService.js';

const createDateSchema = (description) =>
  Type.Optional(Type.String({ format: 'date', description }));

const schema = {
  summary: 'Streams the records that the member may see as CSV',
  params: Type.Object({ entity: createEnumSchema(Object.keys(EXPORTS)) }),
  querystring: Type.Object({
    siteId: Type.Optional(uuidSchema),
    from: createDateSchema("The first date, at each record's site."),
    to: createDateSchema("The last date, at each record's site."),
  }),
  response: {
    200: {
      description: 'UTF-8 with a byte-order mark',
      content: { 'text/csv': { schema: Type.String() } },
    },
  },
};

export async function exportRoutes(app) {
  // A HEAD request would be audited as an export.
  app.get('/exports/:entity', { schema, exposeHeadRoute: false }, async (request, reply) => {
    const { member, params, query } = request;
    const stream = await startExport(app.services, member, params.entity, query);
    return reply
      .type('text/csv; charset=utf-8')
      .header('cache-control', 'no-store')
      .header(
        'content-disposition',
        `attachment; filename="${getExportFileName(params.entity, query)}"`,
      )
      .send(stream);
  });
}
