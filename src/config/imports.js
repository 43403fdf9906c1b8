import { LIMITS } from '../../domain/limits';

export const MAX_IMPORT_MEGABYTES = LIMITS.importBytes / 1024 / 1024;

/** In the order to import them: members and equipment name their sites. */
export const IMPORT_KINDS = {
  site: {
    label: 'Sites',
    summary: 'Import sites first, because people and equipment refer to them by name.',
    columnHints: {
      name: 'A name in use updates that site',
      timeZone: 'Such as America/Chicago. If blank, the same as your first site',
      headcount: 'How many people work there',
      lat: 'Such as 41.88',
      lng: 'Such as -87.62',
    },
  },
  member: {
    label: 'Members',
    summary: 'New people get an invite by e-mail. Existing members are updated.',
    columnHints: {
      email: 'The address they sign in with',
      displayName: 'Or two columns, First name and Last name',
      role: 'Worker, Supervisor or Admin. If blank, Worker',
      siteIds: 'Separated by semicolons. If blank, all sites',
    },
  },
  equipment: {
    label: 'Equipment',
    summary: 'Items are matched by tag, so importing again updates them and adds no duplicates.',
    columnHints: {
      tagCode: 'Format this column as text to keep leading zeros',
      name: 'Needed for a new item',
      siteId: 'Needed for a new item, if you have several sites',
      category: 'Such as Forklift or Ladder. Decides the checklist',
      location: 'Where it is kept on site',
      status: 'In service, Out of service or Retired',
      inspectionIntervalDays: 'Such as 90 or Monthly. If blank, 30',
      lastInspectedAt: 'Such as 2027-03-15',
    },
  },
};

/** What happens to a row. `doneLabel` replaces `label` once the import has run. */
export const ROW_OUTCOMES = {
  refused: { label: 'Problems', doneLabel: 'Skipped', tone: 'danger' },
  create: { label: 'New', doneLabel: 'Added', tone: 'success' },
  update: { label: 'Changed', doneLabel: 'Updated', tone: 'info' },
  unchanged: { label: 'Same', doneLabel: 'Same', tone: 'neutral' },
};

/** The user's words for the problems of an imported file and of its rows. */
export const IMPORT_PROBLEM_MESSAGES = {
  file_too_large: `This file is over ${MAX_IMPORT_MEGABYTES} MB. Split it and import each part.`,
  missing_column: ({ column }) =>
    `No column is headed “${column}”. Add it, or start from the template.`,
  no_rows: 'This file has a header but no rows below it.',
  repeated_column: ({ column }) => `Two columns are headed “${column}”. Rename or remove one.`,
  too_many_rows: ({ limit }) =>
    `This file has more than ${limit} rows. Split it and import each part.`,
  unbalanced_quote: ({ row }) =>
    `A quotation mark in row ${row} is out of place. Fix it, or save the file as .xlsx.`,
  unreadable_workbook: 'This workbook can’t be opened. Save it again as .xlsx or “CSV UTF-8”.',
  unsupported_encoding:
    'This file’s format or text encoding can’t be read safely. Save it as “CSV UTF-8” or .xlsx, without a password.',
  workbook_too_large: 'This workbook is too large. Copy the rows you need into a new one.',

  ambiguous_date: 'Could be day first or month first. Write it as 2027-03-15',
  ambiguous_site: 'Two sites have this name. Rename one of them first',
  deactivated_member: 'This person was deactivated. Reactivate them in Members, or remove the row',
  extra_cells: 'This row has more cells than the header. Look for a stray comma',
  future_date: 'This date is in the future',
  not_a_coordinate: 'Write it in degrees, such as -87.62',
  not_a_date: 'Write the date as 2027-03-15',
  not_a_time_zone: 'Use a name such as America/Chicago',
  not_a_whole_number: 'Enter a whole number',
  repeated_key: ({ otherRow }) => `Also in row ${otherRow}. Keep one of the rows`,
  summary_row: 'This looks like a total or a divider, so it is left out',
  tag_not_text: 'The spreadsheet changed this tag. Format the column as text and enter it again',
  unknown_role: 'Use Worker, Supervisor or Admin',
  unknown_site: 'No site has this name. Check the spelling, or add the site first',
  unknown_status: 'Use In service, Out of service or Retired',
};
