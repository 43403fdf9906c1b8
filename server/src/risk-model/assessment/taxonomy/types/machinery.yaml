- key: machine_entanglement
  name: Caught in moving machinery
  events: [64]
  minimumSeverity: 4
  terms:
    moving/rotating/spinning part/machinery/shaft/gear/component/equipment, unguarded, guard + $missing|off|open|$damaged, machine guard/guarding, nip point, in running nip, entanglement, entangle, $caught + $machine|gear|belt|chain|shaft|pulley,
    loose clothing/hair/sleeve, long hair, jewelry, drawstring, interlock, light curtain, emergency stop, e stop, exposed + belt|gear|pulley|chain|shaft|sprocket|coupling|fan|flywheel, point operation, amputation, $body + in machine|into machine|roller|gear, caught in between
  sources: pulley, sprocket, flywheel, drive belt/shaft/chain, v belt, belt/chain drive, calender, winder, rewinder, slitter, extruder, agitator, impeller, packaging/filling/wrapping/printing/labeling/capping/bagging/sealing machine, case packer, cartoner, loom, laminator, centrifuge, roller, fan blade, machinery, capstan, drill rig, cement/mortar mixer, pipe threader, drain snake, rotary valve
  cues: machine, gear, belt, shaft, catch, guard, rotating, fan, motor, pump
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
  terms:
    lock out, locked out + not|without|isnt, loto, lototo, tag out, unexpected/accidental/sudden/inadvertent start/startup/movement/energization/restart/activation, start|restart|turn on|cycle|switch on|kick on + unexpectedly|someone|somebody|while inside|automatically|by itself,
    hazardous energy, energy isolation, not isolated, jam|unjam|unclog|blockage|clog|unblock + $machine|clear|reach|running|chute|palletizer|wrapper|hand, unjam, clean|service|repair|maintenance|adjust|grease|oil|reach|fix + while running|still running|while moving|while on|power on, inside + machine|mixer|crusher|baler
  cues: jam, maintenance, start up, servicing, isolation
  activities: maintenance, repair, service, jam, change/replace blade/belt/die/bearing/motor/pump, changeover, clean + $machine, lubricate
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
  terms: conveyor|conveyer + $caught|$body|pinch|nip|guard|unguarded|reach|crossing|climb|under|riding|roller|belt|jam, tail/head pulley, moving belt
  sources: conveyor, conveyer, sorter, bucket elevator, belt line, carousel
  cues: belt
  suggestion: Hands caught in the conveyor's nip points
  controls:
    - engineering: Guard the nip points at pulleys, rollers and transfers [1926.555, 1910.212]
    - administrative: Stop and lock out the conveyor (lockout/tagout) before clearing a jam or cleaning [1926.555, 1910.147]
    - engineering: Keep an emergency stop or pull cord within reach, and test it [1926.555]
    - administrative: Cross only at crossovers, and keep hair, sleeves and lanyards secured
- key: press
  name: Crushed in a press, shear or mold
  events: [64]
  minimumSeverity: 4
  terms: press + $body|die|ram|guard|cycle|pedal|crush|pinch|light curtain|reach, two hand control, die + change|setting|$body|closing, foot pedal
  sources: press brake, brake press, punch/power/stamping/hydraulic/forging/printing/shop/heat press, stamping, guillotine, metal/plate/sheet shear, injection mold/molding/moulding, molding/moulding machine, die cast/cutter, riveter, ironworker machine, pipe/tube bender, log splitter, drop hammer, thermoformer
  cues: press, die, shear, ram
  suggestion: Hands crushed at the point of operation
  controls:
    - engineering: Guard the point of operation with a light curtain, barrier or two-hand control, and test it each shift [1910.217, 1926.300]
    - administrative: Lock out and set die blocks before reaching in, changing dies or clearing a part [1910.147]
    - engineering: Feed and remove parts with tongs or a fixture, and cover the foot pedal [1910.212]
    - administrative: Only trained operators run it, and nobody bypasses a guard
