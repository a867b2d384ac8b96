import { getCycleEndDate, getCycleLength } from './cycles';
import { countDaysBetween } from './dates';
import { getDoneTime, isDone } from './events';
import { CYCLE_DAY_COUNT } from './limits';
import type { AppData, Cycle } from './schemas';

export type InvariantViolation =
  | 'cycleOverlap'
  | 'cycleGap'
  | 'activeCycle'
  | 'eventCycle'
  | 'eventOrder'
  | 'missingEvents'
  | 'dayEntryOrder';

function hasAdjacentPair<Item>(
  items: Item[],
  predicate: (previous: Item, next: Item) => boolean,
): boolean {
  return items.some((item, index) => {
    const previous = items[index - 1];
    return previous !== undefined && predicate(previous, item);
  });
}

function hasUniqueIds(items: { id: string }[]): boolean {
  return new Set(items.map(({ id }) => id)).size === items.length;
}

function findCycleViolation(cycles: Cycle[]): InvariantViolation | null {
  const countDaysToNextStart = (previous: Cycle, next: Cycle) =>
    countDaysBetween(getCycleEndDate(previous), next.startDate);
  if (
    cycles.some((cycle) => getCycleEndDate(cycle) < cycle.startDate) ||
    hasAdjacentPair(cycles, (previous, next) => countDaysToNextStart(previous, next) < 1)
  ) {
    return 'cycleOverlap';
  }
  if (hasAdjacentPair(cycles, (previous, next) => countDaysToNextStart(previous, next) > 1)) {
    return 'cycleGap';
  }
  const hasValidStatus = (cycle: Cycle, index: number) =>
    index === cycles.length - 1
      ? cycle.status === 'active' && getCycleLength(cycle) <= CYCLE_DAY_COUNT
      : cycle.status === 'done' && cycle.endDate !== null;
  return cycles.every(hasValidStatus) && hasUniqueIds(cycles) ? null : 'activeCycle';
}

function findScheduleViolation({
  cycles,
  events,
}: Pick<AppData, 'cycles' | 'events'>): InvariantViolation | null {
  const cycleIds = new Set(cycles.map(({ id }) => id));
  if (!hasUniqueIds(events) || events.some(({ cycleId }) => !cycleIds.has(cycleId))) {
    return 'eventCycle';
  }
  if (
    hasAdjacentPair(events.filter(isDone).map(getDoneTime), (previous, next) => previous > next)
  ) {
    return 'eventOrder';
  }
  return (
    findCycleViolation(cycles) ??
    (cycles.length > 0 && events.length === 0 ? 'missingEvents' : null)
  );
}

/** Checks the relations between values that the schemas cannot express. */
export function findInvariantViolation(data: AppData): InvariantViolation | null {
  if (data.settings.onboarded !== data.cycles.length > 0) {
    return 'activeCycle';
  }
  if (hasAdjacentPair(data.dayEntries, (previous, next) => previous.date >= next.date)) {
    return 'dayEntryOrder';
  }
  return (
    findScheduleViolation(data) ?? (data.undoSnapshot && findScheduleViolation(data.undoSnapshot))
  );
}
