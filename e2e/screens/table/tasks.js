const { OLD_TASK_WEEK_COUNT, PERSONAS } = require('../personas');
const { check, openTab } = require('../steps');

// prettier-ignore
module.exports = [
  {
    title: 'tasks: supervisor',
    persona: PERSONAS.supervisor,
    rows: [
      ['tasks', 'Tasks', openTab('Tasks')],
      ['task-form', 'TaskForm', openTab('Tasks'), 'Add task'],
      ['task-form-validation', 'TaskForm', openTab('Tasks'), 'Add task', 'Save task'],
    ],
  },
  {
    title: 'tasks: worker',
    persona: PERSONAS.worker,
    rows: [
      ['worker-tasks', 'Tasks', openTab('Tasks')],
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
      ['tasks-empty', 'Tasks', openTab('Tasks')],
    ],
  },
  {
    title: 'tasks: old task',
    persona: PERSONAS.oldTask,
    rows: [
      ['task-detail-older', 'OlderTaskDetail', openTab('Tasks'), Array(OLD_TASK_WEEK_COUNT).fill('Previous week'), 'Search older records', /^Stair walk/],
    ],
  },
];
