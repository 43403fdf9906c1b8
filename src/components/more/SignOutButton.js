import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useSyncStatus } from '../../hooks/useSync';
import { signOut } from '../../store/sessionThunks';
import { formatCount } from '../../utils/formatCount';
import { Button, ConfirmDialog, showErrorToast } from '../common';

function describeUnsentWork(unsentCount) {
  if (unsentCount === 0) return 'You’ll need a connection to sign in again.';
  return `${formatCount(unsentCount, 'record hasn’t', 'records haven’t')} been sent yet. Unsent work stays on this phone and is sent when you sign in again.`;
}

export function SignOutButton() {
  const dispatch = useDispatch();
  const { pendingCount, failedCount } = useSyncStatus();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="log-out-outline"
        title="Sign out"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Sign out?"
        message={describeUnsentWork(pendingCount + failedCount)}
        confirmTitle="Yes, sign out"
        onConfirm={() => dispatch(signOut()).catch(showErrorToast)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
