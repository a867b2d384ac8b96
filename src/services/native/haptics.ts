import HapticFeedback from 'react-native-haptic-feedback';
import type { Haptics } from '../types';

export function createHaptics(): Haptics {
  return {
    triggerConfirmation() {
      HapticFeedback.trigger('notificationSuccess');
    },
  };
}
