import { useHasPermission } from '../../hooks/useMember';
import { Button, Sheet, Text } from '../common';

export function UnknownTagSheet({ tagCode, onSearch, onCreate, onClose }) {
  const canManage = useHasPermission('manageEquipment');
  return (
    <Sheet
      title="No item has this tag"
      onClose={onClose}
      footer={
        <>
          {canManage && <Button icon="add" title="Add as new equipment" onPress={onCreate} />}
          <Button variant="secondary" icon="search" title="Search equipment" onPress={onSearch} />
          <Button variant="secondary" icon="scan" title="Scan again" onPress={onClose} />
        </>
      }
    >
      <Text variant="title">{tagCode}</Text>
      {!canManage && (
        <Text color="textSecondary">
          It may belong to another site. Ask an admin to add or move it.
        </Text>
      )}
    </Sheet>
  );
}
