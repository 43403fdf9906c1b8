- key: machine_entanglement
  name: Caught in moving machinery
  events: [64]
  minimumSeverity: 4
  terms: moving/rotating/spinning part/machinery/shaft/gear/component/equipment, unguarded,
    guard + $missing|off|open|$damaged, machine guard/guarding, nip point, in running nip,
    entanglement, entangle, $caught + $machine|gear|belt|chain|shaft|pulley,
    loose clothing/hair/sleeve, long hair, jewelry, drawstring, interlock, light curtain,
    emergency stop, e stop, exposed + belt|gear|pulley|chain|shaft|sprocket|coupling|fan|flywheel,
    point operation, amputation, $body + in machine|into machine|roller|gear, caught in between,
    cover|shield|cage|door|guarding + off|$missing + belt|chain|gear|pulley|fan|shaft|machine|motor|coupling|blade|roller,
    safety|door|limit + switch|sensor + $missing|taped|zip tied|cheated|bypass,
    bypass + safety|guard|sensor,
    $body + near|close to|between|into + roller|rolls|gear|belt|chain|blade|shaft|fan|screw|drum,
    reach + machine|running|moving|roller, threading + web|film|paper|roller|machine, hoodie,
    lanyard + catch|caught|machine|badge, pony tail, ring + catch|caught|machine, wrap point,
    draw in, shear point, nip, rotating, spinning + shaft|drum|fan|roller|part, mechanical hazard,
    fan + exposed|no cage|open, running + belt|engine + hand|check,
    running/moving/turning/spinning belt/chain/blade/roller/shaft/machine/line + lean|reach|over|near|hand|grab|next to,
    blade|paddle|shaft|roller|drum|rotor + still turning|still spinning|still moving,
    lid|door|cover|gate + open|opened + while + running|turning|spinning|moving, roll stand,
    machine + $body|injury|unsafe|hazard,
    wound/wind/wrapped up/around + spinning|rotating|turning|shaft|roller|mandrel|drum|spindle,
    sleeve|glove|hair|clothing|jacket + spinning|rotating|turning|wound|winding,
    light beam + reach|bypass|blocked|safety, open/exposed gear,
    defeat + guard|interlock|switch|safety|sensor,
    reach|$body + while running|while spinning|still going|still moving|powered up|in motion + $machine|shaft|belt|chain|gear|drum,
    $body|head|reach|lean + past/through/behind/over/under/around guard/gate/fence/cage/shield
  sources:
    pulley, sprocket, flywheel, drive belt/shaft/chain, v belt, belt/chain drive, calender, winder,
    rewinder, slitter, extruder, agitator, impeller,
    packaging/filling/wrapping/printing/labeling/capping/bagging/sealing machine, case packer,
    cartoner, loom, laminator, centrifuge, roller, fan blade, machinery, capstan, drill rig,
    cement/mortar mixer, pipe threader, drain snake, rotary valve, ironer, mangle, flatwork,
    industrial washer/dryer, washer extractor, corrugator, paper machine, coater, web press,
    wire drawing, tumbler, roll former, rolling mill, plate roll, two roll mill, banbury,
    ribbon blender, pug mill, stretch/pallet wrapper, strapping machine, case erector/sealer,
    bottling line, filler + bottle|line|machine, seamer, flow wrapper, bagger, form fill seal,
    sewing/knitting/carding machine, debarker, edger + sawmill|lumber, gearbox, serpentine belt,
    fan belt, line shaft, pump jack + oil|well, cathead, rotary table, top drive,
    drill string/stem/rod, tong + rig|pipe|power, threading machine, sewer/drain machine,
    air lock + rotary, blower + belt|wheel, escalator + repair|pit|step chain, mandrel, arbor
  cues: machine, gear, belt, shaft, catch, guard, rotating, fan, motor, pump, chain, blade, sleeve,
    hair, glove, running, moving, spin, cover, shield, sensor, line, feed, web, drum, mechanism,
    cam, coupling, bearing
  activities: run/operate/start machine, run line, production line
  suggestion: Hands or clothing caught in moving parts
  controls:
    - engineering: Keep fixed or interlocked guards over every moving part and nip point; don't run the machine without them [1926.300, 1910.212]
    - administrative: Stop and lock out the machine (lockout/tagout) before reaching in, cleaning or adjusting [1910.147]
    - administrative: Tie back hair, and wear no loose clothing, jewelry or gloves near rotating parts
    - engineering: Test the emergency stop and interlocks at the start of the shift
    - engineering: Enclose belts, pulleys, chains and shafts [1926.307, 1910.219]

