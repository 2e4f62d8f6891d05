import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { DiscardSheet } from './DiscardSheet';

/**
 * Asks before the screen closes by any route while `hasUnsavedInput` is true.
 * After a save, navigate from an effect, once the prop has become false.
 */
export function DiscardGuard({
  hasUnsavedInput,
}: {
  hasUnsavedInput: boolean;
}) {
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
    <DiscardSheet
      isOpen={pendingAction !== null}
      onDiscard={discardInput}
      onKeepEditing={() => setPendingAction(null)}
    />
  );
}
