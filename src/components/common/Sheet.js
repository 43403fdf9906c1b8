import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing, useTheme } from '../../theme';
import { ConfirmPanel, DISCARD_QUESTION } from './ConfirmDialog';
import { FormContext } from './formErrors';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Overlay } from './Overlay';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';

function SheetPanel({ title, onClose, footer, isScrollable = true, isHidden, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Stack
      gap="sm"
      style={[
        styles.sheet,
        { backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.lg },
        isHidden && styles.hidden,
      ]}
    >
      <Row style={styles.header}>
        <Text flex variant="subtitle" role="heading">
          {title}
        </Text>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </Row>
      {isScrollable ? (
        <SheetScrollView contentStyle={styles.section}>{children}</SheetScrollView>
      ) : (
        children
      )}
      {Boolean(footer) && <Stack style={styles.section}>{footer}</Stack>}
    </Stack>
  );
}

/**
 * A bottom sheet. Its children are mounted only while it is visible. With `hasChanges`, closing it
 * asks first. `question` (the props of `ConfirmDialog`) takes the sheet's place in the same modal,
 * because iOS cannot reliably dismiss two modals at once.
 */
export function Sheet({
  isVisible = true,
  onClose,
  hasChanges = false,
  question,
  form = null,
  ...panelProps
}) {
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);

  function requestClose() {
    Keyboard.dismiss();
    if (hasChanges) setIsAskingToDiscard(true);
    else onClose();
  }

  const discardQuestion = isAskingToDiscard && {
    ...DISCARD_QUESTION,
    onCancel: () => setIsAskingToDiscard(false),
    onConfirm() {
      setIsAskingToDiscard(false);
      onClose();
    },
  };
  const openQuestion = question || discardQuestion;

  return (
    <Overlay
      isVisible={isVisible}
      label={panelProps.title}
      onClose={openQuestion ? openQuestion.onCancel : requestClose}
      justify={openQuestion ? 'center' : 'flex-end'}
    >
      <FormContext value={form}>
        <SheetPanel {...panelProps} isHidden={Boolean(openQuestion)} onClose={requestClose} />
      </FormContext>
      {openQuestion && <ConfirmPanel {...openQuestion} />}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  hidden: { display: 'none' },
  header: { paddingTop: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  section: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
