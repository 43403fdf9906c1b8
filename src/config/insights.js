export const PERIOD_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'quarter', label: 'Quarter' },
  { value: 'year', label: 'Year' },
];

/** `unit` is `share`, `days` or `count`. */
export const INSIGHT_METRICS = [
  { key: 'tasksOnTime', label: 'Tasks on time', unit: 'share', emptyText: 'No tasks due' },
  {
    key: 'daysToControl',
    label: 'Days to control',
    unit: 'days',
    isLowerBetter: true,
    emptyText: 'None controlled',
  },
  { key: 'overdueActions', label: 'Overdue actions', unit: 'count', isLowerBetter: true },
  {
    key: 'inspectionsCurrent',
    label: 'Inspections current',
    unit: 'share',
    emptyText: 'No equipment',
  },
  { key: 'peopleReporting', label: 'People reporting', unit: 'share', emptyText: 'No members' },
  { key: 'jhasReviewed', label: 'JHA reviews done', unit: 'share', emptyText: 'No JHAs' },
];
