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
