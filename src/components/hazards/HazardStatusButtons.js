import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useForm } from '../../hooks/useForm';
import { updateRecord } from '../../store/slices/recordsSlice';
import { formatCount } from '../../utils/formatCount';
import { Button, ButtonRow, ConfirmDialog } from '../common';
import { useControlActions } from '../controlActions/ControlActions';

const REOPEN = { status: 'open', title: 'Reopen', variant: 'secondary' };

const TRANSITIONS = {
  open: [{ status: 'controlled', title: 'Mark as controlled' }],
  controlled: [REOPEN, { status: 'closed', title: 'Close hazard' }],
  closed: [REOPEN],
};

export function HazardStatusButtons({ hazard }) {
  const dispatch = useDispatch();
  const form = useForm();
  const openActions = useControlActions('hazardId', hazard.id).filter((action) => !action.done);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  function saveStatus(status) {
    setIsConfirmingClose(false);
    return form.submit(() => dispatch(updateRecord('hazard', hazard.id, { status })));
  }

  const requestStatus = (status) =>
    status === 'closed' && openActions.length > 0 ? setIsConfirmingClose(true) : saveStatus(status);

  return (
    <>
      <ButtonRow>
        {TRANSITIONS[hazard.status].map(({ status, ...buttonProps }) => (
          <Button key={status} onPress={() => requestStatus(status)} {...buttonProps} />
        ))}
      </ButtonRow>
      <ConfirmDialog
        isVisible={isConfirmingClose}
        title="Close this hazard?"
        message={`${formatCount(openActions.length, 'control action is', 'control actions are')} not done yet.`}
        confirmTitle="Close anyway"
        onConfirm={() => saveStatus('closed')}
        onCancel={() => setIsConfirmingClose(false)}
      />
    </>
  );
}
