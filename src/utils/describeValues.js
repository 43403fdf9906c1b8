/** Turns a record's values into text for the user, from the entity's field declarations. */
import { ENTITIES } from '../../domain/entities';
import { getRecordTitle } from '../config/entities';
import { WEEKDAY_NAMES } from '../config/tasks';
import { formatDate, formatDateTime } from './siteTime';

const EMPTY_TEXT = 'None';
const FIELD_LABELS = {
  absences: 'Time away or restricted',
  aiAssessedAt: 'AI assessment',
  caseType: 'Type',
  displayName: 'Name',
  email: 'E-mail',
  employeeName: 'Name',
  incidentAt: 'Time of the incident',
  inspectionIntervalDays: 'Days between inspections',
  isEmployee: 'Works for you',
  isNewCase: 'New case',
  isOshaEnabled: 'Keep OSHA records',
  isWorkRelated: 'Work-related',
  jhaId: 'JHA',
  lastInspectedAt: 'Last inspected',
  lat: 'Latitude',
  lng: 'Longitude',
  naicsCode: 'NAICS code',
  photoKeys: 'Photos',
  severeEvents: 'Severe outcomes',
  tagCode: 'Tag',
  treatments: 'Care given or advised',
};
// Enumeration values that `formatIdentifier` would misspell or leave unclear.
const VALUE_LABELS = {
  at_risk: 'At-risk',
  away: 'Days away',
  jha: 'JHA',
  na: 'N/A',
  ppe: 'PPE',
  pre_use: 'Pre-use',
  restricted: 'Restricted work',
};
// Bookkeeping that the user did not enter.
const HIDDEN_FIELDS = ['id', 'order', 'aiSuggested', 'memberId', 'signedInMemberId', 'taskLink'];

const isBareId = (field) => field.format === 'uuid' && !field['x-entity'];

const isEmptyValue = (value) => value === null || value === undefined || value.length === 0;

/** "controlPlan" becomes "Control plan", "near_miss" "Near miss" and "siteIds" "Sites". */
function formatIdentifier(identifier) {
  const words = identifier
    .replace(/Id(s?)$/, '$1')
    .replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)
    .replace(/_/g, ' ');
  return words[0].toUpperCase() + words.slice(1);
}

const getLabel = (name) => FIELD_LABELS[name] ?? formatIdentifier(name);

function formatObject({ properties }, value, context) {
  return Object.entries(properties)
    .filter(([name]) => !HIDDEN_FIELDS.includes(name) && !isEmptyValue(value[name]))
    .map(([name, field]) => {
      const text = formatValue(field, value[name], context);
      return field.items?.type === 'object' ? text : `${getLabel(name)}: ${text}`;
    })
    .join('\n');
}

function formatList({ items }, values, context) {
  if (isBareId(items)) return String(values.length);
  const separator = items.type === 'object' ? '\n\n' : '; ';
  return values.map((value) => formatValue(items, value, context)).join(separator);
}

function formatValue(field, value, context) {
  if (isEmptyValue(value)) return EMPTY_TEXT;
  const entity = field['x-entity'];
  if (entity) return getRecordTitle(entity, context.getRecord(entity, value));
  if (field.type === 'array') return formatList(field, value, context);
  if (field.type === 'object') return formatObject(field, value, context);
  if (field.type === 'boolean') return value ? 'Yes' : 'No';
  if (field.format === 'date') return formatDate(value);
  if (field.format === 'date-time') return formatDateTime(value, context.timeZone);
  return field.enum ? (VALUE_LABELS[value] ?? formatIdentifier(value)) : String(value);
}

function describeField(name, field, value, context) {
  if (name === 'siteIds' && value === null) return { text: 'All sites', isEmpty: false };
  const isEmpty = isEmptyValue(value);
  if (name === 'weekday' && !isEmpty) return { text: WEEKDAY_NAMES[value - 1], isEmpty };
  return { text: formatValue(field, value, context), isEmpty };
}

/**
 * Returns `{ name, label, text, isEmpty }` for each writable field of `entity` that is in `values`.
 *
 * @param {object} context `{ timeZone, getRecord(entity, id) }`
 */
export const describeValues = (entity, values, context) =>
  Object.entries(ENTITIES[entity].fields)
    .filter(([name, field]) => name in values && !HIDDEN_FIELDS.includes(name) && !isBareId(field))
    .map(([name, field]) => ({
      name,
      label: getLabel(name),
      ...describeField(name, field, values[name], context),
    }));