- key: unexpected_startup
  name: Unexpected start-up during service
  events: [64, 62]
  minimumSeverity: 5
  terms: lock out, locked out + not|without|isnt, loto, lototo, tag out,
    unexpected/accidental/sudden/inadvertent start/startup/movement/energization/restart/activation,
    start|restart|turn on|cycle|switch on|kick on + unexpectedly|someone|somebody|while inside|automatically|by itself,
    hazardous energy, energy isolation, not isolated, unjam,
    clean|service|repair|maintenance|adjust|grease|oil|reach|fix + while running|still running|while moving|while on|power on,
    inside + machine|mixer|crusher|baler,
    someone|somebody|operator|coworker + start|turn on|switch on|energize|hit button|power up|flip breaker + while|could|might|inside|working,
    $enter + blender|mixer|machine|crusher|mill|tumbler|oven|dryer|conveyor|shredder|drum|kiln|washer|cell,
    auto start/restart/cycle, start automatically, remote start,
    power + not isolated|not disconnected|still connected|not shut off, not de energized,
    still plugged in, without + shutting|turning off|unplugging|stopping|isolating|locking,
    clean|wipe|clear|unplug|dig out|free|pull out|remove + running|moving|turning|spinning + machine|roller|belt|line|conveyor|auger|blade|mixer|head,
    change|changing|replace + knife|blade|die|belt|tooling + machine|slitter|chipper|planer|granulator|line,
    zero energy, residual energy, lock + removed|cut off|wrong|someone elses|no tag|forgot, tagout,
    isolation + wrong|missing|point|failure, coast down,
    jam|unjam|unclog|blockage|clog|unblock + $machine|clear|reach|running|chute|palletizer|wrapper,
    pump|motor|fan|machine|conveyor|mixer|agitator|compressor + start|restart|kick on|cycle + while|when|during,
    energy source,
    poke|pry|scrape|kick|yank|dig|wipe + $running + $machine|shaft|belt|chain|gear|drum
  exclusions: copier|printer|photocopier|stapler|paper shredder|toilet|sink + jam|clog|unclog|blockage|unblock
  cues: jam, maintenance, start up, servicing, isolation, start, restart, lock, tag, stuck, clog,
    cleaning, repair, reset, fault, mechanic, inside, cycle, service, troubleshoot, sanitation,
    changeover
  activities:
    maintenance, repair, service, jam, change/replace blade/belt/die/bearing/motor/pump, changeover,
    clean + $machine, lubricate, remove/replace/install pump/motor/fan/gearbox
  suggestion: The machine starting while someone is working on it
  controls:
    - elimination: Shut down, isolate every energy source and apply your own lock and tag (lockout/tagout) [1926.417, 1910.147]
    - administrative: Release or block stored energy, then try the start button to verify zero energy [1910.147]
    - engineering: Clear jams with a tool from outside the guard, never by hand [1910.212]
    - administrative: Refit the guards and account for everyone before locks come off [1910.147]

