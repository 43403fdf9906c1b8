- key: manual_lifting
  name: Strain from lifting or carrying
  events: [71]
  minimumSeverity: 3
  maximumSeverity: 3
  isSpecificHarm: true
  terms: heavy/manual/improper/awkward/repeated lifting/lift, manual handling,
    material handling + manual|hand,
    $lifting + heavy|lb|lbs|pound|kg|kilo|by hand|manually|bulky|awkward|alone,
    lifting|carry|lugging|humping|lift + box|bag|sack|case|crate|keg|bucket|carton|block|furniture|tote|package|parcel|bale|drywall|tire|bundle|tray|bin|trash|luggage|appliance|sheet|jug|paper|lumber|manhole cover|lid,
    back + strain|injury|pain|hurt|sore|ache|sprain|throw out|tweak|pull|blow out|bad, lower back,
    backache, hernia, over exertion, overexert, pulled/torn muscle, muscle strain, strain sprain,
    sprain strain, heavy box/load/object/item/bag/package/tray/pot/case/material/keg/trash,
    slipped/herniated disc, team lift,
    $lifting|swap|swapping|changing|change|throwing|tossing|slinging|dumping|emptying|lower|lowering|wrestling|muscling|pick up|grab + keg|water bottle|water jug|cooler bottle|sack|bag|case|crate|bale|mattress|couch|sofa|desk|fridge|refrigerator|washer|tv|battery|motor|pump|cylinder|drum|pail|bucket|sheetrock|plywood|cinder block|paver|shingle|rebar|door|window|cabinet|suitcase|baggage|linen|laundry|garbage|produce|flour|ice|feed|salt|cement|dog food|ream|toolbox|generator|ladder,
    35+ lb/lbs/pound, 16+ kg/kilo,
    by hand + unload|load|move|stack|lift|carry|pop|pull|palletize,
    hand bomb/stack/unload/load/carry/ball, floor loaded, lumping, too heavy,
    weigh + ton|lot|too much,
    lift + twist|wrong|with back|by myself|from floor|overhead|over shoulder,
    lifting + technique|injury|strain|twist|wrong|from floor|overhead|all day|back|object|material|equipment|supply|thing|stuff|item,
    wreck|kill|hurt|injure|wrench|strain|do in + back, sciatica, rotator cuff,
    shoulder + tear|lifting|carry, soft tissue, groin, two person/man + lift|job + alone|one,
    no dolly/cart/hoist, bulky, manual labor/labour, physical exertion, sprain, strained,
    back spasm, back + killing|give out|go out|went out, team lifting,
    unload|unloading|offload|stocking|restocking|palletizing + truck|delivery|shelf|freight|van|container + hand|manual|heavy|back,
    moving|stacking|setting up|rearranging + table|chair|furniture|desk|cabinet|shelving,
    manhole lid/cover + pop|pry|lifting|pull|hand|heavy|remove,
    moving|move|unstack|unstacking|stacking|shifting|handling|unloading|loading + box|carton|sack|crate|empty pallet|bag|case|tote,
    lug, schlep, tub|tote|tray|bag|bin|bucket + overloaded|overfilled|too full
  sources: sack
  exclusions:
    forklift|crane|hoist|excavator|telehandler|loader|backhoe|sling|boom|rigging|scissor lift|reach truck + lifting|lift|carry|load|moving|hoisting|heavy,
    1+ ton/tonne, 500+ lb/lbs/pound + crane|machine|die|beam|coil|load
  cues: lifting, lift, heavy, carry, strain, sprain, weight, back, muscle, shoulder, box, bag, case,
    keg, sack, load, unload, pound, lb, furniture, bucket, carton, spine, haul, awkward, twist,
    delivery, stock, table, chair, truck
  activities:
    lifting, carry, unload, load, stock, move + box|furniture|material|equipment, stack, palletize,
    deliver, trash, pick order, restock, gather + tool|material, drywall, remove/install pump/motor
  suggestion: Back strain from lifting and carrying
  controls:
    - engineering: Use a mechanical aid such as a cart, dolly, hoist or lift table
    - administrative: Use a two-person team lift for anything over 50 lb or awkward to hold
    - substitution: Split the load, or order smaller and lighter packs
    - administrative: Keep the load close, bend your knees, and turn with your feet instead of twisting
    - engineering: Store heavy items between knee and shoulder height, close to where they are used

