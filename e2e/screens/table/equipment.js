const { PERSONAS } = require('../personas');
const { choose, chooseFile, fill, openTab, waitForText } = require('../steps');
const { more } = require('./paths');

const forklift = [openTab('Equipment'), /^Forklift FL-02/];
const SPREADSHEET = {
  name: 'equipment.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from('Tag,Name,Site\nLAD-040,Step ladder,North Yard\nLAD-041,Ladder,Old Quarry'),
};

// prettier-ignore
module.exports = [
  {
    title: 'equipment: worker',
    persona: PERSONAS.worker,
    rows: [
      ['equipment-detail', 'EquipmentDetail', forklift],
      ['inspection-list', 'InspectionList', forklift, 'See all'],
      ['inspection-detail', 'InspectionDetail', forklift, /^Failed (periodic|pre-use)/],
      ['inspection-form', 'InspectionForm', forklift, 'Inspect', choose(/: Pass$/), choose(/brake.*: Fail$/i)],
      ['scan-tag', 'ScanTag', openTab('Equipment'), 'Scan tag'],
      ['scan-tag-unknown', 'ScanTag', openTab('Equipment'), 'Scan tag', fill('Or type the tag', 'X-99'), 'Find'],
    ],
  },
  {
    title: 'equipment: admin',
    persona: PERSONAS.admin,
    rows: [
      ['equipment', 'Equipment', openTab('Equipment')],
      ['equipment-detail-overdue', 'EquipmentDetail', openTab('Equipment'), /^Harness H-07/],
      ['equipment-form', 'EquipmentForm', openTab('Equipment'), 'Add equipment'],
      ['equipment-labels', 'EquipmentLabels', more(/^QR labels/)],
      ['checklist-template-list', 'ChecklistTemplateList', more(/^Inspection checklists/)],
      ['checklist-template-form', 'ChecklistTemplateForm', more(/^Inspection checklists/), /^Ladder/],
      ['import', 'Import', more(/^Import/)],
      ['import-preview', 'Import', more(/^Import/), choose('Equipment'), chooseFile('Choose a file', SPREADSHEET), waitForText(/Old Quarry/)],
    ],
  },
  {
    title: 'equipment: new organization',
    persona: PERSONAS.newOrganization,
    rows: [
      ['equipment-empty', 'Equipment', openTab('Equipment')],
    ],
  },
  {
    title: 'equipment: long names',
    persona: PERSONAS.longNames,
    rows: [
      ['long-equipment', 'Equipment', openTab('Equipment')],
      ['long-inspection-form', 'InspectionForm', openTab('Equipment'), /^Rough terrain/, 'Inspect'],
    ],
  },
];
