import { FIRST_AID_TREATMENTS, MEDICAL_TREATMENTS } from '../../domain/osha/classification';

export const OSHA_PHONE_NUMBER = '1-800-321-6742';

export const CLASSIFICATION_STYLES = {
  death: { label: 'Death', tone: 'critical', explanation: 'Recordable in column G of the log.' },
  days_away: {
    label: 'Days away',
    tone: 'danger',
    explanation: 'Recordable in column H of the log.',
  },
  restricted: {
    label: 'Restricted work',
    tone: 'high',
    explanation: 'Recordable in column I of the log.',
  },
  other_recordable: {
    label: 'Other recordable',
    tone: 'warning',
    explanation: 'Recordable in column J of the log.',
  },
  first_aid: {
    label: 'First aid',
    tone: 'success',
    explanation: 'First aid alone is not recordable, so it stays off the log.',
  },
  not_recordable: {
    label: 'Not recordable',
    tone: 'neutral',
    explanation: 'These answers meet no recording rule, so it stays off the log.',
  },
};

export const CASE_TYPE_STYLES = {
  injury: { label: 'Injury' },
  skin: { label: 'Skin disorder' },
  respiratory: { label: 'Respiratory condition' },
  poisoning: { label: 'Poisoning' },
  hearing_loss: { label: 'Hearing loss' },
  other_illness: { label: 'Other illness' },
};

const TREATMENT_LABELS = {
  wound_cleaning: 'Cleaning a surface wound',
  wound_covering: 'Bandages or closure strips',
  stitches: 'Stitches, staples or surgical glue',
  heat_or_cold: 'Heat or ice',
  non_prescription_medicine: 'Non-prescription medicine at label strength',
  prescription_medicine: 'Prescription medicine, or any at that strength',
  diagnostic_test: 'X-ray, blood test or other diagnostic test',
  observation: 'A visit for observation or counseling only',
  non_rigid_support: 'Elastic wrap or other soft support',
  rigid_support: 'Cast, splint or rigid brace',
  transport_immobilization: 'Splint, sling or collar for transport only',
  finger_guard: 'Finger guard',
  tetanus_shot: 'Tetanus shot',
  other_vaccine: 'Any other vaccine',
  eye_rinsing: 'Rinsing or swabbing an object from the eye',
  eye_patch: 'Eye patch',
  splinter_removal: 'Simple splinter removal',
  nail_or_blister_draining: 'Drilling a nail or draining a blister',
  massage: 'Massage',
  physical_therapy: 'Physical therapy or chiropractic',
  fluids: 'Drinking fluids for heat stress',
  surgery: 'Surgery',
  other_treatment: 'Any other treatment',
};

function describeTreatment(treatment) {
  if (FIRST_AID_TREATMENTS.includes(treatment)) return 'First aid';
  return MEDICAL_TREATMENTS.includes(treatment) ? 'Medical treatment' : 'Not counted as treatment';
}

export const TREATMENT_OPTIONS = Object.entries(TREATMENT_LABELS).map(([value, label]) => ({
  value,
  label,
  description: describeTreatment(value),
}));

export const FINDING_STYLES = {
  unconsciousness: { label: 'Lost consciousness', description: 'For any length of time' },
  fracture: { label: 'Broken or cracked bone or tooth' },
  punctured_eardrum: { label: 'Punctured eardrum' },
  cancer: { label: 'Cancer' },
  chronic_disease: { label: 'Chronic irreversible disease' },
  contaminated_sharps: {
    label: 'Contaminated needle or sharp',
    description: 'With another person’s blood or infectious material',
  },
  medical_removal: {
    label: 'Medical removal',
    description: 'Required by an OSHA standard, such as the one for lead',
  },
  hearing_loss: {
    label: 'Hearing loss',
    description: 'A shift of 10 dB, to a level of 25 dB or more',
  },
  tuberculosis: { label: 'Tuberculosis', description: 'After exposure to a known case at work' },
};

export const PRIVACY_REASON_STYLES = {
  intimate_body_part: { label: 'Intimate body part or reproductive system' },
  sexual_assault: { label: 'Sexual assault' },
  mental_illness: {
    label: 'Mental illness',
    description: 'Work-related only if the worker volunteers a clinician’s opinion that it is',
  },
  infection: { label: 'HIV, hepatitis or tuberculosis' },
  contaminated_sharps: { label: 'Contaminated needle or sharp' },
  worker_request: { label: 'Another illness, at the worker’s request' },
};

export const ABSENCE_STYLES = {
  away: {
    label: 'Days away',
    icon: 'home-outline',
    startLabel: 'First day away',
    returnLabel: 'Cleared to return on',
  },
  restricted: {
    label: 'Restricted work',
    icon: 'swap-horizontal',
    startLabel: 'First restricted day',
    returnLabel: 'Back on full duty on',
  },
};

export const SEVERE_EVENT_STYLES = {
  fatality: { label: 'Death' },
  hospitalization: {
    label: 'Hospital admission',
    description: 'As an in-patient for treatment, not only for observation or tests',
  },
  amputation: { label: 'Amputation', description: 'Even partial, reattached or a fingertip' },
  eye_loss: { label: 'Loss of an eye' },
};

export const OSHA_PROBLEM_MESSAGES = {
  absence_too_early: 'Days count from the day after the injury. Choose a later date',
  before_event: 'Choose a time after it happened',
  before_incident: 'Choose a time after the incident',
  future_date: 'Choose a date that isn’t in the future',
  hours_exceed_employees: 'Too many hours for this number of employees',
  invalid_naics: 'Enter 2 to 6 digits, such as 236220',
  removal_needs_absence:
    'A medical removal is logged as days away or restricted work. Add one below',
  request_needs_illness: 'A worker’s request makes a privacy case only for an illness',
  return_too_early: 'Choose a date after the first day',
};
