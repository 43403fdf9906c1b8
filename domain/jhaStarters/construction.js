import { defineStarter } from './defineStarter.js';

// prettier-ignore
export const CONSTRUCTION_STARTERS = [
  defineStarter({ id: 'ladder', name: 'Work from a ladder', industries: ['construction', 'utilities', 'other'] }, {
    'Carry and set up the ladder': [
      ['Ladder near overhead lines', 3, 5, 'Have the utility de-energize the line', 'Use a fiberglass ladder', 'Stay 10 ft from the line and carry the ladder flat'],
      ['Soft or uneven ground under the feet', 3, 3, 'Set the feet on a firm, level base', 'Set out 1 ft for every 4 ft of height and tie off the top'],
    ],
    'Climb and do the work': [
      ['Fall from the ladder', 3, 4, 'Use a lift or scaffold for long or two-handed work', 'Keep three points of contact and your belt buckle between the rails', 'Extend the rails 3 ft above the landing'],
      ['Tools dropped on people below', 3, 3, 'Cone off the area below', 'Raise tools with a hand line and tether them'],
    ],
    'Take the ladder down': [
      ['Ladder swings or strains the back while lowering', 2, 3, 'Retract it fully before moving it', 'Use two people for a long ladder or in wind'],
    ],
  }),
  defineStarter({ id: 'roof', name: 'Roof work', industries: ['construction'] }, {
    'Inspect the roof and get access': [
      ['Fall through a skylight or weak deck', 3, 5, 'Check the deck from below before anyone goes up', 'Cover, secure and label every skylight and hole'],
      ['Wind, ice or a wet surface', 3, 4, 'Stop in high wind, lightning, frost or rain', 'Wear soft-soled boots with clean tread'],
    ],
    'Lift and stage materials': [
      ['Materials slide or blow off the roof', 3, 4, 'Stack at least 6 ft from the edge and tie down', 'Barricade the ground below'],
    ],
    'Strip and lay the roof': [
      ['Fall from an unprotected edge', 4, 5, 'Fit guardrails at every open edge', 'Otherwise tie off to a rated anchor with an inspected harness', 'Agree on how to rescue a suspended worker'],
      ['Heat illness', 3, 4, 'Do the heavy work early in the day', 'Drink a cup of water every 20 minutes and rest in shade', 'Ease new workers in over their first week'],
    ],
    'Clear the roof': [
      ['Debris thrown to the ground', 3, 3, 'Use a chute or lower debris in a bin', 'Sweep the ground for nails with a magnet'],
    ],
  }),
  defineStarter({ id: 'trench', name: 'Trenching and excavation', industries: ['construction', 'utilities', 'mining'] }, {
    'Locate utilities and mark out': [
      ['Striking a buried gas or power line', 3, 5, 'Call 811 and confirm that every utility has answered', 'Expose marked lines by hand or vacuum before digging'],
    ],
    'Dig the trench': [
      ['Worker struck by the excavator', 3, 5, 'Barricade the swing radius', 'Approach only when the bucket is grounded and the operator signals', 'Wear high-visibility clothing'],
      ['Spoil falls back into the trench', 3, 4, 'Keep spoil and equipment at least 2 ft from the edge'],
    ],
    'Work in the trench': [
      ['Trench wall collapses', 4, 5, 'Slope, shore or shield at 5 ft or deeper, and sooner in poor soil', 'Have the competent person inspect before each shift and after rain', 'Keep a ladder within 25 ft of every worker'],
      ['Low oxygen or gas in the trench', 2, 5, 'Keep engine exhaust away from the trench', 'Test the air before entry where gas could collect'],
    ],
    'Backfill and secure the area': [
      ['Person or vehicle falls into the open trench', 2, 4, 'Backfill or plate over before leaving', 'Fence and light anything left open'],
    ],
  }),
  defineStarter({ id: 'scaffold', name: 'Erect a frame scaffold', industries: ['construction'] }, {
    'Check the parts and set the base': [
      ['Scaffold settles or tips', 3, 5, 'Set base plates on mud sills and level the first lift', 'Tag out bent, cracked or rusted parts'],
      ['Scaffold near overhead lines', 2, 5, 'Have the line de-energized or moved', 'Keep frames and tubes at least 10 ft away'],
    ],
    'Build each lift': [
      ['Fall while fitting frames and planks', 4, 5, 'Fully plank each level and fit top rail and midrail as you go', 'Tie off where the competent person directs', 'Climb the ladder, never the cross braces'],
      ['Parts dropped on people below', 3, 4, 'Barricade the drop zone', 'Hoist parts with a rope and wheel', 'Wear hard hats'],
    ],
    'Tie in, inspect and tag': [
      ['Unfinished scaffold is used by others', 3, 5, 'Tie in before the height passes four times the base width', 'Hang a red tag until the competent person signs it off'],
    ],
  }),
  defineStarter({ id: 'concrete', name: 'Concrete pour', industries: ['construction'] }, {
    'Check forms and rebar': [
      ['Impalement on exposed rebar', 3, 5, 'Bend over or cover rebar with steel-reinforced caps', 'Lay walkways over the mat'],
      ['Formwork fails under load', 2, 5, 'Check shoring against the drawings before the pour', 'Keep everyone out from under the forms'],
    ],
    'Position the truck and pump': [
      ['Reversing mixer strikes a worker', 3, 5, 'Set up a drive-through route', 'Reverse only with a spotter in sight'],
    ],
    'Place and finish the concrete': [
      ['Pump hose whips', 3, 4, 'Stand clear of the tip hose when priming or restarting', 'Release the pressure before opening a blocked line'],
      ['Cement burns to skin and eyes', 4, 2, 'Keep clean water and eyewash at the pour', 'Wear waterproof boots, alkali-resistant gloves and eye protection'],
    ],
    'Cut joints and wash out': [
      ['Silica dust from cutting', 4, 4, 'Use a saw with a water feed', 'Clean up slurry before it dries'],
    ],
  }),
];
