import type { StoreApi } from 'zustand/vanilla';
import type { PlannedReminder } from '@domain/reminderPlan';
import type { AppData, ScheduledEventType } from '@domain/schemas';
import type { TimeContext, Timestamp } from '@domain/time';
import type {
  DeliveryRestrictions,
  PermissionStatus,
  ReminderAction,
} from '@services/reminderScheduler';
import { DEFAULT_DATA } from './defaultData';

export interface ScheduledReminder {
  notificationId: string;
  kind: PlannedReminder['kind'];
  eventType: ScheduledEventType | null;
  fireAt: Timestamp;
}

export interface ReminderDelivery {
  permissionStatus: PermissionStatus;
  restrictions: DeliveryRestrictions | null;
  hasSchedulingFailed: boolean;
}

export interface AppState {
  loadStatus: 'loading' | 'ready' | 'unreadable';
  loadError: unknown;
  /** Always rolled over to `time`. */
  data: AppData;
  time: TimeContext;
  /** Null until the first reschedule has finished. */
  delivery: ReminderDelivery | null;
  scheduledReminders: ScheduledReminder[];
  /** Notification actions that wait for the data to load or for the unlock. */
  queuedActions: ReminderAction[];
}

export type AppStateStore = StoreApi<AppState>;

export function createInitialState(time: TimeContext): AppState {
  return {
    loadStatus: 'loading',
    loadError: null,
    data: DEFAULT_DATA,
    time,
    delivery: null,
    scheduledReminders: [],
    queuedActions: [],
  };
}

export type DeliveryProblem = 'blocked' | 'schedulingFailed' | 'mayBeLate';

/** Returns the most serious reason that a reminder may not arrive on time. */
export function findDeliveryProblem({ data, delivery }: AppState): DeliveryProblem | null {
  if (!data.settings.remindersOn || !delivery) {
    return null;
  }
  if (delivery.permissionStatus === 'denied' || delivery.restrictions?.isChannelBlocked) {
    return 'blocked';
  }
  if (delivery.hasSchedulingFailed) {
    return 'schedulingFailed';
  }
  const mayBeLate =
    delivery.restrictions?.isExactAlarmDenied || delivery.restrictions?.isBatteryOptimized;
  return mayBeLate ? 'mayBeLate' : null;
}
