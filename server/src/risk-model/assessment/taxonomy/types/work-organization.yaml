- key: lone_work
  name: Working alone
  events: []
  minimumSeverity: 3
  terms: working/work alone/solo, lone work/worker/working,
    alone + night|remote|closing|shift|store|site|late|field|building|home|opening|car,
    by myself/himself/herself/yourself/themselves,
    no cell/phone/radio + signal|service|coverage|reception|contact, no signal/reception,
    remote + location|area|site, isolated area/location, home visit, nobody around,
    no one around/nearby, only one + shift|staff|duty, on own, all alone, left alone, alone,
    solo + shift|closing|visit|trip|job|night,
    one person/man + shift|crew|job|on duty|closing|store, single staffed/handed/coverage,
    no backup/buddy/partner/spotter + alone|remote|night|available, out range/contact/earshot,
    dead zone + cell|radio|phone, radio + dead|not working|no coverage, middle nowhere,
    back country, mile from + help|hospital|town|anyone, far from + help|hospital,
    home health/care + visit|unknown|neighborhood, house call,
    after hours + office|building|alone|working, empty building, getting lost, man down,
    showing + property|house + alone|stranger, check in + $missing,
    nobody|no one + know where i|know where we|check on|to help|would know|would find
  cues: alone, remote, isolated, solo, myself, signal, radio, night, unaccompanied, visit, help, rural
  suggestion: No help nearby while working alone
  controls:
    - administrative: Set check-in times with a named person, who raises the alarm if one is missed
    - engineering: Carry a charged phone, radio or satellite lone-worker alarm that works at the location
    - elimination: Send two people (buddy system) for high-risk tasks, places and hours
    - administrative: Share your location and return time, keep doors locked and routes lit, and leave if it feels unsafe

- key: fatigue
  name: Fatigue
  events: []
  minimumSeverity: 3
  terms: fatigue, tired, tiredness, exhausted, drowsy, sleepy, sleep deprived/deprivation,
    lack/no/little sleep, long hour/shift/day, double shift, overtime,
    night/graveyard/rotating/extended shift, 12+ hour shift/day, back to back shift,
    no/skipping/without break, nodding off, fall asleep, shift work, clopening,
    double|doubles + mandatory|working|pulling|shift, 60+ hour,
    hour + straight|in row|no sleep|awake|without rest,
    day + straight|in row|without off|no day off, all nighter, on call + night|all week|sleep,
    call out + night|2 am|3 am, third shift, 3rd shift, overnight + shift|work, swing shift,
    early start, quick turnaround, worn out + crew|staff|everyone|worker, wiped out,
    burned out + hour|shift, jet lag, micro sleep, yawning, groggy, missed + break|lunch|meal,
    no lunch, long + week|night, 12s, 12+ hr/hrs/hour, running on + fume|empty|coffee,
    since + 4 am|5 am|3 am|yesterday|dawn + here|working|up|awake,
    $exhausted, everyone/everybody/im/totally wiped/drained/spent/beat, second/third/fourth/another double, barely awake, keep eye open, dozing,
    cant/cannot/never take/get break
  cues: sleep, exhaustion, shift, hour, night, rest, awake, break, weary
  suggestion: Mistakes from fatigue on a long shift
  controls:
    - administrative: Limit shift length and overtime, with at least 10 hours of rest between shifts
    - administrative: Schedule regular breaks, rotate tasks, and do the riskiest work early in the shift
    - elimination: Take anyone too tired off driving and machinery, and arrange a ride home

