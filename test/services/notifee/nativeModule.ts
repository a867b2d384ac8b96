import type {
  AndroidChannel,
  Event,
  EventDetail,
  IOSNotificationCategory,
  Notification,
  TimestampTrigger,
} from '@notifee/react-native';
import type * as ReactNative from 'react-native';
import type * as SchedulerModule from '@services/native/notifee/reminderScheduler';
import type * as SettingsModule from '@services/native/notifee/systemSettings';

const EVENT_NAME = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT_NAME = 'app.notifee.notification-event-background';
/** The `notificationType` argument with which Android cancels only triggers. */
const TRIGGER_NOTIFICATION_TYPE = 2;

/** Mirrors notifee's native module, including the alarm that Android silently omits. */
function createNativeModule() {
  const device = {
    authorizationStatus: 1,
    isExactAlarmAllowed: true,
    blockedChannelIds: [] as string[],
    channels: [] as AndroidChannel[],
    categories: [] as IOSNotificationCategory[],
    scheduled: [] as { notification: Notification; trigger: TimestampTrigger }[],
    displayed: [] as { notification: Notification }[],
  };

  function cancelNotifications(ids: string[], includesDisplayed: boolean) {
    const isRetained = ({ notification }: { notification: Notification }) =>
      !ids.includes(notification.id ?? '');
    device.scheduled = device.scheduled.filter(isRetained);
    device.displayed = includesDisplayed ? device.displayed.filter(isRetained) : device.displayed;
    return Promise.resolve();
  }

  const getSettings = () =>
    Promise.resolve({
      authorizationStatus: device.authorizationStatus,
      android: { alarm: Number(device.isExactAlarmAllowed) },
    });

  const nativeModule = {
    ANDROID_API_LEVEL: 35,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: (channel: AndroidChannel) => Promise.resolve(device.channels.push(channel)),
    setNotificationCategories: (categories: IOSNotificationCategory[]) =>
      Promise.resolve((device.categories = categories)),
    createTriggerNotification(notification: Notification, trigger: TimestampTrigger) {
      // `AlarmType` values from 2 upwards are exact.
      const alarmType: number =
        typeof trigger.alarmManager === 'object' ? (trigger.alarmManager.type ?? 2) : 0;
      if (alarmType < 2 || device.isExactAlarmAllowed) {
        device.scheduled.push({ notification, trigger });
      }
      return Promise.resolve();
    },
    getTriggerNotifications: () => Promise.resolve(device.scheduled),
    getTriggerNotificationIds: () =>
      Promise.resolve(device.scheduled.map(({ notification }) => notification.id)),
    getDisplayedNotifications: () => Promise.resolve(device.displayed),
    cancelNotification: (id: string) => cancelNotifications([id], true),
    cancelTriggerNotifications: jest.fn(),
    cancelTriggerNotificationsWithIds: (ids: string[]) => cancelNotifications(ids, false),
    cancelAllNotificationsWithIds: (ids: string[], notificationType: number) =>
      cancelNotifications(ids, notificationType !== TRIGGER_NOTIFICATION_TYPE),
    getNotificationSettings: getSettings,
    requestPermission: getSettings,
    isChannelBlocked: (id: string) => Promise.resolve(device.blockedChannelIds.includes(id)),
    isBatteryOptimizationEnabled: () => Promise.resolve(false),
    getInitialNotification: jest.fn<Promise<EventDetail | null>, []>().mockResolvedValue(null),
    openNotificationSettings: jest.fn(),
  };
  return { device, nativeModule };
}

/** Loads the adapters and the real notifee package into a new module registry, as a launch does. */
export function loadNotifeeAdapters() {
  jest.resetModules();
  const { AppRegistry, DeviceEventEmitter, Linking, NativeModules, Platform } =
    jest.requireActual<typeof ReactNative>('react-native');
  const { device, nativeModule } = createNativeModule();
  NativeModules.NotifeeApiModule = nativeModule;
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

  const logger = { logError: jest.fn() };
  const scheduler = jest
    .requireActual<typeof SchedulerModule>('@services/native/notifee/reminderScheduler')
    .createReminderScheduler(logger);
  const systemSettings = jest
    .requireActual<typeof SettingsModule>('@services/native/notifee/systemSettings')
    .createSystemSettings();

  function emitForegroundEvent(event: Event) {
    DeviceEventEmitter.emit(EVENT_NAME, event);
  }

  async function emitBackgroundEvent(event: Event) {
    if (Platform.OS === 'ios') {
      DeviceEventEmitter.emit(IOS_BACKGROUND_EVENT_NAME, event);
    } else {
      const getTask = registerHeadlessTask.mock.calls.find(([name]) => name === EVENT_NAME)?.[1];
      await getTask?.()(event);
    }
  }

  return {
    scheduler,
    systemSettings,
    device,
    nativeModule,
    logger,
    Linking,
    emitForegroundEvent,
    emitBackgroundEvent,
  };
}
