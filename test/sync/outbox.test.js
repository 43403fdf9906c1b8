import { createTimeoutError } from '../../dev/fakeServer/createHttpAdapter';
import { createRecord, deleteRecord, updateRecord } from '../../src/store/slices/recordsSlice';
import { selectOutboxItems } from '../../src/store/slices/syncSlice';
import { buildHazard, buildJha } from '../support/builders';
import { startPhone } from '../support/createPhone';
import { createTeam } from '../support/createTeam';
import {
  createId,
  getPushedItems,
  getTitles,
  holdNextResponse,
  losePushResponses,
  restoreNetwork,
} from './support';

let team;
let phone;

beforeEach(async () => {
  team = createTeam();
  phone = await startPhone(team, team.supervisor);
});

async function addSyncedHazard(values) {
  const hazard = team.addRecord('hazard', buildHazard(team.site, values));
  await phone.sync();
  return hazard;
}

test('shows a hazard saved offline as pending, with its derived fields', async () => {
  await phone.setOnline(false);
  const id = createId();

  await phone.dispatch(
    createRecord('hazard', id, buildHazard(team.site, { likelihood: 4, severity: 5 })),
  );

  expect(phone.getRecord('hazard', id)).toMatchObject({ riskScore: 20, syncState: 'pending' });
});

test('sends work saved offline after a restart and a reconnect', async () => {
  await phone.setOnline(false);
  await phone.dispatch(createRecord('hazard', createId(), buildHazard(team.site)));
  await phone.start();

  await phone.setOnline(true);

  expect(getTitles(team.getRecords('hazard'))).toEqual(['Loose handrail']);
  expect(phone.getSyncStatus().pendingCount).toBe(0);
});

test('rejects invalid values with their problems and queues nothing', async () => {
  const save = phone.dispatch(
    createRecord('hazard', createId(), buildHazard(team.site, { title: ' ' })),
  );

  await expect(save).rejects.toMatchObject({
    details: { problems: [{ path: 'title', code: 'required' }] },
  });
  expect(phone.select(selectOutboxItems)).toEqual([]);
});

test("rejects a change that the member's role does not allow", async () => {
  const save = phone.dispatch(createRecord('site', createId(), { name: 'Harbor Depot' }));

  await expect(save).rejects.toMatchObject({ code: 'forbidden' });
});

test('queues one item when save is tapped twice', async () => {
  await phone.setOnline(false);
  const save = createRecord('hazard', createId(), buildHazard(team.site));

  await Promise.all([phone.dispatch(save), phone.dispatch(save)]);

  expect(phone.select(selectOutboxItems)).toHaveLength(1);
});

test('counts a record with several changes as one pending record', async () => {
  await phone.setOnline(false);
  const id = createId();

  await phone.dispatch(createRecord('hazard', id, buildHazard(team.site)));
  await phone.dispatch(updateRecord('hazard', id, { severity: 5 }));

  expect(phone.getSyncStatus().pendingCount).toBe(1);
});

test('does not count a draft as pending', async () => {
  await phone.setOnline(false);

  await phone.dispatch(createRecord('jha', createId(), buildJha(team.site, { status: 'draft' })));

  expect(phone.getSyncStatus().pendingCount).toBe(0);
});

test('sends only the changed fields of an update, with their previous values', async () => {
  const hazard = await addSyncedHazard();

  await phone.dispatch(updateRecord('hazard', hazard.id, { ...hazard, severity: 5 }));

  const [{ payload, baseValues }] = getPushedItems(team);
  expect({ payload, baseValues }).toEqual({
    payload: { severity: 5 },
    baseValues: { severity: 3 },
  });
});

test('a form does not undo a field that someone changed while it was open', async () => {
  const initialValues = await addSyncedHazard();
  const { id } = initialValues;
  team.updateRecord('hazard', id, { title: 'Missing handrail' });
  await phone.sync();

  await phone.dispatch(
    updateRecord('hazard', id, { ...initialValues, severity: 5 }, { initialValues }),
  );

  expect(team.getRecord('hazard', id)).toMatchObject({ title: 'Missing handrail', severity: 5 });
});

test('an edit after a lost response does not conflict with its own creation', async () => {
  const id = createId();
  losePushResponses(phone);
  await phone.dispatch(createRecord('hazard', id, buildHazard(team.site)));
  await phone.setOnline(false);
  restoreNetwork(phone);
  await phone.dispatch(updateRecord('hazard', id, { title: 'Missing handrail' }));

  await phone.setOnline(true);

  expect(getTitles(team.getRecords('hazard'))).toEqual(['Missing handrail']);
  expect(phone.getSyncStatus()).toMatchObject({ pendingCount: 0, noticeCount: 0 });
});

test('sends a record saved while an earlier push is in flight', async () => {
  const deliverResponse = holdNextResponse(phone, '/sync/push');
  await phone.dispatch(createRecord('hazard', createId(), buildHazard(team.site, { title: 'A' })));
  await phone.dispatch(createRecord('hazard', createId(), buildHazard(team.site, { title: 'B' })));

  deliverResponse();
  await phone.advanceTime(0);

  expect(getTitles(team.getRecords('hazard'))).toEqual(['A', 'B']);
});

test('sends several saves of a JHA draft as one item', async () => {
  await phone.setOnline(false);
  const id = createId();
  await phone.dispatch(createRecord('jha', id, buildJha(team.site, { status: 'draft' })));
  await phone.dispatch(updateRecord('jha', id, { jobTitle: 'Roof repair' }));

  await phone.setOnline(true);

  expect(getPushedItems(team)).toMatchObject([
    { baseValues: null, payload: { jobTitle: 'Roof repair', date: '2027-01-13' } },
  ]);
});

test('hides a deleted draft at once and deletes it on the server', async () => {
  const id = createId();
  await phone.dispatch(createRecord('jha', id, buildJha(team.site, { status: 'draft' })));
  await phone.setOnline(false);

  await phone.dispatch(deleteRecord('jha', id));
  expect(phone.getRecords('jha')).toEqual([]);
  await phone.setOnline(true);

  expect(team.getRecords('jha')).toEqual([]);
});

test('a draft whose request arrives late does not come back after it was deleted', async () => {
  const id = createId();
  let lateRequest;
  phone.interceptRequest = (request) => {
    lateRequest = request;
    return Promise.reject(createTimeoutError());
  };
  await phone.dispatch(createRecord('jha', id, buildJha(team.site, { status: 'draft' })));
  restoreNetwork(phone);
  await phone.dispatch(deleteRecord('jha', id));

  await team.server.handleRequest(lateRequest);

  expect(team.getRecords('jha')).toEqual([]);
});

test('splits 501 items into pushes of at most 500', async () => {
  await phone.setOnline(false);
  const saves = Array.from({ length: 501 }, () =>
    phone.store.dispatch(createRecord('hazard', createId(), buildHazard(team.site))),
  );
  await Promise.all(saves);

  await phone.setOnline(true);

  const pushes = team.server.requests.filter(({ path }) => path === '/sync/push');
  expect(pushes.map(({ body }) => body.items.length)).toEqual([500, 1]);
});
