- key: fall_from_height
  name: Fall from height
  events: [43, 45]
  minimumSeverity: 5
  terms:
    at/from height, work/working height, fall hazard/protection/arrest/restraint, high up, up high,
    elevated work/platform/walkway/deck/surface, leading edge,
    unprotected/unguarded/open/exposed edge/side, open sided,
    edge + slab|deck|floor|building|platform|cliff|mezzanine|balcony|bridge|$fall, tie/tied off,
    clipped in/on + $missing|harness|lanyard|edge|climb, harness + $missing|$damaged|wearing|expired|anchor,
    lanyard + $damaged|$missing|anchor|shock, lifeline, anchor point,
    guard rail + $missing|$damaged, railing + mezzanine|balcony|platform|deck, edge protection,
    drop off + edge|foot, suspension trauma, rope access, bosun chair, abseil, rappel,
    climbing + rack|racking|silo|bin|tank|formwork|rebar|structure|truss|column,
    walking/walk + beam|joist|top plate|truss|steel|purlin|girder, mezzanine + gate|open|opening,
    second/third/fourth/2nd/3rd/4th/top/upper story/storey + outside|window|edge|exterior|framing,
    not tied/clipped/hooked/harnessed,
    no rail/railing/barrier + floor|deck|landing|platform|edge|level|balcony|loft|mezzanine,
    rail|railing|perimeter cable|barrier + $missing|$damaged + floor|deck|landing|platform|edge|balcony|loft|catwalk|walkway,
    mezzanine|mezz + $missing|edge|rail|gate|chain, foot/ft/meter/metre/story/storey up/drop/fall,
    foot/ft off ground, foot/ft in air, foot/ft above + ground|floor|grade,
    lean/leaning over/out + edge|rail|railing|window|side, srl, yoyo,
    retractable + $missing|$damaged|anchor|lifeline, pfas + anchor|harness|tie, swing fall,
    on top + machine|tank|wall|container|rack|equipment|unit|silo|bin|boiler|form,
    fall to lower level, edge work, straddling + beam|wall|truss|ridge,
    window cleaning/washing + floor|outside|high|ledge, cage/fixed/vertical ladder,
    fall + greater than|more than|over six|over 6|over 4|six foot|potential|possible|risk|danger,
    $fall + ft|meter|metre|6+ foot,
    fall from/off/through/out + story|storey|balcony|mezzanine|platform|beam|bridge|catwalk|loft|rafter|joist|truss|ledge|elevation|formwork|tank|silo|window|wall|transformer|structure|top|steel,
    fall + height|elevation|balcony|mezzanine|catwalk|ledge,
    wash|washing|clean|cleaning + window + floor|story|storey|high|outside|upper,
    high bay + light|bulb|lamp|fixture,
    top + form|formwork|wall|machine|rack + working|walking|standing|off,
    climb + machine|equipment + reach|top|access, pick module + gate|edge|open|rail,
    at/up 10+ foot/ft, at/up 3+ m/meter/metre,
    $fallHeight + off ground|in air|above ground|ledge|platform|climb|$fall, unclip,
    unclipped, unhook + harness|lanyard|move, nothing to + hook|tie|clip|anchor,
    nowhere to + hook|tie|clip|anchor,
    up on + steel|iron|beam|truss|rafter|wall|tank|structure|frame,
    stand|standing|climb|sit|sitting + on guardrail|on guard rail|on handrail|on railing|on rail|over rail|over railing|on ledge|on parapet,
    hanging off/over + side|edge|tank|building|bridge,
    step|walk|back|slide|go + off deck|off edge|off side|off platform|off slab|off end,
    no net/netting + below|under,
    scaling|monkeying|clambering|shimmying + rack|racking|structure|frame|wall|column,
    ledge|sill|outside|edge|open window + 2+ nd/rd/th floor/story/storey/level,
    $fallHeight + to ground|to slab|to floor|to concrete|below|down to
  sources:
    mezzanine, catwalk, balcony, hay loft, steel erection, iron work, ironworker, setting/set truss,
    high rise, gantry walkway, top tank/silo/bin, billboard, mezz, hay mow, top plate,
    connecting steel/iron, metal decking, pipe rack + walk|climb|working, lighting grid/truss,
    grain leg + climb, water tank + climb, height,
    ledge, rafter, purlin
  exclusions: shoulder/waist/knee/head/eye/chest/desk/chair/monitor/bench/table/bed height
  cues: fall, edge, harness, elevated, guard rail, platform, climbing, lanyard, elevation, story,
    storey, high, rafter, joist, truss, beam, ledge, landing, rail, railing, anchor, deck, decking,
    loft, bridge, drop, aloft, steel, iron, purlin, perimeter, unprotected, top, gravity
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
  terms: $fall + roof|rooftop,
    roof + edge|steep|pitch|slope|slip|slippery|wet|icy|frost|harness|tie off|fall protection|guard rail|parapet,
    eave, parapet, roof work/access/hatch, pitch + steep|12|sheeting|slippery|wet|frost|dew,
    roof + $missing|snow|dew|walk|working|ridge|jack|anchor, ridge + roof|walking|working,
    warning line, rake edge, gable + edge|fall|end,
    patch|replace|repair|fix|screw down|lay|paint + tin|sheeting|flashing|membrane|gutter|vent + barn|shed|house|building|garage
  sources:
    roof, rooftop, roofer, shingle, reroof, chimney, solar panel + install|installing|mount, rtu,
    re roof, roofing, tear off, standing seam, tpo, epdm,
    roof membrane, membrane + pull|roll|lay|weld
  exclusions: roof leak + drip|floor|aisle|puddle
  cues: fall, edge, slip, pitch, ridge, sheeting, sheathing, gable, gutter, dormer, valley, fascia,
    soffit, underlayment, felt, solar, slope, dew, hvac unit, satellite dish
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
  terms: skylight, roof light,
    fragile/brittle/rotten/rotted/weak/soft/rusted/corroded roof/deck/decking/floor/sheathing/panel/grating/floorboard,
    fall/step/break/go through + roof|ceiling|floor|deck|decking|panel|drywall|attic|grating,
    fiberglass/translucent panel, ceiling joist,
    roof|deck|decking|floor|subfloor|sheathing|boards|grating + rotten|rotted|spongy|rusted through|give way|wont hold|weak|fragile|brittle|dry rot|termite,
    walking on + ceiling|drywall|ceiling tile|glass, asbestos cement roof,
    attic + joist|step|foot through, smoke vent/dome
  cues: fragile, brittle, attic, spongy, rotten, give way, joist, ceiling, polycarbonate, greenhouse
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
    floor/deck/slab opening/hole/penetration, hole + floor|deck|slab|cover|uncovered|unmarked|$fall,
    open hole/pit/shaft/hatch/manhole/sump/drain/well/stairwell/grate/trapdoor,
    uncovered + pit|opening|manhole|hatch|shaft|sump|drain, elevator/lift shaft, hoistway,
    trap door, wall/stairwell/stair opening, grating + $missing|loose|lifted,
    $fall + pit|shaft|manhole|trench|excavation|hatch|opening|ditch|well,
    inspection/service/lube/oil pit, cover + missing|off + manhole|pit|drain|hatch, cellar hatch,
    hole|opening|cutout|void + plywood|not secured|unsecured|not covered|no cover|no barricade|unguarded|unprotected|stair|duct|step in|step into|walk into|nailed,
    pit|shaft|sump|manhole|hatch|vault|well|chase|trench drain|floor drain|catch basin + open|unguarded|uncovered|no cover|no lid|no barrier|not barricaded|no rail|lid off|lid missing|grate missing|grate removed,
    elevator pit, caisson, drilled shaft/pier, pier hole, raised floor + tile|panel|open,
    missing grate/grating/lid, fall/slip into + vat|tank|kettle|hopper|channel|drain,
    uncovered + floor|deck|hole
  exclusions: spoil|dirt|soil|rock|tool + fall back|fall into,
    rotating/spinning/drive/pto/motor/pump/turning shaft
  cues: hole, pit, shaft, hatch, void, cover, lid, grate, penetration, sump, well, cellar, gap, chase
  suggestion: Falling into an open hole or shaft
  controls:
    - engineering: Cover the opening with a secured cover rated for twice the load, and mark it HOLE [1926.502, 1910.29]
    - engineering: Put a guardrail or rigid barricade around the opening whenever the cover is off [1926.501, 1910.28]
    - administrative: Post an attendant while it is open, and replace the cover before leaving [1910.28]
    - protective_equipment: Tie off with a harness when working at an open shaft or hole [1926.501, 1910.140]

