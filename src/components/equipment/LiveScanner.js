import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { radii, spacing, useTheme } from '../../theme';
import { BRAND_COLORS } from '../../theme/palettes';
import { Card, EmptyState, IconButton } from '../common';
import { useCameraPermission } from './useCameraPermission';

function NoCameraCard(stateProps) {
  return (
    <Card>
      <EmptyState isCompact icon="videocam-off-outline" {...stateProps} />
    </Card>
  );
}

/** The camera with a torch, or the way to turn the camera on. `onScan` can fire on every frame. */
export function LiveScanner({ onScan }) {
  const { colors } = useTheme();
  const { openSettings, tagScanner } = useServices();
  const [permission, requestPermission] = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraError, setHasCameraError] = useState(false);

  if (permission === 'denied' || permission === 'blocked') {
    const action =
      permission === 'denied'
        ? { title: 'Allow camera', onPress: requestPermission }
        : { title: 'Open Settings', onPress: openSettings };
    return (
      <NoCameraCard
        title="Camera access is off"
        message="Turn it on to scan, or type the tag."
        action={action}
      />
    );
  }

  if (hasCameraError) {
    return (
      <NoCameraCard
        title="The camera didn’t start"
        message="Close any other app that uses it, or type the tag."
        action={{ title: 'Try again', onPress: () => setHasCameraError(false) }}
      />
    );
  }

  return (
    <View style={[styles.frame, { backgroundColor: colors.scoreBackground }]}>
      {permission === 'granted' && (
        <>
          <tagScanner.Viewfinder
            isTorchOn={isTorchOn}
            onScan={onScan}
            onError={() => setHasCameraError(true)}
          />
          <View style={styles.target} />
          <View style={styles.torch}>
            <IconButton
              variant="circle"
              icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              tone={isTorchOn ? 'info' : undefined}
              label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: radii.card, overflow: 'hidden' },
  target: {
    position: 'absolute',
    inset: '19%',
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: BRAND_COLORS.midrail,
    pointerEvents: 'none',
  },
  torch: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
