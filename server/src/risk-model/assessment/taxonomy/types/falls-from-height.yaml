- key: fall_from_height
  name: Fall from height
  events: [43, 45]
  minimumSeverity: 5
  terms:
    at/from height, work/working height, fall hazard/protection/arrest/restraint, height, high up, up high, elevated work/platform/walkway/deck/surface,
    leading edge, unprotected/unguarded/open/exposed edge/side, open sided, edge + slab|deck|floor|building|platform|cliff|mezzanine|balcony|bridge|$fall,
    tie/tied off, tied in, clipped in/on, hooked up + not, harness + $missing|$damaged|wearing|expired|anchor, lanyard + $damaged|$missing|anchor|shock, lifeline,
    anchor point, guard rail + $missing|$damaged, railing + mezzanine|balcony|platform|deck, edge protection, lower level, drop off + edge|foot,
    $fall + story|storey|balcony|mezzanine|platform|beam|bridge|catwalk|loft|rafter|joist|truss|ledge|elevation|formwork|tank|silo|rack|racking|window|wall,
    suspension trauma, rope access, bosun chair, abseil, rappel, climbing + rack|racking|silo|bin|tank|formwork|rebar|structure|truss|column,
    walking/walk + beam|joist|top plate|truss|steel|purlin|girder, mezzanine + gate|open|opening, second/third/fourth/2nd/3rd/4th/top/upper story/storey + outside|window|edge|exterior|framing
  sources: mezzanine, catwalk, balcony, hay loft, steel erection, iron work, ironworker, setting/set truss, high rise, gantry walkway, top tank/silo/bin, billboard
  cues: fall, edge, harness, elevated, guard rail, platform, climbing, lanyard, elevation
  activities: decking, framing, truss, joist, cladding, siding, erect steel, gutter
  suggestion: Falling from an unprotected edge
  controls:
    - engineering: Put guardrails with a top rail, midrail and toeboard on every open edge before work starts [1926.502, 1910.29]
    - protective_equipment: Wear an inspected full-body harness and tie off to a rated anchor the whole time (fall arrest) [1926.502, 1910.140]
    - elimination: Assemble at ground level, or use a lift or extension tools so that nobody works at the edge
    - administrative: Agree on the fall protection and rescue plan, and check fall clearance, before anyone goes up [1926.501, 1910.28]
    - administrative: Tag out any harness, lanyard or lifeline that is cut, worn or has stopped a fall [1926.502, 1910.140]
    - engineering: Keep the mezzanine or loading gate closed, or use a pivot gate that always guards the edge [1910.28]
- key: roof_fall
  name: Fall from a roof
  events: [43, 45]
  minimumSeverity: 5
  terms: $fall + roof|rooftop, roof + edge|steep|pitch|slope|slip|slippery|wet|icy|frost|harness|tie off|fall protection|guard rail|parapet, eave, parapet, roof work/access/hatch
  sources: roof, rooftop, roofer, shingle, reroof, chimney, solar panel + install|installing|mount
  cues: fall, edge, slip
  activities: gutter, flashing, underlayment, tear off
  suggestion: Falling from the roof edge
  controls:
    - protective_equipment: Wear a full-body harness tied off to a rated roof anchor from the moment you leave the ladder (fall arrest) [1926.502, 1910.140]
    - engineering: Set guardrails along the roof edge, or a warning line at least 6 ft back on a low-slope roof [1926.501, 1910.28]
    - engineering: Cover or guard every skylight and roof opening before work starts [1926.501, 1910.28]
    - administrative: Stay off the roof when it is wet, icy or windy, and keep materials back from the edge
    - elimination: Inspect or reach the work from the ground, a lift or a drone where you can
- key: fragile_surface
  name: Fall through a skylight or weak surface
  events: [43]
  minimumSeverity: 5
  terms:
    skylight, roof light, fragile/brittle/rotten/rotted/weak/soft/rusted/corroded roof/deck/decking/floor/sheathing/panel/grating/floorboard,
    fall/step/break/go through + roof|ceiling|floor|deck|decking|panel|drywall|attic|grating, fiberglass/translucent panel, ceiling joist
  cues: fragile, brittle, attic
  activities: roof, attic
  suggestion: Falling through a skylight or weak decking
  controls:
    - engineering: Fit a secured, load-rated cover, screen or guardrail at every skylight and weak area [1926.501, 1910.28]
    - protective_equipment: Wear a harness tied off to a rated anchor wherever the surface is unproven (fall arrest) [1926.502, 1910.140]
    - engineering: Lay crawl boards or walk planks across the joists or purlins, and stay on them
    - administrative: Check the deck from below for rot and rust, and mark no-step areas before anyone walks on it [1926.501, 1910.22]
    - elimination: Work from underneath on a lift or scaffold
