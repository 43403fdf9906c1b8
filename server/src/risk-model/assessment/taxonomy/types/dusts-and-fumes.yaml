- key: solvent_vapor
  name: Solvent, paint or chemical fumes
  events: [55]
  minimumSeverity: 3
  maximumSeverity: 4
  isSpecificHarm: true
  terms: fume, vapor, vapour, voc, off gassing,
    $fume + paint|solvent|glue|adhesive|chemical|thinner|epoxy|resin|stain|varnish|sealer|primer|cleaner|degreaser|asphalt|tar|ink|bleach|solder|flux|coolant|oil|plastic,
    poor/no/inadequate/bad ventilation, unventilated, poorly ventilated,
    spray paint/painting/booth/foam, over spray, respirator + $missing, toluene, xylene, acetone,
    mek, styrene, isocyanate, mdi, tdi, turpentine, mineral/white spirit, paint thinner/stripper,
    brake cleaner, contact cement, pvc glue/cement/primer, nitrous oxide, anesthetic gas,
    surgical smoke/plume, two pack, 2k paint, parts washer,
    paint|painting|stain|coating|sealer|epoxy|glue|adhesive|primer|solvent|urethane|varnish|lacquer|resin|spraying + small room|closed room|no window|no air|enclosed|indoors|no mask|without mask|no respirator|headache|dizzy|light headed|high,
    urethane, gel coat, fiberglass + resin|layup|lay up, nail polish/salon/acrylic, monomer, mma,
    bone cement, dry cleaning, ink + solvent|wash|smell, blanket wash,
    smell|odor + strong|chemical|paint|solvent|glue|headache,
    respiratory + hazard|irritation|exposure|irritant, inhalation + hazard|exposure|risk,
    breathing in, cautery, bovie, electrocautery, sevoflurane, isoflurane, waste anesthetic,
    aerosol + spray|breathing|inhale, carb cleaner, naphtha + wipe, lacquer thinner,
    denatured alcohol, heptane, ethyl acetate, butyl acetate, mibk, nmp, thf, diacetyl,
    oil/coolant mist, fume hood + $missing|$damaged, supplied air + $missing,
    mask + $missing + spray|paint, cartridge + expired|wrong|old, fit test, bitumen fume,
    cooking smoke/fume, foam + spraying|fume
  sources: solvent, lacquer, varnish, polyurethane, thinner, coating
  cues: paint, glue, adhesive, ventilation, inhale, inhalation, odor, smell, breathing, dizzy, mist,
    spray, respirator, mask, headache, stain, sealer, primer, booth, nausea, lung, air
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
  terms:
    weld|welding|brazing|torch|plasma|galvanized|galvanised|stainless + $fume|ventilation|extraction,
    welding + galvanized|galvanised|stainless|galv, metal fume, zinc fume,
    hex/hexavalent chrome/chromium, manganese,
    weld|welding|cutting|burning|torch + painted|coated|zinc|cadmium|primer|small room|no fan|no extraction|no respirator|hazy,
    flux core + smoke, fume extractor/extraction/arm, galv + smoke|fume|sick, metal fever
  cues: zinc, galvanized, plume, stainless, smoke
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
  terms: diesel + $fume|particulate, exhaust fume/smoke/gas, vehicle/engine/truck exhaust, idling,
    exhaust + breathing|smell|truck|bus|dock|bay|tunnel|drive thru|tailpipe, tail pipe, dpm, soot
  cues: diesel, exhaust, engine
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
  terms: silica, silicosis, rcs,
    dust|dusty + concrete|masonry|stone|brick|block|mortar|tile|granite|quartz|rock|cement|paver|sand|grout|countertop|jackhammer|crusher|quarry|coal,
    dry cut/cutting/grinding/sweeping/drilling,
    cutting|grinding|sawing|drilling|chipping|polishing|coring|chasing + concrete|masonry|stone|brick|granite|quartz|paver|fiber cement|hardie|block,
    sand blast/blaster, abrasive/grit blasting, tuck point, engineered stone, frac sand, black lung,
    cutting|saw|sawing|grind|grinding|drill|drilling|sweep|sweeping|crush|breaking|scabbling|chase + dry|no water|without water|no vac|no vacuum + concrete|paver|block|brick|tile|stone|slab|curb|rock|mortar|asphalt,
    mixing|dumping|emptying + mortar|grout|cement|thinset|concrete mix|sand + dust|bag|powder,
    cement board, backer board, hardie, hardiplank, refractory, foundry sand, shake out,
    rock drill/drilling, pneumoconiosis, respirable, quartz, scabbler, scarifier,
    media/shot blasting, kiln dust, fly ash, clay dust
  cues:
    dust, concrete, masonry, stone, mortar, granite, brick, paver, sand, countertop, cloud, lung,
    cement, dry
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
  terms:
    dust, dusty, saw dust, wood/drywall/flour/grain/hay/mdf/paper/cotton/feed/poultry/metal dust,
    sanding + drywall|wood|floor|mdf|filler|dust,
    fiberglass|fibreglass|insulation + itch|fiber|fibre|dust|breathing|irritation|batt|blown|handling|install,
    mineral/rock wool, airborne particle/fiber/powder, powder + inhale|breathing|cloud|dumping,
    asthma, toner, itch|itchy|scratchy + batt|insulation|fiberglass|attic, batt, blown in,
    cellulose, glass wool, ceramic fiber, carbon fiber, sanding, sweeping + cloud|cough|breathing,
    chaff, farmer/baker lung/asthma, feather, dander, litter + poultry|chicken|dust,
    lint + breathing, particulate, nuisance dust, dust mask + $missing, n95 + dust,
    bag dump/dumping, spice + dust|powder|cough, talc, joint compound, plaster + dust|mixing, haboob
  cues:
    powder, sanding, sweeping, insulation, fiberglass, cough, fiber, mask, sneeze, lung, airborne,
    drywall, wood, hay, grain, flour, cloud, particle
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
  terms: asbestos, acm, mesothelioma, vermiculite, transite, popcorn ceiling, friable, artex,
    old + pipe insulation|lagging|floor tile|boiler insulation|pipe wrap|ceiling tile|vinyl tile,
    lagging + pipe|disturb, ac pipe, 9x9 tile,
    1920|1930|1940|1950|1960|1970|50 s|60 s|70 s|pre 1980|old building|old house|older + floor tile|mastic|insulation|lagging|ceiling|siding|linoleum|pipe wrap|duct wrap|plaster|fireproofing,
    black mastic, mastic + tile|remove|scrape|grind, vat + tile,
    ac + water main|main|pipe + cutting|tapping, pacm, suspect + material|insulation|tile,
    chrysotile, amosite, aib, fibro, abatement, zonolite, textured ceiling,
    crumbling + insulation|lagging|pipe wrap, brake + dust|lining, fireproofing + disturb|scrape|old
  cues: lagging, insulation, mastic, fiber, old, renovation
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
  terms: lead paint/based/dust/exposure/poisoning/fume/pipe/solder/abatement/contamination/coating,
    exposure to lead, old paint + sanding|scraping|stripping|removing|burning|grinding|peeling,
    mercury, cadmium, beryllium, arsenic, heavy metal + exposure|toxic|poisoning|contamination,
    chromate, fluorescent + broken|break,
    paint + 1900|1910|1920|1930|1940|1950|1960|pre 1978|old house|old bridge|historic|chip|flaking + scrape|scraping|sand|sanding|strip|burn|blast|grind|dust|chip,
    lead + paint|solder|dust|blood|cable|sheath|joint|smelt|range|bullet|abatement|flashing|glaze,
    lbp, red lead, leaded, firing/shooting range, thermometer + broke|broken, amalgam,
    nickel + dust|fume|plating, cobalt, chrome plating, chromic, cca,
    treated wood/lumber + dust|burn|cutting, e waste
  cues: lead, scrape, solder, chromium, metal
  activities: scrape/strip paint
  suggestion: Lead dust from old paint
  controls:
    - administrative: Test the paint or material first, and monitor air and blood levels [1926.62, 1910.1025]
    - engineering: Contain the area, and use wet methods or tools with HEPA extraction; no dry sanding or burning [1926.62, 1910.1025]
    - protective_equipment: Wear a fit-tested P100 respirator, gloves and disposable coveralls [1926.62, 1910.1025]
    - administrative: Wash before eating, and change clothes before going home [1926.62, 1910.1025]
    - administrative: Clean up mercury only with a mercury spill kit, never a vacuum or broom
