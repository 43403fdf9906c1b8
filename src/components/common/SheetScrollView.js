import { useContext, useRef } from 'react';
import { ScrollView } from 'react-native';
import { spacing } from '../../theme';
import { FormContext } from './formErrors';
import { Stack } from './Layout';

/** Keeps the focused field in view when the keyboard shrinks the sheet, which iOS does not do. */
export function SheetScrollView({ contentStyle, children }) {
  const form = useContext(FormContext);
  const scrollViewRef = useRef(null);
  const contentViewRef = useRef(null);
  const focusedViewRef = useRef(null);
  const scrollOffsetRef = useRef(0);

  function revealFocusedView({ nativeEvent: { layout } }) {
    focusedViewRef.current?.measureLayout(contentViewRef.current, (_left, top, _width, height) => {
      const y = top + height + spacing.lg - layout.height;
      if (y > scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      ref={(view) => {
        scrollViewRef.current = view;
        form?.registerScrollView(view);
      }}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={(event) => (scrollOffsetRef.current = event.nativeEvent.contentOffset.y)}
      onLayout={revealFocusedView}
    >
      <Stack
        ref={(view) => {
          contentViewRef.current = view;
          form?.registerContentView(view);
        }}
        collapsable={false}
        onFocus={(event) => (focusedViewRef.current = event.target)}
        onBlur={() => (focusedViewRef.current = null)}
        style={contentStyle}
      >
        {children}
      </Stack>
    </ScrollView>
  );
}
