import { useCallback, useMemo } from 'react';
import { indexChecklists } from '../../domain/checklists';
import { getScannedTagKeys } from '../../domain/equipment';
import { compareEntries, createEquipmentEntry } from '../utils/equipmentEntries';
import { useRecords, useRecordsById } from './useRecords';
import { useSiteDate, useSiteDates, useSiteTimeZone } from './useSiteTime';

// A record keeps its identity until it changes, so a sync prepares only the items that it touched.
const entriesByRecord = new WeakMap();

function getEntry(equipment, timeZone, today) {
  const entry = entriesByRecord.get(equipment);
  if (entry?.timeZone !== timeZone || entry.today !== today) {
    entriesByRecord.set(equipment, createEquipmentEntry(equipment, timeZone, today));
  }
  return entriesByRecord.get(equipment);
}

export function useEquipmentEntry(equipment) {
  return getEntry(equipment, useSiteTimeZone(equipment.siteId), useSiteDate(equipment.siteId));
}

/** Returns an entry for every item on this phone, the most urgent first. */
export function useEquipmentEntries() {
  const equipment = useRecords('equipment');
  const sitesById = useRecordsById('site');
  const datesBySiteId = useSiteDates();
  return useMemo(
    () =>
      equipment
        // During a first pull, an item can arrive a page before its site.
        .filter(({ siteId }) => siteId in sitesById)
        .map((item) => getEntry(item, sitesById[item.siteId].timeZone, datesBySiteId[item.siteId]))
        .sort(compareEntries),
    [equipment, sitesById, datesBySiteId],
  );
}

/** Returns `findEquipment(code)`, which gives the item that a scanned or typed code names. */
export function useFindEquipment() {
  const equipment = useRecords('equipment');
  return useCallback(
    (code) =>
      getScannedTagKeys(code)
        .map((tagKey) => equipment.find((item) => item.tagKey === tagKey))
        .find(Boolean),
    [equipment],
  );
}

/** Returns the starter checklists, with the organization's own in their place, by category key. */
export function useChecklists() {
  const templates = useRecords('checklistTemplate');
  return useMemo(() => indexChecklists(templates), [templates]);
}
