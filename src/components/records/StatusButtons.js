import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useControlActions } from '../../hooks/useControlActions';
import { useForm } from '../../hooks/useForm';
import { updateRecord } from '../../store/slices/recordsSlice';
import { formatCount } from '../../utils/formatCount';
import { Button, ButtonRow, ConfirmDialog } from '../common';

/**
 * Changes the status of a hazard or an incident. Closing one with open actions asks first.
 *
 * @param {object} props
 * @param {object} props.transitions By current status, a list of `{ status, ...buttonProps }`.
 * @param {string} props.actionNoun What the screen calls an action, such as "control action".
 */
export function StatusButtons({ entity, record, transitions, actionNoun }) {
  const dispatch = useDispatch();
  const form = useForm();
  const openActions = useControlActions(`${entity}Id`, record.id).filter((action) => !action.done);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  function saveStatus(status) {
    setIsConfirmingClose(false);
    return form.submit(() => dispatch(updateRecord(entity, record.id, { status })));
  }

  const requestStatus = (status) =>
    status === 'closed' && openActions.length > 0 ? setIsConfirmingClose(true) : saveStatus(status);

  return (
    <>
      <ButtonRow>
        {transitions[record.status].map(({ status, ...buttonProps }) => (
          <Button key={status} onPress={() => requestStatus(status)} {...buttonProps} />
        ))}
      </ButtonRow>
      <ConfirmDialog
        isVisible={isConfirmingClose}
        title={`Close this ${entity}?`}
        message={`${formatCount(openActions.length, `${actionNoun} is`, `${actionNoun}s are`)} not done yet.`}
        confirmTitle="Close anyway"
        onConfirm={() => saveStatus('closed')}
        onCancel={() => setIsConfirmingClose(false)}
      />
    </>
  );
}
