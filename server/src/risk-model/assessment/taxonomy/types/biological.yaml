- key: needlestick
  name: Needlestick or sharps injury
  events: [55, 61, 62]
  minimumSeverity: 3
  maximumSeverity: 4
  isSpecificHarm: true
  terms:
    needle, needle stick, syringe, sharps container/bin/box/injury/disposal, recap, scalpel, lancet,
    hypodermic, suture, used/contaminated/dirty/discarded sharps,
    sharps + trash|linen|laundry|overfilled|bag|full, blood draw, drawing blood, venipuncture,
    phlebotomy, starting/inserting iv, cannula, giving injection/shot, insulin pen,
    stick|stuck|poke|prick|jab|stab + myself|self|finger|hand|thumb + vaccinate|vaccination|injection|inject|shot|iv|draw|suture|dose|medicate|insulin|glucose|vaccine,
    stuck/stick myself/self, sharps, butterfly + needle|draw, huber, stylet, trocar,
    iv start/catheter/insertion, finger stick, epi pen + used, tattoo, acupuncture,
    drug paraphernalia, dental + bur|explorer|scaler,
    surgical instrument + sharp|passing|cleaning|contaminated, guide wire, k wire, vacutainer,
    central line + placing|insertion, self injection
  cues:
    injection, iv, vaccination, inject, vaccine, vaccinate, shot, insulin, draw, stick, poke, prick,
    jab, lab, dose
  activities: injection, vaccinate, iv, insulin, blood sample
  suggestion: Needlestick from a used sharp
  controls:
    - engineering: Put sharps straight into a sharps container at the point of use, and replace it at three-quarters full [1910.1030]
    - substitution: Use safety-engineered needles or needleless devices [1910.1030]
    - administrative: Never recap or hand-pass a needle; pick up found ones with tongs, and don't press on trash or linen bags [1910.1030]
    - administrative: Offer the hepatitis B vaccine; after a stick, wash, report it and get medical care at once [1910.1030]
    - protective_equipment: Wear gloves, puncture-resistant ones for waste [1910.1030]

- key: body_fluids
  name: Blood or body fluids
  events: [55]
  minimumSeverity: 3
  maximumSeverity: 3
  isSpecificHarm: true
  terms: blood, bloodborne, body/bodily fluid, bbp, vomit, urine, feces, faeces, saliva, sputum,
    bio hazard, hepatitis, hep b/c, hiv, soiled + linen|laundry|sheet|dressing|brief|bedding,
    bed pan, diaper, nappy, incontinence, medical/clinical/infectious waste,
    wound care/dressing/irrigation, catheter, specimen, suctioning, opim, puke, poop,
    threw/throw/throwing up, foley, urinal, commode, ostomy, colostomy,
    stool + sample|loose|incontinent|cleaning, emesis, diarrhea, secretion, mucus, pus,
    drainage + wound|bag, drain + jp|wound|surgical, amniotic, placenta, semen, human waste,
    excrement, peri care, changing + brief|dressing|pad, bloody,
    bleeding + customer|coworker|patient|cleanup|help, spit + face|eye|on, trach + care|suction,
    red bag, autopsy, cadaver, morgue, sanitary + napkin|bin|waste, condom, cpr + mouth,
    dirty + linen|instrument|laundry|scope, decontam, biological + hazard|exposure|agent|material
  cues:
    fluid, linen, wound, splash, soiled, dressing, bag, toilet, patient, lab, tube, contaminated,
    mess
  activities: toileting, first aid, restroom, linen, surgery
  suggestion: Contact with blood or body fluids
  controls:
    - protective_equipment: Wear gloves, and add a gown, mask and eye protection where it can splash [1910.1030]
    - administrative: Treat all blood and body fluids as infectious (standard precautions), and wash your hands afterward [1910.1030]
    - engineering: Clean up with a spill kit and disinfectant, and bag waste and linen in labeled, leakproof bags [1910.1030]
    - administrative: Offer the hepatitis B vaccine, and report any exposure at once [1910.1030]

