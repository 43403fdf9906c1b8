import { Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from '../../theme';

/** A dimmed modal layer above the keyboard. Android back and a tap on the backdrop close it. */
export function Overlay({ isVisible, label, onClose, justify, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // Unmounting skips the closing animation, during which iOS cannot present another modal.
  if (!isVisible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[
          styles.layer,
          {
            justifyContent: justify,
            paddingTop: insets.top + spacing.xl,
            backgroundColor: colors.backdrop,
          },
        ]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
