import { describeValues } from '../../src/utils/describeValues';
import { TIME_ZONE } from '../support/fakeTime';
import { createId } from './support';

const CONTEXT = { timeZone: TIME_ZONE, getRecord: () => ({ name: 'North Yard' }) };

const describeLines = (entity, values) =>
  describeValues(entity, values, CONTEXT).map(({ label, text }) => `${label}: ${text}`);

test.each([
  ['hazard', { siteId: createId() }, 'Site: North Yard'],
  ['hazard', { dueDate: null }, 'Due date: None'],
  ['incident', { type: 'near_miss' }, 'Type: Near miss'],
  ['incident', { photoKeys: [createId(), createId()] }, 'Photos: 2'],
  ['observation', { category: 'ppe' }, 'Category: PPE'],
  ['safetyTask', { weekday: 3 }, 'Weekday: Wednesday'],
  ['member', { siteIds: null }, 'Sites: All sites'],
])('a value of a %s is put in words (%#)', (entity, values, expectedLine) => {
  expect(describeLines(entity, values)).toEqual([expectedLine]);
});

test('leaves out the IDs that link a record to its task', () => {
  const taskLink = { id: createId(), recurrenceId: createId(), weekStart: '2027-01-11' };

  expect(describeLines('observation', { note: 'Clear', taskLink })).toEqual(['Note: Clear']);
});
