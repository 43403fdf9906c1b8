import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog, showErrorToast, TextLink } from '../common';

/** Deletes `draft`, from `useDraft`, after asking. Hidden until the user has entered something. */
export function DiscardDraftButton({ draft, title = 'Discard draft' }) {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  if (draft.saveState === 'unsaved') return null;
  return (
    <>
      <TextLink align="center" tone="danger" title={title} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={`${title}?`}
        message="What you entered here will be lost."
        confirmTitle="Discard"
        cancelTitle="Keep"
        onConfirm={() => draft.discard().then(() => navigation.goBack(), showErrorToast)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
