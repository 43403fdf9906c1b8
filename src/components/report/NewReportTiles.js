import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { NEW_REPORT_TILES } from '../../config/reportMenu';
import { Card, Grid, IconTile, Row, Stack, Text } from '../common';

// At the default text size, two columns in this width fit "Observation" in a wide font too.
const MIN_TWO_COLUMN_WIDTH = 350;

function Tile({ icon, tone, title, description, route, isWide }) {
  const navigation = useNavigation();
  const Layout = isWide ? Row : Stack;
  return (
    <Card
      label={`${title}. ${description}`}
      onPress={() => navigation.navigate(route)}
      style={styles.tile}
    >
      <Layout gap={isWide ? 'md' : 'gap'}>
        <IconTile icon={icon} tone={tone} size={42} />
        <Stack flex={isWide} gap="xxs">
          <Text variant="heading">{title}</Text>
          <Text variant="secondary">{description}</Text>
        </Stack>
      </Layout>
    </Card>
  );
}

/** Two columns of tiles, or one of full-width rows where a title would not fit a column. */
export function NewReportTiles() {
  const { width, fontScale } = useWindowDimensions();
  const isOneColumn = width / fontScale < MIN_TWO_COLUMN_WIDTH;
  const tiles = NEW_REPORT_TILES.map((tile) => (
    <Tile key={tile.route} isWide={isOneColumn} {...tile} />
  ));
  return isOneColumn ? <Stack>{tiles}</Stack> : <Grid>{tiles}</Grid>;
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, paddingVertical: 14 } });
