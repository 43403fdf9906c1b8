# Wording that changes a rating or marks a text as a hazard, in the syntax of a type's terms.
missingSafeguard:
  unguarded, unprotected, unshored, unsecured, unsupported, unbraced, unchocked, unlocked, unlabeled,
  unlabelled, unmarked, untrained, uncovered, ungrounded, unventilated, unrestrained, uninsulated, untested, uncapped,
  without, missing, bypassed, defeated, disabled, removed, lack, no, not, isnt, arent, doesnt, nobody, while running,
  still running, exposed wire/wiring/conductor/blade/belt/gear/shaft/rebar, taped/tied down, propped/wedged open
adverseCondition:
  $damaged, wet, icy, slippery, slick, greasy, oily, muddy, windy, rain, dark, night, leaking, overloaded,
  blocked, crowded, congested, busy, cluttered, rushing, hurry, tired, alone, poor, blind, frequent, frequently,
  constant, constantly, repeated, daily, often, always, all day/shift/night, every day, hours, inexperienced,
  new hire/worker/guy, steep, uneven, makeshift
fatalOutcome: fatal, fatality, death, deadly, could/can/might/will/may die, lethal, get/be killed, kill someone/somebody/you, life threatening
permanentOutcome:
  amputation, amputate, sever, severed, dismember, maim, paralysis, paralyzed, blindness, cancer, degloving,
  lose/losing/loss finger/hand/arm/leg/eye/limb/sight/thumb/foot, third degree, cut/chop/take off + finger|hand|thumb|arm
harm:
  hazard, hazardous, risk, danger, dangerous, unsafe, injury, injure, hurt, harm, exposure, exposed, accident, pain,
  ache, sore, fall, slip, trip, hit, strike, catch, crush, pinch, cut, burn, strain, splash, spill, leak, collapse,
  inhale, breathing, contact, sharp, heavy, toxic, bite, sting, shock, explode, burst, snap, drop, trapped, pinned,
  entangle, irritation, unguarded, unprotected, unsecured, unstable, damaged, broken, defective, faulty, loose, frayed,
  cracked, overloaded, blocked, missing, without, fume, dust, hot, smash, fly, tip, kick
