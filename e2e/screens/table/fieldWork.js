const { PERSONAS } = require('../personas');
const { check, choose, fill, goOffline, openTab, waitForText } = require('../steps');
const paths = require('./paths');

const { assessedJha, blankJha, incident, investigatedIncident, jhaWithHazard } = paths;
const { report, search, templateJha } = paths;
const submittedJha = [report(/^JHAs/), choose(/^To review/), /Crew of/];
const forklift = [openTab('Equipment'), /^Forklift FL-02/];

// prettier-ignore
module.exports = [
  {
    title: 'supervisor',
    persona: PERSONAS.supervisor,
    rows: [
      ['home', 'Home'],
      ['home-score-sheet', 'Home', /^Why \d+/],
      ['home-site-sheet', 'Home', /^Switch site/],
      ['tasks', 'Tasks', openTab('Tasks')],
      ['task-form', 'TaskForm', openTab('Tasks'), 'Add task'],
      ['task-form-validation', 'TaskForm', openTab('Tasks'), 'Add task', 'Save task'],
      ['report', 'Report', openTab('Report')],
      ['jha-list', 'JhaList', report(/^JHAs/)],
      ['jha-detail', 'JhaDetail', submittedJha],
      ['jha-review-sheet', 'JhaDetail', submittedJha, 'Review'],
      ['inbox', 'Inbox', /^Notifications/],
      ['sync', 'Sync', /^Sync status/],
      ['hazard-list', 'HazardList', report(/^Hazards/)],
      ['hazard-list-filter-sheet', 'HazardList', report(/^Hazards/), /^Filters/],
      ['hazard-list-no-match', 'HazardList', report(/^Hazards/), fill('Search', 'asbestos')],
      ['hazard-detail', 'HazardDetail', /^Critical: /],
      ['hazard-action-sheet', 'HazardDetail', /^Critical: /, 'Add action'],
      ['hazard-form', 'HazardForm', /^Critical: /, 'Edit hazard'],
      ['hazard-form-owner-sheet', 'HazardForm', report(/^Hazard\./), /^Owner: /],
      ['hazard-form-validation', 'HazardForm', report(/^Hazard\./), 'Save hazard'],
      ['observation-list', 'ObservationList', report(/^Observations/)],
      ['observation-detail', 'ObservationDetail', report(/^Observations/), search('Offcuts and')],
      ['observation-form', 'ObservationForm', report(/^Observation\./)],
      ['incident-list', 'IncidentList', report(/^Incidents/)],
      ['incident-detail', 'IncidentDetail', incident],
      ['incident-photo', 'IncidentDetail', incident, 'View photo 1'],
      ['incident-investigated', 'IncidentDetail', investigatedIncident],
      ['incident-findings', 'IncidentFindings', investigatedIncident, /findings$/],
      ['incident-form-validation', 'IncidentForm', report(/^Incident\./), 'Submit report'],
      ['incident-form-severe', 'IncidentForm', report(/^Incident\./), choose('Injury'), check(/hospital/)],
    ],
  },
  {
    title: 'writing a JHA',
    persona: PERSONAS.jhaAuthor,
    rows: [
      ['jha-start', 'JhaStart', report(/^New JHA/)],
      ['jha-template-sheet', 'JhaStart', templateJha.slice(0, -1)],
      ['jha-job', 'JhaForm', blankJha],
      ['jha-steps', 'JhaForm', templateJha, 'Next: steps'],
      ['jha-steps-offline', 'JhaForm', jhaWithHazard, goOffline, waitForText('Needs connection')],
      ['jha-hazard-sheet', 'JhaForm', assessedJha, /^Edit/],
      ['jha-suggestions', 'JhaForm', assessedJha],
      ['jha-rating-reasons', 'JhaForm', assessedJha, /^Why this rating/],
      ['jha-crew-sheet', 'JhaForm', templateJha, 'Next: steps', 'Next: crew', 'Add crew'],
      ['jha-crew', 'JhaForm', paths.signingJha],
    ],
  },
  {
    title: 'worker',
    persona: PERSONAS.worker,
    rows: [
      ['worker-home', 'Home'],
      ['worker-tasks', 'Tasks', openTab('Tasks')],
      ['worker-more', 'More', openTab('More')],
      ['equipment-detail', 'EquipmentDetail', forklift],
      ['inspection-list', 'InspectionList', forklift, 'See all'],
      ['inspection-detail', 'InspectionDetail', forklift, /^Failed (periodic|pre-use)/],
      ['inspection-form', 'InspectionForm', forklift, 'Inspect', choose(/: Pass$/), choose(/brake.*: Fail$/i)],
      ['scan-tag', 'ScanTag', openTab('Equipment'), 'Scan tag'],
      ['scan-tag-unknown', 'ScanTag', openTab('Equipment'), 'Scan tag', fill('Or type the tag', 'X-99'), 'Find'],
      ['sign-out-dialog', 'More', paths.more('Sign out')],
    ],
  },
  {
    title: 'tasks',
    persona: PERSONAS.assignee,
    rows: [
      ['task-detail', 'TaskDetail', /^Notifications/, /Task assigned to you/],
      ['checklist-form', 'ChecklistForm', /^Notifications/, /Task assigned to you/, 'Start checklist', check(/^Office/)],
      ['control-action', 'ControlActionDetail', /^Notifications/, /Action assigned to you/],
      ['record-missing', 'NotificationTarget', /^Notifications/, /Hazard assigned to you/],
    ],
  },
];
