import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../theme';
import { IconTile } from './IconTile';
import { Row, Stack } from './Layout';
import { Text } from './Text';

/** @param {{items: {id: string, icon: string, tone?: string, title: string, subtitle?: string}[]}} props */
export function Timeline({ items }) {
  const { colors } = useTheme();
  return (
    <View>
      {items.map((item, index) => {
        const hasNext = index < items.length - 1;
        return (
          <Row key={item.id} accessible gap="md" align="stretch">
            <Stack gap="none" align="center">
              <IconTile isRound icon={item.icon} tone={item.tone} size={28} />
              {hasNext && <View style={[styles.line, { backgroundColor: colors.border }]} />}
            </Stack>
            <Stack flex gap="none" style={hasNext && styles.spaced}>
              <Text variant="strong">{item.title}</Text>
              {Boolean(item.subtitle) && <Text variant="secondary">{item.subtitle}</Text>}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, width: 2 },
  spaced: { paddingBottom: spacing.md },
});
