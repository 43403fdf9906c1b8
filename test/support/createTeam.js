import { randomUUID } from 'node:crypto';
import { createFakeServer } from '../../dev/fakeServer/createFakeServer';
import { createFakeClock, TIME_ZONE } from './fakeTime';

/** Starts a fake server that holds one organization, with one site and a member of each role. */
export function createTeam({ createdAt = '2024-01-08T15:00:00.000Z' } = {}) {
  const clock = createFakeClock();
  const server = createFakeServer({
    getNow: () => clock.now().toISOString(),
    createId: randomUUID,
  });
  const { store } = server;
  const orgId = randomUUID();
  const saveRecord = (entity, id, values) => store.saveRecord(entity, id, values, { orgId });

  const addMember = (displayName, role, values) =>
    saveRecord('member', randomUUID(), {
      userId: randomUUID(),
      email: `${displayName.split(' ')[0].toLowerCase()}@example.com`,
      displayName,
      role,
      ...values,
    });

  const team = {
    clock,
    server,
    organization: saveRecord('organization', orgId, {
      name: 'Northline Builders',
      industry: 'construction',
      createdAt,
    }),
    site: saveRecord('site', randomUUID(), { name: 'North Yard', timeZone: TIME_ZONE }),
    admin: addMember('Maria Santos', 'admin'),
    supervisor: addMember('Sam Okafor', 'supervisor'),
    worker: addMember('Lee Chen', 'worker'),
    addMember,
    getRecord: store.getRecord,
    getRecords: store.getRecords,

    /** Stores a record on the server, unchecked, as `member` (the admin) at `now` (the clock's). */
    addRecord: (entity, { id = randomUUID(), ...values }, { member = team.admin, now } = {}) =>
      store.saveRecord(entity, id, values, { member, now }),

    updateRecord: (entity, id, values, options) =>
      team.addRecord(entity, { ...values, id }, options),

    deleteRecord: (entity, id) => store.storeChange({ entity, id, next: null }),
  };
  return team;
}
