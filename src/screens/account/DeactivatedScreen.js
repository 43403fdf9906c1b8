import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  Banner,
  Button,
  ConfirmDialog,
  EmptyState,
  Screen,
  showErrorToast,
} from '../../components/common';
import { useServices } from '../../hooks/useServices';
import { signOut } from '../../store/sessionThunks';
import { selectSession } from '../../store/slices/sessionSlice';
import { formatCount } from '../../utils/formatCount';
import { formatUnsentRecords, listUnsentRecords } from '../../utils/formatUnsentWork';

export function DeactivatedScreen() {
  const dispatch = useDispatch();
  const { clock, shareText } = useServices();
  const { email, unsentWork } = useSelector(selectSession);
  const records = unsentWork ? listUnsentRecords(unsentWork) : [];
  const [isConfirming, setIsConfirming] = useState(false);

  const confirmSignOut = () => dispatch(signOut()).catch(showErrorToast);

  const shareRecords = () =>
    shareText({
      title: `Unsent Midrail records from ${email}`,
      message: formatUnsentRecords(records, clock.getTimeZone()),
    }).catch(showErrorToast);

  return (
    <Screen
      footer={
        <>
          {records.length > 0 && (
            <Button icon="share-outline" title="Share unsent records" onPress={shareRecords} />
          )}
          <Button
            variant="secondary"
            title="Sign out"
            onPress={records.length > 0 ? () => setIsConfirming(true) : confirmSignOut}
          />
        </>
      }
    >
      <EmptyState
        icon="person-remove-outline"
        title="Your account was deactivated"
        message="Your organization’s records were removed from this phone. If this is a mistake, ask your admin to reactivate you, then sign in again."
      />
      {records.length > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(records.length, 'record was', 'records were')} never sent`}
          message="Share the text with your supervisor so that it isn’t lost. Photos are not included."
        />
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={`Sign out and leave ${formatCount(records.length, 'unsent record')}?`}
        message="You can’t share unsent records after signing out. They are sent only if your admin reactivates you."
        confirmTitle="Yes, sign out"
        onConfirm={confirmSignOut}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
