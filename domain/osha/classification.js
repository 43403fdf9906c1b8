/** The recording criteria of 29 CFR 1904.4 to 1904.11, and the privacy rule of 1904.29. */

/** The closed list of 1904.7(b)(5)(ii), in its order. */
export const FIRST_AID_TREATMENTS = [
  'non_prescription_medicine',
  'tetanus_shot',
  'wound_cleaning',
  'wound_covering',
  'heat_or_cold',
  'non_rigid_support',
  'transport_immobilization',
  'nail_or_blister_draining',
  'eye_patch',
  'eye_rinsing',
  'splinter_removal',
  'finger_guard',
  'massage',
  'fluids',
];

export const MEDICAL_TREATMENTS = [
  'stitches',
  'prescription_medicine',
  'rigid_support',
  'physical_therapy',
  'other_vaccine',
  'surgery',
  'other_treatment',
];

/** Observation and diagnostic tests are neither first aid nor medical treatment. */
export const TREATMENTS = [
  ...FIRST_AID_TREATMENTS,
  'observation',
  'diagnostic_test',
  ...MEDICAL_TREATMENTS,
];

/** Each makes a case recordable, whatever the treatment. */
export const FINDINGS = [
  'unconsciousness',
  'fracture',
  'punctured_eardrum',
  'cancer',
  'chronic_disease',
  'contaminated_sharps',
  'medical_removal',
  'hearing_loss',
  'tuberculosis',
];

/** Columns G to J of form 300. */
export const RECORDABLE_CLASSES = ['death', 'days_away', 'restricted', 'other_recordable'];
export const CLASSIFICATIONS = [...RECORDABLE_CLASSES, 'first_aid', 'not_recordable'];

/** Columns M1 to M6 of form 300. */
export const CASE_TYPES = [
  'injury',
  'skin',
  'respiratory',
  'poisoning',
  'hearing_loss',
  'other_illness',
];

export const PRIVACY_REASONS = [
  'intimate_body_part',
  'sexual_assault',
  'mental_illness',
  'infection',
  'contaminated_sharps',
  'worker_request',
];

const PRIVATE_FINDINGS = ['contaminated_sharps', 'tuberculosis'];

const includesAny = (values, candidates) => values.some((value) => candidates.includes(value));

export const hasFatality = ({ severeEvents }) =>
  severeEvents.some(({ outcome }) => outcome === 'fatality');

/** Returns the most serious class that the answers meet, one of `CLASSIFICATIONS`. */
export function classifyCase(injuryCase) {
  const { isEmployee, isWorkRelated, isNewCase, treatments, findings, severeEvents } = injuryCase;
  const hasAbsence = (kind) => injuryCase.absences.some((absence) => absence.kind === kind);
  if (!isEmployee || !isWorkRelated || !isNewCase) return 'not_recordable';
  if (hasFatality(injuryCase)) return 'death';
  if (hasAbsence('away')) return 'days_away';
  if (hasAbsence('restricted')) return 'restricted';
  if (includesAny(treatments, MEDICAL_TREATMENTS)) return 'other_recordable';
  if (findings.length > 0 || severeEvents.length > 0) return 'other_recordable';
  return includesAny(treatments, FIRST_AID_TREATMENTS) ? 'first_aid' : 'not_recordable';
}

/** 1904.10 and 1904.11 fix the column of hearing loss and of tuberculosis. Otherwise null. */
export function getRequiredCaseType(findings) {
  if (findings.includes('hearing_loss')) return 'hearing_loss';
  return findings.includes('tuberculosis') ? 'respiratory' : null;
}

export const getCaseType = ({ findings, caseType }) => getRequiredCaseType(findings) ?? caseType;

export const isRecordable = ({ classification }) => RECORDABLE_CLASSES.includes(classification);

export const hasPrivateFinding = ({ findings }) => includesAny(findings, PRIVATE_FINDINGS);

export const isPrivacyCase = (injuryCase) =>
  injuryCase.privacyReason !== null || hasPrivateFinding(injuryCase);
