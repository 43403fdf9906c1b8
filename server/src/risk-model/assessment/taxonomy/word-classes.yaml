# Alternatives that several terms share. A term refers to one as $name.
fall: fall|fall off|fall from|fall through|tumble|plunge
damaged: damaged|broken|cracked|frayed|worn|defective|faulty|bent|torn|rusty|rusted|corroded|rotten|rotted|loose|bad|busted|split|nicked|chewed|dodgy|wobbly|rickety|unstable|shaky|malfunctioning|failing|failure|deteriorated|fail|ripped|kinked|dented|crushed|warped|sagging|wonky|sketchy|janky|shot|decayed|snapped
missing: no|not|without|missing|lack|lacking|removed|bypassed|defeated|disabled|nobody|never|absent|inadequate|insufficient|poor|isnt|arent|doesnt|dont|wont|cant|hasnt|wasnt|didnt|forgot|skipped|taken off|took off|left off|gone|none|jumpered|jumped out|overridden|tied back|wedged|pinned back
blocked: blocked|obstructed|locked|chained|padlocked|covered|hidden|buried|inaccessible|in front|expired|empty|discharged|out date
hit: hit|strike|struck by|run over|run into|back over|back into|collision|collide|pinned|crush|clipped|knocked down|knocked over
overturn: overturn|roll over|rollover|tip|tip over|tipover|topple|flip|turn over|capsize
caught: catch|pulled in|pulled into|drawn in|drawn into|dragged in|dragged into|entangle|entanglement|trapped|snag|sucked in|wrapped in|wrapped around
body: hand|finger|thumb|arm|foot|toe|leg|hair|sleeve|glove|clothing|clothes|knuckle|fingertip
people: pedestrian|people|foot traffic|on foot|walking|walkway|ground crew|ground worker|laborer|labourer|bystander|customer|shopper|picker
vehicle: vehicle|truck|lorry|van|car|pickup|semi|bus|trailer|rig|wagon|ute
machine: machine|machinery|equipment|conveyor|mixer|press|auger|motor|pump|baler|compactor|crusher|line|blade|roller|robot|fan|grinder|slicer|saw
chemical: chemical|acid|caustic|solvent|bleach|cleaner|degreaser|disinfectant|sanitizer|detergent|corrosive|reagent|thinner|resin
fume: fume|vapor|vapour|smoke|gas|mist|exhaust|odor|odour|smell|inhale|inhalation|breathing
lifting: lifting|carry|moving|hauling|lugging|loading|unloading|stacking|handling|picking up|hoisting|shifting|heaving|manhandling|stocking|restocking|humping
patient: patient|resident|client|bariatric|elderly|pt
aggressive: aggressive|angry|violent|abusive|irate|hostile|combative|agitated|threatening|threat|drunk|intoxicated|unruly|belligerent|upset|rude|difficult|disgruntled|assault|attack|yelling|shouting|punch|spit|lash out|aggression|abuse
tool: tool|wrench|hammer|bolt|brick|block|material|object|debris|item|stuff|part|lumber|pipe|box|thing|equipment|gear|spanner|tile
above: overhead|above|over head|over people|over crew|over worker|over us|over aisle|over walkway
leak: leak|leaky|spill|spilt|drip|seep|overflow|release|escaping|hissing|spray out|rupture
enter: enter|entry|inside|go in|go into|going in|going into|go down|going down|get in|get into|climb in|climb into|climb down|descend|crawl in|crawl into|work in|down in|clean out
floor: floor|ground|surface|walkway|aisle|tile|path|deck|entrance|lobby|hallway|corridor|ramp|sidewalk|pavement|mat|entry|flooring
enclosed: indoors|inside|indoor|enclosed|closed|basement|garage|tent|unventilated|ventilation|crawl space|container|shop|building|room
fallHeight: 6+ foot/ft|2+ m/meter/metre|2+ story/storey
smoking: smoking|cigarette|cig|cigar|vape|lighting up|smoke break
running: running|spinning|turning|still going|still moving|still on|powered up|in motion
exhausted: knackered|zonked|dead tired|dead on foot|half asleep|zombie
overcome: woozy|dizzy|light headed|passed out|fainted|blacked out|unresponsive|cant breathe|short breath
weapon: knife|gun|pistol|rifle|shotgun|machete|switchblade
