import { useWindowDimensions } from 'react-native';

/** The width, at the default text size, that a row needs for a picture beside its text. */
const MIN_ROW_WIDTH = 260;

/** Whether the text is so large for the window that rows must stack and drop decoration. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH;
}
