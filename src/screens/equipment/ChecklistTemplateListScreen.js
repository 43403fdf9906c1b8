import { getCategoryKey, getChecklist } from '../../../domain/checklists';
import { Badge, IconButton, ListGroup, ListRow, Screen, Text } from '../../components/common';
import { useChecklists } from '../../hooks/useEquipment';
import { useRecords } from '../../hooks/useRecords';
import { useSyncNow } from '../../hooks/useSync';
import { compareNames } from '../../utils/compare';
import { formatCount } from '../../utils/formatCount';
import { joinDetails } from '../../utils/joinDetails';

/** Returns each category that has a checklist or an item, by name, with its number of items. */
function listCategories(checklists, equipment) {
  const categories = new Map();
  for (const [key, { category }] of checklists) {
    categories.set(key, { key, category, itemCount: 0 });
  }
  for (const { category } of equipment) {
    const key = getCategoryKey(category);
    if (!categories.has(key)) categories.set(key, { key, category, itemCount: 0 });
    categories.get(key).itemCount += 1;
  }
  return [...categories.values()].sort((left, right) => compareNames(left.key, right.key));
}

export function ChecklistTemplateListScreen({ navigation }) {
  const checklists = useChecklists();
  const equipment = useRecords('equipment');
  const syncNow = useSyncNow();
  const openForm = (category) => navigation.navigate('ChecklistTemplateForm', { category });

  const describeChecks = (key, category) =>
    checklists.has(key)
      ? formatCount(getChecklist(checklists, category).items.length, 'check')
      : 'Uses the general checklist';

  return (
    <Screen
      title="Inspection checklists"
      right={<IconButton icon="add" label="New checklist" onPress={() => openForm()} />}
      onRefresh={syncNow}
    >
      <Text color="textSecondary">
        Each category has one checklist. Adapt the starters to the maker’s manual and your own
        rules.
      </Text>
      <ListGroup>
        {listCategories(checklists, equipment).map(({ key, category, itemCount }) => (
          <ListRow
            key={key}
            icon="list-outline"
            title={category}
            subtitle={joinDetails(
              describeChecks(key, category),
              itemCount > 0 && `Used by ${formatCount(itemCount, 'item')}`,
            )}
            right={Boolean(checklists.get(key)?.id) && <Badge label="Custom" tone="info" />}
            onPress={() => openForm(category)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
