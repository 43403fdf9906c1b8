import { START_TIME, TODAY } from './fakeTime';

export const buildHazard = (site, values) => ({
  siteId: site.id,
  title: 'Loose handrail',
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

export const buildStep = (description, hazardValues) => ({
  id: `step ${description}`,
  order: 0,
  description,
  hazards: [
    {
      id: `hazard ${description}`,
      text: 'Soft ground',
      likelihood: 3,
      severity: 3,
      controls: ['Use a base plate'],
      aiSuggested: false,
      ...hazardValues,
    },
  ],
});

export const buildJha = (site, values) => ({
  siteId: site.id,
  jobTitle: 'Gutter repair',
  date: TODAY,
  status: 'submitted',
  crew: [{ memberId: null, name: 'Lee Chen', signedAt: START_TIME }],
  steps: [buildStep('Set up the ladder')],
  ...values,
});

export const buildEquipment = (site, values) => ({
  siteId: site.id,
  name: 'Forklift FL-02',
  tagCode: '000417',
  category: 'Forklift',
  inspectionIntervalDays: 30,
  ...values,
});

const NOT_MEASURED = { value: null, previousValue: null };

export const buildInsights = ({ site }, tasksOnTime) => ({
  startDate: '2026-12-15',
  endDate: '2027-01-13',
  metrics: {
    tasksOnTime: { value: tasksOnTime, previousValue: 0.8 },
    daysToControl: NOT_MEASURED,
    overdueActions: { value: 0, previousValue: 0 },
    inspectionsCurrent: NOT_MEASURED,
    peopleReporting: NOT_MEASURED,
    jhasReviewed: NOT_MEASURED,
  },
  sites: [{ id: site.id, name: site.name, score: 54, previousScore: 46 }],
  members: [],
  themes: [{ kind: 'category', key: 'fire', count: 7, total: 12, siteId: site.id, countAtSite: 7 }],
});
