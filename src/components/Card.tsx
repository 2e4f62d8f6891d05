import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  getToneColors,
  radius,
  spacing,
  useTheme,
  type Tone,
} from '../libs/theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  tone?: Tone;
  onPress?: () => void;
  /** Replaces the content for screen readers when the card is pressable. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  tone = 'neutral',
  onPress,
  accessibilityLabel,
  style,
}: CardProps) {
  const { colors } = useTheme();
  const backgroundColor =
    tone === 'neutral' ? colors.card : getToneColors(colors, tone).background;
  const cardStyle = [styles.card, { backgroundColor }, style];

  if (!onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={cardStyle}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radius.md },
});
