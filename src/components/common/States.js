import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Stack } from './Layout';
import { Text } from './Text';

/** Fills the screen, or with `isCompact` fits in a card. Actions are `Button` props. */
export function EmptyState({ icon, tone, title, message, action, secondaryAction, isCompact }) {
  return (
    <Stack gap={isCompact ? 'md' : 'lg'} style={isCompact ? styles.compact : styles.full}>
      <Stack align="center" gap={isCompact ? 'sm' : 'md'}>
        <IconTile isRound icon={icon} tone={tone} size={isCompact ? 48 : 84} />
        <Text variant={isCompact ? 'heading' : 'subtitle'} align="center" style={styles.title}>
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {Boolean(action || secondaryAction) && (
        <Stack>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        </Stack>
      )}
    </Stack>
  );
}

export function ErrorState({
  title = 'Something went wrong',
  message = 'Check your connection and try again.',
  onRetry,
  isCompact,
}) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={message}
      isCompact={isCompact}
      action={onRetry && { title: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}

export function NoPermissionState({ message = 'Ask an admin if you need it for your work.' }) {
  return (
    <EmptyState
      icon="lock-closed-outline"
      title="You don’t have access to this"
      message={message}
    />
  );
}

const styles = StyleSheet.create({
  full: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  title: { paddingHorizontal: spacing.lg },
  compact: { paddingVertical: spacing.sm },
});
