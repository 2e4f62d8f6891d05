import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { IconViewProps } from './icons.types';

export function PhoneIconView(props: IconViewProps) {
  // A glyph is a private-use character, which a screen reader cannot pronounce.
  return <Ionicons {...props} aria-hidden />;
}
