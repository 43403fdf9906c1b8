import { stringify } from 'csv-stringify/sync';
import { escapeCellText } from '../../../../domain/importColumns.js';
import { formatSiteTime } from '../siteTime.js';

const CSV_OPTIONS = {
  record_delimiter: 'windows',
  // The library would leave a lone line feed unquoted, and spreadsheets also split at `;` and tab.
  quoted_match: /[\r\n;\t]/,
  cast: {
    string: escapeCellText,
    boolean: (value) => (value ? 'Yes' : 'No'),
    object: ({ dateText }) => dateText,
  },
};

/** Excel reads a CSV file as UTF-8 only if it starts with a byte-order mark. */
export const formatHeader = (headers) => stringify([headers], { ...CSV_OPTIONS, bom: true });

/** A string is escaped to stay text. A number, and a cell from the functions below, is not. */
export const formatRows = (rows) => stringify(rows, CSV_OPTIONS);

export const createDateCell = (date) => date && { dateText: date };

export const createTimeCell = (site, instant) =>
  createDateCell(instant && formatSiteTime(site, instant));

/** "Out of service" for `out_of_service`. */
export const formatKey = (key) => key[0].toUpperCase() + key.slice(1).replaceAll('_', ' ');

export const joinList = (texts) => texts.join('; ');
