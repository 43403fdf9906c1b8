import moment from 'moment-timezone';
import { JHA_STARTERS } from '../../../domain/jhaStarters/index.js';

const HISTORY_WEEK_COUNT = 12;
// Newer JHAs are left for the supervisor to review.
const REVIEW_DELAY_DAYS = 4;

const YESTERDAY_CREW = ['sam', 'lee', 'dana', 'jo', 'marcus', 'aisha', 'tom', 'Ben Carter'];

// `crew` lists member keys or typed names, the author first. `weekday` is ISO: Monday is 1.
// prettier-ignore
const WEEKLY_JOBS = [
  { site: 'north', weekday: 1, reviewer: 'sam', crew: ['marcus', 'lee', 'jo', 'tom'], jobs: [['scaffold', 'Raise the east scaffold'], ['trench', 'Storm drain trench'], ['scaffold', 'Stair core scaffold']] },
  { site: 'north', weekday: 2, reviewer: 'maria', crew: ['sam', 'dana', 'aisha', 'rosa', 'tom', 'Luis Ortega'], jobs: [['concrete', 'Slab pour'], ['concrete', 'South footing pour'], ['roadside', 'Gate 2 curb cut']] },
  { site: 'north', weekday: 4, reviewer: 'sam', crew: ['lee', 'jo', 'rosa'], jobs: [['ladder', 'Gutter repair'], ['hot-work', 'Weld the stair handrails'], ['ladder', 'Hang temporary lighting']] },
  { site: 'harbor', weekday: 3, reviewer: 'priya', crew: ['kenji', 'aisha', 'rosa'], jobs: [['forklift', 'Unload the steel delivery'], ['forklift', 'Unload drywall trailers']] },
  { site: 'mill', weekday: 5, reviewer: 'sam', crew: ['dana', 'marcus', 'Ben Carter'], jobs: [['roof', 'Re-roof the loading canopy'], ['electrical-panel', 'Replace breakers in panel B']] },
  { site: 'workshop', weekday: 5, reviewer: 'priya', crew: ['tom', 'kenji'], jobs: [['lockout', 'Service the panel saw'], ['hot-work', 'Repair an excavator bucket']] },
];

const REVIEW_COMMENTS = [
  '',
  'Walked it with the crew. Controls were in place.',
  '',
  'Good detail. Next time name who checks the barricade after lunch.',
  '',
];

const getStarterSteps = (starterId) => JHA_STARTERS.find(({ id }) => id === starterId).steps;

function buildCrewEntry({ members }, keyOrName, signedAt) {
  const member = members[keyOrName];
  return { memberId: member?.id ?? null, name: member?.displayName ?? keyOrName, signedAt };
}

function addSubmittedJha(timeline, dayOffset, { site, crew }, [starterId, jobTitle]) {
  const author = timeline.members[crew[0]];
  return timeline.create(timeline.getInstant(dayOffset, '06:50'), author, 'jha', {
    siteId: timeline.sites[site].id,
    jobTitle,
    date: timeline.getDate(dayOffset),
    status: 'submitted',
    steps: getStarterSteps(starterId),
    crew: crew.map((keyOrName, index) =>
      buildCrewEntry(timeline, keyOrName, timeline.getInstant(dayOffset, `06:4${index}`)),
    ),
  });
}

function addWeeklyJhas(timeline, series) {
  const daysSinceWeekday = (moment.utc(timeline.today).isoWeekday() - series.weekday + 7) % 7;
  for (let weekIndex = 0; weekIndex < HISTORY_WEEK_COUNT; weekIndex += 1) {
    const dayOffset = -daysSinceWeekday - 7 * weekIndex;
    if (dayOffset >= -1) continue;
    const job = series.jobs[weekIndex % series.jobs.length];
    const id = addSubmittedJha(timeline, dayOffset, series, job);
    if (dayOffset >= -REVIEW_DELAY_DAYS) continue;
    const reviewComment = REVIEW_COMMENTS[(weekIndex + series.weekday) % REVIEW_COMMENTS.length];
    timeline.update(
      timeline.getInstant(dayOffset, '15:10'),
      timeline.members[series.reviewer],
      'jha',
      id,
      { status: 'submitted', reviewComment: '' },
      { status: 'reviewed', reviewComment },
    );
  }
}

export function addDemoJhas(timeline) {
  const { members, sites } = timeline;
  for (const series of WEEKLY_JOBS) addWeeklyJhas(timeline, series);

  const yesterdaySeries = { site: 'north', crew: YESTERDAY_CREW };
  addSubmittedJha(timeline, -1, yesterdaySeries, ['concrete', 'Level 3 deck pour']);

  const trenchSeries = { site: 'north', crew: ['marcus', 'jo', 'tom'] };
  const jhaId = addSubmittedJha(timeline, -2, trenchSeries, ['trench', 'Water main tie-in']);
  const arrivedAt = timeline.getInstant(-2, '09:25');
  timeline.create(arrivedAt, members.marcus, 'jhaSignature', {
    jhaId,
    ...buildCrewEntry(timeline, 'rosa', arrivedAt),
  });

  timeline.create(timeline.getInstant(-1, '16:20'), members.sam, 'jha', {
    siteId: sites.north.id,
    jobTitle: 'Flash the roof hatch',
    date: timeline.getDate(1),
    steps: getStarterSteps('roof').slice(0, 2),
  });

  timeline.create(timeline.getInstant(-60, '14:00'), members.sam, 'jhaTemplate', {
    name: 'Northline deck pour',
    steps: getStarterSteps('concrete'),
  });
}
