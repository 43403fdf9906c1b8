- key: overhead_power_line
  name: Contact with overhead power lines
  events: [51]
  minimumSeverity: 5
  terms: power line,
    overhead line/wire/cable/conductor/power/electric/electrical/service/utility/primary,
    line|wire + overhead, high line, hydro line,
    transmission/distribution/primary/electric/electrical line, service drop,
    downed line/wire/conductor, wire down, catenary, ohl, approach distance, high tension,
    boom|crane|dump bed|irrigation pipe|auger|branch|limb|pole|mast + wire|near line|into line|touch line|contact line,
    line|wire|conductor|primary|power + $above,
    line|wire|primary|conductor + under|beneath|near|close to|touch|contact|clearance|hit|into|over + pipe|boom|crane|ladder|pole|bed|auger|mast|limb|branch|tree|lift|excavator|scaffold|sprayer|truck|gutter|bull float|rebar,
    primary + limb|branch|tree|near|close|boom|touch|contact,
    wire|line|conductor + on ground|down|sagging|low hanging + storm|pole|street|road|utility|live,
    low hanging wire/line, utility/pole line/wire, ohp, ohpl, weather head,
    triplex + service|overhead,
    tipper|dump body|dump bed|boom|mast|crane|ladder|pole + hit|touch|catch|snag|clip + cable|wire|line
  exclusions: gas + transmission line|distribution line
  cues: overhead, line, wire, primary, clearance, pole, boom, conductor, sagging, utility, secondary
  activities:
    crane, boom lift, bucket truck, extension ladder, tree trim, dump truck, concrete pump,
    irrigation pipe, gutter, set pole
  suggestion: Contact with overhead power lines
  controls:
    - elimination: Have the utility de-energize and ground the line, or move it, before work starts [1926.416, 1910.333]
    - administrative: Keep people, tools and equipment at least 10 ft from the line; cranes need 20 ft of clearance until the voltage is known [1926.1408, 1910.333]
    - administrative: Mark the clearance limit and post a dedicated spotter with no other job [1926.1408]
    - substitution: Use non-conductive fiberglass ladders and poles, and carry them level [1926.1053, 1910.333]
    - administrative: Treat a downed line as live; stay 35 ft away, barricade the area and call the utility

