/** The guarantees that must hold once every fault has stopped and the phones have synced. */
import { getInspectionHazardId } from '../../domain/entities/inspection.js';
import { isEqual } from '../../domain/equality.js';
import { canSeeRecord } from '../../domain/sync/visibility.js';
import { isFailed } from '../../src/sync/outbox.js';
import { selectBatch } from '../../src/sync/selectBatch.js';
import { getItemMarkers } from './ledger.js';

function countBy(keys) {
  const counts = new Map();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}

const findRepeatedKeys = (keys) =>
  [...countBy(keys)].filter(([, count]) => count > 1).map(([key]) => key);

/** Each phone holds exactly the server's records that its member may see. */
function findDivergence(phone, serverEntries) {
  const tables = Object.values(phone.getState().tables);
  const phoneRecords = new Map(tables.flatMap((table) => [...table]));
  const getRecord = (_entity, id) => serverEntries.get(id)?.record ?? null;
  const member = getRecord('member', phone.client.member.id);
  return [...new Set([...serverEntries.keys(), ...phoneRecords.keys()])].flatMap((id) => {
    const { entity, record } = serverEntries.get(id) ?? {};
    const isVisible = record && canSeeRecord(member, entity, record, getRecord);
    const phoneRecord = phoneRecords.get(id) ?? null;
    if (isEqual(phoneRecord, isVisible ? record : null)) return [];
    return [
      `Diverged: ${phone.name} has ${phoneRecord ? 'a wrong' : 'no'} copy of ${entity} ${id}`,
    ];
  });
}

/** An item may stay in the outbox only if it failed or waits for one that did. */
function findStuckItems(phone) {
  const { items } = phone.getState();
  const unsentItems = items.some(isFailed)
    ? selectBatch(items, { isReady: (item) => !isFailed(item), maxItemCount: Infinity })
    : items;
  return unsentItems.map(
    ({ entity, recordId }) => `Stuck: ${phone.name} neither sent nor failed ${entity} ${recordId}`,
  );
}

/** Every saved write reached the server, or its author sees it or withdrew it. */
function findLostWrites({ ledger, phones, serverEntries }, appliedMarkers) {
  const queuedMarkers = new Map(
    phones.map((phone) => [phone, new Set(phone.getState().items.flatMap(getItemMarkers))]),
  );
  const isAccountedFor = ({ phone, method, id, marker }) =>
    appliedMarkers.has(marker) ||
    queuedMarkers.get(phone).has(marker) ||
    ledger.conflictMarkers.has(marker) ||
    ledger.withdrawnMarkers.has(marker) ||
    (method === 'deleteRecord' && !serverEntries.has(id));
  return ledger.savedWrites
    .filter((write) => !isAccountedFor(write))
    .map(
      ({ phone, method, entity, marker }) => `Lost: ${phone.name} ${method} ${entity} ${marker}`,
    );
}

/** No write is applied twice, or applied and then reported to its author as a conflict. */
function findRepeatedWrites({ ledger, changes }, appliedMarkers) {
  const upsertMarkers = changes.filter(({ record }) => record).flatMap(({ markers }) => markers);
  const ownConflicts = ledger.savedWrites.filter(
    ({ method, marker }) =>
      method !== 'deleteRecord' &&
      appliedMarkers.has(marker) &&
      ledger.conflictMarkers.has(marker) &&
      !ledger.withdrawnMarkers.has(marker),
  );
  return [
    ...findRepeatedKeys(upsertMarkers).map((marker) => `Applied twice: ${marker}`),
    ...ownConflicts.map(({ entity, marker }) => `Conflict with itself: ${entity} ${marker}`),
  ];
}

/** A phone's saves of one JHA reach the server in the order in which they were made. */
function findReorderedWrites({ ledger, changes }) {
  const indexByMarker = new Map(
    changes.flatMap(({ markers }, index) => markers.map((marker) => [marker, index])),
  );
  const lastIndexByKey = new Map();
  return ledger.savedWrites
    .filter(({ entity, method }) => entity === 'jha' && method !== 'deleteRecord')
    .filter(({ marker }) => indexByMarker.has(marker))
    .flatMap(({ phone, id, marker }) => {
      const key = `${phone.name} ${id}`;
      const isReordered = indexByMarker.get(marker) < lastIndexByKey.get(key);
      lastIndexByKey.set(key, indexByMarker.get(marker));
      return isReordered ? [`Reordered: ${key} ${marker}`] : [];
    });
}

function findWrongSideEffects({ changes, sentMails }) {
  const getCreations = (entity) =>
    changes.filter((change) => change.entity === entity && change.isCreation);
  const hazardCounts = countBy(getCreations('hazard').map(({ id }) => id));
  const mailCounts = countBy(sentMails.map(({ to }) => to));
  const notifications = getCreations('notification').map(({ record }) => record);
  return [
    ...getCreations('inspection')
      .filter(({ id, record }) => {
        const expectedCount = record.result === 'fail' ? 1 : undefined;
        return hazardCounts.get(getInspectionHazardId(id)) !== expectedCount;
      })
      .map(({ id }) => `Side effect: inspection ${id} has a wrong number of hazards`),
    ...getCreations('invite')
      .filter(({ record, markers }) => markers.length > 0 && mailCounts.get(record.email) !== 1)
      .map(({ id }) => `Side effect: invite ${id} was not mailed exactly once`),
    ...findRepeatedKeys(
      notifications.map(
        ({ recipientId, targetId, title }) => `${recipientId} ${targetId} ${title}`,
      ),
    ).map((key) => `Side effect: repeated notification ${key}`),
  ];
}

/** @param {object} state `phones`, `ledger`, `serverEntries`, committed `changes` and `sentMails`. */
export function findViolations(state) {
  const { phones, ledger, serverEntries, changes } = state;
  for (const phone of phones) phone.getState().notices.forEach(ledger.recordNotice);
  const appliedMarkers = new Set(changes.flatMap((change) => change.markers));
  return [
    ...phones.flatMap((phone) => findDivergence(phone, serverEntries)),
    ...phones.flatMap(findStuckItems),
    ...findLostWrites(state, appliedMarkers),
    ...findRepeatedWrites(state, appliedMarkers),
    ...findReorderedWrites(state),
    ...findWrongSideEffects(state),
  ];
}
