/**
 * The columns of each importable entity, in template order. An export writes `header`. An import
 * also accepts `aliases`, and prefers the earlier name if a file has several. Case, accents,
 * spaces and punctuation in a header do not matter.
 */
export const IMPORT_COLUMNS = {
  member: [
    {
      field: 'email',
      header: 'E-mail',
      aliases: ['work e-mail', 'e-mail address', 'work e-mail address', 'company e-mail', 'mail'],
      isRequired: true,
    },
    {
      field: 'displayName',
      header: 'Name',
      aliases: ['full name', 'display name', 'employee name', 'member name', 'employee', 'member'],
    },
    { field: 'role', header: 'Role', aliases: ['access level', 'access', 'user role'] },
    {
      field: 'siteIds',
      header: 'Sites',
      aliases: ['site', 'site name', 'site names', 'job site', 'work site', 'location', 'project'],
    },
    { field: 'firstName', header: 'First name', aliases: ['given name'], isImportOnly: true },
    {
      field: 'lastName',
      header: 'Last name',
      aliases: ['surname', 'family name'],
      isImportOnly: true,
    },
  ],

  site: [
    {
      field: 'name',
      header: 'Site',
      aliases: ['site name', 'name', 'job site', 'work site', 'project', 'location'],
      isRequired: true,
    },
    { field: 'timeZone', header: 'Time zone', aliases: ['tz'] },
    { field: 'headcount', header: 'Headcount', aliases: ['workers', 'employees', 'people'] },
    { field: 'lat', header: 'Latitude', aliases: ['lat'] },
    { field: 'lng', header: 'Longitude', aliases: ['lng', 'lon', 'long'] },
  ],

  equipment: [
    {
      field: 'tagCode',
      header: 'Tag',
      aliases: [
        'tag code',
        'asset tag',
        'tag number',
        'tag no',
        'tag id',
        'barcode',
        'qr code',
        'asset id',
        'asset number',
        'asset no',
        'equipment id',
        'unit number',
      ],
      isRequired: true,
    },
    {
      field: 'name',
      header: 'Name',
      aliases: ['equipment name', 'asset name', 'item name', 'equipment', 'item', 'description'],
    },
    { field: 'siteId', header: 'Site', aliases: ['site name', 'job site', 'work site', 'project'] },
    { field: 'category', header: 'Category', aliases: ['type', 'equipment type', 'asset type'] },
    { field: 'location', header: 'Location', aliases: ['area', 'storage location'] },
    { field: 'status', header: 'Status', aliases: ['service status'] },
    {
      field: 'inspectionIntervalDays',
      header: 'Inspection interval (days)',
      aliases: [
        'inspection interval',
        'interval (days)',
        'interval',
        'inspection frequency',
        'frequency',
      ],
    },
    {
      field: 'lastInspectedAt',
      header: 'Last inspected',
      aliases: ['last inspected at', 'last inspection', 'last inspection date', 'inspected on'],
    },
  ],
};

export const IMPORT_ENTITIES = Object.keys(IMPORT_COLUMNS);

/** The Sites cell of a member who belongs to every site. */
export const ALL_SITES_CELL = 'All sites';
export const SITE_NAME_SEPARATOR = '; ';

/** Returns the columns that a template and an export of `entity` have. */
export const getTemplateColumns = (entity) =>
  IMPORT_COLUMNS[entity].filter((column) => !column.isImportOnly);

// What a spreadsheet does not keep as typed: a formula, a number such as 000417 or 1E5, a date such
// as 3-4 or MAR-01, a time such as 1 PM, and TRUE. A whole number of up to 11 digits is safe.
const CONVERTED_TEXT_PATTERNS = [
  /^[=+\-@\t\r]/,
  /^(?![1-9]\d{0,10}$)[$(.]?\d[\d .,:/%()e+-]*$/i,
  /^(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*[ /-]?\d{1,4}$/i,
  /^(\d[\d:]* ?[ap]m|true|false)$/i,
];

function needsApostrophe(text) {
  const bareText = text.replace(/^'+/, '');
  return CONVERTED_TEXT_PATTERNS.some((pattern) => pattern.test(bareText));
}

/** Prefixes an apostrophe to text that a spreadsheet would run or convert. */
export const escapeCellText = (text) => (needsApostrophe(text) ? `'${text}` : text);

/** The inverse of `escapeCellText`. */
export const unescapeCellText = (text) =>
  text.startsWith("'") && needsApostrophe(text) ? text.slice(1) : text;
