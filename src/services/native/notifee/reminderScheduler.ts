import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  PermissionStatus,
  Reminder,
  ReminderReference,
  ReminderScheduler,
} from '../../reminderScheduler';
import type { Logger } from '../../types';
import { observeActionPresses } from './actionPresses';
import { createChannel, getChannelId } from './channels';
import {
  createAndroidNotification,
  createIosNotification,
  getEventKey,
  IOS_EVENT_CATEGORY,
} from './payloads';

function toPermissionStatus({ authorizationStatus }: NotificationSettings): PermissionStatus {
  const grantedStatuses = [AuthorizationStatus.AUTHORIZED, AuthorizationStatus.PROVISIONAL];
  return grantedStatuses.includes(authorizationStatus) ? 'granted' : 'denied';
}

function toReminderReference(notification: Notification): ReminderReference {
  return { notificationId: notification.id ?? '', eventKey: getEventKey(notification) };
}

async function checkExactAlarmDenied(): Promise<boolean> {
  const settings = await notifee.getNotificationSettings();
  return settings.android.alarm === AndroidNotificationSetting.DISABLED;
}

async function scheduleAndroidReminder(reminder: Reminder): Promise<void> {
  await createChannel(reminder.soundId);
  // Given an exact type while exact alarms are denied, notifee sets no alarm and still resolves.
  const alarmType = (await checkExactAlarmDenied())
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(createAndroidNotification(reminder), {
    type: TriggerType.TIMESTAMP,
    timestamp: reminder.fireAt,
    alarmManager: { type: alarmType },
  });
}

async function scheduleIosReminder(reminder: Reminder): Promise<void> {
  await notifee.setNotificationCategories([IOS_EVENT_CATEGORY]);
  await notifee.createTriggerNotification(createIosNotification(reminder), {
    type: TriggerType.TIMESTAMP,
    timestamp: reminder.fireAt,
  });
}

/**
 * Call this once, while the bundle loads: it registers notifee's event listeners.
 *
 * Never reuse a `notificationId`. On Android a cancellation resolves before its database rows are
 * deleted, and an alarm whose row is missing displays nothing.
 */
export function createReminderScheduler(logger: Logger): ReminderScheduler {
  return {
    scheduleReminder: Platform.OS === 'android' ? scheduleAndroidReminder : scheduleIosReminder,

    cancelReminder: (notificationId) => notifee.cancelNotification(notificationId),

    async cancelAllReminders() {
      // Without ids, the deferred delete would also remove the reminders that are scheduled next.
      await notifee.cancelTriggerNotifications(await notifee.getTriggerNotificationIds());
    },

    async listScheduledReminders() {
      const triggerNotifications = await notifee.getTriggerNotifications();
      return triggerNotifications.flatMap(({ notification, trigger }) =>
        trigger.type === TriggerType.TIMESTAMP
          ? [{ ...toReminderReference(notification), fireAt: trigger.timestamp }]
          : [],
      );
    },

    async listDisplayedReminders() {
      const displayedNotifications = await notifee.getDisplayedNotifications();
      return displayedNotifications.map(({ notification }) => toReminderReference(notification));
    },

    getPermissionStatus: async () => toPermissionStatus(await notifee.getNotificationSettings()),

    requestPermission: async () => toPermissionStatus(await notifee.requestPermission()),

    async getDeliveryRestrictions(soundId) {
      if (Platform.OS !== 'android') {
        return null;
      }
      const [isChannelBlocked, isExactAlarmDenied, isBatteryOptimized] = await Promise.all([
        notifee.isChannelBlocked(getChannelId(soundId)),
        checkExactAlarmDenied(),
        notifee.isBatteryOptimizationEnabled(),
      ]);
      return { isChannelBlocked, isExactAlarmDenied, isBatteryOptimized };
    },

    subscribeToActions: observeActionPresses(logger),
  };
}
