import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Divider } from './Layout';
import { RowContent } from './RowContent';
import { Text } from './Text';
import { Touchable } from './Touchable';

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
  const isIconShown = !useIsLargeText();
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
