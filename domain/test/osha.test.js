import assert from 'node:assert/strict';
import { test } from 'node:test';
import { classifyCase, FIRST_AID_TREATMENTS, getCaseType } from '../osha/classification.js';
import { countCaseDays } from '../osha/dayCounts.js';
import { getRecordingDeadline, listCaseReports, listIncidentReports } from '../osha/deadlines.js';
import { anonymizeLogLines, createLogLines, selectYearCases } from '../osha/log.js';
import { computeRates, computeRecentRates, sumSiteHours } from '../osha/rates.js';

const TODAY = '2027-12-01';
const INCIDENT_AT = '2027-03-05T15:00:00.000Z';

function buildCase(values) {
  const injuryCase = {
    id: '00000000-0000-4000-8000-000000a1b2c3',
    siteId: 'north',
    employeeName: 'Rosa Peñaloza',
    jobTitle: 'Mason',
    injuryDate: '2027-03-05',
    location: 'Loading dock',
    description: 'Cut to the left palm',
    caseType: 'injury',
    isEmployee: true,
    isWorkRelated: true,
    isNewCase: true,
    treatments: [],
    findings: [],
    absences: [],
    incidentAt: INCIDENT_AT,
    severeEvents: [],
    privacyReason: null,
    ...values,
  };
  return { ...injuryCase, classification: classifyCase(injuryCase) };
}

const buildAbsence = (kind, startDate, returnDate = null) => ({ kind, startDate, returnDate });

const buildSevereCase = (outcome, occurredAt, values) =>
  buildCase({ severeEvents: [{ outcome, occurredAt, learnedAt: occurredAt, ...values }] });

const createLines = (...injuryCases) => createLogLines(injuryCases, { north: TODAY });

test('closure strips and a tetanus shot are first aid, and stay off the log', () => {
  const injuryCase = buildCase({ treatments: ['wound_covering', 'tetanus_shot'] });

  assert.equal(injuryCase.classification, 'first_aid');
  assert.deepEqual(createLines(injuryCase), []);
});

test('stitches with a return to work the same day are column J', () => {
  assert.equal(buildCase({ treatments: ['stitches'] }).classification, 'other_recordable');
});

test('a negative X-ray and ice stay off the log', () => {
  assert.deepEqual(createLines(buildCase({ treatments: ['diagnostic_test', 'heat_or_cold'] })), []);
});

test('a cracked rib with no treatment is column J', () => {
  assert.equal(buildCase({ findings: ['fracture'] }).classification, 'other_recordable');
});

test('a Friday injury with a return on Tuesday is column H with 3 days away', () => {
  const absences = [buildAbsence('away', '2027-03-06', '2027-03-09')];

  const [line] = createLines(buildCase({ absences }));

  assert.deepEqual([line.classification, line.daysAway], ['days_away', 3]);
});

test('150 days away and then 60 restricted are column H with 150 and 30 days', () => {
  const absences = [
    buildAbsence('away', '2027-03-06', '2027-08-03'),
    buildAbsence('restricted', '2027-08-03', '2027-10-02'),
  ];

  const [line] = createLines(buildCase({ absences }));

  assert.deepEqual(
    [line.classification, line.daysAway, line.daysRestricted],
    ['days_away', 150, 30],
  );
});

test('an absence into the next year stays on the log of the injury, with all 8 days', () => {
  const absences = [buildAbsence('away', '2026-12-29', '2027-01-06')];
  const injuryCases = [buildCase({ injuryDate: '2026-12-28', absences })];
  const listDaysAway = (year) =>
    createLines(...selectYearCases(injuryCases, { year, siteIds: ['north'] })).map(
      (line) => line.daysAway,
    );

  assert.deepEqual([listDaysAway(2026), listDaysAway(2027)], [[8], []]);
});

test('an admission 30 hours after the incident is recordable and needs no report', () => {
  const injuryCase = buildSevereCase('hospitalization', '2027-03-06T21:00:00.000Z');

  assert.equal(injuryCase.classification, 'other_recordable');
  assert.deepEqual(listCaseReports(injuryCase), []);
});

test('a death on day 31 is column G and needs no report', () => {
  const injuryCase = buildSevereCase('fatality', '2027-04-05T15:00:00.000Z');

  assert.equal(injuryCase.classification, 'death');
  assert.deepEqual(listCaseReports(injuryCase), []);
});

test('7 cases, 4 of them H or I, in 600,000 hours give TRIR 2.33 and DART 1.33', () => {
  const injuryCases = [
    ...Array(3).fill({ classification: 'days_away' }),
    { classification: 'restricted' },
    ...Array(3).fill({ classification: 'other_recordable' }),
    { classification: 'first_aid' },
  ];

  const { trir, dart } = computeRates(injuryCases, 600_000);

  assert.deepEqual([trir.toFixed(2), dart.toFixed(2)], ['2.33', '1.33']);
});

test('all 14 first aid treatments together are still first aid', () => {
  assert.equal(FIRST_AID_TREATMENTS.length, 14);
  assert.equal(buildCase({ treatments: FIRST_AID_TREATMENTS }).classification, 'first_aid');
});

for (const answer of ['isEmployee', 'isWorkRelated', 'isNewCase']) {
  test(`stitches are not recordable when ${answer} is false`, () => {
    const injuryCase = buildCase({ treatments: ['stitches'], [answer]: false });

    assert.equal(injuryCase.classification, 'not_recordable');
  });
}

