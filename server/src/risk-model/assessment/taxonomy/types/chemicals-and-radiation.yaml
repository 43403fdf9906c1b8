- key: corrosive
  name: Corrosive chemical splash
  events: [55]
  minimumSeverity: 4
  isSpecificHarm: true
  terms:
    acid, caustic, corrosive, lye, alkali, sodium/potassium hydroxide, naoh, koh, hcl, h2so4, hf,
    hydrochloric, sulfuric, sulphuric, nitric, muriatic, hydrofluoric, phosphoric, peracetic,
    hypochlorite, hydrogen peroxide, quicklime, phenol, ferric chloride, chemical burn/splash,
    $chemical + splash|eye|burn|spray in face|splatter, oven/drain cleaner, descaler, pickling,
    etchant, plating + tank|bath|line, cip + chemical|line, floor stripper, anodizing, hypo,
    bleach + concentrated|strong|drum|tote|12,
    chemical|acid|caustic|chlorine|cleaner + pour|pouring|decant|transfer|top up|topping|pump|hose|drum|tote|dosing|line + splash|spray|face|eye|leak|hand|bucket,
    splash + eye|face + chemical|product|cleaner|solution, potash + caustic, soda ash,
    hydrated lime, lime + slurry|dust|burn|slaker, ammonium hydroxide, aqua ammonia,
    alum + liquid|splash, fluorosilicic, fluoride + acid|dosing, formic, acetic, glacial,
    perchloric, oxalic, paa, tmah, piranha, aqua regia, wheel cleaner/brightener,
    aluminum brightener, brick wash, concrete etch, delimer, lime away, grill cleaner,
    dish machine chemical, dishwasher + chemical|detergent, pipeline cleaner,
    teat dip + concentrate, footbath, copper sulfate, beer line + cleaner|cleaning, drano,
    ph + high|low|adjust, white/green liquor, passivation, dip tank
  cues: splash, chemical, burn, lime, pour, eye, face, goggles, drum, tote, dosing, concentrate,
    eye wash, decant, etch
  activities: decant, dosing, clean oven, descale, transfer chemical
  suggestion: Chemical splash to the eyes or skin
  controls:
    - protective_equipment: Wear splash goggles, a face shield, chemical-resistant gloves and an apron [1926.102, 1910.133]
    - engineering: Keep a working eyewash and shower within 10 seconds' walk, and flush for 15 minutes [1926.50, 1910.151]
    - engineering: Transfer with a pump or closed dispenser instead of pouring, with ventilation on
    - administrative: Read the safety data sheet (SDS), add acid to water, and keep a spill kit ready [1926.59, 1910.1200]
    - substitution: Use a milder or ready-diluted product

- key: skin_irritant
  name: Cleaning chemical or skin irritant
  events: [55]
  minimumSeverity: 2
  maximumSeverity: 3
  isSpecificHarm: true
  terms: dermatitis, eczema, rash,
    skin + irritation|contact|irritant|dry|cracked|sensitizer|reaction|exposure, irritant,
    cleaning chemical/product/agent/solution/supply/spray/fluid, bleach, disinfectant, sanitizer,
    sanitiser, detergent, degreaser, quat, latex, wet work, hand washing + frequent|constant,
    cutting/metalworking fluid, coolant + skin|hand, hair dye, dry/cracked hand,
    chili|chile + hand|eye|burn,
    hand|skin + raw|red|itchy|peeling|chapped|cracking|dry|irritated|blistered|break out|breaking out,
    glove + sweat|allergy|reaction|all day|rash,
    no/without glove + clean|cleaning|chemical|wash|oil|solvent|soap, hand in water, windex, lysol,
    clorox, pine sol, ammonia + cleaner|window|glass, toilet/bowl/glass/floor/bathroom cleaner,
    cavi wipe, sani wipe/cloth, wipe + disinfect|skin|hand, dish soap, oxivir,
    used/motor oil + skin|hand, grease + skin|hand, diesel + skin|hand, form oil/release,
    adhesive|glue|sealant|caulk|foam + on skin|on hand, super glue, perm solution, shampoo,
    hot pepper, jalapeno, onion + eye, citrus + hand|skin, pepper spray, flux + skin, sensitization
  sources: epoxy, resin, creosote, antifreeze, glycol
  cues:
    cleaner, skin, irritation, soap, chemical, coolant, itch, glove, hand, itchy, wash, spray, wipe,
    cleaning, janitor, dish, housekeeper, product
  activities: clean, disinfect, sanitize, scrub, wash dish, restroom, wipe down
  suggestion: Skin or eye irritation from cleaning chemicals
  controls:
    - protective_equipment: Wear chemical-resistant gloves such as nitrile, and goggles when pouring or spraying [1926.95, 1910.138]
    - administrative: Follow the label and safety data sheet (SDS), dilute as directed, and never mix products [1926.59, 1910.1200]
    - substitution: Use a milder product, and latex-free gloves
    - engineering: Use a dosing dispenser, and ventilate the room
    - administrative: Wash, dry and moisturize your hands, and report a rash early

