- key: confined_space
  name: Confined space
  events: [56, 55]
  minimumSeverity: 5
  terms: confined/enclosed/permit space, confined,
    tank|vessel|manhole|vault|sewer|pit|sump|silo|boiler|culvert|wet well|cistern|reactor|tanker|vat|digester|septic|hold|catch basin|lift station|chamber + enter|entry|entering|inside|going in|go into|going into|go down|going down|climb into|climb down|descend|crawl into|working in|work in|down in|cleaning out,
    in tank/manhole/vault/sewer/vessel,
    oxygen + deficient|deficiency|low|lack|depleted|depletion|displacement|displace|no|level,
    low o2, asphyxiation, asphyxia, suffocation, suffocate, bad air, hazardous/toxic atmosphere,
    air|atmosphere + not tested|untested|no test|without testing,
    gas monitor/detector/test + $missing, hole watch,
    nitrogen|argon|co2|carbon dioxide|inert + purge|leak|build up|blanket|cellar|asphyxiant|displace|fermentation,
    $enter + tank|vessel|manhole|vault|sewer|sump|boiler|culvert|wet well|cistern|reactor|tanker|vat|digester|septic|catch basin|chamber|duct|pipe|pipeline|tunnel|column|tower|hold|barge|interceptor|pit|well|scrubber|kettle|still|rail car|caisson|mixer drum|meter pit|valve pit,
    air + stale|bad|test|sniff|quality|monitor|not checked + tank|vault|manhole|pit|hole|space|entry,
    sniff + $missing, 4/four gas, no attendant, entry permit, prcs, cse, csp,
    nitrogen|argon|co2|helium + displace|fill|flood|pool|room|pit|purging|asphyxiation|suffocate,
    inerted, inert atmosphere, oxygen + 19|18|17|16|reading|drop, controlled atmosphere,
    ca room/storage, black damp, dry ice + van|closed|walk in|enclosed,
    overcome + gas|fume|tank|pit, manway, one way in,
    limited access/egress/entry + space|tank|crawl, rescue + tank|manhole|pit|hole, entrant,
    rescuer + collapse|follow|overcome,
    clean|cleaning|scrub|inspect|paint|painting|repair + vessel|tank interior|silo interior|vat|fermenter|digester|cistern,
    $overcome + hole|pit|tank|vault|manhole|trench|bin|silo|well|sewer|cellar,
    gas/co2/halon/argon dump/suppression/flooding, fm200, inergen
  sources: manhole, wet well, septic tank, utility/underground/electrical/valve vault, lift station,
    cistern, culvert, ballast tank, fermenter, storm drain,
    wine/beer/milk/fuel/frac/storage/water/holding/mix tank + clean|cleaning|inspect|coat|weld,
    pump/dry well, cargo hold, void space, double bottom, penstock, grease interceptor,
    utility tunnel, steam drum, mud drum
  cues:
    tank, vault, oxygen, sewer, vessel, crawl space, pit, entry, air, atmosphere, attendant, permit,
    tripod, ventilate, underground, hatch, chamber, duct, nitrogen, purge, inside
  activities: clean/inspect tank, sewer, vault
  suggestion: Bad air in the confined space
  controls:
    - administrative: Test the air for oxygen, flammable and toxic gas before entry, and monitor it the whole time [1926.1204, 1910.146]
    - administrative: Enter only under a confined space permit, with an attendant outside and a rescue plan [1926.1205, 1910.146]
    - engineering: Isolate and lock out all lines and equipment, and ventilate with forced air [1926.1204, 1910.146]
    - elimination: Do the job from outside with cameras, long tools or a vacuum truck
    - protective_equipment: Wear a harness on a retrieval line and tripod; nobody goes in to rescue without supplied air [1926.1211, 1910.146]

- key: carbon_monoxide
  name: Carbon monoxide
  events: [55, 56]
  minimumSeverity: 5
  terms: carbon monoxide, monoxide,
    co + poisoning|build up|exposure|level|alarm|detector|fume|gas|generator|heater|exhaust,
    generator|gas powered|gasoline powered|petrol|propane heater|propane forklift|propane buffer|engine running|engine|idling|power trowel|gas saw|kerosene heater|charcoal + $enclosed,
    exhaust + $enclosed|build up,
    generator|genny|genset|gen set|compressor|pressure washer|saw|trowel|buggy|heater|forklift|lift|truck|car|pump|burnisher|skid steer|grill + running|run|gas|propane|fume|exhaust + indoors|inside|basement|garage|door shut|door closed|closed up|enclosed|tent|trailer|no ventilation|tarped|hoarding|trench,
    genny|genset + $enclosed, propane|lp + $fume + forklift|lift|heater|door,
    headache|dizzy|drowsy + heater|forklift|engine|exhaust|generator|furnace,
    flue|vent|chimney + blocked|cracked|backdraft|disconnected, heat exchanger + cracked,
    unvented heater, co + ppm|high|danger|risk, gas/oil fired + $enclosed|greenhouse,
    running|run|warming up + car|truck|engine|vehicle|motor|tractor + closed|enclosed|indoors|garage|door down
  cues: generator, exhaust, co, engine, heater, propane, headache, garage, indoors, fume, idle
  activities: generator, power trowel, temporary heat
  suggestion: Carbon monoxide from engines or heaters
  controls:
    - elimination: Run engines and generators outdoors, at least 20 ft from doors, windows and air intakes
    - engineering: Use a carbon monoxide (CO) monitor with an alarm in the work area [1926.55, 1910.1000]
    - engineering: Ventilate with fans, and duct exhaust outside [1926.57, 1910.1000]
    - substitution: Use electric or battery equipment indoors
    - administrative: At any headache, dizziness or nausea, get everyone to fresh air and call 911

