import { StyleSheet, View } from 'react-native';
import { radii, scoreCardTheme, spacing, ThemeContext, useTheme } from '../../theme';
import { Badge } from './Badge';
import { Row, Stack } from './Layout';
import { Text } from './Text';

/** The navy card for a headline figure. Everything inside it uses the dark palette. */
export function ScoreCard({ label, badge, value, unit, aside, children }) {
  const { colors } = useTheme();
  return (
    <Stack style={[styles.card, { backgroundColor: colors.scoreBackground }]}>
      <ThemeContext value={scoreCardTheme}>
        <Stack gap="none">
          <Row wrap justify="space-between">
            <Text variant="label" role="heading">
              {label}
            </Text>
            {badge && <Badge {...badge} />}
          </Row>
          <Row wrap justify="space-between" align="baseline">
            <Row accessible align="baseline" gap="xs">
              <Text variant="score">{value}</Text>
              {Boolean(unit) && (
                <Text variant="subtitle" color="textSecondary">
                  {unit}
                </Text>
              )}
            </Row>
            <View style={styles.aside}>
              {typeof aside === 'string' ? <Text variant="secondary">{aside}</Text> : aside}
            </View>
          </Row>
        </Stack>
        {children}
      </ThemeContext>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 20, paddingVertical: spacing.lg, borderRadius: radii.scoreCard },
  aside: { maxWidth: '100%' },
});