- key: conveyor
  name: Caught in a conveyor
  events: [64]
  minimumSeverity: 4
  terms:
    conveyor|conveyer + $caught|$body|pinch|nip|guard|unguarded|reach|crossing|climb|under|riding|roller|belt|jam,
    tail/head pulley, moving belt,
    belt + shovel under|cleaning under|tracking|walk on|step on|step over|cross over|climb over|$caught|return roller,
    idler, take up pulley, pull cord + $missing|$damaged
  sources:
    conveyor, conveyer, sorter, bucket elevator, belt line, carousel, take away belt, sortation,
    baggage belt, drag chain, live roller, stacker + radial|belt,
    hay/bale/grain elevator + chain|belt|running|flight
  cues: belt, roller, transfer, chute, package, line, sorter
  suggestion: Hands caught in the conveyor's nip points
  controls:
    - engineering: Guard the nip points at pulleys, rollers and transfers [1926.555, 1910.212]
    - administrative: Stop and lock out the conveyor (lockout/tagout) before clearing a jam or cleaning [1926.555, 1910.147]
    - engineering: Keep an emergency stop or pull cord within reach, and test it [1926.555]
    - administrative: Cross only at crossovers, and keep hair, sleeves and lanyards secured

- key: robot
  name: Struck by a robot or automated machine
  events: [64, 62]
  minimumSeverity: 5
  terms: robot, robotic, cobot, teach pendant/mode, asrs, automated + cell|arm|shuttle|crane|storage
  sources: palletizer, palletiser, depalletizer, fanuc, kuka, gantry loader,
    pick place + machine|arm|robot, end effector, automated storage, vertical lift module
  cues: cell, cage, automated, automation, fence, arm, pendant
  suggestion: The robot moving while someone is in the cell
  controls:
    - administrative: Lock out the cell (lockout/tagout) before entering, and keep the key with you [1910.147]
    - engineering: Keep fencing, interlocked gates and light curtains working; never bypass them [1910.212]
    - administrative: Teach only at reduced speed with the enabling switch, with a second person at the emergency stop

- key: raised_equipment
  name: Crushed under raised equipment
  events: [62, 64]
  minimumSeverity: 5
  terms:
    under|underneath|beneath + jack|jacked|raised|lifted|propped + $vehicle|bed|bucket|arm|deck|equipment|machine|header|body|box|mower|only,
    under/underneath/beneath + $vehicle + working|work|crawl|lying, jack stand,
    jack + slip|fail|collapse|kick out|only, raised dump/bed/bucket/boom/arm/blade/body,
    car/vehicle/auto/post lift, vehicle hoist, cribbing, elevator + pit|car top|counterweight,
    $vehicle + fall off + lift|jack|hoist,
    jack + $vehicle|tractor|mower|trailer|equipment + under|only|no stand|soft|holding,
    bottle/floor/scissor/trolley/farm/hi lift jack,
    under|underneath|beneath + loader arm|lift arm|dump bed|dump box|header|mower deck|attachment|blade|dock leveler|lift table|ramp|elevator car|hood,
    hydraulic + drift|bleed down|drop|fail + bed|bucket|arm|boom|lift|table,
    held up + hydraulic|jack|only, cinder/concrete block + $vehicle,
    safety prop/strut/bar + $missing, tilt cab, two/2/four/4 post, creeper,
    lift + lock|arm + not engaged|car|vehicle,
    under|underneath|beneath + nothing holding|no prop|not propped|not blocked|no stand|unsupported|only hydraulic
  cues: jack, raised, underneath, under, hoist, prop, stand, hydraulic, blocking, axle, ramp
  activities: change tire/oil, brake job, jack up
  suggestion: The raised vehicle or attachment coming down
  controls:
    - engineering: Support it on rated jack stands, cribbing or its safety props and locks; never trust a jack or hydraulics alone [1926.305, 1910.244]
    - elimination: Lower the bed, bucket or arms to the ground before working near them [1926.600]
    - administrative: Work on firm, level ground with wheels chocked, the key out and the controls locked out [1910.147]

