- key: trench_collapse
  name: Trench or excavation collapse
  events: [65]
  minimumSeverity: 5
  terms:
    cave in, cavein, unshored, shoring + $missing|$damaged|trench, trench box/shield/wall/collapse,
    spoil pile/heap,
    trench|excavation|ditch|hole|dig + collapse|deep|unprotected|wall|slough|entering|enter|inside|unsupported|vertical|sloped|water|ladder|egress|bank|cave|working in,
    soil|dirt|earth + collapse|unstable|give way|type c|buried, buried alive, benching, bell hole,
    foot/ft/meter/metre deep + sewer|pipe|hole|dig|cut|line|main|tap|pit|footing|tie,
    deep + cut|hole|dig|ditch + soil|dirt|wall|box|sand|clay|pipe|sewer,
    no box + deep|hole|ditch|pipe|sewer|trench,
    in hole/ditch + laborer|guy|worker|crew|working|pipe|down, spoil + edge|lip|close|piled,
    wall|bank|side + sloughing|caving|crumbling|cracking|fissure|undermined|sliding in,
    sandy/saturated/wet/loose/disturbed soil, undermine + footing|foundation|sidewalk|wall|road,
    sheet pile/piling, speed shore, grave + digging, basement + dig|excavate, protective system,
    hole|dig|cut|pit + straight side|vertical side|vertical wall|straight wall|sheer side,
    bank|face|wall + sand|dirt|clay|soil|earth + let go|give way|come in|slide|slump,
    dig|digging + under footing|under foundation|under slab|under wall,
    4+ foot/ft hole/trench/ditch/cut/excavation,
    4+ foot/ft down|2+ m/meter/metre down|waist/chest/shoulder/head deep + dirt|soil|dig|hole|ditch|pipe|main
  sources: trench, excavation, test pit, shoring
  cues:
    collapse, ditch, dig, soil, cave, excavate, spoil, deep, slough, dirt, clay, bank, box, slope,
    sewer, pipe, buried, bench, hole, shield
  activities: excavate, lay pipe, sewer line, water main, footing, dig
  suggestion: The trench wall caving in
  controls:
    - engineering: Slope, bench or shore the walls, or use a trench box, before anyone enters at 5 ft or deeper [1926.652]
    - administrative: Have a competent person inspect the trench each day and after rain; get out if it cracks or takes water [1926.651]
    - engineering: Keep spoil and equipment at least 2 ft back from the edge [1926.651]
    - engineering: Put a ladder within 25 ft of every worker in a trench 4 ft or deeper [1926.651]
    - elimination: Do the work from the surface, or use trenchless methods

- key: structural_collapse
  name: Wall, formwork or structure collapse
  events: [65, 62]
  minimumSeverity: 5
  terms:
    wall|structure|building|formwork|form|falsework|floor|truss|ceiling|deck|frame|column|beam|masonry|roof|chimney|barn|tilt up + collapse|unbraced|not braced|unsupported|blow out|give way|cave in|topple|sagging|unstable|fall over|blow over,
    structural + failure|damage|collapse|instability|integrity, load bearing,
    bracing + $missing|temporary, free standing wall, reshoring, fire damaged,
    raising/standing/lifting wall,
    form|formwork|shore|shoring|deck + blow out|blowout|bulge|kick out|fail|overload|strip early|stripped early + pour|concrete|form|slab|wall,
    blowout + pour|form|concrete,
    cmu|block wall|brick wall|retaining wall|parapet|gable|facade + not braced|unbraced|leaning|bulging|cracked|green|topple|fall,
    truss|joist|column|frame|steel + domino|roll over|buckle|not bolted|two bolt|unstable|no bridging|not braced|temporary,
    floor|deck|roof|mezzanine|balcony + overloaded|too much weight|snow load,
    rebar cage/column + collapse|topple|fall|tip,
    remove|cutting|knock out|take out|tear down + support|column|beam|bearing wall|post|header,
    condemned, derelict, dilapidated, rotten + beam|post|joist|structure,
    tent|stage|canopy|bleacher + collapse|blow,
    formwork|shoring|falsework|support|beam|prop + fail|failure|give way,
    barn|shed|building|structure|wall + leaning|about to fall|falling down|unsound
  sources: demolition, demo + wall|building, tilt up, falsework, underpinning, wrecking, implosion,
    gang/flying form, shore post, knock down wall
  cues: collapse, wall, structure, formwork, brace, form, pour, masonry, cmu, truss, column, beam,
    support, crack, lean, foundation, prop, shore, bulge
  activities: pour concrete, strip formwork, truss, block wall, erect
  suggestion: An unbraced wall or structure collapsing
  controls:
    - engineering: Brace or shore walls, forms and framing to the engineer's plan until they are permanently supported [1926.703]
    - administrative: Have a competent person or engineer survey the structure before loading, cutting or demolishing it [1926.850]
    - engineering: Barricade an exclusion zone as wide as the wall's height plus 4 ft [1926.706]
    - administrative: Follow the planned sequence, and clear everyone out at any cracking, movement or high wind