- key: pole_tower_climbing
  name: Fall from a pole or tower
  events: [43, 45]
  minimumSeverity: 5
  terms: pole|tower|mast|turbine|antenna|pylon + climb|$fall|rotten|decayed|top, gaff, gaff out,
    tower work, climber, pole + rot|butt|broken|leaning|cracked|woodpecker|hook|belt|unsound|snap,
    climbing hook/spur/spike/gaff, step bolt, cross arm, on pole + working|cutting out|slip|belt
  sources: utility/power/telephone/wood/wooden pole, cell/transmission/radio/water/lattice tower,
    wind turbine, nacelle, monopole
  cues: pole, tower, climb, hook, spur, antenna, mast, turbine, guy wire
  suggestion: Falling while climbing the pole or tower
  controls:
    - protective_equipment: Stay 100% tied off with a harness and a pole fall-restriction device or twin lanyards (fall arrest) [1926.954, 1910.269]
    - administrative: Inspect, sound and probe the pole or structure before climbing, and brace it if in doubt [1926.964, 1910.269]
    - substitution: Use a bucket truck instead of climbing where there is access
    - administrative: Keep a second climber on the ground, equipped and trained for rescue

- key: stair_fall
  name: Fall on stairs
  events: [41, 42, 43]
  minimumSeverity: 3
  maximumSeverity: 3
  terms: banister, stair tread,
    step + $damaged|icy|wet|slippery|steep|uneven|trip|miss|down, escalator,
    step + rail|no rail|narrow|carrying|basement|cellar|porch|front|back door|entrance|worn|lighting,
    tread + loose|worn|broken, nosing, step down/up + unmarked|unexpected|trip
  sources: stair, staircase, stairway, stairwell, hand rail
  cues: step, fall, landing, tread, riser, flight, downstairs, upstairs, basement, rail, porch
  suggestion: Slipping or tripping on the stairs
  controls:
    - engineering: Fit or repair handrails, and fix loose or worn treads with non-slip nosing [1926.1052, 1910.25]
    - administrative: Keep one hand on the handrail, and carry only loads that you can see over
    - administrative: Keep stairs clear, dry and well lit, and clean up spills and ice at once [1926.25, 1910.22]
    - elimination: Move loads by elevator or hoist instead of the stairs

