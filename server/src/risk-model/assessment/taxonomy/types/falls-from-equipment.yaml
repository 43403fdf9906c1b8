- key: ladder_fall
  name: Fall from a ladder
  events: [43, 44]
  minimumSeverity: 4
  terms:
    ladder + $fall|$damaged|slip|slide|tip|kick out|overreach|reaching|unsecured|tied|footing|uneven|top step|top rung|lean|climb|carry up|short|working,
    rung, three/3 point contact, stilts,
    ladder + $missing|soft|mud|ice|angle|steep|set up|top|standing|stretch|side|wet|feet|foot|held|holding|doorway|wind|hands full|spreader|rated,
    up/down ladder
  sources: ladder, step ladder, extension ladder, aframe, orchard ladder, stepper, steps ladder,
    rolling ladder/stair, attic ladder, job built ladder, little giant
  cues: fall, climb, overreach, rung, reaching, lean, balance, gutter, bulb, prune, ceiling
  activities:
    ceiling, gutter, light fixture, light bulb, lamp, paint wall, hang, overhead, smoke detector,
    access roof, prune
  suggestion: Falling from a ladder
  controls:
    - administrative: Keep three points of contact, stay off the top two steps, and move the ladder instead of overreaching [1926.1053, 1910.23]
    - engineering: Set the ladder on firm, level ground; pitch an extension ladder 4 to 1, secure it and extend it 3 ft past the landing [1926.1053, 1910.23]
    - substitution: Use a scissor lift, scaffold or platform ladder for long or two-handed work
    - administrative: Inspect the ladder before use, and tag out and replace a damaged one [1926.1053, 1910.23]
    - administrative: Raise tools and materials with a hand line or tool belt, not in your hands [1926.1053, 1910.23]

- key: scaffold
  name: Scaffold fall or collapse
  events: [43, 62, 65]
  minimumSeverity: 5
  terms:
    scaffold|scaff|staging + $fall|$damaged|$missing|collapse|plank|guard rail|tip|overloaded|incomplete|tag|gap|climb|erect|dismantle,
    swing stage, mast climber, pump jack, ladder jack,
    plank|board + walk board|not secured|cracked|overhang|unsecured + staging|scaffold|platform,
    mud sill, base plate + $missing, cross brace + climb|missing, staging + kicked|off|rail|board
  sources: scaffold, scaff, baker rack, rolling/mobile tower, trestle, suspended platform,
    window washing + platform|cradle|rig, walk board/plank, perry, frame tower, tube clamp,
    pick board, bosun, cradle + window|facade
  cues: fall, plank, collapse, staging, platform, toe board, brace, outrigger, mason, board, frame,
    caster, tie in, deck
  activities: brickwork, bricklaying, stucco, render, facade, repoint
  suggestion: Falling from the scaffold
  controls:
    - engineering: Fully plank each level and fit guardrails, midrails and toeboards on all open sides [1926.451]
    - administrative: Have a competent person inspect and tag the scaffold before each shift, and stay within its load rating [1926.451]
    - engineering: Set it on base plates and mudsills, brace it and tie it in; lock the casters on a rolling tower [1926.451]
    - protective_equipment: Wear a harness on an independent anchor when erecting, dismantling or on a suspended scaffold (fall arrest) [1926.451]
    - administrative: Climb by the ladder or stair tower, never the cross braces [1926.451]

