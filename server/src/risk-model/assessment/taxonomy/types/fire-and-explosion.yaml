- key: hot_work
  name: Fire from hot work
  events: [31, 32]
  minimumSeverity: 4
  terms: hot work,
    spark|slag|welding|torch|grinding|brazing|soldering + fire|ignite|combustible|flammable|cardboard|wood|insulation|dry grass|rag|sawdust|fuel|solvent|paper|hay,
    fire watch, spark, torch down/on, open flame,
    weld|welding|torch|cutting|grinding|brazing|soldering|heat gun + near|next to|above|beside|over + wood|paper|box|plastic|tarp|foam|dust|straw|grass|oil|paint|gas|trash|pallet|insulation|framing|wall,
    torch applied, slag|ember + drop|fall|land|smolder, sweat + copper|joint|fitting, weed burner,
    burning + steel|bolt|torch, fire blanket, burn permit,
    clothing|clothes|shirt|sleeve + catch fire|ignite
  sources:
    welding, welder, torch, cutting/blow torch, brazing, plasma cutter/cutting, oxy fuel, gouging,
    sweating pipe, mig, tig, stick/arc welding, air arc, rosebud, map/mapp gas, oxy, burning bar,
    lance + oxygen|thermal, fabrication + weld, gas/flame/oxy cutting, cutting + oxy|acetylene
  cues: fire, flame, ignition, slag, ember, combustible, solder, permit, smolder, bead
  activities: weld, solder, grinding
  suggestion: Sparks starting a fire
  controls:
    - elimination: Move combustibles 35 ft away, or cover them with fire blankets [1926.352, 1910.252]
    - administrative: Get a hot work permit, and keep a fire watch during the work and for 30 minutes after [1926.352, 1910.252]
    - engineering: Keep a charged fire extinguisher within reach, and screen the sparks [1926.352, 1910.252]
    - protective_equipment: Wear flame-resistant clothing, leather gloves and the right shade of eye protection [1926.102, 1910.252]
    - substitution: Use a cold method, such as bolting, press fittings or a saw

- key: container_explosion
  name: Hot work on a tank or drum
  events: [32, 31]
  minimumSeverity: 5
  terms:
    weld|welding|torch|cutting|grinding|hot work + drum|barrel|fuel tank|gas tank|oil tank|tanker|used tank|empty tank|tank that held|pipeline|diesel tank,
    hot tap, not purged, unpurged,
    weld|welding|torch|cutting|cut open|grinding|heat + tank|container|vessel|pipe + fuel|gas|oil|diesel|solvent|residue|empty|old|used|vapor|held|sealed,
    empty drum/barrel + cut|torch|weld|spark|grind,
    vapor|fume + inside tank|inside drum|in tank|in drum + explode|explosion|ignite
  suggestion: Vapor inside the tank or drum exploding
  controls:
    - elimination: Drain, clean and purge or inert the container, and vent it, before any heat is applied [1926.352, 1910.252]
    - administrative: Test for flammable gas with a monitor before and during the work [1910.252]
    - administrative: Get a hot work permit and post a fire watch with an extinguisher [1926.352, 1910.252]
    - substitution: Cold cut it, or replace the container