test('tuberculosis is logged as a respiratory condition', () => {
  assert.equal(getCaseType({ findings: ['tuberculosis'], caseType: 'injury' }), 'respiratory');
});

test('an absence without a return date counts through today', () => {
  const absences = [buildAbsence('away', '2027-11-29')];

  assert.deepEqual(countCaseDays({ absences }, TODAY), { daysAway: 3, daysRestricted: 0 });
});

test('a day both away and restricted counts once, as away', () => {
  const absences = [
    buildAbsence('restricted', '2027-03-06', '2027-03-16'),
    buildAbsence('away', '2027-03-08', '2027-03-10'),
  ];

  assert.deepEqual(countCaseDays({ absences }, TODAY), { daysAway: 2, daysRestricted: 8 });
});

test('a death on day 30 is due 8 hours after the employer learns of it', () => {
  const learnedAt = '2027-04-06T09:00:00.000Z';

  const reports = listCaseReports(
    buildSevereCase('fatality', '2027-04-04T15:00:00.000Z', { learnedAt }),
  );

  assert.deepEqual(reports, [
    { outcome: 'fatality', deadlineHours: 8, dueAt: '2027-04-06T17:00:00.000Z' },
  ]);
});

test('an event that the employer has reported is no longer due', () => {
  const injuryCase = buildSevereCase('amputation', INCIDENT_AT, { reportedAt: INCIDENT_AT });

  assert.deepEqual(listCaseReports(injuryCase), []);
});

const SEVERE_INCIDENT = {
  occurredAt: INCIDENT_AT,
  createdAt: '2027-03-05T16:00:00.000Z',
  receivedAt: '2027-03-08T08:00:00.000Z',
  severeOutcomes: ['eye_loss'],
};

test("an incident's deadlines run from its report, not from its sync", () => {
  assert.equal(listIncidentReports(SEVERE_INCIDENT, [])[0].dueAt, '2027-03-06T16:00:00.000Z');
  assert.equal(getRecordingDeadline(SEVERE_INCIDENT), '2027-03-12T16:00:00.000Z');
});

test("a colleague's minor case does not clear an incident's report", () => {
  assert.equal(listIncidentReports(SEVERE_INCIDENT, [buildCase()]).length, 1);
});

test('a contaminated needlestick is a privacy case, in its description too', () => {
  const values = { findings: ['contaminated_sharps'], description: 'Needle in Rosa’s thumb' };

  const [line] = createLines(buildCase(values));

  assert.deepEqual(
    [line.employeeName, line.description],
    ['Privacy case', 'Needle in [name]’s thumb'],
  );
});

test('the copy for an outside party names nobody', () => {
  const description = 'PEÑALOZA was cut while helping Lee.';
  const lines = createLines(buildCase({ treatments: ['stitches'], description }));

  const [line] = anonymizeLogLines(lines, ['Rosa Peñaloza', 'Lee Chen']);

  assert.deepEqual(
    [line.employeeName, line.description],
    ['', '[name] was cut while helping [name].'],
  );
});

for (const [description, expected] of [
  ['Needle in thumb of Penaloza', 'Needle in thumb of [name]'],
  ['Needle in thumb of @rosa_penaloza', 'Needle in thumb of @[name]_[name]'],
]) {
  test(`a privacy case loses its name in "${description}"`, () => {
    const [line] = createLines(buildCase({ findings: ['contaminated_sharps'], description }));

    assert.equal(line.description, expected);
  });
}

test('there is no rate without hours', () => {
  assert.equal(computeRates([{ classification: 'days_away' }], 0).trir, null);
});

test('average employees add up across sites and round up', () => {
  const entries = [
    { month: '2027-01-01', hours: 1600, averageEmployees: 10 },
    { month: '2027-01-01', hours: 800, averageEmployees: 5 },
    { month: '2027-02-01', hours: 1600, averageEmployees: 10 },
  ];

  assert.deepEqual(sumSiteHours(entries), { monthCount: 2, hours: 4000, averageEmployees: 13 });
});

test('recent rates cover the 12 months that end with the last hours entered', () => {
  const entries = ['2026-03-01', '2026-04-01', '2027-03-01'].map((month) => ({
    siteId: 'north',
    month,
    hours: 50_000,
  }));
  const injuryCases = ['2026-03-31', '2026-04-01', '2027-03-31', '2027-04-01'].map((injuryDate) =>
    buildCase({ injuryDate, treatments: ['stitches'] }),
  );

  const { firstMonth, lastMonth, trir } = computeRecentRates(injuryCases, entries);

  assert.deepEqual([firstMonth, lastMonth, trir], ['2026-04-01', '2027-03-01', 4]);
});

test('recent rates do not set a case against the hours of another site', () => {
  const entries = [{ siteId: 'north', month: '2027-03-01', hours: 50_000 }];
  const injuryCases = ['north', 'harbor'].map((siteId) =>
    buildCase({ siteId, treatments: ['stitches'] }),
  );

  const { trir, omittedCount } = computeRecentRates(injuryCases, entries);

  assert.deepEqual({ trir, omittedCount }, { trir: 4, omittedCount: 1 });
});
