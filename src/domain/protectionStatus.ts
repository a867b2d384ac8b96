import { addDays, HOUR_MS } from './dates';
import {
  getDoneTime,
  getDueDate,
  getPendingEvents,
  isDoneNewPatch,
  type DoneEvent,
  type PendingEvent,
} from './events';
import { CHANGE_GRACE_HOURS, DETACHMENT_LIMIT_HOURS, MAX_WEAR_HOURS } from './limits';
import { findDetachment, getPatchState } from './patchState';
import type { PatchEvent, ScheduledEventType } from './schemas';
import {
  getStartOfDay,
  getToday,
  toInstant,
  type Instant,
  type TimeContext,
  type TimeZone,
  type WallTime,
} from './time';

export type ProtectionLapse = { level: 'reduced' } & (
  | { reason: 'changeOverdue' | 'applyOverdue'; dueAt: WallTime }
  | { reason: 'wearLimitExceeded' | 'detachmentLimitExceeded' | 'detachmentTimeUnknown' }
);

export interface BackupPeriod {
  endsAt: Instant;
  isAfterLapse: boolean;
}

export type ProtectionStatus =
  | ProtectionLapse
  | ({ level: 'reduced'; reason: 'backupPeriod' | 'backupInterrupted' } & BackupPeriod)
  | { level: 'late'; reason: 'changeLate' | 'detached'; lapseAt: Instant }
  | { level: 'actionDue'; reason: 'eventDue'; eventType: ScheduledEventType }
  | { level: 'protected'; reason: 'patchOn' | 'patchFree' | 'removalOverdue' };

export function isProtectionLapse(status: ProtectionStatus): status is ProtectionLapse {
  return status.level === 'reduced' && !('endsAt' in status);
}

function getGraceEndTime(change: PendingEvent, timeZone: TimeZone): Instant {
  return toInstant(change.dueAt, timeZone) + CHANGE_GRACE_HOURS * HOUR_MS;
}

function getWearLimitTime(events: PatchEvent[]): Instant {
  const latestPatch = events.findLast(isDoneNewPatch);
  return latestPatch ? getDoneTime(latestPatch) + MAX_WEAR_HOURS * HOUR_MS : Infinity;
}

export function getDetachmentLimitTime(detachment: DoneEvent): Instant {
  return getDoneTime(detachment) + DETACHMENT_LIMIT_HOURS * HOUR_MS;
}

/** Returns when `event`, the next apply or change, becomes a lapse if it is not done. */
export function getLapseTime(
  event: PendingEvent,
  events: PatchEvent[],
  timeZone: TimeZone,
): Instant {
  return event.type === 'apply'
    ? getStartOfDay(addDays(getDueDate(event), 1), timeZone)
    : Math.min(getGraceEndTime(event, timeZone), getWearLimitTime(events));
}

export function findProtectionLapse(
  events: PatchEvent[],
  time: TimeContext,
): ProtectionLapse | null {
  const nextPatch = getPendingEvents(events).find(({ type }) => type !== 'remove');
  const isOverdue = nextPatch !== undefined && getDueDate(nextPatch) < getToday(time);
  if (
    isOverdue &&
    nextPatch.type === 'change' &&
    time.now > getGraceEndTime(nextPatch, time.timeZone)
  ) {
    return { level: 'reduced', reason: 'changeOverdue', dueAt: nextPatch.dueAt };
  }
  if (nextPatch?.type === 'change' && time.now > getWearLimitTime(events)) {
    return { level: 'reduced', reason: 'wearLimitExceeded' };
  }
  if (isOverdue && nextPatch.type === 'apply') {
    return { level: 'reduced', reason: 'applyOverdue', dueAt: nextPatch.dueAt };
  }
  const detachment = findDetachment(events);
  if (detachment?.isTimeUnknown) {
    return { level: 'reduced', reason: 'detachmentTimeUnknown' };
  }
  if (detachment && time.now >= getDetachmentLimitTime(detachment)) {
    return { level: 'reduced', reason: 'detachmentLimitExceeded' };
  }
  return null;
}

/** Returns the backup period that ends last, unless it has ended by `instant`. */
export function findBackupPeriod(events: PatchEvent[], instant: Instant): BackupPeriod | null {
  let period: BackupPeriod | null = null;
  for (const { backupContraceptionEndsAt, isAfterLapse } of events) {
    const endsAt = backupContraceptionEndsAt ? Date.parse(backupContraceptionEndsAt) : -Infinity;
    if (endsAt > (period?.endsAt ?? instant)) {
      period = { endsAt, isAfterLapse };
    }
  }
  return period;
}

/** `events` must include the cycle that contains today; see `synchronizeCycles`. */
export function getProtectionStatus(events: PatchEvent[], time: TimeContext): ProtectionStatus {
  const lapse = findProtectionLapse(events, time);
  if (lapse) {
    return lapse;
  }
  // A detachment inside a backup period keeps it open, because the next patch restarts it.
  const detachment = findDetachment(events);
  const backupPeriod = findBackupPeriod(
    events,
    detachment ? Math.min(time.now, getDoneTime(detachment)) : time.now,
  );
  if (backupPeriod) {
    return {
      level: 'reduced',
      reason: detachment ? 'backupInterrupted' : 'backupPeriod',
      ...backupPeriod,
    };
  }

  const today = getToday(time);
  const pendingEvents = getPendingEvents(events);
  const nextPatch = pendingEvents.find(({ type }) => type !== 'remove');
  if (detachment) {
    const lapseAt = nextPatch ? getLapseTime(nextPatch, events, time.timeZone) : Infinity;
    const earliestLapseAt = Math.min(lapseAt, getDetachmentLimitTime(detachment));
    return { level: 'late', reason: 'detached', lapseAt: earliestLapseAt };
  }
  if (nextPatch && getDueDate(nextPatch) < today) {
    return {
      level: 'late',
      reason: 'changeLate',
      lapseAt: getLapseTime(nextPatch, events, time.timeZone),
    };
  }

  const patchState = getPatchState(events);
  const dueEvent = pendingEvents.find((event) => getDueDate(event) === today);
  if (dueEvent || patchState === 'notStarted') {
    return { level: 'actionDue', reason: 'eventDue', eventType: dueEvent?.type ?? 'apply' };
  }
  if (pendingEvents.some((event) => getDueDate(event) < today)) {
    return { level: 'protected', reason: 'removalOverdue' };
  }
  return { level: 'protected', reason: patchState === 'on' ? 'patchOn' : 'patchFree' };
}
