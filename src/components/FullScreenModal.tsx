import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ModalWindow } from './ModalWindow';

interface FullScreenModalProps {
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function FullScreenModal({
  isOpen,
  onClose,
  children,
}: FullScreenModalProps) {
  const isMotionReduced = useReducedMotion();

  if (!isOpen) {
    return null;
  }
  return (
    <ModalWindow
      animationType={isMotionReduced ? 'none' : 'slide'}
      onClose={onClose}
    >
      {children}
    </ModalWindow>
  );
}
