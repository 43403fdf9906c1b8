- key: hot_work
  name: Fire from hot work
  events: [31, 32]
  minimumSeverity: 4
  terms: hot work, spark|slag|welding|torch|grinding|brazing|soldering + fire|ignite|combustible|flammable|cardboard|wood|insulation|dry grass|rag|sawdust|fuel|solvent|paper|hay, fire watch, spark, torch down/on, open flame
  sources: welding, welder, torch, cutting/blow torch, brazing, plasma cutter/cutting, oxy fuel, gouging, sweating pipe, mig, tig
  cues: fire, flame, ignition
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
  terms: weld|welding|torch|cutting|grinding|hot work + drum|barrel|fuel tank|gas tank|oil tank|tanker|used tank|empty tank|tank that held|pipeline|diesel tank, hot tap, not purged, unpurged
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
  terms:
    flammable, inflammable, flash fire, refuel, fueling, fuelling, gasoline|petrol|fuel|diesel|solvent|thinner|acetone|alcohol|kerosene|vapor|aerosol|lacquer + fire|ignite|ignition|spill|leak|storage|stored|heater|smoking|hot engine|spark|flame|static|transfer|open container|explosion,
    gas/jerry/fuel can, oily/solvent/soaked rag, static + discharge|spark|electricity|bonding, spontaneous combustion, smoking near
  sources: gasoline, petrol, kerosene, jet fuel, ethanol, methanol, naphtha, crude oil, fuel tank/truck, hexane
  cues: fuel, diesel, fire, vapor, ignition, explosion, solvent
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
  terms: gas + leak|smell|odor|explosion|build up|blowing|escaping|ignite|purge|purging|explosive|flammable, propane|lpg|methane|hydrogen|butane|acetylene + leak|smell|explosion|build up|ignite|fire|release, natural gas, lel, explosive atmosphere/vapor, pilot light, explosion, explode, blow up, well blowout, firedamp
  sources: methane, gas line/main/meter/pipe/regulator/valve, lng, biogas, digester, wellhead, hydrogen
  cues: gas, propane, leak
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
  terms: fire, fire hazard/risk, catch fire, combustible, blaze, smoldering, smoke inhalation, lint + dryer|build up, cigarette butt, burn pile/barrel, brush burning, candle, arson, hay + hot|heating|combustion, heater + near|close|next to, salamander, torpedo heater
  cues: flame, smoke, ignite, smoking, heater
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
  terms: grease/kitchen/oil/fryer/pan/fat/stove fire, hood|duct|filter|exhaust + grease, flare up, flambe, fryer|stove|burner|grill|range + fire|unattended|left on|flame|towel, ansul, sterno, chafing fuel
  activities: fry, grill, saute
  suggestion: A grease fire at the cook line
  controls:
    - engineering: Keep the hood suppression system in date and a Class K extinguisher within reach [1910.157]
    - elimination: Clean grease from the hood, filters and ducts on schedule [1910.39]
    - administrative: Never leave hot oil or a lit burner unattended, and keep towels and sleeves away from flames
    - administrative: Shut off the heat and smother a pan fire with a lid; never use water
- key: blocked_exit
  name: Blocked exit or emergency equipment
  events: [31]
  minimumSeverity: 4
  terms:
    exit|fire exit|fire door|egress|escape route|fire escape|emergency door|evacuation route + $blocked|$missing|propped|stacked|box|pallet|sign, fire/emergency exit, extinguisher, fire extinguisher, sprinkler + $blocked|$missing|close|clearance|off,
    fire/smoke alarm/detector, evacuation, evacuate, emergency plan/lighting/response, fire drill, muster point, eye wash|safety shower|first aid kit|aed + $blocked|missing|broken|not working, electrical panel|breaker panel|disconnect + blocked|obstructed|in front, earthquake
  cues: exit, emergency, sprinkler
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
  terms: combustible/explosive dust, dust|powder|fines + explosion|explode|ignite|ignition|fire|spark|deflagration, dust + accumulation|build up|layer|accumulate + grain|flour|sugar|wood|aluminum|coal|metal|beam|rafter|motor|bearing, magnesium, titanium fines
  sources: dust collector, bag house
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
  terms: explosives + handling|storage|loading|transport, dynamite, detonator, detonation, blasting cap/agent, misfire + blast|shot|hole|charge, fly rock, anfo, firework, pyrotechnic, unexploded, ordnance, uxo, rock blasting, blast + zone|area|hole|quarry, ammonium nitrate, gunpowder
  cues: blasting, explosive
  suggestion: Flyrock or a misfire
  controls:
    - administrative: Only a licensed blaster handles explosives, under a written blast plan [1926.901, 1910.109]
    - engineering: Clear and guard the blast area, sound the warning signals and use blast mats [1926.909]
    - administrative: After a misfire, keep everyone out until the blaster gives the all clear [1926.911]
    - engineering: Store explosives and detonators apart in locked magazines, away from ignition sources [1926.904, 1910.109]
