import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { darkTheme, spacing, ThemeContext, TOUCH_TARGET } from '../../theme';
import { Button, IconButton, ModalWindow, Row, Text } from '../common';
import { Photo } from './Photo';

const MAX_SCALE = 4;
const SWIPE_DISTANCE = 60;

/** Pinch zooms. A drag moves a zoomed photo, and otherwise calls `onSwipe` with -1 or 1. */
function ZoomableView({ onSwipe, children }) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function moveWithinBounds(changeX, changeY) {
    const overflow = (scale.get() - 1) / 2;
    const { x, y } = offset.get();
    offset.set({
      x: clamp(x + changeX, -width * overflow, width * overflow),
      y: clamp(y + changeY, -height * overflow, height * overflow),
    });
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
      moveWithinBounds(0, 0);
    });
  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => moveWithinBounds(changeX, changeY))
    .onEnd(({ translationX }) => {
      const isSwipe = scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE;
      if (isSwipe) onSwipe(-Math.sign(translationX));
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.fill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

/** Shows photos full screen, dark in both themes. With `onRemove(key)`, one can be removed. */
export function PhotoViewer({ photoKeys, initialIndex, onClose, onRemove }) {
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const key = photoKeys[index];
  const title = `Photo ${index + 1} of ${photoKeys.length}`;
  const hasPhotoAt = (step) => photoKeys[index + step] !== undefined;
  const showPhotoAt = (step) => hasPhotoAt(step) && setIndex(index + step);
  const renderStepButton = (step, icon, label) =>
    photoKeys.length > 1 && (
      <IconButton
        variant="circle"
        icon={icon}
        label={label}
        isDisabled={!hasPhotoAt(step)}
        onPress={() => showPhotoAt(step)}
      />
    );

  return (
    <ModalWindow label="Photo viewer" onClose={onClose}>
      <StatusBar style="light" />
      <ThemeContext value={darkTheme}>
        {/* On Android a modal is outside the app's gesture root. */}
        <GestureHandlerRootView
          style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          <Row style={styles.header}>
            <Text flex variant="heading" align="center" role="heading">
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          <ZoomableView key={key} onSwipe={showPhotoAt}>
            <Photo photoKey={key} size="full" contentFit="contain" label={title} />
          </ZoomableView>
          <Row justify={photoKeys.length > 1 ? 'space-between' : 'center'} style={styles.footer}>
            {renderStepButton(-1, 'chevron-back', 'Previous photo')}
            {onRemove && (
              <Button
                isCompact
                variant="secondary"
                icon="trash-outline"
                title="Remove"
                label="Remove photo"
                onPress={() => onRemove(key)}
              />
            )}
            {renderStepButton(1, 'chevron-forward', 'Next photo')}
          </Row>
        </GestureHandlerRootView>
      </ThemeContext>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: darkTheme.colors.background },
  header: { padding: spacing.xs, paddingLeft: TOUCH_TARGET + spacing.md },
  footer: { padding: spacing.lg },
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
});
