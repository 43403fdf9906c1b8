const moment = require('moment-timezone');
const {
  TIME_ZONE,
  addMember,
  createOrganization,
  createRecord,
  deleteRecord,
  updateRecord,
} = require('../../support/api');
const { PERSONAS, createSharedPersona } = require('../personas');
const { choose, failRequests, fill, goOffline, holdRequests, waitForText } = require('../steps');
const { investigatedIncident, more } = require('./paths');

/** The admin of an organization that owes OSHA a call, with entries of several kinds in its audit log. */
async function createRecordkeeper() {
  const { admin, organization, site } = await createOrganization();
  const now = new Date().toISOString();
  const getDate = (dayOffset) => moment.tz(TIME_ZONE).add(dayOffset, 'days').format('YYYY-MM-DD');
  await updateRecord(admin, 'organization', organization, {
    isOshaEnabled: true,
    address: '1400 Foundry Road, Joliet, IL 60431',
    industryDescription: 'Commercial building construction',
    naicsCode: '236220',
  });
  await createRecord(admin, 'incident', {
    siteId: site.id,
    type: 'injury',
    occurredAt: now,
    peopleInvolved: ['Lee Chen'],
    description: 'Fingertip caught between the table saw’s blade and fence',
    severeOutcomes: ['amputation'],
  });
  const injuryCase = await createRecord(admin, 'injuryCase', {
    siteId: site.id,
    employeeName: 'Rosa Peñaloza',
    jobTitle: 'Laborer',
    injuryDate: getDate(0),
    location: 'Waste area',
    description: 'Needlestick to the left palm from a discarded syringe',
    isEmployee: true,
    isWorkRelated: true,
    isNewCase: true,
    findings: ['contaminated_sharps'],
  });
  await updateRecord(admin, 'injuryCase', injuryCase, {
    treatments: ['wound_cleaning', 'prescription_medicine'],
    absences: [{ kind: 'away', startDate: getDate(1), returnDate: null }],
  });
  const member = await addMember(admin, { displayName: 'Sam Okafor' });
  await updateRecord(admin, 'member', member, { role: 'supervisor' });
  const hazard = { siteId: site.id, title: 'Open floor hole', likelihood: 4, severity: 4 };
  await deleteRecord(
    admin,
    'hazard',
    await createRecord(admin, 'hazard', hazard),
    'Reported twice',
  );
  return admin;
}

async function answerYes(phone) {
  await phone.getByRole('radio', 'Yes').first().waitFor();
  for (const answer of await phone.getByRole('radio', 'Yes').all()) await answer.click();
}

const scrollTo = (text) => (phone) => phone.getByText(text).scrollIntoViewIfNeeded();

const oshaLog = more(/^OSHA log/);
const auditLog = more(/^Audit log/);
const exportForm = more(/^Export records/);
const hours = [oshaLog, /hours worked/];
const injury = [oshaLog, /^1 injury to classify/];

// prettier-ignore
module.exports = [
  {
    title: 'recordkeeping: admin',
    persona: PERSONAS.admin,
    rows: [
      ['export', 'Export', exportForm],
      ['export-records-sheet', 'Export', exportForm, /^Records: /],
      ['export-dates', 'Export', exportForm, choose('Choose dates')],
      ['osha-log', 'OshaLog', oshaLog],
      ['osha-settings', 'OshaSettings', oshaLog, 'OSHA settings'],
      ['osha-hours', 'SiteHours', hours],
      ['osha-hours-sheet', 'SiteHours', hours, /^January/],
      ['osha-case-detail', 'InjuryCaseDetail', investigatedIncident, /^Jo Petrov.*(ecordable|estrict)/],
      ['osha-case-form', 'InjuryCaseForm', oshaLog, 'Add a case'],
      ['osha-case-care-sheet', 'InjuryCaseForm', oshaLog, 'Add a case', /^Care given or advised: /],
    ],
  },
  {
    title: 'recordkeeping: deadlines',
    persona: createSharedPersona(createRecordkeeper),
    rows: [
      ['osha-log-deadlines', 'OshaLog', oshaLog],
      ['osha-incident-deadlines', 'IncidentDetail', injury],
      ['osha-case-privacy', 'InjuryCaseDetail', oshaLog, /^Rosa Peñaloza/],
      ['osha-case-form-errors', 'InjuryCaseForm', injury, 'Add a case', 'Save case', waitForText('Choose Yes or No')],
      ['osha-case-form-severe', 'InjuryCaseForm', injury, 'Add a case', answerYes, 'Add days away', scrollTo('Recordable in column H of the log.')],
      ['audit-log', 'AuditLog', auditLog, waitForText(/^Role changed/)],
      ['audit-entry-deletion', 'AuditLog', auditLog, /^Hazard deleted/],
      ['audit-entry-case', 'AuditLog', auditLog, /^Case changed/],
      ['audit-log-loading', 'AuditLog', holdRequests(/\/audit-entries/), auditLog],
      ['audit-log-error', 'AuditLog', failRequests(/\/audit-entries/), auditLog, waitForText('Couldn’t load the audit log')],
      // Last, because its sheet asks before it closes.
      ['osha-hours-error', 'SiteHours', hours, /^January/, fill('Hours worked', '90,000'), fill('Average employees', '4'), 'Save hours', waitForText(/^Too many hours/)],
    ],
  },
  {
    title: 'recordkeeping: new organization',
    persona: PERSONAS.newOrganization,
    rows: [
      ['osha-log-off', 'OshaLog', oshaLog],
      ['osha-settings-errors', 'OshaSettings', oshaLog, 'Set up OSHA records', 'Save settings', waitForText(/^Enter the NAICS code/)],
      ['audit-log-empty', 'AuditLog', auditLog, waitForText('Nothing recorded yet')],
      ['export-offline', 'Export', goOffline, exportForm],
    ],
  },
];
