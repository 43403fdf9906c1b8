const moment = require('moment-timezone');
const {
  TIME_ZONE,
  addMember,
  createOrganization,
  createRecord,
  updateRecord,
} = require('../../support/api');
const { createSharedPersona, launchSynced, OLD_TASK_WEEK_COUNT, PERSONAS } = require('../personas');
const {
  check,
  choose,
  fill,
  goOffline,
  holdRequests,
  openTab,
  runSteps,
  waitForText,
  waitForToastToClose,
} = require('../steps');

/** The admin of an organization with a done, a repeating and an equipment-less task this week. */
async function createPlanner() {
  const { admin, site } = await createOrganization();
  const worker = await addMember(admin, {
    displayName: 'Bartholomew Montgomery-Featherstonehaugh',
  });
  const schedule = {
    siteId: site.id,
    assigneeId: worker.id,
    weekday: 7,
    weekStart: moment.tz(TIME_ZONE).startOf('isoWeek').format('YYYY-MM-DD'),
  };
  const createTask = (values) => createRecord(admin, 'safetyTask', { ...schedule, ...values });
  const checklistItems = ['Office kit is stocked', 'Eyewash is in date'];
  const { id } = await createTask({ title: 'First aid kits', type: 'checklist', checklistItems });
  await createRecord(worker, 'checklist', {
    siteId: site.id,
    title: 'First aid kits',
    items: checklistItems.map((label, index) => ({ label, checked: index === 0 })),
    note: 'The eyewash expired in December. A new bottle is on order.',
    taskLink: { id },
  });
  await createTask({ title: 'Hoist check', type: 'inspection' });
  await createTask({
    title: 'Lockup of the fuel store, both gates and the temporary power cabinets',
    type: 'checklist',
    checklistItems: ['Fuel store locked', 'Gates locked'],
    repeatWeekly: true,
  });
  return admin;
}

// The tab keeps its week, day and mode between rows, so a row that changes them gets its own phone.
const planner = createSharedPersona(createPlanner);
const unsharedPlanner = { ...planner, isShared: false };

const tasks = openTab('Tasks');
const repeatingTaskForm = [tasks, 'Edit tasks', /^Edit Lockup/];

/** A supervisor who is made a worker while the task form is open. */
const demotedPlanner = {
  async open(launchPhone) {
    const { admin } = await createOrganization();
    const supervisor = await addMember(admin, { displayName: 'Sam Okafor', role: 'supervisor' });
    const phone = await launchSynced(launchPhone, supervisor);
    await runSteps(phone, [tasks, 'Add task', goOffline]);
    await updateRecord(admin, 'member', supervisor, { role: 'worker' });
    await phone.goOnline();
    return phone;
  },
};

// prettier-ignore
module.exports = [
  {
    title: 'tasks: supervisor',
    persona: PERSONAS.supervisor,
    rows: [
      ['tasks', 'Tasks', tasks],
      ['task-form', 'TaskForm', tasks, 'Add task'],
      ['task-form-validation', 'TaskForm', tasks, 'Add task', 'Save task'],
    ],
  },
  {
    title: 'tasks: planner',
    persona: planner,
    rows: [
      ['task-detail-done', 'TaskDetail', tasks, /^First aid kits/],
      ['task-detail-equipment-validation', 'TaskDetail', tasks, /^Hoist check/, 'Start inspection'],
      ['task-form-checklist', 'TaskForm', tasks, 'Add task', choose('Checklist')],
      ['checklist-form-validation', 'ChecklistForm', tasks, /^Lockup/, 'Submit checklist'],
      ['tasks-pending', 'Tasks', tasks, goOffline, /^Lockup/, fill('Note', 'Keys missing'), 'Submit checklist', waitForText('Not sent yet'), waitForToastToClose],
    ],
  },
  {
    title: 'tasks: planner, editing',
    persona: unsharedPlanner,
    rows: [
      ['tasks-editing', 'Tasks', tasks, check(/^Sunday/), 'Edit tasks'],
      ['tasks-past-week', 'Tasks', tasks, 'Previous week'],
      ['task-form-repeating', 'TaskForm', repeatingTaskForm],
      ['task-stop-repeating', 'TaskForm', repeatingTaskForm, 'Stop repeating'],
    ],
  },
  {
    title: 'tasks: demoted',
    persona: demotedPlanner,
    rows: [
      ['task-form-no-permission', 'TaskForm', waitForText('Supervisors and admins plan tasks.')],
    ],
  },
  {
    title: 'tasks: first sync',
    persona: PERSONAS.signedOut,
    rows: [
      ['tasks-loading', 'Tasks', holdRequests(/\/sync/), (phone) => phone.signIn('worker@example.com'), tasks],
    ],
  },
  {
    title: 'tasks: worker',
    persona: PERSONAS.worker,
    rows: [
      ['worker-tasks', 'Tasks', tasks],
    ],
  },
  {
    title: 'tasks: assignee',
    persona: PERSONAS.assignee,
    rows: [
      ['task-detail', 'TaskDetail', /^Notifications/, /Task assigned to you/],
      ['checklist-form', 'ChecklistForm', /^Notifications/, /Task assigned to you/, 'Start checklist', check(/^Office/)],
    ],
  },
  {
    title: 'tasks: new organization',
    persona: PERSONAS.newOrganization,
    rows: [
      ['tasks-empty', 'Tasks', tasks],
    ],
  },
  {
    title: 'tasks: old task',
    persona: PERSONAS.oldTask,
    rows: [
      ['task-detail-older', 'OlderTaskDetail', tasks, Array(OLD_TASK_WEEK_COUNT).fill('Previous week'), 'Search older records', /^Stair walk/],
    ],
  },
];
