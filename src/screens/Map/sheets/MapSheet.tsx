import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { SheetBackground } from '../../../components/SheetBackground';
import { SheetHandle } from '../../../components/SheetHandle';
import { spacing } from '../../../libs/theme';

const HANDLE_HEIGHT = 20;

interface MapSheetProps {
  maxHeight: number;
  /** Reports the height of the whole content, which may exceed `maxHeight`. */
  onHeightChange(height: number): void;
  onClose(): void;
  children: ReactNode;
}

/** A sheet that leaves the map and the tab bar usable. */
export function MapSheet({
  maxHeight,
  onHeightChange,
  onClose,
  children,
}: MapSheetProps) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'android') {
        const listener = BackHandler.addEventListener(
          'hardwareBackPress',
          () => {
            onClose();
            return true;
          },
        );
        return () => listener.remove();
      }
    }, [onClose]),
  );

  return (
    <BottomSheet
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      enablePanDownToClose
      maxDynamicContentSize={maxHeight}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onClose={onClose}
    >
      <BottomSheetScrollView>
        <View
          onAccessibilityEscape={onClose}
          onLayout={({ nativeEvent: { layout } }) =>
            onHeightChange(layout.height + HANDLE_HEIGHT)
          }
          style={styles.content}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
