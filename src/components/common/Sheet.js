import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing, useTheme } from '../../theme';
import { FormContext } from './formErrors';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** A bottom sheet. Its children are mounted only while it is visible. */
export function Sheet({
  isVisible = true,
  title,
  onClose,
  footer,
  form = null,
  isScrollable = true,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { registerScrollView, registerContentView } = form ?? {};
  return (
    <Overlay isVisible={isVisible} label={title} onClose={onClose} justify="flex-end">
      <FormContext value={form}>
        <Stack
          gap="sm"
          style={[
            styles.sheet,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <Row style={styles.header}>
            <Text flex variant="subtitle" role="heading">
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          {isScrollable ? (
            <ScrollView ref={registerScrollView} keyboardShouldPersistTaps="handled">
              <Stack ref={registerContentView} collapsable={false} style={styles.section}>
                {children}
              </Stack>
            </ScrollView>
          ) : (
            children
          )}
          {Boolean(footer) && <Stack style={styles.section}>{footer}</Stack>}
        </Stack>
      </FormContext>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  header: { paddingTop: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  section: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
