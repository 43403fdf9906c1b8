- key: confined_space
  name: Confined space
  events: [56, 55]
  minimumSeverity: 5
  terms:
    confined/enclosed/permit space, confined, tank|vessel|manhole|vault|sewer|pit|sump|silo|boiler|culvert|wet well|cistern|reactor|tanker|vat|digester|septic|hold|catch basin|lift station|chamber + enter|entry|entering|inside|going in|go into|going into|go down|going down|climb into|climb down|descend|crawl into|working in|work in|down in|cleaning out,
    in tank/manhole/vault/sewer/vessel, oxygen + deficient|deficiency|low|lack|depleted|depletion|displacement|displace|no|level, low o2, asphyxiation, asphyxia, suffocation, suffocate, bad air, hazardous/toxic atmosphere, air|atmosphere + not tested|untested|no test|without testing, gas monitor/detector/test + $missing, hole watch,
    nitrogen|argon|co2|carbon dioxide|inert + purge|leak|build up|blanket|cellar|asphyxiant|displace|fermentation
  sources: manhole, wet well, septic tank, utility/underground/electrical/valve vault, lift station, cistern, culvert, ballast tank, fermenter, storm drain
  cues: tank, vault, oxygen, sewer, vessel, crawl space, pit, entry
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
  terms: carbon monoxide, monoxide, co + poisoning|build up|exposure|level|alarm|detector|fume|gas|generator|heater|exhaust, generator|gas powered|gasoline powered|petrol|propane heater|propane forklift|propane buffer|engine running|engine|idling|power trowel|gas saw|kerosene heater|charcoal + $enclosed, exhaust + $enclosed|build up
  cues: generator, exhaust, co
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
  terms: h2s, hydrogen sulfide/sulphide, sour gas/crude/well/water, sewer/manure/silo/slurry/pit gas, rotten egg, manure|slurry + pit|tank|agitate|agitation|lagoon|pumping|storage|fume, tank gauging, thief hatch, nitrogen dioxide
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
  terms: ammonia + leak|release|refrigeration|anhydrous|gas|tank|line|compressor|exposure|valve|system, anhydrous, nh3, chlorine + gas|leak|cylinder|release|room|ton, toxic/poisonous/poison/noxious gas, phosgene, phosphine, cyanide, sulfur/sulphur dioxide, so2, ethylene oxide, eto, arsine, silane, fumigant, fumigation, fumigate, methyl bromide, chemical release, chlorine dioxide, cl2, nurse tank
  sources: ammonia, chlorine, ozone
  cues: gas, toxic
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
  terms: mix|mixing|combine + bleach|chemical|cleaner|ammonia|acid|cleaning product|chlorine, bleach + ammonia|acid|vinegar, incompatible, chemical/runaway/exothermic reaction, oxidizer, water reactive, pyrophoric, pool chemical
  suggestion: Toxic gas from mixing chemicals
  controls:
    - elimination: Never mix products, above all bleach with ammonia or acid; rinse between them
    - engineering: Use a dilution dispenser in a ventilated area, and store incompatible chemicals apart
    - administrative: Read the label and safety data sheet (SDS), and keep every container labeled [1926.59, 1910.1200]
    - protective_equipment: Wear splash goggles and chemical-resistant gloves [1926.102, 1910.133]
- key: solvent_vapor
  name: Solvent, paint or chemical fumes
  events: [55]
  minimumSeverity: 3
  maximumSeverity: 4
  isSpecificHarm: true
  terms:
    fume, vapor, vapour, voc, off gassing, $fume + paint|solvent|glue|adhesive|chemical|thinner|epoxy|resin|stain|varnish|sealer|primer|cleaner|degreaser|asphalt|tar|ink|bleach|solder|flux|coolant|oil|plastic, poor/no/inadequate/bad ventilation, unventilated, poorly ventilated, spray paint/painting/booth/foam, over spray, respirator + $missing,
    toluene, xylene, acetone, mek, styrene, isocyanate, mdi, tdi, turpentine, mineral/white spirit, paint thinner/stripper, brake cleaner, contact cement, pvc glue/cement/primer, nitrous oxide, anesthetic gas, surgical smoke/plume, two pack, 2k paint, parts washer
  sources: solvent, lacquer, varnish, polyurethane, thinner, coating
  cues: paint, glue, adhesive, ventilation, inhale, inhalation, odor, smell, breathing, dizzy, mist
  activities: paint, stain, degrease, glue, epoxy, seal, prime
  suggestion: Breathing solvent or paint fumes
  controls:
    - engineering: Ventilate with local exhaust or fans, and keep containers closed [1926.57, 1910.94]
    - protective_equipment: Wear a fit-tested respirator with the right cartridges, and chemical-resistant gloves [1926.103, 1910.134]
    - substitution: Use a water-based or low-VOC product, or brush and roll instead of spraying
    - administrative: Read the safety data sheet (SDS), keep ignition sources away, and get to fresh air if dizzy [1926.59, 1910.1200]
- key: welding_fume
  name: Welding fume
  events: [55]
  minimumSeverity: 3
  maximumSeverity: 4
  isSpecificHarm: true
  terms: weld|welding|brazing|torch|plasma|galvanized|galvanised|stainless + $fume|ventilation|extraction, welding + galvanized|galvanised|stainless|galv, metal fume, zinc fume, hex/hexavalent chrome/chromium, manganese
  activities: weld, brazing, plasma
  suggestion: Breathing welding fume
  controls:
    - engineering: Put local exhaust ventilation (fume extraction) close to the arc, and keep your head out of the plume [1926.353, 1910.252]
    - protective_equipment: Wear a fit-tested P100 respirator or a powered-air welding helmet [1926.103, 1910.134]
    - elimination: Strip paint, zinc and oil from the weld area first [1926.354]
    - administrative: Have the air sampled when welding stainless or coated metal [1926.1126, 1910.1026]
