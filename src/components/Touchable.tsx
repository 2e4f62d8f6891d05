import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY } from '../libs/theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Ignores presses like `disabled`, but is not dimmed. */
  isBusy?: boolean;
}

/** A Pressable with the app's pressed and disabled appearance. */
export function Touchable({
  style,
  disabled,
  isBusy = false,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      {...pressableProps}
      disabled={disabled || isBusy}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
