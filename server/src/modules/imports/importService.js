import { IMPORT_COLUMNS } from '../../../../domain/importColumns.js';
import { LIMITS } from '../../../../domain/limits.js';
import { truncateText } from '../../../../domain/truncateText.js';
import { runWriteTransaction } from '../sync/WriteTransaction.js';
import { createEquipmentImporter } from './equipmentImporter.js';
import { findTable } from './findTable.js';
import { createMemberImporter } from './memberImporter.js';
import { planRows } from './planRows.js';
import { readCsv } from './readCsv.js';
import { isZipArchive, readXlsx } from './readXlsx.js';
import { createSiteImporter } from './siteImporter.js';

const IMPORTER_FACTORIES = {
  member: createMemberImporter,
  site: createSiteImporter,
  equipment: createEquipmentImporter,
};

const shortenText = (text = '') => truncateText(text, LIMITS.nameLength);

function getAction(change) {
  if (!change) return 'unchanged';
  return change.previous ? 'update' : 'create';
}

function describeProblem({ path, value, ...problem }, row, entity, table) {
  const templateHeader = IMPORT_COLUMNS[entity].find(({ field }) => field === path)?.header;
  return {
    ...problem,
    column: table.headersByField[path] ?? templateHeader ?? '',
    value: shortenText(value ?? row.texts[path]),
  };
}

function describePlans(plans, importer, entity, table) {
  const rows = [];
  const errors = [];
  for (const { row, problems: rowProblems, change } of plans) {
    const summary = { row: row.rowNumber, title: shortenText(importer.getTitle(row.texts)) };
    if (rowProblems.length === 0) {
      rows.push({ ...summary, action: getAction(change) });
      continue;
    }
    const problems = rowProblems.map((problem) => describeProblem(problem, row, entity, table));
    const reasons = problems.map(({ column, value, code }) => `${column} "${value}": ${code}`);
    errors.push({ ...summary, problems, message: `Row ${row.rowNumber}: ${reasons.join(', ')}` });
  }
  return { rows, errors, ignoredColumns: table.ignoredColumns, ignoredSheets: table.ignoredSheets };
}

/**
 * Imports a CSV or XLSX file in one transaction. Every row of the file is returned once: in `rows`
 * if it is accepted, in `errors` if it is refused. With `isDryRun`, nothing is written.
 */
export async function importFile(services, member, { entity, bytes, isDryRun }) {
  const sheets = isZipArchive(bytes) ? await readXlsx(bytes) : readCsv(bytes);
  const table = findTable(sheets, IMPORT_COLUMNS[entity]);

  return runWriteTransaction(services, member.orgId, async (transaction) => {
    const { now, getRecord, isDeleted } = transaction;
    await transaction.loadRecords([member.id]);
    const importer = await IMPORTER_FACTORIES[entity](transaction, table);
    const store = { member: getRecord('member', member.id), now, getRecord, isDeleted };
    const plans = planRows(table.rows, importer, store);
    for (const { change } of plans) {
      if (change && !isDryRun) transaction.stageChange(change);
    }
    return describePlans(plans, importer, entity, table);
  });
}
