import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { RowContent } from './RowContent';
import { Touchable } from './Touchable';

/** A list card with a status stripe. `children` go below the row, outside its touch target. */
export function StripeRow({ tone = 'neutral', onPress, label, children, ...contentProps }) {
  const { colors, tones } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <View style={[styles.stripe, { backgroundColor: tones[tone].indicator }]} />
      <Touchable onPress={onPress} label={label} style={styles.row}>
        <RowContent hasChevron={Boolean(onPress) && !contentProps.right} {...contentProps} />
      </Touchable>
      {Boolean(children) && <View style={styles.details}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.row, borderWidth: 1, overflow: 'hidden' },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  row: { justifyContent: 'center', paddingVertical: 13, paddingLeft: 18, paddingRight: 14 },
  details: {
    gap: spacing.sm,
    marginTop: -spacing.xs,
    paddingBottom: 13,
    paddingLeft: 18,
    paddingRight: 14,
  },
});