- key: work_stress
  name: Stress, bullying or harassment
  events: [57]
  minimumSeverity: 2
  maximumSeverity: 3
  terms: stress, stressful, burnout, burn out + staff|work|feeling, work load, bullying, bully,
    harassment, harass, mental health, anxiety, depression, psychosocial, understaffed,
    short staffed/handed, staffing shortage, ptsd, traumatic event, discrimination, overworked,
    compassion fatigue, intimidation, toxic + boss|manager|culture|workplace, hazing,
    deadline + tight|pressure|unrealistic|constant,
    burned/burnt out + nurse|staff|team|people|everyone|worker|employee|feel, stressed, overwhelmed,
    yell|scream|belittle|humiliate|berate|micromanage + boss|manager|supervisor|chef|foreman|doctor|surgeon,
    sexual + comment|advance|remark, racist, racism, sexist, slur, retaliation, hostile work,
    too much work, not enough staff/people, patient ratio/load, high turnover, job insecurity,
    grief, death patient, moral injury/distress, vicarious trauma, disturbing + content|image|call,
    panic attack, suicide, suicidal, emotional + strain|toll|demand|exhaustion, psychological,
    wellbeing, work life balance, quota + pressure|unrealistic, abusive call,
    conflict + team|coworker|staff, too many + patient|resident|task|call|table
  exclusions: stress crack/fracture/test/corrosion, bolt|beam|cable|steel|pipe|boom + stress, suicide cord
  cues: deadline, morale, boss, manager, pressure, emotional, mental, anxious, cry, conflict
  suggestion: Stress from workload
  controls:
    - elimination: Review workload, staffing and deadlines with the team, and drop or move what can wait
    - administrative: Give a confidential way to report stress, bullying or harassment, and act on each report
    - administrative: Protect breaks and time off, check in regularly, and offer counseling or employee assistance support

- key: impairment
  name: Impairment or a medical emergency
  events: [74]
  minimumSeverity: 4
  terms: impaired, impairment, under influence, hung over, hangover, drug alcohol,
    drunk|intoxicated|stoned + operator|worker|on job|at work|operating|on site, drinking on job,
    marijuana, cannabis, heart attack, cardiac arrest, seizure, medical emergency, faint,
    passing/pass out, diabetic, anaphylaxis, anaphylactic, overdose, choking,
    smell + alcohol|booze|weed|beer + breath|operator|worker|driver|coworker|on him,
    high + weed|drug|meth|pill|on job, drinking + lunch|beer|before shift|on site,
    substance abuse/use, drug use,
    on + medication|painkiller|pain pill|opioid|meds + drowsy|operator|driving|working, slurring,
    chest pain, stroke + symptom|having|medical, epilepsy, epileptic, blood sugar/pressure,
    hypoglycemia, unconscious, unresponsive, collapsed + worker|coworker|customer|someone,
    black out, vertigo, fit for duty/work, medical condition, altitude sickness, high altitude,
    allergic reaction + severe|throat|breathing
  cues: alcohol, drunk, dizzy, beer, drug, medication, sober, unwell, aed, cpr
  suggestion: Someone impaired or taken ill on the job
  controls:
    - elimination: Take anyone who seems impaired or unwell off the task, and don't let them drive
    - administrative: Check fitness for duty at the start of the shift, including medicines that cause drowsiness
    - administrative: Keep a trained first aider, an AED and the site's address for 911 at hand [1926.50, 1910.151]

- key: work_practice
  name: Inexperience, rushing or distraction
  events: []
  minimumSeverity: 3
  terms:
    untrained, inexperienced, no/lack/inadequate/without training, not trained/certified/qualified,
    unqualified, uncertified, new hire/worker/employee/guy/starter, young worker, green hand,
    rushing, short cut, cutting corner, complacency, complacent, distraction, distracted,
    horse play, not paying attention, inattention, language barrier, miscommunication,
    poor communication, ear bud, headphone, texting, unsupervised, time/production pressure, simops,
    other trade, multiple trade/contractor, ppe + $missing, first day/week/time,
    never + done|used|operated|trained|shown, doesnt/dont know + how|procedure|machine, rookie,
    newbie, greenhorn, temp + worker|agency|new|untrained, intern, teen, teenager,
    minor + under 18|working|operating, under 18, unfamiliar + task|equipment|site|area|tool,
    no procedure/instruction/supervision/permit/briefing/plan,
    not following + procedure|rule|instruction, skipping step, human error, behind schedule,
    in hurry, rush job, speak + english|language|spanish, cant read, cell phone + use|using|looking,
    on phone + while|walking|working, airpod, fooling/messing/goofing around, prank,
    running + hallway|kitchen|floor|warehouse, situational awareness, eyes on task/path,
    mind on task, overconfident, scope + change|creep, change + plan|condition|scope,
    handover + poor|shift|missed, trade stacking, simultaneous operation, congested work,
    wrong/improper ppe, ppe, expired + certification|license|ticket|card
  cues: training, apprentice, trainee, hurry, communication, ppe, procedure, rush, experience,
    supervise, instruction, mistake, attention, contractor
  suggestion: Mistakes by someone new to the task
  controls:
    - administrative: Train and check each person on the task, in a language they understand, before they do it alone [1926.21, 1910.132]
    - administrative: Pair new workers with an experienced person, and supervise them closely
    - administrative: Brief the steps, signals and protective equipment (PPE) first; anyone may stop the job [1926.28, 1910.132]
    - elimination: Allow enough time, and keep phones, earbuds and horseplay out of the work area

