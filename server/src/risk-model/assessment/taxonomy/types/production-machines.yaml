- key: press
  name: Crushed in a press, shear or mold
  events: [64]
  minimumSeverity: 4
  terms: press + $body|die|ram|guard|cycle|pedal|crush|pinch|light curtain|reach, two hand control,
    foot pedal, shear + blade|$body|guard|foot|metal|sheet, brake + bending|sheet metal|$body,
    palm button, double stroke/cycle, safety block,
    die|mold|mould|platen|ram + finger|in hand|hand in|reach|between|close|come down|cycle|stuck,
    die + change|setting|closing, crush + point operation, two hand button/palm,
    ram + under|hand|finger|blank, defeat|tie down|tape + button|control|pedal
  sources:
    press brake, brake press, punch/power/stamping/hydraulic/forging/printing/shop/heat press,
    stamping, guillotine, metal/plate/sheet shear, injection mold/molding/moulding,
    molding/moulding machine, die cast/cutter, riveter, ironworker machine, pipe/tube bender,
    log splitter, drop hammer, thermoformer, spot welder, staking machine, clicker press,
    compression mold, blow molder/molding, vulcanizer, crimper, swager, trim press, turret punch,
    paper guillotine, wood splitter, iron worker + punch|shear, roll bender, baling press,
    filter press
  cues: press, die, shear, ram, punch, blank, stroke, platen, tonnage, stamp, pedal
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
  terms: lathe|drill press|spindle|chuck|mill + $caught|$body|guard|rotating|spinning|emery|key,
    polishing|emery|sandpaper|filing + lathe|spinning|rotating|shaft,
    part|workpiece + thrown|fly out|ejected|come loose|spin + chuck|vise|fixture|lathe|mill|drill,
    stringy chip, lead screw, end mill, tool changer, ejected + workpiece|part
  sources: lathe, drill press, pillar drill, milling machine, cnc, bridgeport, spindle, chuck key,
    boring mill, machining, bar stock, mag drill, vmc, hmc, turning center, screw machine,
    radial drill, surface grinder, broach, hobbing, wood lathe
  cues: mill, chuck, workpiece, vise, spin, cutter, tooling, machinist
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
  terms: kick back, saw + $body|blade|guard|cut|bind|push stick|laceration|unguarded|freehand,
    riving knife, spinning/rotating/moving blade,
    blade + exposed|unguarded|no guard|near finger|near hand|bind|pinch|spinning|coasting,
    rip|ripping|crosscut + board|lumber|narrow|plywood|stock|wood, blade guard, push stick, dado
  sources: saw,
    table/circular/skill/skil/miter/mitre/chop/band/panel/radial/reciprocating/concrete/demo/jig/tile/rip/cutoff saw,
    sawzall, jointer, planer, wood router, router bit/table, shaper, spindle moulder, quickie saw,
    skilsaw, worm drive, cut off saw, cold saw, wet saw, brick/block/masonry saw, partner saw,
    stihl saw, k12, walk behind saw, road saw, wall saw, scroll saw, track saw, porta band,
    head rig, resaw, buzz saw, thicknesser, moulder, router + wood|hand|bit, multi tool,
    oscillating tool, rotozip, recip saw
  exclusions: i/we/he/she/they/just saw, saw coworker/worker/someone/guy/him/them/people/employee
  cues: blade, cutting, ripping, router, lumber, plywood, board, fence, woodworking, timber, teeth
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
  terms: wheel|disc|disk + shatter|burst|explode|break|cracked|fragment|come apart,
    grinder + kick back|guard|$body|bind|jump|tool rest|wheel|disc, tool rest,
    wheel|disc|disk|stone + wrong size|over speed|rpm|chipped|worn|fly apart|blow up|blow apart,
    death wheel, tongue guard, ring test
  sources:
    grinder, angle/bench/pedestal/die grinder, grinding, cut off wheel/disc, cutoff wheel/disc,
    zip disc/wheel, abrasive wheel, wire wheel, flap disc, belt/disc sander, buffing wheel,
    cutting disc/wheel, slitting disc, side grinder, disc cutter, polisher, buffer + wheel|metal,
    linisher, dremel, metabo, cup wheel, floor grinder
  cues: disc, sander, wheel, abrasive, deburr, polish, rpm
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
  terms:
    slicer, meat grinder/saw/tenderizer/mincer, mincer, dough mixer/sheeter/roller/hook/divider,
    mixer + $body|bowl|reach|guard|scrape, bone saw, food processor, buffalo chopper,
    garbage disposal, blender + blade|$body, skinner, skinning machine,
    grinder|chopper|processor|shredder|cutter|tenderizer|cuber|juicer|press + meat|cheese|food|vegetable|sausage|pasta|pizza|tortilla|cane,
    band saw + meat|butcher|bone|carcass,
    blender|disposal|mixer + reach|hand|finger|spatula|running|unplug, bowl guard, hock cutter,
    brisket saw
  sources:
    hobart, stand/planetary/floor/spiral mixer, immersion/stick blender, dicer, sheeter, mixer,
    robot coupe, robo coupe, vcm, bowl cutter/chopper, pasta machine/roller, stuffer, bread slicer,
    patty former, cuber, potato peeler + machine, ice crusher
  cues: blender, dough, deli, meat, bowl, paddle, whisk, bakery, butcher, slice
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
  terms:
    baler|compactor|shredder|crusher|granulator + reach|climb|inside|jam|$body|ram|interlock|gate|door|$caught,
    bale + eject|wire|tie|tying + baler|cardboard, hopper + garbage|refuse|trash truck|packer,
    riding step
  sources: baler, bailer, trash/cardboard/garbage/waste compactor, compactor,
    industrial/tire/metal shredder, crusher, granulator, hammer mill, garbage truck, packer blade,
    tub grinder, pulper, refuse/trash/recycling truck,
    rear/side/front loader + garbage|trash|refuse, car/can/drum/jaw/cone crusher, pallet grinder,
    hogger, densifier, cardboard crusher/press
  cues: shredder, cardboard, ram, recycling, trash, bale, chute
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
  terms: pto, power take off, drive line,
    auger + $caught|$body|guard|unguarded|running|intake|shield|exposed|flighting, corn head/picker,
    header + combine|plugged|clog|unplug, sweep auger,
    combine|baler|chopper|picker|harvester|spreader|header|snapping roll|haybine|swather + plug|unplug|clog|unclog|running|reach|kick|jam|pull,
    shaft + tractor|implement, tumbling shaft, master shield, stub shaft, unloading auger
  sources:
    auger, screw conveyor, combine harvester, harvester, hay/round/square baler, manure spreader,
    feed/tmr mixer, forage, silage chopper, thresher, rototiller, tiller, trencher, bush/brush hog,
    post driver, silo unloader, feed grinder/wagon, mixer wagon, grinder mixer, haybine, swather,
    discbine, mower conditioner, flail, rotary cutter, slasher, potato digger, cotton picker/gin,
    post hole digger/auger, earth auger, gutter cleaner + barn, beater + spreader, grain vac,
    planter + chain|drive, tedder
  cues: combine, implement, shaft, tractor, header, flighting, shield, harvest, hay, unplug
  activities: tractor, harvest, baling, unload grain
  suggestion: Being wrapped in the PTO shaft or auger
  controls:
    - engineering: Keep the PTO shield, driveline guard and auger intake guard in place
    - elimination: Disengage the PTO, shut off the engine and take the key (lock out) before going near or unclogging
    - administrative: Walk around a turning shaft, never step over it, and keep bystanders away
    - administrative: Wear close-fitting clothes with no drawstrings, and tie back hair
