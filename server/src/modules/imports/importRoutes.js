import { LIMITS } from '../../../../domain/limits.js';
import { acceptFileUploads, getUploadedFile } from '../../plugins/fileUploads.js';
import { importSchema } from './importSchemas.js';
import { importFile } from './importService.js';

export async function importRoutes(app) {
  await acceptFileUploads(app, LIMITS.importBytes);

  const options = { config: { permission: 'importRecords' }, schema: importSchema };
  app.post('/imports/:entity', options, ({ member, params, query, body }) =>
    importFile(app.services, member, {
      entity: params.entity,
      bytes: getUploadedFile(body),
      isDryRun: query.dryRun === 'true',
    }),
  );
}
