import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ConfirmSheet';
import { Sheet } from '../Sheet';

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
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Sheet
      isOpen
      title={title}
      onClose={hasUnsavedInput ? () => setIsConfirming(true) : onClose}
    >
      {children}
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('discardChanges.title')}
        message={t('discardChanges.message')}
        confirmLabel={t('actions.discard')}
        cancelLabel={t('actions.keepEditing')}
        isDestructive
        onConfirm={onClose}
        onClose={() => setIsConfirming(false)}
      />
    </Sheet>
  );
}
