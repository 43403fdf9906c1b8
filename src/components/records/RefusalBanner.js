import { useNavigation } from '@react-navigation/native';
import { getErrorMessage } from '../../config/messages';
import { Banner } from '../common';

/** Gives the server's reason for a failed outbox `item`, and links to its actions on Sync. */
export function RefusalBanner({ title, item }) {
  const navigation = useNavigation();
  return (
    <Banner
      tone="danger"
      title={title}
      message={getErrorMessage(item.lastError)}
      action={{ title: 'See your options', onPress: () => navigation.navigate('Sync') }}
    />
  );
}