- key: aerial_lift
  name: Aerial lift fall, tip-over or entrapment
  events: [43, 27, 64]
  minimumSeverity: 5
  terms:
    boom lift|scissor lift|man lift|aerial lift|bucket truck|cherry picker|mewp|order picker|basket + $fall|$overturn|harness|lanyard|tie off|tied off|crush|pinned|wind|slope|ejected|rail|lean|uneven|soft ground,
    lift + tip over|harness|lanyard|tied off|ejected|fall from|fall off|fall out|standing on rail,
    lifted|riding|standing|raised + on fork|on pallet + forklift|fork, man basket,
    lift|bucket|basket + up in|elevated|raised + driving|drive|move|travel,
    up in bucket/lift/basket,
    ride|riding|stand|standing|lifted|raised|elevate + on fork|in bucket|loader bucket|fork to reach,
    riding fork, lift + mid rail|top rail|climb out|gate open|pothole|slab edge|not clipped,
    lift + tip|overturn|topple + wheel|hole|drain|slope|ground|wind, boom|bucket|basket + aloft
  sources:
    boom/scissor/man/aerial/personnel/spider/genie lift, bucket truck, cherry picker, mewp, ewp,
    awp, jlg, genie, skyjack, aerial platform/device, order/stock picker, elevating work platform,
    scissors + lift|driving|elevated, snorkel lift, knuckle/articulating/telescopic boom, condor,
    man cage, work cage, snooper truck, under bridge unit
  cues: fall, basket, boom, lift, bucket, platform, elevated, lanyard, catapult, rail, outrigger,
    pothole, aerial, tip
  suggestion: Falling from the lift, or the lift tipping over
  controls:
    - protective_equipment: Wear a harness with a short lanyard clipped to the lift's anchor point [1926.453, 1910.67]
    - engineering: Set up on firm, level ground clear of holes and drop-offs, with outriggers down and the gate closed [1926.453, 1910.67]
    - administrative: Only trained operators, after a pre-use inspection; keep both feet on the floor and never climb the rails [1926.453, 1910.67]
    - administrative: Check overhead for beams and power lines, use a spotter, and come down when wind passes the lift's limit
    - substitution: Lift people only in a platform built for it, never on forks, a pallet or a bucket [1910.178]

- key: improvised_step
  name: Fall from a stool, chair or makeshift step
  events: [43]
  minimumSeverity: 3
  maximumSeverity: 3
  terms:
    stand/standing/stood/climb/step on/onto + chair|stool|bucket|box|crate|desk|table|counter|shelf|pallet|cart|bin,
    step/kick/foot stool, hop up, climb + shelf|shelving,
    chair + reach|$damaged|tip|roll away|$fall, reach + top shelf|high shelf, milk crate,
    standing|stand|climb|step up|balancing + swivel chair|office chair|rolling chair|upturned bucket|upside down|furniture|countertop|bottom shelf,
    tip toe, chair|stool + collapse|wobble|leg|caster|wheel, as step/ladder/stool
  cues: stool, chair, reach, stand, crate, shelf, decoration, bucket, box
  activities: top shelf, high shelf, decoration, display, signage
  suggestion: Falling from a stool or makeshift step while reaching up
  controls:
    - substitution: Use a step stool or stepladder of the right height, never a chair, box or shelf [1910.23]
    - elimination: Store what you use often between knee and shoulder height
    - administrative: Keep a stepladder close by, inspect it, and set it on a level floor [1910.23]
    - administrative: Take a broken or wobbly chair or stool out of use and report it

- key: vehicle_fall
  name: Fall from a truck, trailer or machine
  events: [43, 44]
  minimumSeverity: 4
  terms: fall off/from/out + $vehicle|flatbed|cab|tanker|tailgate|tractor|equipment|machine|load,
    jump/jumping off/down/from/out + $vehicle|flatbed|cab|tailgate|tractor|equipment|forklift,
    climb + $vehicle|flatbed|cab|tanker|load|equipment|rail car|combine|excavator|tractor, tarping,
    tarp + load|flatbed|trailer, top + tanker|trailer|truck|load|rail car, mounting dismounting,
    dismount, getting in/out/off/down/on + cab|truck|equipment|machine|tractor, lift gate,
    tail lift, truck bed + stand|slip,
    step|ladder|running board|deck + cab|truck|tractor|excavator|loader|dozer|trailer|combine + slippery|icy|muddy|broken|slip|missing|bent,
    walk/walking/stand/standing on + load|flatbed|trailer|tanker|truck bed,
    exit/exiting + cab|truck|equipment|machine, $fall + back truck|back trailer|hay wagon|car hauler
  cues: flatbed, cab, tailgate, tanker, jump, climb, running board, trailer, truck, tarp, bed, step,
    mount
  activities: flatbed, strap load, secure load, unload truck, tanker
  suggestion: Falling while climbing on or off the truck
  controls:
    - administrative: Face the vehicle, keep three points of contact on the steps and handholds, and never jump down
    - elimination: Strap, tarp and check the load from the ground
    - engineering: Use a loading platform with guardrails, or a rolling stair, to reach the bed or top
    - protective_equipment: Tie off with a harness to an overhead line when you must work on top (fall protection) [1910.140]
    - administrative: Clear mud, ice and oil from steps and boots before climbing