- key: infectious_disease
  name: Infectious disease
  events: [55]
  minimumSeverity: 3
  maximumSeverity: 4
  terms: infectious, contagious, infection, covid, coronavirus, flu, influenza, tb, tuberculosis,
    measles, mrsa, c diff, cdiff, norovirus, rsv, meningitis, scabies, virus, pathogen, germ,
    airborne + disease|precaution|isolation|illness, droplet, isolation room/patient/precaution,
    coughing|sneezing|sick + patient|resident|coworker|customer|people, outbreak, communicable,
    aerosol generating, intubation, bacteria, pandemic, sars, ebola, mpox, monkeypox, pertussis,
    whooping cough, chicken pox, shingles + patient|virus|resident, mumps, strep, staph, vre, cre,
    candida auris, pneumonia, lice, pink eye, stomach bug/flu, cold + going around|catch|spread,
    going around + bug|sickness|illness, coming in sick, came in sick,
    fever + patient|resident|cough|coworker, contact/airborne/droplet precaution, negative pressure,
    nebulizer, bronchoscopy, swab + nasal|testing|patient, culture + lab|plate|bacterial|handling,
    bsl, biosafety, quarantine, catching + something|disease|illness|bug,
    disease + exposure|transmission|spread, prion, food poisoning, foodborne, cross contamination,
    hand hygiene, unvaccinated
  cues: disease, illness, sick, cough, fever, isolation, mask, sneeze, n95, ward, vaccine, spread,
    patient
  activities: triage, patient care
  suggestion: Catching an infection
  controls:
    - protective_equipment: Wear a fit-tested N95 respirator or mask, gloves, gown and eye protection as the precautions require [1910.134]
    - engineering: Isolate the sick person, in a negative-pressure room for airborne disease, and increase ventilation
    - administrative: Wash hands before and after contact, and disinfect shared surfaces [1910.141]
    - administrative: Offer vaccination, screen for symptoms, and have sick workers stay home

- key: sewage_and_mold
  name: Sewage, mold or animal waste
  events: [55]
  minimumSeverity: 3
  maximumSeverity: 3
  isSpecificHarm: true
  terms: sewage, waste water, black/toxic mold,
    mold|mould + spore|growth|wall|damp|breathing|exposure|ceiling|basement|remediation|smell|musty|growing|crawl space|bathroom|vent,
    moldy, mouldy, mildew, legionella, legionnaire, dropping + bird|pigeon|rat|mouse|rodent|bat,
    guano, hanta virus, histoplasmosis, leptospirosis, zoonotic, zoonosis, bird/avian flu, ringworm,
    q fever, brucellosis, e coli, salmonella, raw chicken/meat/poultry, carcass, dead animal,
    valley fever, rodent, infestation, cockroach, bed bug, afterbirth, grease trap, clogged toilet,
    black/green/fuzzy stuff/spot/growth + wall|ceiling|growing|vent, growing on + wall|ceiling|tile,
    musty, water damage, fungus, fungal, spore, aspergillus,
    sewer + backup|back up|overflow|splash|water|contact, septic + pumping|splash|spill, sludge,
    biosolid, effluent + splash|contact, gray/grey/black water, porta potty/john, portable toilet,
    pigeon, mouse|mice|rat + nest|poop|turd|urine|feces|infested|in kitchen|in storeroom,
    bird|pigeon|bat|chicken|animal|dog|cat + poop|feces|waste|shit|muck|urine|litter, vermin,
    pest + infestation|kitchen, maggot, rotting, spoiled + food|meat, compost,
    sick + animal|cow|calf|bird|pig|flock, h5n1, swine flu, anthrax, crypto, cryptosporidium,
    giardia, orf, psittacosis, toxoplasmosis, raw milk, lambing, offal, rendering, stagnant water,
    blue green algae, flood water + contaminated|cleanup, hoarder, unsanitary, homeless encampment,
    roach
  sources: manure, cooling tower
  cues:
    mold, mould, rat, mouse, toilet, waste, garbage, damp, smell, drain, sewer, septic, dumpster,
    trash, pest, feces, bird, barn
  activities: sewer, crawl space, calving, muck out
  suggestion: Illness from sewage, mold or droppings
  controls:
    - protective_equipment: Wear waterproof gloves, goggles and coveralls, and an N95 respirator for dust, spores or spray [1926.103, 1910.134]
    - administrative: Cover cuts, wash hands before eating, and keep work clothes apart [1926.51, 1910.141]
    - engineering: Ventilate, wet the material with disinfectant, and remove it without dry sweeping
    - elimination: Fix the leak, damp or pest entry that causes it [1910.141]