- key: loading_dock
  name: Loading dock edge or trailer movement
  events: [43, 27]
  minimumSeverity: 4
  terms: dock + edge|open|$fall|gap|drive off|chock|restraint|lock|unsecured,
    dock plate/board/leveler/leveller/door, trailer creep/walk/separation, early departure,
    trailer|truck + pull away|pulling out|drive off|creep|unchocked|not chocked|landing gear,
    forklift + off dock|dock edge,
    driver|truck|trailer|semi + pull off|pull out|pull away|drive away|drove off|leave|left|take off|move|roll + loading|unloading|dock|inside|still in,
    trailer + floor|nose dive|tip|upend + rotten|hole|weak|forklift|jack,
    dock lock/light/ramp/pit/bumper, glad lock, yard ramp, pup trailer,
    trailer + nose|dip|rock|bounce|sag|tip + lift|forklift|loading
  sources: loading dock/bay
  cues: dock, trailer, chock, bay, leveler, door, driver, gap, restraint, shipping, receiving
  activities: unload/load trailer, unload/load truck, receiving
  suggestion: Trailer moving away, or a fall from the dock edge
  controls:
    - engineering: Lock the trailer with a dock restraint or wheel chocks before anyone enters it [1910.178]
    - engineering: Keep the dock door closed, or a barrier or gate across it, when no trailer is there [1910.28]
    - administrative: Hold the driver's keys and use the dock lights until loading is finished
    - administrative: Check that the dock plate is secured and rated for the load, and that the trailer floor is sound [1910.26]
