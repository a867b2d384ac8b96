import { findPendingEvent, getDueDate } from './events';
import { getPatchState } from './patchState';
import { getUnconfirmedEvents } from './reconcileOverdueEvents';
import { recordNewPatch } from './recordNewPatch';
import { recordPatchOff } from './recordPatchOff';
import { findRecordTimeError } from './recordTime';
import type { Schedule, ScheduleContext } from './schedule';
import { getToday } from './time';

export type DueEventResult =
  | { outcome: 'recorded'; schedule: Schedule }
  /** She has to say when, answer a question or see a consequence first. */
  | { outcome: 'needsConfirmation' }
  /** The event is already closed, no longer exists or is not due yet. */
  | { outcome: 'stale' };

/** The one-tap record of the event that `eventKey` identifies, at the current time. */
export function recordDueEvent(
  schedule: Schedule,
  eventKey: string,
  context: ScheduleContext,
): DueEventResult {
  const today = getToday(context);
  const event = findPendingEvent(schedule.events, eventKey);
  if (!event || getDueDate(event) > today) {
    return { outcome: 'stale' };
  }
  if (getUnconfirmedEvents(schedule.events, today).length > 0) {
    return { outcome: 'needsConfirmation' };
  }
  if (event.type === 'remove' && getPatchState(schedule.events) !== 'on') {
    return { outcome: 'stale' };
  }
  if (getDueDate(event) < today || findRecordTimeError(schedule, context.now, context)) {
    return { outcome: 'needsConfirmation' };
  }
  if (event.type === 'remove') {
    return {
      outcome: 'recorded',
      schedule: recordPatchOff(schedule, context.now, context).schedule,
    };
  }
  const result = recordNewPatch(schedule, { doneAt: context.now }, context);
  return result.event.backupContraceptionEndsAt === null
    ? { outcome: 'recorded', schedule: result.schedule }
    : { outcome: 'needsConfirmation' };
}
