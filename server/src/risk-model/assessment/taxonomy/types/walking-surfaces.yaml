- key: slippery_floor
  name: Slip on a wet or greasy floor
  events: [41, 42]
  minimumSeverity: 3
  maximumSeverity: 3
  terms: slip, slippery, slick, slippy, wet|greasy|oily|waxed|polished|soapy|mopped|damp + $floor,
    puddle, mop, spillage, standing water,
    spill|spilt|leak|drip + $floor|coffee|drink|milk|juice|soda|food,
    water|oil|grease|ice|food|fluid|coolant|condensation|grape|soap|produce|sawdust + on floor,
    slip/slips trip fall, slip fall,
    water|oil|grease|liquid|suds|slime|sauce|ice cube|rain|snow melt|flour|pellet + $floor,
    $leak + roof|ceiling|cooler|case|fridge|freezer|ice machine|sink|toilet|dishwasher|aisle|water|oil|machine,
    wet + sign|step|shoe|boot|area|spot|patch|plate|concrete|metal|plywood|plastic, skid,
    lose/losing footing/traction, tracked in,
    floor + just cleaned|being cleaned|wax|stripping|scrubber,
    drain + backing up|backed up|overflow|clogged, no mat, banana peel, smooth sole, slimy,
    $floor + soaked|flooded|soaking|covered in|coated|always wet|slimy|sticky,
    oil|grease|water|liquid|spill + on step|on stair, on floor + spilled|leaked|wet|puddle|slick,
    $chemical|polymer|paint|foam|syrup + on floor
  exclusions: fall from + floor
  cues: wet, spill, fall, floor, grease, oily, leak, water, puddle, damp, greasy, tile, mat, drip,
    traction, shoe, bathroom, restroom, shower, sink, kitchen, soapy, condensation, lobby, entrance,
    rain
  activities:
    mop, wash, rinse, wash down, hose down, clean floor, dish, kitchen, shower, bathe, wax, fryer,
    defrost
  suggestion: Slipping on a wet or greasy floor
  controls:
    - elimination: Clean up spills at once, dry the floor and fix the leak that caused them [1926.25, 1910.22]
    - administrative: Put out wet floor signs or cones, and keep people off until it is dry
    - protective_equipment: Wear slip-resistant shoes or boots with good tread
    - engineering: Lay non-slip drainage mats or absorbent where the floor gets wet or greasy [1910.22]

- key: ice_and_mud
  name: Slip on ice, snow or mud
  events: [41, 42]
  minimumSeverity: 3
  maximumSeverity: 3
  terms: icy, black ice,
    ice|snow|frost|sleet|frozen + slip|slippery|$floor|parking lot|lot|car park|step|yard|build up|patch,
    muddy, mud + slip|slippery|$floor|site|deep, wet grass/leaves, slush, algae,
    ice|snow|frost + door|entrance|stair|dock|driveway|porch|outside|walk|freezer floor|unsalted|covered,
    unsalted, not salted/gritted, freezing rain, mud + boot|stuck|rain|walking|everywhere,
    muddy|icy + $floor
  cues: ice, snow, mud, frost, slip, salt, frozen, winter, sidewalk, thaw, slop, muck, clay
  activities: snow, deice
  suggestion: Slipping on ice or mud
  controls:
    - elimination: Clear snow, ice and mud from walkways, and spread salt, sand or grit before the shift [1926.25, 1910.22]
    - protective_equipment: Wear slip-resistant boots with deep tread, and ice cleats for traction on ice
    - engineering: Lay gravel, mats or boards on the routes that stay slippery
    - administrative: Mark a treated route, take short steps and keep your hands free

