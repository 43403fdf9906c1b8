- key: patient_aggression
  name: Aggressive patient or client
  events: [11, 12]
  minimumSeverity: 3
  maximumSeverity: 4
  terms: $patient|inmate|student|visitor|family member + $aggressive|hitting|hit staff|kick|bite|scratch|grab|confused|swinging|psychotic|restrain|throw, dementia, sundowning, combative, psych + patient|unit|ward|hold, code gray/grey/white, delirium, behavioral + crisis|outburst|health, takedown
  activities: restrain, emergency department, psych
  suggestion: Being hit or bitten by an agitated patient
  controls:
    - administrative: Use de-escalation training; approach calmly, keep your distance, and step away if it escalates
    - administrative: Check the behavior flags and care plan first, and go in pairs when there is a history
    - engineering: Carry a panic alarm, keep a clear path to the door, and remove anything that can be thrown
    - administrative: Call security or the response team early, and report every incident
- key: public_aggression
  name: Aggressive customer or coworker
  events: [11]
  minimumSeverity: 3
  maximumSeverity: 4
  terms: customer|guest|patron|public|passenger|homeowner|tenant|coworker|employee|person|people|shopper|landowner|caller|man|driver + $aggressive, violence, assault, verbal abuse, shoplifter, shoplifting, confrontation, confront, altercation, fight, brawl, trespasser, intruder, refusing service, eviction, disconnect + nonpayment|non payment, stalker, mugging, mugged
  cues: customer, threat, aggressive, angry, theft, attack, abuse
  activities: refund, complaint, serve alcohol, bartend
  suggestion: Threats or assault from an angry customer
  controls:
    - administrative: Use de-escalation training; stay calm, keep your distance, and never chase or physically confront anyone
    - engineering: Keep a panic alarm or radio in reach, a counter or barrier between you, and a clear way out
    - administrative: Work in pairs at high-risk times, and call a manager, security or the police early
    - administrative: Report every threat, and flag or ban repeat offenders
- key: armed_violence
  name: Robbery or armed attack
  events: [11]
  minimumSeverity: 5
  terms: robbery, robbed, robber, hold up + store|cash|armed|register|till, holdup, armed, active shooter, shooter, gunman, gun point, knife point, firearm, handgun, weapon, gunshot, gunfire, stabbing, carjacking, bomb threat, cash + handling|deposit|night|alone|carry|counting|closing|bank|large, bank deposit/run, night deposit, threatened with knife/gun, with gun
  cues: cash, gun, shooting, crime
  activities: close store/register, cash out, till
  suggestion: Robbery while handling cash
  controls:
    - administrative: Train everyone not to resist; hand over the cash, get away or hide, and call 911 [1910.38]
    - engineering: Fit a panic alarm, cameras, bright lighting and controlled entry
    - elimination: Keep little cash on hand with a drop safe, and say so on signs
    - administrative: Open, close and make deposits in pairs, at varied times
- key: lone_work
  name: Working alone
  events: []
  minimumSeverity: 3
  terms: working/work alone/solo, lone work/worker/working, alone + night|remote|closing|shift|store|site|late|field|building|home|opening|car, by myself/himself/herself/yourself/themselves, no cell/phone/radio + signal|service|coverage|reception|contact, no signal/reception, remote + location|area|site, isolated area/location, home visit, nobody around, no one around/nearby, only one + shift|staff|duty
  cues: alone, remote, isolated, solo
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
  terms: fatigue, tired, tiredness, exhausted, drowsy, sleepy, sleep deprived/deprivation, lack/no/little sleep, long hour/shift/day, double shift, overtime, night/graveyard/rotating/extended shift, 12/14/16/24 hour shift/day, back to back shift, no/skipping/without break, nodding off, fall asleep, shift work, clopening
  cues: sleep, exhaustion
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
  terms: stress, stressful, burnout, burn out + staff|work|feeling, work load, bullying, bully, harassment, harass, mental health, anxiety, depression, psychosocial, understaffed, short staffed/handed, staffing shortage, ptsd, traumatic event, discrimination, overworked, compassion fatigue, intimidation, toxic + boss|manager|culture|workplace, hazing, deadline + tight|pressure|unrealistic|constant
  cues: deadline, morale
  suggestion: Stress from workload
  controls:
    - elimination: Review workload, staffing and deadlines with the team, and drop or move what can wait
    - administrative: Give a confidential way to report stress, bullying or harassment, and act on each report
    - administrative: Protect breaks and time off, check in regularly, and offer counseling or employee assistance support
- key: impairment
  name: Impairment or a medical emergency
  events: [74]
  minimumSeverity: 4
  terms: impaired, impairment, under influence, hung over, hangover, drug alcohol, drunk|intoxicated|stoned + operator|worker|on job|at work|operating|on site, drinking on job, marijuana, cannabis, heart attack, cardiac arrest, seizure, medical emergency, faint, passing/pass out, diabetic, anaphylaxis, anaphylactic, overdose, choking
  cues: alcohol, drunk, dizzy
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
    untrained, inexperienced, no/lack/inadequate/without training, not trained/certified/qualified, unqualified, uncertified, new hire/worker/employee/guy/starter, young worker, green hand, rushing, short cut, cutting corner, complacency, complacent, distraction, distracted, horse play, not paying attention, inattention,
    language barrier, miscommunication, poor communication, ear bud, headphone, texting, unsupervised, time/production pressure, simops, other trade, multiple trade/contractor, ppe + $missing
  cues: training, apprentice, trainee, hurry, communication, ppe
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
  terms: public|child|kid|visitor|bystander|pedestrian|unauthorized + entering site|work area|wander|on site|near site|job site|access|playing|walking through|walking past, unauthorized entry/access/person, crowd, overcrowding, crowd surge/crush, black friday, site + unfenced|not fenced|unsecured
  cues: public, visitor, bystander
  suggestion: Members of the public walking into the work area
  controls:
    - engineering: Fence or barricade the area, with signs and a safe route around it [1926.200]
    - administrative: Control entry and numbers, escort visitors, and stop work when someone comes in
    - elimination: Do the work outside opening hours, and secure tools and equipment when you leave
- key: indoor_air
  name: Stuffy or uncomfortable indoor air
  events: []
  maximumSeverity: 2
  minimumSeverity: 2
  terms: stuffy, stale air, indoor air, air quality, sick building, office + too cold|too hot|drafty|dry air|ventilation|temperature, drafty, thermostat, second hand smoke
  suggestion: Headaches from poor indoor air
  controls:
    - engineering: Have the ventilation (HVAC) checked, its filters changed and the fresh air increased
    - elimination: Find and remove the source of the odor, damp or draft
    - administrative: Log symptoms by time and place, and move affected people meanwhile
