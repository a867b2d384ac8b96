import { AppState } from 'react-native';
import type { AppLifecycle } from '../types';

/** Ignores the iOS state `inactive` (app switcher, Control Center, system prompts). */
export function createAppLifecycle(): AppLifecycle {
  return {
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (status) => {
        if (status === 'active') {
          listener('foreground');
        } else if (status === 'background') {
          listener('background');
        }
      });
      return () => {
        subscription.remove();
      };
    },
  };
}
