import { getBOMEncoding } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import { LIMITS } from '../../../../domain/limits.js';
import { HEADER_SEARCH_ROW_COUNT, isBlankRow } from './findTable.js';
import { createFileError, createRowLimitError } from './importErrors.js';

function decodeText(bytes) {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    // A legacy code page cannot be told from its bytes, and a wrong guess would corrupt names.
    throw createFileError(
      { code: 'unsupported_encoding' },
      'file is neither Unicode text nor XLSX; save it with the encoding "CSV UTF-8" or as XLSX',
    );
  }
}

/** Returns the file as one sheet. Blank rows are left out but keep their row numbers. */
export function readCsv(bytes) {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  const { delimiter } = Papa.parse(text, { preview: 1, skipEmptyLines: 'greedy' }).meta;
  const rows = [];
  let rowNumber = 0;
  Papa.parse(text, {
    delimiter,
    step({ data: cells, errors }) {
      rowNumber += 1;
      if (errors.length > 0) {
        const message = `Row ${rowNumber} of file has an unbalanced quotation mark`;
        throw createFileError({ code: 'unbalanced_quote', row: rowNumber }, message);
      }
      if (!isBlankRow(cells)) rows.push({ rowNumber, cells });
      if (rows.length > LIMITS.importRows + HEADER_SEARCH_ROW_COUNT) throw createRowLimitError();
    },
  });
  return [{ name: null, rows }];
}
