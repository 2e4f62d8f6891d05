import SystemClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from './clipboard.types';

export const phoneClipboard: Clipboard = {
  copyText: text => SystemClipboard.setString(text),
};
