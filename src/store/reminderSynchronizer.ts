import pLimit from 'p-limit';
import { findPendingEvent, getEventKey, getPendingEvents } from '@domain/events';
import { findDetachment } from '@domain/patchState';
import { planReminders, type PlannedReminder } from '@domain/reminderPlan';
import type { AppData } from '@domain/schemas';
import { toTimestamp } from '@domain/time';
import { notificationBodies, notificationTitles } from '@i18n/notifications';
import type { Reminder } from '@services/reminderScheduler';
import type { Services } from '@services/types';
import type { AppStateStore, ScheduledReminder } from './appState';
import { createId } from './createId';
import { SCHEDULED_REMINDERS_KEY } from './persistence';

export interface ReminderSynchronizer {
  /** Replaces the scheduled reminders with those of the current state. Never rejects. */
  reschedule: () => Promise<void>;
  /** Cancels all reminders, then runs `task` before any reschedule can. */
  cancelAllThen: (task: () => Promise<void>) => Promise<void>;
}

function getReminderBody(planned: PlannedReminder, { events, settings }: AppData): string {
  const { kind } = planned;
  if (kind !== 'first' && kind !== 'followUp' && kind !== 'snooze') {
    return notificationBodies[kind];
  }
  // While the last patch before a break is off, she needs a new one, not the start of her break.
  const [nextEvent] = getPendingEvents(events);
  const isOverridden =
    nextEvent?.type === 'remove' &&
    planned.eventKey === getEventKey(nextEvent) &&
    findDetachment(events) !== undefined;
  return isOverridden ? notificationBodies.detachment : settings.messages[planned.eventType];
}

function createReminder(planned: PlannedReminder, data: AppData): Reminder {
  const { kind, fireAt, eventKey } = planned;
  return {
    notificationId: createId(),
    title: notificationTitles[kind],
    body: getReminderBody(planned, data),
    soundId: data.settings.soundId,
    fireAt,
    eventKey,
  };
}

export function createReminderSynchronizer(
  services: Services,
  store: AppStateStore,
): ReminderSynchronizer {
  const { reminderScheduler: scheduler, clock, logger, storage } = services;
  const enqueue = pLimit(1);
  let wasDetached = false;

  /** Resolves with undefined after logging a failure, so that the remaining calls still run. */
  async function attempt<Result>(
    operation: string,
    call: () => Promise<Result>,
  ): Promise<{ result: Result } | undefined> {
    try {
      return { result: await call() };
    } catch (error) {
      logger.logError(operation, error);
      return undefined;
    }
  }

  function dismissDisplayed(isCurrent: (eventKey: string | null) => boolean) {
    return attempt('dismissDisplayedReminders', async () => {
      const displayed = await scheduler.listDisplayedReminders();
      for (const { notificationId } of displayed.filter(({ eventKey }) => !isCurrent(eventKey))) {
        await scheduler.cancelReminder(notificationId);
      }
    });
  }

  /** A detachment's reminder has no `eventKey`, so such reminders go when a detachment ends. */
  async function dismissOutdated({ events, settings }: AppData): Promise<void> {
    const isDetached = findDetachment(events) !== undefined;
    const hasDetachmentEnded = wasDetached && !isDetached;
    wasDetached = isDetached;
    await dismissDisplayed(
      (eventKey) =>
        settings.remindersOn &&
        (eventKey === null
          ? !hasDetachmentEnded
          : findPendingEvent(events, eventKey) !== undefined),
    );
  }

  async function scheduleAll(data: AppData) {
    const time = clock.getTime();
    const scheduledReminders: ScheduledReminder[] = [];
    let hasFailed = false;
    for (const planned of planReminders(data, time)) {
      const reminder = createReminder(planned, data);
      if (await attempt('scheduleReminder', () => scheduler.scheduleReminder(reminder))) {
        const { kind, eventType } = planned;
        const fireAt = toTimestamp(planned.fireAt, time.timeZone);
        scheduledReminders.push({
          notificationId: reminder.notificationId,
          kind,
          eventType,
          fireAt,
        });
      } else {
        hasFailed = true;
      }
    }
    return { scheduledReminders, hasFailed };
  }

  async function replaceReminders(): Promise<void> {
    const { data, loadStatus } = store.getState();
    if (loadStatus !== 'ready') {
      return;
    }
    const { soundId, onboarded } = data.settings;
    const permission = await attempt('getPermissionStatus', scheduler.getPermissionStatus);
    const restrictions = await attempt('getDeliveryRestrictions', () =>
      scheduler.getDeliveryRestrictions(soundId),
    );
    const cancellation = await attempt('cancelAllReminders', scheduler.cancelAllReminders);
    // Scheduling does not depend on the permission, so granting it in the system settings suffices.
    const { scheduledReminders, hasFailed } = await scheduleAll(data);
    await dismissOutdated(data);
    store.setState({
      scheduledReminders,
      delivery: {
        permissionStatus: permission?.result ?? 'granted',
        restrictions: restrictions?.result ?? null,
        hasSchedulingFailed: hasFailed || !permission || !cancellation,
      },
    });
    if (onboarded) {
      const entries = { [SCHEDULED_REMINDERS_KEY]: JSON.stringify(scheduledReminders) };
      await attempt('saveScheduledReminders', () => storage.setMany(entries));
    }
  }

  return {
    reschedule: () => enqueue(replaceReminders),
    cancelAllThen: (task) =>
      enqueue(async () => {
        await attempt('cancelAllReminders', scheduler.cancelAllReminders);
        await dismissDisplayed(() => false);
        await task();
      }),
  };
}
