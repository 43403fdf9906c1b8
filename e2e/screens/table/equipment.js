const { addMember, createOrganization, createRecord } = require('../../support/api');
const { PERSONAS, createSharedPersona } = require('../personas');
const {
  check,
  choose,
  chooseFile,
  fill,
  goOffline,
  holdRequests,
  openTab,
  setPermission,
  waitForText,
  waitForToastToClose,
} = require('../steps');
const { more } = require('./paths');

const createCsvFile = (...lines) => ({
  name: 'company.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(lines.join('\n')),
});

const EQUIPMENT_FILE = createCsvFile(
  'Tag,Name,Site',
  'LAD-040,Step ladder,North Yard',
  'LAD-041,Ladder,Old Quarry',
);
const SITE_FILE = createCsvFile(
  'Site,Headcount,Manager',
  'Harbor Depot,22,Ana',
  'Mill Street,9,Jo',
);
const HEADERLESS_FILE = createCsvFile('Price,Color', '12,Red');

/** The admin of an organization whose equipment the rows may change. */
async function createFleetAdmin() {
  const { admin, site } = await createOrganization();
  const createItem = (values) =>
    createRecord(admin, 'equipment', { siteId: site.id, category: 'Hoist', ...values });
  await createRecord(admin, 'checklistTemplate', { category: 'Hoist', items: ['Chain', 'Brake'] });
  await createItem({ name: 'Chain hoist', tagCode: 'HST-001' });
  await createItem({ name: 'Lever hoist', tagCode: 'HST-002', status: 'retired' });
  const { id: equipmentId } = await createItem({ name: 'Electric hoist', tagCode: 'HST-003' });
  for (const brakeAnswer of [{ result: 'fail', note: 'Slips under load' }, { result: 'pass' }]) {
    const items = [
      { label: 'Chain', result: 'pass' },
      { label: 'Brake', ...brakeAnswer },
    ];
    await createRecord(admin, 'inspection', { equipmentId, items });
  }
  return admin;
}

async function createWorkerWithoutEquipment() {
  const { admin } = await createOrganization();
  return addMember(admin, { displayName: 'Lee Chen' });
}

const openItem = (name) => [openTab('Equipment'), new RegExp(`^${name}`)];
const openScanner = (permission) => [
  setPermission('camera', permission),
  openTab('Equipment'),
  'Scan tag',
];
const importFile = (kind, file) => [
  more(/^Import/),
  choose(kind),
  chooseFile('Choose a file', file),
];

