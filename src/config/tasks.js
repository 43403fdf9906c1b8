/** `getInitialValues` fills in the form at `route`, whose record completes the task. */
export const TASK_TYPE_STYLES = {
  jha: {
    label: 'JHA',
    icon: 'clipboard-outline',
    startTitle: 'Start JHA',
    route: 'JhaForm',
    getInitialValues: ({ siteId, title, dueDate }, today) => ({
      siteId,
      jobTitle: title,
      date: dueDate > today ? dueDate : today,
    }),
  },
  inspection: {
    label: 'Inspection',
    icon: 'shield-checkmark-outline',
    startTitle: 'Start inspection',
    route: 'InspectionForm',
    getInitialValues: ({ equipmentId }) => ({ equipmentId }),
  },
  observation: {
    label: 'Observation',
    icon: 'eye-outline',
    startTitle: 'Start observation',
    route: 'ObservationForm',
    getInitialValues: ({ siteId }) => ({ siteId }),
  },
  checklist: {
    label: 'Checklist',
    icon: 'list-outline',
    startTitle: 'Start checklist',
    route: 'ChecklistForm',
    getInitialValues: ({ siteId, title, checklistItems }) => ({
      siteId,
      title,
      items: (checklistItems.length > 0 ? checklistItems : [title]).map((label) => ({
        label,
        checked: false,
      })),
    }),
  },
};

export const TASK_TYPE_OPTIONS = Object.entries(TASK_TYPE_STYLES).map(
  ([value, { label, icon }]) => ({ value, label, icon }),
);

export const TASK_STATUS_STYLES = {
  overdue: { label: 'Overdue', icon: 'time', tone: 'danger' },
  pending: { label: 'Pending', icon: 'ellipse-outline', tone: 'info' },
  done: { label: 'Done', icon: 'checkmark-circle', tone: 'success' },
};

export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];
