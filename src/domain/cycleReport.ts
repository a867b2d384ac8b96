import type { History } from './calendar';
import { getCycleEndDate } from './cycles';
import type { LocalDate } from './dates';
import { getEntriesBetween } from './dayEntries';
import { getEventOutcome } from './eventOutcome';
import { getDoneTime, getEventDate, isDone } from './events';
import type { Cycle, PatchEvent } from './schemas';

export interface CycleSummary {
  cycle: Cycle;
  loggedDayCount: number;
  /** The events that were done late or were missed. */
  lateEvents: PatchEvent[];
  overdueCount: number;
  detachmentCount: number;
}

export function getCycleSummary(
  history: History,
  cycle: Cycle,
  cycleEvents: PatchEvent[],
  today: LocalDate,
): CycleSummary {
  return {
    cycle,
    loggedDayCount: getEntriesBetween(history.dayEntries, cycle.startDate, getCycleEndDate(cycle))
      .length,
    lateEvents: cycleEvents.filter((event) => event.late || event.isMissed),
    overdueCount: cycleEvents.filter((event) => getEventOutcome(event, today) === 'overdue').length,
    detachmentCount: cycleEvents.filter((event) => event.type === 'detach').length,
  };
}

/** Returns one summary per cycle, newest first. */
export function buildCycleReport(history: History, today: LocalDate): CycleSummary[] {
  const eventsByCycleId = new Map(history.cycles.map(({ id }): [string, PatchEvent[]] => [id, []]));
  for (const event of history.events) {
    eventsByCycleId.get(event.cycleId)?.push(event);
  }
  return history.cycles
    .map((cycle) => getCycleSummary(history, cycle, eventsByCycleId.get(cycle.id) ?? [], today))
    .reverse();
}

/** Returns the events of the cycle in chronological order. */
export function getCycleTimeline(events: PatchEvent[], cycleId: string): PatchEvent[] {
  return events
    .filter((event) => event.cycleId === cycleId)
    .sort((first, second) =>
      isDone(first) && isDone(second)
        ? getDoneTime(first) - getDoneTime(second)
        : Date.parse(getEventDate(first)) - Date.parse(getEventDate(second)) ||
          Number(isDone(second)) - Number(isDone(first)),
    );
}
