import { type ReactNode, useState } from 'react';
import { DiscardSheet } from './DiscardSheet';
import { Sheet } from './Sheet';

interface FormSheetProps {
  title: string;
  hasUnsavedInput: boolean;
  onClose(): void;
  children: ReactNode;
}

/** An open sheet that asks before it closes over typed text. */
export function FormSheet({
  title,
  hasUnsavedInput,
  onClose,
  children,
}: FormSheetProps) {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Sheet
      isOpen
      title={title}
      onClose={hasUnsavedInput ? () => setIsConfirming(true) : onClose}
    >
      {children}
      <DiscardSheet
        isOpen={isConfirming}
        onDiscard={onClose}
        onKeepEditing={() => setIsConfirming(false)}
      />
    </Sheet>
  );
}
