import { formatUnsentRecords, listUnsentRecords } from '../../src/utils/formatUnsentWork';
import { buildStep } from '../support/builders';
import { TIME_ZONE } from '../support/fakeTime';

const formatWork = ({ items = [], drafts = [] }) =>
  formatUnsentRecords(listUnsentRecords({ items, drafts }), TIME_ZONE);

const buildItem = (payload) => ({ entity: 'hazard', recordId: 'hazard-1', op: 'upsert', payload });

test('merges a record with its later edits', () => {
  const items = [buildItem({ title: 'Loose rail', severity: 2 }), buildItem({ severity: 4 })];
  expect(formatWork({ items })).toBe('HAZARD\nTitle: Loose rail\nSeverity: 4');
});

test('includes the steps of an unfinished JHA', () => {
  const values = { jobTitle: 'Gutters', steps: [buildStep('Climb', { likelihood: null })] };
  const text = formatWork({ drafts: [{ kind: 'jha', id: 'jha-1', values }] });
  expect(text).toMatch(/^JHA\nJob title: Gutters\n.*Climb.*Soft ground.*Use a base plate/s);
});

test('includes the draft of an action', () => {
  const drafts = [{ kind: 'newControlAction', id: 'hazard-1', values: { text: 'Fit a cover' } }];
  expect(formatWork({ drafts })).toBe('ACTION\nText: Fit a cover');
});

test('leaves out the read mark of a notification', () => {
  const items = [{ ...buildItem({ read: true }), entity: 'notification' }];
  expect(listUnsentRecords({ items, drafts: [] })).toEqual([]);
});
