import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { canReturnToService } from '../../../domain/equipment';
import { updateRecord } from '../../store/slices/recordsSlice';
import {
  Button,
  ConfirmDialog,
  ListGroup,
  ListRow,
  SectionHeader,
  showErrorToast,
  showToast,
} from '../common';

function useSetStatus(equipment) {
  const dispatch = useDispatch();
  return (status, toastTitle) =>
    dispatch(updateRecord('equipment', equipment.id, { status })).then(
      () => showToast({ title: toastTitle }),
      showErrorToast,
    );
}

export function ReturnToServiceButton({ equipment }) {
  const setStatus = useSetStatus(equipment);
  return (
    <Button title="Return to service" onPress={() => setStatus('in_service', 'Back in service')} />
  );
}

/** An admin's changes to an item, other than its return to service. */
export function EquipmentStatusActions({ equipment, onEdit }) {
  const setStatus = useSetStatus(equipment);
  const [isConfirmingRetirement, setIsConfirmingRetirement] = useState(false);
  const { status } = equipment;

  function retireItem() {
    setIsConfirmingRetirement(false);
    return setStatus('retired', 'Item retired');
  }

  const restoreItem = () =>
    setStatus(canReturnToService(equipment) ? 'in_service' : 'out_of_service', 'Item restored');

  return (
    <>
      <SectionHeader title="Manage" />
      <ListGroup>
        <ListRow icon="swap-horizontal-outline" title="Edit or move" onPress={onEdit} />
        {status === 'in_service' && (
          <ListRow
            icon="close-circle-outline"
            title="Take out of service"
            hasChevron={false}
            onPress={() => setStatus('out_of_service', 'Taken out of service')}
          />
        )}
        {status === 'retired' ? (
          <ListRow
            icon="arrow-undo-outline"
            title="Restore"
            hasChevron={false}
            onPress={restoreItem}
          />
        ) : (
          <ListRow
            icon="archive-outline"
            title="Retire"
            hasChevron={false}
            onPress={() => setIsConfirmingRetirement(true)}
          />
        )}
      </ListGroup>
      <ConfirmDialog
        isVisible={isConfirmingRetirement}
        title={`Retire ${equipment.name}?`}
        message="It keeps its tag and history, and is no longer due for inspection. You can restore it later."
        confirmTitle="Retire item"
        onConfirm={retireItem}
        onCancel={() => setIsConfirmingRetirement(false)}
      />
    </>
  );
}
