import { useMemo } from 'react';
import { useEquipmentEntries } from '../../hooks/useEquipment';
import { compareEntryNames } from '../../utils/equipmentEntries';
import { joinDetails } from '../../utils/joinDetails';
import { SelectField } from '../common';

/** Chooses an item at `siteId`, or at any site without it. Retired items are not offered. */
export function EquipmentField({ siteId, value, ...selectProps }) {
  const entries = useEquipmentEntries();
  const options = useMemo(() => {
    const isAvailable = (item) => item.status !== 'retired' && (!siteId || item.siteId === siteId);
    return entries
      .filter(({ id, equipment }) => isAvailable(equipment) || id === value)
      .sort(compareEntryNames)
      .map(({ id, equipment }) => ({
        value: id,
        label: equipment.name,
        description: joinDetails(equipment.tagCode, equipment.category),
      }));
  }, [entries, siteId, value]);
  return (
    <SelectField
      label="Equipment"
      icon="construct-outline"
      placeholder="Choose an item"
      hint={options.length === 0 && 'No equipment here yet. Admins add it on the Equipment tab.'}
      options={options}
      value={value}
      {...selectProps}
    />
  );
}
