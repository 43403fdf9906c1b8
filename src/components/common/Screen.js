import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from '../../theme';
import { FormContext } from './formErrors';
import { Stack } from './Layout';
import { ScreenFooter } from './ScreenFooter';
import { StackHeader, TabHeader } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';

/**
 * The frame of every screen: safe areas, header, scrolling content that avoids the keyboard, and a
 * `footer` pinned above the keyboard. `subheader` stays fixed below the header.
 */
export function Screen({
  isTab = false,
  isScrollable = true,
  subheader,
  footer,
  form = null,
  onRefresh,
  scrollRef,
  children,
  ...headerProps
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const { registerScrollView, registerContentView } = form ?? {};
  const Header = isTab ? TabHeader : StackHeader;
  // The tab bar already covers the bottom inset.
  const bottomInset = isTab ? 0 : insets.bottom;
  const topPadding = { paddingTop: isTab ? spacing.xxs : 14 };

  return (
    <FormContext value={form}>
      <View style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}>
        {headerProps.title !== undefined && <Header {...headerProps} />}
        {Boolean(subheader) && <Stack style={[styles.subheader, topPadding]}>{subheader}</Stack>}
        {isScrollable ? (
          <KeyboardAwareScrollView
            ref={scrollRef ?? registerScrollView}
            bottomOffset={(footer ? footerHeight : 0) + spacing.xl}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            style={styles.fill}
            contentContainerStyle={styles.grow}
          >
            <Stack
              ref={registerContentView}
              collapsable={false}
              style={[
                styles.content,
                !subheader && topPadding,
                { paddingBottom: spacing.xl + (footer ? 0 : bottomInset) },
              ]}
            >
              {children}
            </Stack>
          </KeyboardAwareScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {Boolean(footer) && (
          <ScreenFooter
            bottomInset={bottomInset}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </ScreenFooter>
        )}
      </View>
    </FormContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  subheader: { paddingHorizontal: spacing.lg, paddingBottom: spacing.gap },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
