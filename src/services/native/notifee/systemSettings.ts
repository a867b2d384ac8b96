import notifee from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { SystemSettings } from '../../types';
import { createChannel, getChannelId } from './channels';

export function createSystemSettings(): SystemSettings {
  return {
    // `notifee.openNotificationSettings` does nothing on iOS.
    openNotificationSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    async openChannelSettings(soundId) {
      // Android has no settings page for a channel that does not exist yet.
      await createChannel(soundId);
      await notifee.openNotificationSettings(getChannelId(soundId));
    },
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
  };
}
