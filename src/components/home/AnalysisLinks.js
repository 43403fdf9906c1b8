import { useNavigation } from '@react-navigation/native';
import { ANALYSIS_ITEMS } from '../../config/moreMenu';
import { ListGroup, ListRow, SectionHeader } from '../common';

export function AnalysisLinks() {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title="Analysis" />
      <ListGroup>
        {ANALYSIS_ITEMS.map(({ route, ...rowProps }) => (
          <ListRow
            key={route}
            tone="info"
            onPress={() => navigation.navigate(route)}
            {...rowProps}
          />
        ))}
      </ListGroup>
    </>
  );
}
