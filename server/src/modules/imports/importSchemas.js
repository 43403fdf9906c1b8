import { Type } from '@sinclair/typebox';
import { IMPORT_ENTITIES } from '../../../../domain/importColumns.js';
import { createEnumSchema } from '../schemas.js';

const rowProperties = {
  row: Type.Integer({ description: 'The row number that a spreadsheet shows' }),
  title: Type.String(),
};

const problemSchema = Type.Object({
  code: Type.String(),
  column: Type.String(),
  value: Type.String(),
  limit: Type.Optional(Type.Number()),
  otherRow: Type.Optional(Type.Integer()),
});

export const importSchema = {
  summary: 'Imports a CSV or XLSX file, or previews the import',
  consumes: ['multipart/form-data'],
  params: Type.Object({ entity: createEnumSchema(IMPORT_ENTITIES) }),
  querystring: Type.Object({ dryRun: Type.Optional(createEnumSchema(['true', 'false'])) }),
  body: Type.Object({
    file: Type.Any({ description: 'A CSV file in UTF-8 or UTF-16, or an XLSX workbook.' }),
  }),
  response: {
    200: Type.Object({
      rows: Type.Array(
        Type.Object({
          ...rowProperties,
          action: createEnumSchema(['create', 'update', 'unchanged']),
        }),
      ),
      errors: Type.Array(
        Type.Object({
          ...rowProperties,
          message: Type.String(),
          problems: Type.Array(problemSchema),
        }),
      ),
      ignoredColumns: Type.Array(Type.String()),
      ignoredSheets: Type.Array(Type.String()),
    }),
  },
};