- key: floor_opening
  name: Fall into a hole or shaft
  events: [43]
  minimumSeverity: 4
  terms:
    floor/deck/slab opening/hole/penetration, hole + floor|deck|slab|cover|uncovered|unmarked|$fall, open hole/pit/shaft/hatch/manhole/sump/drain/well/stairwell/grate/trapdoor,
    uncovered + pit|opening|manhole|hatch|shaft|sump|drain, elevator/lift shaft, hoistway, trap door, wall/stairwell/stair opening, grating + $missing|loose|lifted,
    $fall + pit|shaft|manhole|trench|excavation|hatch|opening|ditch|well, inspection/service/lube/oil pit, cover + missing|off + manhole|pit|drain|hatch, cellar hatch
  cues: hole, opening, pit, shaft, hatch
  suggestion: Falling into an open hole or shaft
  controls:
    - engineering: Cover the opening with a secured cover rated for twice the load, and mark it HOLE [1926.502, 1910.29]
    - engineering: Put a guardrail or rigid barricade around the opening whenever the cover is off [1926.501, 1910.28]
    - administrative: Post an attendant while it is open, and replace the cover before leaving [1910.28]
    - protective_equipment: Tie off with a harness when working at an open shaft or hole [1926.501, 1910.140]
- key: ladder_fall
  name: Fall from a ladder
  events: [43, 44]
  minimumSeverity: 4
  terms: ladder + $fall|$damaged|slip|slide|tip|kick out|overreach|reaching|unsecured|tied|footing|uneven|top step|top rung|lean|climb|carry up|short|working, rung, three/3 point contact, stilts
  sources: ladder, step ladder, extension ladder, aframe, orchard ladder
  cues: fall, climb, overreach
  activities: ceiling, gutter, light fixture, light bulb, lamp, paint wall, hang, overhead, smoke detector, access roof, prune
  suggestion: Falling from a ladder
  controls:
    - administrative: Keep three points of contact, stay off the top two steps, and move the ladder instead of overreaching [1926.1053, 1910.23]
    - engineering: Set the ladder on firm, level ground; pitch an extension ladder 4 to 1, secure it and extend it 3 ft past the landing [1926.1053, 1910.23]
    - substitution: Use a scissor lift, scaffold or platform ladder for long or two-handed work
    - administrative: Inspect the ladder before use, and tag out and replace a damaged one [1926.1053, 1910.23]
    - administrative: Raise tools and materials with a hand line or tool belt, not in your hands [1926.1053, 1910.23]
- key: scaffold
  name: Scaffold fall or collapse
  events: [43, 62, 65]
  minimumSeverity: 5
  terms: scaffold|scaff|staging + $fall|$damaged|$missing|collapse|plank|guard rail|tip|overloaded|incomplete|tag|gap|climb|erect|dismantle, swing stage, mast climber, pump jack, ladder jack
  sources: scaffold, scaff, baker rack, rolling/mobile tower, trestle, suspended platform, window washing + platform|cradle|rig
  cues: fall, plank, collapse, staging
  activities: brickwork, bricklaying, stucco, render, facade, repoint
  suggestion: Falling from the scaffold
  controls:
    - engineering: Fully plank each level and fit guardrails, midrails and toeboards on all open sides [1926.451]
    - administrative: Have a competent person inspect and tag the scaffold before each shift, and stay within its load rating [1926.451]
    - engineering: Set it on base plates and mudsills, brace it and tie it in; lock the casters on a rolling tower [1926.451]
    - protective_equipment: Wear a harness on an independent anchor when erecting, dismantling or on a suspended scaffold (fall arrest) [1926.451]
    - administrative: Climb by the ladder or stair tower, never the cross braces [1926.451]
- key: aerial_lift
  name: Aerial lift fall, tip-over or entrapment
  events: [43, 27, 64]
  minimumSeverity: 5
  terms:
    boom lift|scissor lift|man lift|aerial lift|bucket truck|cherry picker|mewp|order picker|basket + $fall|$overturn|harness|lanyard|tie off|tied off|crush|pinned|wind|slope|ejected|rail|lean|uneven|soft ground,
    lift + tip over|harness|lanyard|tied off|ejected|fall from|fall off|fall out|standing on rail, lifted|riding|standing|raised + on fork|on pallet + forklift|fork, man basket
  sources: boom/scissor/man/aerial/personnel/spider/genie lift, bucket truck, cherry picker, mewp, ewp, awp, jlg, genie, skyjack, aerial platform/device, order/stock picker, elevating work platform
  cues: fall, basket, boom, lift
  suggestion: Falling from the lift, or the lift tipping over
  controls:
    - protective_equipment: Wear a harness with a short lanyard clipped to the lift's anchor point [1926.453, 1910.67]
    - engineering: Set up on firm, level ground clear of holes and drop-offs, with outriggers down and the gate closed [1926.453, 1910.67]
    - administrative: Only trained operators, after a pre-use inspection; keep both feet on the floor and never climb the rails [1926.453, 1910.67]
    - administrative: Check overhead for beams and power lines, use a spotter, and come down when wind passes the lift's limit
    - substitution: Lift people only in a platform built for it, never on forks, a pallet or a bucket [1910.178]
