import type { ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastOutlet } from './ToastOutlet';

interface ModalWindowProps {
  label?: string;
  animationType: 'none' | 'slide';
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** A native edge-to-edge window, which needs its own gesture root. */
export function ModalWindow({
  label,
  animationType,
  onClose,
  children,
}: ModalWindowProps) {
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      onRequestClose={() => onClose()}
    >
      <GestureHandlerRootView
        onAccessibilityEscape={onClose}
        style={styles.root}
      >
        {children}
        <ToastOutlet />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
