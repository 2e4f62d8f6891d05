import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../libs/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading,
  error,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <AppText tone="muted" style={styles.message}>
        {message}
      </AppText>
      {error ? <Notice tone="error" message={error} /> : null}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('actions.cancel')}
        variant="secondary"
        onPress={onClose}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: -spacing.sm, marginBottom: spacing.sm },
});
