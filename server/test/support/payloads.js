import { START_TIME } from './testServer.js';

export const buildHazard = (site, values) => ({
  siteId: site.id,
  title: 'Open floor hole',
  likelihood: 2,
  severity: 3,
  ...values,
});

export const buildObservation = (site, values) => ({
  siteId: site.id,
  kind: 'at_risk',
  category: 'housekeeping',
  note: 'Offcuts on the stairs',
  ...values,
});

export const buildIncident = (site, values) => ({
  siteId: site.id,
  type: 'near_miss',
  occurredAt: START_TIME,
  description: 'A pallet slid off the forks',
  ...values,
});

export const buildJha = (site, values) => ({
  siteId: site.id,
  jobTitle: 'Gutter repair',
  date: '2027-01-13',
  status: 'submitted',
  crew: [{ name: 'Lee Chen', signedAt: START_TIME }],
  steps: [
    {
      id: 'step-1',
      description: 'Set up the ladder',
      hazards: [
        {
          id: 'hazard-1',
          text: 'Soft ground',
          likelihood: 3,
          severity: 3,
          controls: ['Use a base plate'],
        },
      ],
    },
  ],
  ...values,
});

export const buildEquipment = (site, values) => ({
  siteId: site.id,
  name: 'Scissor lift 12',
  tagCode: 'NL-0412',
  category: 'Aerial lift',
  status: 'in_service',
  inspectionIntervalDays: 30,
  ...values,
});

export const buildInspection = (equipment, result, values) => ({
  equipmentId: equipment.id,
  items: [
    { label: 'Guardrails and gate', result: 'pass', note: '' },
    { label: 'Hydraulic hoses', result, note: result === 'fail' ? 'Leak at the cylinder' : '' },
  ],
  ...values,
});

/** A task due on the Wednesday of START_TIME, without equipment or checklist items. */
export const buildTask = (site, values) => ({
  siteId: site.id,
  title: 'Loading dock walk',
  type: 'observation',
  weekday: 3,
  weekStart: '2027-01-11',
  repeatWeekly: false,
  linkedRecordId: null,
  status: 'pending',
  ...values,
});

export const buildInjuryCase = (site, values) => ({
  siteId: site.id,
  employeeName: 'Rosa Peñaloza',
  jobTitle: 'Mason',
  injuryDate: '2027-01-11',
  location: 'Loading dock',
  description: 'Cut to the left palm from steel banding',
  isEmployee: true,
  isWorkRelated: true,
  isNewCase: true,
  treatments: ['stitches'],
  ...values,
});
