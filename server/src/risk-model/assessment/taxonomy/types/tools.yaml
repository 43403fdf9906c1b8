- key: knife_cut
  name: Cut from a knife or blade
  events: [62, 63]
  minimumSeverity: 2
  maximumSeverity: 3
  isSpecificHarm: true
  terms:
    knife, box cutter/knife, razor, cleaver, mandoline, mandolin, machete, stanley, exacto, x acto,
    dull/blunt blade,
    chopping|dicing|slicing|peeling|filleting|deboning|carving|mincing|julienne + vegetable|onion|meat|food|fish|chicken|cut|prep|finger|fruit|veg|produce|tomato,
    shucking, grater, peeler, scissors, pruning shear, secateurs, lopper, snips, cutting toward,
    cut + opening box|opening carton|stripping, paper cutter/trimmer, knife slip,
    cut|slice|nick|gash + finger|hand|thumb|self|myself|yourself|leg + blade|cutter|prep|opening|slicing|chopping|trimming,
    slicing|cutting|slitting + shrink wrap|stretch wrap|tape|box|carton|zip tie|cable tie|twine|bagel|avocado|bread|lemon|lime|toward|carpet|drywall|insulation|rubber,
    blade + snap off|changing|loose|left out|exposed razor|in trash|disposal,
    cutting board + slip|slide|unstable, hook blade, olfa, safety cutter, skinning + cable|wire,
    stripping + wire|cable|insulation, microtome, cryostat, sickle, scythe, hoe + weeding|sharp,
    scraper + blade|razor, bagel cutter, pizza cutter/wheel, skewer, clipper,
    laceration + hand|finger
  sources: chopping, dicing
  cues:
    cut, blade, laceration, cutter, slice, chop, sharp, cutting, stab, prep, dice, trim, butcher,
    carve, fillet, vegetable, onion, carton, box, tape, finger, hand, gash, stitches, harvest
  activities:
    open box/carton/package, break down box, chop, prep + food|vegetable|meat, strip wire/cable,
    cut/cutting + drywall|carpet|insulation|wrap|tape|membrane, unpack, fillet, dice
  suggestion: Cutting a hand with the knife
  controls:
    - protective_equipment: Wear a cut-resistant glove on the hand that holds the work [1910.138]
    - administrative: Cut away from your body on a stable surface or cutting board, with fingers out of the blade's path
    - substitution: Use a self-retracting safety cutter for packaging, and a guarded slicer or holder for food
    - administrative: Keep blades sharp, and sheathe or rack them; never leave one in a sink or pocket

- key: sharp_edge
  name: Cut from sharp edges or glass
  events: [62, 63, 66]
  minimumSeverity: 2
  maximumSeverity: 3
  isSpecificHarm: true
  terms: sharp/jagged/rough/raw edge/metal/object/material/scrap/part/tin, burr,
    broken/shattered glass/bottle/dish/plate/glassware/tile/jar/window/crockery,
    glass + cut|break|shard|shatter|handling|sharp, shard, swarf, metal shaving/sliver/stud/banding,
    barbed/razor/tie wire, can/tin lid, banding, steel strapping, abrasion, scrape,
    glass|bottle|jar|dish|plate|mug|bulb|mirror|pane|vial|ampoule|ampule|pipette|beaker|slide + broke|break|broken|shatter|chipped|cracked|smash,
    sharp + bracket|corner|steel|fin|panel|screw|bolt|wire|rock|shell|bone|lid|plastic|stud|track|strap|chip|end|piece,
    can opener, cable tray + edge|sharp, fish hook + wire rope, meat hook,
    wire + poke|end|splinter|prick|jab, zip tie + sharp|end|cut, foil + cutter|edge,
    cut abrasion/laceration/scrape, laceration abrasion, chain link, expanded metal, turnings,
    coil fin,
    cut|laceration|slice|sharp + sheet metal|duct|ductwork|flashing|metal|steel|tin|strapping|fin|wire|edge,
    glass|glassware|stemware + snap|chip|crack|polishing|cut,
    cut|laceration + on enclosure|on edge|on conductor|on metal,
    cutting + band|banding|strap + steel|metal|crate|pallet, sliver + steel|metal|finger|hand|glass
  sources: sheet metal, ductwork, glassware, scrap metal, glazing, ampoule, ampule,
    glass + opening|handling|carrying|washing
  cues:
    cut, sharp, laceration, glass, metal, edge, jagged, gash, tin, steel, wire, can, lid, broken,
    scrap, duct, stud, blank, pane, rough,
    shaving
  activities: duct, flashing, glass, deburr, bus table, trash
  suggestion: Cuts from sharp edges
  controls:
    - protective_equipment: Wear cut-resistant gloves, and sleeves for large pieces [1926.95, 1910.138]
    - engineering: Deburr, tape or cover sharp edges before handling
    - substitution: Pick up broken glass and scrap with a brush and dustpan or tongs, into a puncture-proof bin
    - administrative: Carry sheets with grips or suction cups, and stand aside when cutting banding

