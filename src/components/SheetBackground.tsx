import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { radius, shadow, useTheme } from '../libs/theme';

/** The library's background is focusable and has an untranslated label. */
export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { colors } = useTheme();

  return (
    <View
      style={[style, styles.background, { backgroundColor: colors.background }]}
    />
  );
}

const styles = StyleSheet.create({
  background: {
    ...shadow.sheet,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    pointerEvents: 'none',
  },
});