- key: chemical_exposure
  name: Chemical spill or exposure
  events: [55]
  minimumSeverity: 3
  maximumSeverity: 4
  terms: chemical, chemical + spill|leak|exposure|handling|storage|unknown|drum, hazmat,
    hazardous material/substance/waste, unlabeled, unlabelled,
    unmarked/unknown container/bottle/drum/liquid/substance/jug/powder,
    leaking drum/tote/container/barrel/package/ibc, sds, msds, toxic, poisoning,
    contaminated soil/water/ground, reagent, fertilizer, fertiliser,
    oil spill + drain|soil|creek|environment, mystery + liquid|powder|substance,
    in water/soda/drink/gatorade bottle + chemical|cleaner|solvent|stored|poured,
    secondary containment/container, spill kit, coshh, whmis, ghs, hazcom, dangerous good,
    white powder, suspicious package/powder, ingestion, ingest, swallow + chemical,
    eating + lab|chemical|work area, contamination, contaminant, hydrocarbon,
    environmental spill/release/damage, runoff,
    into + storm drain|creek|waterway + spill|fuel|oil|chemical|washout, meth lab,
    lab + spill|waste, urea, nitrate, def fluid, polymer + spill,
    drum|tote|container|jug|bottle|barrel|pail|package|ibc|tank + $leak|no label|not labeled|mystery|unknown|punctured|corroded,
    suspicious substance/liquid/envelope
  cues: spill, substance, drum, poison, exposure, tote, liquid, label, container, jug, bottle, leak,
    lab, waste, barrel, unknown, residue, hazardous
  suggestion: Contact with a spilled or unknown chemical
  controls:
    - administrative: Label every container, and read the safety data sheet (SDS) before handling it [1926.59, 1910.1200]
    - protective_equipment: Wear the gloves, goggles and respirator that the SDS calls for [1926.95, 1910.132]
    - engineering: Keep containers closed on secondary containment, in a ventilated area with a spill kit and eyewash [1926.50, 1910.151]
    - administrative: Keep people away from a large or unknown spill, and call trained responders [1926.65, 1910.120]
    - substitution: Use a less hazardous product, in the smallest amount that does the job

- key: wet_concrete
  name: Wet concrete burn
  events: [55]
  minimumSeverity: 3
  maximumSeverity: 3
  isSpecificHarm: true
  terms: wet/fresh concrete/cement/mortar/grout, concrete/cement/lime burn/poisoning/splash,
    concrete|cement|mortar|grout + skin|in boot|bare hand|kneeling in|dermatitis|in eye,
    concrete|cement|mortar|grout|mud|mix|slurry|thinset + burn|blister|soak|boot|glove|on skin|on hand|on knee|splash|splatter + slab|pour|finishing|concrete|cement|placing|screed,
    mud burn, cement dermatitis, alkaline burn, washout + concrete
  cues: concrete, cement, slab, finishing, pour, screed, grout, mortar
  activities: pour/place/finish + concrete|slab|footing, screed, grout, mortar
  suggestion: Skin burns from wet concrete
  controls:
    - protective_equipment: Wear alkali-resistant gloves, tall rubber boots, long sleeves and eye protection [1926.95, 1910.138]
    - administrative: Wash it off at once with clean water, and change soaked clothing [1926.51]
    - engineering: Use kneeboards and long-handled tools to stay out of the mix