- key: pole_tower_climbing
  name: Fall from a pole or tower
  events: [43, 45]
  minimumSeverity: 5
  terms: pole|tower|mast|turbine|antenna|pylon + climb|$fall|rotten|decayed|top, gaff, gaff out, tower work, climber
  sources: utility/power/telephone/wood/wooden pole, cell/transmission/radio/water/lattice tower, wind turbine, nacelle, monopole
  cues: pole, tower, fall
  suggestion: Falling while climbing the pole or tower
  controls:
    - protective_equipment: Stay 100% tied off with a harness and a pole fall-restriction device or twin lanyards (fall arrest) [1926.954, 1910.269]
    - administrative: Inspect, sound and probe the pole or structure before climbing, and brace it if in doubt [1926.964, 1910.269]
    - substitution: Use a bucket truck instead of climbing where there is access
    - administrative: Keep a second climber on the ground, equipped and trained for rescue
- key: improvised_step
  name: Fall from a stool, chair or makeshift step
  events: [43]
  minimumSeverity: 3
  maximumSeverity: 3
  terms:
    stand/standing/stood/climb/step on/onto + chair|stool|bucket|box|crate|desk|table|counter|shelf|pallet|cart|bin, step/kick/foot stool, hop up,
    climb + shelf|shelving, chair + reach|$damaged|tip|roll away|$fall, reach + top shelf|high shelf, milk crate
  cues: stool, chair
  activities: top shelf, high shelf, decoration, display, signage
  suggestion: Falling from a stool or makeshift step while reaching up
  controls:
    - substitution: Use a step stool or stepladder of the right height, never a chair, box or shelf [1910.23]
    - elimination: Store what you use often between knee and shoulder height
    - administrative: Keep a stepladder close by, inspect it, and set it on a level floor [1910.23]
    - administrative: Take a broken or wobbly chair or stool out of use and report it
- key: stair_fall
  name: Fall on stairs
  events: [41, 42, 43]
  minimumSeverity: 3
  maximumSeverity: 3
  terms: stair, staircase, stairway, stairwell, hand rail, banister, stair tread, step + $damaged|icy|wet|slippery|steep|uneven|trip|miss|down, escalator
  cues: step, fall, landing
  suggestion: Slipping or tripping on the stairs
  controls:
    - engineering: Fit or repair handrails, and fix loose or worn treads with non-slip nosing [1926.1052, 1910.25]
    - administrative: Keep one hand on the handrail, and carry only loads that you can see over
    - administrative: Keep stairs clear, dry and well lit, and clean up spills and ice at once [1926.25, 1910.22]
    - elimination: Move loads by elevator or hoist instead of the stairs
- key: vehicle_fall
  name: Fall from a truck, trailer or machine
  events: [43, 44]
  minimumSeverity: 4
  terms:
    fall off/from/out + $vehicle|flatbed|cab|tanker|tailgate|tractor|equipment|machine|load, jump/jumping off/down/from/out + $vehicle|flatbed|cab|tailgate|tractor|equipment|forklift,
    climb + $vehicle|flatbed|cab|tanker|load|equipment|rail car|combine|excavator|tractor, tarping, tarp + load|flatbed|trailer, top + tanker|trailer|truck|load|rail car,
    mounting dismounting, dismount, getting in/out/off/down/on + cab|truck|equipment|machine|tractor, lift gate, tail lift, truck bed + stand|slip
  cues: flatbed, cab, tailgate, tanker
  activities: flatbed, strap load, secure load, unload truck, tanker
  suggestion: Falling while climbing on or off the truck
  controls:
    - administrative: Face the vehicle, keep three points of contact on the steps and handholds, and never jump down
    - elimination: Strap, tarp and check the load from the ground
    - engineering: Use a loading platform with guardrails, or a rolling stair, to reach the bed or top
    - protective_equipment: Tie off with a harness to an overhead line when you must work on top (fall protection) [1910.140]
    - administrative: Clear mud, ice and oil from steps and boots before climbing
- key: loading_dock
  name: Loading dock edge or trailer movement
  events: [43, 27]
  minimumSeverity: 4
  terms:
    dock + edge|open|$fall|gap|drive off|chock|restraint|lock|unsecured, dock plate/board/leveler/leveller/door, trailer creep/walk/separation, early departure,
    trailer|truck + pull away|pulling out|drive off|creep|unchocked|not chocked|landing gear, forklift + off dock|dock edge
  sources: loading dock/bay
  cues: dock, trailer, chock
  activities: unload/load trailer, unload/load truck, receiving
  suggestion: Trailer moving away, or a fall from the dock edge
  controls:
    - engineering: Lock the trailer with a dock restraint or wheel chocks before anyone enters it [1910.178]
    - engineering: Keep the dock door closed, or a barrier or gate across it, when no trailer is there [1910.28]
    - administrative: Hold the driver's keys and use the dock lights until loading is finished
    - administrative: Check that the dock plate is secured and rated for the load, and that the trailer floor is sound [1910.26]
