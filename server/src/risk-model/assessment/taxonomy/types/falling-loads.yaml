- key: falling_object
  name: Object falling from above
  events: [62]
  minimumSeverity: 4
  terms: falling/dropped/dropping object/tool/debris/material/item/brick/ice,
    $tool + fall from|fall off|drop from|dropped from|fall on head|fall onto|from above|from height|people below|worker below|crew below|someone below,
    overhead work/hazard, work/working overhead/above + other|crew|trade|people|us|below,
    people/worker/crew/anyone below/underneath, drop zone, toe board, hard hat + $missing, icicle,
    ceiling tile + fall|loose, throwing + off roof|down, hit on head,
    $tool|nut|conduit|plank|board|rivet|bucket|phone|radio + dropped|drop|knocked off|kicked off|slide off|blown off|rain down|come down + below|above|overhead|height|roof|scaffold|staging|platform|lift|edge|deck|catwalk|ladder|tower|people|head|someone,
    working under/below/beneath + other|crew|trade|scaffold|roofer|ironworker|lift|lineman|someone,
    crew|trade|people|someone|guy|work + $above + us|working|dropping, untethered,
    tool + not tethered|no lanyard|left on top|on edge,
    light fixture|sign|duct|pipe|speaker|fan|panel|ceiling + hanging loose|could fall|coming loose|about to fall|dangling|come down,
    snow|ice + slide off|fall from|falling off, debris chute, head injury, struck by falling,
    dropped object, something fall + on|head, coconut, hatch + fall shut,
    debris|material|scrap|trash|brick + thrown|tossed|chucked + upper|roof|floor|window|ground|down|above|scaffold,
    glass|pane|tile|brick|ice|tool|object|material|debris + fall from|drop from + floor|story|storey|building|window
  cues:
    overhead, drop, above, below, hit, head, hard hat, tool, brick, knock, underneath, tether, bolt,
    ceiling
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
    rack|racking + $damaged|collapse|overloaded|leaning|hit|anchored|bolted|upright|fall from|fall off|overhang|push through,
    stack|stacked|pile + high|unstable|leaning|fall|topple|collapse|tip|uneven|poorly|badly|wobbly,
    pallet + fall|overhang|leaning|unstable|top rack|unwrapped|double stacked|overhead|$damaged,
    bale + fall|stack|roll|collapse,
    slab|drywall|plywood|sheet|panel|glass|sheetrock + leaning|tip|topple|stored upright|fall over,
    pipe|coil|log|drum|reel|roll + rolling|roll off|unchocked|stack, overstacked,
    improper/unstable storage,
    upright|beam|cross member|column|brace|frame + bent|damaged|twisted|dented|hit|buckled|sheared|unclipped|dislodged + rack|aisle|bay|forklift,
    bent/damaged/twisted upright, rack + $missing + pin|clip|anchor|bolt|mesh|decking|label,
    box|case|carton|product|freight|load|pallet + fall + rack|racking|top level|overhead|height,
    stacked + ceiling|three high|4 high|3 high|four high|double|triple|crooked|too,
    leaning + pallet|stack|load|tower|pile, bulk/super bag/sack + stack|fall|under|tear|collapse,
    fibc, coil|reel|roll|drum|pipe|pole|log|spool + tip|topple|roll|not chocked|cradle|on end,
    lumber|steel|bar|pipe|door|window|form|plate|panel + leaning against|propped against|stood up|stored vertical|on edge,
    aframe + slab|glass|stone, shrink wrap + loose|missing|torn + load|pallet,
    pallet + on end|on edge|standing up, high bay + rack|storage|pallet,
    beam|pipe|steel|plate|slab|log + balanced|precarious|propped|teetering|not blocked
  sources:
    racking, pallet rack, granite/stone/marble slab, steel coil, cantilever rack, drive in rack,
    push back rack, log deck, hay stack, paper roll, lumber stack/pile, block stack
  cues:
    stack, pallet, rack, storage, collapse, topple, bale, upright, beam, bay, pile, lean, overhang,
    top, bundle, drum, coil, reel, high, unstable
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
  terms:
    shelf|shelving|cabinet|bookcase|bookshelf|display|cupboard|locker|mannequin + tip|topple|overloaded|unstable|wobbly|top heavy|anchored|unsecured|fall|collapse|loose,
    box|item|stock|merchandise|product|can|file|binder + fall from shelf|fall off shelf|top shelf|high shelf|overhead shelf,
    filing/file cabinet,
    stock|merchandise|product|item|box|can|jar|pot|pan|binder|file|supply|tv|dish + falling|fall on|fall off|could fall|topple|tumble + shelf|customer|head|top|above|overhead|display|closet,
    top stock, over stock + fall|high|shelf,
    heavy + top shelf|high shelf|up high|overhead bin|stored high|above head,
    gondola|end cap|fixture|rack|whiteboard|partition|tv|monitor arm|dresser|wardrobe|vending machine + not anchored|unanchored|tip|wobble|not secured|not bolted,
    drawer + tip|all open|top heavy|two open,
    climb + display|fixture|furniture + kid|child|customer,
    shelf|shelving|bookshelf|bookcase|cabinet + leaning|sagging|bowing
  cues:
    shelf, shelving, cabinet, merchandise, display, gondola, end cap, stock, bookcase, furniture,
    anchor, drawer, closet, storeroom, stockroom, top heavy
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
  terms: drop|fall|land + on foot|on toe|onto foot, crush/smash + toe|foot, steel toe,
    safety shoe/boot + $missing, open toe, sandal, flip flop, foot injury,
    drop + foot|toe|shin + box|part|case|keg|weight|pallet|block|plate|tool|can|pan|cylinder|heavy,
    lose/losing grip, slip out hand, bottom + box + fall out|give|break,
    sneaker|tennis shoe|trainer|crocs + warehouse|shop|site|floor|wearing, barefoot, bare foot,
    wrong/improper shoe/footwear, drop + dumbbell|weight|heavy
  cues: drop, foot, toe, grip, boot, shoe
  suggestion: Dropping the load on your feet
  controls:
    - protective_equipment: Wear safety-toe (steel toe) boots, and gloves with a good grip [1926.96, 1910.136]
    - engineering: Move heavy or awkward items on a cart, dolly or hoist
    - administrative: Check your grip and the packaging first, and clear a place to set it down

