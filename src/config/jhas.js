export const UNTITLED_JHA = 'Untitled JHA';
export const UNTITLED_STEP = 'Untitled step';
export const UNTITLED_HAZARD = 'Untitled hazard';

export const JHA_STATUS_STYLES = {
  draft: { label: 'Draft', icon: 'create', tone: 'neutral' },
  submitted: { label: 'Submitted', icon: 'checkmark-circle', tone: 'info' },
  reviewed: { label: 'Reviewed', icon: 'checkmark-done-circle', tone: 'success' },
};

export const CONTROL_LEVEL_LABELS = {
  elimination: 'Elimination',
  substitution: 'Substitution',
  engineering: 'Engineering',
  administrative: 'Administrative',
  protective_equipment: 'Protective equipment',
};