- key: engine_exhaust
  name: Diesel exhaust
  events: [55]
  minimumSeverity: 3
  maximumSeverity: 3
  isSpecificHarm: true
  terms: diesel + $fume|particulate, exhaust fume/smoke/gas, vehicle/engine/truck exhaust, idling
  suggestion: Breathing engine exhaust
  controls:
    - elimination: Shut engines off instead of idling
    - engineering: Ventilate the area, and connect tailpipe exhaust extraction indoors [1926.57, 1910.1000]
    - substitution: Use electric equipment in enclosed areas
    - administrative: Monitor carbon monoxide, and work upwind of the exhaust
- key: silica
  name: Silica dust
  events: [55]
  minimumSeverity: 4
  isSpecificHarm: true
  terms:
    silica, silicosis, rcs, dust|dusty + concrete|masonry|stone|brick|block|mortar|tile|granite|quartz|rock|cement|paver|sand|grout|countertop|jackhammer|crusher|quarry|coal, dry cut/cutting/grinding/sweeping/drilling, cutting|grinding|sawing|drilling|chipping|polishing|coring|chasing + concrete|masonry|stone|brick|granite|quartz|paver|fiber cement|hardie|block,
    sand blast/blaster, abrasive/grit blasting, tuck point, engineered stone, frac sand, black lung
  cues: dust, concrete
  activities: jackhammer, concrete saw, break concrete, mix mortar/grout, cut/cutting tile, demolition
  suggestion: Breathing silica dust
  controls:
    - engineering: Cut, grind and drill wet, or use a shroud with HEPA vacuum dust extraction [1926.1153, 1910.1053]
    - protective_equipment: Wear a fit-tested respirator (N95 or better) as the exposure control plan requires [1926.1153, 1910.1053]
    - administrative: Clean up with water or a HEPA vacuum, never dry sweeping or compressed air [1926.1153, 1910.1053]
    - administrative: Keep other people out of the dust, and work upwind
    - substitution: Order pieces pre-cut, or use a splitter or a silica-free abrasive
- key: dust
  name: Breathing dust or fibers
  events: [55]
  minimumSeverity: 2
  maximumSeverity: 3
  isSpecificHarm: true
  terms: dust, dusty, saw dust, wood/drywall/flour/grain/hay/mdf/paper/cotton/feed/poultry/metal dust, sanding + drywall|wood|floor|mdf|filler|dust, fiberglass|fibreglass|insulation + itch|fiber|fibre|dust|breathing|irritation|batt|blown|handling|install, mineral/rock wool, airborne particle/fiber/powder, powder + inhale|breathing|cloud|dumping, asthma, toner
  cues: powder, sanding, sweeping, insulation, fiberglass, cough
  activities: sand, sweep, drywall, insulation, flour, bedding
  suggestion: Breathing dust
  controls:
    - engineering: Capture dust at the source with extraction or ventilation, or wet it down [1926.57, 1910.1000]
    - protective_equipment: Wear an N95 respirator (dust mask) and goggles, and cover skin for fibers [1926.103, 1910.134]
    - administrative: Clean up with a HEPA vacuum instead of sweeping or blowing
- key: asbestos
  name: Asbestos
  events: [55]
  minimumSeverity: 4
  terms: asbestos, acm, mesothelioma, vermiculite, transite, popcorn ceiling, friable, artex, old + pipe insulation|lagging|floor tile|boiler insulation|pipe wrap|ceiling tile|vinyl tile, lagging + pipe|disturb, ac pipe, 9x9 tile
  activities: demolition, renovation, remove + insulation|floor tile|ceiling
  suggestion: Disturbing asbestos in old materials
  controls:
    - administrative: Stop, and have suspect material surveyed and tested before anyone disturbs it [1926.1101, 1910.1001]
    - elimination: Have a licensed abatement contractor remove or seal the asbestos first [1926.1101]
    - engineering: Contain the area, keep the material wet and use HEPA vacuums [1926.1101, 1910.1001]
    - protective_equipment: Wear a fit-tested P100 respirator and disposable coveralls, and decontaminate on leaving [1926.1101, 1910.1001]
- key: toxic_metal
  name: Lead or other toxic metal
  events: [55]
  minimumSeverity: 4
  isSpecificHarm: true
  terms: lead paint/based/dust/exposure/poisoning/fume/pipe/solder/abatement/contamination/coating, exposure to lead, old paint + sanding|scraping|stripping|removing|burning|grinding|peeling, mercury, cadmium, beryllium, arsenic, heavy metal + exposure|toxic|poisoning|contamination, chromate, fluorescent + broken|break
  cues: lead
  activities: scrape/strip paint
  suggestion: Lead dust from old paint
  controls:
    - administrative: Test the paint or material first, and monitor air and blood levels [1926.62, 1910.1025]
    - engineering: Contain the area, and use wet methods or tools with HEPA extraction; no dry sanding or burning [1926.62, 1910.1025]
    - protective_equipment: Wear a fit-tested P100 respirator, gloves and disposable coveralls [1926.62, 1910.1025]
    - administrative: Wash before eating, and change clothes before going home [1926.62, 1910.1025]
    - administrative: Clean up mercury only with a mercury spill kit, never a vacuum or broom