- key: gas_cylinder
  name: Compressed gas cylinder
  events: [32, 62, 31]
  minimumSeverity: 4
  terms: gas/oxygen/acetylene/propane/argon/helium/co2/nitrogen/o2/lpg/lp cylinder/bottle, oxygen/acetylene/propane/argon/helium/co2/o2 tank, cylinder|bottle + unsecured|not chained|unchained|not secured|uncapped|valve cap|regulator, compressed gas, flash back, oxygen + oil|grease|enriched|smoking, propane + changing|swap + forklift
  sources: acetylene, oxy acetylene, propane
  cues: cylinder, regulator
  activities: torch, brazing, oxy fuel
  suggestion: A gas cylinder falling or leaking
  controls:
    - engineering: Chain or strap cylinders upright, with valve caps on when not in use [1926.350, 1910.101]
    - engineering: Store oxygen 20 ft from fuel gas, in a ventilated place away from heat and oil [1926.350, 1910.253]
    - administrative: Move them on a cylinder cart, never by the cap or by rolling [1926.350]
    - administrative: Close the valve before changing, leak test the connections, and fit flashback arrestors on torches [1926.350, 1910.253]
- key: pressure_release
  name: Sudden release of pressure
  events: [32, 62]
  minimumSeverity: 4
  terms:
    pressurized, pressurised, under pressure + line|pipe|hose|system|vessel|tank|valve|still, pressure + release|test|vessel|relief|trapped|residual|build up|stored|line|bleed, high pressure, over pressure, line break/breaking/opening, breaking/opening flange/line, hose|pipe|line|fitting|coupling|tank|valve + burst|rupture|whip|blow off|blow out|blow apart,
    compressed air, whip check, hydro test, hydrostatic, relief valve, psi, water hammer, pigging, concrete pump + hose|line|blockage|clog
  sources: air compressor/hose/receiver/line, boiler, pneumatic, accumulator, pressure cooker, compressor
  cues: pressure, hose, valve, burst, flange
  activities: replace valve/gasket, flange
  suggestion: Trapped pressure letting go
  controls:
    - elimination: Isolate, lock out and bleed the pressure to zero before opening or disconnecting anything [1910.147]
    - engineering: Fit whip checks and pins on hose couplings, and keep relief valves and gauges working [1926.302, 1910.169]
    - administrative: Inspect hoses and fittings, stay within their rating, and keep people out of the line of fire [1926.302]
    - protective_equipment: Wear a face shield over safety glasses, and gloves [1926.102, 1910.133]
    - administrative: Never point compressed air at skin or clothing; keep cleaning air under 30 psi [1926.302, 1910.242]
- key: fluid_injection
  name: High-pressure fluid injection
  events: [62, 55]
  minimumSeverity: 4
  terms: hydraulic + leak|hose|line|fluid|pressure|burst|pin hole|oil|injection, injection injury, fluid/skin/oil injection, pin hole leak, pressure/power/jet wash/washer, water jet/jetting/blasting/blaster, hydro blast/jet/vac, airless, grease gun
  cues: hydraulic
  suggestion: High-pressure fluid piercing the skin
  controls:
    - elimination: Shut down, lock out and relieve the pressure before touching hoses, fittings or nozzles [1910.147]
    - administrative: Look for leaks with cardboard, never a hand, and never point a nozzle at anyone
    - engineering: Inspect and replace worn hoses, and keep burst sleeves, tip guards and trigger locks on [1926.302]
    - protective_equipment: Wear a face shield, safety glasses, heavy gloves and boots [1926.102, 1910.133]
    - administrative: Treat any injection as a surgical emergency, however small it looks
- key: tire_explosion
  name: Tire or rim explosion
  events: [32]
  minimumSeverity: 5
  terms: tire|tyre + inflate|inflation|explode|explosion|burst|airing|cage|bead|over inflated|mounting|zipper, split/multi piece rim, split rim, lock ring
  cues: tire, tyre, rim
  suggestion: The tire bursting during inflation
  controls:
    - engineering: Inflate inside a restraining cage, with a clip-on chuck and a long hose [1926.600, 1910.177]
    - administrative: Stand out of the trajectory, and never exceed the rated pressure [1910.177]
    - administrative: Deflate fully before removal, inspect the rim parts, and never heat or weld a wheel [1910.177]
