import { createTimeoutError } from '../../dev/fakeServer/createHttpAdapter';
import { createRecord, updateRecord } from '../../src/store/slices/recordsSlice';
import {
  discardItem,
  selectFailedItems,
  selectOutboxItems,
} from '../../src/store/slices/syncSlice';
import { buildHazard, buildIncident, buildJha } from '../support/builders';
import { startPhone } from '../support/createPhone';
import { createTeam } from '../support/createTeam';
import { createId, exhaustRetries, getPushedItems, getTitles, refuseItems } from './support';

const REFUSED_TITLE = 'Refused hazard';

let team;
let phone;
let hazardId;

beforeEach(async () => {
  team = createTeam();
  phone = await startPhone(team, team.supervisor);
  hazardId = createId();
  refuseItems(team, (item) => item.payload?.title === REFUSED_TITLE);
});

const saveRefusedHazard = () =>
  phone.dispatch(
    createRecord('hazard', hazardId, buildHazard(team.site, { title: REFUSED_TITLE })),
  );

const getAttempts = () => phone.select(selectOutboxItems).map((item) => item.attempts);

test('an injury report queued behind a refused item goes in the first sync', async () => {
  await phone.setOnline(false);
  await saveRefusedHazard();
  await phone.dispatch(
    createRecord('incident', createId(), buildIncident(team.site, { type: 'injury' })),
  );

  await phone.setOnline(true);

  expect(team.getRecords('incident')).toHaveLength(1);
});

test('a refused item fails after five retries and keeps its content', async () => {
  await saveRefusedHazard();

  await exhaustRetries(phone);
  await phone.advanceTime(3_600_000);

  expect(getPushedItems(team)).toHaveLength(6);
  expect(phone.getRecord('hazard', hazardId)).toMatchObject({
    title: REFUSED_TITLE,
    syncState: 'failed',
  });
});

test('waits twice as long before each retry', async () => {
  await saveRefusedHazard();
  await phone.advanceTime(2000);

  await phone.advanceTime(3999);
  expect(getAttempts()).toEqual([2]);
  await phone.advanceTime(1);

  expect(getAttempts()).toEqual([3]);
});

test('a failed item is still failed after a restart', async () => {
  await saveRefusedHazard();
  await exhaustRetries(phone);

  await phone.start();

  expect(phone.getSyncStatus()).toMatchObject({ failedCount: 1, pendingCount: 0 });
});

test('items that depend on a refused creation wait without using attempts', async () => {
  await phone.setOnline(false);
  await saveRefusedHazard();
  await phone.dispatch(updateRecord('hazard', hazardId, { severity: 5 }));
  await phone.dispatch(createRecord('controlAction', createId(), { hazardId, text: 'Weld it' }));

  await phone.setOnline(true);
  await exhaustRetries(phone);

  expect(getAttempts()).toEqual([6, 0, 0]);
});

test('editing a failed creation replaces it and releases what depends on it', async () => {
  await saveRefusedHazard();
  await phone.dispatch(createRecord('controlAction', createId(), { hazardId, text: 'Weld it' }));
  await exhaustRetries(phone);

  await phone.dispatch(updateRecord('hazard', hazardId, { title: 'Loose handrail' }));

  expect(getTitles(team.getRecords('hazard'))).toEqual(['Loose handrail']);
  expect(team.getRecords('controlAction')).toHaveLength(1);
  expect(phone.select(selectOutboxItems)).toEqual([]);
});

test('editing a failed update keeps its other changes', async () => {
  const { id } = team.addRecord('hazard', buildHazard(team.site));
  await phone.sync();
  await phone.dispatch(updateRecord('hazard', id, { title: REFUSED_TITLE, severity: 5 }));
  await exhaustRetries(phone);

  await phone.dispatch(updateRecord('hazard', id, { title: 'Missing handrail' }));

  expect(team.getRecord('hazard', id)).toMatchObject({ title: 'Missing handrail', severity: 5 });
});

