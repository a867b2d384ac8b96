import type {
  DeliveryRestrictions,
  PermissionStatus,
  Reminder,
  ReminderAction,
  ReminderScheduler,
} from '@services/reminderScheduler';
import type { Clock } from '@services/types';

/** Keeps reminders in memory. One fires when the clock has passed its `fireAt`. */
export class FakeReminderScheduler implements ReminderScheduler {
  permissionStatus: PermissionStatus = 'granted';
  permissionRequestCount = 0;
  restrictions: DeliveryRestrictions | null = null;
  failsScheduling = false;
  private readonly clock: Clock;
  private scheduled: Reminder[] = [];
  private displayed: Reminder[] = [];
  private fired: Reminder[] = [];
  private undeliveredActions: ReminderAction[] = [];
  private actionListener: ((action: ReminderAction) => void) | null = null;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  scheduleReminder = (reminder: Reminder): Promise<void> => {
    if (this.failsScheduling || reminder.fireAt <= this.clock.getTime().now) {
      return Promise.reject(
        new Error(`Cannot schedule a reminder with fireAt ${reminder.fireAt}.`),
      );
    }
    this.scheduled.push(reminder);
    return Promise.resolve();
  };

  cancelReminder = (notificationId: string): Promise<void> => {
    const isRetained = (reminder: Reminder) => reminder.notificationId !== notificationId;
    this.scheduled = this.getScheduled().filter(isRetained);
    this.displayed = this.displayed.filter(isRetained);
    return Promise.resolve();
  };

  cancelAllReminders = (): Promise<void> => {
    this.fireDueReminders();
    this.scheduled = [];
    return Promise.resolve();
  };

  listScheduledReminders = () => Promise.resolve(this.getScheduled());
  listDisplayedReminders = () => Promise.resolve(this.getDisplayed());
  getPermissionStatus = () => Promise.resolve(this.permissionStatus);
  getDeliveryRestrictions = () => Promise.resolve(this.restrictions);

  requestPermission = (): Promise<PermissionStatus> => {
    this.permissionRequestCount += 1;
    return this.getPermissionStatus();
  };

  subscribeToActions = (listener: (action: ReminderAction) => void) => {
    this.actionListener = listener;
    this.undeliveredActions.splice(0).forEach(listener);
    return () => {
      this.actionListener = null;
    };
  };

  /** A press with no subscriber is delivered on subscription, as after a cold start. */
  pressAction(action: ReminderAction): void {
    if (this.actionListener) {
      this.actionListener(action);
    } else {
      this.undeliveredActions.push(action);
    }
  }

  getScheduled(): Reminder[] {
    this.fireDueReminders();
    return [...this.scheduled];
  }

  getDisplayed(): Reminder[] {
    this.fireDueReminders();
    return [...this.displayed];
  }

  getFired(): Reminder[] {
    this.fireDueReminders();
    return [...this.fired];
  }

  private fireDueReminders(): void {
    const { now } = this.clock.getTime();
    const dueReminders = this.scheduled.filter(({ fireAt }) => fireAt <= now);
    this.scheduled = this.scheduled.filter(({ fireAt }) => fireAt > now);
    if (this.permissionStatus === 'granted') {
      this.fired.push(...dueReminders);
      this.displayed.push(...dueReminders);
    }
  }
}
