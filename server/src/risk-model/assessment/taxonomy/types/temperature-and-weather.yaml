- key: hot_surface
  name: Burn from a hot surface
  events: [53]
  minimumSeverity: 2
  maximumSeverity: 3
  isSpecificHarm: true
  terms:
    hot surface/pan/pot/tray/plate/metal/pipe/part/engine/exhaust/muffler/handle/oven/grill/stove/equipment/dish/rack/iron/glue/slag/bulb/steel/motor/manifold/skillet/mold/weld/sheet, burn + oven|grill|stove|pan|tray|griddle|flat top|exhaust|muffler|iron|touch|engine|pipe|hand|arm|finger|spatter|slag|sealer|heater, thermal/contact burn,
    heat gun/sealer, glue gun, soldering iron, spatter, touch + hot, oven mitt
  sources: oven, griddle, grill, stove, flat top, broiler, kiln, panini press, wok, burner
  cues: burn, hot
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
  terms: hot oil/grease/fat, fryer, frier, deep fry/fat, frying, oil|grease|fat + splatter|splash|spatter|spit|burn|boiling|pop, fry basket/vat
  cues: oil, grease, burn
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
  terms: scald, boiling, hot water/liquid/coffee/soup/drink/tea/sauce/stock/beverage/coolant/food/sugar/caramel, steam, steamer, steam wand/table, radiator cap, stock pot, kettle, draining pasta, urn, combi oven
  sources: autoclave, sterilizer, espresso machine, dish washer, dish machine, microwave, coffee machine/maker/pot
  cues: burn, hot, coffee, soup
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
  terms: molten, hot asphalt/tar/bitumen/plastic/resin/wax/mix/melt, tar/asphalt kettle, steam line/pipe/leak/valve/trap/main/system/release, live/superheated steam, high pressure steam, condensate, pouring metal/iron/aluminum/steel/bronze, wet scrap/charge, purging + plastic|barrel|nozzle, thermite, cadweld
  sources: foundry, furnace, crucible, smelter, smelting, galvanizing, ladle + metal|pour|steel, bitumen, forge
  cues: asphalt, tar, slag, burn
  suggestion: Severe burns from molten material or steam
  controls:
    - protective_equipment: Wear a face shield, heat-resistant gloves, and flame-resistant or aluminized clothing over the boots [1926.95, 1910.132]
    - engineering: Shield the splash zone, and keep everyone else out of it
    - elimination: Isolate, lock out, drain and cool a steam or hot line before opening it [1910.147]
    - administrative: Keep water away from molten material; preheat and dry tools, molds and scrap
- key: heat_stress
  name: Heat illness
  events: [53]
  minimumSeverity: 4
  isSpecificHarm: true
  terms:
    heat stress/stroke/exhaustion/illness/index/wave/cramp/exposure, heat, hot weather/day/sun/attic/kitchen/warehouse/summer/condition/environment/outside/out/afternoon/room/trailer/greenhouse/work area/temperature, high/extreme temperature/temp/humidity, dehydration, dehydrated, sun stroke, humid, humidity,
    sweltering, scorching, too/very/really hot, no shade/ac, no air conditioning, triple digit, hyperthermia, overheating + worker|crew|suit|ppe|people|body, 90/95/98/100/102/105/110/115 degree/f, 100f, 95f, 105f, 110f, 40c, blazing sun, summer + attic|outside|outdoor|field|roof|working
  cues: hot, sun, summer, temperature, sweat, weather
  activities: pave, harvest, attic, outdoor, roof, asphalt, picking + field|fruit|crop
  suggestion: Heat illness in hot conditions
  controls:
    - administrative: Drink a cup of cool water every 15 to 20 minutes, and take scheduled rest breaks in the shade [1926.51, 1910.141]
    - engineering: Set up shade, fans or a cooled rest area next to the work
    - elimination: Move heavy work to the coolest hours of the day
    - administrative: Acclimatize new and returning workers over a week, starting at 20% of a normal day
    - administrative: Use a buddy system; if someone is confused or collapses, call 911 and cool them at once
