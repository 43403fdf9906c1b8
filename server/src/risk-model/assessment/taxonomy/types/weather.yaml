- key: heat_stress
  name: Heat illness
  events: [53]
  minimumSeverity: 4
  isSpecificHarm: true
  terms: heat stress/stroke/exhaustion/illness/index/wave/cramp/exposure, heat,
    hot weather/day/sun/attic/kitchen/warehouse/summer/condition/environment/outside/out/afternoon/room/trailer/greenhouse/work area/temperature,
    high/extreme temperature/temp/humidity, dehydration, dehydrated, sun stroke, humid, humidity,
    sweltering, scorching, too/very/really hot, no shade/ac, no air conditioning, triple digit,
    hyperthermia, overheating + worker|crew|suit|ppe|people|body,
    90+ degree/f, 32+ c/celsius, blazing sun,
    summer + attic|outside|outdoor|field|roof|working,
    degree|temp|temperature + 90|95|100|105|110|115|120|130|140|hundred|soaring|high|over + outside|inside|today|attic|trailer|kitchen|warehouse|roof|shade|get to|hit|field|sun|degree,
    in shade + 90+,
    hot + today|out there|in here|as hell|afternoon|july|august|humid|no breeze|no fan|no air|inside|upstairs|in summer|in attic|in trailer|in suit|in tyvek|in ppe,
    no/without/enough water + shade|drink|field|crew|hot|break, not drinking, hydration,
    overheat + could|get|might + worker|crew|guy|we|people,
    ac|air conditioning|fan + broken|out|not working|down,
    dizzy|cramp|faint|light headed|nausea + sun|hot|heat|sweat,
    baking/boiling/roasting/cooking + in sun|in attic|in cab, muggy, stifling, scorcher, wbgt,
    acclimatize, acclimate, radiant heat, tyvek|coverall|suit|turnout + hot|sweat|summer,
    heat related, working|work|outside|outdoor + july|august|midday|noon sun,
    100|105|110 + summer|kitchen|outside|attic,
    sauna, like oven/furnace, sweat box, sweating bucket/bullet/through, drenched|soaked|dripping|pouring + sweat
  exclusions: no/without heat, heat + broken|off|out,
    150+ degree/f, 60+ c/celsius, 90 degree angle/bend/turn/corner/elbow,
    minus 1+, turn/twist/rotate/bend 90 degree
  cues: hot, sun, summer, temperature, sweat, weather, shade, degree, thirsty, water, july, august,
    attic, cramp, dizzy, desert, greenhouse, paving, outdoors, warm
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
  maximumSeverity: 3
  isSpecificHarm: true
  terms:
    cold stress/weather/exposure/temperature/storage/room/store/condition/wind/environment/hand/day,
    frost bite, frostnip, hypothermia, wind chill, extreme/bitter/very/too cold,
    freezing + temperature|weather|cold|outside|working|condition|wind, sub zero,
    below zero/freezing, working in cold, blizzard,
    cold + outside|winter|all day|all shift|hour|wet|numb|finger|toe|exposure|morning|night|dock|rain|water|january,
    minus + degree|10|20|30|40|temperature, negative + degree|temperature,
    numb + cold|freezing|freezer, frigid, polar vortex, arctic, trench foot, chilblain,
    frozen + finger|hand|toe|product handling, low temperature/temp, shivering,
    winter + weather|work|condition|outdoor, cold injury/related, no/without heat/heating,
    cant feel + finger|toe|hand|foot|face + cold|freezer|outside|snow|wind, like icebox,
    minus 1+ c/f/degree
  sources:
    freezer, walk in cooler, blast chiller, reefer, cold chain, chiller + working|room, meat locker,
    ice house
  cues:
    cold, winter, freezing, weather, temperature, frozen, chill, numb, snow, ice, january, cooler,
    fridge, layer
  suggestion: Frostbite or hypothermia
  controls:
    - protective_equipment: Wear dry, insulated layers with warm gloves, hat and boots
    - administrative: Limit time in the cold, with scheduled warm-up breaks in a heated area
    - administrative: Use a buddy system or check-ins, and watch for numbness, shivering and confusion
    - engineering: Shield the work from wind; in a walk-in freezer, test the inside door release and alarm [1910.36]

