- key: needlestick
  name: Needlestick or sharps injury
  events: [55, 61, 62]
  minimumSeverity: 3
  maximumSeverity: 4
  isSpecificHarm: true
  terms: needle, needle stick, syringe, sharps container/bin/box/injury/disposal, recap, scalpel, lancet, hypodermic, suture, used/contaminated/dirty/discarded sharps, sharps + trash|linen|laundry|overfilled|bag|full, blood draw, drawing blood, venipuncture, phlebotomy, starting/inserting iv, cannula, giving injection/shot, insulin pen
  cues: injection, iv, vaccination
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
  terms: blood, bloodborne, body/bodily fluid, bbp, vomit, urine, feces, faeces, saliva, sputum, bio hazard, hepatitis, hep b/c, hiv, soiled + linen|laundry|sheet|dressing|brief|bedding, bed pan, diaper, nappy, incontinence, medical/clinical/infectious waste, wound care/dressing/irrigation, catheter, specimen, suctioning, opim, puke, poop
  cues: fluid, linen, wound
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
  terms: infectious, contagious, infection, covid, coronavirus, flu, influenza, tb, tuberculosis, measles, mrsa, c diff, cdiff, norovirus, rsv, meningitis, scabies, virus, pathogen, germ, airborne + disease|precaution|isolation|illness, droplet, isolation room/patient/precaution, coughing|sneezing|sick + patient|resident|coworker|customer|people, outbreak, communicable, aerosol generating, intubation, bacteria, pandemic
  cues: disease, illness, sick, cough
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
  terms:
    sewage, waste water, black/toxic mold, mold|mould + spore|growth|wall|damp|breathing|exposure|ceiling|basement|remediation|smell|musty|growing|crawl space|bathroom|vent, moldy, mouldy, mildew, legionella, legionnaire, dropping + bird|pigeon|rat|mouse|rodent|bat, guano, hanta virus, histoplasmosis, leptospirosis, zoonotic, zoonosis, bird/avian flu, ringworm, q fever, brucellosis,
    e coli, salmonella, raw chicken/meat/poultry, carcass, dead animal, valley fever, rodent, infestation, cockroach, bed bug, afterbirth, grease trap, clogged toilet
  sources: manure, cooling tower
  cues: mold, mould, rat, mouse, toilet, waste, garbage
  activities: sewer, drain, crawl space, calving, muck out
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
  terms: livestock, cattle, bull, cow, heifer, steer + kick|pen|chute|charge|loading, calving, horse, stallion, boar, sow, hog, pig, bison, trample, gore, stampede, squeeze chute, cattle crush, head gate, kicked + animal|milking, large animal, herd, corral, ram + sheep|butt, animal handling, branding, dehorning
  sources: milking, sheep, goat, calf + pull|pen|tag, feedlot
  cues: animal, kick, pen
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
  terms: dog|cat|animal|pet|raccoon|rat|bat|coyote + bite|attack|aggressive|loose|unleashed|stray|scratch|vicious|guard|chase|unrestrained|yard|property|barking|charge, pit bull, rabies, rabid, wild animal, wildlife, bear + encounter|attack|country|area|sighting, alligator, mountain lion, cougar, moose
  cues: dog, animal, bite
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
  terms: snake, rattle snake, rattler, copperhead, cottonmouth, water moccasin, venomous, scorpion, black widow, brown recluse, spider
  cues: bite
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
  terms: bee, wasp, hornet, yellow jacket, sting, stung, tick, lyme, mosquito, fire ant, insect, bug bite, chigger, bee hive, west nile, flea, horsefly
  cues: bug, nest, ant, bite, swarm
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
  terms: poison ivy/oak/sumac, hogweed, wild parsnip, nettle, poisonous/toxic plant, sap + skin|rash, pollen, hay fever, allergy, allergic, allergen, cactus, green tobacco, perfume, fragrance
  activities: clear brush, weeding, vegetation, fence line
  suggestion: Rash from poison ivy or other plants
  controls:
    - protective_equipment: Wear long sleeves, long pants and gloves, with barrier cream on bare skin
    - administrative: Identify and mark the plant or allergen first, and avoid it; never burn the plants
    - administrative: Wash skin, tools and clothes with soap soon after contact, and get medical care for a severe reaction