- key: cold_stress
  name: Cold stress
  events: [53]
  minimumSeverity: 3
  maximumSeverity: 4
  isSpecificHarm: true
  terms: cold stress/weather/exposure/temperature/storage/room/store/condition/wind/environment/hand/day, frost bite, frostnip, hypothermia, wind chill, extreme/bitter/very/too cold, freezing + temperature|weather|cold|outside|working|condition|wind, sub zero, below zero/freezing, working in cold, blizzard, locked|trapped|stuck + freezer|cooler|walk in
  sources: freezer, walk in cooler, blast chiller, reefer
  cues: cold, winter, freezing, weather, temperature
  suggestion: Frostbite or hypothermia
  controls:
    - protective_equipment: Wear dry, insulated layers with warm gloves, hat and boots
    - administrative: Limit time in the cold, with scheduled warm-up breaks in a heated area
    - administrative: Use a buddy system or check-ins, and watch for numbness, shivering and confusion
    - engineering: Shield the work from wind; in a walk-in freezer, test the inside door release and alarm [1910.36]
- key: cryogen
  name: Cryogenic liquid or refrigerant
  events: [53, 55]
  minimumSeverity: 4
  terms: liquid nitrogen/oxygen/helium/argon, ln2, cryogen, cryogenic, dry ice, dewar, refrigerant, freon, r410a, 410a, r22, cold/freeze burn
  suggestion: Cold burns or oxygen loss from the liquid or gas
  controls:
    - protective_equipment: Wear insulated cryogenic gloves, a face shield over goggles, and closed shoes [1910.138]
    - engineering: Work in a ventilated area with an oxygen monitor [1910.1000]
    - administrative: Use only vented, rated containers, and transfer slowly; recover refrigerant before opening a system
- key: sun_exposure
  name: Sunburn
  events: [52]
  minimumSeverity: 2
  maximumSeverity: 2
  isSpecificHarm: true
  terms: sun burn, sunburnt, sun exposure, uv + sun|outdoor|exposure|ray|index|outside, sun screen, direct sun/sunlight, in sun
  cues: sun, uv, sunlight
  suggestion: Sunburn from working outdoors
  controls:
    - protective_equipment: Wear long sleeves, a brimmed hat, UV-rated glasses and SPF 30+ sunscreen, reapplied every 2 hours
    - engineering: Put up shade over the work and the break area
    - administrative: Plan exposed work outside 10 a.m. to 4 p.m., and drink water often
- key: lightning
  name: Lightning or severe storm
  events: [51]
  minimumSeverity: 5
  terms: lightning, lightening + storm|strike, thunder, thunder storm, electrical storm, tornado, hurricane, severe/bad/extreme/inclement weather, storm + approaching|coming|rolling|severe|warning|forecast|during, hail
  cues: storm, weather, rain
  suggestion: Lightning while working in the open
  controls:
    - elimination: Stop work at the first thunder, and shelter in a building or hard-top vehicle until 30 minutes after the last
    - administrative: Check the forecast, and name one person to monitor weather alerts
    - administrative: Come down from roofs, lifts and poles early, and agree on the shelter and route beforehand [1926.35, 1910.38]
- key: high_wind
  name: High wind
  events: [62, 43]
  minimumSeverity: 4
  terms: high/strong/gusty/heavy wind, windy, gust, gale, wind + catch|blow|sheet|panel|plywood|tarp|mph|pick up|speed
  cues: wind, weather
  activities: sheeting, crane, tarp, metal panel
  suggestion: Wind catching materials or equipment
  controls:
    - administrative: Monitor wind speed, and stop lifts, sheet handling and work at height at the agreed limit [1926.451]
    - engineering: Secure or tie down loose materials, sheeting and temporary structures [1926.250]
    - administrative: Carry large sheets with two people, edge-on to the wind and away from edges
- key: wildfire
  name: Wildfire or wildfire smoke
  events: [31]
  minimumSeverity: 4
  terms: wildfire, bush/brush/forest/grass fire, wildfire smoke, red flag warning, aqi, dry grass/vegetation/brush + exhaust|fire|spark|parking
  suggestion: Wildfire or its smoke
  controls:
    - administrative: Check fire danger and the air quality index, and postpone or move the work when they are high
    - administrative: Plan two evacuation routes, and keep a way to receive alerts [1910.38]
    - protective_equipment: Wear an N95 respirator in smoke, and rest in filtered air [1910.134]
    - engineering: Clear dry vegetation around engines and hot work, and carry water and an extinguisher
