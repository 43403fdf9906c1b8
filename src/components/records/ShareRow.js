import { ActivityIndicator } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Icon, ListRow } from '../common';

/** A list row that shares a document, with a spinner until `onShare` settles. */
export function ShareRow({ title, onShare, ...rowProps }) {
  const [share, isSharing] = useAsyncAction(onShare);
  return (
    <ListRow
      title={title}
      label={title}
      trailing={isSharing ? <ActivityIndicator aria-hidden /> : <Icon name="share-outline" />}
      hasChevron={false}
      onPress={share}
      {...rowProps}
    />
  );
}