- key: trip
  name: Trip over cords or clutter
  events: [41, 42]
  minimumSeverity: 2
  maximumSeverity: 3
  terms: trip, stumble, clutter, cluttered, messy, untidy, poor/bad housekeeping,
    trailing cable/cord/lead/wire/hose,
    cord|cable|hose|lead|wire|extension cord|air line|tubing + across|on floor|on ground|walkway|aisle|under desk|lying|laying|tangled|doorway|hallway|everywhere|trip,
    box|pallet|debris|tool|material|scrap|trash|bag|stock|junk|offcut|strapping|wrap|toy + in aisle|in walkway|on floor|on ground|in hallway|lying around|laying around|left out|in way|underfoot|everywhere,
    open drawer, drawer + left open, blocked/obstructed aisle/walkway, slip trip fall, housekeeping,
    cord|cable|hose|lead|wire|line|rope|strap|string line + floor|ground|path|run across|stretched|strung|snaking|around bed|around foot|loose on|all over,
    scrap|offcut|debris|junk|trash|rubbish|material|tool|box|packaging|cardboard|pallet|stuff|crap + all over|scattered|strewn|piled|laying|lying|left on|left in|blocking|walkway|aisle|hallway|corridor,
    lip + door|floor|ramp|concrete|raised, raised edge/tile/bolt/slab, catch foot/toe/heel,
    shoe lace, stub up, bag|purse|backpack + floor|aisle, fork + left up|sticking out,
    congested + area|walkway, threshold + door|raised|uneven, all over floor,
    on floor + left|lying|laying|scattered|pile|loose, trip fall, trip over, fall on same level,
    same level fall,
    trip + welding lead|welding cable|welding hose|ladder leg|outrigger|forklift fork,
    cable|cord|wire + behind|around|tangle|mess + machine|desk|bed|floor,
    left|lying|laying|scattered|piled + on floor|on ground|in aisle|in walkway,
    carpet|rug|mat|floor tile|flooring + $damaged|curled|bunched|ripped|edge|lifting,
    floor + torn|uneven|cracked|damaged|broken,
    air hose/line + everywhere|across|on floor|on deck|on ground|trip
  exclusions: road/business/field/round/day/camping/fishing trip, trip + vacation|holiday|booked,
    breaker|gfci|relay + trip, booked trip, trip to, fall from + floor
  cues:
    cord, cable, hose, debris, housekeeping, carpet, rug, walkway, aisle, fall, lead, wire, scrap,
    offcut, floor, mess, obstacle, obstruction, path, hallway, pallet, box, mat, stake, root, stump,
    across, scattered, strap
  activities: extension cord, hose, unpack, vacuum, run/pull cable, clean up, stage material, set up
  suggestion: Tripping over cords, hoses or materials
  controls:
    - elimination: Clear walkways of materials, scrap and boxes as you go (housekeeping) [1926.25, 1910.22]
    - engineering: Route cords and hoses overhead or along the wall, or secure them under a cord cover [1926.416, 1910.22]
    - engineering: Repair or tape down loose carpet, mats and flooring, and mark the spot until it is fixed [1910.22]
    - administrative: Give tools and stock a storage place off the walking route, and keep drawers closed

- key: uneven_ground
  name: Uneven ground
  events: [41, 42, 73]
  minimumSeverity: 2
  maximumSeverity: 3
  terms: uneven|rough|rocky|rutted|unlevel + $floor|terrain|concrete|footing|field, pothole, rut,
    gopher/rabbit/animal hole, burrow, twist/roll/sprain/turn ankle, ankle, loose gravel,
    cracked/broken sidewalk/pavement/concrete, curb, kerb, steep bank/embankment/terrain/hillside,
    walking on rebar, poor footing, uneven,
    ground|terrain|footing|field|yard + soft|loose|rough|hole|rock|steep|unstable|bumpy + walk|walking|foot|ankle|step,
    step/stepping in hole/rut, riprap, rip rap, ballast + walk, tree root, furrow,
    walking|hiking + hill|slope|rock|ditch|woods|rubble, rubble
  cues: uneven, terrain, slope, gravel, footing, embankment, rock, rough, hole, hill, ditch, bumpy,
    root, ground, walk, trail
  activities: walk site, survey, meter reading, field, walk down
  suggestion: Twisting an ankle on uneven ground
  controls:
    - engineering: Fill, level or board over holes and ruts on walking routes [1910.22]
    - administrative: Walk the route first, mark uneven spots, and keep to a clear, lit path
    - protective_equipment: Wear lace-up boots with ankle support and good tread

