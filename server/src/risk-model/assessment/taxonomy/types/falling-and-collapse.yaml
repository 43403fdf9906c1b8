- key: falling_object
  name: Object falling from above
  events: [62]
  minimumSeverity: 4
  terms:
    falling/dropped/dropping object/tool/debris/material/item/brick/ice, $tool + fall from|fall off|drop from|dropped from|fall on head|fall onto|from above|from height|people below|worker below|crew below|someone below,
    overhead work/hazard, work/working overhead/above + other|crew|trade|people|us|below, people/worker/crew/anyone below/underneath, drop zone, toe board, hard hat + $missing, icicle, ceiling tile + fall|loose, throwing + off roof|down, hit on head
  cues: overhead, drop, above, below, fall, hit
  activities: scaffold, roof, boom/scissor lift, steel erection, tower
  suggestion: Tools or materials falling on people below
  controls:
    - engineering: Barricade the drop zone below, and keep people out of it [1926.501, 1910.28]
    - engineering: Tether tools, and secure materials behind toeboards or debris netting [1926.451, 1910.29]
    - protective_equipment: Wear a hard hat wherever there is work or storage overhead [1926.100, 1910.135]
    - elimination: Schedule the work so that nobody is underneath, and lower materials by rope or chute [1926.252]
- key: stored_material
  name: Racking or stacked material falling
  events: [62, 65]
  minimumSeverity: 4
  terms:
    rack|racking + $damaged|collapse|overloaded|leaning|hit|anchored|bolted|upright|fall from|fall off|overhang|push through, stack|stacked|pile + high|unstable|leaning|fall|topple|collapse|tip|uneven|poorly|badly|wobbly,
    pallet + fall|overhang|leaning|unstable|top rack|unwrapped|double stacked|overhead|$damaged, bale + fall|stack|roll|collapse, slab|drywall|plywood|sheet|panel|glass|sheetrock + leaning|tip|topple|stored upright|fall over, pipe|coil|log|drum|reel|roll + rolling|roll off|unchocked|stack, overstacked, improper/unstable storage
  sources: racking, pallet rack, high bay, granite/stone/marble slab, steel coil
  cues: stack, pallet, rack, storage, collapse, topple, bale
  activities: stack, put away, pallet
  suggestion: Stacked material or racking coming down
  controls:
    - engineering: Stack level and within height limits; wrap, band, block or chock loads so they can't slide or fall [1926.250, 1910.176]
    - administrative: Inspect racks and pallets; unload and barricade a damaged bay until it is repaired [1910.176]
    - engineering: Anchor the racks, and fit upright guards and back netting
    - administrative: Stay within the posted load capacity, with the heaviest items lowest [1926.250, 1910.22]
    - protective_equipment: Wear a hard hat and safety-toe shoes in the storage area [1926.100, 1910.135]
- key: shelf_items
  name: Items falling from shelves or furniture tipping
  events: [62]
  minimumSeverity: 2
  maximumSeverity: 3
  terms: shelf|shelving|cabinet|bookcase|bookshelf|display|cupboard|locker|mannequin + tip|topple|overloaded|unstable|wobbly|top heavy|anchored|unsecured|fall|collapse|loose, box|item|stock|merchandise|product|can|file|binder + fall from shelf|fall off shelf|top shelf|high shelf|overhead shelf, filing/file cabinet
  cues: shelf, shelving, cabinet, merchandise, display
  activities: stock/restock shelf, stockroom, merchandise
  suggestion: Items falling from a high shelf
  controls:
    - elimination: Store heavy items on low shelves, and don't overload or overhang the top ones [1910.176]
    - engineering: Anchor shelves and cabinets to the wall, and secure stock with lips or straps
    - administrative: Use a stepladder to take items down, and open one drawer at a time
- key: dropped_load
  name: Dropping a load on the feet
  events: [62]
  minimumSeverity: 3
  maximumSeverity: 3
  isSpecificHarm: true
  terms: drop|fall|land + on foot|on toe|onto foot, crush/smash + toe|foot, steel toe, safety shoe/boot + $missing, open toe, sandal, flip flop, foot injury
  cues: drop, foot, toe
  suggestion: Dropping the load on your feet
  controls:
    - protective_equipment: Wear safety-toe (steel toe) boots, and gloves with a good grip [1926.96, 1910.136]
    - engineering: Move heavy or awkward items on a cart, dolly or hoist
    - administrative: Check your grip and the packaging first, and clear a place to set it down
