import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useFormat } from '../libs/i18n';
import type { TextVariant } from '../libs/theme';
import { AppText } from './AppText';

interface AnimatedAmountProps {
  /** In PLN. */
  value: number;
  variant?: TextVariant;
}

/** Pulses when `value` changes. Reanimated skips that under reduce motion. */
export function AnimatedAmount({
  value,
  variant = 'title',
}: AnimatedAmountProps) {
  const format = useFormat();
  const previousValue = useRef(value);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.value }],
  }));

  useEffect(() => {
    if (previousValue.current !== value) {
      previousValue.current = value;
      scale.value = withSequence(
        withTiming(1.1, { duration: 80 }),
        withSpring(1, { duration: 300, dampingRatio: 0.5 }),
      );
    }
  }, [scale, value]);

  return (
    <Animated.View style={[styles.amount, pulseStyle]}>
      <AppText variant={variant} isTabular aria-live="polite">
        {format.money(value)}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  amount: { alignSelf: 'flex-start' },
});