- key: suspended_load
  name: Suspended load or rigging failure
  events: [62, 64]
  minimumSeverity: 5
  terms: suspended/overhead/swinging/hoisted/hanging/lifted/flying/raised load,
    under/beneath/underneath load/hook,
    load + swing|overhead|drop|over people|over head|over worker|over crew, rigging, rigger,
    sling + $damaged|load|crane|angle|capacity|chain|wire|nylon|rated|lifting|hook, shackle,
    tag line, wire rope, choker, spreader bar, hook + latch|crane|hoist, two block,
    crane + load|lifting|lift|pick|swing|hoisting|setting|flying,
    lifting chain/strap/eye/magnet/gear, eye bolt, dropped load, critical/tandem/blind lift/pick,
    fly|flying|hoist|hoisting|swing|swinging|crane|pick|picking|raise + joist|beam|truss|steel|panel|bundle|iron|pipe|form|unit|rebar|bucket|skip|die|precast|pole|transformer + over|overhead|above|crew|set|in place|crane|hook,
    strap|chain|cable|hook|clamp|magnet|rope + lifting|hoist|crane|rigged + $damaged|break|snap|unrated|no tag|let go|slip,
    load + unbalanced|off center|spin|drift|come loose|slip out|in air|over aisle|over road|not rigged,
    walk|stand|work|pass + under load|under hook|under boom|under crane,
    signal person/man + $missing, banksman, dogman, side pull/load + crane|hoist, shock load,
    lifting with + excavator|backhoe|loader|fork|bucket, plate clamp,
    lifting lug/beam/device/operation/point, vacuum lifter, concrete bucket/skip, headache ball,
    wll, swl, hoisting operation, material hoist, engine hoist, pulley + rope|bucket|hoist,
    hand line + hoist|raise, load + pass over|travel over|go over|carried over,
    hang|hanging + ton|valve|motor|pump|beam + come along|chain|strap|rope|hook
  sources:
    crane, overhead/bridge/gantry/jib/tower crane, hoist, chain fall/block/hoist, derrick, davit,
    gin wheel, boom truck, precast, hiab, gantry, monorail, carry deck, picker truck,
    knuckle boom + crane|load, lattice boom, crawler crane, digger derrick, side boom,
    chain come along, spider crane, cherry picker + engine
  exclusions: fail/collapse/break/buckle under load
  cues:
    load, sling, hook, swing, hoisting, beam, joist, steel, overhead, rig, pick, lift, chain, strap,
    signal, bundle, truss, flying, boom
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
  terms:
    crane|boom truck|pump truck|concrete pump + $overturn|collapse|overload|soft|ground|wind|windy|capacity|unstable|level|set up|assembly,
    outrigger, load chart, boom + collapse|failure|buckle,
    crane + backfill|mat|pad|slope|radius|near excavation|near trench|out level|lmi|ground condition,
    stabilizer + sink|soft|not extended|pad, lmi + $missing, ground bearing
  cues: radius, pad, counterweight, jib, capacity
  activities: mobile crane, crane
  suggestion: The crane tipping on soft ground or from overload
  controls:
    - engineering: Set up level on firm ground, with outriggers fully extended on pads or mats [1926.1402]
    - administrative: Follow a lift plan within the load chart, with a certified operator [1926.1417, 1910.180]
    - administrative: Stop lifting when wind passes the manufacturer's limit [1926.1417]
    - administrative: Inspect the crane each shift, and barricade its swing radius as an exclusion zone [1926.1412, 1910.180]

- key: crush_between
  name: Crushed by or between heavy objects
  events: [62, 64]
  minimumSeverity: 4
  maximumSeverity: 4
  terms: crush hazard/point/zone/injury/risk, caught/pinned/trapped/crushed/sandwiched between,
    pinned against, struck by hazard/object/material, line fire,
    heavy|large + tip over|topple|fall over|shift|roll off, crushed + load|object|material|by,
    motor|gearbox|pump|valve|part|section|door|plate + fall|drop|swing + unbolt|last bolt|bolt come out|cut free|cut loose|released,
    500+ lb/lbs/pound|250+ kg/kilo|1+ ton/tonne + tip|fall|shift|swing|roll|lean|balanced|under|unsecured,
    weigh + 1+ ton/tonne|500+ lb/lbs/pound
  sources:
    skidding + machine|equipment, machine skate, moving + safe|vending machine|piano|transformer,
    sliding/rolling/automatic gate
  cues:
    crush, pinned, struck by, topple, tip, tip over, shift, swing, roll, wedge, squash, beam, slab,
    pipe, ton, massive
  suggestion: Being crushed when the load shifts or swings
  controls:
    - administrative: Work out where it can fall, roll or swing, and stay out of that line of fire and never between it and a fixed object
    - engineering: Block, chock, brace or secure heavy objects before working on or beside them [1926.250, 1910.176]
    - engineering: Barricade the area, and guide loads with tag lines or push sticks instead of hands
    - administrative: Agree on signals, and have one person direct each move
    - protective_equipment: Wear a hard hat, safety-toe boots and impact-resistant gloves [1926.95, 1910.132]