test('an edit that undoes a failed update leaves nothing to send', async () => {
  const { id } = team.addRecord('hazard', buildHazard(team.site));
  await phone.sync();
  await phone.dispatch(updateRecord('hazard', id, { title: REFUSED_TITLE }));
  await exhaustRetries(phone);
  await phone.setOnline(false);

  await phone.dispatch(updateRecord('hazard', id, { title: 'Loose handrail' }));

  expect(phone.select(selectOutboxItems)).toEqual([]);
});

test("an edit of a failed update still conflicts with a colleague's change", async () => {
  const { id } = team.addRecord('hazard', buildHazard(team.site));
  await phone.sync();
  await phone.dispatch(updateRecord('hazard', id, { title: REFUSED_TITLE }));
  await exhaustRetries(phone);
  team.updateRecord('hazard', id, { title: 'Theirs' });
  await phone.sync();

  await phone.dispatch(updateRecord('hazard', id, { title: 'Mine' }));

  expect(team.getRecord('hazard', id).title).toBe('Theirs');
});

test('a failed JHA submission can be corrected although submitted JHAs are fixed', async () => {
  refuseItems(team, (item) => item.payload.jobTitle === 'Gutter repair');
  const id = createId();
  await phone.dispatch(createRecord('jha', id, buildJha(team.site)));
  await exhaustRetries(phone);

  await phone.dispatch(createRecord('jha', id, buildJha(team.site, { jobTitle: 'Roof repair' })));

  expect(team.getRecord('jha', id)).toMatchObject({ jobTitle: 'Roof repair', status: 'submitted' });
});

test("discarding a failed update shows the server's record again", async () => {
  const { id } = team.addRecord('hazard', buildHazard(team.site));
  await phone.sync();
  await phone.dispatch(updateRecord('hazard', id, { title: REFUSED_TITLE }));
  await exhaustRetries(phone);

  await phone.dispatch(discardItem(phone.select(selectFailedItems)[0]));

  expect(getTitles(phone.getRecords('hazard'))).toEqual(['Loose handrail']);
});

test.each([
  ['a captive portal', () => ({ status: 200, body: '<html>Accept the terms</html>' })],
  ['a captive portal that answers JSON', () => ({ status: 200, body: { login: true } })],
  ["a proxy's 401 page", () => ({ status: 401, body: '<html>Unauthorized</html>' })],
  ['a rate limit', () => ({ status: 429, body: { code: 'rate_limited', message: 'Too many' } })],
  ['a server error', () => ({ status: 500, body: { code: 'internal_error', message: 'Error' } })],
  ['a timeout', () => Promise.reject(createTimeoutError())],
])('%s leaves items pending and uses no attempt', async (_name, answerRequest) => {
  phone.interceptRequest = answerRequest;

  await phone.dispatch(createRecord('hazard', hazardId, buildHazard(team.site)));
  await phone.sync();

  expect(getAttempts()).toEqual([0]);
});

test('an item that makes the server refuse the whole push blocks no other item', async () => {
  phone.interceptRequest = (request, forward) =>
    request.body?.items.some((item) => item.recordId === hazardId)
      ? { status: 400, body: { code: 'invalid_request', message: 'body/items/0 is invalid' } }
      : forward(request);
  await phone.setOnline(false);
  await saveRefusedHazard();
  await phone.dispatch(createRecord('hazard', createId(), buildHazard(team.site)));

  await phone.setOnline(true);

  expect(getTitles(team.getRecords('hazard'))).toEqual(['Loose handrail']);
  expect(getAttempts()).toEqual([1]);
});

test('a successful sync overrides a wrong report of being offline', async () => {
  await phone.setOnline(false);
  phone.setServerReachable(true);

  await phone.sync();

  expect(phone.getSyncStatus().isOnline).toBe(true);
});