- key: machine_tool
  name: Caught in a lathe, mill or drill press
  events: [64, 63]
  minimumSeverity: 4
  terms: lathe|drill press|spindle|chuck|mill + $caught|$body|guard|rotating|spinning|emery|key
  sources: lathe, drill press, pillar drill, milling machine, cnc, bridgeport, spindle, chuck key, boring mill, machining, bar stock, mag drill
  cues: mill, chuck
  suggestion: Gloves or sleeves caught in the spindle
  controls:
    - engineering: Keep the chuck guard, shield or interlocked door closed while it turns [1910.212]
    - administrative: Wear no gloves, loose sleeves or jewelry, and tie back hair
    - administrative: Stop the spindle before measuring or clearing chips, and lock out for service [1910.147]
    - engineering: Clamp the work, and remove the chuck key before starting
    - protective_equipment: Wear safety glasses with side shields [1910.133]
- key: power_saw
  name: Power saw or cutter contact
  events: [62, 63, 64]
  minimumSeverity: 4
  terms: kick back, saw + $body|blade|guard|cut|bind|push stick|laceration|unguarded|freehand, riving knife, spinning/rotating/moving blade
  sources: saw, table/circular/skill/skil/miter/mitre/chop/band/panel/radial/reciprocating/concrete/demo/jig/tile/rip/cutoff saw, sawzall, jointer, planer, wood router, router bit/table, shaper, spindle moulder, quickie saw
  cues: blade, cutting, ripping, router
  activities: cutting/cut + lumber|plywood|board|stud|timber|wood|trim|pipe|tile
  suggestion: Blade contact or kickback from the saw
  controls:
    - engineering: Keep the blade guard and riving knife in place and working; never pin a guard back [1926.304, 1910.213]
    - engineering: Clamp or support the work, and use a push stick to keep hands away from the blade [1910.213]
    - administrative: Use a sharp blade, stand out of the kickback line, and let it stop before reaching in
    - administrative: Unplug or lock out the saw before changing the blade or clearing it [1910.147]
    - protective_equipment: Wear safety glasses and hearing protection [1926.102, 1910.133]
- key: grinder
  name: Grinder kickback or wheel burst
  events: [62, 63]
  minimumSeverity: 4
  terms: wheel|disc|disk + shatter|burst|explode|break|cracked|fragment|come apart, grinder + kick back|guard|$body|bind|jump|tool rest|wheel|disc, tool rest
  sources: grinder, angle/bench/pedestal/die grinder, grinding, cut off wheel/disc, cutoff wheel/disc, zip disc/wheel, abrasive wheel, wire wheel, flap disc, belt/disc sander, buffing wheel
  cues: disc, sander
  suggestion: The wheel shattering or the grinder kicking back
  controls:
    - engineering: Keep the wheel guard and side handle on; set a bench grinder's tool rest within 1/8 in [1926.303, 1910.215]
    - administrative: Inspect or ring test the wheel, and check that its rated speed meets the grinder's [1926.303, 1910.215]
    - protective_equipment: Wear a face shield over safety glasses, with hearing protection [1926.102, 1910.133]
    - administrative: Clamp the work, hold the grinder with both hands, and stand out of the wheel's plane
- key: food_machine
  name: Slicer, mixer or food machine contact
  events: [64, 63, 62]
  minimumSeverity: 4
  terms: slicer, meat grinder/saw/tenderizer/mincer, mincer, dough mixer/sheeter/roller/hook/divider, mixer + $body|bowl|reach|guard|scrape, bone saw, food processor, buffalo chopper, garbage disposal, blender + blade|$body, skinner, skinning machine
  sources: hobart, stand/planetary/floor/spiral mixer, immersion/stick blender, dicer, sheeter, mixer
  cues: blender, dough, deli
  activities: slice + meat|cheese|deli, dough, butcher
  suggestion: Fingers contacting the slicer or mixer
  controls:
    - engineering: Keep the blade or bowl guard in place, and feed with the pusher, never your hand [1910.212]
    - administrative: Switch off, unplug or lock out, and set the blade to zero before cleaning or scraping [1910.147]
    - protective_equipment: Wear cut-resistant gloves to clean or handle a stopped blade [1910.138]
    - administrative: Only trained staff aged 18 or over use or clean it
