const { PERSONAS } = require('../personas');
const { choose, chooseFile, openTab, waitForText } = require('../steps');
const { investigatedIncident, more, prediction } = require('./paths');

const SPREADSHEET = {
  name: 'equipment.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from('Tag,Name,Site\nLAD-040,Step ladder,North Yard\nLAD-041,Ladder,Old Quarry'),
};

const members = more(/^Members and invites/);
const oshaLog = more(/^OSHA log/);

// prettier-ignore
module.exports = [
  {
    title: 'analysis',
    persona: PERSONAS.supervisor,
    rows: [
      ['predictor-form', 'Predictor', /^Incident probability/],
      ['predictor-result', 'Predictor', prediction],
      ['predictor-method-sheet', 'Predictor', prediction, 'How this is calculated'],
      ['insights', 'Insights', more(/^Insights/), waitForText('Worth a look')],
    ],
  },
  {
    title: 'admin',
    persona: PERSONAS.admin,
    rows: [
      ['more', 'More', openTab('More')],
      ['profile', 'Profile', more(/Maria Santos/), waitForText('No passkeys yet')],
      ['organization', 'Organization', more(/^Organization settings/)],
      ['member-list', 'MemberList', members],
      ['member-detail', 'MemberDetail', members, /Dana Ruiz/],
      ['member-deactivation', 'MemberDeactivation', members, /Dana Ruiz/, 'Deactivate member'],
      ['invite-form-validation', 'InviteForm', members, 'Invite someone', 'Send invite'],
      ['invite-detail', 'InviteDetail', members, choose(/^Invited/), /Noor Aziz/],
      ['site-list', 'SiteList', more(/^Sites/)],
      ['site-form', 'SiteForm', more(/^Sites/), /^North Yard/],
      ['equipment', 'Equipment', openTab('Equipment')],
      ['equipment-detail-overdue', 'EquipmentDetail', openTab('Equipment'), /^Harness H-07/],
      ['equipment-form', 'EquipmentForm', openTab('Equipment'), 'Add equipment'],
      ['equipment-labels', 'EquipmentLabels', more(/^QR labels/)],
      ['checklist-template-list', 'ChecklistTemplateList', more(/^Inspection checklists/)],
      ['checklist-template-form', 'ChecklistTemplateForm', more(/^Inspection checklists/), /^Ladder/],
      ['import', 'Import', more(/^Import/)],
      ['import-preview', 'Import', more(/^Import/), choose('Equipment'), chooseFile('Choose a file', SPREADSHEET), waitForText(/Old Quarry/)],
      ['export', 'Export', more(/^Export records/)],
      ['osha-log', 'OshaLog', oshaLog],
      ['osha-settings', 'OshaSettings', oshaLog, 'OSHA settings'],
      ['osha-hours', 'SiteHours', oshaLog, /hours/i],
      ['osha-case-detail', 'InjuryCaseDetail', investigatedIncident, /^Jo Petrov.*(ecordable|estrict)/],
      ['osha-case-form', 'InjuryCaseForm', oshaLog, 'Add a case'],
      ['audit-log', 'AuditLog', more(/^Audit log/), waitForText(/Maria Santos/)],
    ],
  },
];
