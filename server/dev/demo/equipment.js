import { STARTER_CHECKLISTS } from '../../../domain/starterChecklists.js';

const FIRST_DAY = -84;

const INSPECTOR_KEYS = {
  north: ['lee', 'dana', 'jo'],
  harbor: ['kenji', 'aisha'],
  mill: ['marcus', 'dana'],
  workshop: ['tom', 'kenji'],
};

// By site: [name, tag, category, location, interval in days, days since the last inspection].
const EQUIPMENT = {
  north: [
    ['Forklift FL-01', '000416', 'Forklift', 'Laydown area', 30, 9],
    ['Forklift FL-02', '000417', 'Forklift', 'Loading dock', 30, 16],
    ['Telehandler TH-1', '000431', 'Forklift', 'Gate 2', 30, 4],
    ['Scissor lift SL-1', 'MEWP-001', 'Aerial lift', 'Level 2', 30, 24],
    ['Boom lift 45 ft', 'MEWP-004', 'Aerial lift', 'East face', 30, 11],
    ['Extension ladder 24 ft', 'LAD-011', 'Ladder', 'Container 1', 30, 33],
    ['Step ladder 8 ft', 'LAD-014', 'Ladder', 'Level 3', 90, 40],
    ['Platform ladder 6 ft', 'LAD-015', 'Ladder', 'Level 1', 90, 40],
    ['East face scaffold', 'SCF-002', 'Scaffold', 'East face', 14, 3],
    ['Stair tower', 'SCF-003', 'Scaffold', 'North corner', 14, 5],
    ['Harness H-05', 'HAR-005', 'Harness', 'Container 2', 90, 52],
    ['Harness H-06', 'HAR-006', 'Harness', 'Container 2', 90, 52],
    ['Harness H-07', 'HAR-007', 'Harness', 'Container 2', 60, 61],
    ['Harness H-09', 'HAR-009', 'Harness', 'Container 2', 90, null],
    ['Web sling 2 t', 'SLG-004', 'Sling', 'Rigging box', 30, 3],
    ['Chain sling 4 t', 'SLG-006', 'Sling', 'Rigging box', 90, 35],
    ['Tower crane', 'CRN-001', 'Crane', 'Core', 30, 13],
    ['Extinguisher, dock door', 'EXT-019', 'Extinguisher', 'Loading dock', 30, 12],
    ['Extinguisher, site office', 'EXT-020', 'Extinguisher', 'Site office', 30, 12],
    ['Extinguisher, fuel store', 'EXT-021', 'Extinguisher', 'Fuel store', 30, 12],
    ['Concrete saw 14 in', 'PWR-031', 'Power tool', 'Container 1', 90, 20],
    ['Rotary hammer', 'PWR-034', 'Power tool', 'Container 1', 90, 66],
    ['Crew truck 3', 'VEH-003', 'Vehicle', 'Parking', 30, 18],
    ['Generator 20 kW', 'GEN-002', 'General use', 'Fuel store', 90, 29],
  ],
  harbor: [
    ['Forklift FL-03', '000418', 'Forklift', 'Bay 1', 30, 7],
    ['Forklift FL-04', '000419', 'Forklift', 'Bay 4', 30, 27],
    ['Reach truck RT-1', '000425', 'Forklift', 'Racking', 30, 14],
    ['Scissor lift SL-2', 'MEWP-002', 'Aerial lift', 'Racking', 30, 20],
    ['Rolling ladder 10 ft', 'LAD-021', 'Ladder', 'Racking', 90, 45],
    ['Wire rope sling 5 t', 'SLG-011', 'Sling', 'Quay', 90, 31],
    ['Gantry crane 10 t', 'CRN-002', 'Crane', 'Quay', 30, 6],
    ['Extinguisher, charging bay', 'EXT-031', 'Extinguisher', 'Charging bay', 30, 19],
    ['Flatbed truck 1', 'VEH-001', 'Vehicle', 'Yard', 30, 2],
    ['Dock leveler 2', 'GEN-011', 'General use', 'Bay 2', 180, 70],
  ],
  mill: [
    ['Boom lift 60 ft', 'MEWP-005', 'Aerial lift', 'Street side', 30, 8],
    ['Extension ladder 32 ft', 'LAD-031', 'Ladder', 'Van', 90, 22],
    ['Mobile tower 5 m', 'SCF-007', 'Scaffold', 'Atrium', 14, 1],
    ['Harness H-11', 'HAR-011', 'Harness', 'Van', 90, 15],
    ['Harness H-12', 'HAR-012', 'Harness', 'Van', 90, 15],
    ['Extinguisher, hot work', 'EXT-041', 'Extinguisher', 'Roof', 30, 10],
    ['Framing nailer', 'PWR-052', 'Power tool', 'Van', 90, 38],
    ['Service van 2', 'VEH-002', 'Vehicle', 'Street side', 30, 17],
  ],
  workshop: [
    ['Table saw', 'PWR-061', 'Power tool', 'Wood shop', 30, 21],
    ['Bench grinder', 'PWR-062', 'Power tool', 'Metal shop', 30, 21],
    ['Angle grinder 9 in', 'PWR-064', 'Power tool', 'Metal shop', 90, 48],
    ['Jib crane 1 t', 'CRN-003', 'Crane', 'Metal shop', 90, 57],
    ['Extinguisher, paint store', 'EXT-051', 'Extinguisher', 'Paint store', 30, 5],
    ['Air compressor', 'GEN-021', 'General use', 'Plant room', 180, 75],
  ],
};

/** `failure` is `[item label, note]`. */
function buildItems(category, failure = []) {
  const [failedLabel, note] = failure;
  return STARTER_CHECKLISTS[category].map((label) =>
    label === failedLabel ? { label, result: 'fail', note } : { label, result: 'pass' },
  );
}

function addItem(timeline, siteKey, row, index) {
  const [name, tagCode, category, location, inspectionIntervalDays, daysSinceInspection] = row;
  const values = { name, tagCode, category, location, inspectionIntervalDays };
  const id = timeline.create(
    timeline.getInstant(FIRST_DAY, '05:00'),
    timeline.members.maria,
    'equipment',
    {
      ...values,
      siteId: timeline.sites[siteKey].id,
    },
  );
  const inspectorKeys = INSPECTOR_KEYS[siteKey];
  const inspector = timeline.members[inspectorKeys[index % inspectorKeys.length]];
  const lastDay = daysSinceInspection === null ? -Infinity : -daysSinceInspection;
  for (let day = lastDay; day > FIRST_DAY; day -= inspectionIntervalDays) {
    const at = timeline.getInstant(day, `07:${10 + index}`);
    timeline.create(at, inspector, 'inspection', { equipmentId: id, items: buildItems(category) });
  }
  return [tagCode, id];
}

/** Adds 48 items with their inspections, and leaves their IDs in `timeline.equipmentIdsByTag`. */
export function addDemoEquipment(timeline) {
  const entries = Object.entries(EQUIPMENT).flatMap(([siteKey, rows]) =>
    rows.map((row, index) => addItem(timeline, siteKey, row, index)),
  );
  timeline.equipmentIdsByTag = Object.fromEntries(entries);

  const checkForklift = (day, failure) =>
    timeline.create(timeline.getInstant(day, '06:40'), timeline.members.lee, 'inspection', {
      equipmentId: timeline.equipmentIdsByTag['000417'],
      kind: 'pre_use',
      items: buildItems('Forklift', failure),
    });
  checkForklift(-3);
  checkForklift(-2);
  checkForklift(-1, ['Brakes and steering', 'Pedal sinks to the floor']);
}
