const NAICS_PREFIXES = {
  construction: ['23'],
  manufacturing: ['31', '32', '33'],
  warehousing: ['42', '493'],
  utilities: ['22', '517'],
  agriculture: ['11'],
  health_care: ['62'],
  food_service: ['722'],
  retail: ['44', '45'],
  offices: ['52', '54', '55', '5611', '5614'],
  mining: ['21'],
  transportation: ['48', '491', '492'],
};

/** @returns {string} The key in `INDUSTRIES` of a NAICS code. */
export function getIndustry(naicsCode) {
  const entry = Object.entries(NAICS_PREFIXES).find(([, prefixes]) =>
    prefixes.some((prefix) => naicsCode.startsWith(prefix)),
  );
  return entry?.[0] ?? 'other';
}
