import Animated, { useReducedMotion } from 'react-native-reanimated';
import { radii, useTheme } from '../../theme';
import { Stack } from './Layout';

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

export function Skeleton({ height = 68, width }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        { height, width, borderRadius: radii.row, backgroundColor: colors.track },
        !isMotionReduced && PULSE_ANIMATION,
      ]}
    />
  );
}

export function SkeletonList({ heights = [68, 68, 68, 68] }) {
  return (
    <Stack accessible role="progressbar" aria-label="Loading">
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </Stack>
  );
}
