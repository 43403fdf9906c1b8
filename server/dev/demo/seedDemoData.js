import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import moment from 'moment-timezone';
import { organizations } from '../../src/db/schema/organizations.js';
import { savePhoto } from '../../src/modules/media/mediaService.js';
import { refreshScores } from '../../src/modules/scores/scoreService.js';
import { pushItems } from '../../src/modules/sync/pushService.js';
import { generateWeeklyTasks } from '../../src/modules/tasks/taskService.js';
import { createRiskModel } from '../../src/risk-model/index.js';
import { getDatabaseName } from '../databaseAdministration.js';
import { addDemoEquipment } from './equipment.js';
import { addDemoHazards } from './hazards.js';
import { addDemoIncidents } from './incidents.js';
import { addDemoJhas } from './jhas.js';
import { markNotificationsReadBefore } from './notifications.js';
import { addDemoObservations } from './observations.js';
import { addDemoInvite, createDemoOrganization } from './organization.js';
import { addDemoRecordkeeping } from './osha.js';
import { drawPhoto } from './photos.js';
import { addDemoTasks } from './tasks.js';
import { Timeline } from './Timeline.js';

const HISTORY_DAY_COUNT = 84;

/** Each function adds one feature's events to the timeline. */
const FEATURE_SEEDS = [
  addDemoInvite,

  // Planning
  addDemoJhas,

  // Reports
  addDemoHazards,
  addDemoObservations,

  // Equipment and tasks
  addDemoEquipment,
  addDemoTasks,

  // An incident links to equipment.
  addDemoIncidents,

  // Recordkeeping
  addDemoRecordkeeping,
];

async function replayEvent(services, { at, member, ...fields }) {
  const item = { id: randomUUID(), op: 'upsert', performedAt: at, ...fields };
  const [{ error }] = await pushItems(services, member, [item]);
  if (error) throw new Error(`Demo ${item.entity} at ${at} was rejected: ${error.message}`);
}

/** Adds an organization and 12 weeks of history, one snapshot a day. */
async function addDemoData(realServices) {
  const now = realServices.clock.now();
  const timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  let simulatedNow = moment(now)
    .subtract(HISTORY_DAY_COUNT + 1, 'days')
    .toISOString();
  const services = {
    ...realServices,
    clock: { now: () => simulatedNow },
    // The history comes from the trained model even when AI_STUB_MODE selects a fake.
    riskModel: createRiskModel(),
    // Past events send no mail and no push.
    jobQueue: { enqueue: async () => {} },
  };

  const demo = await createDemoOrganization(services, timeZone);
  const timeline = new Timeline(demo, timeZone, now);
  for (const addEvents of FEATURE_SEEDS) addEvents(timeline);
  for (const { member, key, scene } of timeline.photos) {
    await savePhoto(services, member, await drawPhoto(scene), key);
  }
  const events = timeline.events.toSorted((left, right) => left.at.localeCompare(right.at));

  for (let dayOffset = -HISTORY_DAY_COUNT; dayOffset <= 0; dayOffset += 1) {
    const dayEnd = timeline.getInstant(dayOffset, '23:59:59');
    while (events[0]?.at <= dayEnd) {
      simulatedNow = events[0].at;
      await replayEvent(services, events.shift());
    }
    simulatedNow = dayEnd;
    await generateWeeklyTasks(services);
    await refreshScores(services, demo.organization.id);
  }
  await markNotificationsReadBefore(services, demo.organization.id, timeline.getInstant(-3));
}

/** Fills an empty database. That takes many transactions, so a marker table shows an interruption. */
export async function seedDemoData(services) {
  const { database } = services;
  const markers = await database.execute(sql`select from pg_tables where tablename = 'demo_seed'`);
  if (markers.rowCount > 0) {
    const name = getDatabaseName(services.config.DATABASE_URL);
    throw new Error(`The demo data is incomplete. Drop the database ${name} and start again.`);
  }
  if ((await database.$count(organizations)) > 0) return;

  await database.execute(sql`create table demo_seed ()`);
  await addDemoData(services);
  await database.execute(sql`drop table demo_seed`);
}
