import {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type IOSNotificationCategory,
  type Notification,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { getSoundFileName } from '@constants/sounds';
import { notificationChrome } from '@i18n/notificationChrome';
import type { Reminder, ReminderAction } from '../../reminderScheduler';
import { getChannelId } from './channels';

/** Each type is also the id of its action button. */
export const ACTION_TYPES: ReminderAction['type'][] = ['done', 'snooze'];

// Every action opens the app, because iOS can suspend it before a background action is stored.
export const IOS_EVENT_CATEGORY: IOSNotificationCategory = {
  id: 'event',
  actions: ACTION_TYPES.map((id) => ({
    id,
    title: notificationChrome.actionTitles[id],
    foreground: true,
  })),
};

const ANDROID_EVENT_ACTIONS = ACTION_TYPES.map((id) => ({
  title: notificationChrome.actionTitles[id],
  pressAction: { id, launchActivity: 'default' },
}));

/** Android parses notification text as HTML, which collapses line breaks and repeated spaces. */
function convertToHtml(text: string): string {
  return text
    .split(/\r?\n/)
    .map((line) => escapeHtml(line).replace(/^ | (?= )/g, '&nbsp;'))
    .join('<br>');
}

/** Omits a null `eventKey`: iOS stores `data` as a property list, which has no null. */
function createData({ eventKey }: Reminder): Notification['data'] {
  return eventKey === null ? {} : { eventKey };
}

export function getEventKey(notification: Notification): string | null {
  const eventKey = notification.data?.eventKey;
  return typeof eventKey === 'string' ? eventKey : null;
}

export function createAndroidNotification(reminder: Reminder): Notification {
  const body = convertToHtml(reminder.body);
  return {
    id: reminder.notificationId,
    title: convertToHtml(reminder.title),
    body,
    data: createData(reminder),
    android: {
      channelId: getChannelId(reminder.soundId),
      category: AndroidCategory.REMINDER,
      smallIcon: 'ic_notification',
      color: '#0E5F72',
      showTimestamp: true,
      visibility: AndroidVisibility.PRIVATE,
      // Android 7 has no channels and reads these two from the notification.
      importance: AndroidImportance.HIGH,
      sound: reminder.soundId,
      // Dismisses the notification on a press of its body or of an action, as iOS always does.
      autoCancel: true,
      pressAction: { id: 'default', launchActivity: 'default' },
      actions: reminder.eventKey === null ? [] : ANDROID_EVENT_ACTIONS,
      // Notifee rejects a big-text style whose `text` is empty.
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
    },
  };
}

export function createIosNotification(reminder: Reminder): Notification {
  return {
    id: reminder.notificationId,
    title: reminder.title,
    body: reminder.body,
    data: createData(reminder),
    ios: {
      sound: getSoundFileName(reminder.soundId),
      interruptionLevel: 'timeSensitive',
      foregroundPresentationOptions: { banner: true, list: true, sound: true },
      ...(reminder.eventKey !== null && { categoryId: IOS_EVENT_CATEGORY.id }),
    },
  };
}
