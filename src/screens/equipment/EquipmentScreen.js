import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { createSearchMatcher } from '../../../domain/search';
import { Button, EmptyState, FilterButton, IconButton, ListScreen } from '../../components/common';
import { EquipmentRow } from '../../components/equipment/EquipmentRow';
import {
  createViewOptions,
  EQUIPMENT_VIEWS,
  getSectionTitle,
} from '../../components/equipment/equipmentViews';
import { NoEquipmentState } from '../../components/equipment/NoEquipmentState';
import { useEquipmentFilters } from '../../components/equipment/useEquipmentFilters';
import { useEquipmentEntries } from '../../hooks/useEquipment';
import { useHasPermission } from '../../hooks/useMember';
import { useIsLoadingRecords } from '../../hooks/useRecords';
import { useSyncNow } from '../../hooks/useSync';
import { addSectionHeaders } from '../../utils/listSections';

// In dp at the default text size. Below it, the search box and the scan button use shorter words.
const MIN_WIDTH_FOR_FULL_LABELS = 320;

/** The optional route parameter `query` fills in the search box. */
export function EquipmentScreen({ navigation, route }) {
  const entries = useEquipmentEntries();
  const canManage = useHasPermission('manageEquipment');
  const isLoading = useIsLoadingRecords();
  const syncNow = useSyncNow();
  const { width, fontScale } = useWindowDimensions();
  const { filters, filteredEntries, isSiteShown } = useEquipmentFilters(entries);
  const [query, setQuery] = useState('');
  const [view, setView] = useState('all');
  const [appliedParams, setAppliedParams] = useState();
  if (route.params !== appliedParams) {
    setAppliedParams(route.params);
    setQuery(route.params?.query ?? '');
    setView('all');
  }

  const { items, viewOptions } = useMemo(() => {
    const isMatch = createSearchMatcher(query);
    const matches = filteredEntries.filter((entry) => isMatch(entry.searchText));
    return {
      items: addSectionHeaders(matches.filter(EQUIPMENT_VIEWS[view].includes), getSectionTitle),
      viewOptions: createViewOptions(matches, view),
    };
  }, [filteredEntries, query, view]);

  const screenProps = { isTab: true, title: 'Equipment', onRefresh: syncNow };
  if (entries.length === 0) {
    return (
      <ListScreen {...screenProps} items={[]} isLoading={isLoading} empty={<NoEquipmentState />} />
    );
  }

  const isNarrow = width / fontScale < MIN_WIDTH_FOR_FULL_LABELS;
  const scanButton = (
    <Button
      icon="scan"
      title={isNarrow ? 'Scan' : 'Scan tag'}
      label="Scan tag"
      onPress={() => navigation.navigate('ScanTag')}
    />
  );
  return (
    <ListScreen
      {...screenProps}
      right={
        <>
          <FilterButton variant="circle" filters={filters} />
          {canManage && (
            <IconButton
              variant="circle"
              icon="add"
              label="Add equipment"
              onPress={() => navigation.navigate('EquipmentForm')}
            />
          )}
        </>
      }
      search={{
        value: query,
        onChange: setQuery,
        placeholder: isNarrow ? 'Search' : 'Name or tag',
        right: scanButton,
      }}
      chips={{ options: viewOptions, value: view, onChange: setView }}
      filters={filters}
      items={items}
      renderItem={(entry) => (
        <EquipmentRow
          entry={entry}
          isSiteShown={isSiteShown}
          onPress={() => navigation.navigate('EquipmentDetail', { id: entry.id })}
        />
      )}
      empty={<EmptyState icon="construct-outline" title="No equipment matches these filters" />}
    />
  );
}
