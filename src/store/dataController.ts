import pLimit from 'p-limit';
import { synchronizeCycles } from '@domain/rollover';
import type { ScheduleContext } from '@domain/schedule';
import type { AppData } from '@domain/schemas';
import { getToday } from '@domain/time';
import { applyScheduleChange } from '@domain/undoSnapshot';
import type { Services } from '@services/types';
import type { AppStateStore } from './appState';
import { createId } from './createId';
import { DEFAULT_DATA } from './defaultData';
import { deleteState, loadState, saveState } from './persistence';
import type { ReminderSynchronizer } from './reminderSynchronizer';

export type DataUpdate = (data: AppData, context: ScheduleContext) => AppData;

/** The only writer of `AppState.data`. Its operations run one at a time. */
export interface DataController {
  load: () => Promise<void>;
  /** Computes, writes and publishes the next data. Rejects, publishing nothing, if a step fails. */
  commit: (update: DataUpdate) => Promise<void>;
  /** Like `commit`, but replaces every collection, even when the stored ones are unreadable. */
  replaceAll: (data: AppData) => Promise<void>;
  deleteAll: () => Promise<void>;
  /** Reads the time zone again, rolls over and reschedules. */
  refresh: () => Promise<void>;
  /** Publishes the current time, and refreshes on a new date, a new offset or an earlier time. */
  advanceTime: () => Promise<void>;
}

function rollOver(data: AppData, context: ScheduleContext): AppData {
  const schedule = data.cycles.length > 0 ? synchronizeCycles(data, context) : data;
  return schedule === data ? data : applyScheduleChange(data, schedule);
}

function affectsReminders(previous: AppData, next: AppData): boolean {
  return (['cycles', 'events', 'settings', 'snooze'] as const).some(
    (key) => previous[key] !== next[key],
  );
}

export function createDataController(
  { clock, logger, storage }: Pick<Services, 'clock' | 'logger' | 'storage'>,
  store: AppStateStore,
  reminders: ReminderSynchronizer,
): DataController {
  const enqueue = pLimit(1);
  /** What storage holds. The published data is ahead of it while a rollover cannot be written. */
  let storedData: AppData | null = null;

  function createContext(): ScheduleContext {
    return { ...clock.getTime(), createId };
  }

  function publish(data: AppData, { now, timeZone }: ScheduleContext): void {
    store.setState({ loadStatus: 'ready', loadError: null, data, time: { now, timeZone } });
  }

  /** A rollover follows from the date alone, so it is published even if its write fails. */
  async function publishRollover(currentData: AppData): Promise<void> {
    const context = createContext();
    const data = rollOver(currentData, context);
    publish(data, context);
    void reminders.reschedule();
    if (storedData) {
      try {
        await saveState(storage, storedData, data);
        storedData = data;
      } catch (error) {
        logger.logError('saveRollover', error);
      }
    }
  }

  async function load(): Promise<void> {
    try {
      storedData = await loadState(storage);
    } catch (error) {
      logger.logError('loadState', error);
      store.setState({ loadStatus: 'unreadable', loadError: error });
      return;
    }
    await publishRollover(storedData ?? DEFAULT_DATA);
  }

  async function commit(update: DataUpdate): Promise<void> {
    const { data: previousData, loadStatus } = store.getState();
    if (loadStatus !== 'ready') {
      throw new Error(`Expected loadStatus "ready", but it is "${loadStatus}".`);
    }
    const context = createContext();
    const data = update(rollOver(previousData, context), context);
    await saveState(storage, storedData, data);
    storedData = data;
    publish(data, context);
    if (affectsReminders(previousData, data)) {
      void reminders.reschedule();
    }
  }

  async function replaceAll(replacement: AppData): Promise<void> {
    const context = createContext();
    const data = rollOver(replacement, context);
    await saveState(storage, null, data);
    storedData = data;
    publish(data, context);
    void reminders.reschedule();
  }

  async function deleteAll(): Promise<void> {
    try {
      await reminders.cancelAllThen(async () => {
        await deleteState(storage);
        storedData = null;
        store.setState({ queuedActions: [] });
        publish(DEFAULT_DATA, createContext());
      });
    } finally {
      // Restores the reminders if the deletion failed, and retries a failed cancellation if not.
      void reminders.reschedule();
    }
  }

  async function refresh(): Promise<void> {
    clock.refreshTimeZone();
    const { data, loadStatus } = store.getState();
    if (loadStatus === 'ready') {
      await publishRollover(data);
    }
  }

  async function advanceTime(): Promise<void> {
    clock.refreshTimeZone();
    const { time: previous } = store.getState();
    const current = clock.getTime();
    const hasOffsetChanged =
      current.timeZone.getOffset(current.now) !== previous.timeZone.getOffset(previous.now);
    // After the clock is set back, a reminder that had passed can be in the future again.
    if (
      hasOffsetChanged ||
      current.now < previous.now ||
      getToday(current) !== getToday(previous)
    ) {
      await refresh();
    } else {
      store.setState({ time: { ...previous, now: current.now } });
    }
  }

  return {
    load: () => enqueue(load),
    commit: (update) => enqueue(commit, update),
    replaceAll: (data) => enqueue(replaceAll, data),
    deleteAll: () => enqueue(deleteAll),
    refresh: () => enqueue(refresh),
    advanceTime: () => enqueue(advanceTime),
  };
}
