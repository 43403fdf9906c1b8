import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { canDeleteAccount } from '../../../domain/entities/member';
import { ERROR_MESSAGES } from '../../config/messages';
import { useMember } from '../../hooks/useMember';
import { useIsSoloOrganization } from '../../hooks/useMembers';
import { useRecords } from '../../hooks/useRecords';
import { useSyncStatus } from '../../hooks/useSync';
import { deleteAccount } from '../../store/accountThunks';
import { formatCount } from '../../utils/formatCount';
import { ConfirmDialog, showErrorToast, showToast, TextLink } from '../common';

function describeConsequences(member, isSolo) {
  if (!member) return 'Your sign-in and passkeys are deleted. This can’t be undone.';
  const recordsNote = isSolo
    ? 'Nobody will be able to open your organization’s records again, so export what you need first.'
    : 'Your name stays on the records you submitted.';
  return `Your sign-in, passkeys and drafts are deleted. ${recordsNote} This can’t be undone.`;
}

export function DeleteAccountLink() {
  const dispatch = useDispatch();
  const member = useMember();
  const members = useRecords('member');
  const isSolo = useIsSoloOrganization();
  const { pendingCount, failedCount } = useSyncStatus();
  const [isConfirming, setIsConfirming] = useState(false);

  function findRefusal() {
    const unsentCount = pendingCount + failedCount;
    if (unsentCount > 0)
      return `Send or discard ${formatCount(unsentCount, 'unsent record')} first.`;
    return member && !canDeleteAccount(member, members) ? ERROR_MESSAGES.last_admin : null;
  }

  function askToConfirm() {
    const message = findRefusal();
    if (message) showToast({ tone: 'warning', title: 'Can’t delete your account yet', message });
    else setIsConfirming(true);
  }

  async function confirmDeletion() {
    try {
      await dispatch(deleteAccount());
      showToast({ title: 'Your account was deleted' });
    } catch (error) {
      setIsConfirming(false);
      showErrorToast(error);
    }
  }

  return (
    <>
      <TextLink align="center" tone="danger" title="Delete account" onPress={askToConfirm} />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title="Delete your account?"
        message={describeConsequences(member, isSolo)}
        confirmTitle="Delete for good"
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
