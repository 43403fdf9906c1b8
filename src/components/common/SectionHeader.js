import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Row } from './Layout';
import { Text } from './Text';

export function SectionHeader({ title, right }) {
  return (
    <Row style={styles.header}>
      <Text flex variant="label" role="heading">
        {title}
      </Text>
      {right}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { marginTop: spacing.sm } });
