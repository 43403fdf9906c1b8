- key: forklift_pedestrian
  name: Struck by a forklift
  events: [24, 27, 62]
  minimumSeverity: 5
  terms:
    forklift|lift truck|reach truck|fork truck|hilo|hi lo|tow motor|flt + $people|$hit|traffic|blind|backing|reversing|speeding|corner|horn|aisle|intersection|shared|near|around|fast|view,
    lift|reach|jitney + $people|blind corner|backing|speeding|horn|aisle + driver|driving|operator|traffic|around,
    pit + operator|traffic|pedestrian, mhe,
    forklift + license|licence|certified|certification|untrained|ticket
  sources: forklift, lift/reach/fork/clamp/turret truck, hilo, hi lo, tow motor, flt,
    powered industrial truck, tugger, side loader, counterbalance, agv, stand up lift, jitney,
    reach + driving|driver|operator, sit down + lift|driver, stand up + driver|forklift, vna,
    swing reach, hyster, lift driver/operator, amr
  cues:
    fork, aisle, pedestrian, traffic, lift, horn, intersection, walker, warehouse, crosswalk, dock,
    speeding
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
  terms:
    forklift|lift truck|reach truck|telehandler|fork truck + $overturn|ramp|slope|overloaded|seat belt|raised|elevated|unstable|capacity|load fall|drop|brake|uneven|too high|turning,
    load + off fork|on fork|from fork, under + raised fork|fork,
    fork + raised|up high|in air|elevated + driving|travel|moving|turn,
    mast + hand|reach through|chain|hit|overhead|door,
    forklift + $damaged|load|pallet|lifting|carry|edge|soft|gravel|pothole|propane leak
  sources: telehandler, lull, gradall, rough terrain forklift, manitou, skytrak, moffett
  cues: fork, mast, tip, ramp, load, capacity, overload, turn, counterweight, seat belt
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
  terms:
    pallet jack|pallet truck|cart|dolly|trolley|roll cage|hand truck|walkie + foot|toe|ankle|heel|run over|roll over|runaway|ramp|tip|pinned|hit|overloaded|crush|topple,
    jack + foot|toe|ankle|heel + ran|run|roll|pallet|electric,
    cart|dolly|cage|trolley|rack + cant see|blocked view|top heavy|roll away|broken wheel|collide|stacked high,
    riding + pallet jack|cart,
    ran/run/roll over + toe|foot|feet + wheelchair|bed|chair|cart|stretcher
  sources: pallet jack/truck, walkie rider/stacker, pump truck + pallet, roll cage, u boat, epj,
    electric/power jack, rider jack, flat cart, speed rack, bakery rack, stock cart, l cart,
    float + stock
  cues: cart, dolly, trolley, jack, wheel, caster, roll, heel, shin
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
    swing radius/zone/area, tail swing, counterweight, slew, moving/mobile plant/equipment/vehicle,
    heavy equipment/machinery/plant, site/equipment/truck/vehicle/yard traffic,
    excavator|backhoe|loader|dozer|skid steer|bobcat|digger|grader|haul truck|dump truck|bucket + $people|$hit|swing|blind spot|near|around|close,
    $hit + $vehicle, run over, struck by equipment, quick coupler/hitch,
    equipment|machine|machinery|plant|hoe|mini|iron + $people|operator cant see|doesnt see|swinging|tracking|working near|working around|too close|close to|walking behind|no spotter,
    operator + cant see|doesnt see|didnt see|blind,
    bucket + overhead|over head|swing|under|detach|fall off,
    ground + personnel|worker|crew|guy + equipment|machine,
    $vehicle + $people + yard|site|share|mix|same|around, haul road, moving + $vehicle
  sources: excavator, backhoe, track hoe, loader, pay loader, dozer, bull dozer, skid steer, bobcat,
    digger, grader, haul/dump/concrete/cement/water/mixer truck, paver, jcb, dumper, earthmover,
    mini ex, shuttle car, yard truck/dog/jockey, reach stacker, straddle carrier, road roller,
    pile driver, hoe + swing|operator|bucket, scraper + earth|pan|dirt|haul, mini excavator/digger,
    skiddy, skid loader, track loader, front end loader, milling machine + asphalt|road,
    sweeper truck, vac truck, rock truck, articulated truck, shovel + mine|electric|hydraulic,
    dragline, continuous miner, scoop + mine|underground, lhd, feller buncher, yard goat, hostler,
    shunt truck, top handler, rubber tire, sheepsfoot, steam roller, ground support equipment,
    tug + ramp|baggage, pile driving/hammer
  cues:
    equipment, vehicle, truck, blind spot, bucket, spotter, hit, operator, swing, machine, track,
    cab, dirt, laborer, grade checker, tram, yard, pedestrian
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
  terms:
    backing|reversing|reverse|back up|back into|back over + $vehicle|equipment|loader|tractor|dock|spotter|mixer|dumper|delivery|machine|plant,
    back over, backup/reverse/reversing alarm/beeper/camera, between + $vehicle + dock|wall,
    blind spot, behind + $vehicle|equipment|loader|mixer + stand|walk|working|pinned,
    backing + blind|up to|in dark|without|into dock|toward, $vehicle + no beeper|no alarm
  exclusions: back door/room/pain/injury/strain
  cues: backing, reversing, spotter, behind, beeper, reverse, mirror, alarm
  activities: delivery, dump truck, concrete truck, hitch, back truck/trailer, pour concrete
  suggestion: Being hit by a backing truck
  controls:
    - administrative: Back only with a spotter in view, and stop the moment you lose sight of them [1926.601]
    - elimination: Lay out a one-way, drive-through route so that vehicles don't need to reverse
    - engineering: Check that the backup alarm and camera work, and keep people out of the backing zone with barriers [1926.601]
    - protective_equipment: Wear a high-visibility vest, and never stand between a vehicle and a dock or wall

