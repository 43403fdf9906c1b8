import { defineStarter } from './defineStarter.js';

// prettier-ignore
export const SERVICE_STARTERS = [
  defineStarter({ id: 'patient-transfer', name: 'Move a patient from bed to chair', industries: ['health_care'] }, {
    'Assess the patient and the room': [
      ['Confused or agitated patient strikes out', 3, 2, 'Read the care plan and explain each move first', 'Bring a second person and keep a clear way out'],
      ['Contact with blood or body fluids', 3, 3, 'Clean your hands before and after', 'Wear gloves and whatever the door sign calls for'],
    ],
    'Fit the sling': [
      ['Back strain from reaching and rolling', 4, 3, 'Raise the bed to hip height and lock its wheels', 'Use a slide sheet and two people'],
    ],
    'Lift and lower into the chair': [
      ['Injury while catching a falling patient', 3, 3, 'Use a mechanical lift for anyone who cannot bear weight', 'Check the sling’s size, stitching and loops', 'Lock the chair’s wheels'],
      ['Trip over lines and cords', 3, 2, 'Clear and dry the path before lifting'],
    ],
  }),
  defineStarter({ id: 'fryer', name: 'Drain and clean a deep fryer', industries: ['food_service'] }, {
    'Shut down and drain the oil': [
      ['Burns from hot oil', 4, 3, 'Switch off and let the oil cool before draining', 'Drain into a dry, lidded metal caddy', 'Wear long heat-resistant gloves, an apron and a face shield'],
    ],
    'Take the oil to the waste tank': [
      ['Slip on spilled oil', 4, 3, 'Wheel the closed caddy, never carry it', 'Degrease spills at once and put out a sign', 'Wear slip-resistant shoes'],
    ],
    'Scrub and rinse the vat': [
      ['Caustic cleaner splashes skin or eyes', 3, 4, 'Dilute as the label says and never mix cleaners', 'Check that the eyewash is clear to reach', 'Wear goggles and chemical-resistant gloves'],
    ],
    'Refill and relight': [
      ['Water left in the vat makes the oil erupt', 2, 3, 'Dry the vat and close the drain valve before filling', 'Fill to the line before switching on'],
    ],
  }),
  defineStarter({ id: 'stocking', name: 'Move and shelve heavy boxes', industries: ['retail', 'offices', 'warehousing', 'other'] }, {
    'Move the boxes to the shelves': [
      ['Back strain from lifting', 4, 3, 'Use a cart or pallet jack', 'Split heavy boxes or lift with a second person'],
      ['Trip over wrap, straps or cords', 3, 2, 'Clear the route first and bin wrap as you go', 'Stack the cart below eye level'],
    ],
    'Open the boxes': [
      ['Cut from a box knife', 4, 2, 'Use a self-retracting knife', 'Cut away from your body and your other hand'],
    ],
    'Fill the shelves': [
      ['Fall while reaching a high shelf', 3, 3, 'Use a platform stepladder, never a chair or the shelving'],
      ['Shelf tips or stock falls', 2, 3, 'Anchor tall units to the wall', 'Put heavy items between knee and shoulder height'],
    ],
  }),
];