- key: patient_handling
  name: Strain from moving a patient
  events: [71]
  minimumSeverity: 3
  maximumSeverity: 3
  isSpecificHarm: true
  terms:
    $patient + lifting|lift|transfer|reposition|turning|boost|moving|handling|pull up|rolling|catch|fall|ambulate|toileting|bathing|heavy|obese|hoist|assist|off floor|slide,
    bariatric, hoyer, gait belt, bed to chair/wheelchair/stretcher/commode, sit to stand,
    lateral transfer, slide sheet, stretcher, gurney, stair chair, lifting + child|toddler|kid,
    $patient|person|him|someone|mom|body + up in bed|out bed|off toilet|off floor|into wheelchair|into chair|into car|onto table|to commode|to shower|in tub|dead weight|limp|buckle|collapse|slump|non weight bearing|two assist|max assist|300 lb|400 lb,
    pivot + transfer|patient|resident, log roll, proning, draw sheet, boosting, repositioning,
    ceiling/patient/mechanical/stand lift + broken|unavailable|not used|no|dead|sling, ambulation,
    ambulating, total care, manual transfer, holding + limb|leg|retractor + surgery|patient,
    cot + lifting|loading|ambulance, backboard, casket, hemiplegic, immobile
  cues: patient, resident, wheelchair, transfer, bed, boost, turn, toilet, bath, sling, nurse, aide,
    cna, obese, mobility, assist
  activities: transfer/bathe/toilet/turn/dress patient/resident
  suggestion: Back injury from lifting or repositioning the patient
  controls:
    - engineering: Use a ceiling or mechanical lift, or a sit-to-stand aid, instead of lifting by hand
    - engineering: Reposition with slide sheets or an air-assisted device, with the bed at waist height and its brakes on
    - administrative: Check the patient's mobility assessment first, and get a second person to assist
    - administrative: Use a gait belt for walking, and guide a falling patient down rather than catching them

- key: push_pull
  name: Strain from pushing, pulling or shoveling
  events: [71]
  minimumSeverity: 2
  maximumSeverity: 3
  isSpecificHarm: true
  terms:
    push|pull|drag + cart|heavy|bed|trolley|pallet|cage|dumpster|bin|hose|cable|wheelchair|rack|wire|dolly|pallet jack,
    shovel, wheel barrow, raking, hand digging, digging by hand,
    stuck/seized/stiff valve/bolt/wheel/caster, cranking, forceful exertion, rolling drum,
    cart|bed|trolley|dolly|bin|gate|door|rack|jack + hard to push|hard to pull|hard to move|hard to open|bad wheel|wont roll|stiff|sticky wheel|uphill|up ramp|on carpet,
    valve + turn|turning|frozen|stuck|stiff|exercise|crank|key,
    pull + starter|pull cord|rope start|fifth wheel pin|dock plate chain,
    digging + hand|shovel|spade|hard ground|all day, pitching + hay|manure, mucking, tugging,
    yanking, prying + lid|cover,
    sweeping|vacuuming|mopping|scrubbing + shoulder|back|arm|all day|hour, row cart, string cart,
    screeding, hose + drag|heavy|charged, push|pull + stretcher|gurney|wheelchair|bed,
    moving|sliding|shoving|relocating + fixture|gondola|display|shelving|cabinet|appliance
  cues: push, pull, strain, cart, force, drag, tug, wheel, ramp, valve, crank, shove, dig, spade
  suggestion: Strain from pushing or pulling
  controls:
    - engineering: Use a powered mover, tugger or other mechanical aid for heavy loads and stiff valves
    - administrative: Push rather than pull, keep loads light enough to see over, and get help on ramps
    - engineering: Keep wheels and casters maintained, and the route smooth and clear
    - administrative: Warm up, take smaller loads, and rotate the task with breaks

