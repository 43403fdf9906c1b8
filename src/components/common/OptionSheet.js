import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { matchesSearch } from '../../utils/matchesSearch';
import { Button } from './Button';
import { CheckboxRow } from './CheckboxRow';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Divider } from './Layout';
import { RowContent } from './RowContent';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { EmptyState } from './States';
import { Touchable } from './Touchable';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

function OptionRow({ option, isSelected, isMultiple, onPress }) {
  const contentProps = {
    title: option.label,
    titleVariant: 'strong',
    subtitle: option.description,
    left: option.left ?? (option.icon && <IconTile icon={option.icon} tone={option.tone} />),
  };
  if (isMultiple) {
    return <CheckboxRow isTrailing isChecked={isSelected} onChange={onPress} {...contentProps} />;
  }
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={option.label}
      accessibilityHint={option.description}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent
        trailing={isSelected && <Icon name="checkmark-circle" size={24} color="primary" />}
        {...contentProps}
      />
    </Touchable>
  );
}

function OptionList({ options, selectedValues, isMultiple, onSelect }) {
  const [query, setQuery] = useState('');
  return (
    <>
      {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
        <View style={styles.gutter}>
          <SearchField value={query} onChange={setQuery} />
        </View>
      )}
      <FlatList
        data={options.filter((option) => matchesSearch(query, option.label, option.description))}
        keyExtractor={(option) => String(option.value)}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.gutter}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon="search"
            title={query.trim() ? `Nothing matches “${query.trim()}”` : 'Nothing to choose'}
          />
        }
        renderItem={({ item }) => (
          <OptionRow
            option={item}
            isSelected={selectedValues.includes(item.value)}
            isMultiple={isMultiple}
            onPress={() => onSelect(item.value)}
          />
        )}
      />
    </>
  );
}

/** A sheet of choices, with a search box when the list is long. */
export function OptionSheet({ options, value, onChange, isMultiple = false, ...sheetProps }) {
  function selectValue(selectedValue) {
    if (!isMultiple) {
      sheetProps.onClose();
      onChange(selectedValue);
    } else if (value.includes(selectedValue)) {
      onChange(value.filter((otherValue) => otherValue !== selectedValue));
    } else {
      onChange([...value, selectedValue]);
    }
  }

  return (
    <Sheet
      isScrollable={false}
      footer={isMultiple && <Button title="Done" onPress={sheetProps.onClose} />}
      {...sheetProps}
    >
      <OptionList
        options={options}
        selectedValues={isMultiple ? value : [value]}
        isMultiple={isMultiple}
        onSelect={selectValue}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.lg },
  row: { minHeight: 54, justifyContent: 'center', paddingVertical: spacing.gap },
});