- key: ground_fall
  name: Rockfall or mine roof fall
  events: [65, 62]
  minimumSeverity: 5
  terms: rock fall/slide/burst, falling/loose rock/boulder, high wall, roof bolt/bolting/bolter,
    unsupported roof/top/ground + mine|underground, rib + roll|fall|mine, land slide, mud slide,
    slope failure, quarry/rock/pit face, ground control/fall, avalanche, scaling + rock|loose,
    tunnel + collapse,
    rock|boulder|slab|coal + loose|hanging|overhang|fall|roll down|come down + face|wall|above|roof|back|slope|cut|bench|road,
    bad top/back/ground + mine|underground|roof, kettle bottom, draw rock, unbolted,
    bench + failure|crest|quarry|mine, sink hole, cliff + base|below|under,
    pillar + mine|fail|retreat
  sources: quarry, tunneling, underground mine, stope
  cues:
    rock, boulder, tunnel, mine, face, rib, bench, ledge, slope, scale, underground, heading, crest,
    drift
  suggestion: Loose rock falling from the face or roof
  controls:
    - administrative: Have a competent person inspect the face, roof and ribs each shift and after blasting or rain [1926.800]
    - elimination: Scale down loose rock from a safe position before work starts [1926.651]
    - engineering: Install bolts, mesh or catch berms, and never go under unsupported ground [1926.800]
    - engineering: Barricade the base of the wall, and keep people and parked equipment out

- key: engulfment
  name: Engulfment in grain or bulk material
  events: [65, 56]
  minimumSeverity: 5
  terms:
    engulf, engulfment, flowing/bridged/crusted grain/corn/material/sand, walking down grain/corn,
    bin|silo|hopper|bunker + enter|entry|inside|entering|going in|go into|climb into|bridged|buried|sink|suffocate,
    grain + entrapment|trapped|buried|sink|suffocation,
    stock pile + undercut|collapse|walking|face|standing, silage + face|pile|avalanche, surge pile,
    $enter + bin|silo|hopper|bunker|gravity wagon|grain,
    grain|corn|bean|wheat|sand|gravel|sawdust|salt|pellet|cement|feed|fertilizer|coal|cottonseed + bridge|crust|clump|hung up|collapse|avalanche|sink|bury|buried|flowing|sucked|quicksand|swallow,
    standing on + grain|pile|stockpile, rat hole + bin|silo|hopper, draw point,
    stand|walk + on grain|on corn|on bean|on wheat|on soybean,
    bin|silo + unloading|emptying|drawing down
  sources: grain bin/silo/elevator/wagon, silo
  cues:
    grain, hopper, bin, corn, soybean, wheat, pile, stockpile, bunker, crust, bridged, sand, bury,
    sink
  suggestion: Being engulfed by flowing grain or material
  controls:
    - elimination: Break up crusts and blockages from outside; never walk on or stand under bridged material [1910.272]
    - engineering: Shut off and lock out augers and all filling and unloading equipment before entry [1910.272]
    - protective_equipment: Wear a harness with a lifeline short enough to stop you sinking past the waist [1910.272]
    - administrative: Use an entry permit, test the air, and post an observer outside with rescue equipment [1910.272]

- key: tree_work
  name: Falling tree or limb
  events: [62, 43]
  minimumSeverity: 5
  terms:
    tree|limb|branch|snag + fall|felling|dead|hung up|leaning|rotten|hanging|climb|drop|removal|cutting|trim|overhead|storm|topping,
    widow maker, felling, barber chair, spring pole, hazard tree,
    limb|branch|tree|trunk|log + come down|under tension|split|snap|swing|roll|kick|hanger|uprooted|root ball|windthrow|on house,
    drop/dropping/cutting/taking down tree, dead ash/oak/pine/wood/top, palm + frond|skirt|trim,
    hanger + tree|canopy, deadfall
  sources:
    logging, arborist, tree work/surgery, skidder, line clearance, tree trimming/climbing/removal,
    timber falling/cutting, faller, yarder, choker setter, vegetation management
  cues: tree, limb, branch, log, trunk, canopy, prune, stump, timber, notch, woods, forest, oak, pine
  suggestion: Being struck by a falling tree or limb
  controls:
    - administrative: Keep everyone else two tree lengths away, and out of the marked drop zone [1910.266]
    - administrative: Check for lean, rot, dead limbs and power lines, and clear an escape route before cutting [1910.266]
    - substitution: Use a bucket truck or machine for dead or hung-up trees, and rope limbs down
    - protective_equipment: Wear a hard hat and eye protection; climbers stay tied in with a harness at two points [1910.266]
