const { PERSONAS } = require('../personas');
const { check, choose, fill, openTab } = require('../steps');
const { incident, investigatedIncident, offlineIncident, report, search } = require('./paths');

// prettier-ignore
module.exports = [
  {
    title: 'reports: supervisor',
    persona: PERSONAS.supervisor,
    rows: [
      ['report', 'Report', openTab('Report')],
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
    title: 'reports: assignee',
    persona: PERSONAS.assignee,
    rows: [
      ['control-action', 'ControlActionDetail', /^Notifications/, /Action assigned to you/],
    ],
  },
  {
    title: 'reports: new organization',
    persona: PERSONAS.newOrganization,
    rows: [
      ['observation-list-empty', 'ObservationList', report(/^Observations/)],
      ['incident-list-empty', 'IncidentList', report(/^Incidents/)],
      ['hazard-list-empty', 'HazardList', report(/^Hazards/)],
    ],
  },
  {
    title: 'reports: unshared organization',
    persona: PERSONAS.unsharedOrganization,
    rows: [
      ['incident-pending', 'IncidentDetail', offlineIncident],
    ],
  },
  {
    title: 'reports: long names',
    persona: PERSONAS.longNames,
    rows: [
      ['long-hazard-list', 'HazardList', report(/^Hazards/)],
      ['long-hazard-detail', 'HazardDetail', /^Critical: /],
    ],
  },
];
