import { countDaysBetween, getWeekStart } from '../../../domain/dates.js';
import { deriveId } from '../../../domain/ids.js';
import { STARTER_CHECKLISTS } from '../../../domain/starterChecklists.js';
import { createTaskLink } from '../../../domain/taskLinks.js';
import { addWeeks, expandRecurrence, getDueDate } from '../../../domain/tasks.js';

const HISTORY_WEEK_COUNT = 12;

// `late` and `missed` count weeks back from this one. `equipment` is [tag, category].
// prettier-ignore
const WEEKLY_TASKS = [
  { site: 'north', weekday: 1, type: 'jha', title: 'Monday crew JHA', assignee: 'marcus' },
  { site: 'north', weekday: 1, type: 'checklist', title: 'Toolbox talk', assignee: 'sam', late: [5, 9], items: ['Last week’s hazards reviewed', 'This week’s high-risk work named', 'New starters introduced', 'Attendance taken'] },
  { site: 'north', weekday: 2, type: 'inspection', title: 'Scaffold inspection', assignee: 'dana', equipment: ['SCF-002', 'Scaffold'], late: [4, 10], missed: [0] },
  { site: 'north', weekday: 3, type: 'observation', title: 'Loading dock walk', assignee: 'lee', category: 'vehicles', late: [6, 7], notes: ['Spotter used for every reversing truck.', 'Pallets left in the walkway.', 'Wheels chocked before unloading.'] },
  { site: 'north', weekday: 3, type: 'checklist', title: 'First aid kits', assignee: 'dana', late: [5, 8, 11], missed: [2], items: ['Office kit is stocked', 'Level 2 kit is stocked', 'Eyewash is sealed and in date', 'Defibrillator shows ready'] },
  { site: 'north', weekday: 4, type: 'inspection', title: 'Forklift FL-01', assignee: 'lee', equipment: ['000416', 'Forklift'], late: [6] },
  { site: 'north', weekday: 5, type: 'checklist', title: 'End-of-week lockup', assignee: 'jo', items: ['Floor openings covered', 'Loose materials tied down', 'Fuel store locked', 'Temporary power isolated', 'Gates locked'] },
  { site: 'harbor', weekday: 3, type: 'jha', title: 'Unloading JHA', assignee: 'kenji' },
  { site: 'harbor', weekday: 4, type: 'checklist', title: 'Racking walk', assignee: 'aisha', late: [3, 5], missed: [1], items: ['Uprights are straight', 'Beam clips are in place', 'Load signs are readable', 'Aisles are clear'] },
  { site: 'mill', weekday: 2, type: 'inspection', title: 'Boom lift check', assignee: 'marcus', equipment: ['MEWP-005', 'Aerial lift'], late: [2] },
  { site: 'workshop', weekday: 5, type: 'checklist', title: 'Machine guards', assignee: 'tom', late: [7, 10], items: ['Saw guard and riving knife fitted', 'Grinder tool rest adjusted', 'Emergency stops work'] },
];

// prettier-ignore
const UPCOMING_TASKS = [
  { site: 'north', weekOffset: 0, weekday: 7, type: 'observation', title: 'Weekend fence walk', assignee: 'lee' },
  { site: 'north', weekOffset: 1, weekday: 2, type: 'jha', title: 'Roof deck JHA', assignee: 'sam' },
];

const buildPlan = (timeline, { site, title, type, assignee, weekday, equipment, items }) => ({
  siteId: timeline.sites[site].id,
  title,
  type,
  assigneeId: timeline.members[assignee].id,
  weekday,
  equipmentId: equipment ? timeline.equipmentIdsByTag[equipment[0]] : null,
  checklistItems: items ?? [],
});

const PAYLOAD_BUILDERS = {
  checklist: ({ siteId, title }, { items }) => ({
    siteId,
    title,
    items: items.map((label) => ({ label, checked: true })),
  }),
  inspection: ({ equipmentId }, { equipment: [, category] }) => ({
    equipmentId,
    kind: 'pre_use',
    items: STARTER_CHECKLISTS[category].map((label) => ({ label, result: 'pass' })),
  }),
  observation: ({ siteId }, { category, notes }, weeksAgo) => ({
    siteId,
    category,
    kind: weeksAgo % notes.length === 1 ? 'at_risk' : 'safe',
    note: notes[weeksAgo % notes.length],
  }),
};

/** A JHA task is completed by the JHA that the timeline already has for its site and day. */
function linkJha({ events }, task) {
  const jhaEvent = events.find(
    ({ entity, payload }) =>
      entity === 'jha' && payload.siteId === task.siteId && payload.date === task.dueDate,
  );
  if (jhaEvent) jhaEvent.payload.taskLink = createTaskLink(task);
}

function completeTask(timeline, task, series, weeksAgo) {
  const delayDays = series.late?.includes(weeksAgo) ? 1 : 0;
  const dayOffset = countDaysBetween(timeline.today, task.dueDate) + delayDays;
  if (dayOffset >= 0 || series.missed?.includes(weeksAgo)) return;
  if (task.type === 'jha') {
    linkJha(timeline, task);
    return;
  }
  timeline.create(
    timeline.getInstant(dayOffset, `0${7 + (weeksAgo % 3)}:${15 + weeksAgo * 3}`),
    timeline.members[series.assignee],
    task.type,
    { ...PAYLOAD_BUILDERS[task.type](task, series, weeksAgo), taskLink: createTaskLink(task) },
  );
}

function addWeeklyTask(timeline, series) {
  const plan = buildPlan(timeline, series);
  const weekStart = addWeeks(getWeekStart(timeline.today), 1 - HISTORY_WEEK_COUNT);
  const createdAt = timeline.getInstant(countDaysBetween(timeline.today, weekStart), '05:30');
  const values = { ...plan, weekStart, repeatWeekly: true };
  const id = timeline.create(createdAt, timeline.members.sam, 'safetyTask', values);
  const recurrence = { ...plan, id: deriveId(id, 'taskRecurrence') };
  for (let index = 0; index < HISTORY_WEEK_COUNT; index += 1) {
    const task =
      index === 0
        ? { ...values, id, dueDate: getDueDate(values) }
        : expandRecurrence(recurrence, addWeeks(weekStart, index));
    completeTask(timeline, task, series, HISTORY_WEEK_COUNT - 1 - index);
  }
}

/** Runs after the JHA and equipment seeds, whose records it refers to. */
export function addDemoTasks(timeline) {
  for (const series of WEEKLY_TASKS) addWeeklyTask(timeline, series);
  for (const task of UPCOMING_TASKS) {
    timeline.create(timeline.getInstant(-1, '15:45'), timeline.members.maria, 'safetyTask', {
      ...buildPlan(timeline, task),
      weekStart: addWeeks(getWeekStart(timeline.today), task.weekOffset),
    });
  }
}