- key: flammable_liquid
  name: Flammable liquid or vapor fire
  events: [31, 32]
  minimumSeverity: 4
  terms: flammable, inflammable, flash fire, refuel, fueling, fuelling,
    gasoline|petrol|fuel|diesel|solvent|thinner|acetone|alcohol|kerosene|vapor|aerosol|lacquer + fire|ignite|ignition|spill|leak|storage|stored|heater|smoking|hot engine|spark|flame|static|transfer|open container|explosion,
    gas/jerry/fuel can, oily/solvent/soaked rag, static + discharge|spark|electricity|bonding,
    spontaneous combustion, smoking near,
    fuel|fill|filling|gas up|top off|topping off + hot engine|running|hot mower|generator|saw|smoking|while hot|truck bed,
    gas|gasoline|petrol|diesel|fuel|solvent|thinner|paint|aerosol|alcohol|stain|adhesive|ipa + near|next to|beside|by + heater|flame|furnace|welding|spark|water heater|pilot|oven|grinder|stove,
    rag + linseed|stain|oil|solvent|pile|thinner, siphon + gas|fuel, starting fluid, ether,
    lighter fluid, white gas, fuel + line|filter|pump|tank + leak|open|drain|removing,
    bonding + $missing + drum|transfer|tank|container, ungrounded + drum|container|tank,
    prep + alcohol + cautery|fire, aerosol can, combustible liquid,
    vapor + ignite|pilot|spark|flash, gasoline|petrol|fuel + vapor|fume,
    $smoking + gasoline|petrol|fuel|diesel|solvent|thinner|gas pump|paint
  sources:
    gasoline, petrol, kerosene, jet fuel, ethanol, methanol, naphtha, crude oil, fuel tank/truck,
    hexane, gas station, fuel island/dispenser/cell/storage, isopropyl, ipa + drum|wipe|bottle,
    tank farm, condensate + tank|gas, avgas
  cues: fuel, diesel, fire, vapor, ignition, explosion, solvent, flash, static, spark, rag, thinner,
    can, spill, aerosol, alcohol, drum, ignite, pump
  activities: fuel, spray paint, lacquer, generator
  suggestion: Fuel or solvent vapor catching fire
  controls:
    - elimination: Keep ignition sources away; no smoking, sparks or flames, and shut off and cool engines before refueling [1926.152, 1910.106]
    - engineering: Store it in closed safety cans or a flammables cabinet, and put oily rags in a lidded metal can [1926.152, 1910.106]
    - engineering: Ventilate the area, and bond and ground containers when pouring [1926.152, 1910.106]
    - administrative: Keep a Class B fire extinguisher and a spill kit within reach [1926.150, 1910.157]
    - substitution: Use a water-based or higher flash point product

- key: gas_leak
  name: Gas leak or explosion
  events: [31, 32]
  minimumSeverity: 5
  terms:
    gas + leak|smell|odor|explosion|build up|blowing|escaping|ignite|purge|purging|explosive|flammable,
    propane|lpg|methane|hydrogen|butane|acetylene + leak|smell|explosion|build up|ignite|fire|release,
    natural gas, lel, explosive atmosphere/vapor, pilot light, explosion, explode, blow up,
    well blowout, firedamp,
    gas|propane|lp|lpg + $leak|smelly|left on|no flame|wont light|not lit|unlit|whoosh|flex line|connector|hose cracked|pocket|migration|live|odorant,
    rotten egg + stove|furnace|kitchen|range|heater,
    relight|lighting|light + pilot|burner|furnace|boiler|oven, delayed ignition, mercaptan,
    squeeze off, kick + well|gas, vapor cloud, bleve, ignition source, flammable gas/atmosphere,
    atex, classified area, gas + tie in|tapping|live main, pipeline + rupture|leak,
    pilot + go out|going out|went out|blow out|wont stay, propane|butane|methane + fume|vapor,
    burner|stove|range|oven|grill + not lit|unlit|wont light|no flame|blew out,
    $smoking + propane|lpg|butane|gas line|gas meter
  sources:
    methane, gas line/main/meter/pipe/regulator/valve, lng, biogas, digester, wellhead, hydrogen,
    cng, gas well/plant/furnace/boiler, regulator station, compressor station, landfill gas,
    coal seam gas
  cues: gas, propane, leak, smell, odor, pilot, meter, burner, hiss, blast, ignite, pipeline
  activities: furnace, water heater, gas appliance
  suggestion: Leaking gas igniting
  controls:
    - elimination: Shut off and isolate the gas supply, and purge the line before opening it
    - administrative: Test with a gas detector before and during work; if gas is found, evacuate and call the utility or 911 from outside [1926.35, 1910.38]
    - engineering: Ventilate, and remove ignition sources; use no switches, flames or sparking tools [1926.151, 1910.307]
    - administrative: Leak test hoses and fittings with soapy water before lighting [1926.153, 1910.110]
    - protective_equipment: Wear flame-resistant clothing, and keep an extinguisher at hand [1926.150, 1910.157]

