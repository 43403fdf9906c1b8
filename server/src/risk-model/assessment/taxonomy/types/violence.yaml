- key: patient_aggression
  name: Aggressive patient or client
  events: [11, 12]
  minimumSeverity: 3
  maximumSeverity: 4
  terms:
    $patient|inmate|student|visitor|family member + $aggressive|hitting|hit staff|kick|bite|scratch|grab|confused|swinging|psychotic|restrain|throw,
    dementia, sundowning, combative, psych + patient|unit|ward|hold, code gray/grey/white, delirium,
    behavioral + crisis|outburst|health, takedown,
    $patient|inmate|student|kid|child|detainee|prisoner + hit|slap|strike|pinch|pull hair|choke|headbutt|lunge|fight|resist|lashing|act out|acting out|meltdown|escalate|withdrawal|detox|manic|paranoid|high on|grope|inappropriate + staff|nurse|aide|us|me|during|care|when|teacher|patient|resident|student,
    psych + throwing|violent|ed|er, alzheimer, 5150, sitter + patient|violent, elopement,
    restraint + applying|patient|physical|four point, seclusion, human bite,
    emergence + anesthesia|agitation, challenging behavior/behaviour, responsive behavior,
    autistic + bite|hit|meltdown, inmate, prisoner,
    family|relative|parent + screaming|yelling|threat|angry|upset + nurse|staff|doctor|teacher
  cues: confused, agitated, psych, behavior, restraint, ward, hit, bite, punch, kick, scratch, nurse, er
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
  terms:
    customer|guest|patron|public|passenger|homeowner|tenant|coworker|employee|person|people|shopper|landowner|caller|man|driver + $aggressive,
    violence, assault, verbal abuse, shoplifter, shoplifting, confrontation, confront, altercation,
    fight, brawl, trespasser, intruder, refusing service, eviction,
    disconnect + nonpayment|non payment, stalker, mugging, mugged,
    customer|guest|patron|shopper|tenant|passenger|client|caller|stranger|homeless|neighbor|protester|ex + scream|curse|swear|cuss|grab|grope|handsy|shove|push|throw|follow|stalk|hit|slap|harass|argue|argument|get physical|in face|mad|furious|belligerent|high,
    karen, bouncer,
    ejecting|kicking out|throw out|cutting off|cut off + drunk|patron|customer|guest, panhandler,
    loiterer, vagrant, transient + aggressive|camp|threat, workplace violence,
    physical + attack|altercation|threat, threaten, domestic + violence|partner|dispute,
    termination + angry|meeting|employee, fired employee, layoff + angry, protest, riot,
    civil unrest, bad/rough/dangerous/unsafe/high crime + neighborhood|area|part town,
    suspicious person,
    tailgating|tailgater|piggyback + door|badge|reception|entrance|lobby|building,
    security + threat|breach|risk, break in, burglary, burglar, prowler, thief, smash grab,
    repossession, collections + visit, shut off + customer|angry, walking to car, attacked, punched,
    gang + activity|member|violence|territory, hostile + customer|resident|landowner|crowd|person,
    cuss|curse|swear|scream|yell + at staff|at us|at me|at desk|at cashier|at crew|at server
  cues:
    customer, threat, aggressive, angry, theft, attack, abuse, yell, scream, drunk, guest, security,
    stranger, argue, complaint, police, crime, steal, refund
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
  terms: robbery, robbed, robber, hold up + store|cash|armed|register|till, holdup, armed,
    active shooter, shooter, gunman, gun point, knife point, firearm, handgun, weapon, gunshot,
    gunfire, stabbing, carjacking, bomb threat,
    cash + handling|deposit|night|alone|carry|counting|closing|bank|large, bank deposit/run,
    night deposit, threatened with knife/gun, with gun,
    gun|pistol|rifle|shotgun|knife|machete + pull|point|brandish|wave|threaten|customer|guy with|man with|someone with|person with|carrying + customer|guy|man|someone|person|homeowner|robber|patient|landowner|register|us,
    shooting + mass|drive by|workplace|school|store|threat, shot at,
    get/getting shot/stabbed/jumped, held up, stick up + store|gun,
    deposit|till|register|safe|money|cash + after close|at night|alone|late|to bank|in view|walking|taking,
    hostage, kidnap, terrorist, terrorism, hijack, hunter + field|woods|season|stray, stray bullet,
    armored + car|truck, atm + refill|service|cash,
    man/guy/person/someone/customer/intruder with knife/gun/machete/weapon/bat,
    bomb + scare|suspected|found|package,
    brought|bring|pulled|brandish|flashed|waving|hiding + $weapon + $patient|visitor|customer|guest|student|stranger|man|inmate,
    threat|threaten + kill|shoot|stab|$weapon
  cues: cash, gun, shooting, crime, register, till, deposit, money, safe, pistol, rifle, bullet, rob
  activities: close store/register, cash out, till
  suggestion: Robbery while handling cash
  controls:
    - administrative: Train everyone not to resist; hand over the cash, get away or hide, and call 911 [1910.38]
    - engineering: Fit a panic alarm, cameras, bright lighting and controlled entry
    - elimination: Keep little cash on hand with a drop safe, and say so on signs
    - administrative: Open, close and make deposits in pairs, at varied times