- key: livestock
  name: Kicked or crushed by livestock
  events: [13]
  minimumSeverity: 4
  terms:
    livestock, cattle, bull, cow, heifer, steer + kick|pen|chute|charge|loading, calving, horse,
    stallion, boar, sow, hog, pig, bison, trample, gore, stampede, squeeze chute, cattle crush,
    head gate, kicked + animal|milking, large animal, herd, corral, ram + sheep|butt,
    animal handling, branding, dehorning,
    animal|calf|ewe|ram|goat|donkey|mule|llama|camel|ostrich|emu + kick|charge|butt|pin|crush|step on|knock|spook|rear|bolt|gore|horn|aggressive|loading|sorting,
    sorting|loading|working|moving|penning|herding|tagging|preg checking|drafting + cattle|calf|hog|sheep|stock|animal|pig,
    mama/momma cow, bullock, ox, buffalo, mare, colt, foal, gelding, bucked/thrown off, horse back,
    hoof + trim|kick|pick, farrier, shoeing, shearing + sheep, castrating, ai + cow|breeding,
    crowd gate/tub, stock yard, sale barn, lairage, parlor + kick|milk, zoo + animal|keeper,
    tiger|lion|elephant + enclosure|keeper|feeding|handling|cage
  sources: milking, sheep, goat, calf + pull|pen|tag, feedlot, dairy + cow|parlor|barn,
    stable + horse|stall, farrowing, stall + horse|muck
  exclusions: ram + die|press|blank|hydraulic|cylinder|baler|compactor
  cues: animal, kick, pen, chute, horn, hoof, barn, pasture, gate, stall, calf, spook, charge, alley
  suggestion: Being kicked or pinned by an animal
  controls:
    - engineering: Handle animals through a sound chute, head gate or race, with a barrier between you and them
    - administrative: Keep an escape route, stay out of the blind spot and kick zone, and move calmly
    - administrative: Never work alone with a bull, a boar or a mother with young; use trained handlers
    - protective_equipment: Wear safety-toe boots, and a helmet when riding [1910.136]

- key: animal_bite
  name: Dog or animal bite
  events: [13]
  minimumSeverity: 3
  maximumSeverity: 3
  terms:
    dog|cat|animal|pet|raccoon|rat|bat|coyote + bite|attack|aggressive|loose|unleashed|stray|scratch|vicious|guard|chase|unrestrained|yard|property|barking|charge,
    pit bull, rabies, rabid, wild animal, wildlife, bear + encounter|attack|country|area|sighting,
    alligator, mountain lion, cougar, moose,
    dog + backyard|back yard|porch|gate|fence|customer|client|homeowner|owner|meter|delivery|home|house|off leash|growl|snarl|lunge|nip|mean|big|chained|kennel,
    bitten|bite + animal|rodent|mouse|squirrel|monkey|parrot|fox|skunk|possum|ferret|rabbit,
    fractious, feral, rottweiler, german shepherd, doberman, k9, canine, beware dog,
    cat + restrain|claw|hiss|handling, goose + attack|nest|aggressive, rooster, skunk, raccoon,
    coyote, bear + woods|site|black|grizzly, javelina, wild boar/hog, crocodile, shark,
    animal + encounter|attack,
    goose|geese|turkey|swan|gull|magpie + chase|attack|swoop|peck
  cues: dog, animal, bite, pet, cat, leash, bark, growl, claw, kennel, yard, paw
  activities: meter reading, home visit, door to door, groom
  suggestion: Being bitten by a dog
  controls:
    - elimination: Have the owner secure or restrain the animal before you go in
    - administrative: Look and listen for animals first; keep your distance, back away slowly and don't run
    - protective_equipment: Carry a deterrent spray, and use bite-resistant gloves and a muzzle to handle animals
    - administrative: Wash any bite, report it and get medical care the same day