- key: equipment_rollover
  name: Tractor or equipment rollover
  events: [27, 26]
  minimumSeverity: 5
  terms:
    tractor|mower|dozer|loader|skid steer|excavator|roller|compactor|dumper|dump truck|equipment|machine|truck|combine|sprayer|backhoe + $overturn|slope|hill|hillside|embankment|steep|ditch|bank|incline|soft shoulder|soft ground,
    rollover, overturn, rops, roll bar, extra rider,
    riding on + tractor|fender|drawbar|bucket|wagon|tailgate, berm + $missing,
    tractor|mower|dozer|loader|roller|truck|machine|equipment|trailer + side hill|sidehill|edge|drop off|soft edge|lay over|on its side|roll|top heavy,
    dump + raised|bed up|uneven|tip|over edge, side slope/hill, rear overturn, pulling stump,
    ride|riding|passenger + tractor|fender|drawbar|truck bed|back pickup|trailer,
    stock pile + dozer|loader|truck|driving,
    unloading|loading + equipment|excavator|skid steer|roller + ramp|lowboy|trailer,
    silage + packing, truck|trailer + dumping + tilt|slope|uneven|lean|soft,
    seat belt + $missing + tractor|skid steer|loader|dozer|roller|excavator|mower
  sources: tractor, zero turn, riding mower, ride on mower
  cues: slope, tip, hill, embankment, steep, ditch, roll, bank, incline, grade, berm, flip, cab,
    seat belt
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
  sources: atv, utv, quad, quad bike, four/4 wheeler, side by side, gator, golf cart, snowmobile,
    dirt bike, three wheeler, polaris, kubota rtv, mule + driving, burden carrier, e scooter,
    segway, motorbike + farm|paddock
  cues: helmet, ride, paddock, pasture
  suggestion: The ATV rolling or crashing
  controls:
    - substitution: Use a side-by-side with a roll cage (ROPS) and seat belts instead of a quad
    - protective_equipment: Wear a helmet, and the seat belt where there is one
    - administrative: Only trained riders; keep speed down, avoid steep slopes, and carry no passengers or loads beyond its rating
