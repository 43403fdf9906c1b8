import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Logo, Stack, Text } from '../common';

/** The top of the screens that come before the tabs. */
export function WelcomeHeader({ title, message }) {
  return (
    <Stack style={styles.header}>
      <Logo size={72} />
      <Text variant="number" role="heading" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 56, paddingBottom: spacing.xl },
  title: { marginTop: spacing.md, fontSize: 34, lineHeight: 40, letterSpacing: -1 },
  message: { fontSize: 17, lineHeight: 25 },
});
