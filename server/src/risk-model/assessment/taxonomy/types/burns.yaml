- key: hot_surface
  name: Burn from a hot surface
  events: [53]
  minimumSeverity: 2
  maximumSeverity: 3
  isSpecificHarm: true
  terms:
    hot surface/pan/pot/tray/plate/metal/pipe/part/engine/exhaust/muffler/handle/oven/grill/stove/equipment/dish/rack/iron/glue/slag/bulb/steel/motor/manifold/skillet/mold/weld/sheet,
    burn + oven|grill|stove|pan|tray|griddle|flat top|exhaust|muffler|iron|touch|engine|pipe|hand|arm|finger|spatter|slag|sealer|heater,
    thermal/contact burn, heat gun/sealer, glue gun, soldering iron, spatter, touch + hot,
    oven mitt,
    pan|pot|tray|dish|plate|handle|rack|part|casting|pipe|manifold|barrel|nozzle|element|platen|bulb + hot|out oven|from oven|burn|sizzling|scorching|heated,
    wet/damp towel/rag/mitt + pan|oven|hot|pot|tray, pot holder, no mitt,
    reach + over burner|into oven|over grill|over flame, uninsulated + pipe|line|exhaust, hot melt,
    hot to touch + metal|pipe|part, curling/flat/steam iron, hot plate/pack/box,
    heat lamp + touch|arm, fuser, freshly welded, just welded, shrink tunnel, brand + iron,
    tray|pan|dish + out oven|out combi,
    150+ degree/f, 60+ c/celsius
  sources:
    oven, griddle, grill, stove, flat top, broiler, kiln, panini press, wok, burner, toaster oven,
    pizza oven, salamander + broiler|kitchen, rotisserie, waffle iron/maker, char grill, plancha,
    tandoor, hot well, warmer, bunsen, iron + laundry|pressing|clothes, popcorn machine, combi
  cues:
    burn, hot, pan, pot, tray, mitt, sear, blister, forearm, baking, muffler, heated, temperature,
    kitchen, cooking
  activities: bake, cook, weld, solder, roast
  suggestion: Burns from hot surfaces
  controls:
    - protective_equipment: Use dry oven mitts or heat-resistant gloves, and cover your forearms [1926.95, 1910.138]
    - elimination: Let it cool before touching, cleaning or servicing it
    - engineering: Insulate or shield hot surfaces, and handle hot items with tongs
    - administrative: Mark or call out hot items, turn handles inward, and cool any burn under running water for 20 minutes

- key: hot_oil
  name: Burn from hot oil
  events: [53]
  minimumSeverity: 3
  maximumSeverity: 4
  terms: hot oil/grease/fat, fryer, frier, deep fry/fat, frying,
    oil|grease|fat + splatter|splash|spatter|spit|burn|boiling|pop, fry basket/vat,
    oil|grease|fat|shortening|lard + hot|draining|drain|filter|filtering|changing|dump|carry|emptying|350|375 + fryer|vat|kitchen|pot|bucket|hot|cooking,
    bacon grease, frozen + oil, saute, searing, fries + drop|basket, donut|doughnut + oil|fry,
    pressure fryer, boil out
  cues: oil, grease, burn, fry, basket, vat, splatter, shortening, wing, fries
  suggestion: Hot oil splashing from the fryer
  controls:
    - elimination: Let the oil cool before draining, filtering or moving it
    - protective_equipment: Wear long heat-resistant gloves, an apron and a face shield to handle oil [1910.138]
    - engineering: Use splash guards and a closed, wheeled oil caddy, never an open pot
    - administrative: Lower baskets slowly, shake off ice and water first, and don't overfill
    - engineering: Keep non-slip mats in front of the fryer, and clean spills at once [1910.22]