- key: snake_bite
  name: Snake, spider or scorpion bite
  events: [13]
  minimumSeverity: 4
  terms: snake, rattle snake, rattler, copperhead, cottonmouth, water moccasin, venomous, scorpion,
    black widow, brown recluse, spider, viper, cobra, adder, taipan, coral snake, serpent,
    diamondback, tarantula, redback, funnel web, centipede, jellyfish, stingray,
    poisonous + animal|creature|critter|insect, critter, reptile
  cues: bite, venom, grass, woodpile, fang
  activities: tall grass, clear brush, meter box
  suggestion: A snake or spider bite
  controls:
    - protective_equipment: Wear high boots, snake gaiters and leather gloves
    - administrative: Look before you step or reach; open boxes and turn materials with a tool, and leave the animal alone
    - elimination: Clear tall grass and debris from the work area
    - administrative: If bitten, keep still and call 911 for medical care; don't cut, suck or tie off the bite [1926.50, 1910.151]

- key: insect_sting
  name: Insect sting or tick bite
  events: [13]
  minimumSeverity: 3
  maximumSeverity: 3
  isSpecificHarm: true
  terms: bee, wasp, hornet, yellow jacket, sting, stung, tick, lyme, mosquito, fire ant, insect,
    bug bite, chigger, bee hive, west nile, flea, horsefly,
    nest + box|eave|pole|panel|meter|ground|tree|pedestal|enclosure, hive, apiary, africanized,
    mud dauber, gnat, midge, black/deer/sand fly, no see um, mite, caterpillar,
    ant + hill|mound|bite|nest, bug + bite|biting|sting, biting + fly|insect, zika, malaria, dengue,
    rocky mountain, alpha gal, vector borne
  cues: bug, nest, ant, bite, swarm, fly, grass, allergic, repellent, woods
  activities: landscaping, vegetation, brush, pedestal
  suggestion: Stings or tick bites
  controls:
    - administrative: Check for nests before starting, and have them removed rather than disturbing them
    - protective_equipment: Wear long sleeves, tucked-in pants and insect repellent, and check for ticks afterward
    - administrative: Know who is allergic and where their epinephrine (EpiPen) is; call 911 for any swelling or trouble breathing [1926.50, 1910.151]

- key: plants_and_allergens
  name: Poisonous plants or allergens
  events: [55]
  minimumSeverity: 2
  maximumSeverity: 2
  isSpecificHarm: true
  terms:
    poison ivy/oak/sumac, hogweed, wild parsnip, nettle, poisonous/toxic plant, sap + skin|rash,
    pollen, hay fever, allergy, allergic, allergen, cactus, green tobacco, perfume, fragrance, ivy,
    urushiol, poison + plant|vine|weed|hemlock, hemlock, oleander, euphorbia, ragweed,
    stinging nettle, plant + rash|irritant|sap|reaction, weed + rash|itch, peanut, shellfish,
    tree nut, gluten, scented, air freshener, cologne, tulip finger, celery + rash,
    nicotine + leaf|tobacco
  cues: vine, plant, weed, brush, leaf, itch, sneeze, hives, vegetation
  activities: clear brush, weeding, vegetation, fence line
  suggestion: Rash from poison ivy or other plants
  controls:
    - protective_equipment: Wear long sleeves, long pants and gloves, with barrier cream on bare skin
    - administrative: Identify and mark the plant or allergen first, and avoid it; never burn the plants
    - administrative: Wash skin, tools and clothes with soap soon after contact, and get medical care for a severe reaction
