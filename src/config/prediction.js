export const JOB_TYPE_STYLES = {
  general: { label: 'General work', description: 'Uses your industry’s injury rate' },
  cleaning: { label: 'Cleaning' },
  concrete: { label: 'Concrete work' },
  crop_work: { label: 'Crop work' },
  delivery: { label: 'Deliveries' },
  drywall: { label: 'Drywall and insulation' },
  electrical: { label: 'Electrical work' },
  excavation: { label: 'Excavation' },
  food_processing: { label: 'Food processing' },
  framing: { label: 'Framing' },
  kitchen: { label: 'Kitchen work' },
  landscaping: { label: 'Landscaping' },
  livestock: { label: 'Livestock' },
  maintenance: { label: 'Machine maintenance' },
  masonry: { label: 'Masonry' },
  metal_fabrication: { label: 'Metal fabrication' },
  mining: { label: 'Mining and quarrying' },
  office: { label: 'Office work' },
  painting: { label: 'Painting' },
  patient_care: { label: 'Patient care' },
  plumbing: { label: 'Plumbing and HVAC' },
  line_work: { label: 'Power line work' },
  retail: { label: 'Retail' },
  road_work: { label: 'Road work' },
  roofing: { label: 'Roofing' },
  steel_erection: { label: 'Steel erection' },
  driving: { label: 'Truck driving' },
  vehicle_repair: { label: 'Vehicle repair' },
  warehousing: { label: 'Warehouse work' },
  waste_handling: { label: 'Waste handling' },
  woodworking: { label: 'Woodworking' },
};

export const WEATHER_STYLES = {
  clear: { label: 'Clear', icon: 'partly-sunny-outline' },
  rain: { label: 'Rain', icon: 'rainy-outline' },
  wind: { label: 'Wind', icon: 'flag-outline' },
  heat: { label: 'Heat', icon: 'sunny-outline' },
  cold: { label: 'Cold', icon: 'snow-outline' },
};

export const SHIFT_STYLES = {
  day: { label: 'Day' },
  evening: { label: 'Evening' },
  night: { label: 'Night' },
};

/** What removes each factor. A sentence continues with "lowers the chance by…". */
export const FACTOR_REMEDIES = {
  shift: 'Moving this job to the day shift',
  weather: 'Waiting for better weather',
  new_workers: 'Giving this job to people who are past their first month',
  critical_hazard: 'Controlling this site’s open hazards, the critical one first,',
  site_score: 'Bringing this site’s risk score down',
};
