import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET, useTheme } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function TabHeader({ title, eyebrow, onTitlePress, titleLabel, right }) {
  return (
    <Row style={styles.tabHeader}>
      <Touchable onPress={onTitlePress} label={titleLabel} style={styles.tabTitle}>
        {Boolean(eyebrow) && (
          <Text variant="secondary" maxFontSizeMultiplier={1.3}>
            {eyebrow}
          </Text>
        )}
        <Row gap="xs">
          <Text variant="title" role="heading" numberOfLines={2}>
            {title}
          </Text>
          {onTitlePress && <Icon name="chevron-down" size={18} />}
        </Row>
      </Touchable>
      <Row wrap justify="flex-end" style={styles.tabActions}>
        {right}
      </Row>
    </Row>
  );
}

/** A string `right` is shown as a status, such as "Saved". */
export function StackHeader({ title, right, onBack }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={[styles.stackHeader, { borderBottomColor: colors.border }]}>
      <View style={styles.side}>
        {(onBack || navigation.canGoBack()) && (
          <IconButton icon="chevron-back" label="Back" onPress={onBack ?? navigation.goBack} />
        )}
      </View>
      <Text
        flex
        variant="heading"
        role="heading"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        style={styles.stackTitle}
      >
        {title}
      </Text>
      <Row gap="none" justify="flex-end" style={styles.side}>
        {typeof right === 'string' ? (
          <Text variant="secondary" style={styles.status}>
            {right}
          </Text>
        ) : (
          right
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  tabHeader: { minHeight: 64, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  tabTitle: { flex: 1, justifyContent: 'center' },
  tabActions: { maxWidth: '62%' },
  stackHeader: {
    minHeight: 54,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderBottomWidth: 1,
  },
  stackTitle: { paddingVertical: spacing.xxs },
  side: { minWidth: TOUCH_TARGET + spacing.lg, maxWidth: '40%' },
  status: { paddingLeft: spacing.sm, paddingRight: spacing.md },
});
