import { renderApp } from '../../support/renderApp';
import { press } from '../../support/userActions';
import { getStoredValues, restoreStorage, restoreTeam } from './support';

const SAVE_BUTTON = /^(Save|Submit|Send) /;

// Each row has the form, the record's entity, and a value that was typed into the draft.
const FORM_DRAFTS = [
  ['ChecklistForm', 'checklist', { note: 'Added two bandages' }],
  ['EquipmentForm', 'equipment', { name: 'Step ladder' }],
  ['HazardForm', 'hazard', { title: 'Frayed cable' }],
  ['HazardForm', 'hazard', { title: 'Loose handrail, east stairs' }],
  ['IncidentFindings', 'incident', { causeSummary: 'The load was not strapped' }],
  ['IncidentForm', 'incident', { description: 'A sling snapped' }],
  ['InjuryCaseForm', 'injuryCase', { employeeName: 'Tom Lindqvist' }],
  ['InspectionForm', 'inspection', { note: 'Brakes were bled' }],
  ['InviteForm', 'invite', { email: 'jo@example.com' }],
  ['JhaForm', 'jha', { jobTitle: 'Saw cutting' }],
  ['ObservationForm', 'observation', { note: 'Hose across the walkway' }],
  ['SiteForm', 'site', { name: 'South Yard' }],
  ['TaskForm', 'safetyTask', { title: 'Walk the yard' }],
  ['TaskForm', 'safetyTask', { title: 'First aid kits and eyewash' }],
];

const SHEET_DRAFTS = [
  ['Add action', 'HazardDetail', 'controlAction', { text: 'Order a new rail' }],
  ['Add note', 'IncidentDetail', 'investigationNote', { text: 'Checked the forks' }],
];

let app;

beforeEach(async () => {
  app = await renderApp({ team: restoreTeam(), member: null, services: await restoreStorage() });
});

function findDraftId(typedValues) {
  const [[name, text]] = Object.entries(typedValues);
  return getStoredValues('draft/').find(({ values }) => values[name] === text).id;
}

async function saveForm() {
  await press(SAVE_BUTTON);
  await app.waitUntilIdle();
}

test.each(FORM_DRAFTS)('%s saves the 1.0.0 draft of the %s %j', async (route, entity, values) => {
  await app.navigate(route, { id: findDraftId(values) });

  await saveForm();

  expect(app.team.getRecords(entity)).toContainEqual(expect.objectContaining(values));
});

test.each(SHEET_DRAFTS)('"%s" saves its 1.0.0 draft', async (button, route, entity, values) => {
  await app.navigate(route, { id: findDraftId(values) });
  await press(button);

  await saveForm();

  expect(app.team.getRecords(entity)).toContainEqual(expect.objectContaining(values));
});

test('ChecklistTemplateForm saves its 1.0.0 draft', async () => {
  await app.navigate('ChecklistTemplateForm', { category: 'Forklift' });

  await saveForm();

  expect(app.team.getRecords('checklistTemplate')).toMatchObject([{ items: ['Brakes and horn'] }]);
});
