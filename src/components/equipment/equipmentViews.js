const SECTION_TITLES = { in_service: 'In service', retired: 'Retired' };

const hasStatus = (status) => (entry) => entry.equipment.status === status;
const hasScheduleState = (state) => (entry) => entry.schedule.state === state;

/** The chips above the equipment list. */
export const EQUIPMENT_VIEWS = {
  all: { label: 'All', includes: () => true },
  overdue: { label: 'Overdue', includes: hasScheduleState('overdue') },
  outOfService: { label: 'Out of service', includes: hasStatus('out_of_service') },
  dueSoon: { label: 'Due in 7 days', includes: hasScheduleState('due_soon') },
  neverInspected: { label: 'Never inspected', includes: hasScheduleState('never_inspected') },
  retired: { label: 'Retired', includes: hasStatus('retired') },
};

/** Returns a chip for each view that has entries, and for "All" and `selectedView` in any case. */
export const createViewOptions = (entries, selectedView) =>
  Object.entries(EQUIPMENT_VIEWS).flatMap(([value, { label, includes }]) => {
    const count = entries.filter(includes).length;
    const isListed = count > 0 || value === 'all' || value === selectedView;
    return isListed ? { value, label: `${label} ${count}` } : [];
  });

export const getSectionTitle = (entry) => SECTION_TITLES[entry.condition] ?? 'Needs attention';
