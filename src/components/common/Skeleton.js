import Animated, { useReducedMotion } from 'react-native-reanimated';

import { RADIUS } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** A pulsing placeholder for content that is loading. */
export function Skeleton({ width = '100%', height = 16, radius = RADIUS.badge, style }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.fill },
        !isMotionReduced && PULSE_ANIMATION,
        style,
      ]}
    />
  );
}
