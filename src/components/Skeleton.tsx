import { useEffect } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radius, useTheme } from '../libs/theme';

const MAX_OPACITY = 0.6;
const MIN_OPACITY = 0.3;
const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width = '100%',
  height = 16,
  borderRadius = radius.sm,
  style,
}: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(MAX_OPACITY);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    const fade = withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.value = withRepeat(fade, -1, true);
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      testID="skeleton"
      style={[
        { width, height, borderRadius, backgroundColor: colors.borderStrong },
        pulseStyle,
        style,
      ]}
    />
  );
}
