import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { spacing, useTheme } from '../../theme';
import { useIsDoubleTapGuardActive } from './DoubleTapGuard';
import { Stack } from './Layout';

/** A screen's main actions, pinned above the home bar or the keyboard. */
export function ScreenFooter({ bottomInset, onLayout, children }) {
  const { colors } = useTheme();
  const isDoubleTapGuardActive = useIsDoubleTapGuardActive();
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View
        onLayout={onLayout}
        style={[
          styles.footer,
          { backgroundColor: colors.surface, borderTopColor: colors.border },
          { paddingBottom: bottomInset + spacing.md },
        ]}
      >
        <Stack collapsable={false} style={isDoubleTapGuardActive && styles.inert}>
          {children}
        </Stack>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, borderTopWidth: 1 },
  inert: { pointerEvents: 'none' },
});
