export const INDUSTRY_RATES_YEAR = 2024;

/**
 * Cases per 100 full-time workers in private industry, from table 1 of the U.S. Bureau of Labor
 * Statistics' Survey of Occupational Injuries and Illnesses. Each comment is the row's NAICS code.
 */
export const INDUSTRY_RATES = {
  construction: { trir: 2.2, dart: 1.3 }, // 23
  manufacturing: { trir: 2.7, dart: 1.7 }, // 31-33
  warehousing: { trir: 4.8, dart: 4.1 }, // 493
  utilities: { trir: 1.9, dart: 1.2 }, // 22
  agriculture: { trir: 3.9, dart: 2.5 }, // 11
  health_care: { trir: 3.4, dart: 1.7 }, // 62
  food_service: { trir: 2.4, dart: 1 }, // 722
  retail: { trir: 3, dart: 1.8 }, // 44-45
  offices: { trir: 0.7, dart: 0.2 }, // 54
  mining: { trir: 2, dart: 1.4 }, // 212
  transportation: { trir: 4.4, dart: 3.5 }, // 48-49
  other: { trir: 2.3, dart: 1.4 }, // All private industry
};