- key: elevator_entrapment
  name: Stalled or misleveled elevator
  events: [64, 43]
  minimumSeverity: 4
  maximumSeverity: 4
  terms: elevator + stuck|stalled|trapped|between floor|pry|force door|climb out|not level|mislevel|drop|jerk
  suggestion: Being trapped in a stalled elevator
  controls:
    - administrative: Stay in the car, use its alarm or phone, and wait for trained rescue; never force the doors
    - elimination: Take the elevator out of service until an elevator technician has repaired it
    - engineering: Lock out the elevator's power before anyone is helped out of the car [1910.147]

- key: pinch_point
  name: Pinch point
  events: [64, 62]
  minimumSeverity: 3
  maximumSeverity: 3
  terms: pinch, pinch point,
    finger|hand|thumb + crush|smash|mash|squash|squeeze|caught between|trapped between|jammed in|slammed,
    door|gate|drawer|lid|hinge|tailgate|hatch + finger|slam|close on|shut on|hand, hand placement,
    bed rail,
    finger|hand|thumb|knuckle + between|under|caught in|stuck in|get caught|nipped + part|pipe|flange|lid|cover|door|pallet|block|plate|beam|fixture|drum|panel|box|form|rack|cart|frame|load|table,
    setting down + finger|hand, folding + table|chair|ladder|ramp|leg + finger|hand, hand injury,
    lining up + hole|bolt|flange + finger, finger injury, smashed finger/thumb
  cues: crush, finger, hand, catch, hinge, gate, line fire, smash, squeeze, mash, thumb, lid, door,
    clamp, latch, drawer, flange, vise, between, nip
  activities: align, assemble, position, bolt up, set pipe, flange, fit up, couple
  suggestion: Fingers pinched between parts
  controls:
    - administrative: Point out the pinch points first, keep hands clear of them, and call out before anything moves
    - engineering: Guide and line up parts with handles, pry bars or push tools instead of fingers
    - engineering: Guard the pinch point, and latch or block doors, lids and parts that can swing or drop [1910.212]
    - protective_equipment: Wear impact-resistant gloves, except near rotating parts [1910.138]

- key: stored_energy
  name: Spring, cable or strap under tension
  events: [62]
  minimumSeverity: 4
  terms: stored energy, under tension,
    spring + loaded|tension|compressed|release|garage door|torsion|coil|strut, snap back, recoil,
    cable|rope|chain|strap|line|wire|band + snap|whip|parting|tensioned|tensioning, post tension,
    tendon + stressing, tow strap/rope/chain, mooring line,
    cable|rope|chain|strap|wire|conductor|line|band|bungee|belt + let go|break under|snapping|whipping|fly back|lash|spring back|kick back|too tight|taut,
    stretch + fence|wire, guy wire + tension|cut|release,
    spring + brake|chamber|fly|pop|wind|unwind|door|under load|cage,
    coil + uncoil|spring open|band cut|unwind, pulling + stuck truck|stuck tractor|stuck vehicle,
    recovery strap, snatch strap/block, bight, stressing jack, prestress, air bag + deploy,
    counterweight + door|drop, pt slab/cable/tendon/deck,
    overhead/roller/garage door + come down|coming down|fall|drop|cable|spring|slam
  sources:
    winch, come along, tugger + cable, stringing, overhead/roller/garage/roll up door, tensioner,
    wire/cable puller, capstan + rope, torsion bar, spring compressor
  exclusions: spring cleaning/break/season/weather
  cues: spring, tension, line fire, taut, whip, snap, cable, rope, chain, strand, tight
  suggestion: A cable or spring letting go under tension
  controls:
    - elimination: Release the tension or block the stored energy in a controlled way, and lock out, before working on it [1910.147]
    - administrative: Keep everyone out of the line of fire and snap-back zone
    - administrative: Inspect cables, straps and anchor points first, and stay within their rating [1926.251, 1910.184]
    - protective_equipment: Wear a face shield over safety glasses, and gloves [1926.102, 1910.133]
