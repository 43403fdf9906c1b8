/** Each period ends today, and is compared with as many days before it. */
export const PERIOD_DAY_COUNTS = { month: 30, quarter: 91, year: 365 };
