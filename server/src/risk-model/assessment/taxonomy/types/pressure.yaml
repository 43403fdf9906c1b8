- key: gas_cylinder
  name: Compressed gas cylinder
  events: [32, 62, 31]
  minimumSeverity: 4
  terms: gas/oxygen/acetylene/propane/argon/helium/co2/nitrogen/o2/lpg/lp cylinder/bottle,
    oxygen/acetylene/propane/argon/helium/co2/o2 tank,
    cylinder|bottle + unsecured|not chained|unchained|not secured|uncapped|valve cap|regulator,
    compressed gas, flash back, oxygen + oil|grease,
    propane + changing|swap + forklift,
    cylinder|bottle|tank + loose|free standing|freestanding|knocked over|fall over|laying down|lying down|on side|no cap|not strapped|rolling around|valve shear|missile|in van|in cab + gas|oxygen|argon|acetylene|propane|helium|co2|o2|nitrogen|welding|cylinder,
    lp/propane tank + swap|change|forklift,
    oxygen|acetylene + stored together|next to|hose|leak|regulator, torch hose, scuba/scba tank/cylinder
  sources: acetylene, oxy acetylene, propane, nitrogen tank, gas bottle, e cylinder, h cylinder,
    six pack + gas
  cues: cylinder, regulator, bottle, oxygen, argon, helium, valve, chain, cap, tank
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
  terms: pressurized, pressurised, under pressure + line|pipe|hose|system|vessel|tank|valve|still,
    pressure + release|test|vessel|relief|trapped|residual|build up|stored|line|bleed,
    high pressure, over pressure, line break/breaking/opening, breaking/opening flange/line,
    hose|pipe|line|fitting|coupling|tank|valve + burst|rupture|whip|blow off|blow out|blow apart,
    compressed air, whip check, hydro test, hydrostatic, relief valve, psi, water hammer, pigging,
    concrete pump + hose|line|blockage|clog,
    open|opening|crack|cracking|loosen|remove|removing|disconnect|unbolt|cut into + line|flange|valve|filter|cap|plug|fitting|hose|coupling|strainer|manway|hatch + pressure|charged|not bled|not drained|live|full,
    not bled/depressurized/vented,
    air hose/line + whip|loose|disconnect|come off|pop|burst|$damaged, chicago fitting/coupling,
    cap|plug|blind|test ball|fitting|gauge|lid + blow off|blow out|shoot off|pop off|fly off|launch,
    prv + $missing|stuck|plugged, bulging + drum|tank|container|keg|hose, pneumatic test,
    thrust block, hydrant + cap|flush|pressure, water main + burst|break|blow|pressure,
    air + blow off clothes|cleaning clothes|on skin, vacuum + implode|implosion,
    keg + pressure|explode, pressure + built up|still in|left in|spike|surge|too high
  sources:
    air compressor/hose/receiver/line, boiler, pneumatic, accumulator, pressure cooker, compressor,
    air tank, pressure vessel/washer tank, retort, frac + iron|line|pump, grout pump/hose,
    shotcrete, line pump, blast pot, pig launcher/receiver, surge tank
  cues:
    pressure, hose, valve, burst, flange, air, line, pipe, gauge, fitting, coupling, bleed, blow,
    gasket, tank, vessel, rupture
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
  terms: hydraulic + leak|hose|line|fluid|pressure|burst|pin hole|oil|injection, injection injury,
    fluid/skin/oil injection, pin hole leak, pressure/power/jet wash/washer,
    water jet/jetting/blasting/blaster, hydro blast/jet/vac, airless, grease gun,
    hydraulic + check|feel|hand|spray|mist|blown|worn|bulging|fitting|disconnect|cylinder,
    injector + diesel|fuel|test, common rail, paint sprayer + tip|finger|hand, jetter, water lance,
    wand + pressure|foot|boot|hand, injected + skin|finger|hand|oil|paint|grease,
    2000+ psi, high pressure fluid/oil/water/spray/jet
  cues: hydraulic, nozzle, wand, pinhole, jet, lance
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
  terms:
    tire|tyre + inflate|inflation|explode|explosion|burst|airing|cage|bead|over inflated|mounting|zipper,
    split/multi piece rim, split rim, lock ring,
    tire|tyre + air up|aired|blow off|blowing off|blow apart|seat|seating|fill|filling|pressure|sidewall|bulge|changing + rim|truck|tractor|loader|air|bead|shop|machine,
    tire|tyre + rim, bead blaster/seater, weld|heat + rim|wheel + tire
  cues: tire, tyre, rim, inflate, bead, wheel, sidewall
  suggestion: The tire bursting during inflation
  controls:
    - engineering: Inflate inside a restraining cage, with a clip-on chuck and a long hose [1926.600, 1910.177]
    - administrative: Stand out of the trajectory, and never exceed the rated pressure [1910.177]
    - administrative: Deflate fully before removal, inspect the rim parts, and never heat or weld a wheel [1910.177]
