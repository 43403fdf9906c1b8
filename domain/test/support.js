import { randomUUID } from 'node:crypto';
import { applyItem } from '../sync/applyItem.js';

export const FORBIDDEN = { code: 'forbidden' };
export const NOW = '2027-01-13T15:00:00.000Z';
export const site = { id: randomUUID() };

export const buildMember = (role, siteIds = [site.id]) => ({
  id: randomUUID(),
  role,
  siteIds,
  formerSiteIds: [],
});
export const worker = buildMember('worker');
export const supervisor = buildMember('supervisor');

/** Applies an upsert to a store that holds `site` and `records`, and returns the new record. */
export function applyUpsert(member, item, records = []) {
  const getRecord = (_entity, id) => [site, ...records].find((record) => record.id === id) ?? null;
  const store = { member, now: NOW, getRecord, isDeleted: () => false };
  return applyItem({ op: 'upsert', recordId: randomUUID(), ...item }, store)[0].next;
}
