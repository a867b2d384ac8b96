import type { LocalDate } from './dates';
import { getDueDate, isDone } from './events';
import type { PatchEvent } from './schemas';

export type EventOutcome =
  'recorded' | 'inferred' | 'late' | 'missed' | 'detached' | 'overdue' | 'upcoming';

export function getEventOutcome(event: PatchEvent, today: LocalDate): EventOutcome {
  if (event.isMissed) {
    return 'missed';
  }
  if (!isDone(event)) {
    return getDueDate(event) < today ? 'overdue' : 'upcoming';
  }
  if (event.type === 'detach') {
    return 'detached';
  }
  if (event.late) {
    return 'late';
  }
  return event.eventSource === 'inferred' ? 'inferred' : 'recorded';
}

/** Returns whether `event` was due on an earlier day and was never done. */
export function isUnfulfilled(event: PatchEvent, today: LocalDate): boolean {
  const outcome = getEventOutcome(event, today);
  return outcome === 'missed' || outcome === 'overdue';
}

/** Returns whether `event` is a detachment or was never done. */
export function isIncident(event: PatchEvent, today: LocalDate): boolean {
  return event.type === 'detach' || isUnfulfilled(event, today);
}