- key: compactor
  name: Baler, compactor or shredder
  events: [64]
  minimumSeverity: 5
  terms: baler|compactor|shredder|crusher|granulator + reach|climb|inside|jam|$body|ram|interlock|gate|door|$caught
  sources: baler, bailer, trash/cardboard/garbage/waste compactor, compactor, industrial/tire/metal shredder, crusher, granulator, hammer mill, garbage truck, packer blade, tub grinder, pulper
  cues: shredder
  activities: cardboard + bale|crush|recycle
  suggestion: Being caught by the baler or compactor ram
  controls:
    - administrative: Lock out (lockout/tagout) and block the ram before clearing a jam; never reach or climb inside [1910.147]
    - engineering: Keep the gate interlock and guards working, and test them before use [1910.212]
    - administrative: Only trained people aged 18 or over operate it; remove the key when done
- key: pto_and_auger
  name: PTO, auger or harvester entanglement
  events: [64]
  minimumSeverity: 5
  terms: pto, power take off, drive line, auger + $caught|$body|guard|unguarded|running|intake|shield|exposed|flighting, corn head/picker, header + combine|plugged|clog|unplug, sweep auger
  sources: auger, screw conveyor, combine harvester, harvester, hay/round/square baler, manure spreader, feed/tmr mixer, forage, silage chopper, thresher, rototiller, tiller, trencher, bush/brush hog, post driver
  cues: combine, implement, shaft
  activities: tractor, harvest, baling, unload grain
  suggestion: Being wrapped in the PTO shaft or auger
  controls:
    - engineering: Keep the PTO shield, driveline guard and auger intake guard in place
    - elimination: Disengage the PTO, shut off the engine and take the key (lock out) before going near or unclogging
    - administrative: Walk around a turning shaft, never step over it, and keep bystanders away
    - administrative: Wear close-fitting clothes with no drawstrings, and tie back hair
- key: robot
  name: Struck by a robot or automated machine
  events: [64, 62]
  minimumSeverity: 5
  terms: robot, robotic, cobot, teach pendant/mode, asrs, automated + cell|arm|shuttle|crane|storage
  sources: palletizer, palletiser, depalletizer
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
    under|underneath|beneath + jack|jacked|raised|lifted|propped + $vehicle|bed|bucket|arm|deck|equipment|machine|header|body|box|mower|only, under/underneath/beneath + $vehicle + working|work|crawl|lying, jack stand, jack + slip|fail|collapse|kick out|only,
    raised dump/bed/bucket/boom/arm/blade/body, car/vehicle/auto/post lift, vehicle hoist, cribbing, elevator + pit|car top|counterweight, $vehicle + fall off + lift|jack|hoist
  cues: jack, raised, underneath
  activities: change tire/oil, brake job, jack up
  suggestion: The raised vehicle or attachment coming down
  controls:
    - engineering: Support it on rated jack stands, cribbing or its safety props and locks; never trust a jack or hydraulics alone [1926.305, 1910.244]
    - elimination: Lower the bed, bucket or arms to the ground before working near them [1926.600]
    - administrative: Work on firm, level ground with wheels chocked, the key out and the controls locked out [1910.147]
- key: pinch_point
  name: Pinch point
  events: [64, 62]
  minimumSeverity: 3
  maximumSeverity: 3
  terms: pinch, pinch point, finger|hand|thumb + crush|smash|mash|squash|squeeze|caught between|trapped between|jammed in|slammed, door|gate|drawer|lid|hinge|tailgate|hatch + finger|slam|close on|shut on|hand, hand placement, bed rail
  cues: crush, finger, hand, catch, hinge, gate, line fire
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
  terms: stored energy, under tension, spring + loaded|tension|compressed|release|garage door|torsion|coil|strut, snap back, recoil, cable|rope|chain|strap|line|wire|band + snap|whip|parting|tensioned|tensioning, post tension, tendon + stressing, tow strap/rope/chain, mooring line
  sources: winch, come along, tugger + cable, stringing, overhead/roller/garage/roll up door
  cues: spring, tension, line fire
  suggestion: A cable or spring letting go under tension
  controls:
    - elimination: Release the tension or block the stored energy in a controlled way, and lock out, before working on it [1910.147]
    - administrative: Keep everyone out of the line of fire and snap-back zone
    - administrative: Inspect cables, straps and anchor points first, and stay within their rating [1926.251, 1910.184]
    - protective_equipment: Wear a face shield over safety glasses, and gloves [1926.102, 1910.133]
