import { buffer } from 'node:stream/consumers';
import { zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import yauzl from 'yauzl';
import { ApiError } from '../../../../domain/errors.js';
import { isBlankRow } from './findTable.js';
import { createFileError } from './importErrors.js';

const MAX_EXPANDED_BYTES = 40 * 1024 * 1024;
const MAX_PART_COUNT = 1000;
const MAX_CELL_COUNT = 10_000_000;

const ADDRESS_ATTRIBUTE_PATTERN = /(?<!xmlns)[\s:"']r\s*=\s*["']([^"']*)/g;
const ADDRESS_PATTERN = /^([A-Z]{0,3})(\d{1,7})$/;
// A number format such as 000000, which displays 417 as 000417.
const ZERO_PADDING_PATTERN = /formatCode="[^".]*00/;

const createExpansionError = (reason) =>
  createFileError({ code: 'workbook_too_large' }, `file has ${reason}`, 'payload_too_large');

/** Inflates the XML parts. yauzl fails as soon as a part outgrows the size that it declares. */
async function inflateParts(bytes) {
  const archive = await yauzl.fromBufferPromise(bytes);
  if (archive.entryCount > MAX_PART_COUNT) {
    throw createExpansionError(`more than ${MAX_PART_COUNT} parts`);
  }
  const parts = {};
  let expandedByteCount = 0;
  for await (const entry of archive.eachEntry()) {
    if (!/\.(xml|rels)$/.test(entry.fileName)) continue;
    expandedByteCount += entry.uncompressedSize;
    if (expandedByteCount > MAX_EXPANDED_BYTES) {
      throw createExpansionError(`more than ${MAX_EXPANDED_BYTES} bytes when expanded`);
    }
    parts[entry.fileName] = await buffer(await archive.openReadStreamPromise(entry));
  }
  return parts;
}

const toColumnNumber = (letters) =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

/** The reader fills the rectangle up to a sheet's last cell, so one distant cell costs gigabytes. */
function countSpannedCells(sheetXml) {
  let rowCount = 0;
  let columnCount = 1;
  for (const [, address] of sheetXml.matchAll(ADDRESS_ATTRIBUTE_PATTERN)) {
    const match = ADDRESS_PATTERN.exec(address);
    if (!match) throw new RangeError(`Invalid cell address "${address.slice(0, 20)}"`);
    columnCount = Math.max(columnCount, toColumnNumber(match[1]));
    rowCount = Math.max(rowCount, Number(match[2]));
  }
  return rowCount * columnCount;
}

async function readSheets(bytes) {
  const parts = await inflateParts(bytes);
  const cellCount = Object.values(parts)
    .filter((part) => part.includes('sheetData'))
    .reduce((total, part) => total + countSpannedCells(part.toString()), 0);
  if (cellCount > MAX_CELL_COUNT) throw createExpansionError(`more than ${MAX_CELL_COUNT} cells`);

  // Repacked without compression, so that the reader sees only the bytes that were measured.
  const sheets = await readWorkbook(Buffer.from(zipSync(parts, { level: 0 })));
  const hasZeroPaddedNumbers = ZERO_PADDING_PATTERN.test(parts['xl/styles.xml']);
  return sheets.map(({ sheet: name, data }) => ({
    name,
    hasZeroPaddedNumbers,
    rows: data.flatMap((cells, index) =>
      isBlankRow(cells) ? [] : { rowNumber: index + 1, cells },
    ),
  }));
}

export const isZipArchive = (bytes) => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

/** Returns every sheet. A cell is a string, number, boolean, Date or null. */
export async function readXlsx(bytes) {
  try {
    return await readSheets(bytes);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    const message = `file is not a readable XLSX workbook: ${error.message}`;
    throw createFileError({ code: 'unreadable_workbook' }, message);
  }
}