- key: minor_scratch
  name: Paper cut, splinter or blister
  events: [66]
  maximumSeverity: 1
  isSpecificHarm: true
  terms: paper/cardboard cut, cut + paper|envelope|cardboard|folder|filing, splinter,
    sliver + wood|pallet, blister, stapler, staple + finger|remove|prick, thumb tack, push pin,
    minor/small cut/scrape/scratch/bruise/nick, thorn, bramble, briar, tagging gun, pin prick,
    paper jam, paper shredder, printer|copier|photocopier + jam, tape dispenser, callus, chafing,
    rough + lumber|wood|timber|board + hand|handling, prick + finger|pin|rose|tag|thorn,
    security tag/pin, hanger + scratch|poke, staple, hole punch, binder clip, ring binder,
    rubber band, scratch + branch|bush|brush|vine|cardboard|shelf, rope burn, rug burn,
    new boot + rub, hang nail, broken nail + finger, laminator + warm
  cues:
    scratch, paper, bruise, envelope, pin, prick, graze, scuff, cardboard, folder, wood, printer,
    copier
  activities: filing, envelope, pallet + wood|stack
  suggestion: Splinters and small cuts
  controls:
    - protective_equipment: Wear work gloves for rough wood, cardboard and plants [1910.138]
    - substitution: Use a letter opener, staple remover or other tool instead of your fingers, and discard splintered items
    - administrative: Wash and cover small cuts at once, and keep the first aid kit stocked [1926.50, 1910.151]

- key: puncture
  name: Puncture from nails or screws
  events: [63, 62]
  minimumSeverity: 2
  maximumSeverity: 3
  isSpecificHarm: true
  terms:
    nail|screw|spike + step on|stepping|sticking|protruding|exposed|rusty|board|foot|boot|scrap|lumber|pallet|loose|ground,
    puncture, tetanus, fish hook,
    nail|screw|staple|spike|tack|wire + poking|poke|through boot|through shoe|through sole|pointing up|face up|left in|on floor|old board|stick out,
    tack strip, pitch fork, stubble, ticket spike, awl, ice pick, drill bit + hand|through,
    screw gun + slip|hand
  cues: nail, screw, board, lumber, boot, sole, spike, form, poke, rusty
  activities: strip form/formwork, demo, tear off, dismantle, pallet repair
  suggestion: Stepping on protruding nails
  controls:
    - elimination: Pull or bend over nails at once, and clear scrap lumber from the work area [1926.25, 1910.22]
    - protective_equipment: Wear boots with puncture-resistant soles, and work gloves [1926.96, 1910.136]
    - administrative: Sweep with a magnet each day; clean any puncture and check that tetanus shots are current

- key: impalement
  name: Impalement on rebar or stakes
  events: [43, 42, 63]
  minimumSeverity: 5
  terms: impale, impalement,
    rebar|dowel|starter bar|reinforcing|stake|form pin|reo + exposed|uncapped|protruding|sticking|cap|vertical|fall on|fall onto|unprotected,
    rebar|dowel|stake|rod|t post|conduit|anchor bolt + mushroom|no cap|stick up|poking up|upright|bare end|land on
  cues: rebar, stake, dowel, cap, protruding, rod
  activities: rebar, footing, formwork
  suggestion: Falling onto uncapped rebar
  controls:
    - engineering: Cover exposed rebar and stakes with steel-reinforced caps or troughs [1926.701]
    - elimination: Bend over or cut off protruding ends
    - administrative: Barricade the area, and use fall protection for any work above it [1926.501]