- key: sun_exposure
  name: Sunburn
  events: [52]
  minimumSeverity: 2
  maximumSeverity: 2
  isSpecificHarm: true
  terms: sun burn, sunburnt, sun exposure, uv + sun|outdoor|exposure|ray|index|outside, sun screen,
    direct sun/sunlight, in sun,
    sun + neck|arm|skin|face|beating|all day|burn|no hat|no cover|glare|ray, skin cancer, melanoma,
    uv index, sun block/cream/damage, solar radiation
  cues: sun, uv, sunlight, hat, skin, outdoors, tan
  suggestion: Sunburn from working outdoors
  controls:
    - protective_equipment: Wear long sleeves, a brimmed hat, UV-rated glasses and SPF 30+ sunscreen, reapplied every 2 hours
    - engineering: Put up shade over the work and the break area
    - administrative: Plan exposed work outside 10 a.m. to 4 p.m., and drink water often

- key: lightning
  name: Lightning or severe storm
  events: [51]
  minimumSeverity: 5
  terms: lightning, lightening + storm|strike, thunder, thunder storm, electrical storm, tornado,
    hurricane, storm + approaching|coming|rolling|severe|warning|forecast|during, hail, lightening,
    severe/extreme weather, t storm, tstorm, twister, cyclone + warning|weather|tropical, typhoon,
    storm + open field|on roof|in bucket|crane|outside|outdoors|cloud|front|moving in|pop up,
    funnel cloud, derecho, microburst
  cues: storm, cloud, forecast, strike, sky
  suggestion: Lightning while working in the open
  controls:
    - elimination: Stop work at the first thunder, and shelter in a building or hard-top vehicle until 30 minutes after the last
    - administrative: Check the forecast, and name one person to monitor weather alerts
    - administrative: Come down from roofs, lifts and poles early, and agree on the shelter and route beforehand [1926.35, 1910.38]

- key: high_wind
  name: High wind
  events: [62, 43]
  minimumSeverity: 4
  terms: high/strong/gusty/heavy wind, windy, gust, gale,
    wind + catch|blow|sheet|panel|plywood|tarp|mph|pick up|speed,
    wind + sail|lift|load|crane|roof|door|gust|knot|forecast|advisory|strong|high|take|grab|flying,
    blown off/over/away, blow over/away, breezy, blustery
  cues: wind, weather, sail, mph, sheet, tarp, blow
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
  terms: wildfire, bush/brush/forest/grass fire, wildfire smoke, red flag warning, aqi,
    dry grass/vegetation/brush + exhaust|fire|spark|parking,
    smoke + forest|wildfire|haze|outdoor air|air quality, fire season/danger/weather/ban, wildland,
    smoky + air|outside
  cues: brush, haze, drought
  suggestion: Wildfire or its smoke
  controls:
    - administrative: Check fire danger and the air quality index, and postpone or move the work when they are high
    - administrative: Plan two evacuation routes, and keep a way to receive alerts [1910.38]
    - protective_equipment: Wear an N95 respirator in smoke, and rest in filtered air [1910.134]
    - engineering: Clear dry vegetation around engines and hot work, and carry water and an extinguisher

- key: cold_room_entrapment
  name: Shut inside a freezer or cooler
  events: [53]
  minimumSeverity: 4
  terms: freezer|cooler|walk in|cold room|cold store|chiller|reefer + locked in|trapped|stuck in|shut in|inside release|latch|door handle|door stick|from inside|cant get out
  suggestion: Being shut inside the walk-in freezer
  controls:
    - engineering: Fit an inside door release and an alarm, and test both every week [1910.36]
    - administrative: Tell someone before going in, and check that it is empty before locking up
    - protective_equipment: Wear insulated layers, and carry a radio or phone

- key: wet_weather
  name: Rain, snow or fog
  events: [42]
  minimumSeverity: 3
  maximumSeverity: 3
  terms:
    bad/inclement/adverse/wet/poor/changing weather, weather condition, heavy rain/snow, downpour,
    working in rain, fog, foggy, whiteout, poor/low/reduced/limited visibility, dust storm,
    rain + fog, light rain/snow
  cues: weather, rain, snow, drizzle, forecast, soaked, visibility, element
  suggestion: Rain or fog making the work harder to do safely
  controls:
    - administrative: Check the forecast, and agree on the weather that stops the work
    - protective_equipment: Wear high-visibility rain gear and slip-resistant boots
    - engineering: Cover the work area, add lighting, and keep cords dry and on GFCI protection [1926.404, 1910.304]
    - elimination: Postpone work at height, lifts and electrical work until it clears