- key: fire
  name: Fire
  events: [31]
  minimumSeverity: 4
  terms: fire, fire hazard/risk, catch fire, combustible, blaze, smoldering, smoke inhalation,
    lint + dryer|build up, cigarette butt, burn pile/barrel, brush burning, candle, arson,
    hay + hot|heating|combustion, heater + near|close|next to, salamander, torpedo heater,
    smoking + near|by|around|next to|inside|in bed|oxygen|hay|barn|dumpster|pallet,
    cardboard|paper|trash|pallet|rag|box|hay|straw|lint|curtain|towel + near|next to|against|by|on top|touching + heater|furnace|boiler|lamp|light|oven|panel|exhaust|stove|radiator,
    heat lamp, halogen, engine|motor|bearing|brake|dryer|combine + overheating|smoking|on fire,
    burning + trash|brush|field|stubble|smell, bonfire, controlled/prescribed burn, fuel load,
    dumpster fire, hot ash/coal, incense, smell smoke, surgical fire, on fire,
    $smoking + hay|straw|barn|dumpster|pallet|cardboard|bed|sawdust|storeroom
  exclusions: fire sale
  cues: flame, smoke, ignite, smoking, heater, burning, ember, ash, lint, cigarette, lighter, match,
    chimney, overheat
  suggestion: Fire in the work area
  controls:
    - elimination: Remove combustibles and waste, and keep them away from heaters and other ignition sources [1926.151, 1910.39]
    - engineering: Keep an inspected fire extinguisher within reach, and alarms and sprinklers working [1926.150, 1910.157]
    - administrative: Keep exits clear, and make sure everyone knows the evacuation route and meeting point [1926.35, 1910.38]
    - administrative: Allow smoking and open flames only in set areas [1926.151]

- key: kitchen_fire
  name: Grease or kitchen fire
  events: [31]
  minimumSeverity: 4
  terms: grease/kitchen/oil/fryer/pan/fat/stove fire, hood|duct|filter|exhaust + grease, flare up,
    flambe, fryer|stove|burner|grill|range + fire|unattended|left on|flame|towel, ansul, sterno,
    chafing fuel,
    hood|vent|duct|filter|flue + greasy|degreased|not cleaned|dirty|caked|build up + kitchen|grease|fryer|grill|hood,
    hood + degreased|greasy|caked, oil|grease + smoking|overheat|ignite|catch fire|flame,
    suppression system, sleeve|apron|towel|hair + burner|flame|gas range, water on grease fire,
    char broiler + flare|grease, butane torch/burner + kitchen|table|dessert, smoker + wood|ash|fire,
    fire/hood suppression
  cues: hood, grease, range, burner, kitchen, flame, cooking
  activities: fry, grill, saute
  suggestion: A grease fire at the cook line
  controls:
    - engineering: Keep the hood suppression system in date and a Class K extinguisher within reach [1910.157]
    - elimination: Clean grease from the hood, filters and ducts on schedule [1910.39]
    - administrative: Never leave hot oil or a lit burner unattended, and keep towels and sleeves away from flames
    - administrative: Shut off the heat and smother a pan fire with a lid; never use water

- key: oxygen_fire
  name: Oxygen-enriched fire
  events: [31, 32]
  minimumSeverity: 4
  terms:
    oxygen|o2|concentrator|nasal cannula + $smoking|candle|flame|spark|stove|cautery|electrocautery|laser|enriched|fire,
    home oxygen
  suggestion: Fire where oxygen is in use
  controls:
    - elimination: Keep smoking, flames and every other ignition source at least 10 feet from oxygen in use
    - engineering: Turn the oxygen off or down, and let it clear, before using anything that sparks or heats
    - administrative: Post no-smoking signs, and keep lighters and matches with staff
    - administrative: Keep oil, grease and petroleum jelly off oxygen equipment, and an extinguisher within reach [1910.157]

