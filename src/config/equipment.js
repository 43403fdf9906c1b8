/** An item's condition is its status or, while it is in service, its inspection state. */
export const CONDITION_STYLES = {
  out_of_service: { label: 'Out of service', icon: 'close-circle', tone: 'danger' },
  overdue: { label: 'Overdue', icon: 'time', tone: 'high' },
  never_inspected: { label: 'Inspection needed', icon: 'help-circle', tone: 'warning' },
  in_service: { label: 'In service', icon: 'checkmark-circle', tone: 'success' },
  retired: { label: 'Retired', icon: 'archive', tone: 'neutral' },
};

export const RESULT_STYLES = {
  pass: { label: 'Pass', icon: 'checkmark', tone: 'success' },
  fail: { label: 'Fail', icon: 'close', tone: 'danger' },
  na: { label: 'N/A', tone: 'neutral' },
};

export const INSPECTION_RESULT_STYLES = {
  pass: { label: 'Passed', icon: 'checkmark-circle', tone: 'success' },
  fail: { label: 'Failed', icon: 'close-circle', tone: 'danger' },
};

export const OVERLONG_CODE_MESSAGE =
  'This code is too long to be a tag. Look for another one on the label.';

export { INSPECTION_KIND_LABELS } from '../../domain/labels';
