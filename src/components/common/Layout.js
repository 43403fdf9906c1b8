import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, useTheme } from '../../theme';

/** Lays children out vertically. `gap` is a key of `spacing` or a number of dp. */
export function Stack({ gap = 'gap', align, justify, flex, style, ...viewProps }) {
  return (
    <View
      style={[
        { gap: spacing[gap] ?? gap, alignItems: align, justifyContent: justify },
        flex && styles.flex,
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Row({ gap = 'sm', align = 'center', wrap, style, ...stackProps }) {
  return (
    <Stack
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
      {...stackProps}
    />
  );
}

/** Equal columns that wrap below `minItemWidth`, which grows with the system's text size. */
export function Grid({ minItemWidth = 130, gap = 'gap', children }) {
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { flexBasis: minItemWidth * Math.max(1, fontScale) }];
  return (
    <Row wrap gap={gap} align="stretch">
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={cellStyle}>
          {child}
        </View>
      ))}
    </Row>
  );
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  flex: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  cell: { flexGrow: 1, flexShrink: 1 },
  divider: { height: 1 },
});
