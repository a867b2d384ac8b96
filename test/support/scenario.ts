import { adjustCycleDay } from '@domain/adjustCycleDay';
import { findAdjustmentConflict } from '@domain/adjustmentConflict';
import { getDueDate, getEventKey, isDone } from '@domain/events';
import { createProjectionIdGenerator, getUpcomingEvents } from '@domain/schedule';
import { toWallTime, type WallTime } from '@domain/time';
import {
  createOnboardedStore,
  createStoreInWeek,
  type OnboardingOptions,
  type StoreDriver,
} from './StoreDriver';

/** `MM-DD HH:mm` in 2027. */
type ShortTime = string;
type Step = (driver: StoreDriver) => Promise<void>;
type HistoryBuilder = () => Promise<StoreDriver>;
type Observation = Awaited<ReturnType<typeof observeState>>;

export type Scenario = [
  title: string,
  buildHistory: HistoryBuilder,
  observedAt: ShortTime,
  expected: Partial<Observation>,
];

function expandTime(time: ShortTime): WallTime {
  return `2027-${time.replace(' ', 'T')}`;
}

function shortenTime(wallTime: WallTime): ShortTime {
  return wallTime.slice(5).replace('T', ' ');
}

export function extendHistory(buildHistory: HistoryBuilder, ...steps: Step[]): HistoryBuilder {
  return async () => {
    const driver = await buildHistory();
    for (const step of steps) {
      await step(driver);
    }
    return driver;
  };
}

export const onboardWith = (options: OnboardingOptions, ...steps: Step[]) =>
  extendHistory(() => createOnboardedStore(options), ...steps);

export const startInWeek = (week: 1 | 2 | 3 | 4, ...steps: Step[]) =>
  extendHistory(() => (week === 1 ? createOnboardedStore() : createStoreInWeek(week)), ...steps);

export const runAt =
  (time: ShortTime, step: Step): Step =>
  async (driver) => {
    await driver.resumeAt(expandTime(time));
    await step(driver);
  };

export const recordPatch = (time: ShortTime, doneAt = time) =>
  runAt(time, ({ actions, services }) =>
    actions.recordNewPatch({ doneAt: services.clock.toInstant(expandTime(doneAt)) }),
  );

/** A null `doneAt` is the answer "Not sure". */
export const recordOff = (time: ShortTime, doneAt: ShortTime | null = time) =>
  runAt(time, ({ actions, services }) =>
    actions.recordPatchOff(doneAt === null ? null : services.clock.toInstant(expandTime(doneAt))),
  );

export const skipWithPatch =
  (time: ShortTime): Step =>
  (driver) =>
    driver.recordNewPatchAt(expandTime(time), { isSkip: true });

export const confirmSchedule =
  (time: ShortTime): Step =>
  (driver) =>
    driver.confirmScheduleAt(expandTime(time));

export const skipPeriod = (time: ShortTime) => runAt(time, ({ actions }) => actions.skipPeriod());
export const undoSkip = (time: ShortTime) => runAt(time, ({ actions }) => actions.undoSkip());
export const undoRecord: Step = ({ actions }) => actions.undoLatestRecord();
export const adjustToDay = (time: ShortTime, cycleDay: number) =>
  runAt(time, ({ actions }) => actions.adjustCycleDay(cycleDay));

async function observeState(driver: StoreDriver) {
  const { data, summary } = driver;
  const { status } = summary;
  const context = { ...driver.services.clock.getTime(), createId: createProjectionIdGenerator() };
  const formatInstant = (instant: number) => shortenTime(toWallTime(instant, context.timeZone));
  const formatKey = (key: string) => key.replace(':2027-', ' ');
  const upcomingEvents = getUpcomingEvents(data, 1).map(getEventKey).map(formatKey);
  const previousCycle = data.cycles.at(-2);
  return {
    level: status.level,
    reason: status.reason,
    backupUntil: status.reason === 'backupPeriod' ? formatInstant(status.endsAt) : null,
    isAfterLapse: status.reason === 'backupPeriod' && status.isAfterLapse,
    lapseAt: status.level === 'late' ? formatInstant(status.lapseAt) : null,
    cycleDay: summary.cycleDay,
    cycleCount: data.cycles.length,
    mode: summary.cycle.mode,
    nextEvent: formatKey(getEventKey(summary.nextEvent)),
    nextPatch: formatKey(getEventKey(summary.nextPatchEvent)),
    nextThreeEvents: upcomingEvents.slice(0, 3),
    missedEvents: data.events
      .filter(({ isMissed }) => isMissed)
      .map(getEventKey)
      .map(formatKey),
    inferredDates: data.events
      .filter((event) => event.eventSource === 'inferred')
      .map((event) => getDueDate(event).slice(5)),
    isLatestRecordLate: data.events.findLast(isDone)?.late,
    previousCycleEnd: previousCycle?.endDate?.slice(5),
    isPreviousCycleSkipped: previousCycle?.skippedPeriod,
    asksAboutSchedule: summary.unconfirmedEvents.length > 0,
    skipMethod: summary.skipMethod,
    canUndoSkip: summary.canUndoSkip,
    blockedDays: Array.from({ length: 28 }, (_, index) => index + 1).filter((cycleDay) =>
      findAdjustmentConflict(adjustCycleDay(data, cycleDay, context)),
    ),
    nextReminder: shortenTime((await driver.getReminderTimes())[0] ?? ''),
  };
}

export function testScenarios(scenarios: Scenario[]): void {
  test.each(scenarios)('%s', async (_title, buildHistory, observedAt, expected) => {
    const driver = await buildHistory();
    await driver.resumeAt(expandTime(observedAt));
    expect(await observeState(driver)).toMatchObject(expected);
  });
}