const forklift = openItem('Forklift FL-02');
const hoist = openItem('Chain hoist');
const inspectHoist = [hoist, /^(Inspect|Continue inspection)$/];
const newItem = [openTab('Equipment'), 'Add equipment'];
const checklists = more(/^Inspection checklists/);
const findUnknownTag = [openScanner('granted'), fill('Or type the tag', 'X-99'), 'Find'];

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
      ['scan-tag', 'ScanTag', openScanner('granted')],
      ['scan-tag-unknown', 'ScanTag', findUnknownTag],
    ],
  },
  {
    title: 'equipment: admin',
    persona: PERSONAS.admin,
    rows: [
      ['equipment', 'Equipment', openTab('Equipment')],
      ['equipment-filters', 'Equipment', openTab('Equipment'), 'Filters'],
      ['equipment-detail-overdue', 'EquipmentDetail', openItem('Harness H-07')],
      ['equipment-form', 'EquipmentForm', newItem],
      ['equipment-category-sheet', 'EquipmentForm', newItem, /^Category: /],
      ['equipment-labels', 'EquipmentLabels', more(/^QR labels/), check(/^Air compressor/), check(/^Bench grinder/)],
      ['checklist-template-list', 'ChecklistTemplateList', checklists],
      ['checklist-template-form', 'ChecklistTemplateForm', checklists, /^Ladder/],
      ['import', 'Import', more(/^Import/)],
      ['import-preview', 'Import', importFile('Equipment', EQUIPMENT_FILE), waitForText(/Old Quarry/)],
    ],
  },
  {
    title: 'equipment: changes',
    persona: createSharedPersona(createFleetAdmin),
    rows: [
      ['scan-tag-denied', 'ScanTag', openScanner('denied'), waitForText('Allow camera')],
      ['scan-tag-blocked', 'ScanTag', openScanner('blocked'), waitForText('Open Settings')],
      ['scan-tag-unknown-admin', 'ScanTag', findUnknownTag],
      // The browser dismisses the stand-in's question, which leaves the photo without a code.
      ['scan-tag-no-code', 'ScanTag', openScanner('granted'), chooseFile('Choose photo', 'assets/icon.png'), waitForText('No code found in that photo')],
      ['equipment-form-scanner', 'EquipmentForm', setPermission('camera', 'granted'), newItem, 'Scan tag'],
      ['equipment-form-errors', 'EquipmentForm', newItem, fill('Name', 'Gantry hoist'), fill('Tag', 'hst-001'), 'Save equipment', waitForText(/already belongs/)],
      ['equipment-never-inspected', 'EquipmentDetail', hoist],
      ['equipment-retire-dialog', 'EquipmentDetail', hoist, 'Retire'],
      ['equipment-retired', 'EquipmentDetail', openItem('Lever hoist')],
      ['equipment-return-to-service', 'EquipmentDetail', openItem('Electric hoist'), waitForText('Return to service')],
      ['equipment-labels-no-matches', 'EquipmentLabels', more(/^QR labels/), fill('Search', 'crane')],
      ['checklist-template-new', 'ChecklistTemplateForm', checklists, 'New checklist', 'Save checklist', waitForText('Name the category')],
      ['checklist-template-remove-dialog', 'ChecklistTemplateForm', checklists, /^Hoist/, 'Remove custom checklist'],
      ['import-offline', 'Import', goOffline, more(/^Import/), choose('Members')],
      ['import-sending', 'Import', holdRequests(/\/imports/), importFile('Equipment', EQUIPMENT_FILE), waitForText(/^Sending the file/)],
      ['import-refused', 'Import', importFile('Sites', HEADERLESS_FILE), waitForText(/^No column is headed/)],
      ['import-result', 'Import', importFile('Sites', SITE_FILE), 'Import 2 rows', waitForText('2 rows imported')],
      ['inspection-form-errors', 'InspectionForm', inspectHoist, choose('Brake: Fail'), 'Submit inspection', waitForText('Say what is wrong')],
      ['inspection-form-camera-denied', 'InspectionForm', setPermission('camera', 'blocked'), inspectHoist, choose('Brake: Fail'), 'Take a photo of Brake', waitForText('Camera access is off')],
      ['equipment-failed-offline', 'EquipmentDetail', goOffline, inspectHoist, choose('Chain: Pass'), choose('Brake: Fail'), fill('Note on Brake', 'Slips under load'), 'Submit inspection', waitForText('Do not use'), waitForToastToClose],
    ],
  },
  {
    title: 'equipment: new organization',
    persona: PERSONAS.newOrganization,
    rows: [
      ['equipment-empty', 'Equipment', openTab('Equipment')],
      ['equipment-labels-empty', 'EquipmentLabels', more(/^QR labels/)],
    ],
  },
  {
    title: 'equipment: worker without equipment',
    persona: createSharedPersona(createWorkerWithoutEquipment),
    rows: [
      ['equipment-empty-worker', 'Equipment', openTab('Equipment')],
    ],
  },
  {
    title: 'equipment: long names',
    persona: PERSONAS.longNames,
    rows: [
      ['long-equipment', 'Equipment', openTab('Equipment')],
      ['long-equipment-detail', 'EquipmentDetail', openItem('Rough terrain')],
      ['long-inspection-form', 'InspectionForm', openItem('Rough terrain'), 'Inspect'],
    ],
  },
];
