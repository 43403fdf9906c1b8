import { getCategoryKey, indexChecklists } from '../../../../domain/checklists.js';
import { getTagKey } from '../../../../domain/equipment.js';
import { assertNoProblems } from '../../../../domain/errors.js';
import { isStorableText } from '../../../../domain/parseFields.js';
import { checklistTemplates } from '../../db/schema/equipment.js';
import { selectEquipmentByTags } from '../equipment/equipmentQueries.js';
import { getSiteDayStart } from '../siteTime.js';
import { createChoiceParser, parseIntervalDays } from './cellParsers.js';
import { createDateParser } from './dateParser.js';
import { CellError } from './importErrors.js';
import { loadAllRecords } from './importQueries.js';
import { loadSiteDirectory } from './siteDirectory.js';

// A spreadsheet keeps 15 digits of a number, and saves a long one to CSV as 1.23457E+11.
const MAX_EXACT_NUMBER = 1e15;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;

const parseStatus = createChoiceParser(
  {
    in_service: ['active', 'available', 'in use', 'ok'],
    out_of_service: ['tagged out', 'in repair', 'under repair', 'broken'],
    retired: ['disposed', 'scrapped', 'sold'],
  },
  'unknown_status',
);

/** Refuses a tag that the spreadsheet stored as a number or date and so no longer has as typed. */
function parseTag(text, rawCell, { hasZeroPaddedNumbers }) {
  const isInexactNumber =
    typeof rawCell === 'number' && (hasZeroPaddedNumbers || rawCell >= MAX_EXACT_NUMBER);
  if (isInexactNumber || rawCell instanceof Date || SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    throw new CellError('tag_not_text');
  }
  return text;
}

const getColumnTexts = (table, field) => table.rows.flatMap(({ texts }) => texts[field] ?? []);

async function loadEquipmentByTag(transaction, table) {
  const { database, orgId, loadRecords, getRecord } = transaction;
  const tagKeys = getColumnTexts(table, 'tagCode').filter(isStorableText).map(getTagKey);
  const rows = await selectEquipmentByTags(database, orgId, tagKeys);
  await loadRecords(rows.map(({ id }) => id));
  return new Map(rows.map(({ id, tagKey }) => [tagKey, getRecord('equipment', id)]));
}

/** An item is identified by its tag. With only one site, the Site column can be left out. */
export async function createEquipmentImporter(transaction, table) {
  const { sites, getSiteId } = await loadSiteDirectory(transaction);
  const equipmentByTag = await loadEquipmentByTag(transaction, table);
  const checklists = indexChecklists(
    await loadAllRecords(transaction, 'checklistTemplate', checklistTemplates),
  );
  const activeSites = sites.filter((site) => !site.archived);
  const defaultSiteId = activeSites.length === 1 ? activeSites[0].id : undefined;

  /** An old spreadsheet never moves the date back past an inspection done in the app. */
  function getLastInspectedAt(date, siteId, previous) {
    if (!date || !siteId) return undefined;
    const dayStart = getSiteDayStart(transaction.getRecord('site', siteId), date);
    if (dayStart > transaction.now) {
      assertNoProblems([{ path: 'lastInspectedAt', code: 'future_date' }]);
    }
    return previous?.lastInspectedAt >= dayStart ? undefined : dayStart;
  }

  return {
    keyField: 'tagCode',
    toKey: getTagKey,
    parsers: {
      tagCode: (text, rawCell) => parseTag(text, rawCell, table),
      siteId: getSiteId,
      category: (text) => checklists.get(getCategoryKey(text))?.category ?? text,
      status: parseStatus,
      inspectionIntervalDays: parseIntervalDays,
      lastInspectedAt: createDateParser(getColumnTexts(table, 'lastInspectedAt')),
    },
    getTitle: (texts) => [texts.tagCode, texts.name].filter(Boolean).join(' · '),

    planWrite(values) {
      const previous = equipmentByTag.get(getTagKey(values.tagCode));
      const siteId = values.siteId ?? previous?.siteId ?? defaultSiteId;
      return {
        entity: 'equipment',
        previous,
        values: {
          ...values,
          siteId,
          tagCode: previous?.tagCode ?? values.tagCode,
          lastInspectedAt: getLastInspectedAt(values.lastInspectedAt, siteId, previous),
        },
      };
    },
  };
}
