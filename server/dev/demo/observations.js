import { canAccessSite } from '../../../domain/permissions.js';

// [category, note, photo scenes]
// prettier-ignore
const NOTES = {
  at_risk: [
    ['housekeeping', 'Offcuts and a trailing lead in front of the fire exit', ['offcuts']],
    ['working_at_height', 'Standing on the top step of a stepladder to reach the duct'],
    ['ppe', 'Grinding without a face shield. Stopped and fetched one.'],
    ['vehicles', 'Truck reversed through the gate with no spotter'],
    ['lifting', 'Two people carrying a lintel that needed the hoist'],
    ['electrical', 'Extension cord taped at the plug and still in use'],
    ['chemicals', 'Oil drum weeping, with no drip tray under it', ['spill']],
    ['tools_and_machinery', 'Guard on the circular saw wedged open'],
    ['working_at_height', 'Harness on but not clipped in while moving the lift'],
    ['housekeeping', 'Nails left sticking out of stripped formwork'],
    ['fire', 'Cutting steel beside stacked insulation, no extinguisher nearby'],
    ['ppe', 'No hearing protection next to the breaker'],
    ['procedures', 'Delivery driver walked in without signing in'],
    ['lifting', 'Walked under a suspended load to save time'],
    ['vehicles', 'Forklift traveling with the forks raised'],
    ['housekeeping', 'Banding and shrink wrap left across the walkway'],
    ['electrical', 'Temporary panel left open in the rain'],
  ],
  safe: [
    ['working_at_height', 'Scaffold fully boarded, both rails in and the tag up to date', ['scaffold']],
    ['ppe', 'Whole crew in gloves and glasses for the strip-out'],
    ['procedures', 'Crew stopped and redid the JHA when the wind picked up'],
    ['lifting', 'Tag lines and a clear exclusion zone for the steel delivery'],
    ['housekeeping', 'Stairs swept and clear at the end of the shift'],
    ['vehicles', 'Spotter held the walkway until the truck had stopped'],
    ['electrical', 'Locked out and tested for dead before opening the panel'],
    ['tools_and_machinery', 'Wet cutting with the guard down, no visible dust'],
    ['fire', 'Fire watch stayed the full 30 minutes after welding'],
    ['chemicals', 'Fuel cans labeled and back in the fuel store'],
    ['working_at_height', 'Ladder tied off and three rungs past the landing'],
    ['procedures', 'New starter was walked through the site before picking up a tool'],
    ['housekeeping', 'Leads hung on hooks, off the floor'],
    ['lifting', 'Used the panel trolley instead of carrying sheets'],
    ['ppe', 'Swapped a cracked hard hat without being asked'],
    ['vehicles', 'Seat belt on and horn at every blind corner'],
  ],
};

// Counts in each period, newest first. The first period is the site score's window.
const PERIODS = [
  { lastDay: -1, dayCount: 27 },
  { lastDay: -31, dayCount: 52 },
];
const COUNTS_BY_SITE = {
  north: { at_risk: [11, 14], safe: [10, 17] },
  harbor: { at_risk: [4, 6], safe: [3, 7] },
  mill: { at_risk: [3, 4], safe: [2, 5] },
  workshop: { at_risk: [1, 2], safe: [2, 3] },
};
const NOTE_OFFSET_PER_SITE = 4;
const TIMES = ['07:50', '13:25', '09:35', '15:10', '10:45', '08:20', '14:05'];

const listDays = (counts) =>
  PERIODS.flatMap(({ lastDay, dayCount }, periodIndex) =>
    Array.from(
      { length: counts[periodIndex] },
      (_, index) => lastDay - Math.floor((index * dayCount) / counts[periodIndex]),
    ),
  );

export function addDemoObservations(timeline) {
  for (const [kind, notes] of Object.entries(NOTES)) {
    for (const [siteIndex, [siteKey, counts]] of Object.entries(COUNTS_BY_SITE).entries()) {
      const siteId = timeline.sites[siteKey].id;
      const crew = Object.values(timeline.members).filter(
        (member) => member.role !== 'admin' && canAccessSite(member, siteId),
      );
      for (const [index, day] of listDays(counts[kind]).entries()) {
        const [category, note, scenes] =
          notes[(index + siteIndex * NOTE_OFFSET_PER_SITE) % notes.length];
        const author = crew[index % crew.length];
        const photoKeys =
          siteIndex === 0 && index < notes.length ? timeline.addPhotos(author, scenes) : [];
        const time = TIMES[(index + notes.length) % TIMES.length];
        const values = { siteId, kind, category, note, photoKeys };
        timeline.create(timeline.getInstant(day - siteIndex, time), author, 'observation', values);
      }
    }
  }
}