- key: public_access
  name: Public or crowds in the work area
  events: []
  minimumSeverity: 3
  terms:
    public|child|kid|visitor|bystander|pedestrian|unauthorized + entering site|work area|wander|on site|near site|job site|access|playing|walking through|walking past,
    unauthorized entry/access/person,
    site + unfenced|not fenced|unsecured,
    kid|child|toddler|student|customer|tenant|resident|people|public|neighbor|tourist + near|around|through|into|under|past + work zone|site|work area|barricade|equipment|ladder|scaffold|cone|tape|machinery, fence|gate|barricade|hoarding + down|open|gap|missing + site|public|kid,
    sidewalk + open|closure|pedestrian + work|site, occupied + building|space|school, trespassing,
    onlooker, spectator, passer by, passerby, general public, member public
  cues: public, visitor, bystander, child, kid, fence, barricade, sidewalk, school, tenant, people
  suggestion: Members of the public walking into the work area
  controls:
    - engineering: Fence or barricade the area, with signs and a safe route around it [1926.200]
    - administrative: Control entry and numbers, escort visitors, and stop work when someone comes in
    - elimination: Do the work outside opening hours, and secure tools and equipment when you leave

- key: crowd_crush
  name: Crowd crush
  events: [12, 64]
  minimumSeverity: 4
  maximumSeverity: 4
  terms:
    crowd + door|entrance|gate|pushing|huge|big|large|control|sale|event|stage, overcrowding, crowd surge/crush, black friday, doorbuster, over capacity, mosh,
    stampede|mob|surge|trample + crowd|shopper|customer|fan|door, queue + crush|pushing
  cues: crowd, queue, shopper, mob, capacity
  suggestion: A crowd surging at the entrance
  controls:
    - engineering: Set up barriers that hold the queue away from the doors, with breaks and turns
    - administrative: Count people in and out, and stop entry at the occupancy limit
    - administrative: Post trained security or crowd staff, with radios, to the side of the entrance
    - administrative: Keep every exit unlocked and clear [1910.37]

- key: indoor_air
  name: Stuffy or uncomfortable indoor air
  events: []
  maximumSeverity: 2
  minimumSeverity: 2
  terms: stuffy, stale air, indoor air, air quality, sick building,
    office + too cold|too hot|drafty|dry air|ventilation|temperature, drafty, thermostat,
    second hand smoke, no air flow/circulation/window, air flow + poor|no|bad, airless,
    hvac + dirty|broken|smell|filter|not working, vent + dirty|dusty|blowing,
    office|room|cubicle + freezing|stuffy|smell|stale|chilly, new carpet + smell, dry air,
    low humidity, printer + ozone|smell, vaping, vape, cigarette smoke,
    co2 + office|meeting|classroom, iaq,
    ac|air conditioning|vent + blowing|draft|freezing
  cues: air, office, hvac, vent, draft, conference room, headache
  suggestion: Headaches from poor indoor air
  controls:
    - engineering: Have the ventilation (HVAC) checked, its filters changed and the fresh air increased
    - elimination: Find and remove the source of the odor, damp or draft
    - administrative: Log symptoms by time and place, and move affected people meanwhile