- key: poor_lighting
  name: Poor lighting
  events: [42, 63]
  minimumSeverity: 2
  maximumSeverity: 3
  terms:
    poor/bad/low/dim/no/inadequate/insufficient lighting/light, poorly/badly/dimly lit, unlit, dark,
    darkness, dim, light|bulb|lighting + out|burned out|burnt out|not working, power outage,
    cant/cannot see + dark|light|night, light|bulb|lamp + broken|dead|missing|blown|off|none,
    no/without flashlight/headlamp, pitch black, before dawn/sunrise, after sunset, night work,
    illumination, low light
  cues: lighting, visibility, night, light, bulb, lamp, dusk, dawn, see, flashlight
  activities: night, attic, basement, crawl space
  suggestion: Not seeing hazards in poor light
  controls:
    - engineering: Set up work lights or repair the lighting before starting [1926.56]
    - elimination: Move the task to daylight or to a well-lit area
    - protective_equipment: Carry a headlamp or flashlight, and wear reflective clothing

- key: bump
  name: Bumping into objects or people
  events: [63]
  maximumSeverity: 2
  isSpecificHarm: true
  terms: bump, bang/hit/knock head, head knocker,
    low ceiling/beam/pipe/clearance/headroom/hanging/doorway, head room, walk into, stub,
    sharp corner, swinging door, bang/knock knee/shin/elbow,
    collide|collision|run into + server|waiter|coworker|staff|each other|kitchen,
    protruding + shelf|pipe|bracket|hook, glass door,
    head + pipe|beam|duct|shelf|cabinet|door|bracket + hit|bang|low|knock|strike,
    at eye/head level/height, crash|collide|run into|bump + door|corner|each other|server|staff,
    door + open into|swing into|opens onto|no window, struck against, protruding object,
    corner + desk|table|counter, overhead obstruction
  cues: door, corner, head, low, beam, duct, shin, knee, hook, cabinet, collide, narrow, blind corner
  activities: crawl space, attic, under sink
  suggestion: Hitting your head on low pipes or beams
  controls:
    - engineering: Pad and mark low beams, pipes and sharp corners [1910.144]
    - protective_equipment: Wear a hard hat or bump cap where headroom is low [1926.100, 1910.135]
    - engineering: Fit vision panels or mirrors at doors and blind corners, and keep the route well lit
    - administrative: Keep to one direction of travel, and call out at doors and corners

- key: drowning
  name: Drowning
  events: [56, 25]
  minimumSeverity: 5
  terms: drown,
    over/near/above/beside/around/into/in water/river/lake/pond/canal/lagoon/reservoir/creek/sea + work|$fall|working|edge|bridge,
    $fall + river|lake|pond|canal|lagoon|pool|clarifier|basin, overboard, life jacket/vest, pfd,
    deep/open/swift/fast/moving/flood/rising water, flash flood, flooding, wading, thin ice, diving,
    diver, boat + capsize, strong current + river|water,
    water + $fall|swept|capsize|chest deep|waist deep|no vest,
    river|creek|stream|lake|pond|canal|ocean|sea|harbor|tide|dam|weir + $fall|edge|bank|swept|crossing|slip into|working on|working over|sampling|next to|near,
    wader, swept away, undertow, high tide, rip current, dock + water|marina, ice + lake|pond|river,
    immersion + water, snooper truck + river|water
  sources: barge, boat, pier, wharf, jetty, river, canal, lagoon, pond, reservoir, clarifier,
    aeration basin, spillway, cofferdam, irrigation ditch, dredge, dam, weir, marina,
    vessel + deck|sea, kayak, canoe, skiff, swimming pool, settling pond, retention pond, effluent,
    intake screen
  cues: water, lake, flood, pool, swim, creek, stream, current, tide, basin, bank, shore, ocean, channel
  suggestion: Falling into the water
  controls:
    - protective_equipment: Wear a Coast Guard-approved life jacket (PFD) on, over or near the water [1926.106]
    - engineering: Put guardrails or fall restraint at the water's edge [1926.501, 1910.28]
    - administrative: Keep a ring buoy with 90 ft of line and a rescue boat ready, and never work alone [1926.106]
    - administrative: Check water level, current and forecast, and never walk or drive into floodwater
