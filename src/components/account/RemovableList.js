import { useState } from 'react';
import { getErrorMessage } from '../../config/messages';
import { useCallApi } from '../../hooks/useRequest';
import { useIsOnline } from '../../hooks/useSync';
import {
  Banner,
  ConfirmDialog,
  IconButton,
  ListGroup,
  ListRow,
  showErrorToast,
  Skeleton,
  Text,
} from '../common';

/**
 * Shows what `request`, from `useCachedRequest`, lists. `describeItem(item)` returns `ListRow` props
 * and, for an item that can be removed, `removal`: `{ label, title, message, confirmTitle }`.
 */
export function RemovableList({ request, describeItem, deleteItem, removalIcon, emptyRow }) {
  const callApi = useCallApi();
  const isOnline = useIsOnline();
  const [selectedItem, setSelectedItem] = useState(null);

  async function removeSelectedItem() {
    await callApi(deleteItem, selectedItem.id).then(request.refresh, showErrorToast);
    setSelectedItem(null);
  }

  function renderRow(item) {
    const { removal, ...rowProps } = describeItem(item);
    const removeButton = removal && (
      <IconButton
        icon={removalIcon}
        label={removal.label}
        isDisabled={!isOnline}
        onPress={() => setSelectedItem(item)}
      />
    );
    return <ListRow key={item.id} trailing={removeButton} {...rowProps} />;
  }

  if (request.isLoading) return <Skeleton height={72} />;
  if (!request.data && !isOnline) {
    return <Text variant="secondary">Listed when you’re back online.</Text>;
  }
  if (!request.data) {
    return (
      <Banner
        tone="warning"
        message={getErrorMessage(request.error)}
        action={{ title: 'Try again', onPress: request.refresh }}
      />
    );
  }
  return (
    <>
      <ListGroup>
        {request.data.length > 0 ? request.data.map(renderRow) : <ListRow {...emptyRow} />}
      </ListGroup>
      {selectedItem && (
        <ConfirmDialog
          isDestructive
          {...describeItem(selectedItem).removal}
          onConfirm={removeSelectedItem}
          onCancel={() => setSelectedItem(null)}
        />
      )}
    </>
  );
}
