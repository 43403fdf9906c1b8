// Days are offsets from today. An action is [text, assignee, day it is due, whether it is done].
// prettier-ignore
const INCIDENTS = [
  { site: 'north', day: -2, reporter: 'lee', type: 'near_miss', people: ['marcus'], scenes: ['pallet'], equipmentTag: '000417',
    description: 'Cartons slid off a pallet when the forklift stopped short at the store. They landed where Marcus had been standing a moment before.' },
  { site: 'north', day: -11, reporter: 'jo', type: 'injury', people: ['jo'], scenes: ['offcuts'],
    description: 'Tripped on offcuts by the level 2 exit and twisted an ankle. Seen at the clinic, on light duties for a week.',
    causes: ['housekeeping', 'workload'], causeSummary: 'The waste bin for level 2 was full by mid-morning, so the framing crew piled offcuts by the door.',
    notes: ['Walked the area with Jo. The exit light was working; the pile was there since the day before.', 'The waste contractor can add a second collection on Thursdays.'],
    actions: [['Clear the exit and mark a keep-clear zone', 'dana', -10, true], ['Book a second weekly waste collection', 'sam', 3, false]] },
  { site: 'harbor', day: -17, reporter: 'kenji', type: 'environmental', people: ['kenji'], scenes: ['spill'], closedDay: -12,
    description: 'About 5 gallons of hydraulic oil leaked from a drum at the dock. Contained with the spill kit before it reached the drain.',
    causes: ['equipment'], causeSummary: 'The drum was creased by a fork on delivery and nobody checked it.',
    notes: ['Used absorbent collected as hazardous waste.'], actions: [['Restock the spill kit', 'aisha', -15, true]] },
  { site: 'north', day: -38, reporter: 'dana', type: 'property', people: ['tom'], closedDay: -33,
    description: 'The telehandler clipped the site gate while turning out. One gate post bent.',
    causes: ['communication'], causeSummary: 'The spotter had been called away and the driver carried on alone.',
    actions: [['Replace the gate post', 'tom', -35, true]] },
  { site: 'mill', day: -45, reporter: 'marcus', type: 'near_miss', people: ['marcus', 'dana'], closedDay: -41,
    description: 'A wrench fell from the roof edge into the barricaded area below.',
    causes: ['procedure'], causeSummary: 'Tool lanyards were not on the JHA for roof work.',
    actions: [['Issue tool lanyards to the roof crew', 'dana', -42, true]] },
  { site: 'north', day: -57, reporter: 'rosa', type: 'injury', people: ['rosa'], closedDay: -50,
    description: 'Cut the left palm on steel banding while opening a block delivery. Four stitches.',
    causes: ['ppe', 'training'], causeSummary: 'General-purpose gloves were worn, and a claw hammer was used in place of band cutters.',
    notes: ['Rosa is back on full duties.'], actions: [['Stock cut-resistant gloves and band cutters', 'aisha', -53, true]] },
  { site: 'workshop', day: -66, reporter: 'tom', type: 'injury', people: ['tom'], closedDay: -63,
    description: 'Grit in the right eye at the bench grinder. Rinsed at the eyewash station and returned to work.',
    causes: ['ppe'], causeSummary: 'The shared goggles were too scratched to see through.' },
  { site: 'harbor', day: -74, reporter: 'aisha', type: 'near_miss', people: ['aisha'], closedDay: -69,
    description: 'A trailer pulled away from dock 2 while the forklift was about to enter.',
    causes: ['communication', 'procedure'], causeSummary: 'The driver kept the keys during loading.',
    actions: [['Hold drivers’ keys at the dock office', 'kenji', -71, true]] },
  { site: 'north', day: -79, reporter: 'marcus', type: 'near_miss', people: ['marcus'], closedDay: -75,
    description: 'The excavator uncovered an unmarked conduit at the south footing. No contact.',
    causes: ['supervision'], causeSummary: 'The utility drawing in the site office was out of date.' },
];

const OCCURRENCE_HOURS = ['10', '08', '11', '07', '09'];

function addInvestigation(timeline, incidentId, incident) {
  const { day, closedDay, causes, causeSummary, notes = [], actions = [] } = incident;
  const { members } = timeline;
  const getInstant = (dayOffset, time) => timeline.getInstant(dayOffset, time);
  const investigator = incident.site === 'harbor' ? members.priya : members.sam;
  const updateIncident = (at, baseValues, payload) =>
    timeline.update(at, investigator, 'incident', incidentId, baseValues, payload);

  updateIncident(
    getInstant(day, '13:15'),
    { status: 'open', causes: [], causeSummary: '' },
    { status: 'investigating', causes, causeSummary },
  );
  notes.forEach((text, index) => {
    const at = getInstant(day + index + 1, '09:20');
    timeline.create(at, investigator, 'investigationNote', { incidentId, text });
  });
  actions.forEach(([text, assigneeKey, dueDay, isDone], index) => {
    const assignee = members[assigneeKey];
    const values = { incidentId, text, assigneeId: assignee.id, dueDate: timeline.getDate(dueDay) };
    const id = timeline.create(
      getInstant(day, `14:0${index}`),
      investigator,
      'controlAction',
      values,
    );
    if (!isDone) return;
    const doneAt = getInstant(dueDay, '11:00');
    timeline.update(doneAt, assignee, 'controlAction', id, { done: false }, { done: true });
  });
  if (closedDay) {
    updateIncident(
      getInstant(closedDay, '16:00'),
      { status: 'investigating' },
      { status: 'closed' },
    );
  }
}

export function addDemoIncidents(timeline) {
  const { members, sites, equipmentIdsByTag } = timeline;
  timeline.incidentIdsByDay = {};
  for (const [index, incident] of INCIDENTS.entries()) {
    const { day, type, description } = incident;
    const hour = OCCURRENCE_HOURS[index % OCCURRENCE_HOURS.length];
    const reporter = members[incident.reporter];
    const id = timeline.create(timeline.getInstant(day, `${hour}:52`), reporter, 'incident', {
      siteId: sites[incident.site].id,
      type,
      description,
      occurredAt: timeline.getInstant(day, `${hour}:${30 + index}`),
      severeOutcomes: [],
      peopleInvolved: incident.people.map((key) => members[key].displayName),
      photoKeys: timeline.addPhotos(reporter, incident.scenes),
      equipmentId: equipmentIdsByTag[incident.equipmentTag],
    });
    timeline.incidentIdsByDay[day] = id;
    if (incident.causes) addInvestigation(timeline, id, incident);
  }
}
