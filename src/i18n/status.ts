import { countDaysBetween } from '@domain/dates';
import { getDueDate, getEventDate } from '@domain/events';
import {
  BACKUP_DAYS,
  DETACHMENT_LIMIT_HOURS,
  EMERGENCY_CONTRACEPTION_DAYS,
  MAX_WEAR_HOURS,
} from '@domain/limits';
import type { ProtectionStatus } from '@domain/protectionStatus';
import { getDatePart } from '@domain/time';
import type { TodaySummary } from '@domain/todaySummary';
import { formatCount, formatDate, formatRelativeDate, type TimeFormatter } from './format';

const backupAdvice = 'Use backup contraception, such as condoms.';
const emergencyAdvice = `Had sex without backup in the last ${EMERGENCY_CONTRACEPTION_DAYS} days? Ask a pharmacist or clinician about emergency contraception today, and mention the patch.`;

export const statusLabel: Record<ProtectionStatus['level'], string> = {
  protected: 'Protected',
  actionDue: 'Action due',
  late: 'Late',
  reduced: 'Reduced',
};

export const statusText = {
  disclaimer: 'Based on what you recorded. Not medical advice.',
  rightNow: 'right now',
  openGuide: 'Open the guide',
  stepsTitle: 'What to do now',
  lapseSteps: [
    'Put on a new patch. It starts a new cycle.',
    `Use backup, such as condoms, for ${BACKUP_DAYS} days after that.`,
    emergencyAdvice,
  ],
  emergencyAdvice,
};

const dueInstructions = {
  apply: 'Put on a new patch today.',
  change: 'Change your patch today.',
  remove: 'Take your patch off today.',
};

function describeCurrentPatch({ latestPatch, today }: TodaySummary): string {
  if (!latestPatch) {
    return '';
  }
  const relativeDate = formatRelativeDate(getEventDate(latestPatch), today);
  if (latestPatch.eventSource === 'inferred') {
    return `Your patch went on ${relativeDate}, as scheduled.`;
  }
  if (latestPatch.type === 'replace') {
    return `Your new patch went on ${relativeDate}.`;
  }
  const wasOnTime = getEventDate(latestPatch) <= getDueDate(latestPatch);
  return `Your patch went on ${relativeDate}, ${wasOnTime ? 'on time' : 'within the time limit'}.`;
}

export function explainStatus(summary: TodaySummary, { formatInstant }: TimeFormatter): string {
  const { status, today, nextPatchEvent } = summary;
  const nextPatchDate = formatDate(getDueDate(nextPatchEvent), 'short');
  switch (status.reason) {
    case 'patchOn':
      return describeCurrentPatch(summary);
    case 'patchFree':
      return `This break is covered, as long as your next patch goes on by ${nextPatchDate}.`;
    case 'removalOverdue':
      return `Take your patch off now. Your next one is still due on ${nextPatchDate}.`;
    case 'eventDue':
      return dueInstructions[status.eventType];
    case 'changeLate':
      return `Change your patch now. After ${formatInstant(status.lapseAt)} you will need backup.`;
    case 'detached':
      return `Put on a new patch now. After ${formatInstant(status.lapseAt)} you will need backup.`;
    case 'backupPeriod':
      return `Use backup until ${formatInstant(status.endsAt)}. Condoms are one option.`;
    case 'backupInterrupted':
      return `Put on a new patch now. Keep using backup for ${BACKUP_DAYS} days after that.`;
    case 'changeOverdue':
    case 'applyOverdue': {
      const delay = formatCount(countDaysBetween(getDatePart(status.dueAt), today), 'day');
      return `Your ${status.reason === 'changeOverdue' ? 'change' : 'new patch'} is ${delay} late. ${backupAdvice}`;
    }
    case 'wearLimitExceeded':
      return `Your patch has been on for over ${MAX_WEAR_HOURS / 24} days. ${backupAdvice}`;
    case 'detachmentLimitExceeded':
      return `Your patch has been off for ${DETACHMENT_LIMIT_HOURS} hours or more. ${backupAdvice}`;
    case 'detachmentTimeUnknown':
      return `Your patch may have been off for too long. ${backupAdvice}`;
  }
}