- key: blocked_exit
  name: Blocked exit or emergency equipment
  events: [31]
  minimumSeverity: 4
  terms:
    exit|fire exit|fire door|egress|escape route|fire escape|emergency door|evacuation route + $blocked|$missing|propped|stacked|box|pallet|sign,
    fire/emergency exit, extinguisher, fire extinguisher,
    sprinkler + $blocked|$missing|close|clearance|off, fire/smoke alarm/detector, evacuation,
    evacuate, emergency plan/lighting/response, fire drill, muster point,
    eye wash|safety shower|first aid kit|aed + $blocked|missing|broken|not working,
    electrical panel|breaker panel|disconnect + blocked|obstructed|in front, earthquake,
    exit|door|escape|stairwell|corridor|way out + stacked in front|parked in front|piled in front|stored in|barricaded|bolted|wont open|jammed shut|snowed + exit|emergency|fire|escape|back,
    way out + only one|no|blocked, where to go + fire|emergency|alarm,
    what to do + fire|emergency|alarm, assembly point,
    alarm + cant hear|not working|disabled|broken|silenced + fire|smoke|emergency,
    exit sign/light/route/door, stair/stairwell door,
    hydrant|hose reel|pull station|fire lane|riser|standpipe + blocked|obstructed,
    stacked + sprinkler, eye wash + $missing|expired|dirty|untested,
    first aid + $missing|empty|expired, emergency access, rescue plan + $missing, panic bar,
    emergency light, back/rear/side door + blocked|obstructed, only/single/one exit, no exit,
    door + chained|padlocked|bolted|barricaded|screwed shut|nailed shut|welded shut
  cues: exit, emergency, sprinkler, door, alarm, escape, drill, route, blocked, egress
  suggestion: Blocked exits or extinguishers in an emergency
  controls:
    - elimination: Clear the exit route or equipment now, and keep exit doors unlocked and unobstructed [1926.34, 1910.37]
    - engineering: Mark keep-clear zones at exits, extinguishers, eyewashes and panels, and keep exit signs lit [1910.37]
    - administrative: Check exits each shift; inspect extinguishers and alarms monthly, and replace any that are expired [1926.150, 1910.157]
    - administrative: Walk everyone through the evacuation plan and meeting point [1926.35, 1910.38]

- key: combustible_dust
  name: Combustible dust explosion
  events: [32, 31]
  minimumSeverity: 5
  terms: combustible/explosive dust,
    dust|powder|fines + explosion|explode|ignite|ignition|fire|spark|deflagration,
    dust + accumulation|build up|layer|accumulate + grain|flour|sugar|wood|aluminum|coal|metal|beam|rafter|motor|bearing,
    magnesium, titanium fines,
    dust|sawdust|flour|powder|chaff|lint + piling|piled|thick|coating|caked|built up|settled|everywhere + rafter|motor|beam|duct|light|bearing|ledge|panel|heater,
    dust cloud + spark|weld|flame|static, bearing + hot + dust|grain|leg|elevator,
    aluminum/aluminium dust/fines/powder, sugar/coal/starch dust, powder coat + static|spark,
    powder|dust + build up|accumulate + duct|ductwork|ceiling|equipment
  sources: dust collector, bag house
  cues: dust, flour, starch, fines, rafter, cyclone
  activities: grain elevator, flour mill
  suggestion: Built-up dust igniting
  controls:
    - elimination: Remove dust layers with a rated vacuum on a housekeeping schedule; never blow them down with air [1910.272]
    - engineering: Capture dust at the source with a collector that has explosion venting
    - engineering: Control ignition sources; bond and ground equipment, and use dust-rated electrical gear [1910.307]
    - administrative: Require a hot work permit, and check bearings and belts for heat [1910.272]

- key: explosives
  name: Explosives and blasting
  events: [32]
  minimumSeverity: 5
  terms: explosives + handling|storage|loading|transport, dynamite, detonator, detonation,
    blasting cap/agent, misfire + blast|shot|hole|charge, fly rock, anfo, firework, pyrotechnic,
    unexploded, ordnance, uxo, rock blasting, blast + zone|area|hole|quarry, ammonium nitrate,
    gunpowder, blasting|shot|blast + loading|loaded|hole|misfire|clear|warning|rock|drill|nearby,
    det cord, primer + cap|explosive|booster, powder magazine/truck, perforating gun, ammunition,
    live round, grenade, shot firer, blaster + shot|license|charge
  cues: blasting, explosive, blast, charge, fuse, magazine, shot
  suggestion: Flyrock or a misfire
  controls:
    - administrative: Only a licensed blaster handles explosives, under a written blast plan [1926.901, 1910.109]
    - engineering: Clear and guard the blast area, sound the warning signals and use blast mats [1926.909]
    - administrative: After a misfire, keep everyone out until the blaster gives the all clear [1926.911]
    - engineering: Store explosives and detonators apart in locked magazines, away from ignition sources [1926.904, 1910.109]
