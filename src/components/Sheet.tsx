import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from '../libs/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalWindow } from './ModalWindow';
import { SheetBackground } from './SheetBackground';
import { SheetHandle } from './SheetHandle';

interface SheetProps {
  isOpen: boolean;
  /** A request: the sheet stays open until `isOpen` becomes false. */
  onClose: () => void;
  title: string;
  children: ReactNode;
}

/**
 * A modal bottom sheet. iOS presents one modal per parent, so a sheet that
 * opens above another modal must be rendered as its child.
 */
export function Sheet({ isOpen, ...sheetProps }: SheetProps) {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet({ onClose, title, children }: Omit<SheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [swipeCount, setSwipeCount] = useState(0);
  const [containerHeight, setContainerHeight] = useState<number>();

  // After its container shrinks, as it does for the keyboard, the library ignores
  // a move to position 0. The gap keeps a full-height sheet below that position.
  const maxHeight =
    containerHeight && containerHeight - insets.top - spacing.sm;

  // Still being mounted after a swipe down means that the parent refused it.
  useEffect(() => {
    if (swipeCount > 0) {
      sheetRef.current?.expand();
    }
  }, [swipeCount]);

  function handleSwipeDown() {
    onClose();
    setSwipeCount(count => count + 1);
  }

  return (
    <ModalWindow label={title} animationType="none" onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: colors.backdrop }]}
      >
        <View
          onLayout={event =>
            setContainerHeight(event.nativeEvent.layout.height)
          }
          style={styles.fill}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => onClose()}
            style={styles.fill}
          />
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityLabel={null}
            accessibilityRole={null}
            enablePanDownToClose
            topInset={insets.top}
            maxDynamicContentSize={maxHeight}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            onClose={handleSwipeDown}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View
                style={[
                  styles.content,
                  { paddingBottom: insets.bottom + spacing.lg },
                ]}
              >
                <View style={styles.titleRow}>
                  <AppText role="heading" variant="heading" style={styles.fill}>
                    {title}
                  </AppText>
                  <IconButton
                    icon="close"
                    label={t('actions.close')}
                    onPress={onClose}
                    style={styles.closeButton}
                  />
                </View>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  closeButton: { marginRight: -10 },
});
