import { formatRelativeDate, formatRelativeTime, getSiteDate } from '../../src/utils/siteTime';

test.each([
  ['Pacific/Honolulu', '2026-12-31'],
  ['America/Chicago', '2026-12-31'],
  ['Pacific/Auckland', '2027-01-01'],
])('the site date in %s at 05:30 UTC on January 1 is %s', (timeZone, expectedDate) => {
  expect(getSiteDate('2027-01-01T05:30:00Z', timeZone)).toBe(expectedDate);
});

test('the site date follows daylight saving time', () => {
  expect(getSiteDate('2027-07-01T05:30:00Z', 'America/Chicago')).toBe('2027-07-01');
});

test.each([
  ['2027-01-12', 'Yesterday'],
  ['2027-03-15', 'Mar 15'],
  ['2026-03-15', 'Mar 15, 2026'],
])('on 2027-01-13 the date %s reads "%s"', (date, expectedText) => {
  expect(formatRelativeDate(date, '2027-01-13')).toBe(expectedText);
});

test("a time is shown with its day in the site's time zone", () => {
  const text = formatRelativeTime('2027-01-13T04:55:00Z', 'America/Chicago', '2027-01-13');

  expect(text).toBe('Yesterday, 10:55\u00a0PM');
});