- key: live_electrical
  name: Shock from live electrical parts
  events: [51]
  minimumSeverity: 5
  terms: electrocution, electrocute, electric/electrical shock, shocked + get|getting|got,
    shock hazard/risk, zap, electricity,
    electrical hazard/work/contact/energy/panel/box/cabinet/room, energized, energised,
    live/hot wire/wiring/circuit/panel/conductor/cable/part/terminal/bus/electrical/outlet/feed/power,
    working live,
    exposed|bare|open|uncovered|dangling + wire|wiring|conductor|terminal|bus bar|junction box|breaker|electrical,
    volt, voltage, vac + panel|circuit, back feed, capacitor, power + still on|not off|left on,
    shock + panel|wire|wiring|circuit|outlet|welder|electric|fixture|switch|battery, third rail,
    panel + cover off|cover missing|dead front,
    live + test|testing|troubleshoot|work on|working on|could be|might be|still|assume,
    get/getting/got bit/lit/fried/hit + wire|120|277|480|240|current|power|circuit,
    50+ v/vac/vdc, 15+ amp, 277, three/3 phase,
    neutral + open|shared|loaded|floating, meter|multimeter|tester|megger + live|probe|voltage,
    dc + string|bus|high|solar, wire + sticking out|hanging|uncapped|cut into|nicked|copper showing,
    stray voltage, ev + battery|orange cable|high voltage, electric current,
    shock + risk|hazard|from|off|possible, hi pot, electric fence,
    panel|circuit|wire|breaker|switch|disconnect|conductor|feeder + live|hot|not dead|not locked|mislabeled|unlabeled|no cover|knockout|exposed|energized,
    open panel/breaker/switchboard, panel + left open|door open,
    live service/supply/equipment/system, power + restored|restoring|turned back on|comes back on,
    breaker|power|circuit + turned on|switched on|flipped on|turn back on|not turned off,
    cant + switched off|shut off|turned off|de energized + solar|string|circuit|panel|power,
    water|leak|drip|rain + into panel|on panel|onto panel|into switchgear|on breaker|into junction,
    across + terminal|phase|bus|lug,
    casing|housing|frame|enclosure|fence|pipe|metal + live|electrified|energized|hot to ground,
    electrified, suicide cord, solar string, service mast, think + dead + cable|wire|circuit,
    spark|buzz|crackle|hum|smoke|sizzle + panel|breaker|disconnect|junction box|fuse box|meter base
  sources:
    breaker panel/box, circuit breaker, fuse box, junction box, distribution board, panel board,
    wiring, rewire, ballast, inverter, disconnect switch, bus bar, meter base/socket, electrical,
    vfd, control panel/cabinet, pv array/string, conduit, electrician, sparky,
    feeder + cable|circuit|breaker, load center, sub panel, transfer switch,
    ups + battery|bypass|cabinet, rectifier, knob tube, bus duct/way
  exclusions: hot part + die|oven|mold|caster|furnace|coming off
  cues: shock, wire, panel, circuit, breaker, electric, live, power, outlet, current, amp, terminal,
    conductor, fuse, switch, fixture, neutral, phase, splice, meter, dead, energy, lug, receptacle,
    ground, bus, solar
  activities: outlet, receptacle, light fixture, terminate, splice, troubleshoot, breaker, replace motor
  suggestion: Shock from a circuit that is still live
  controls:
    - elimination: De-energize the circuit, apply lockout/tagout, and test that it is dead before touching it [1926.417, 1910.333]
    - engineering: Keep covers on panels and boxes, and barricade or insulate any exposed live parts [1926.403, 1910.303]
    - administrative: Only a qualified electrician works on or near live parts, under an energized work permit [1926.416, 1910.333]
    - protective_equipment: Use voltage-rated gloves, insulated tools and arc-rated clothing [1926.97, 1910.335]
    - administrative: Isolate every source, including generators and solar, and discharge capacitors [1910.333]

- key: arc_flash
  name: Arc flash
  events: [51, 31, 32]
  minimumSeverity: 5
  terms: arc flash/blast/fault, flash over, arcing, rack/racking + breaker, short circuit,
    pulling/pull meter/fuse, phase to phase,
    breaker|fuse|disconnect|switch|bucket|meter + under load|rack in|rack out|closing in|blow up|explode|fault,
    drop + tool|wrench|screwdriver + bus|panel|gear, cal + suit|rating|cm, incident energy,
    arc rated, fault current, arc + closing|opening|switching|cutout|disconnect|switch|fuse
  sources: switch gear, switch board, mcc, motor control center, 480v, 480
  cues: arc, flash, breaker, fault, fuse, bus, gear, switching, blast
  activities: breaker, electrical panel, energize, switching, transformer
  suggestion: Arc flash when opening or switching the equipment
  controls:
    - elimination: De-energize, lock out and verify zero voltage before opening the equipment [1926.417, 1910.333]
    - protective_equipment: Wear arc-rated clothing, face shield or hood, and voltage-rated gloves to match the arc flash label [1926.960, 1910.335]
    - engineering: Rack and switch remotely, or with the doors closed and standing to the side
    - administrative: Barricade the arc flash boundary and allow only qualified people inside it [1910.335]