- key: repetitive_motion
  name: Repetitive strain
  events: [72]
  minimumSeverity: 2
  maximumSeverity: 3
  isSpecificHarm: true
  terms: repetitive, repetition, repeated motion/movement, same motion/movement, over over, rsi,
    carpal tunnel, tendonitis, tendinitis, tennis elbow, trigger finger, overuse, msd,
    musculoskeletal, wrist|elbow|thumb + pain|strain|sore|ache|hurt|numb,
    scanning + item|grocery|all day|checkout|hour|barcode, pipetting, gripping, scooping,
    tying rebar, kneading, tamping,
    hundred|thousand|200+ + time|box|piece|part|unit|item|bird|case + hour|shift|day|minute,
    all day|all shift|for hour|constant|nonstop|non stop + packing|folding|sorting|cutting|stapling|taping|twisting|squeezing|clipping|pruning|scanning|assembling|wrapping|sewing|stirring|rolling|screwing|crimping|labeling|picking|trimming|peeling|chopping|whisking|clicking,
    line speed, piece rate/work, pinch grip, hand + cramp|ache|numb|tingle|sore|fatigue,
    forearm + pain|sore|ache, de quervain, bursitis, epicondylitis, ganglion, cumulative trauma,
    ctd, wmsd, sonographer, ultrasound + scanning|probe|shoulder, same task/thing + all day|hour,
    no rotation, hand packing, tape gun, pricing gun, massage + thumb|hand,
    hundred|thousand|200+ + day|shift|hour + screw|fastener|part|box|time|piece|cut|scan
  sources: checkout belt
  cues:
    wrist, scanning, assembly, elbow, packing, grip, squeeze, hand, thumb, scan, fold, sort, repeat,
    pace, quota, cashier, trigger
  activities: assembly, pack, sort, scan, checkout, sew, debone, prune
  suggestion: Wrist or shoulder strain from repeating the same motion
  controls:
    - administrative: Rotate tasks, and take short breaks to stretch every 30 to 60 minutes
    - engineering: Adjust the work height and layout so that wrists stay straight and reaches are short
    - substitution: Use powered or ergonomic tools, jigs or fixtures to cut the force and repetition
    - administrative: Report pain, tingling or numbness early

- key: awkward_posture
  name: Awkward posture, kneeling or long standing
  events: [73, 72]
  minimumSeverity: 2
  maximumSeverity: 3
  isSpecificHarm: true
  terms:
    awkward + posture|position|angle|reach, kneel, on knee, knee + pain|sore|strain, stoop, crouch,
    squat, bending, bent over, hunched, twisting, cramped, tight space/quarter/spot,
    reaching overhead, overhead reaching, arm + overhead|above head|raised, above shoulder,
    neck|shoulder + strain|pain|sore|ache|stiff,
    standing|stand + all day|all shift|hour|long|prolonged|concrete|hard floor,
    on foot + all day|hour|all shift, sore foot/leg, ergonomic, ergo, making bed,
    body position/positioning,
    bend|lean|reach|twist|stretch + all day|all shift|constant|over bed|over table|into bin|into tote|into cart|bottom shelf|bottom slot|low shelf|across|far|floor level|repeatedly|hour,
    knee + hurt|ache|killing|bad|concrete|hard floor|laying|pad,
    working overhead + arm|neck|shoulder|drywall|painting|hour, looking up, craning,
    lying on back/side, hands knee, contort, crawling,
    bench|table|counter|workbench|sink|conveyor + too low|too high|wrong height,
    foot|leg|heel + ache|hurt|sore|swollen|pain, plantar, varicose, static posture/position,
    anti fatigue + $missing, no stool/seat/chair, never sit, cant sit, on feet + long|12|10|8,
    walking + mile|all day, lead apron + heavy|back|shoulder, tool belt + heavy, body mechanics,
    overreach + shoulder|strain, overextend, overextension, reach|lean + over bed rail|over rail,
    stand + one spot|one place|whole shift|whole day|entire shift
  cues:
    posture, reach, knee, neck, standing, crawl, strain, bend, twist, lean, low, overhead, shoulder,
    back, stiff, ache, tight, floor level, position
  activities: flooring, tile, crawl space, weeding, ceiling, cashier, carpet
  suggestion: Strain from kneeling, bending or reaching
  controls:
    - engineering: Raise, lower or turn the work to a comfortable height, or use a platform or long-handled tools
    - administrative: Change position often, rotate tasks and take short stretch breaks
    - engineering: Provide anti-fatigue mats and a stool for standing work
    - protective_equipment: Wear knee pads for kneeling, and cushioned, supportive shoes

