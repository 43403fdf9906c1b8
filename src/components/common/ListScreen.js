import { FlashList } from '@shopify/flash-list';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { Chip, ChipRow } from './Chip';
import { FilterButton, getActiveFilters, resetFilters } from './FilterButton';
import { Row, Stack } from './Layout';
import { Screen } from './Screen';
import { SearchField } from './SearchField';
import { SectionHeader } from './SectionHeader';
import { SkeletonList } from './Skeleton';
import { EmptyState } from './States';
import { useRefreshControl } from './useRefreshControl';

function ListControls({ search, chips, filters }) {
  const filterButton = filters.length > 0 && <FilterButton filters={filters} />;
  const activeFilters = getActiveFilters(filters);
  return (
    <>
      {search && <SearchField right={filterButton} {...search} />}
      {!search && filterButton && <Row justify="flex-end">{filterButton}</Row>}
      {chips && <ChipRow {...chips} />}
      {activeFilters.length > 0 && (
        <ChipRow>
          {activeFilters.map((filter) => (
            <Chip
              key={filter.label}
              label={filter.options.find((option) => option.value === filter.value)?.label}
              trailingIcon="close"
              onPress={() => resetFilters([filter])}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}

function NoMatchesState({ search, isCompact }) {
  return (
    <View style={isCompact ? styles.compactState : styles.fullState}>
      <EmptyState
        icon="search"
        isCompact={isCompact}
        title={`Nothing matches “${search.value.trim()}”`}
        secondaryAction={{ title: 'Clear search', onPress: () => search.onChange('') }}
      />
    </View>
  );
}

/**
 * A `Screen` around a virtualized list. The caller filters `items`; an item with `sectionTitle`
 * renders as a section header. `header` and `listFooter` scroll with the list.
 */
export function ListScreen({
  items,
  renderItem,
  getKey = (item) => item.id,
  search,
  chips,
  filters = [],
  header,
  listFooter,
  empty,
  isLoading = false,
  onRefresh,
  onEndReached,
  ...screenProps
}) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  // Chips carry counts, which would read as zero until the records have loaded.
  const shownChips = isLoading ? undefined : chips;
  const hasControls = Boolean(search || shownChips || filters.length > 0);
  const contentStyle = {
    paddingHorizontal: spacing.lg,
    paddingTop: hasControls || screenProps.isTab ? 0 : 14,
    paddingBottom: spacing.lg + (screenProps.isTab || screenProps.footer ? 0 : insets.bottom),
  };
  const scrollProps = {
    refreshControl,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
  };
  // A compact state leaves the footer above the keyboard.
  const emptyContent = search?.value.trim() ? (
    <NoMatchesState search={search} isCompact={Boolean(listFooter)} />
  ) : (
    empty
  );

  return (
    <Screen
      isScrollable={false}
      subheader={
        hasControls && <ListControls search={search} chips={shownChips} filters={filters} />
      }
      {...screenProps}
    >
      {isLoading || items.length === 0 ? (
        <ScrollView contentContainerStyle={[styles.emptyContent, contentStyle]} {...scrollProps}>
          {header}
          {isLoading ? <SkeletonList /> : emptyContent}
          {!isLoading && listFooter}
        </ScrollView>
      ) : (
        <FlashList
          data={items}
          keyExtractor={(item) => item.sectionTitle ?? getKey(item)}
          getItemType={(item) => (item.sectionTitle ? 'section' : 'row')}
          renderItem={({ item }) => (
            <View style={styles.item}>
              {item.sectionTitle ? <SectionHeader title={item.sectionTitle} /> : renderItem(item)}
            </View>
          )}
          ListHeaderComponent={header ? <Stack style={styles.item}>{header}</Stack> : null}
          ListFooterComponent={listFooter ? <Stack>{listFooter}</Stack> : null}
          // A record added at the top has to appear, not be scrolled out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={onEndReached}
          contentContainerStyle={contentStyle}
          {...scrollProps}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1, gap: spacing.gap },
  compactState: { paddingTop: spacing.lg },
  fullState: { flexGrow: 1 },
  item: { paddingBottom: spacing.gap },
});
