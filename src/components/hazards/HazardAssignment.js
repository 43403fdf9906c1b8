import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useForm } from '../../hooks/useForm';
import { useHasPermission } from '../../hooks/useMember';
import { useGetMemberName, useIsSoloOrganization } from '../../hooks/useMembers';
import { useRecord } from '../../hooks/useRecords';
import { useSiteDate } from '../../hooks/useSiteTime';
import { updateRecord } from '../../store/slices/recordsSlice';
import { formatRelativeDate } from '../../utils/siteTime';
import { Badge, DatePickerDialog, ListGroup, ListRow, OptionSheet } from '../common';
import { useMemberOptions } from '../pickers/useMemberOptions';

/** The owner, due date and site. The first two change in place for those who may change them. */
export function HazardAssignment({ hazard, canEdit }) {
  const { ownerId, dueDate, siteId } = hazard;
  const dispatch = useDispatch();
  const form = useForm();
  const site = useRecord('site', siteId);
  const today = useSiteDate(siteId);
  const getMemberName = useGetMemberName();
  const ownerOptions = useMemberOptions(siteId, ownerId);
  const canAssign = useHasPermission('manageHazards') && canEdit;
  const isSolo = useIsSoloOrganization();
  const [openPicker, setOpenPicker] = useState(null);
  const isOverdue = hazard.status === 'open' && dueDate !== null && dueDate < today;

  const closePicker = () => setOpenPicker(null);
  const saveValues = (values) =>
    form.submit(() => dispatch(updateRecord('hazard', hazard.id, values)));

  return (
    <>
      <ListGroup>
        {!isSolo && (
          <ListRow
            icon="person-outline"
            title={ownerId ? getMemberName(ownerId) : 'No owner yet'}
            subtitle="Owner"
            onPress={canAssign ? () => setOpenPicker('owner') : undefined}
          />
        )}
        <ListRow
          icon="calendar-outline"
          title={dueDate ? formatRelativeDate(dueDate, today) : 'No due date'}
          subtitle="Due"
          right={isOverdue && <Badge tone="danger" icon="time" label="Overdue" />}
          onPress={canEdit ? () => setOpenPicker('dueDate') : undefined}
        />
        {site && <ListRow icon="location-outline" title={site.name} subtitle="Site" />}
      </ListGroup>
      <OptionSheet
        isVisible={openPicker === 'owner'}
        title="Owner"
        options={ownerOptions}
        value={ownerId}
        onChange={(nextOwnerId) => saveValues({ ownerId: nextOwnerId })}
        onClose={closePicker}
      />
      {openPicker === 'dueDate' && (
        <DatePickerDialog
          value={dueDate ?? today}
          onChange={(nextDueDate) => saveValues({ dueDate: nextDueDate })}
          onClose={closePicker}
        />
      )}
    </>
  );
}