- key: high_voltage
  name: High-voltage line or substation work
  events: [51]
  minimumSeverity: 5
  terms: high/medium voltage, kv, hv, induced voltage/current, induction + line|voltage,
    step touch potential, step potential, hot stick, live line, energized/energised line/primary,
    rubber gloving, reconductor, induction + circuit|conductor|parallel|energized|ground,
    ground|grounding + line|circuit|conductor + $missing,
    primary + energized|live|hot|work|splice|underground|elbow|cover,
    cover up + $missing|line|conductor, rubber glove/sleeve + hole|test|expired|pinhole|$missing,
    4160, 7200, 12470, 13800, 1000+ v/volt, re energize, switching + error|order|wrong, load break,
    bare hand + line, equipotential, ferroresonance, energized/energised/live phase,
    setting pole + energized|live|hot,
    ground + not installed|not applied|removed|missing + splice|splicing|line|conductor|cable
  sources: sub station, transformer, switch yard, recloser, pad mount, lineman, linework,
    cutout + fuse|pole, cap/capacitor bank, urd, line crew, insulator, bushing, sectionalizer,
    voltage regulator
  cues:
    primary, conductor, line, circuit, phase, ground, feeder, switching, clearance, induced, elbow,
    jumper
  suggestion: Contact with high-voltage equipment
  controls:
    - elimination: De-energize, lock and tag, test for voltage and apply protective grounds before work [1926.961, 1910.269]
    - administrative: Hold a job briefing and keep the minimum approach distance, with a qualified observer [1926.960, 1910.269]
    - engineering: Put insulating cover-up on nearby live parts, and use tested live-line tools [1926.960, 1910.269]
    - protective_equipment: Wear tested rubber insulating gloves and sleeves, and arc-rated clothing [1926.97, 1910.137]

- key: damaged_cord
  name: Shock from a damaged cord or wet equipment
  events: [51]
  minimumSeverity: 4
  terms:
    cord|plug|outlet|receptacle|socket|extension lead|power cable|charger|welding lead|insulation + $damaged|taped|spliced|exposed|bare|melted|sparking|scorched,
    frayed cable/wire/lead/wiring, gfci, gfi, rcd, ground fault/pin/prong, ungrounded, not grounded,
    cord|plug|outlet|receptacle|socket|power tool|electric|electrical|extension cord|appliance|power strip + wet|water|rain|puddle|sink|damp|standing water,
    tingle + tool|touch|machine, faulty appliance, temporary power/wiring,
    cord|cable|plug|outlet|lead + cut|run over|pinched|smashed|duct tape|electrical tape|copper|burnt|burned|hot to touch|no ground|third prong|cheater|missing prong|cover plate|hanging out|spark,
    outlet|socket|switch + cover|plate + $missing|$damaged,
    get/getting shock/tingle + from|off|when, spider box, wet hand + plug|switch|outlet,
    electric|electrical|power + in water|in puddle|near water|near sink|flooded,
    tool + no ground|cracked housing|shorting|shorted
  cues: cord, plug, outlet, extension cord, shock, appliance, prong, frayed, wet, socket, spliced,
    insulation, charger, tingle, electric, puddle
  activities: extension cord, power tool, corded, sump pump
  exclusions: laptop/phone/usb/tablet charger/cable
  suggestion: Shock from a damaged cord or a tool in the wet
  controls:
    - elimination: Inspect cords, plugs and outlets before use; unplug, tag out and replace damaged ones [1926.416, 1910.334]
    - engineering: Plug into a tested GFCI (ground-fault) outlet or adapter [1926.404, 1910.304]
    - substitution: Use cordless or double-insulated tools, above all in wet areas
    - administrative: Keep cords and connections dry, off the floor and away from sharp edges [1926.405, 1910.334]

- key: overloaded_circuit
  name: Overloaded outlet or heater fire
  events: [31]
  minimumSeverity: 3
  maximumSeverity: 4
  terms:
    overloaded + outlet|circuit|socket|power strip|extension cord|plug|power board, daisy chain,
    power strip/bar, surge protector, space/portable/desk heater, too many + plug|plugged,
    electrical fire, overheating + cord|outlet|wiring|plug|charger, breaker + keep tripping,
    toaster,
    extension cord|power strip|adapter|splitter|multi plug + plugged into|chained|one after|into another|multiple|several|too many|piggyback|permanent|under rug|under carpet|coiled,
    heater + under desk|left on|unattended, burning smell + outlet|plug|electrical|wire|panel,
    outlet|plug + warm|buzzing, extension cord + after another|into extension|two|three|four,
    laptop/phone/usb/tablet charger/cable + $damaged|hot|melted|sparking
  cues: outlet, heater, overloaded, strip, adapter, plugged, socket, breaker, microwave
  suggestion: Fire from an overloaded outlet
  controls:
    - elimination: Unplug the extra load; plug heaters and appliances straight into a wall outlet, and never daisy-chain power strips [1910.303]
    - engineering: Have an electrician add outlets or circuits where they are needed [1910.304]
    - administrative: Keep heaters 3 ft from anything that burns, and switch them off when you leave
    - administrative: Inspect for warm or scorched plugs and replace them, and keep an extinguisher nearby [1910.157]

