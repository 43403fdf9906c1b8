import { createFakeAsyncStorage } from '../../dev/standIns/createFakeAsyncStorage';
import { createRecord, updateRecord } from '../../src/store/slices/recordsSlice';
import { selectSessionStatus } from '../../src/store/slices/sessionSlice';
import { createMemberStorage, migrateStorage } from '../../src/sync/memberStorage';
import { buildHazard, buildIncident, buildJha, buildStep } from '../support/builders';
import { startPhone } from '../support/createPhone';
import { createTeam } from '../support/createTeam';
import { createId, failForKeys, getTitles } from './support';

const RAISED_CAPACITY_BYTES = 100 * 1024 * 1024;

let team;

beforeEach(() => {
  team = createTeam();
});

function addRecords(count, entity, values) {
  return Array.from({ length: count }, () => team.addRecord(entity, values));
}

const startPhoneWithRaisedCapacity = () =>
  startPhone(team, team.supervisor, {
    storage: createFakeAsyncStorage({ capacityBytes: RAISED_CAPACITY_BYTES }),
  });

async function restartOffline(phone) {
  await phone.setOnline(false);
  await phone.start();
}

test('an incident and 9,900 synced records survive a restart', async () => {
  const steps = ['Set up', 'Climb', 'Repair', 'Clear up'].map((text) => buildStep(text));
  addRecords(2000, 'jha', buildJha(team.site, { steps }));
  addRecords(7900, 'hazard', buildHazard(team.site));
  const phone = await startPhoneWithRaisedCapacity();
  await phone.setOnline(false);
  await phone.dispatch(createRecord('incident', createId(), buildIncident(team.site)));

  await phone.start();

  expect(phone.getRecords('incident')).toHaveLength(1);
  expect(phone.getRecords('jha')).toHaveLength(2000);
  expect(phone.getRecords('hazard')).toHaveLength(7900);
});

test('records of the largest size stay readable', async () => {
  addRecords(400, 'hazard', buildHazard(team.site, { controlPlan: '安'.repeat(5000) }));
  const phone = await startPhoneWithRaisedCapacity();

  await restartOffline(phone);

  expect(phone.getRecords('hazard')).toHaveLength(400);
});

test('a save rewrites one bucket of records', async () => {
  const [hazard] = addRecords(2000, 'hazard', buildHazard(team.site));
  const phone = await startPhoneWithRaisedCapacity();
  const writtenKeys = [];
  phone.services.storage.beforeWrite = (key) => writtenKeys.push(key);

  await phone.dispatch(updateRecord('hazard', hazard.id, { title: 'Changed' }));

  expect(writtenKeys.filter((key) => key.includes('records/'))).toHaveLength(1);
});

test('a save that cannot be stored is rejected and not shown', async () => {
  const phone = await startPhone(team, team.supervisor);
  phone.services.storage.capacityBytes = 0;

  const save = phone.dispatch(createRecord('hazard', createId(), buildHazard(team.site)));

  await expect(save).rejects.toMatchObject({ code: 'storage_failed' });
  expect(phone.getRecords('hazard')).toEqual([]);
});

test('the outbox is still sent when storage is full', async () => {
  const phone = await startPhone(team, team.supervisor);
  await phone.setOnline(false);
  await phone.dispatch(createRecord('hazard', createId(), buildHazard(team.site)));
  phone.services.storage.capacityBytes = 0;

  await phone.setOnline(true);

  expect(team.getRecords('hazard')).toHaveLength(1);
  expect(phone.getSyncStatus()).toMatchObject({ pendingCount: 0, isStorageFailing: true });
});

test('an unreadable outbox stops the app from opening instead of looking empty', async () => {
  const phone = await startPhone(team, team.supervisor);
  await phone.setOnline(false);
  await phone.dispatch(createRecord('hazard', createId(), buildHazard(team.site)));
  phone.services.storage.beforeRead = failForKeys('outbox/');

  await phone.start();

  expect(phone.select(selectSessionStatus)).toBe('unreadable');
});

test('unreadable records are pulled again', async () => {
  team.addRecord('hazard', buildHazard(team.site));
  const phone = await startPhone(team, team.supervisor);
  phone.services.storage.beforeRead = failForKeys('records/');

  await phone.start();

  expect(getTitles(phone.getRecords('hazard'))).toEqual(['Loose handrail']);
});

test('the cursor does not pass a record that could not be stored', async () => {
  const phone = await startPhone(team, team.supervisor);
  team.addRecord('hazard', buildHazard(team.site));
  phone.services.storage.beforeWrite = failForKeys('records/');
  await phone.sync();
  phone.services.storage.beforeWrite = () => {};

  await phone.start();

  expect(getTitles(phone.getRecords('hazard'))).toEqual(['Loose handrail']);
});

describe('storage format', () => {
  const appendToLog = (entry) => async (storage) =>
    storage.write('log', [...((await storage.read('log')) ?? []), entry]);

  async function createStorageAtFormat(version) {
    const storage = createMemberStorage(createFakeAsyncStorage(), createId());
    await storage.write('format', version);
    return storage;
  }

  test('runs the migrations after the stored version, in order', async () => {
    const storage = await createStorageAtFormat(2);

    await migrateStorage(storage, ['to 2', 'to 3', 'to 4'].map(appendToLog));

    expect(await storage.readMany(['log', 'format'])).toEqual([['to 3', 'to 4'], 4]);
  });

  test('resumes an interrupted upgrade at the migration that failed', async () => {
    const storage = await createStorageAtFormat(1);
    const failMigration = () => Promise.reject(new Error('Interrupted'));
    await expect(migrateStorage(storage, [appendToLog('to 2'), failMigration])).rejects.toThrow();

    await migrateStorage(storage, ['to 2', 'to 3'].map(appendToLog));

    expect(await storage.read('log')).toEqual(['to 2', 'to 3']);
  });

  test('refuses data written by a newer version of the app', async () => {
    const storage = await createStorageAtFormat(99);

    await expect(migrateStorage(storage)).rejects.toMatchObject({ code: 'storage_failed' });
  });
});
