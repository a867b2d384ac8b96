import { createStore } from 'zustand/vanilla';
import { MINUTE_MS } from '@domain/dates';
import type { AppData } from '@domain/schemas';
import type { Services } from '@services/types';
import { createInitialState } from './appState';
import { createDataController } from './dataController';
import { createEntryActions } from './entryActions';
import { createFileActions } from './fileActions';
import { createLockController } from './lockController';
import { createReminderActions } from './reminderActions';
import { createReminderSynchronizer } from './reminderSynchronizer';
import { createScheduleActions } from './scheduleActions';
import { createSettingsActions } from './settingsActions';

/** Polling, unlike one timer per minute, also notices at once when the clock is set. */
const CLOCK_POLL_INTERVAL_MS = 1000;

export type AppStore = ReturnType<typeof createAppStore>;

export function createAppStore(services: Services) {
  const { appLifecycle, clock, reminderScheduler } = services;
  const store = createStore(() => createInitialState(clock.getTime()));
  const lock = createLockController(services);
  const reminders = createReminderSynchronizer(services, store);
  const controller = createDataController(services, store, reminders);
  const reminderActions = createReminderActions(services, store, reminders, lock);

  const actions = {
    ...createScheduleActions(controller),
    ...createEntryActions(controller),
    ...createSettingsActions(controller),
    ...createFileActions(services, store, controller, lock),
    ...reminderActions,
    loadData: controller.load,
    refresh: controller.refresh,

    async restoreData(data: AppData): Promise<void> {
      await controller.replaceAll(data);
      if (data.settings.remindersOn) {
        await reminderActions.requestNotificationPermission();
      }
    },

    deleteAllData: () => lock.removeLock(controller.deleteAll),
  };

  function pollClock(): void {
    const getMinute = (instant: number) => Math.floor(instant / MINUTE_MS);
    const { loadStatus, time } = store.getState();
    if (loadStatus === 'ready' && getMinute(clock.getTime().now) !== getMinute(time.now)) {
      void controller.advanceTime();
    }
  }

  /** Loads the data and follows the clock, the lifecycle and notifications until it is stopped. */
  function start(): () => void {
    void lock.load();
    void controller.load();
    const intervalId = setInterval(pollClock, CLOCK_POLL_INTERVAL_MS);
    const unsubscribeFromLifecycle = appLifecycle.subscribe((state) => {
      lock.handleLifecycleChange(state);
      if (state === 'foreground') {
        void controller.refresh();
      }
    });
    const unsubscribeFromActions = reminderScheduler.subscribeToActions((action) => {
      // The press can arrive before the foreground event, and must be judged at the current time.
      void controller.advanceTime().then(() => {
        store.setState(({ queuedActions }) => ({ queuedActions: [...queuedActions, action] }));
      });
    });
    return () => {
      clearInterval(intervalId);
      unsubscribeFromLifecycle();
      unsubscribeFromActions();
    };
  }

  return { services, store, lock, actions, start };
}