- key: nail_gun
  name: Nail gun or powder-actuated tool
  events: [62]
  minimumSeverity: 3
  maximumSeverity: 4
  terms: nail gun, nailer, staple gun, pneumatic stapler, powder actuated, ramset, hilti gun,
    bump fire/firing, double fire, shot pin, bolt gun, contact trigger,
    nail + ricochet|misfire|shoot, framing/roofing/finish/brad/coil/air/pin gun,
    gun + nail|double tap|framing|stud|shoot through, shoot/shot + nail, paslode, hog ring gun,
    captive bolt, powder tool/load, pat + fastener, shoot|shooting|firing + pin|nail|fastener
  cues: trigger, fastener, pneumatic, stud
  activities: framing, sheathing, shingle, nailing, fasten
  exclusions: fire suppression/extinguisher/alarm
  suggestion: A nail gun firing into a hand or a coworker
  controls:
    - substitution: Use a full sequential trigger instead of bump fire
    - administrative: Keep your free hand 12 in from the nose, never point it at anyone, and check what is behind the work
    - administrative: Disconnect the air or unload before clearing a jam, climbing or passing it over [1926.302, 1910.243]
    - engineering: Check that the safety tip works, and never tie it back [1926.302, 1910.243]
    - protective_equipment: Wear safety glasses and hearing protection [1926.102, 1910.133]

- key: hand_tool
  name: Hand or power tool slipping
  events: [62, 63]
  minimumSeverity: 2
  maximumSeverity: 3
  terms:
    wrench|spanner|screwdriver|chisel|pry bar|crowbar|hammer|tool|drill|bit|pliers + slip|bind|kick|catch|thumb|knuckle|mushroomed|twist wrist|$damaged,
    wrong/improper tool, cheater bar/pipe, knuckle buster, hand saw, hack saw,
    hit|smash|whack|strike + thumb|finger|hand + hammer|mallet|sledge,
    handle + cracked|loose|splintered|broken + hammer|shovel|axe|tool|sledge,
    head + fly off|flying off|loose + hammer|axe|sledge, drill + torque|grab|jerk|twist|wrist|spin,
    bolt + break loose|seized|round off|snap|let go, bust/busted/skinned knuckle,
    homemade/makeshift/modified tool, torque + reaction|gun|wrench,
    striking + chisel|punch|stake|wedge, power tool
  sources:
    hand/power tool, hammer, sledge, sledge hammer, wrench, spanner, screwdriver, chisel, crowbar,
    pry bar, power/hammer/core/cordless/hand drill, impact driver/wrench, hole saw, axe, pick axe,
    mallet, pliers, ratchet, socket + wrench|set, bolt cutter, pipe wrench, breaker bar, hatchet,
    maul, trowel, post pounder, caulk gun, rotary hammer, sds drill, screw gun, orbital sander,
    mixing paddle, digging bar
  cues: tool, drill, bolt, nut, knuckle, handle, bit, torque, swing, tighten, pry
  activities: tighten, loosen, torque, unbolt, drill
  suggestion: A tool slipping or binding
  controls:
    - administrative: Use the right tool for the job; inspect it first and replace a damaged one [1926.301, 1910.242]
    - engineering: Clamp the work, and use a side handle or tool holder to keep hands out of the line of fire
    - protective_equipment: Wear safety glasses, and gloves unless the tool rotates [1926.102, 1910.133]
    - administrative: Keep a firm stance, and pull a wrench toward you rather than pushing it

