import type { SoundId } from '@constants/sounds';
import type { Instant } from '@domain/time';

export type PermissionStatus = 'granted' | 'denied';

export interface ReminderReference {
  notificationId: string;
  /** Identifies the patch event. A reminder with an `eventKey` shows the action buttons. */
  eventKey: string | null;
}

export interface Reminder extends ReminderReference {
  fireAt: Instant;
  title: string;
  /** Plain text. */
  body: string;
  soundId: SoundId;
}

export interface ReminderAction {
  type: 'done' | 'snooze';
  eventKey: string;
}

/** Android settings that block or delay a reminder although the permission is granted. */
export interface DeliveryRestrictions {
  isChannelBlocked: boolean;
  isExactAlarmDenied: boolean;
  isBatteryOptimized: boolean;
}

export interface ReminderScheduler {
  /** Rejects when `reminder.fireAt` is not in the future. */
  scheduleReminder: (reminder: Reminder) => Promise<void>;
  /** Cancels one reminder, whether it is scheduled or displayed. */
  cancelReminder: (notificationId: string) => Promise<void>;
  /** Cancels every scheduled reminder and leaves the displayed ones. */
  cancelAllReminders: () => Promise<void>;
  listScheduledReminders: () => Promise<(ReminderReference & { fireAt: Instant })[]>;
  listDisplayedReminders: () => Promise<ReminderReference[]>;
  getPermissionStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Resolves with null on a platform that has no such restrictions. */
  getDeliveryRestrictions: (soundId: SoundId) => Promise<DeliveryRestrictions | null>;
  /**
   * Delivers action button presses, including those from before the call (a cold start).
   * Returns the function that removes `listener`.
   */
  subscribeToActions: (listener: (action: ReminderAction) => void) => () => void;
}
