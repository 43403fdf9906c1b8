import { defineStarter } from './defineStarter.js';

// prettier-ignore
export const INDUSTRIAL_STARTERS = [
  defineStarter({ id: 'lockout', name: 'Service a machine under lockout', industries: ['manufacturing', 'mining', 'utilities', 'agriculture'] }, {
    'Shut down and isolate': [
      ['Machine starts unexpectedly', 3, 5, 'Isolate every energy source in the machine’s procedure', 'Each person hangs their own lock and keeps the key', 'Tell the operators before you start'],
      ['Arc flash at the disconnect', 2, 4, 'Stop the motor before opening the disconnect', 'Stand to the side and turn your face away'],
    ],
    'Release stored energy and verify': [
      ['Trapped pressure, springs or raised parts', 3, 5, 'Bleed air and hydraulic lines to zero', 'Lower or block anything that can drop', 'Try the start button before reaching in'],
    ],
    'Do the repair': [
      ['Cuts and pinches from parts', 3, 3, 'Support heavy parts with a hoist', 'Cover blades and wear cut-resistant gloves'],
    ],
    'Refit guards and restart': [
      ['Someone is in the machine at restart', 2, 5, 'Refit every guard and count people and tools', 'Each person removes only their own lock'],
    ],
  }),
  defineStarter({ id: 'hot-work', name: 'Welding and hot work', industries: ['manufacturing', 'construction', 'mining'] }, {
    'Prepare the area': [
      ['Sparks ignite nearby material', 3, 5, 'Move the work to the welding bay if you can', 'Clear or cover combustibles within 35 ft', 'Get a hot work permit and bring an extinguisher'],
      ['Gas cylinder leaks or falls', 2, 5, 'Chain cylinders upright, away from sparks', 'Leak-test hoses and check the flashback arrestors'],
    ],
    'Weld or cut': [
      ['Welding fume', 4, 3, 'Strip paint and coatings from the joint', 'Keep the extraction hood close to the arc'],
      ['Arc eye and burns', 4, 2, 'Put screens around the work', 'Wear the right lens shade and flame-resistant clothing'],
    ],
    'Grind the weld': [
      ['Grinding disc bursts', 2, 4, 'Keep the guard on and match the disc to the grinder’s speed', 'Wear a face shield over safety glasses'],
    ],
    'Shut down and keep fire watch': [
      ['Smoldering fire after the crew leaves', 2, 5, 'Keep a fire watch for at least 30 minutes, or longer if the permit says', 'Check behind walls and on the floor below'],
    ],
  }),
  defineStarter({ id: 'confined-space', name: 'Confined space entry', industries: ['utilities', 'manufacturing', 'agriculture', 'mining'] }, {
    'Isolate and open the space': [
      ['Liquid, gas or material flows in', 3, 5, 'Do the job from outside if you can', 'Blank or disconnect lines and lock out mixers and pumps'],
      ['Fall into the opening', 2, 4, 'Put a guardrail around the opening'],
    ],
    'Test and ventilate': [
      ['Low oxygen, or toxic or flammable gas', 4, 5, 'Ventilate with fresh air for the whole entry', 'Test oxygen, then flammables, then toxics, at top, middle and bottom', 'Wear a bump-tested monitor and leave if it alarms'],
    ],
    'Enter and do the work': [
      ['Entrant collapses and a rescuer follows them in', 2, 5, 'Attach a harness and retrieval line to a winch', 'The attendant stays outside and in contact', 'Confirm that the rescue team is available before entry'],
    ],
    'Exit and close the permit': [
      ['Person or tools left inside', 1, 5, 'Check everyone out against the entry log before closing'],
    ],
  }),
  defineStarter({ id: 'forklift', name: 'Unload a trailer by forklift', industries: ['warehousing', 'transportation', 'retail', 'manufacturing'] }, {
    'Secure the trailer': [
      ['Trailer pulls away or creeps from the dock', 3, 5, 'Engage the restraint or chock the wheels', 'Hold the driver’s keys until unloading ends', 'Put jack stands under an uncoupled trailer'],
      ['Shifted freight falls when the doors open', 3, 3, 'Open one door at a time and stand behind it'],
    ],
    'Drive in and lift the pallets': [
      ['Forklift strikes a pedestrian', 3, 5, 'Close the dock lane to people on foot', 'Sound the horn at doors and drive in reverse if the load blocks your view'],
      ['Forklift tips or breaks through the floor', 2, 5, 'Check the trailer floor and the dock plate’s rating', 'Travel with the forks low', 'Wear the seat belt'],
    ],
    'Put the load away': [
      ['Pallet falls from the rack', 2, 4, 'Rewrap or restack unstable pallets', 'Keep to the rack’s load limit and clear the next aisle'],
    ],
  }),
  defineStarter({ id: 'electrical-panel', name: 'Replace a breaker in a panel', industries: ['utilities', 'construction', 'manufacturing'] }, {
    'Identify and isolate the supply': [
      ['Wrong circuit or a second supply is left live', 3, 5, 'Trace every source on the drawings, generators and solar included', 'Lock and tag the upstream disconnect'],
    ],
    'Open the panel and test for voltage': [
      ['Shock or arc flash while testing', 3, 5, 'Only a qualified person works inside the boundary', 'Prove the meter on a live source before and after testing', 'Wear the gloves and arc-rated gear that the label calls for'],
    ],
    'Replace the breaker': [
      ['Cuts on the enclosure and conductors', 3, 1, 'Light the panel well', 'Wear cut-resistant gloves'],
    ],
    'Close up and restore power': [
      ['Fault when power is restored', 2, 4, 'Torque the terminals and account for every tool', 'Refit the cover and stand to the side to switch on'],
    ],
  }),
];
