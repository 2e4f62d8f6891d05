import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useToast } from './ToastContext';

/** Once `message` is set, shows it and leaves the screen. */
export function useCompletion(message: string | null): void {
  const navigation = useNavigation();
  const showToast = useToast();

  useEffect(() => {
    if (message === null) {
      return;
    }
    showToast(message);
    // The user may have left already, while the call was in flight.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [message, navigation, showToast]);
}
