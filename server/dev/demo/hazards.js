// Days are offsets from today. `rating` is [likelihood, severity].
// prettier-ignore
const HAZARDS = [
  { site: 'north', title: 'Open floor hole on level 3', rating: [4, 5], reporter: 'lee', owner: 'dana', reportedDay: -1, dueDay: 0, plan: 'Keep the bay closed until a secured, labeled cover is fitted.', actions: ['Barricade the area', 'Fit and label a secured cover'] },
  { site: 'north', title: 'Missing midrail on the east scaffold', rating: [3, 5], reporter: 'jo', owner: 'marcus', reportedDay: -4, dueDay: 1, plan: 'Tag the scaffold out until the erector replaces the rail.', actions: ['Hang a red tag at both ladders', 'Replace the midrail and inspect'] },
  { site: 'north', title: 'Delivery trucks reverse past the break area', rating: [3, 4], reporter: 'aisha', owner: 'sam', reportedDay: -9, dueDay: 4, plan: 'Move to a one-way route and use a spotter until then.', actions: ['Assign a spotter for deliveries', 'Mark the one-way route'] },
  { site: 'north', title: 'Dry cutting of block in the south bay', rating: [4, 3], reporter: 'rosa', owner: 'tom', reportedDay: -12, dueDay: -2, plan: 'Wet cutting only.', actions: ['Move cutting to the wet saw station', 'Fit a water feed to the second saw'] },
  { site: 'north', title: 'Extension cords across the level 2 corridor', rating: [4, 2], reporter: 'dana', owner: 'lee', reportedDay: -6, dueDay: 2 },
  { site: 'north', title: 'Uncapped rebar at the south footing', rating: [2, 4], reporter: 'marcus', owner: 'jo', reportedDay: -15, dueDay: 3 },
  { site: 'north', title: 'Poor lighting in stairwell B', rating: [3, 2], reporter: 'tom', reportedDay: -3 },
  { site: 'north', title: 'Ice at the site office steps', rating: [2, 2], reporter: 'lee', owner: 'aisha', reportedDay: -20, dueDay: 6 },
  { site: 'north', title: 'Trench spoil too close to the edge', rating: [3, 5], reporter: 'sam', owner: 'marcus', reportedDay: -41, dueDay: -39, controlledDay: -40, closedDay: -36 },
  { site: 'north', title: 'Damaged lead on the mixer', rating: [3, 4], reporter: 'jo', owner: 'tom', reportedDay: -62, dueDay: -60, controlledDay: -59, closedDay: -55 },
  { site: 'north', title: 'Offcuts blocking the fire exit', rating: [3, 3], reporter: 'rosa', owner: 'lee', reportedDay: -80, dueDay: -76, controlledDay: -74, closedDay: -70 },
  { site: 'north', title: 'Loose handrail on the hoist landing', rating: [2, 4], reporter: 'dana', owner: 'dana', reportedDay: -18, dueDay: -12, controlledDay: -17 },
  { site: 'harbor', title: 'Forklifts and pedestrians share the dock door', rating: [3, 4], reporter: 'kenji', owner: 'priya', reportedDay: -25, dueDay: 5, plan: 'Separate pedestrian door with a barrier.', actions: ['Paint the walkway', 'Install the barrier'] },
  { site: 'harbor', title: 'Bent upright on rack row C', rating: [2, 4], reporter: 'aisha', owner: 'kenji', reportedDay: -8, dueDay: 7 },
  { site: 'harbor', title: 'Oil leak under the dock leveler', rating: [3, 2], reporter: 'rosa', owner: 'kenji', reportedDay: -52, dueDay: -48, controlledDay: -49, closedDay: -45 },
  { site: 'mill', title: 'Ladder used for access to the roof hatch is too short', rating: [2, 4], reporter: 'marcus', owner: 'dana', reportedDay: -33, dueDay: 9 },
  { site: 'workshop', title: 'Bench grinder tool rest out of adjustment', rating: [2, 2], reporter: 'tom', owner: 'kenji', reportedDay: -47, dueDay: 12 },
];

function addActions(timeline, hazardId, { actions = [], owner, reportedDay, dueDay }) {
  const { members } = timeline;
  const actionIds = actions.map((text, index) =>
    timeline.create(
      timeline.getInstant(reportedDay, `09:1${index}`),
      members.sam,
      'controlAction',
      {
        hazardId,
        text,
        assigneeId: members[owner].id,
        dueDate: timeline.getDate(dueDay),
      },
    ),
  );
  if (actionIds.length === 0) return;
  const doneAt = timeline.getInstant(reportedDay, '11:20');
  timeline.update(
    doneAt,
    members[owner],
    'controlAction',
    actionIds[0],
    { done: false },
    { done: true },
  );
}

function addHazard(timeline, hazard) {
  const { members, sites } = timeline;
  const { reportedDay, dueDay, controlledDay, closedDay } = hazard;
  const [likelihood, severity] = hazard.rating;
  const id = timeline.create(
    timeline.getInstant(reportedDay, '08:05'),
    members[hazard.reporter],
    'hazard',
    {
      siteId: sites[hazard.site].id,
      title: hazard.title,
      likelihood,
      severity,
    },
  );
  const updateHazard = (day, member, baseValues, payload) =>
    timeline.update(timeline.getInstant(day, '08:40'), member, 'hazard', id, baseValues, payload);

  if (!hazard.owner) return;
  const owner = members[hazard.owner];
  updateHazard(
    reportedDay,
    members.sam,
    { ownerId: null, dueDate: null, controlPlan: '' },
    { ownerId: owner.id, dueDate: timeline.getDate(dueDay), controlPlan: hazard.plan ?? '' },
  );
  addActions(timeline, id, hazard);
  if (controlledDay)
    updateHazard(controlledDay, owner, { status: 'open' }, { status: 'controlled' });
  if (closedDay)
    updateHazard(closedDay, members.sam, { status: 'controlled' }, { status: 'closed' });
}

export function addDemoHazards(timeline) {
  for (const hazard of HAZARDS) addHazard(timeline, hazard);
}
