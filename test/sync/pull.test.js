import { createNetworkError } from '../../dev/fakeServer/createHttpAdapter';
import { createRecord, updateRecord } from '../../src/store/slices/recordsSlice';
import { buildHazard, buildIncident } from '../support/builders';
import { startPhone } from '../support/createPhone';
import { createTeam } from '../support/createTeam';
import { DAY_MS } from '../support/fakeTime';
import { createId, getTitles, holdNextResponse, refuseItems, restoreNetwork } from './support';

let team;

beforeEach(() => {
  team = createTeam();
});

const addHazard = (title, values) =>
  team.addRecord('hazard', buildHazard(team.site, { title, ...values }));

const requireFullResync = () =>
  team.updateRecord('member', team.supervisor.id, { siteIds: [team.site.id] });

function failPullsAfterFirstPage(phone) {
  let pullCount = 0;
  phone.interceptRequest = (request, forward) =>
    request.path === '/sync' && ++pullCount > 1
      ? Promise.reject(createNetworkError())
      : forward(request);
}

test('receives changes on a timer while the app is active', async () => {
  const phone = await startPhone(team, team.worker);
  addHazard('New');

  await phone.advanceTime(30_000);

  expect(getTitles(phone.getRecords('hazard'))).toEqual(['New']);
});

test('does not poll in the background', async () => {
  const phone = await startPhone(team, team.worker);
  addHazard('New');

  phone.services.appState.emit(false);
  await phone.advanceTime(600_000);

  expect(phone.getRecords('hazard')).toEqual([]);
});

test('syncs on returning to the foreground', async () => {
  const phone = await startPhone(team, team.worker);
  phone.services.appState.emit(false);
  addHazard('New');

  phone.services.appState.emit(true);
  await phone.advanceTime(0);

  expect(getTitles(phone.getRecords('hazard'))).toEqual(['New']);
});

test('opens offline with the records of the last sync', async () => {
  addHazard('Open');
  addHazard('Closed', { status: 'closed' });
  const phone = await startPhone(team, team.worker);
  await phone.setOnline(false);

  await phone.start();

  expect(getTitles(phone.getRecords('hazard'))).toEqual(['Closed', 'Open']);
});

test('incidents arrive with a promotion and leave the phone with a demotion', async () => {
  team.addRecord('incident', buildIncident(team.site));
  const phone = await startPhone(team, team.worker);

  team.updateRecord('member', team.worker.id, { role: 'supervisor' });
  await phone.sync();
  expect(phone.getRecords('incident')).toHaveLength(1);
  team.updateRecord('member', team.worker.id, { role: 'worker' });
  await phone.sync();
  await phone.setOnline(false);
  await phone.start();

  expect(phone.getRecords('incident')).toEqual([]);
});

test('an interrupted full resync keeps the previous records', async () => {
  ['A', 'B', 'C'].forEach((title) => addHazard(title));
  const phone = await startPhone(team, team.supervisor);
  team.server.pageSize = 2;
  requireFullResync();
  failPullsAfterFirstPage(phone);

  await phone.sync();

  expect(getTitles(phone.getRecords('hazard'))).toEqual(['A', 'B', 'C']);
});

test('an interrupted full resync ends with every record once it resumes', async () => {
  const phone = await startPhone(team, team.supervisor);
  ['A', 'B', 'C'].forEach((title) => addHazard(title));
  team.server.pageSize = 2;
  requireFullResync();
  failPullsAfterFirstPage(phone);
  await phone.sync();

  restoreNetwork(phone);
  await phone.sync();

  expect(getTitles(phone.getRecords('hazard'))).toEqual(['A', 'B', 'C']);
  expect(phone.getRecords('site')).toHaveLength(1);
});

test('a full resync keeps the outbox', async () => {
  const phone = await startPhone(team, team.supervisor);
  refuseItems(team, () => true);
  await phone.dispatch(createRecord('hazard', createId(), buildHazard(team.site)));
  requireFullResync();

  await phone.sync();

  expect(getTitles(phone.getRecords('hazard'))).toEqual(['Loose handrail']);
});

test('a report is pushed between the pages of a long pull', async () => {
  const phone = await startPhone(team, team.supervisor);
  team.server.pageSize = 2;
  requireFullResync();
  const deliverPage = holdNextResponse(phone, '/sync');
  team.server.requests.length = 0;
  const sync = phone.sync();
  await phone.dispatch(createRecord('incident', createId(), buildIncident(team.site)));

  deliverPage();
  await sync;

  const paths = team.server.requests.map(({ path }) => path);
  expect(paths.slice(0, 3)).toEqual(['/sync', '/sync/push', '/sync']);
});

test('an older pull does not overwrite a newer push result', async () => {
  const phone = await startPhone(team, team.supervisor);
  const { id } = addHazard('Old');
  let oldPage;
  phone.interceptRequest = async (request, forward) =>
    request.path === '/sync' ? (oldPage ??= await forward(request)) : forward(request);
  await phone.sync();

  await phone.dispatch(updateRecord('hazard', id, { title: 'New' }));

  expect(getTitles(phone.getRecords('hazard'))).toEqual(['New']);
});

test('a full resync accepts lower versions, as after a database restore', async () => {
  const phone = await startPhone(team, team.supervisor);
  const hazard = addHazard('After the backup');
  await phone.sync();
  const record = { ...hazard, title: 'Restored' };
  const changes = [{ entity: 'hazard', id: hazard.id, version: 1, record }];
  phone.interceptRequest = async (request, forward) => {
    const { status, body } = await forward(request);
    return { status, body: { ...body, changes, isFullResync: true } };
  };

  await phone.sync();

  expect(getTitles(phone.getRecords('hazard'))).toEqual(['Restored']);
});

test('prunes closed records after 90 days and keeps open ones', async () => {
  addHazard('Open');
  addHazard('Closed', { status: 'closed' });
  const phone = await startPhone(team, team.supervisor);

  await phone.advanceTime(89 * DAY_MS);
  expect(phone.getRecords('hazard')).toHaveLength(2);
  await phone.advanceTime(2 * DAY_MS);

  expect(getTitles(phone.getRecords('hazard'))).toEqual(['Open']);
});

test('keeps an old closed record that has an outbox item, through a full resync too', async () => {
  const { id } = addHazard('Closed', { status: 'closed' });
  const phone = await startPhone(team, team.supervisor);
  refuseItems(team, () => true);
  await phone.dispatch(updateRecord('hazard', id, { severity: 5 }));

  await phone.advanceTime(91 * DAY_MS);
  requireFullResync();
  await phone.sync();

  expect(getTitles(phone.getRecords('hazard'))).toEqual(['Closed']);
});

test("prunes by the server's clock, not the phone's", async () => {
  addHazard('Closed', { status: 'closed' });
  const clock = { ...team.clock, now: () => new Date('2028-01-13T15:00:00Z') };

  const phone = await startPhone(team, team.supervisor, { clock });

  expect(getTitles(phone.getRecords('hazard'))).toEqual(['Closed']);
});