- key: hydrogen_sulfide
  name: Hydrogen sulfide or manure gas
  events: [55, 56]
  minimumSeverity: 5
  terms:
    h2s, hydrogen sulfide/sulphide, sour gas/crude/well/water, sewer/manure/silo/slurry/pit gas,
    rotten egg, manure|slurry + pit|tank|agitate|agitation|lagoon|pumping|storage|fume,
    tank gauging, thief hatch, nitrogen dioxide,
    agitate|agitation|stir|pump out|pumping + pit|lagoon|slurry + hog|barn|manure|dairy|swine|under|slat,
    pit + hog barn|under barn|slatted, sulfide, sulphide, sulfur/sulphur smell/odor,
    sour + oil|service|tank|site, silo filler, fresh silage + gas, knock down gas,
    sewage|sewer|sludge|wastewater|headworks + gas|fume|vapor|smell,
    silo + haze|gas|fume|bleach smell
  cues: manure, slurry, sludge, sour, sewer, lagoon, sulfur
  activities: sewer, wastewater, manure
  suggestion: Hydrogen sulfide gas
  controls:
    - engineering: Test the air first, and wear a personal H2S gas monitor; smell is no warning [1926.55, 1910.1000]
    - engineering: Ventilate before and during the work, and stay upwind [1926.57]
    - administrative: Stay out of pits and tanks without a confined space permit and an attendant; never go in after someone [1926.1204, 1910.146]
    - protective_equipment: Use supplied air or SCBA where the level is high or unknown [1926.103, 1910.134]

- key: toxic_gas
  name: Toxic gas release
  events: [55]
  minimumSeverity: 5
  terms:
    ammonia + leak|release|refrigeration|anhydrous|gas|tank|line|compressor|exposure|valve|system,
    anhydrous, nh3, chlorine + gas|leak|cylinder|release|room|ton,
    toxic/poisonous/poison/noxious gas, phosgene, phosphine, cyanide, sulfur/sulphur dioxide, so2,
    ethylene oxide, eto, arsine, silane, fumigant, fumigation, fumigate, methyl bromide,
    chemical release, chlorine dioxide, cl2, nurse tank,
    ammonia|chlorine|gas + cloud|alarm|ppm|smell|whiff + ammonia|chlorine|toxic|engine room,
    chlorine + changing|cylinder|chlorinator, chlorinator, aluminum phosphide, phostoxin, vikane,
    sulfuryl fluoride, chloropicrin, metam, hcn, nox, nitric oxide, hydrogen chloride/fluoride,
    bromine, fluorine, diborane, sf6 + byproduct|arced|faulted|leak, idlh,
    gas exposure/release/cloud, gassed, tear gas, oil draining + ammonia, sterilizer + gas|eto,
    chlorine|ammonia + fume|vapor|smell|inhale|breathing
  sources: ammonia, chlorine, ozone
  cues: gas, toxic, cloud, release, scba, refrigeration, ppm, poison, plume
  suggestion: A toxic gas leak
  controls:
    - engineering: Keep gas detectors, alarms and ventilation working, and monitor the air before going in [1926.55, 1910.1000]
    - elimination: Isolate, lock out and purge the line or system before opening it [1910.147]
    - protective_equipment: Wear a full-face respirator for the gas and chemical gloves; use SCBA for a leak [1926.103, 1910.134]
    - administrative: On an alarm or leak, evacuate upwind and leave it to trained responders [1926.65, 1910.120]
    - administrative: Inspect hoses and valves first, and keep flushing water or an eyewash at hand [1926.50, 1910.151]

- key: chemical_mixing
  name: Mixing incompatible chemicals
  events: [55]
  minimumSeverity: 4
  terms: mix|mixing|combine + bleach|chemical|cleaner|ammonia|acid|cleaning product|chlorine,
    bleach + ammonia|acid|vinegar, incompatible, chemical/runaway/exothermic reaction, oxidizer,
    water reactive, pyrophoric, pool chemical,
    bleach|chlorine|hypochlorite|hypo + with|plus|mixed|together|same bucket|same bottle|added + cleaner|descaler|delimer|lime|toilet|acid|ammonia|windex|urine|other,
    bleach + same bucket|same sink|mixed|mixing,
    acid + base|caustic|cyanide + stored|together|next to|mix,
    wrong tank/chemical + delivery|fill|added|pump|unload, water into/to acid,
    stored together + chemical|acid|oxidizer, chloramine, peroxide former, picric, sodium metal,
    reactive + chemical|metal|material, cal hypo, pool shock
  cues: mix, react, reaction, together, bucket, vinegar
  suggestion: Toxic gas from mixing chemicals
  controls:
    - elimination: Never mix products, above all bleach with ammonia or acid; rinse between them
    - engineering: Use a dilution dispenser in a ventilated area, and store incompatible chemicals apart
    - administrative: Read the label and safety data sheet (SDS), and keep every container labeled [1926.59, 1910.1200]
    - protective_equipment: Wear splash goggles and chemical-resistant gloves [1926.102, 1910.133]
