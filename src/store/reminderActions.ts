import { notificationBodies, notificationTitles } from '@i18n/notifications';
import type { ReminderAction } from '@services/reminderScheduler';
import type { Services } from '@services/types';
import type { AppStateStore } from './appState';
import { createId } from './createId';
import type { LockController } from './lockController';
import type { ReminderSynchronizer } from './reminderSynchronizer';

export const TEST_REMINDER_DELAY_SECONDS = 5;

export function createReminderActions(
  { clock, logger, reminderScheduler }: Services,
  store: AppStateStore,
  reminders: ReminderSynchronizer,
  lock: LockController,
) {
  return {
    rescheduleReminders: reminders.reschedule,

    /** Never rejects: the outcome, whatever it is, reaches `AppState.delivery`. */
    async requestNotificationPermission(): Promise<void> {
      try {
        await lock.runSystemDialog(reminderScheduler.requestPermission);
      } catch (error) {
        logger.logError('requestPermission', error);
      }
      void reminders.reschedule();
    },

    async sendTestReminder(): Promise<void> {
      // A reschedule that is still running would cancel the test reminder.
      await reminders.reschedule();
      await reminderScheduler.scheduleReminder({
        notificationId: createId(),
        eventKey: null,
        fireAt: clock.getTime().now + TEST_REMINDER_DELAY_SECONDS * 1000,
        title: notificationTitles.test,
        body: notificationBodies.test,
        soundId: store.getState().data.settings.soundId,
      });
    },

    /** Empties the queue and returns what it held. */
    takeQueuedActions(): ReminderAction[] {
      const { queuedActions } = store.getState();
      store.setState({ queuedActions: [] });
      return queuedActions;
    },
  };
}
