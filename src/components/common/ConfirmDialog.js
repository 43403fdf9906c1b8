import { ScrollView, StyleSheet } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { Button, ButtonRow } from './Button';
import { Stack } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

export function ConfirmDialog({
  isVisible = true,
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
    <Overlay isVisible={isVisible} label={title} onClose={onCancel} justify="center">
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
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { flexShrink: 1, margin: spacing.lg, padding: 20, borderRadius: radii.sheet },
  content: { gap: spacing.sm },
});
