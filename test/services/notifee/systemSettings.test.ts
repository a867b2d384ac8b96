import { Platform } from 'react-native';
import { loadNotifeeAdapters } from './nativeModule';

if (Platform.OS === 'android') {
  test("opens the app's notification settings", async () => {
    const { systemSettings, nativeModule } = loadNotifeeAdapters();
    await systemSettings.openNotificationSettings();
    expect(nativeModule.openNotificationSettings).toHaveBeenCalledWith(null);
  });

  test('creates the channel whose settings it opens', async () => {
    const { systemSettings, nativeModule, device } = loadNotifeeAdapters();
    await systemSettings.openChannelSettings('bell');
    expect(device.channels).toMatchObject([{ id: 'reminders-bell-v1' }]);
    expect(nativeModule.openNotificationSettings).toHaveBeenCalledWith('reminders-bell-v1');
  });
} else {
  test("opens the app's page in Settings", async () => {
    const { systemSettings, Linking } = loadNotifeeAdapters();
    const openSettings = jest.spyOn(Linking, 'openSettings');
    await systemSettings.openNotificationSettings();
    expect(openSettings).toHaveBeenCalledTimes(1);
  });
}
