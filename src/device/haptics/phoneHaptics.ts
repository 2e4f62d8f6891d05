import HapticFeedback from 'react-native-haptic-feedback';
import type { Haptics } from './haptics.types';

const FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const phoneHaptics: Haptics = {
  trigger: kind => HapticFeedback.trigger(FEEDBACK_TYPES[kind]),
};
