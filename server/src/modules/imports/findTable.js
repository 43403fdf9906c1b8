import { LIMITS } from '../../../../domain/limits.js';
import { toCellText, toKeyword } from './cellText.js';
import { createFileError, createRowLimitError } from './importErrors.js';

/** How many rows of titles and notes can come before the header. */
export const HEADER_SEARCH_ROW_COUNT = 20;
const MAX_COLUMN_COUNT = 500;

export const isBlankRow = (cells) => cells.every((cell) => String(cell ?? '').trim() === '');

/** Treats `row` as the header, and returns the cell index of each column that it names. */
function matchColumns(sheet, row, columns) {
  const headers = row.cells.slice(0, MAX_COLUMN_COUNT).map(toCellText);
  const keywords = headers.map(toKeyword);
  const matches = columns.flatMap((column) => {
    const names = [column.header, ...column.aliases].map(toKeyword);
    const index = keywords.indexOf(names.find((name) => keywords.includes(name)));
    if (index === -1) return [];
    const isRepeated = keywords.lastIndexOf(keywords[index]) !== index;
    return { field: column.field, header: headers[index], index, isRepeated };
  });
  return { sheet, headerRow: row, headers, matches };
}

function findBestHeader(sheets, columns) {
  const keyColumn = columns.find((column) => column.isRequired);
  const [bestHeader] = sheets
    .flatMap((sheet) =>
      sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row) => matchColumns(sheet, row, columns)),
    )
    .filter(({ matches }) => matches.some(({ field }) => field === keyColumn.field))
    .sort((left, right) => right.matches.length - left.matches.length);
  if (bestHeader) return bestHeader;
  throw createFileError(
    { code: 'missing_column', column: keyColumn.header },
    `file has no header row with the column "${keyColumn.header}"`,
  );
}

function assertNoRepeatedColumn(matches) {
  const column = matches.find(({ isRepeated }) => isRepeated)?.header;
  if (!column) return;
  throw createFileError({ code: 'repeated_column', column }, `file has two columns "${column}"`);
}

/** Returns the cell count of a complete row. Some programs end every data row with a delimiter. */
function getRowLength(rows, headerLength) {
  const lengths = rows.map(({ cells }) => cells.length).filter((length) => length >= headerLength);
  return lengths.reduce((left, right) => Math.min(left, right), Infinity);
}

function readRow({ rowNumber, cells }, { headerRow, matches }, rowLength) {
  const row = {
    rowNumber,
    rawCells: {},
    texts: {},
    // An unquoted delimiter in a value shifts the cells after it, of which the last can be blank.
    hasExtraCells: cells.length > rowLength || !isBlankRow(cells.slice(headerRow.cells.length)),
  };
  for (const { field, index } of matches) {
    const text = toCellText(cells[index]);
    if (text === '') continue;
    row.rawCells[field] = cells[index];
    row.texts[field] = text;
  }
  return row;
}

/**
 * Finds the header among the sheets' first rows and reads the rows below it. A row's `texts` and
 * `rawCells` hold its filled cells by field.
 *
 * @param {{ name: string | null, rows: { rowNumber: number, cells: any[] }[] }[]} sheets
 * @param {object[]} columns From domain/importColumns.js.
 */
export function findTable(sheets, columns) {
  const header = findBestHeader(sheets, columns);
  const { sheet, headerRow, headers, matches } = header;
  assertNoRepeatedColumn(matches);

  // Files that were pasted together repeat their header.
  const isRepeatedHeader = ({ cells }) =>
    matches.every((match) => toCellText(cells[match.index]) === match.header);
  const dataRows = sheet.rows
    .slice(sheet.rows.indexOf(headerRow) + 1)
    .filter((row) => !isRepeatedHeader(row));
  const rowLength = getRowLength(dataRows, headerRow.cells.length);
  const rows = dataRows.map((row) => readRow(row, header, rowLength));
  if (rows.length > LIMITS.importRows) throw createRowLimitError();
  if (rows.length === 0) {
    throw createFileError({ code: 'no_rows' }, 'file has no rows below its header');
  }

  const isMatched = (index) => matches.some((match) => match.index === index);
  return {
    rows,
    headersByField: Object.fromEntries(matches.map((match) => [match.field, match.header])),
    hasZeroPaddedNumbers: sheet.hasZeroPaddedNumbers ?? false,
    ignoredColumns: headers.filter((text, index) => text !== '' && !isMatched(index)),
    ignoredSheets: sheets
      .filter((other) => other !== sheet && other.rows.length > 0)
      .map(({ name }) => name),
  };
}
