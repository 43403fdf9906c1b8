import { Children, Fragment } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../theme';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Divider } from './Layout';
import { RowContent } from './RowContent';
import { Text } from './Text';
import { Touchable } from './Touchable';

// With larger text, long words need the width that the decorative icon takes.
const MAX_FONT_SCALE_WITH_ICON = 1.5;

/** A card of rows with a divider between each two. */
export function ListGroup({ children }) {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export function ListRow({ icon, tone, value, onPress, label, ...contentProps }) {
  const isIconShown = useWindowDimensions().fontScale <= MAX_FONT_SCALE_WITH_ICON;
  return (
    <Touchable onPress={onPress} label={label} style={styles.row}>
      <RowContent
        left={icon && isIconShown && <IconTile icon={icon} tone={tone} />}
        right={value !== undefined && <Text variant="secondary">{value}</Text>}
        hasChevron={Boolean(onPress)}
        {...contentProps}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: spacing.xxs },
  row: { minHeight: 58, justifyContent: 'center', paddingVertical: spacing.gap },
});
