import { addDays, countDaysBetween } from '../dates.js';

export const ABSENCE_KINDS = ['away', 'restricted'];

/** 1904.7(b)(3)(vii): days away and restricted days stop at this total. */
export const MAX_COUNTED_DAYS = 180;

/** An absence without a `returnDate` has lasted through `today`, and at least one day. */
function listAbsenceDates({ startDate, returnDate }, today) {
  const dayCount = Math.max(1, countDaysBetween(startDate, returnDate ?? addDays(today, 1)));
  return Array.from({ length: Math.min(dayCount, MAX_COUNTED_DAYS) }, (_value, index) =>
    addDays(startDate, index),
  );
}

/** Returns columns K and L of form 300 in calendar days. A date in both kinds counts as away. */
export function countCaseDays({ absences }, today) {
  const countDates = (selectedAbsences) => {
    const dates = new Set(selectedAbsences.flatMap((absence) => listAbsenceDates(absence, today)));
    return Math.min(dates.size, MAX_COUNTED_DAYS);
  };
  const daysAway = countDates(absences.filter(({ kind }) => kind === 'away'));
  return { daysAway, daysRestricted: countDates(absences) - daysAway };
}

/** Whether the counts will still grow: an absence has no return date, and the cap is not reached. */
export function isCountingDays(injuryCase, today) {
  const { daysAway, daysRestricted } = countCaseDays(injuryCase, today);
  const hasOpenAbsence = injuryCase.absences.some(({ returnDate }) => !returnDate);
  return hasOpenAbsence && daysAway + daysRestricted < MAX_COUNTED_DAYS;
}
