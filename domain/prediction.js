export const FORECAST_DAYS = 30;
export const MAX_CREW_SIZE = 500;
export const WEATHER_CONDITIONS = ['clear', 'rain', 'wind', 'heat', 'cold'];
export const SHIFTS = ['day', 'evening', 'night'];

/** The NAICS industry whose injury rate stands for each job type. `general` has none of its own. */
export const JOB_TYPE_NAICS_CODES = {
  roofing: '23816',
  framing: '23813',
  concrete: '23811',
  steel_erection: '23812',
  masonry: '23814',
  electrical: '23821',
  plumbing: '23822',
  drywall: '23831',
  painting: '23832',
  excavation: '23891',
  road_work: '2373',
  line_work: '23713',
  metal_fabrication: '332',
  woodworking: '321',
  food_processing: '311',
  maintenance: '8113',
  vehicle_repair: '8111',
  warehousing: '493',
  driving: '484',
  delivery: '492',
  mining: '212',
  crop_work: '111',
  livestock: '112',
  landscaping: '56173',
  cleaning: '56172',
  waste_handling: '562',
  patient_care: '622',
  kitchen: '722',
  retail: '44-45',
  office: '54',
};

export const JOB_TYPES = ['general', ...Object.keys(JOB_TYPE_NAICS_CODES)];

/** @param {number} ratio Expected injuries, divided by those of a typical crew of the same size. */
export function getProbabilityBand(ratio) {
  if (ratio > 3) return 'critical';
  if (ratio > 1.5) return 'high';
  if (ratio >= 0.8) return 'medium';
  return 'low';
}
