import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  isOpen: boolean;
  onDiscard: () => void;
  onKeepEditing: () => void;
}

export function DiscardSheet({
  isOpen,
  onDiscard,
  onKeepEditing,
}: DiscardSheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('discardChanges.title')}
      message={t('discardChanges.message')}
      confirmLabel={t('actions.discard')}
      cancelLabel={t('actions.keepEditing')}
      isDestructive
      onConfirm={onDiscard}
      onClose={onKeepEditing}
    />
  );
}
