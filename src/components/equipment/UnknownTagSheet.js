import { LIMITS } from '../../../domain/limits';
import { OVERLONG_CODE_MESSAGE } from '../../config/equipment';
import { useHasPermission } from '../../hooks/useMember';
import { Button, Sheet, Text } from '../common';

export function UnknownTagSheet({ tagCode, onSearch, onCreate, onClose }) {
  const canManage = useHasPermission('manageEquipment');
  const canBeTag = tagCode.length <= LIMITS.titleLength;
  const canCreate = canBeTag && canManage;
  return (
    <Sheet
      title="No item has this tag"
      onClose={onClose}
      footer={
        <>
          {canCreate && <Button icon="add" title="Add as new item" onPress={onCreate} />}
          {canBeTag && (
            <Button variant="secondary" icon="search" title="Search equipment" onPress={onSearch} />
          )}
          <Button
            variant={canCreate ? 'secondary' : 'primary'}
            icon="scan"
            title="Scan again"
            onPress={onClose}
          />
        </>
      }
    >
      <Text variant="title" numberOfLines={3}>
        {tagCode}
      </Text>
      {!canBeTag && <Text color="textSecondary">{OVERLONG_CODE_MESSAGE}</Text>}
      {canBeTag && !canManage && (
        <Text color="textSecondary">
          It may belong to another site. Ask an admin to add or move it.
        </Text>
      )}
    </Sheet>
  );
}
