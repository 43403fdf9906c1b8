- key: forklift_pedestrian
  name: Struck by a forklift
  events: [24, 27, 62]
  minimumSeverity: 5
  terms: forklift|lift truck|reach truck|fork truck|hilo|hi lo|tow motor|flt + $people|$hit|traffic|blind|backing|reversing|speeding|corner|horn|aisle|intersection|shared|near|around|fast|view
  sources: forklift, lift/reach/fork/clamp/turret truck, hilo, hi lo, tow motor, flt, powered industrial truck, tugger, side loader, counterbalance, agv, stand up lift
  cues: fork, aisle, pedestrian, blind corner, traffic
  activities: pallet, put away, unload/load trailer, unload truck, pick order, warehouse
  suggestion: Being struck by a forklift
  controls:
    - engineering: Separate pedestrians from forklifts with barriers and marked walkways [1910.176]
    - administrative: Drive at walking speed, sound the horn at corners and doors, and stop until you have eye contact [1910.178]
    - administrative: Only trained, certified operators drive, after a pre-use inspection of brakes, horn and alarm [1926.602, 1910.178]
    - engineering: Fit mirrors at blind corners, and blue spot lights and backup alarms on the trucks
    - protective_equipment: Wear a high-visibility vest and safety-toe shoes wherever forklifts run [1910.136]
- key: forklift_overturn
  name: Forklift tip-over or dropped load
  events: [27, 62]
  minimumSeverity: 5
  terms: forklift|lift truck|reach truck|telehandler|fork truck + $overturn|ramp|slope|overloaded|seat belt|raised|elevated|unstable|capacity|load fall|drop|brake|uneven|too high|turning, load + off fork|on fork|from fork, under + raised fork|fork
  sources: telehandler, lull, gradall, rough terrain forklift, manitou, skytrak, moffett
  cues: fork, mast, tip
  suggestion: The forklift tipping or dropping its load
  controls:
    - administrative: Stay within the rated capacity, travel with the load low and tilted back, and turn slowly [1910.178]
    - protective_equipment: Wear the seat belt, and stay in the seat if the truck tips
    - administrative: Only trained operators drive, after a pre-use inspection; tag out a truck with faulty brakes or hydraulics [1926.602, 1910.178]
    - administrative: Keep everyone clear of raised forks, and secure or restack an unstable load before lifting [1910.178]
    - administrative: Drive straight up and down ramps with the load uphill, and never turn on a slope [1910.178]
- key: pallet_jack
  name: Pallet jack or cart injury
  events: [62, 64, 27]
  minimumSeverity: 3
  maximumSeverity: 3
  terms: pallet jack|pallet truck|cart|dolly|trolley|roll cage|hand truck|walkie + foot|toe|ankle|heel|run over|roll over|runaway|ramp|tip|pinned|hit|overloaded|crush|topple
  sources: pallet jack/truck, walkie rider/stacker, pump truck + pallet, roll cage, u boat, epj
  cues: cart, dolly, trolley
  suggestion: Running over a foot with the pallet jack
  controls:
    - protective_equipment: Wear safety-toe shoes [1926.96, 1910.136]
    - administrative: Walk to the side of a powered jack, push manual carts, and keep feet clear of the wheels [1910.178]
    - administrative: Keep the load low, secured and within capacity, and stay uphill of it on ramps
    - administrative: Only trained people use powered jacks; check wheels and brakes first [1910.178]
