/** The `(row, context) => cell` functions that layouts share. See recordLayouts.js. */
import { createDateCell, createTimeCell, formatKey } from './csvCells.js';

export const readValue = (field) => (row) => row[field];

export const readKey = (field) => (row) => formatKey(row[field]);

export const readDate = (field) => (row) => createDateCell(row[field]);

export const readTime =
  (field) =>
  (row, { site }) =>
    createTimeCell(site, row[field]);

export const readMember =
  (field) =>
  (row, { getMemberName }) =>
    getMemberName(row[field]);

export const readLinked =
  (idField, field) =>
  (row, { getRecord }) =>
    getRecord(row[idField])?.[field];

export const readSiteName = (_row, { site }) => site.name;