- key: suspended_load
  name: Suspended load or rigging failure
  events: [62, 64]
  minimumSeverity: 5
  terms:
    suspended/overhead/swinging/hoisted/hanging/lifted/flying/raised load, under/beneath/underneath load/hook, load + swing|overhead|drop|over people|over head|over worker|over crew, rigging, rigger, sling + $damaged|load|crane|angle|capacity|chain|wire|nylon|rated|lifting|hook,
    shackle, tag line, wire rope, choker, spreader bar, hook + latch|crane|hoist, two block, crane + load|lifting|lift|pick|swing|hoisting|setting|flying, lifting chain/strap/eye/magnet/gear, eye bolt, dropped load, critical/tandem/blind lift/pick
  sources: crane, overhead/bridge/gantry/jib/tower crane, hoist, chain fall/block/hoist, derrick, davit, gin wheel, boom truck, precast, hiab
  cues: load, sling, hook, swing, hoisting
  activities: set beam/truss/steel/panel/unit, rig, fly
  suggestion: A suspended load swinging or falling
  controls:
    - engineering: Barricade the lift area as an exclusion zone; nobody stands or walks under a suspended load [1926.1425, 1910.184]
    - administrative: Have a qualified rigger inspect slings, hooks and shackles before the lift, and remove damaged rigging from service [1926.251, 1910.184]
    - administrative: Follow a lift plan with the load's weight, the rated capacity and one signal person [1926.1417, 1910.179]
    - engineering: Guide the load with tag lines, not hands [1926.1417]
    - protective_equipment: Wear a hard hat, safety-toe boots and a high-visibility vest [1926.100, 1910.135]
- key: crane_overturn
  name: Crane tip-over or boom failure
  events: [62, 27, 65]
  minimumSeverity: 5
  terms: crane|boom truck|pump truck|concrete pump + $overturn|collapse|overload|soft|ground|wind|windy|capacity|unstable|level|set up|assembly, outrigger, load chart, boom + collapse|failure|buckle
  activities: mobile crane, crane
  suggestion: The crane tipping on soft ground or from overload
  controls:
    - engineering: Set up level on firm ground, with outriggers fully extended on pads or mats [1926.1402]
    - administrative: Follow a lift plan within the load chart, with a certified operator [1926.1417, 1910.180]
    - administrative: Stop lifting when wind passes the manufacturer's limit [1926.1417]
    - administrative: Inspect the crane each shift, and barricade its swing radius as an exclusion zone [1926.1412, 1910.180]
- key: trench_collapse
  name: Trench or excavation collapse
  events: [65]
  minimumSeverity: 5
  terms: cave in, cavein, unshored, shoring + $missing|$damaged|trench, trench box/shield/wall/collapse, spoil pile/heap, trench|excavation|ditch|hole|dig + collapse|deep|unprotected|wall|slough|entering|enter|inside|unsupported|vertical|sloped|water|ladder|egress|bank|cave|working in, soil|dirt|earth + collapse|unstable|give way|type c|buried, buried alive, benching, bell hole
  sources: trench, excavation, test pit, shoring
  cues: collapse, ditch, dig, soil, cave, excavate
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
    wall|structure|building|formwork|form|falsework|floor|truss|ceiling|deck|frame|column|beam|masonry|roof|chimney|barn|tilt up + collapse|unbraced|not braced|unsupported|blow out|give way|cave in|topple|sagging|unstable|fall over|blow over, structural + failure|damage|collapse|instability|integrity,
    load bearing, bracing + $missing|temporary, free standing wall, reshoring, fire damaged, raising/standing/lifting wall
  sources: demolition, demo + wall|building, tilt up, falsework, underpinning
  cues: collapse, wall, structure, formwork, brace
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
  terms: rock fall/slide/burst, falling/loose rock/boulder, high wall, roof bolt/bolting/bolter, unsupported roof/top/ground + mine|underground, rib + roll|fall|mine, land slide, mud slide, slope failure, quarry/rock/pit face, ground control/fall, avalanche, scaling + rock|loose, tunnel + collapse
  sources: quarry, tunneling, underground mine, stope
  cues: rock, boulder, tunnel, mine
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
  terms: engulf, engulfment, flowing/bridged/crusted grain/corn/material/sand, walking down grain/corn, bin|silo|hopper|bunker + enter|entry|inside|entering|going in|go into|climb into|bridged|buried|sink|suffocate, grain + entrapment|trapped|buried|sink|suffocation, stock pile + undercut|collapse|walking|face|standing, silage + face|pile|avalanche, surge pile
  sources: grain bin/silo/elevator/wagon, silo
  cues: grain, hopper, bin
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
  terms: tree|limb|branch|snag + fall|felling|dead|hung up|leaning|rotten|hanging|climb|drop|removal|cutting|trim|overhead|storm|topping, widow maker, felling, barber chair, spring pole, hazard tree
  sources: logging, arborist, tree work/surgery, skidder, line clearance
  cues: tree, limb, branch, log
  suggestion: Being struck by a falling tree or limb
  controls:
    - administrative: Keep everyone else two tree lengths away, and out of the marked drop zone [1910.266]
    - administrative: Check for lean, rot, dead limbs and power lines, and clear an escape route before cutting [1910.266]
    - substitution: Use a bucket truck or machine for dead or hung-up trees, and rope limbs down
    - protective_equipment: Wear a hard hat and eye protection; climbers stay tied in with a harness at two points [1910.266]
