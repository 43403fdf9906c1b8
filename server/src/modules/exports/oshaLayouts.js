/** Layouts, as in recordLayouts.js, of the records that only admins see. */
import { createLogLine } from '../../../../domain/osha/log.js';
import { getSiteDate } from '../siteTime.js';
import { readDate, readKey, readSiteName, readValue } from './cellReaders.js';

export const OSHA_LAYOUTS = {
  // The columns of form 300, so a privacy case has no name and no treatment or diagnosis is listed.
  injuryCase: {
    getRows: (injuryCase, { site, now }) => [createLogLine(injuryCase, getSiteDate(site, now))],
    columns: {
      Date: readDate('injuryDate'),
      Site: readSiteName,
      'Case number': readValue('caseNumber'),
      Name: readValue('employeeName'),
      'Job title': readValue('jobTitle'),
      Where: readValue('location'),
      Description: readValue('description'),
      Class: readKey('classification'),
      Type: readKey('caseType'),
      'Days away': readValue('daysAway'),
      'Days restricted': readValue('daysRestricted'),
    },
  },
  siteHours: {
    columns: {
      Month: readDate('month'),
      Site: readSiteName,
      'Hours worked': readValue('hours'),
      'Average employees': readValue('averageEmployees'),
    },
  },
};