- key: scald
  name: Scald from hot liquid or steam
  events: [53]
  minimumSeverity: 3
  maximumSeverity: 3
  isSpecificHarm: true
  terms: scald, boiling,
    hot water/liquid/coffee/soup/drink/tea/sauce/stock/beverage/coolant/food/sugar/caramel, steam,
    steamer, steam wand/table, radiator cap, stock pot, kettle, draining pasta, urn, combi oven,
    water|coffee|soup|tea|sauce|broth|stock|gravy|milk|liquid|syrup|wort|coolant + hot|scalding|boil|burn|slosh + spill|splash|pour|carry|drain|dump|burn|pot|cup|lid|tap|hose,
    lid + steam|lifting off + pot|hot, pasta + water|cooker|strain,
    brew + basket|hot|kettle|boil over, boil over, tilt skillet, steam kettle/cleaner/burn,
    bain marie, sous vide, radiator + hot|open|overheated|coolant, hot wash/rinse,
    water heater + drain|relief, 180 degree + water, blanch, hydrocollator
  sources: autoclave, sterilizer, espresso machine, dish washer, dish machine, microwave,
    coffee machine/maker/pot, stockpot, pasta cooker, tea urn, brewer, boiler + water|tea|coffee,
    cart washer, pot wash, bedpan washer
  cues: burn, hot, coffee, soup, pot, water, liquid, tea, lid, pour, splash, boil, broth, sauce
  activities: boil, soup, coffee, pasta
  suggestion: Scalds from hot liquid or steam
  controls:
    - protective_equipment: Wear heat-resistant, waterproof gloves or mitts and an apron [1910.138]
    - administrative: Let it cool and vent first; open lids and doors slowly, away from your face
    - engineering: Move hot liquids in lidded containers on a cart, no more than two-thirds full
    - administrative: Call out when carrying anything hot, and cool a scald under running water for 20 minutes

- key: molten_material
  name: Molten metal, hot asphalt or process steam
  events: [53, 32]
  minimumSeverity: 4
  terms: molten, hot asphalt/tar/bitumen/plastic/resin/wax/mix/melt, tar/asphalt kettle,
    steam line/pipe/leak/valve/trap/main/system/release, live/superheated steam,
    high pressure steam, condensate, pouring metal/iron/aluminum/steel/bronze, wet scrap/charge,
    purging + plastic|barrel|nozzle, thermite, cadweld,
    pour|pouring|tap|tapping|skim|charging|ladle|splash + aluminum|aluminium|iron|bronze|brass|zinc|metal|lead|melt|slag|dross,
    damp|wet|moisture|water + mold|mould|ladle|ingot|melt|furnace|scrap + pour|molten|metal|aluminum|aluminium|furnace,
    hot mop, crack seal/sealant, thermoplastic + striping|melt|hot,
    steam + blow down|blowdown|header|flange|gasket|hose|psi|boiler|burst|pipe|line, black liquor,
    hot oil system, thermal oil/fluid, clinker, red hot, glass + gob|furnace|blowing, solder pot,
    salt bath, quench, heat treat, steam + gland|packing|blowing
  sources:
    foundry, furnace, crucible, smelter, smelting, galvanizing, ladle + metal|pour|steel, bitumen,
    forge, cupola, induction/arc/blast furnace, pot line, tundish, casting + pour|hot|floor|pit,
    dross, melt shop/deck, coke oven
  cues: asphalt, tar, slag, burn, melt, pour, ingot, casting, mold, ladle, splash
  suggestion: Severe burns from molten material or steam
  controls:
    - protective_equipment: Wear a face shield, heat-resistant gloves, and flame-resistant or aluminized clothing over the boots [1926.95, 1910.132]
    - engineering: Shield the splash zone, and keep everyone else out of it
    - elimination: Isolate, lock out, drain and cool a steam or hot line before opening it [1910.147]
    - administrative: Keep water away from molten material; preheat and dry tools, molds and scrap

- key: cryogen
  name: Cryogenic liquid or refrigerant
  events: [53, 55]
  minimumSeverity: 4
  terms: liquid nitrogen/oxygen/helium/argon, ln2, cryogen, cryogenic, dry ice, dewar, refrigerant,
    freon, r410a, 410a, r22, cold/freeze burn, nitrogen + liquid|frost|freeze|fill|decant|cryo,
    minus 80, ultra low freezer, cryo, lox, liquid propane + skin|hand, r134a, 134a, r404a, r32
  cues: nitrogen, frost
  suggestion: Cold burns or oxygen loss from the liquid or gas
  controls:
    - protective_equipment: Wear insulated cryogenic gloves, a face shield over goggles, and closed shoes [1910.138]
    - engineering: Work in a ventilated area with an oxygen monitor [1910.1000]
    - administrative: Use only vented, rated containers, and transfer slowly; recover refrigerant before opening a system