- key: heavy_equipment
  name: Struck by heavy equipment
  events: [24, 62, 64]
  minimumSeverity: 5
  terms:
    swing radius/zone/area, tail swing, counterweight, slew, moving/mobile plant/equipment/vehicle, heavy equipment/machinery/plant, site/equipment/truck/vehicle/yard traffic,
    excavator|backhoe|loader|dozer|skid steer|bobcat|digger|grader|haul truck|dump truck|bucket + $people|$hit|swing|blind spot|near|around|close, $hit + $vehicle, run over, struck by equipment, quick coupler/hitch
  sources: excavator, backhoe, track hoe, loader, pay loader, dozer, bull dozer, skid steer, bobcat, digger, grader, haul/dump/concrete/cement/water/mixer truck, paver, jcb, dumper, earthmover, mini ex, shuttle car, yard truck/dog/jockey, reach stacker, straddle carrier, road roller, pile driver
  cues: equipment, vehicle, truck, blind spot, bucket, spotter, hit
  activities: excavate, grade, backfill, pave, earthwork, dig trench, compact soil
  suggestion: Being struck by moving equipment
  controls:
    - engineering: Barricade the swing radius and travel path as an exclusion zone, with a separate route for people on foot [1926.600]
    - administrative: Use a spotter, and approach only after eye contact with the operator and with the bucket grounded
    - protective_equipment: Wear a high-visibility vest and hard hat [1926.651, 1910.132]
    - engineering: Check that the backup alarm, horn, mirrors and cameras work before the shift [1926.602]
    - administrative: Never stand in a blind spot, under the bucket, or between the machine and a fixed object [1926.600]
- key: backing_vehicle
  name: Backing vehicle
  events: [24]
  minimumSeverity: 5
  terms: backing|reversing|reverse|back up|back into|back over + $vehicle|equipment|loader|tractor|dock|spotter|mixer|dumper|delivery|machine|plant, back over, backup/reverse/reversing alarm/beeper/camera, between + $vehicle + dock|wall, blind spot
  cues: backing, reversing, spotter
  activities: delivery, dump truck, concrete truck, hitch, back truck/trailer, pour concrete
  suggestion: Being hit by a backing truck
  controls:
    - administrative: Back only with a spotter in view, and stop the moment you lose sight of them [1926.601]
    - elimination: Lay out a one-way, drive-through route so that vehicles don't need to reverse
    - engineering: Check that the backup alarm and camera work, and keep people out of the backing zone with barriers [1926.601]
    - protective_equipment: Wear a high-visibility vest, and never stand between a vehicle and a dock or wall
- key: road_traffic
  name: Struck by passing traffic
  events: [24]
  minimumSeverity: 5
  terms:
    live/passing/oncoming/moving/highway/road/public/street/heavy/fast traffic, traffic + near|next to|beside|working|lane|control|close|exposure|hit|adjacent|cone|direct, flagger, flagging, flagman, work zone, lane closure, road side/work/shoulder,
    motorist, speeding/passing car/vehicle/driver, side road/highway/freeway, shoulder + highway|road|freeway|interstate, crossing road/street, in road/roadway/street + work|working, parking lot|car park|drive thru|curbside + car|vehicle|traffic|collecting cart|hit
  sources: traffic, highway, freeway, motorway, interstate, roadway, median, carriageway
  cues: road, street, car, lane, intersection, parking lot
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
    driving + tired|drowsy|fatigue|night|long|distracted|phone|text|ice|icy|snow|rain|fog|highway|site|between|home|road|weather|speed|traffic|client|delivery|work|$vehicle, car/vehicle/road/traffic/auto/truck accident/crash/collision/wreck,
    asleep at wheel, behind wheel, road rage/condition, icy/wet/slick/winter/slippery road, mva, mvc, rta, rear end/ended, jack knife, hydroplane, bald tire/tyre, deer + road|hit, head on, brake + $damaged + $vehicle, road travel, long drive/haul, delivery + bike|scooter|bicycle|moped
  sources: driving, commute, company car/vehicle/van/truck, towing, motorcycle
  cues: drive, driver, crash, collision, road, speeding, seat belt, van, car, travel, brake
  activities: drive to, travel to, deliver, transport, haul
  suggestion: A crash while driving
  controls:
    - administrative: Put the phone away, keep to the speed limit, and leave more following distance in rain, snow or dark
    - protective_equipment: Everyone wears a seat belt before the vehicle moves [1926.601]
    - administrative: Plan the trip with a rest break every 2 hours, and pull over when tired
    - administrative: Do a pre-trip inspection of tires, brakes, lights and load [1926.601]
    - elimination: Postpone the trip in bad weather, or replace it with a call
