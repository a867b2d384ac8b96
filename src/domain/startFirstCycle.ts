import { createCycle } from './cycles';
import { addDays, countDaysBetween, type LocalDate } from './dates';
import { getDueDate, markDone, startBackupPeriod } from './events';
import { BACKUP_DAYS, CYCLE_DAY_COUNT } from './limits';
import type { StartMethod } from './recordNewPatch';
import { createScheduledEvents, type Schedule, type ScheduleContext } from './schedule';
import type { Settings } from './schemas';
import { getToday, toInstant } from './time';

export type StartAnswer = StartMethod | 'notAppliedYet' | 'onSchedule' | 'notOnSchedule';

export interface FirstCycleInput extends Pick<Settings, 'mode' | 'reminderTime' | 'remindersOn'> {
  startDate: LocalDate;
  answer: StartAnswer;
}

export const START_METHODS: StartMethod[] = ['alreadyUsing', 'firstDayOfPeriod', 'other'];

export function getEarliestStartDate(today: LocalDate): LocalDate {
  return addDays(today, 1 - CYCLE_DAY_COUNT);
}

/** Returns the answers that onboarding offers; none when `startDate` is out of range. */
export function getStartAnswers(startDate: LocalDate, today: LocalDate): StartAnswer[] {
  if (startDate > today || startDate < getEarliestStartDate(today)) {
    return [];
  }
  if (countDaysBetween(startDate, today) > BACKUP_DAYS) {
    return ['onSchedule', 'notOnSchedule'];
  }
  return startDate === today ? [...START_METHODS, 'notAppliedYet'] : START_METHODS;
}

export function startFirstCycle(
  settings: Settings,
  { startDate, answer, ...chosenSettings }: FirstCycleInput,
  context: ScheduleContext,
): Schedule {
  const { now, timeZone, createId } = context;
  const today = getToday(context);
  if (!getStartAnswers(startDate, today).includes(answer)) {
    throw new RangeError(`answer "${answer}" does not apply to startDate ${startDate}.`);
  }
  const cycle = createCycle(createId(), startDate, chosenSettings.mode);
  const events = createScheduledEvents(cycle, 'apply', chosenSettings.reminderTime, createId).map(
    (event) => {
      const isInferred =
        event.type === 'apply'
          ? answer !== 'notAppliedYet'
          : answer === 'onSchedule' && getDueDate(event) < today;
      if (!isInferred) {
        return event;
      }
      const doneEvent = markDone(
        event,
        Math.min(now, toInstant(event.dueAt, timeZone)),
        'inferred',
        timeZone,
      );
      return answer === 'other' ? startBackupPeriod(doneEvent, false, timeZone) : doneEvent;
    },
  );
  return { cycles: [cycle], events, settings: { ...settings, ...chosenSettings, onboarded: true } };
}
