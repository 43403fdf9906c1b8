import { getSiteHoursId } from '../../../domain/entities/siteHours.js';
import { addMonths, getMonth } from '../../../domain/osha/rates.js';

const ESTABLISHMENT = {
  isOshaEnabled: true,
  address: '1400 Foundry Road, Joliet, IL 60431',
  industryDescription: 'Commercial building construction',
  naicsCode: '236220',
};

const HOURS_MONTH_COUNT = 24;
const MONTHLY_HOURS_PER_EMPLOYEE = [168, 174, 161, 179, 170, 165, 176];

// Days are offsets from today. An absence is [kind, first day, day of the return].
// prettier-ignore
const CASES = [
  { site: 'north', day: -11, member: 'jo', jobTitle: 'Framer', location: 'Level 2 exit', treatments: ['diagnostic_test', 'non_rigid_support'],
    description: 'Sprained right ankle from a trip on timber offcuts', absences: [['restricted', -10, -3]] },
  { site: 'north', day: -57, member: 'rosa', jobTitle: 'Mason', location: 'Block delivery area', treatments: ['wound_cleaning', 'stitches'],
    description: 'Cut to the left palm from steel banding' },
  { site: 'workshop', day: -66, member: 'tom', jobTitle: 'Mechanic', location: 'Bench grinder', treatments: ['eye_rinsing'],
    description: 'Grit in the right eye from the bench grinder' },
  { site: 'harbor', day: -190, member: 'kenji', jobTitle: 'Forklift operator', location: 'Dock 2', treatments: ['prescription_medicine'],
    description: 'Strained lower back from lifting a dock plate', absences: [['away', -189, -183], ['restricted', -183, -169]] },
];

function addCases(timeline) {
  const { members, sites, incidentIdsByDay } = timeline;
  for (const { site, day, member, absences = [], ...values } of CASES) {
    timeline.create(timeline.getInstant(Math.max(day + 1, -80)), members.maria, 'injuryCase', {
      ...values,
      incidentId: incidentIdsByDay[day],
      siteId: sites[site].id,
      employeeName: members[member].displayName,
      injuryDate: timeline.getDate(day),
      isEmployee: true,
      isWorkRelated: true,
      isNewCase: true,
      absences: absences.map(([kind, startDay, returnDay]) => ({
        kind,
        startDate: timeline.getDate(startDay),
        returnDate: timeline.getDate(returnDay),
      })),
    });
  }
}

function addHours(timeline, { id: siteId, headcount }) {
  for (let monthsAgo = 1; monthsAgo <= HOURS_MONTH_COUNT; monthsAgo += 1) {
    const month = addMonths(getMonth(timeline.today), -monthsAgo);
    const hoursEach = MONTHLY_HOURS_PER_EMPLOYEE[monthsAgo % MONTHLY_HOURS_PER_EMPLOYEE.length];
    const values = { siteId, month, hours: headcount * hoursEach, averageEmployees: headcount };
    const at = timeline.getInstant(Math.max(-80, (1 - monthsAgo) * 30));
    timeline.create(at, timeline.members.maria, 'siteHours', values, getSiteHoursId(siteId, month));
  }
}

export function addDemoRecordkeeping(timeline) {
  const { maria } = timeline.members;
  const baseValues = { isOshaEnabled: false, address: '', industryDescription: '', naicsCode: '' };
  timeline.update(
    timeline.getInstant(-82),
    maria,
    'organization',
    maria.orgId,
    baseValues,
    ESTABLISHMENT,
  );
  addCases(timeline);
  for (const site of Object.values(timeline.sites)) addHours(timeline, site);
}
