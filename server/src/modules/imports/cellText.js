import { unescapeCellText } from '../../../../domain/importColumns.js';

/** Returns a cell as one line of plain text. A spreadsheet's date becomes `YYYY-MM-DD`. */
export function toCellText(cell) {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? String(cell);
  const lines = String(cell ?? '')
    .replace(/\u00a0/g, ' ')
    .split(/[\r\n\t]/);
  const text = lines
    .map((line) => line.trim())
    .filter(Boolean)
    .join(' ');
  // ="000417" is how some systems keep leading zeros in a CSV file.
  return unescapeCellText(text.replace(/^="([^"]*)"$/, '$1')).normalize('NFC');
}

/** Reduces a header or keyword to letters and digits: "E-Mail:" and "email" are the same. */
export const toKeyword = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

/** Site names are compared without case, accents or repeated spaces. */
export const toNameKey = (name) =>
  name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
