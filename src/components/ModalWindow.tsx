import { createContext, type ReactNode, useContext } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { IosWindowOverlay } from '../device/windowOverlay/IosWindowOverlay';
import { FontScaleLimitContext } from './FontScaleLimitContext';
import { ToastOutlet } from './ToastOutlet';

interface ModalWindowProps {
  label?: string;
  animationType: 'none' | 'slide';
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

const IsInModalContext = createContext(false);

/** A native edge-to-edge window, which needs its own gesture root. */
export function ModalWindow({
  label,
  animationType,
  onClose,
  children,
}: ModalWindowProps) {
  const isNested = useContext(IsInModalContext);
  const content = (
    <GestureHandlerRootView onAccessibilityEscape={onClose} style={styles.root}>
      {/* The control that opens the window may be in a bar, which has a limit. */}
      <FontScaleLimitContext value={Infinity}>{children}</FontScaleLimitContext>
      <ToastOutlet />
    </GestureHandlerRootView>
  );

  if (isNested && Platform.OS === 'ios') {
    return <IosWindowOverlay>{content}</IosWindowOverlay>;
  }
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      onRequestClose={() => onClose()}
    >
      <IsInModalContext value>{content}</IsInModalContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
