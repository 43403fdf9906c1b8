import { screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { addDays } from '../../domain/dates';
import { CASE_TYPES, classifyCase, TREATMENTS } from '../../domain/osha/classification';
import { createLogLines } from '../../domain/osha/log';
import { createForm300 } from '../../src/documents/osha/form300';
import { createForm300A } from '../../src/documents/osha/form300A';
import { press } from '../support/userActions';
import {
  addCase,
  addHours,
  createOshaTeam,
  ESTABLISHMENT,
  openRoute,
  shareForm,
  toText,
} from './support';

const COLUMN_LETTERS = ['G', 'H', 'I', 'J', 'K', 'L', 'M1', 'M2', 'M3', 'M4', 'M5', 'M6'];
const SITE = { id: 'north', name: 'North Yard', address: '' };

const absenceArbitrary = fc
  .tuple(
    fc.constantFrom('away', 'restricted'),
    fc.nat(200),
    fc.option(fc.integer({ min: 1, max: 250 })),
  )
  .map(([kind, dayOffset, dayCount]) => ({
    kind,
    startDate: addDays('2027-01-12', dayOffset),
    returnDate: dayCount && addDays('2027-01-12', dayOffset + dayCount),
  }));

const answersArbitrary = fc.record({
  id: fc.uuid(),
  caseType: fc.constantFrom(...CASE_TYPES),
  isWorkRelated: fc.constantFrom(true, true, false),
  treatments: fc.subarray(TREATMENTS, { maxLength: 2 }),
  absences: fc.array(absenceArbitrary, { maxLength: 2 }),
  severeEvents: fc.constantFrom([], [], [], [{ outcome: 'fatality' }]),
});

function buildCase(answers) {
  const injuryCase = {
    siteId: SITE.id,
    employeeName: 'Rosa',
    jobTitle: 'Mason',
    injuryDate: '2027-01-11',
    location: 'Dock',
    description: 'Cut',
    isEmployee: true,
    isNewCase: true,
    findings: [],
    privacyReason: null,
    ...answers,
  };
  return { ...injuryCase, classification: classifyCase(injuryCase) };
}

/** Adds up the printed cells of each case's row, as a reader of the log would. */
function sumPrintedColumns(content) {
  const rows = [...content.matchAll(/<tr>(.*?)<\/tr>/gs)]
    .map(([, row]) => [...row.matchAll(/<td>(.*?)<\/td>/gs)].map(([, cell]) => cell).slice(6))
    .filter((cells) => cells.length > 0);
  return COLUMN_LETTERS.map((_letter, index) =>
    rows.reduce((sum, cells) => sum + (cells[index] === 'X' ? 1 : Number(cells[index])), 0),
  );
}

const readSummaryTotals = (content) =>
  COLUMN_LETTERS.map((letter) => Number(toText(content).match(`\\(${letter}\\)\\D+(\\d+)`)[1]));

test('the totals printed on form 300A equal the sums of the log’s printed columns', () => {
  fc.assert(
    fc.property(fc.array(answersArbitrary, { maxLength: 12 }), (answerSets) => {
      const input = {
        imprint: { organizationName: 'Northline', printedAt: 'Jan 13, 2028' },
        organization: { name: 'Northline', ...ESTABLISHMENT },
        year: 2027,
        sites: [SITE],
        lines: createLogLines(answerSets.map(buildCase), { north: '2028-01-13' }),
        hoursEntries: [],
      };

      expect(readSummaryTotals(createForm300A(input).content)).toEqual(
        sumPrintedColumns(createForm300(input).content),
      );
    }),
  );
});

test.each(['Form 300', 'Form 300A'])(
  '%s prints markup, a formula and accents as text',
  async (name) => {
    const team = createOshaTeam();
    team.updateRecord('site', team.site.id, { name: 'Peñasco <b>', address: '=1+1' });
    const app = await openRoute(team, 'OshaLog');

    const text = await shareForm(app, name);

    expect(text).toContain('Site Peñasco &lt;b&gt; Address =1+1');
  },
);

test('the log prints "Privacy case" in place of the name', async () => {
  const team = createOshaTeam();
  addCase(team, { privacyReason: 'intimate_body_part' });
  const app = await openRoute(team, 'OshaLog');

  const text = await shareForm(app, 'Form 300');

  expect(text).toContain('Privacy case Mason');
  expect(text).not.toContain('Peñaloza');
});

test('the copy without names names neither the employee nor a colleague', async () => {
  const team = createOshaTeam();
  addCase(team, { description: 'Rosa was cut by a band that Sam released' });
  const app = await openRoute(team, 'OshaLog');

  const text = await shareForm(app, 'Form 300 without names');

  expect(text).toContain('[name] was cut by a band that [name] released');
  expect(text).not.toContain('Peñaloza');
});

test('a form for one site leaves out the cases and hours of the others', async () => {
  const team = createOshaTeam();
  const otherSite = team.addRecord('site', { name: 'Harbor Depot', archived: true });
  addCase(team);
  addCase(team, { siteId: otherSite.id });
  addHours(team, 20_000);
  addHours(team, 7000, otherSite);
  const app = await openRoute(team, 'OshaLog');
  await press(/^Sites: /);
  await press('Harbor Depot', 'checkbox');
  await press('Done');

  const text = await shareForm(app, 'Form 300A');

  expect(text).toContain('(J) Other recordable cases 1');
  expect(text).toContain('Total hours worked by all employees 7,000 Covers 1 of 12 months');
});

test('the log warns that an absence without a return date is still counting', async () => {
  const team = createOshaTeam();
  addCase(team, { absences: [{ kind: 'away', startDate: '2027-01-12', returnDate: null }] });
  addCase(team, {
    absences: [{ kind: 'away', startDate: '2027-01-12', returnDate: '2027-01-13' }],
  });

  await openRoute(team, 'OshaLog');

  expect(await screen.findByText('1 case is still counting days')).toBeOnTheScreen();
});