- key: workstation
  name: Desk and screen strain
  events: [72]
  minimumSeverity: 2
  maximumSeverity: 2
  isSpecificHarm: true
  terms: eye strain, tired/dry eye,
    screen|monitor|computer|laptop + glare|staring|all day|hour|too low|too high|height|headache|neck|time|strain|posture|hunched,
    sitting + all day|hour|long|prolonged|desk|too much, sedentary, typing, key board,
    mouse + wrist|computer|hand|arm|click, work station, data entry,
    desk|chair + posture|ergonomic|height|adjustable|adjust|back pain|support|setup|set up|uncomfortable|neck|sore,
    poor/bad posture, lumbar, dse, vdu, slouch, cradling phone, glare, flickering,
    eye + tired|dry|sore|strain|blurry|burning + screen|computer|monitor|reading|microscope,
    laptop + couch|bed|kitchen table|lap|no stand|no monitor,
    chair + broken arm|no support|too low|too high|sink|back hurt|hurts|bad|cheap|old|lumbar,
    desk + too high|too low|all day|bound|job|cramped|hot desk, mouse + pain|ache|sore|strain|reach,
    phone + shoulder|neck|cradle, tech/text neck, screen time, display screen, home office,
    working from home, wfh, zoom + fatigue|call, microscope + neck|hour, computer work/use,
    office chair/ergonomics, foot rest, wrist rest, standing desk, blue light + screen,
    dual monitor, headache + screen|computer|lighting|fluorescent
  cues:
    desk, monitor, computer, screen, laptop, chair, sitting, headache, mouse, office, posture, neck,
    wrist, eye, cubicle, seat, tablet
  activities: computer, email, desk, office work
  suggestion: Neck, wrist or eye strain at the desk
  controls:
    - engineering: Adjust the chair, desk and monitor (ergonomic setup) so that the screen is at eye level, wrists straight and back supported
    - administrative: Take a break to stand and move every 30 minutes, and look 20 ft away for 20 seconds every 20 minutes
    - engineering: Use a separate keyboard, mouse and headset, and turn the screen away from glare
    - administrative: Ask for a workstation assessment as soon as anything aches

- key: vibration
  name: Vibration
  events: [67]
  minimumSeverity: 3
  maximumSeverity: 3
  isSpecificHarm: true
  isEmission: true
  terms: vibration, vibrate, vibratory, havs, white finger,
    numb|tingling + hand|finger + tool|grinder|breaker|hammer|sander, jolting, jarring, rough ride,
    hand|finger|arm + buzz|tingle|numb|white|shake + after|from|using, raynaud,
    whole body + vibration|shake, wbv, bouncing + seat|cab|truck|tractor|loader,
    seat + suspension|bottom out, shaking + tool|hand|machine,
    back + pain|sore|ache + driving|cab|tractor|forklift
  sources:
    jackhammer, jumping jack, plate compactor, wacker, whacker plate, rammer, needle gun/scaler,
    chipping/demolition hammer, pavement breaker, rivet gun, kango, hammer drill + all day|hour,
    impact gun + all day|hour, tamper, concrete vibrator, poker, scaler, air hammer/chisel,
    breaker + concrete|hydraulic|electric, jackleg, rock drill + hand
  cues: numb, tingling, breaker, shake
  suggestion: Hand-arm vibration from the tool
  controls:
    - administrative: Limit trigger time, and rotate operators with regular breaks
    - substitution: Use low-vibration tools, or a machine-mounted or remote-controlled one
    - engineering: Keep bits sharp, and anti-vibration handles, mounts and seats in good repair
    - protective_equipment: Wear gloves that keep hands warm and dry, and report numbness or tingling early
