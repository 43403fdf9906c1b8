import { useIsFocused } from '@react-navigation/native';
import { Modal } from 'react-native';
import { ToastHost } from './ToastHost';

/** An edge-to-edge native modal, shown while mounted. Android back calls `onClose`. */
export function ModalWindow({ label, onClose, children }) {
  // A modal would stay above a screen that opens over its own, as after a notification tap.
  if (!useIsFocused()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // While a modal animates away, iOS cannot present the next one or a system picker.
      animationType="none"
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
      <ToastHost />
    </Modal>
  );
}
