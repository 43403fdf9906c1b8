import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Row } from './Layout';
import { Text } from './Text';

export function SectionHeader({ title, right }) {
  return (
    <Row wrap style={styles.header}>
      <Text variant="label" role="heading" style={styles.title}>
        {title}
      </Text>
      {right}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.sm, rowGap: spacing.gap },
  title: { flexGrow: 1 },
});
