import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { deleteJhaDraft } from '../../store/jhaThunks';
import { ConfirmDialog, showErrorToast, TextLink } from '../common';

export function DeleteDraftLink({ id }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteDraft = () =>
    dispatch(deleteJhaDraft(id)).then(() => navigation.goBack(), showErrorToast);
  return (
    <>
      <TextLink
        align="center"
        tone="danger"
        icon="trash-outline"
        title="Delete draft"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title="Delete this draft?"
        message="Its steps and signatures will be lost, on your other phones too."
        confirmTitle="Delete"
        cancelTitle="Keep"
        onConfirm={deleteDraft}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
