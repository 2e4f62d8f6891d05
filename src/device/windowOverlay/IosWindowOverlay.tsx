import { type PropsWithChildren, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * Covers the window, including an open `Modal`, without a view controller.
 * When two nested `Modal`s unmount together, iOS dismisses only the inner one,
 * and the outer one stays on the screen and blocks every touch.
 */
export function IosWindowOverlay({ children }: PropsWithChildren) {
  // The keyboard has its own window, above the overlay.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}
