import { randomUUID } from 'node:crypto';
import { isFailed } from '../../src/sync/outbox.js';
import { WRITES } from './writes.js';

const YEAR_MS = 365 * 86_400_000;
// The phone refused the write, so the user knows that it was not saved.
const REFUSAL_CODES = ['forbidden', 'validation_failed', 'record_not_found', 'storage_failed'];

const pickFailedItem = (phone) => phone.random.pickElement(phone.getState().items.filter(isFailed));

async function saveWrite(phone, ledger, buildWrite) {
  const marker = ledger.createMarker();
  const plannedWrite = buildWrite(phone, marker);
  if (!plannedWrite) return;
  const write = { id: randomUUID(), ...plannedWrite };
  const queuedItems = phone.getState().items;
  await phone.engine[write.method](write);
  ledger.recordSave(phone, { ...write, marker }, queuedItems);
  phone.countEvent('saved writes');
}

function editFailedItem(phone, marker) {
  const item = pickFailedItem(phone);
  const markedField = Object.keys(item?.payload ?? {}).find((name) =>
    /^marker-\d+$/.test(item.payload[name]),
  );
  if (!markedField) return null;
  const values = { [markedField]: marker };
  if (item.entity === 'equipment') values.tagCode = `TAG-${marker}`;
  return { method: 'updateRecord', entity: item.entity, id: item.recordId, values };
}

const OPERATIONS = {
  ...Object.fromEntries(
    Object.entries(WRITES).map(([name, { weight, build }]) => [
      name,
      { weight, run: (phone, ledger) => saveWrite(phone, ledger, build) },
    ]),
  ),

  editFailedItem: { weight: 2, run: (phone, ledger) => saveWrite(phone, ledger, editFailedItem) },
  retryFailedItem: {
    weight: 1,
    async run(phone) {
      const item = pickFailedItem(phone);
      if (item) await phone.engine.retryItem(item);
    },
  },
  discardFailedItem: {
    weight: 1,
    async run(phone, ledger) {
      const item = pickFailedItem(phone);
      if (!item) return;
      const queuedItems = phone.getState().items;
      await phone.engine.discardItem(item);
      ledger.recordDiscard(item, queuedItems);
      phone.countEvent('failed items discarded');
    },
  },
  dismissNotice: {
    weight: 2,
    async run(phone, ledger) {
      const notice = phone.random.pickElement(phone.getState().notices);
      if (!notice) return;
      ledger.recordNotice(notice);
      await phone.engine.dismissNotice(notice.id);
    },
  },
  syncNow: { weight: 10, run: (phone) => phone.engine.syncNow() },
  advanceTimers: { weight: 5, run: (phone) => phone.timers.advance(32_000) },

  changeConnection: {
    weight: 5,
    run(phone) {
      phone.network.isOnline = phone.random.drawBoolean(0.7);
      if (!phone.network.isOnline) phone.countEvent('fault: offline');
    },
  },
  scheduleKill: {
    weight: 4,
    run(phone) {
      phone.writesUntilKill = Math.min(phone.writesUntilKill, phone.random.drawInteger(1, 12));
    },
  },
  killApp: {
    weight: 1,
    run(phone) {
      phone.countEvent('fault: killed at any time');
      phone.kill();
    },
  },
  changeFreeSpace: {
    weight: 3,
    run(phone) {
      const isFull = phone.random.drawBoolean(0.2);
      const freeBytes = isFull ? phone.random.drawInteger(0, 2000) : Infinity;
      phone.storage.capacityBytes = phone.storage.usedBytes + freeBytes;
      if (isFull) phone.countEvent('fault: storage full');
    },
  },
  changeClock: {
    weight: 1,
    run(phone) {
      phone.clockOffsetMs = phone.random.pickElement([0, 0, 3_600_000, YEAR_MS, -YEAR_MS]);
      if (phone.clockOffsetMs !== 0) phone.countEvent('fault: wrong clock');
    },
  },
};

const WEIGHTS = Object.fromEntries(
  Object.entries(OPERATIONS).map(([name, { weight }]) => [name, weight]),
);

/** Performs one user action or fault. Syncs that it starts continue in the background. */
export async function runOperation(phone, ledger) {
  if (!phone.isRunning) await phone.restart();
  try {
    await OPERATIONS[phone.random.pickKey(WEIGHTS)].run(phone, ledger);
  } catch (error) {
    if (!REFUSAL_CODES.includes(error.code)) throw error;
    phone.countEvent(`refused on the phone: ${error.code}`);
  }
}
