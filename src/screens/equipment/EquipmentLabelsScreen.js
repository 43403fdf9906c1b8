import { useMemo, useState } from 'react';
import { createSearchMatcher } from '../../../domain/search';
import {
  Button,
  CheckboxRow,
  EmptyState,
  ListGroup,
  ListScreen,
  SectionHeader,
  Text,
  TextLink,
} from '../../components/common';
import { useEquipmentFilters } from '../../components/equipment/useEquipmentFilters';
import {
  createLabelSheet,
  LABELS_PER_PAGE,
  MAX_LABEL_COUNT,
} from '../../documents/createLabelSheet';
import { useEquipmentEntries } from '../../hooks/useEquipment';
import { useIsLoadingRecords } from '../../hooks/useRecords';
import { useSharePdf } from '../../hooks/useSharePdf';
import { compareEntryNames } from '../../utils/equipmentEntries';
import { formatCount } from '../../utils/formatCount';
import { joinDetails } from '../../utils/joinDetails';

function ShareLabelsButton({ equipment }) {
  const sharePdf = useSharePdf();
  const count = equipment.length;
  const isOverLimit = count > MAX_LABEL_COUNT;
  const pages = formatCount(Math.ceil(count / LABELS_PER_PAGE), 'page');
  return (
    <>
      {isOverLimit && (
        <Text variant="secondary" tone="danger" align="center">
          Choose {MAX_LABEL_COUNT} items or fewer at a time.
        </Text>
      )}
      <Button
        icon="print-outline"
        title={
          count === 0 ? 'Choose items' : joinDetails(`Make ${formatCount(count, 'label')}`, pages)
        }
        isDisabled={count === 0 || isOverLimit}
        onPress={() => sharePdf((imprint) => createLabelSheet(equipment, imprint))}
      />
    </>
  );
}

export function EquipmentLabelsScreen() {
  const allEntries = useEquipmentEntries();
  const entries = useMemo(
    () =>
      allEntries.filter(({ equipment }) => equipment.status !== 'retired').sort(compareEntryNames),
    [allEntries],
  );
  const isLoading = useIsLoadingRecords();
  const { filters, filteredEntries } = useEquipmentFilters(entries);
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState(new Set());

  const isMatch = createSearchMatcher(query);
  const matches = filteredEntries.filter((entry) => isMatch(entry.searchText));
  const areAllSelected = matches.every(({ id }) => selectedIds.has(id));
  const selectedEquipment = entries
    .filter(({ id }) => selectedIds.has(id))
    .map(({ equipment }) => equipment);

  function setSelected(changedEntries, isSelected) {
    const nextIds = new Set(selectedIds);
    for (const { id } of changedEntries) {
      if (isSelected) nextIds.add(id);
      else nextIds.delete(id);
    }
    setSelectedIds(nextIds);
  }

  if (entries.length === 0) {
    const emptyState = (
      <EmptyState
        icon="qr-code-outline"
        title="No equipment to label yet"
        message="Add items on the Equipment tab first."
      />
    );
    return <ListScreen title="QR labels" items={[]} isLoading={isLoading} empty={emptyState} />;
  }

  return (
    <ListScreen
      title="QR labels"
      search={{ value: query, onChange: setQuery, placeholder: 'Name or tag' }}
      filters={filters}
      header={
        matches.length > 0 && (
          <SectionHeader
            title={formatCount(matches.length, 'item')}
            right={
              <TextLink
                title={areAllSelected ? 'Deselect all' : 'Select all'}
                onPress={() => setSelected(matches, !areAllSelected)}
              />
            }
          />
        )
      }
      items={matches}
      renderItem={(entry) => (
        <ListGroup>
          <CheckboxRow
            isTrailing
            title={entry.equipment.name}
            subtitle={joinDetails(entry.equipment.tagCode, entry.equipment.location)}
            isChecked={selectedIds.has(entry.id)}
            onChange={(isSelected) => setSelected([entry], isSelected)}
          />
        </ListGroup>
      )}
      empty={<EmptyState icon="qr-code-outline" title="No equipment matches these filters" />}
      isLoading={isLoading}
      footer={<ShareLabelsButton equipment={selectedEquipment} />}
    />
  );
}