- key: pesticide
  name: Pesticide exposure
  events: [55]
  minimumSeverity: 4
  isSpecificHarm: true
  terms:
    pesticide, herbicide, insecticide, fungicide, rodenticide, weed killer, roundup, glyphosate,
    paraquat, organophosphate, chlorpyrifos, dicamba, atrazine, malathion, spray drift,
    re entry + field|interval|spray, rei, treated/sprayed field/crop/seed,
    spraying + crop|field|orchard|weed|vineyard|greenhouse, crop dusting/duster, sheep/cattle dip,
    rat poison, agrochemical, backpack/knapsack sprayer,
    sprayed|treated|fogged + field|block|row|orchard|greenhouse|vineyard|crop|yesterday|recently|just,
    spray|spraying|sprayer + drift|mix|mixing|tank|nozzle|rig|boom|no cab|wind|blow back|soaked|downwind + crop|field|chemical|weed|orchard|tank|nozzle|wind,
    gramoxone, 24d, glufosinate, lorsban, carbamate, carbaryl, sevin, pyrethroid, permethrin,
    neonicotinoid, diazinon, diquat, captan, sulfur dust/dusting, cholinesterase, air blast sprayer,
    fogger, fogging, termiticide, bug spray/bomb, bait + rat|rodent|poison,
    pour on + cattle|insecticide, drench + sheep, seed treatment, chemigation,
    applicator + chemical|spray, ag chemical, residue + crop|leaf|spray|plant, exterminator
  cues: spraying, sprayer, drift, spray, crop, weed, orchard, field, residue, nozzle, pest, vineyard
  suggestion: Pesticide on the skin or in the air
  controls:
    - protective_equipment: Wear the chemical-resistant gloves, coveralls, eye protection and respirator that the label requires [1910.132]
    - administrative: Follow the label, post the area, and keep people out until the re-entry interval ends
    - engineering: Mix and load with a closed system, and spray from an enclosed cab
    - administrative: Don't spray in wind or near people; keep wash water at hand, and wash before eating
    - substitution: Choose the least toxic product that works

- key: hazardous_drug
  name: Hazardous drug or carcinogen
  events: [55]
  minimumSeverity: 4
  isSpecificHarm: true
  terms: chemo, chemotherapy, cytotoxic, antineoplastic, hazardous drug/medication, formaldehyde,
    formalin, glutaraldehyde, cidex, benzene, carcinogen, carcinogenic, methylene chloride,
    dichloromethane, trichloroethylene, tce, perchloroethylene, perc, pcb, vinyl chloride,
    chloroform, fentanyl, crushing pill/tablet, embalming, coal tar, micotil, nanoparticle, pfas,
    drug|medication|pill|tablet|infusion + crush|compound|spill|splash|dust|powder|aerosol|handling|spiking|priming + hazardous|chemo|oncology|hormone|pharmacy|pill|tablet,
    methotrexate, cyclophosphamide, cisplatin, doxorubicin, 5 fu, ribavirin, pentamidine,
    oncology + spill|drug|waste, usp 800, teratogen, mutagen, reproductive + hazard|toxin,
    pregnant + chemical|drug|exposure, opa, high level disinfectant, ethidium bromide, acrylamide,
    butadiene, dioxin, pah, api + potent|powder, potent compound, opioid + powder|exposure,
    tilmicosin, prostaglandin, transformer oil, aerosolized + medication|drug,
    hazardous med/medicine, crush + med|medicine
  cues: drug, medication, compounding, pharmacy, infusion, oncology, pill, pathology, histology, tumor
  suggestion: Exposure to a hazardous drug or carcinogen
  controls:
    - engineering: Handle it in a ventilated hood or safety cabinet, or with a closed transfer system [1910.1000]
    - protective_equipment: Wear rated gloves (two pairs for chemotherapy), a gown, eye protection and a respirator for spills [1910.132]
    - administrative: Only trained staff handle it; follow the safety data sheet (SDS), and keep a spill kit and marked waste bin at hand [1910.1200]
    - substitution: Use a safer product, or a ready-to-use form

- key: ionizing_radiation
  name: Ionizing radiation
  events: [52]
  minimumSeverity: 4
  terms: radiation, radioactive, x ray, radiography, fluoroscopy, fluoro, c arm, gamma, isotope,
    radioisotope, nuclear gauge/medicine/density, density gauge, dosimeter, ct scan/scanner, radon,
    brachytherapy, lead apron, iridium, cesium, radiology, cath lab, xray, radiograph, gamma ray,
    scatter + radiation|x ray|dose, sealed source, source + radioactive|stuck|exposed|camera|cobalt,
    nuke gauge, troxler, norm + scale|pipe|radioactive, tenorm, pet scan, i 131, iodine 131,
    technetium, tritium, uranium, plutonium, linac, linear accelerator, radiotherapy,
    radiopharmaceutical, hot lab, rem + dose, msv, mrem, alara, xrf, ndt + shot|source|rt,
    portable x ray, dental x ray
  cues: dose, source, imaging, badge, shielding, scan
  suggestion: Radiation exposure
  controls:
    - engineering: Stay behind shielding, and barricade and sign the area during exposures [1926.53, 1910.1096]
    - administrative: Keep time short and distance long; only authorized people handle sources [1926.53, 1910.1096]
    - protective_equipment: Wear a dosimeter, and a lead apron and thyroid collar for X-ray work [1910.1096]

