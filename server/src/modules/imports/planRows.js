import { randomUUID } from 'node:crypto';
import { ApiError } from '../../../../domain/errors.js';
import { groupBy } from '../../../../domain/groupBy.js';
import { applyItem } from '../../../../domain/sync/applyItem.js';
import { CellError } from './importErrors.js';

/**
 * What an import needs to know about one entity.
 *
 * @typedef {object} Importer
 * @property {string} keyField The column that identifies a record.
 * @property {(text: string) => string} toKey Equal keys name the same record.
 * @property {object} parsers By field, `(text, rawCell) => value`. Other fields stay text.
 * @property {(texts: object) => string | undefined} getTitle Names a row in the preview.
 * @property {(values: object) => { entity: string, previous?: object, values: object }} planWrite
 * @property {(changes: object[]) => { change: object, problem: object }[]} [findRejectedChanges]
 *   Checks the rules that concern the file as a whole.
 */

// "Total", "Grand total:" or a line of dashes.
const SUMMARY_PATTERN = /^((sub|grand )?totals?:?|[^\p{L}\p{N}]+)$/iu;

function toProblems(error, path) {
  if (error instanceof CellError) return [{ path, code: error.code, value: error.value }];
  if (error instanceof ApiError && error.details?.problems) return error.details.problems;
  throw error;
}

function groupRowsByKey(rows, { keyField, toKey }) {
  const keyedRows = rows.filter(({ texts }) => texts[keyField]);
  return groupBy(keyedRows, ({ texts }) => toKey(texts[keyField]));
}

/** Rows that share a key are all refused, because nothing says which of them is right. */
function findKeyProblems(row, { keyField: path, toKey }, rowsByKey) {
  if (!row.texts[path]) return [{ path, code: 'required' }];
  if (SUMMARY_PATTERN.test(row.texts[path])) return [{ path, code: 'summary_row' }];
  const otherRow = rowsByKey.get(toKey(row.texts[path])).find((other) => other !== row);
  return otherRow ? [{ path, code: 'repeated_key', otherRow: otherRow.rowNumber }] : [];
}

function parseCells({ texts, rawCells }, parsers) {
  const values = {};
  const problems = [];
  for (const [field, text] of Object.entries(texts)) {
    try {
      values[field] = parsers[field] ? parsers[field](text, rawCells[field]) : text;
    } catch (error) {
      problems.push(...toProblems(error, field));
    }
  }
  return { values, problems };
}

/** Checks the write exactly as a push would. Returns undefined if it changes nothing. */
function checkWrite({ entity, previous = null, values }, store) {
  const recordId = previous?.id ?? randomUUID();
  const item = { entity, recordId, op: 'upsert', payload: values, baseValues: previous };
  return applyItem(item, store)[0];
}

function planRow(row, importer, rowsByKey, store) {
  if (row.hasExtraCells) return { row, problems: [{ path: '', code: 'extra_cells' }] };
  const { values, problems: cellProblems } = parseCells(row, importer.parsers);
  const problems = [...findKeyProblems(row, importer, rowsByKey), ...cellProblems];
  if (problems.length > 0) return { row, problems };
  try {
    return { row, problems, change: checkWrite(importer.planWrite(values), store) };
  } catch (error) {
    return { row, problems: toProblems(error, importer.keyField) };
  }
}

/**
 * Returns `{ row, problems, change? }` for each row, and writes nothing.
 *
 * @param {Importer} importer
 * @param {object} store As for `applyItem`.
 */
export function planRows(rows, importer, store) {
  const rowsByKey = groupRowsByKey(rows, importer);
  const plans = rows.map((row) => planRow(row, importer, rowsByKey, store));
  const rejections = importer.findRejectedChanges?.(plans.flatMap(({ change }) => change ?? []));
  const problemsByChange = new Map(rejections?.map(({ change, problem }) => [change, problem]));
  return plans.map((plan) =>
    problemsByChange.has(plan.change)
      ? { row: plan.row, problems: [problemsByChange.get(plan.change)] }
      : plan,
  );
}
