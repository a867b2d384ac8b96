import { setImmediate } from 'node:timers/promises';
import { getDueDate } from '@domain/events';
import type { NewPatchInput } from '@domain/recordNewPatch';
import type { AppData } from '@domain/schemas';
import type { FirstCycleInput } from '@domain/startFirstCycle';
import { toWallTime, type WallTime } from '@domain/time';
import { getTodaySummary, type TodaySummary } from '@domain/todaySummary';
import { createAppStore, type AppStore } from '@store/createAppStore';
import { createFakeServices, type FakeServices } from '@test/fakes/createFakeServices';

/** Resolves once the work that the fakes do in microtasks, such as rescheduling, has finished. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}

/** Drives the real store against the fakes. */
export class StoreDriver {
  readonly services: FakeServices;
  readonly appStore: AppStore;
  readonly actions: AppStore['actions'];

  constructor(services: FakeServices) {
    this.services = services;
    this.appStore = createAppStore(services);
    this.actions = this.appStore.actions;
  }

  get data(): AppData {
    return this.appStore.store.getState().data;
  }

  get summary(): TodaySummary {
    const summary = getTodaySummary(this.data, this.services.clock.getTime());
    if (!summary) {
      throw new Error('Expected a summary, but the clock is behind the records.');
    }
    return summary;
  }

  /** Sets the clock and returns the app to the foreground. */
  async resumeAt(wallTime: WallTime): Promise<void> {
    this.services.clock.setWallTime(wallTime);
    await this.actions.refresh();
    await flushPromises();
  }

  async recordNewPatchAt(wallTime: WallTime, input: Partial<NewPatchInput> = {}): Promise<void> {
    await this.resumeAt(wallTime);
    await this.actions.recordNewPatch({ doneAt: this.services.clock.now, ...input });
    await flushPromises();
  }

  async recordPatchOffAt(wallTime: WallTime): Promise<void> {
    await this.resumeAt(wallTime);
    await this.actions.recordPatchOff(this.services.clock.now);
    await flushPromises();
  }

  /** Answers "Yes, on schedule" to the question about forgotten records. */
  async confirmScheduleAt(wallTime: WallTime): Promise<void> {
    await this.resumeAt(wallTime);
    const lastEvent = this.summary.unconfirmedEvents.at(-1);
    if (!lastEvent) {
      throw new Error(`Expected unconfirmed events at ${wallTime}.`);
    }
    await this.actions.reconcileOverdueEvents(getDueDate(lastEvent));
  }

  /** Returns the wall times of the scheduled reminders, optionally of one `kind`. */
  async getReminderTimes(kind?: string): Promise<WallTime[]> {
    await flushPromises();
    const { timeZone } = this.services.clock.getTime();
    const kindsById = new Map(
      this.appStore.store
        .getState()
        .scheduledReminders.map((reminder) => [reminder.notificationId, reminder.kind]),
    );
    return this.services.reminderScheduler
      .getScheduled()
      .filter(({ notificationId }) => kind === undefined || kindsById.get(notificationId) === kind)
      .map(({ fireAt }) => toWallTime(fireAt, timeZone));
  }
}

export async function loadStore(services: FakeServices): Promise<StoreDriver> {
  const driver = new StoreDriver(services);
  await driver.appStore.lock.load();
  await driver.actions.loadData();
  await flushPromises();
  return driver;
}

export interface OnboardingOptions extends Partial<FirstCycleInput> {
  now?: WallTime;
  timeZoneName?: string;
}

/** By default: 21/7 from Monday 2027-02-01 at 09:00 UTC, already using the patch. */
export async function createOnboardedStore(options: OnboardingOptions = {}): Promise<StoreDriver> {
  const { startDate = '2027-02-01', now = `${startDate}T09:00`, timeZoneName, ...input } = options;
  const driver = await loadStore(createFakeServices(now, timeZoneName));
  await driver.actions.startFirstCycle({
    mode: '21/7',
    reminderTime: '09:00',
    remindersOn: true,
    answer: 'alreadyUsing',
    startDate,
    ...input,
  });
  await flushPromises();
  return driver;
}

/** The default history with every event up to the start of `week` recorded on time. */
export async function createStoreInWeek(
  week: 2 | 3 | 4,
  options: OnboardingOptions = {},
): Promise<StoreDriver> {
  const driver = await createOnboardedStore(options);
  await driver.recordNewPatchAt('2027-02-08T09:00');
  if (week >= 3) {
    await driver.recordNewPatchAt('2027-02-15T09:00');
  }
  if (week === 4) {
    await (options.mode === '28/0'
      ? driver.recordNewPatchAt('2027-02-22T09:00')
      : driver.recordPatchOffAt('2027-02-22T09:00'));
  }
  return driver;
}
