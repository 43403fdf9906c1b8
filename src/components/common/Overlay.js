import { Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from '../../theme';
import { ModalWindow } from './ModalWindow';

const ENTRY_ANIMATION = {
  animationName: { from: { opacity: 0, transform: [{ translateY: 32 }] } },
  animationDuration: '180ms',
  animationTimingFunction: 'ease-out',
};

/** A dimmed modal layer above the keyboard. Android back and a tap on the backdrop close it. */
export function Overlay({ isVisible, label, onClose, justify, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  if (!isVisible) return null;
  return (
    <ModalWindow label={label} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, which a sheet already has as padding.
        keyboardVerticalOffset={-insets.bottom}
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
        <Animated.View style={[styles.panel, !isMotionReduced && ENTRY_ANIMATION]}>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 }, panel: { flexShrink: 1 } });