- key: optical_radiation
  name: Welding arc, laser or UV light
  events: [52]
  minimumSeverity: 3
  maximumSeverity: 4
  isSpecificHarm: true
  terms: arc eye, welder/welding flash, flash burn,
    welding|weld|arc + uv|eye|light|glare|screen|curtain|radiation|looking|hood|helmet|ray, laser,
    uv lamp/light/curing/radiation, uvc, ultraviolet, infrared, flashed + weld|arc|eye,
    weld|welder|welding + no screen|no curtain|no hood|no shield|without hood|nearby|next to us|passerby|bright|tacking|sunburn,
    auto darkening, shade + lens|wrong, germicidal, curing light/lamp, blue light + dental|curing,
    tanning, bright light, fiber optic + look|eye|light, class 4/3b, ipl, phototherapy,
    transilluminator
  exclusions: arc flash
  cues: beam, uv, lens, bright, glare, arc
  activities: weld
  suggestion: Eye burns from the arc or beam
  controls:
    - protective_equipment: Wear a welding helmet of the right shade, or eyewear rated for the laser or lamp, and cover your skin [1926.102, 1910.133]
    - engineering: Put up welding screens or curtains, or enclose the beam [1926.351, 1910.252]
    - administrative: Post signs, and warn people nearby before striking an arc or switching on [1926.54]

- key: electromagnetic_field
  name: Radio frequency or strong magnetic field
  events: [52]
  minimumSeverity: 3
  maximumSeverity: 4
  terms: rf, rf radiation, radio frequency, microwave radiation/dish/antenna, emf, radar, mri,
    magnetic field, strong magnet, ferromagnetic, antenna + live|transmitting|exposure|active,
    magnet + room|scanner|pacemaker|pull|projectile|quench|zone, pacemaker, transmitter,
    broadcast antenna, 5g, cell antenna, induction heater, non ionizing, electromagnetic
  cues: antenna, magnet, scanner, dish, radio, gauss
  suggestion: Exposure to a strong radio or magnetic field
  controls:
    - elimination: Have transmitters powered down and locked out before working in front of them [1910.268]
    - administrative: Keep outside the posted boundary, and wear a personal RF monitor near antennas [1926.54, 1910.97]
    - administrative: Screen every person and object for metal and implants before entering a magnet room

- key: noise
  name: Noise
  events: [52]
  minimumSeverity: 3
  maximumSeverity: 4
  isSpecificHarm: true
  isEmission: true
  terms: noise, noisy, loud, deafening, hearing loss/damage/protection, decibel, db, dba, tinnitus,
    ear plug/muff/pro/protection/defender, ringing + ear, deaf, shout + hear|heard,
    cant/cannot hear + machine|over|talk|each other, ear + ring|hurt|pain|damage|buzz, hearing,
    high pitched, screech, roar, racket, din, banging + constant|all day, sound level, acoustic,
    volume + headset|music|high, music + blasting|blaring, barking + kennel|constant, siren, squeal,
    80+ db/dba, ear splitting/piercing, whine + machine|motor|saw|router,
    screaming + machine|saw|motor|compressor
  cues: hearing, ear, sound, plug, muff, alarm, compressor, music, shout
  activities:
    jackhammer, grinding, grinder, saw, chainsaw, compressor, mow, hammer drill, impact wrench,
    stamping, pile driving, chipper, leaf blower, blasting
  suggestion: Hearing damage from loud noise
  controls:
    - protective_equipment: Wear hearing protection (earplugs or earmuffs), and both above 100 dBA [1926.101, 1910.95]
    - engineering: Enclose or muffle the source, or move it away from people [1926.52, 1910.95]
    - substitution: Use quieter tools or methods
    - administrative: Measure the noise, sign the area, limit time in it, and give yearly hearing tests at 85 dBA or more [1926.52, 1910.95]