- key: equipment_rollover
  name: Tractor or equipment rollover
  events: [27, 26]
  minimumSeverity: 5
  terms:
    tractor|mower|dozer|loader|skid steer|excavator|roller|compactor|dumper|dump truck|equipment|machine|truck|combine|sprayer|backhoe + $overturn|slope|hill|hillside|embankment|steep|ditch|bank|incline|soft shoulder|soft ground,
    rollover, overturn, rops, roll bar, extra rider, riding on + tractor|fender|drawbar|bucket|wagon|tailgate, berm + $missing
  sources: tractor, zero turn, riding mower, ride on mower
  cues: slope, tip, hill, embankment
  suggestion: The machine rolling over on a slope
  controls:
    - engineering: Use only machines with a rollover protective structure (ROPS), locked upright [1926.1000]
    - protective_equipment: Wear the seat belt whenever the ROPS is up [1926.602]
    - administrative: Walk the ground first; slow down, keep loads low, and stay back from ditches, soft edges and steep slopes
    - administrative: Hitch only to the drawbar, and carry no riders
- key: utility_vehicle
  name: ATV or utility vehicle crash
  events: [27, 26]
  minimumSeverity: 4
  terms: atv|utv|quad|four wheeler|side by side|gator|golf cart|buggy + $overturn|helmet|speed|fast|slope|hill|crash|passenger|riding
  sources: atv, utv, quad, quad bike, four/4 wheeler, side by side, gator, golf cart, snowmobile, dirt bike
  suggestion: The ATV rolling or crashing
  controls:
    - substitution: Use a side-by-side with a roll cage (ROPS) and seat belts instead of a quad
    - protective_equipment: Wear a helmet, and the seat belt where there is one
    - administrative: Only trained riders; keep speed down, avoid steep slopes, and carry no passengers or loads beyond its rating
- key: rollaway
  name: Vehicle rolling away or coupling
  events: [24, 62, 64]
  minimumSeverity: 4
  terms: roll away, runaway + $vehicle|equipment, $vehicle|tractor + rolling|roll back|parked on slope|parked on hill|left running|in gear, parking/hand brake, wheel chock, chock + $missing, hitch, hitching, unhitch, uncouple, coupling + trailer|implement|wagon, fifth wheel, hook/hooking up + trailer|implement, trailer tongue, bypass start
  cues: chock, parked, rolling, trailer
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
  terms: load|cargo|freight + shift|unsecured|not secured|not strapped|unstrapped|roll off|slide off, opening + trailer door|container door, load binder/bar/securement, ratchet strap, chain binder, tie down, bungee, pipe|log|bundle|lumber|coil|steel + roll off|off truck|off trailer|off flatbed, unstrapping
  cues: cargo, freight, strap, load, container
  activities: unload, flatbed, shipping container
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
  terms: train + track|hit|strike|passing|moving|approaching|oncoming, rail/railroad/railway/train track/line/crossing/yard, fouling track, shunting, jet blast/engine, propeller, prop wash, rotor + helicopter
  sources: rail car, rail road, railway, locomotive, box car, aircraft, helicopter, runway, taxiway, tarmac + plane|airport
  cues: train, track
  suggestion: Being struck by moving rail cars or aircraft
  controls:
    - elimination: Get the track or stand closed and protected (blue flag, derail, chocks) before entering
    - administrative: Post a lookout, agree on a place of safety, and never pass between or under cars
    - administrative: Approach only after the operator signals that movement and engines have stopped
    - protective_equipment: Wear high-visibility clothing
