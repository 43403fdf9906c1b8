import { defineStarter } from './defineStarter.js';

// prettier-ignore
export const OUTDOOR_STARTERS = [
  defineStarter({ id: 'tractor', name: 'Run a tractor with a PTO implement', industries: ['agriculture'] }, {
    'Hitch the implement': [
      ['Crushed between tractor and implement', 3, 5, 'Nobody stands between them while the tractor moves', 'Set the brake and stop the engine before fitting pins'],
    ],
    'Connect the PTO and hydraulics': [
      ['Clothing caught in the PTO shaft', 3, 5, 'Check that the master shield and shaft guard are fitted', 'Walk around the shaft, never over it', 'Wear close-fitting clothes and tie back hair'],
      ['Hydraulic oil injected through the skin', 2, 4, 'Release the pressure before coupling', 'Look for leaks with cardboard, never a hand'],
    ],
    'Work the field': [
      ['Tractor rolls over on a slope or ditch edge', 3, 5, 'Keep the rollover frame up and the seat belt on', 'Slow down to turn and stay back from ditches', 'Carry no riders'],
    ],
    'Clear a blockage': [
      ['Reaching into moving parts', 3, 4, 'Disengage the PTO, take the key and wait until everything stops', 'Clear it with a tool'],
    ],
  }),
  defineStarter({ id: 'roadside', name: 'Work beside live traffic', industries: ['transportation', 'utilities', 'construction'] }, {
    'Set out signs and cones': [
      ['Struck by traffic while placing cones', 4, 5, 'Work behind a shadow vehicle with its beacons on', 'Follow the traffic control plan, starting with the first warning sign', 'Wear high-visibility clothing and face the traffic'],
    ],
    'Work inside the closure': [
      ['Vehicle enters the work zone', 3, 5, 'Use barriers and keep the buffer space empty', 'Agree on a warning signal and an escape route'],
      ['Work truck backs over a worker', 3, 5, 'Keep walking routes apart from truck routes', 'Reverse only with a spotter in sight'],
      ['Noise from traffic and tools', 4, 3, 'Move compressors away from the crew', 'Wear hearing protection that lets you hear the warning signal'],
    ],
    'Remove the closure': [
      ['Drivers speed up while cones are collected', 3, 5, 'Remove devices in reverse order, warning signs last', 'Load from the side away from traffic'],
    ],
  }),
];
