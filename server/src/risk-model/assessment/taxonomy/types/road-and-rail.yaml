- key: road_traffic
  name: Struck by passing traffic
  events: [24]
  minimumSeverity: 5
  terms: live/passing/oncoming/moving/highway/road/public/street/heavy/fast traffic,
    traffic + near|next to|beside|working|lane|control|close|exposure|hit|adjacent|cone|direct,
    flagger, flagging, flagman, work zone, lane closure, road side/work/shoulder, motorist,
    speeding/passing car/vehicle/driver, side road/highway/freeway,
    shoulder + highway|road|freeway|interstate, crossing road/street,
    in road/roadway/street + work|working,
    parking lot|car park|drive thru|curbside + car|vehicle|traffic|collecting cart|hit,
    car|traffic|vehicle|truck|driver + flying by|flying past|whizzing|speeding past|passing|going by|zooming|too fast|not slowing|drive through cone|run cone|enter work|close to crew,
    travel/traffic/live/active/open lane, in lane,
    set/setting/pick/picking/place/placing + cone|barrel|road sign, taper, mot + setup|set up, tma,
    ttc, traffic management, lollipop, stop slow paddle, busy road/street/intersection/highway,
    along + road|highway|street, roadside, cart + parking lot|car park|lot,
    high vis|hi vis|hi viz|reflective vest|safety vest + $missing, drunk/distracted driver,
    crosswalk + street|road, school crossing, tow + shoulder,
    on shoulder + flat|tire|parked|stopped|breakdown|broken down|truck|van,
    ignore + cone|sign|flagger|barricade,
    $vehicle + jump curb|mount curb|into store|into storefront|into building|into patio|through window
  sources: traffic, highway, freeway, motorway, interstate, roadway, median, carriageway
  cues:
    road, street, car, lane, intersection, parking lot, cone, shoulder, vehicle, driver, passing,
    speeding, barrel, curb, crew, closure, detour, asphalt, paving
  activities: pave, striping, pothole, road, street, cone, collect cart
  suggestion: Being struck by passing traffic
  controls:
    - engineering: Set up the traffic control plan with advance warning signs, cones and a buffer space before work starts [1926.200]
    - protective_equipment: Wear a high-visibility vest (Class 2, or Class 3 at night) [1926.201]
    - engineering: Put a barrier or a shadow truck between the crew and moving traffic
    - administrative: Use a trained flagger or lookout, face the traffic, and keep an escape route [1926.201]
    - elimination: Close the road or lane, or do the work when traffic is lightest

- key: driving
  name: Road crash
  events: [26]
  minimumSeverity: 5
  terms:
    driving + tired|drowsy|fatigue|night|long|distracted|phone|text|ice|icy|snow|rain|fog|highway|site|between|home|road|weather|speed|traffic|client|delivery|work|$vehicle,
    car/vehicle/road/traffic/auto/truck accident/crash/collision/wreck, asleep at wheel,
    behind wheel, road rage/condition, icy/wet/slick/winter/slippery road, mva, mvc, rta,
    rear end/ended, jack knife, hydroplane, bald tire/tyre, deer + road|hit, head on,
    brake + $damaged + $vehicle, road travel, long drive/haul,
    delivery + bike|scooter|bicycle|moped,
    drive|drove|driver + tired|drowsy|sleepy|asleep|texting|phone|speeding|hour|mile|night|snow|ice|fog|home after|to site|to job|between,
    seat belt + $missing + $vehicle, tailgating + road|highway|car|truck,
    black ice + road|bridge|driving, other driver, tire blowout, blowout + tire|tyre|highway|steer,
    brake + fade|fail|failure|bad|worn|downhill|grade, low bridge, overweight + truck|load,
    trailer + sway|fishtail,
    tractor|combine|implement|sprayer|slow moving + on road|on highway|public road, smv,
    ambulance + driving|light siren|crash, motor vehicle, fender bender, hours service,
    bike|bicycle|scooter|moped + traffic|rain|street|courier|rider, windshield + cracked|icy|fog,
    journey management, drive/driving home,
    standing|unbelted|unrestrained|not belted|not buckled|not strapped in + ambulance|moving van|moving bus|back rig|en route|in transit,
    2+ hr/hrs/hour/mile + drive|driving|on road
  sources: driving, commute, company car/vehicle/van/truck, towing, motorcycle
  exclusions: driving + forklift|stake|pile|nail|screw|post|rod|scissor lift|boom lift|reach truck
  cues:
    drive, driver, crash, collision, road, speeding, seat belt, van, car, travel, brake, highway,
    mile, commute, wreck, truck, vehicle, wheel, tire, route, intersection, deer, merge, gps,
    pickup, fleet
  activities: drive to, travel to, deliver, transport, haul
  suggestion: A crash while driving
  controls:
    - administrative: Put the phone away, keep to the speed limit, and leave more following distance in rain, snow or dark
    - protective_equipment: Everyone wears a seat belt before the vehicle moves [1926.601]
    - administrative: Plan the trip with a rest break every 2 hours, and pull over when tired
    - administrative: Do a pre-trip inspection of tires, brakes, lights and load [1926.601]
    - elimination: Postpone the trip in bad weather, or replace it with a call

