import { StyleSheet } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { Icon, Row, RowContent, Stack, Text, Touchable } from '../common';

/** Texts that one tap adds. Each match is `{ text, subtitle? }`; without any, nothing is shown. */
export function MatchList({ title, icon, matches, onSelect }) {
  const { colors } = useTheme();
  if (matches.length === 0) return null;
  return (
    <Stack gap="none" style={[styles.list, { backgroundColor: colors.inputBackground }]}>
      <Row gap={6}>
        <Icon name={icon} size={14} />
        <Text variant="label">{title}</Text>
      </Row>
      {matches.map((match) => (
        <Touchable
          key={match.text}
          label={`Use “${match.text}”`}
          onPress={() => onSelect(match)}
          style={styles.match}
        >
          <RowContent
            left={<Icon name="add-circle" size={22} color="primary" />}
            title={match.text}
            titleVariant="body"
            subtitle={match.subtitle}
          />
        </Touchable>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  list: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderRadius: radii.row,
  },
  match: { justifyContent: 'center', paddingVertical: 6 },
});
