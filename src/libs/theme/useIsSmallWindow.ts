import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** Whether a full-size illustration would push a screen's content out of view. */
export function useIsSmallWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
