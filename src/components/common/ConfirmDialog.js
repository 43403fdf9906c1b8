import { ScrollView, StyleSheet } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { Button, ButtonRow } from './Button';
import { Stack } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

export const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  confirmTitle: 'Discard',
  cancelTitle: 'Keep editing',
  isDestructive: true,
};

export function ConfirmPanel({
  title,
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}) {
  const { colors } = useTheme();
  return (
    <Stack gap="lg" style={[styles.dialog, { backgroundColor: colors.surface }]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Text variant="subtitle" role="heading">
          {title}
        </Text>
        {Boolean(message) && <Text color="textSecondary">{message}</Text>}
        {children}
      </ScrollView>
      <ButtonRow>
        <Button variant="secondary" title={cancelTitle} onPress={onCancel} />
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          title={confirmTitle}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Stack>
  );
}

/** Takes the props of `ConfirmPanel`. A sheet asks through its `question` prop instead. */
export function ConfirmDialog({ isVisible = true, ...question }) {
  return (
    <Overlay
      isVisible={isVisible}
      label={question.title}
      onClose={question.onCancel}
      justify="center"
    >
      <ConfirmPanel {...question} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { flexShrink: 1, margin: spacing.lg, padding: 20, borderRadius: radii.sheet },
  content: { gap: spacing.sm },
});
