import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

/**
 * Asks before the screen closes by any route while `hasUnsavedInput` is true.
 * After a save, navigate from an effect, once the prop has become false.
 */
export function DiscardGuard({
  hasUnsavedInput,
}: {
  hasUnsavedInput: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedInput, ({ data }) =>
    setPendingAction(data.action),
  );

  function discardInput() {
    setPendingAction(null);
    if (pendingAction) {
      navigation.dispatch(pendingAction);
    }
  }

  return (
    <ConfirmSheet
      isOpen={pendingAction !== null}
      title={t('discardChanges.title')}
      message={t('discardChanges.message')}
      confirmLabel={t('actions.discard')}
      cancelLabel={t('actions.keepEditing')}
      isDestructive
      onConfirm={discardInput}
      onClose={() => setPendingAction(null)}
    />
  );
}