- key: rollaway
  name: Vehicle rolling away or coupling
  events: [24, 62, 64]
  minimumSeverity: 4
  terms: roll away, runaway + $vehicle|equipment,
    $vehicle|tractor + rolling|roll back|parked on slope|parked on hill|left running|in gear,
    parking/hand brake, wheel chock, chock + $missing, hitch, hitching, unhitch, uncouple,
    coupling + trailer|implement|wagon, fifth wheel, hook/hooking up + trailer|implement,
    trailer tongue, bypass start, left running + unattended|truck|vehicle|tractor|equipment,
    unattended + running|vehicle|truck|equipment, not chocked, unchocked, no chock,
    parked + slope|hill|incline|grade, in neutral, pintle, king pin, draw bar, three/3 point hitch,
    trailer + jack|coupler|tongue|drop|disconnect|connect|hook, between + tractor + implement|wagon,
    landing gear + crank
  cues: chock, parked, rolling, trailer, brake, neutral, coupler, tongue, implement, slope
  activities: trailer, park
  suggestion: The vehicle or trailer rolling while you are behind it
  controls:
    - engineering: Park on level ground, set the parking brake and chock the wheels [1926.600, 1910.178]
    - administrative: Shut off the engine and take the key before stepping between the vehicle and trailer
    - administrative: Keep hands and feet clear of the hitch, and agree on signals with the driver

- key: cargo_shift
  name: Shifting or unsecured cargo
  events: [62]
  minimumSeverity: 4
  terms:
    load|cargo|freight + shift|unsecured|not secured|not strapped|unstrapped|roll off|slide off,
    opening + trailer door|container door, load binder/bar/securement, ratchet strap, chain binder,
    tie down, bungee,
    pipe|log|bundle|lumber|coil|steel + roll off|off truck|off trailer|off flatbed, unstrapping,
    freight|cargo|load|box|pallet + fall out|tumble out|spill out|against door,
    load + loose|falling off|fell off|come off|not tied,
    unload|offload + pipe|steel|lumber|log|rebar|truss|pole|beam|bundle,
    binder + snap|kick|spring|cheater, strap + release|loosen|throw|cutting + load, curtain side,
    stanchion, dunnage
  cues:
    cargo, freight, strap, load, container, unload, flatbed, bundle, shift, trailer, binder, secure,
    delivery
  activities: unload, flatbed, shipping container
  exclusions: unload + autoclave|oven|dishwasher|dryer|washer|sterilizer|kiln
  suggestion: Cargo shifting or falling when it is released
  controls:
    - engineering: Secure the load with rated straps, chocks or load bars, and check them before moving [1910.176]
    - administrative: Look for shifted cargo first; open one door at a time and release straps from the side, clear of the fall zone
    - administrative: Keep everyone, the driver included, out of the exclusion zone during loading and unloading
    - protective_equipment: Wear a hard hat, safety-toe boots and gloves [1926.100, 1910.135]

- key: rail_and_aircraft
  name: Struck by a train or aircraft
  events: [22, 21]
  minimumSeverity: 5
  terms: train + track|hit|strike|passing|moving|approaching|oncoming,
    rail/railroad/railway/train track/line/crossing/yard, fouling track, shunting, jet blast/engine,
    propeller, prop wash, rotor + helicopter, on track + work|walking|rail|train,
    between + rail car|railcar|wagon, track + rail|railroad|live|crossing|work on,
    ramp + aircraft|plane|airport, pushback + aircraft|plane, live rail, level/grade crossing
  sources: rail car, rail road, railway, locomotive, box car, aircraft, helicopter, runway, taxiway,
    tarmac + plane|airport, subway, light rail, tram + line|track, rail spur/siding, airplane,
    crop duster + prop, drone, rolling stock,
    helipad, medevac, chopper + land|rotor
  cues: train, track, rail, plane, coupler, switch
  suggestion: Being struck by moving rail cars or aircraft
  controls:
    - elimination: Get the track or stand closed and protected (blue flag, derail, chocks) before entering
    - administrative: Post a lookout, agree on a place of safety, and never pass between or under cars
    - administrative: Approach only after the operator signals that movement and engines have stopped
    - protective_equipment: Wear high-visibility clothing