- key: flying_particles
  name: Flying particles in the eyes
  events: [62, 66]
  minimumSeverity: 3
  maximumSeverity: 4
  isSpecificHarm: true
  terms:
    flying + debris|chip|particle|fragment|object|metal|rock|piece|shard|spark|stone|sawdust|splinter|concrete|wood,
    eye + debris|chip|particle|dust|metal|spark|injury|grit|sawdust|shaving|sliver|splinter|slag|branch|rust|poke|something|wire|hazard,
    projectile, foreign body/object, safety glasses|eye protection|goggles|face shield + $missing,
    ricochet, thrown + rock|debris|object|stone, blow/blowing off/down + air|chip|dust, chipping,
    eye|face + flying|fly|shoot|spray|blown|blowing|kick up|falling dust|fragment|bristle|spring|clipping|twig|stalk|sand|dirt|concrete|wood,
    air gun/nozzle/wand/blow + chip|dust|clean|debris|part, blow gun,
    chip|shaving|fragment|bristle|shrapnel|spall + fly|shoot|thrown|hot|spray, drilling overhead,
    overhead drilling, no glasses, without glasses, not wearing + glasses|goggles, eye protection,
    kick up + rock|debris|stone|gravel, leaf blower, striking + hardened|steel on steel,
    throw|throwing|spit|spitting|fling|flinging|shooting + chip|debris|shaving|rock|particle|fragment|sawdust|stone
  cues:
    eye, chip, debris, particle, spark, glasses, goggles, grit, shaving, fragment, sawdust, flying,
    face, bristle, shield
  activities:
    grinding, grinder, drill, saw, chisel, jackhammer, sand, machining, trimmer, lathe, demolition,
    mow
  suggestion: Flying chips or dust in the eyes
  controls:
    - protective_equipment: Wear safety glasses with side shields or goggles, plus a face shield for grinding and chipping [1926.102, 1910.133]
    - engineering: Keep guards and chip shields on, and put screens between the work and other people [1926.300, 1910.212]
    - substitution: Clear chips with a vacuum or brush; keep cleaning air under 30 psi [1926.302, 1910.242]
    - administrative: Keep bystanders back, and know where the eyewash is [1926.50, 1910.151]

- key: chainsaw
  name: Chainsaw contact
  events: [62, 63]
  minimumSeverity: 4
  terms: chainsaw + kick back|cut|chap|leg|$body|one handed|overhead
  sources:
    chainsaw, pole saw, bucking, limbing, top handle saw, climbing saw, power pruner, clearing saw,
    husqvarna, stihl
  cues: chap, bar, firewood, limb, brush
  activities: felling, tree, firewood, storm cleanup
  suggestion: Chainsaw kickback
  controls:
    - protective_equipment: Wear chainsaw chaps, a helmet with face screen, hearing protection and cut-resistant boots [1910.266]
    - engineering: Check that the chain brake works, and use a sharp, low-kickback chain [1910.266]
    - administrative: Only trained operators; hold it with both hands, below shoulder height, and keep the bar tip clear [1910.266]
    - administrative: Keep firm footing and other people well back, and set the brake before walking

- key: wood_chipper
  name: Pulled into a chipper
  events: [64]
  minimumSeverity: 5
  terms: chipper, wood chipper, stump grinder, mulcher, feeding + brush|branch|limb,
    infeed + brush|branch
  sources: brush chipper, forestry head
  activities: brush + chip|feed|clear
  suggestion: Being pulled into the chipper
  controls:
    - administrative: Feed from the side, butt end first, and use a push stick; never put hands or feet in the infeed
    - engineering: Test the feed control bar and emergency stop, and keep the guards and hood latched [1910.212]
    - administrative: Shut down, take the key and lock out before clearing a jam [1910.147]
    - protective_equipment: Wear close-fitting clothes, cuffless gloves, a helmet, and eye and hearing protection [1910.133]

- key: mower
  name: Mower or trimmer blade contact
  events: [62, 63, 64]
  minimumSeverity: 4
  terms: mower|snow blower|trimmer|edger + blade|clog|chute|foot|$body|guard
  sources:
    mower, lawn mower, mowing, weed eater/whacker/wacker, string/hedge/line trimmer, strimmer,
    brush cutter, edger, snow blower, brush mower, reel mower, push mower, whipper snipper,
    weed whip, hedge cutter/clipper, aerator, sod cutter, dethatcher, mow + lawn|grass|field|verge
  cues: grass, lawn, hedge, turf
  suggestion: Contact with the mower blade, or objects thrown by it
  controls:
    - elimination: Shut off the engine, pull the key or plug wire, and let the blade stop before clearing it
    - engineering: Keep the guards, discharge chute and operator-presence switch working [1910.243]
    - administrative: Clear stones and debris first, and keep bystanders 50 ft away
    - protective_equipment: Wear safety glasses, hearing protection, long pants and safety-toe boots [1910.133]
