const { PERSONAS } = require('../personas');
const { goOffline, waitForText } = require('../steps');
const { investigatedIncident, more } = require('./paths');

const oshaLog = more(/^OSHA log/);

// prettier-ignore
module.exports = [
  {
    title: 'recordkeeping: admin',
    persona: PERSONAS.admin,
    rows: [
      ['export', 'Export', more(/^Export records/)],
      ['osha-log', 'OshaLog', oshaLog],
      ['osha-settings', 'OshaSettings', oshaLog, 'OSHA settings'],
      ['osha-hours', 'SiteHours', oshaLog, /hours/i],
      ['osha-case-detail', 'InjuryCaseDetail', investigatedIncident, /^Jo Petrov.*(ecordable|estrict)/],
      ['osha-case-form', 'InjuryCaseForm', oshaLog, 'Add a case'],
      ['audit-log', 'AuditLog', more(/^Audit log/), waitForText(/Maria Santos/)],
    ],
  },
  {
    title: 'recordkeeping: new organization',
    persona: PERSONAS.newOrganization,
    rows: [
      ['osha-log-off', 'OshaLog', more(/^OSHA log/)],
      ['export-offline', 'Export', goOffline, more(/^Export records/)],
    ],
  },
];
