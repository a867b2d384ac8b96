import { MINUTE_MS } from '@domain/dates';
import type { DayEntryValues } from '@domain/dayEntries';
import type { AppData } from '@domain/schemas';
import { getStartAnswers } from '@domain/startFirstCycle';
import { toInstant, toWallTime, type Instant } from '@domain/time';
import { getTodaySummary, type TodaySummary } from '@domain/todaySummary';
import { createFakeServices, type FakeServices } from '@test/fakes/createFakeServices';
import { flushPromises, StoreDriver } from '@test/support/StoreDriver';
import { cacheOffsets } from './cacheOffsets';
import { toDate, toDayNumber } from './dayNumbers';
import { createStatedFacts, type StatedSchedule } from './statedHistory';
import { selectOption, selectReminderTime, type Sequence, type TimeStep } from './steps';
import {
  replayHistory,
  type DayNumber,
  type Moment,
  type WearFact,
  type WearHistory,
  type WearState,
} from './wearModel';

/** The real store next to what the user did, which the checks compare it with. */
export class Simulation {
  readonly services: FakeServices;
  driver: StoreDriver;
  history: WearHistory = { wearStartDay: 0, backupEndTime: 0, facts: [], firstFactIndex: 0 };
  historyBeforeRecord = this.history;
  /** Day 1 of every cycle that was shown with a break, unless she then planned a skip. */
  readonly breakCycleStartDays = new Set<DayNumber>();
  readonly dayEntries = new Map<string, DayEntryValues>();

  constructor({ timeZoneName, installMinute }: Sequence) {
    this.services = createFakeServices('2027-01-01T00:00', timeZoneName);
    this.services.clock.now = Date.UTC(2027, 0, 1) + installMinute * MINUTE_MS;
    cacheOffsets(this.services.clock);
    this.driver = new StoreDriver(this.services);
  }

  get actions(): StoreDriver['actions'] {
    return this.driver.actions;
  }

  get data(): AppData {
    return this.driver.data;
  }

  get summary(): TodaySummary | null {
    return getTodaySummary(this.data, this.services.clock.getTime());
  }

  get now(): Moment {
    return this.createMoment(this.services.clock.now);
  }

  get wearState(): WearState {
    const startDays = [...this.breakCycleStartDays];
    const isBreakPlanned = (day: DayNumber) =>
      startDays.some((startDay) => day >= startDay + 20 && day <= startDay + 28);
    return replayHistory(this.history, this.now, isBreakPlanned);
  }

  createMoment(time: Instant): Moment {
    return { time, day: toDayNumber(toWallTime(time, this.services.clock.getTime().timeZone)) };
  }

  getInstant(day: DayNumber, timeOfDay: string): Instant {
    return toInstant(`${toDate(day)}T${timeOfDay}`, this.services.clock.getTime().timeZone);
  }

  createStatedSchedule(startDay: DayNumber, hasBreak: boolean): StatedSchedule {
    const getDueTime = (day: DayNumber) => this.getInstant(day, this.data.settings.reminderTime);
    return { startDay, hasBreak, getDueTime };
  }

  resolveTime({ anchor, offsetMinutes }: TimeStep): Instant {
    const { now } = this.services.clock;
    const dueAt = this.summary?.nextEvent.dueAt;
    const anchorTimes = {
      now,
      clockChange: now,
      dueTime: dueAt ? this.getInstant(toDayNumber(dueAt), dueAt.slice(11)) : now,
      dueDayStart: dueAt ? this.getInstant(toDayNumber(dueAt), '00:00') : now,
      latestRecord: this.history.facts.at(-1)?.time ?? now,
    };
    return anchorTimes[anchor] + offsetMinutes * MINUTE_MS;
  }

  /** Adds the facts of one record, which can be undone. */
  addFacts(...facts: WearFact[]): void {
    this.historyBeforeRecord = this.history;
    this.history = { ...this.history, facts: [...this.history.facts, ...facts] };
  }

  observePlannedBreaks(): void {
    for (const { startDate, mode, skippedPeriod } of this.data.cycles) {
      if (mode === '21/7' && !skippedPeriod) {
        this.breakCycleStartDays.add(toDayNumber(startDate));
      }
    }
  }

  async onboard({ cycleDay, mode, reminderChoice, answerChoice }: Sequence): Promise<void> {
    const { now } = this;
    const startDay = now.day + 1 - cycleDay;
    const startDate = toDate(startDay);
    const answer = selectOption(getStartAnswers(startDate, toDate(now.day)), answerChoice);
    const reminderTime = selectReminderTime(reminderChoice);
    await this.actions.loadData();
    await this.actions.startFirstCycle({
      mode,
      startDate,
      answer,
      reminderTime,
      remindersOn: true,
    });
    await flushPromises();

    const lastStatedDay = answer === 'onSchedule' ? now.day - 1 : startDay;
    const schedule = this.createStatedSchedule(startDay, mode === '21/7');
    const facts = createStatedFacts(schedule, lastStatedDay).map((fact) => ({
      ...fact,
      time: Math.min(fact.time, now.time),
      needsBackup: answer === 'other',
    }));
    this.history = {
      ...this.history,
      wearStartDay: startDay,
      facts: answer === 'notAppliedYet' ? [] : facts,
    };
    this.observePlannedBreaks();
  }
}
