import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, Touchable } from '../components/common';
import { spacing, useTheme } from '../theme';

const TAB_ICONS = {
  Home: 'home',
  Tasks: 'checkbox',
  Report: 'add-circle',
  Equipment: 'construct',
  More: 'ellipsis-horizontal-circle',
};

/** Sizes each tab to its label, so that "Equipment" is not clipped at 320 dp. */
export function TabBar({ state, navigation }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderTopColor: colors.border },
        { paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        const icon = TAB_ICONS[route.name];
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={route.name}
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <Text variant="tab" color={color}>
              {route.name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flexGrow: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
});