- key: buried_utility
  name: Striking a buried or hidden utility
  events: [51, 31, 32]
  minimumSeverity: 5
  terms:
    buried|underground|unmarked|unlocated|hidden|concealed|embedded + utility|cable|line|gas|pipe|electric|electrical|service|conduit|power|main|wire|wiring|gas line|power line,
    utility/line/cable strike,
    dig|digging|excavating|auger|boring|trenching|post hole|stake|drill|coring|backhoe|excavator|hit|strike + gas line|gas main|utility|water main|fiber|pipeline,
    811, locate + no|without|utility|expired|mark, cross bore,
    drill + into wire|into cable|into wiring,
    hit|strike|nick|cut|damage|puncture|rupture|dig up|snag|tear + gas service|gas pipe|service line|sewer line|water line|duct bank|buried|underground|fiber optic|conduit,
    gas service + unmarked|hit|dig, unmarked + service|utility|line,
    dig|digging|excavate|trench + blind|no locate|without locate|no ticket|no permit|before locate|unknown,
    one call, miss utility, dig safe/alert/ticket, duct bank, underground utility/hazard,
    existing utility/service, mismarked,
    drill|core|saw cut|screw|nail + wall|slab|floor + wire|cable|conduit|pipe|live,
    excavating|digging|trenching|boring + gas|pipeline|transmission line
  sources: directional drill/boring, hdd, post hole
  cues:
    utility, dig, underground, buried, locate, marking, pipeline, main, conduit, fiber, excavate,
    stake, bore, service
  activities: dig, excavate, trench, auger, boring, fence post, saw cut, coring, drive stake, ground rod
  suggestion: Striking a buried gas or power line
  controls:
    - administrative: Call 811 and have every utility located and marked before digging [1926.651]
    - substitution: Hand dig or vacuum excavate (pothole) to expose lines within the tolerance zone [1926.651]
    - elimination: Have the owner shut off or de-energize lines in the work area
    - engineering: Scan walls, slabs and ground with a cable locator before drilling or cutting [1926.416]
    - administrative: If a line is hit, stop, move everyone upwind, and call 911 and the utility

- key: battery
  name: Battery acid, gas or fire
  events: [55, 32, 31]
  minimumSeverity: 4
  terms:
    battery + acid|charge|charging|explode|explosion|hydrogen|leak|swollen|fire|watering|changing|electrolyte|overheat|spark|room|damaged,
    forklift battery, lithium, li ion, thermal runaway, jump start, electrolyte,
    battery + puffy|bulging|hot|smoking|punctured|terminal|short|swap|boil|fume|gas|spill|corrosion|jumper|lead acid,
    e bike + charging|fire, lipo, jumper cable, ups battery, battery bank/pack
  cues: battery, charging, charger, cell, terminal, swollen, hydrogen
  activities: battery
  suggestion: Acid splash or hydrogen gas from the battery
  controls:
    - engineering: Charge in a ventilated area away from sparks, flames and anything that burns [1926.441, 1910.178]
    - protective_equipment: Wear splash goggles, a face shield, acid-resistant gloves and an apron [1926.441, 1910.133]
    - engineering: Keep an eyewash and a spill kit with neutralizer at the charging station [1926.441, 1910.151]
    - administrative: Switch the charger off before connecting, and keep metal tools and jewelry off the terminals [1910.178]
    - elimination: Take swollen, hot or damaged lithium batteries out of use and isolate them outdoors
