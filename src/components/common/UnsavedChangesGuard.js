import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog, DISCARD_QUESTION } from './ConfirmDialog';

/** Asks before a screen that keeps no draft is left with changes. `form` is from `useForm`. */
export function UnsavedChangesGuard({ hasChanges, form }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (form.wasSubmitted()) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return (
    <ConfirmDialog
      {...DISCARD_QUESTION}
      isVisible={blockedAction !== null}
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
